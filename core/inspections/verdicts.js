import { repeats } from "./defects.js";
import { describeFaults, findingIn } from "./results.js";

/** What a driver says of a defect that an earlier report found. */
export const VERDICT_LABELS = { there: "Still there", gone: "Not found", read: "Repair reviewed" };

const faultsListed = (defect, item) =>
	defect.faults.filter(fault => item.defects?.some(({ label }) => label === fault));

/**
 * The item's answer has the last word, so that a report can never contradict itself. But nothing is
 * "not found" by a driver who has not been shown it.
 */
export function verdictOn(defect, { said, item, answer }) {
	// It may have been repaired since the driver spoke.
	if (defect.repair) return said === "read" ? said : undefined;
	if (!said || !item || !answer?.result) return said;
	const finding = findingIn(item, answer);
	if (!finding) return "gone";
	if (finding.faults.length === 0) return said;
	if (repeats(finding, defect)) return "there";
	return faultsListed(defect, item).length > 0 ? "gone" : said;
}

/** The item's answer once a driver has said whether its defect is there, so that they say it once. */
export function answerAfterVerdict(defect, { said, item, answer = {} }) {
	const listed = faultsListed(defect, item);
	const words = describeFaults(defect);
	const { result, defects = [], note, ...photos } = answer;
	const others = defects.filter(fault => !listed.includes(fault));
	if (said === "there") {
		const described = listed.length > 0 || note ? note : words;
		const faults = [...others, ...listed];
		return { ...photos, result: "fail", defects: faults, ...(described && { note: described }) };
	}
	if (result !== "fail") return Object.keys(answer).length > 0 ? answer : undefined;
	const rest = { ...photos, ...(note && note !== words && { note }) };
	if (others.length > 0) return { ...rest, result, defects: others };
	return Object.keys(rest).length > 0 ? rest : undefined;
}
