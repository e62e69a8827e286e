import { REPAIR_OUTCOME_LABELS } from "../inspections/defects.js";
import { SEVERITY_LABELS } from "../inspections/results.js";
import { detailsTable, heading, momentIn, paragraph, signatureBlock } from "./parts.js";

export const repairLayout = {
	title: ({ facts }) => `Repair certificate: ${facts.defects[0].label}`,
	files: () => [],
	body({ facts, outcome, note, mechanicName, signature, signedAt }) {
		const [defect] = facts.defects;
		return [
			detailsTable([
				["Truck", facts.truckPlate],
				[`${SEVERITY_LABELS[defect.severity]} defect`, [...defect.faults, defect.note].join("\n")],
				["Reported", `${defect.reporterName}, ${momentIn(facts, defect.reportedAt)}`],
				["Outcome", REPAIR_OUTCOME_LABELS[outcome]],
				["Note", note],
				["Mechanic", mechanicName],
			]),
			heading("Signature"),
			signatureBlock(signature),
			paragraph(`Signed ${momentIn(facts, signedAt)}`, "quiet"),
		];
	},
};
