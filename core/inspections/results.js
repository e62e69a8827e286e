import { lookUp } from "../records/collections.js";

function severityOf(field, answer) {
	const majorChosen = field.defects?.some(
		({ label, severity }) => severity === "major" && answer.defects?.includes(label),
	);
	return field.critical || majorChosen ? "major" : "minor";
}

/** The defect that an answer reports, if it is a fail. */
export function defectIn(field, answer) {
	if (field.type !== "passfail" || answer?.result !== "fail") return undefined;
	return {
		fieldKey: field.key,
		label: field.label,
		severity: severityOf(field, answer),
		description: [...(answer.defects ?? []), answer.note].filter(Boolean).join("; "),
	};
}

/** Any major defect fails the inspection. Minor ones are recorded, and the truck may go. */
export function judgeInspection(fields, answers) {
	const defects = fields.map(field => defectIn(field, lookUp(answers, field.key))).filter(Boolean);
	const failed = defects.some(({ severity }) => severity === "major");
	return { defects, failedCount: defects.length, result: failed ? "fail" : "pass" };
}

export const groundsTruck = defect => defect.state === "open" && defect.severity === "major";
