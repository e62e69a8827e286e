import { allOf, ascendingBy, lookUp } from "../records/collections.js";
import { DAY, shiftedBy } from "../values/time.js";
import { showsGrounded, wasUnresolvedAt } from "./defects.js";
import { isMajor } from "./results.js";

/** When a pre-trip inspection that was signed at `signedAt` stops covering the truck. */
export const expiryOf = signedAt => shiftedBy(signedAt, DAY);

export const VALIDITY_LABELS = {
	valid: "Valid",
	failed: "Not valid",
	grounded: "No longer valid",
	expired: "Expired",
	not_pre_trip: "Not a pre-trip",
};

const wasShownRepaired = ({ id }, { facts }) =>
	Boolean(facts.defects?.some(shown => shown.id === id && shown.repair));

/** Whether a defect was open at any time since an inspection of its truck was signed. */
const outlasted = (defect, inspection) =>
	defect.truckId === inspection.truckId &&
	// A repair that the driver saw came first, whatever the two devices' clocks said.
	!wasShownRepaired(defect, inspection) &&
	wasUnresolvedAt(defect, inspection.submittedAt);

/** Whether a phone needs a defect, and its certificate, to show this report to an officer. */
export const bearsOnReport = (defect, inspection) =>
	outlasted(defect, inspection) || wasShownRepaired(defect, inspection);

/** What a report cannot say about its truck: defects found since, and repairs since. Oldest first. */
export function defectsSince(inspection, records) {
	const shownIds = (inspection.facts.defects ?? []).map(({ id }) => id);
	const inReport = new Set([...inspection.defectIds, ...shownIds]);
	return allOf(records.defects)
		.filter(defect => outlasted(defect, inspection) && (defect.repair || !inReport.has(defect.id)))
		.sort(ascendingBy("reportedAt", "id"));
}

const wasGroundedSince = (inspection, records) =>
	showsGrounded(inspection.facts) ||
	lookUp(records.trucks, inspection.truckId)?.outOfService ||
	allOf(records.defects).some(defect => isMajor(defect) && outlasted(defect, inspection));

/** A key of VALIDITY_LABELS. A repair puts the truck back in service, but revives no report. */
export function validityOf(inspection, records, at) {
	if (inspection.result === "fail") return "failed";
	if (inspection.purpose !== "pre_trip") return "not_pre_trip";
	if (wasGroundedSince(inspection, records)) return "grounded";
	return expiryOf(inspection.submittedAt) <= at ? "expired" : "valid";
}

/** What a copy for an officer must add, since the report as it was signed cannot say it. */
export const lapseNotice = (inspection, records, at) =>
	validityOf(inspection, records, at) === "grounded"
		? `${VALIDITY_LABELS.grounded}. A major defect took the truck out of service.`
		: undefined;
