import { describeVerdict, earlierDefectsOf, findingsOf } from "@towing/core/inspections/report";
import { defectsSince } from "@towing/core/inspections/validity";
import { Card } from "../../../components/Card";
import { DefectSummary } from "../../../components/records/DefectSummary";
import { IconLine, Section } from "../../../components/Row";
import { useRecords } from "../../../store/hooks";

const VERDICT_LOOKS = {
	there: { icon: "alert-circle", tone: "waiting" },
	gone: { icon: "search", tone: "quiet" },
	read: { icon: "checkmark-circle", tone: "good" },
	unread: { icon: "help-circle", tone: "waiting" },
};

// Only this report's own photos are sure to be on the phone.
const withoutPhotos = defect => ({ ...defect, photos: [] });

const DefectList = ({ label, defects }) =>
	defects.length > 0 && (
		<Section label={label}>
			{defects.map(defect => (
				<Card key={defect.id ?? defect.fieldKey} role="group" aria-label={defect.label}>
					<DefectSummary defect={defect} />
					{defect.verdict && (
						<IconLine {...VERDICT_LOOKS[defect.verdict]} kind="heading">
							{describeVerdict(defect.verdict)}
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
	const found = findingsOf(inspection).map(finding =>
		finding.reportedAt ? withoutPhotos(finding) : { ...byDriver, ...finding },
	);
	const since = defectsSince(inspection, useRecords()).map(withoutPhotos);
	const earlier = earlierDefectsOf(inspection).map(withoutPhotos);
	return (
		<>
			<DefectList label="Defects found" defects={found} />
			<DefectList label="Since this report" defects={since} />
			<DefectList label="Earlier defects and repairs" defects={earlier} />
		</>
	);
}
