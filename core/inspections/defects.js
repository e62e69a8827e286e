import { LIMITS } from "../limits.js";
import { allOf, ascendingBy, lookUp } from "../records/collections.js";
import { laterOf } from "../values/time.js";
import { UNLISTED_ITEM } from "./checklist.js";
import { findingIn, isMajor } from "./results.js";

export const REPAIR_OUTCOME_LABELS = { repaired: "Repaired", not_needed: "No repair needed" };

export const isOpen = defect => defect.state === "open";

export const groundsTruck = defect => isOpen(defect) && isMajor(defect);

/** The app has a driver review the repair of a major defect before its truck goes out again. */
export const needsReview = defect => defect.state === "resolved" && isMajor(defect);

export const gravestFirst = ascendingBy("severity", "reportedAt", "id");

/** A truck's open defects, and its repairs that no driver has reviewed yet. */
export const outstandingDefects = (records, truckId) =>
	allOf(records.defects)
		.filter(defect => defect.truckId === truckId && defect.state !== "reviewed")
		.sort(gravestFirst);

/** Whether a defect kept its truck off the road at a time. */
export const groundedAt = (defect, time) =>
	isMajor(defect) && defect.reportedAt <= time && (!defect.resolvedAt || defect.resolvedAt > time);

/** Two forms may use one key for different things, so across forms the label must agree too. */
export const isAboutItem = (defect, field, templateId) =>
	field.type === "passfail" &&
	field.key === defect.fieldKey &&
	field.key !== UNLISTED_ITEM.key &&
	(defect.templateId === templateId || defect.label === field.label);

/** Whether a finding on a defect's item is that defect again. With only a note, it is unless worse. */
export const repeats = (finding, defect) =>
	finding.faults.length > 0
		? finding.faults.some(fault => defect.faults.includes(fault))
		: isMajor(defect) || !isMajor(finding);

/** The part of a finding that its `repeated` defects do not already say, if there is one. */
function whatIsNew(field, answer, repeated) {
	const finding = findingIn(field, answer);
	if (repeated.length === 0) return finding;
	const faults = finding.faults.filter(fault => !repeated.some(old => old.faults.includes(fault)));
	const rest = faults.length > 0 ? findingIn(field, { ...answer, defects: faults }) : undefined;
	// The form may have been made stricter since, and a fail must always leave a major defect.
	const losesGravity = isMajor(finding) && ![rest, ...repeated].some(each => each && isMajor(each));
	return losesGravity ? finding : rest;
}

/** A defect keeps its first words, which a certificate answers. A later driver's are added. */
function confirmed(defect, inspection, { note = "", photos = [] } = {}) {
	const { submittedAt: at, facts } = inspection;
	const known = [defect, ...defect.remarks];
	const newPhotos = photos.filter(url => !known.some(each => each.photos.includes(url)));
	const newNote = known.some(each => each.note === note) ? "" : note;
	const remark = { at, driverName: facts.driverName, note: newNote, photos: newPhotos };
	const remarks = newNote || newPhotos.length > 0 ? [...defect.remarks, remark] : defect.remarks;
	return {
		...defect,
		remarks: remarks.slice(-LIMITS.remarksPerDefect),
		timesConfirmed: defect.timesConfirmed + 1,
		confirmedAt: laterOf(defect.confirmedAt ?? at, at),
	};
}

const raised = (finding, inspection, number) => ({
	// Derived, so that the phone and the server give a defect the same id.
	id: `${inspection.id}.${number}`,
	...finding,
	truckId: inspection.truckId,
	inspectionId: inspection.id,
	templateId: inspection.templateId,
	state: "open",
	reportedBy: inspection.driverId,
	reporterName: inspection.facts.driverName,
	reportedAt: inspection.submittedAt,
	receivedAt: inspection.receivedAt,
	...{ remarks: [], timesConfirmed: 0, confirmedAt: null },
	...{ repair: null, resolvedAt: null, reviewId: null },
});

/** A late report of just what has been repaired since must not ground the truck again. */
const canBeRepeated = (defect, finding, { submittedAt }) =>
	isOpen(defect) || (defect.resolvedAt > submittedAt && defect.description === finding.description);

/** The defects that an inspection found: new ones, and those of `known` that are still there. */
export function defectsFound(inspection, known) {
	const { fields, answers, templateId, confirmedDefectIds } = inspection;
	const found = new Map();
	for (const defect of known.filter(each => isOpen(each) && confirmedDefectIds.includes(each.id))) {
		found.set(defect.id, confirmed(defect, inspection));
	}
	const failed = fields.filter(field => findingIn(field, lookUp(answers, field.key)));
	failed.forEach((field, index) => {
		const answer = answers[field.key];
		const finding = findingIn(field, answer);
		const repeated = known.filter(
			defect =>
				isAboutItem(defect, field, templateId) &&
				canBeRepeated(defect, finding, inspection) &&
				repeats(finding, defect),
		);
		for (const defect of repeated) found.set(defect.id, confirmed(defect, inspection, finding));
		const fresh = whatIsNew(field, answer, repeated);
		const defect = fresh && raised(fresh, inspection, index + 1);
		if (defect) found.set(defect.id, defect);
	});
	return [...found.values()];
}
