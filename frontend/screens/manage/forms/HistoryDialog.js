import { changesBetween } from "@towing/core/forms/changes";
import { definitionOf } from "@towing/core/forms/templateChecks";
import { publishedVersionOf } from "@towing/core/forms/versions";
import { useRecords } from "../../../store/hooks";
import { VersionHistory } from "../VersionHistory";

const changesOf = (version, previous) => changesBetween(previous, version).map(({ text }) => text);

export function HistoryDialog({ template, onRestore, onClose }) {
	return (
		<VersionHistory
			path={`/templates/${template.id}/versions`}
			onDevice={publishedVersionOf(useRecords(), template)}
			changesOf={changesOf}
			onRestore={version => onRestore(definitionOf(version))}
			onClose={onClose}
		/>
	);
}
