import { Inline } from "../../../components/Layout";
import { Pill } from "../../../components/Pill";

export function WorkflowPills({ published, edited }) {
	return (
		<Inline wrap gap="xs" style={{ flexShrink: 1 }}>
			{published?.retired && <Pill label="Retired" icon="pause-circle-outline" />}
			{published && !published.retired && (
				<Pill label={`Version ${published.version}`} icon="checkmark-circle" tone="good" />
			)}
			{(edited || !published) && (
				<Pill
					label={published ? "Unpublished edits" : "Not published yet"}
					icon="create-outline"
					tone="waiting"
				/>
			)}
		</Inline>
	);
}
