// An entry is one line of history: an inspection, a repair, or work begun in a grounded truck.
// Each has a `kind`, an `id`, a time, a truck, a `title`, who it was `by`, `defects` and `flags`.
import { ascendingBy } from "../records/collections.js";
import { PURPOSE_LABELS } from "./checklist.js";
import { REPAIR_OUTCOME_LABELS, gravestFirst } from "./defects.js";
import { flagsWithFacts, groundedFlag } from "./historyFlags.js";
import { isMajor } from "./results.js";

export const newestFirst = (a, b) => ascendingBy("at", "id")(b, a);

const entry = (kind, { id, truckId }, at, offsetAt) => ({
	...{ kind, id, truckId, at, utcOffset: offsetAt(at) },
	...{ defects: [], flags: [] },
});

function defectSummary({ id, inspectionId, label, description, severity, state, repair, review }) {
	return { id, inspectionId, label, description, severity, state, repair, review };
}

const summariesOf = defects => [...defects].sort(gravestFirst).map(defectSummary);

/** `defects` are those that it raised or found still there, as they stand now. */
export function inspectionEntry(inspection, defects, offsetAt) {
	const { purpose, formTitle, result, failedCount, odometer, durationSeconds, facts } = inspection;
	return {
		...entry("inspection", inspection, inspection.submittedAt, offsetAt),
		...{ purpose, formTitle, result, failedCount, odometer, durationSeconds },
		title: PURPOSE_LABELS[purpose],
		templateVersion: inspection.templateVersion,
		place: inspection.place,
		truckPlate: facts.truckPlate,
		by: facts.driverName,
		distanceUnit: facts.company.distanceUnit,
		defects: summariesOf(defects),
		flags: flagsWithFacts(inspection, offsetAt),
	};
}

export function repairEntry(certificate, defects, offsetAt) {
	const [{ repair }] = defects;
	return {
		...entry("repair", certificate, certificate.signedAt, offsetAt),
		title: REPAIR_OUTCOME_LABELS[repair.outcome],
		truckPlate: certificate.facts.truckPlate,
		by: repair.signerName,
		defects: summariesOf(defects),
	};
}

/** `work` is a shift or, with a `number`, a job. `defects` kept its truck off the road then. */
export function groundedEntry(work, defects, offsetAt) {
	const causes = [...defects].sort(gravestFirst);
	return {
		...entry(work.number ? "job" : "shift", work, work.at, offsetAt),
		title: work.number ? `Job ${work.number} begun` : "Shift started",
		truckPlate: work.truckPlate,
		by: work.driverName,
		groundingInspectionId: causes[0].inspectionId,
		flags: [groundedFlag(causes, offsetAt)],
	};
}

/** The `{ kind, id }` of the signed record behind an entry. */
export const documentOf = ({ kind, id, groundingInspectionId }) =>
	groundingInspectionId ? { kind: "inspection", id: groundingInspectionId } : { kind, id };

export const FAILURE_DAYS = 365;
const MOST_FAILURES = 5;

/** The items that raised the most defects. One that is found still there is not counted again. */
export function frequentFailures(defects) {
	const items = new Map();
	for (const defect of [...defects].sort(ascendingBy("reportedAt"))) {
		const { label, reportedAt: lastAt } = defect;
		const { count = 0, majorCount = 0 } = items.get(label) ?? {};
		const majors = majorCount + Number(isMajor(defect));
		items.set(label, { label, count: count + 1, majorCount: majors, lastAt });
	}
	const ranked = [...items.values()].sort(ascendingBy("count", "majorCount", "lastAt"));
	return ranked.reverse().slice(0, MOST_FAILURES);
}
