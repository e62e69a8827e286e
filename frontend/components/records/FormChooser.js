import { Dialog } from "../Dialog";
import { Row, RowGroup } from "../Row";

export function FormChooser({ title, versions, onChoose, onClose }) {
	function choose(version) {
		onClose();
		onChoose(version);
	}
	return (
		<Dialog title={title} onClose={onClose}>
			<RowGroup>
				{versions.map(version => (
					<Row
						key={version.id}
						icon="document-text-outline"
						title={version.title}
						onPress={() => choose(version)}
					/>
				))}
			</RowGroup>
		</Dialog>
	);
}
