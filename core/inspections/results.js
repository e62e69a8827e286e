import { lookUp } from "../records/collections.js";

export const SEVERITY_LABELS = { major: "Major", minor: "Minor" };

export const isMajor = ({ severity }) => severity === "major";

export const isAsGraveAs = (one, other) => isMajor(one) || !isMajor(other);

export const describeFaults = ({ faults, note }) => [...faults, note].filter(Boolean).join("; ");

/** What an answer reports, if it is a fail. `faults` are the listed defects that were ticked. */
export function findingIn(field, answer) {
	if (field.type !== "passfail" || answer?.result !== "fail") return undefined;
	const { defects: faults = [], note = "", photos = [] } = answer;
	const majorChosen = field.defects?.some(each => isMajor(each) && faults.includes(each.label));
	return {
		...{ fieldKey: field.key, label: field.label, faults, note, photos },
		severity: field.critical || majorChosen ? "major" : "minor",
		description: describeFaults({ faults, note }),
	};
}

/**
 * Any major defect fails the inspection. Minor ones are recorded, and the truck may go.
 * `carried` are earlier defects that are still there. One whose item failed again counts once.
 */
export function judgeInspection(fields, answers, carried = []) {
	const failed = fields.map(field => findingIn(field, lookUp(answers, field.key))).filter(Boolean);
	const failedAgain = defect =>
		failed.some(each => each.fieldKey === defect.fieldKey && isAsGraveAs(each, defect));
	const findings = [...carried.filter(defect => !failedAgain(defect)), ...failed];
	const result = findings.some(isMajor) ? "fail" : "pass";
	return { findings, failedCount: findings.length, result };
}

export function describeResult({ result, failedCount, purpose }) {
	if (purpose === "defect_report") return result === "fail" ? "Major defect" : "Minor defect";
	if (result === "fail") return "Failed";
	return failedCount > 0 ? "Passed with defects" : "Passed";
}
