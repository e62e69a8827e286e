import { VERDICT_LABELS, earlierDefectsOf, findingsOf } from "@towing/core/inspections/report";
import { defectsSince } from "@towing/core/inspections/validity";
import { Card } from "../../../components/Card";
import { DefectSummary } from "../../../components/records/DefectSummary";
import { IconLine, Section } from "../../../components/Row";
import { useRecords } from "../../../store/hooks";

const VERDICT_LOOKS = {
	still_there: { icon: "alert-circle", tone: "waiting" },
	not_found: { icon: "search", tone: "quiet" },
	reviewed: { icon: "checkmark-circle", tone: "good" },
	not_reviewed: { icon: "help-circle", tone: "waiting" },
};

const DefectList = ({ label, defects }) =>
	defects.length > 0 && (
		<Section label={label}>
			{defects.map(defect => (
				<Card key={defect.id ?? defect.fieldKey} role="group" aria-label={defect.label}>
					<DefectSummary defect={defect} />
					{defect.verdict && (
						<IconLine {...VERDICT_LOOKS[defect.verdict]} kind="heading">
							{VERDICT_LABELS[defect.verdict]}
						</IconLine>
					)}
				</Card>
			))}
		</Section>
	);

export function ReportDefects({ inspection }) {
	const byDriver = {
		reporterName: inspection.facts.driverName,
		reportedAt: inspection.submittedAt,
	};
	const found = findingsOf(inspection).map(finding => ({ ...byDriver, ...finding }));
	return (
		<>
			<DefectList label="Defects found" defects={found} />
			<DefectList label="Since this report" defects={defectsSince(inspection, useRecords())} />
			<DefectList label="Earlier defects and repairs" defects={earlierDefectsOf(inspection)} />
		</>
	);
}
