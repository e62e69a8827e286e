import { readDraft } from "../forms/pages.js";
import { lookUp } from "../records/collections.js";
import { laterOf } from "../values/time.js";
import { REPAIR_OUTCOME_LABELS, isAboutItem, showsGrounded } from "./defects.js";
import { formatDistance, odometerDoubt, readOdometer } from "./odometer.js";
import { describeFaults, judgeInspection } from "./results.js";
import { VERDICT_LABELS, verdictOn } from "./verdicts.js";

// A template's keys are trimmed and never empty, so these cannot clash with one.
export const ODOMETER_KEY = "";
const keyOfDefect = ({ id }) => ` defect ${id}`;

const DOUBTS = {
	lower: "This is lower than the last reading. Check it, then correct it or confirm it.",
	far: "This is a long way past the last reading. Check it, then correct it or confirm it.",
};

function odometerQuestion({ odometer: typed, confirmedOdometer, facts, begunAt }) {
	const { lastOdometer: last, company } = facts;
	const { value, problem } = readOdometer(typed);
	const given = last && !problem && { reading: value, at: laterOf(begunAt, last.at) };
	const doubt = odometerDoubt(last, given, company.distanceUnit);
	const confirmed = Boolean(doubt) && confirmedOdometer === value;
	return {
		field: {
			...{ key: ODOMETER_KEY, type: "text", label: "Odometer", unit: company.distanceUnit },
			...{ required: true, odometer: { value, doubt, confirmed } },
		},
		answer: !problem && formatDistance(value, company.distanceUnit),
		problem: problem ?? (confirmed ? undefined : DOUBTS[doubt]),
	};
}

function defectQuestion(defect, items, { templateId, verdicts = {}, answers }) {
	const item = items.find(field => isAboutItem(defect, field, templateId));
	const answer = item && lookUp(answers, item.key);
	const verdict = verdictOn(defect, { said: lookUp(verdicts, defect.id), item, answer });
	const asked = defect.repair ? "Read the repair, then tick this." : "Say if it is still there.";
	return {
		field: {
			...{ key: keyOfDefect(defect), type: "choice", label: defect.label },
			earlier: { defect, item, verdict },
		},
		answer: VERDICT_LABELS[verdict],
		problem: verdict ? undefined : asked,
	};
}

/** For each item with a past, a line to remind the driver of it when they get there. */
function pastOfItems(earlier) {
	const lines = new Map();
	for (const { defect, item } of earlier.filter(({ item }) => item)) {
		const state = defect.repair ? REPAIR_OUTCOME_LABELS[defect.repair.outcome] : "Open defect";
		const line = `${state}: ${describeFaults(defect)}`;
		lines.set(item.key, lines.has(item.key) ? `${lines.get(item.key)}\n${line}` : line);
	}
	return lines;
}

/**
 * As `readDraft`, with what every inspection asks besides its checklist: first the truck's
 * earlier defects and repairs, then the odometer. `outcome` is what signing it would record.
 */
export function readInspectionDraft(version, draft) {
	const { pages, problems, answers } = readDraft(version, draft);
	const items = pages.flatMap(page => page.fields);
	const ask = ({ field, answer, problem }) => {
		if (problem) problems[field.key] = problem;
		else answers[field.key] = answer;
		return field;
	};
	if (draft.purpose !== "defect_report") pages[0].fields.unshift(ask(odometerQuestion(draft)));

	const fields = draft.facts.defects.map(defect => ask(defectQuestion(defect, items, draft)));
	const title = "Defects and repairs";
	if (fields.length > 0) pages.unshift({ key: fields[0].key, title, fields, first: -1, last: -1 });
	const earlier = fields.map(field => field.earlier);
	const defectsSaid = said =>
		earlier.filter(({ verdict }) => verdict === said).map(({ defect }) => defect);
	const outcome = {
		...judgeInspection(items, answers, defectsSaid("there")),
		purpose: draft.purpose,
		odometer: readOdometer(draft.odometer).value,
		confirmedDefectIds: defectsSaid("there").map(({ id }) => id),
		reviewedDefectIds: defectsSaid("read").map(({ id }) => id),
		wasGrounded: showsGrounded(draft.facts),
	};
	return { pages, problems, answers, outcome, earlier, pastOfItems: pastOfItems(earlier) };
}

/** What signing means for the truck: `{ tone, words }`. */
export function consequenceOf({ result, failedCount, wasGrounded }, plate) {
	if (wasGrounded) {
		const words = `${plate} stays out of service until a manager signs off the repair.`;
		return { tone: "bad", words };
	}
	if (result === "fail") {
		return { tone: "bad", words: `Signing takes ${plate} out of service and tells your managers.` };
	}
	return failedCount > 0
		? { tone: "waiting", words: `${plate} may be driven. Your managers will see its defects.` }
		: { tone: "good", words: "No defects found." };
}
