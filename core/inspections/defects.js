import { LIMITS } from "../limits.js";
import { allOf, ascendingBy, lookUp } from "../records/collections.js";
import { earlierOf, laterOf } from "../values/time.js";
import { UNLISTED_ITEM } from "./checklist.js";
import { describeFaults, findingIn, isAsGraveAs, isMajor } from "./results.js";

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

export const wasUnresolvedAt = ({ resolvedAt }, time) => !resolvedAt || resolvedAt > time;

/** Whether a major defect kept a truck off the road at a time, whoever knew of it then. */
export const wasGroundedAt = (records, truckId, time) =>
	allOf(records.defects).some(
		defect =>
			defect.truckId === truckId &&
			isMajor(defect) &&
			defect.seenSince <= time &&
			wasUnresolvedAt(defect, time),
	);

/** Two forms may use one key for different things, so across forms the label must agree too. */
export const isAboutItem = (defect, field, templateId) =>
	field.type === "passfail" &&
	field.key === defect.fieldKey &&
	field.key !== UNLISTED_ITEM.key &&
	(defect.templateId === templateId || defect.label === field.label);

/**
 * Whether a finding on a defect's item is that defect again. A note alone does not show it, so that
 * goes by what the driver `said` of the defect, and failing that by its severity.
 */
export function repeats(finding, defect, said) {
	if (finding.faults.length > 0) return finding.faults.some(fault => defect.faults.includes(fault));
	if (said) return said === "there" && isAsGraveAs(defect, finding);
	return finding.severity === defect.severity;
}

/** The open defects that a driver was shown and says are still there. */
export const carriedDefects = ({ defects = [] }, confirmedDefectIds) =>
	defects.filter(({ id, repair }) => !repair && confirmedDefectIds.includes(id));

/** Whether a driver was shown that the truck was out of service. */
export const showsGrounded = ({ defects = [] }) =>
	defects.some(defect => !defect.repair && isMajor(defect));

function saidOf({ id }, { facts, confirmedDefectIds }) {
	if (confirmedDefectIds.includes(id)) return "there";
	return facts.defects?.some(shown => shown.id === id) ? "gone" : undefined;
}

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
		// A report that waited on a phone may be the earlier one.
		seenSince: earlierOf(defect.seenSince, at),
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
	seenSince: inspection.submittedAt,
	receivedAt: inspection.receivedAt,
	...{ remarks: [], timesConfirmed: 0, confirmedAt: null },
	...{ repair: null, resolvedAt: null, review: null, reviewId: null },
});

/** A late report of just what has been repaired since must not ground the truck again. */
const canBeRepeated = (defect, finding, { submittedAt }) =>
	isOpen(defect) || (defect.resolvedAt > submittedAt && defect.description === finding.description);

function defectsOnItem(field, inspection, known, number) {
	const answer = inspection.answers[field.key];
	const finding = findingIn(field, answer);
	const repeated = known.filter(
		defect =>
			isAboutItem(defect, field, inspection.templateId) &&
			canBeRepeated(defect, finding, inspection) &&
			repeats(finding, defect, saidOf(defect, inspection)),
	);
	const fresh = whatIsNew(field, answer, repeated);
	const confirmations = repeated.map(defect => confirmed(defect, inspection, finding));
	return fresh ? [...confirmations, raised(fresh, inspection, number)] : confirmations;
}

/**
 * The defect behind a "still there" that no failed item accounts for. A phone that was offline may
 * not know that it has been signed off, and then the driver has found it anew.
 */
function defectCarried(shown, inspection, known, number) {
	const { fieldKey, label, faults, note, severity } = shown;
	const finding = { fieldKey, label, faults, note, severity, description: describeFaults(shown) };
	const standing = known.filter(
		defect => canBeRepeated(defect, finding, inspection) && isAsGraveAs(defect, shown),
	);
	const same =
		standing.find(({ id }) => id === shown.id) ??
		standing.find(each => each.fieldKey === fieldKey && each.description === finding.description);
	return same
		? confirmed(same, inspection)
		: raised({ ...finding, photos: [] }, inspection, number);
}

/** The defects that an inspection found: new ones, and those of `known` that are still there. */
export function defectsFound(inspection, known) {
	const { fields, answers, facts, confirmedDefectIds } = inspection;
	const failed = fields.filter(field => findingIn(field, lookUp(answers, field.key)));
	const onItems = failed.flatMap((field, index) =>
		defectsOnItem(field, inspection, known, index + 1),
	);
	const isStillOpen = ({ id }) => known.some(defect => defect.id === id && isOpen(defect));
	const isAccountedFor = shown =>
		onItems.some(
			defect =>
				(isStillOpen(shown) ? defect.id === shown.id : defect.fieldKey === shown.fieldKey) &&
				isAsGraveAs(defect, shown),
		);
	const carried = carriedDefects(facts, confirmedDefectIds)
		.filter(shown => !isAccountedFor(shown))
		.map((shown, index) => defectCarried(shown, inspection, known, failed.length + index + 1));
	return [...new Map([...carried, ...onItems].map(defect => [defect.id, defect])).values()];
}
