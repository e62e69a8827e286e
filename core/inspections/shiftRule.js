import { allOf, ascendingBy } from "../records/collections.js";
import { Refusal } from "../refusals.js";
import { dayOf } from "../values/time.js";
import { needsReview, wasUnresolvedAt } from "./defects.js";
import { isMajor } from "./results.js";
import { expiryOf, validityOf } from "./validity.js";

export const openShiftOf = (records, driverId) =>
	allOf(records.shifts).find(shift => shift.driverId === driverId && !shift.endedAt);

const shiftsOf = (records, driverId) =>
	allOf(records.shifts)
		.filter(shift => shift.driverId === driverId)
		.sort(ascendingBy("startedAt"));

export const lastShiftOf = (records, driverId) => shiftsOf(records, driverId).at(-1);

export const shiftAfter = (records, driverId, time) =>
	shiftsOf(records, driverId).find(({ startedAt }) => startedAt > time);

/** A driver's inspections on the day of `at`, up to that moment, newest first. */
export const inspectionsToday = (records, driverId, { at, offsetAt }) =>
	allOf(records.inspections)
		.filter(({ date, submittedAt }) => date === dayOf(at, offsetAt(at)) && submittedAt <= at)
		.filter(inspection => inspection.driverId === driverId)
		.sort(ascendingBy("submittedAt", "receivedAt"))
		.reverse();

/** Only a pre-trip can start a shift, and only a fail since can take that away. */
export const bearsOnShift = ({ purpose, result }) => purpose === "pre_trip" || result === "fail";

/** A driver who was offline is held only to their own reports and what the server then had. */
function wasKnownGrounded(records, { truckId, driverId }, at) {
	const seenIds = allOf(records.inspections)
		.filter(each => each.driverId === driverId && each.submittedAt <= at)
		.flatMap(({ defectIds }) => defectIds);
	const wasKnown = ({ id, reportedBy, reportedAt, receivedAt }) =>
		seenIds.includes(id) || (reportedBy === driverId ? reportedAt : receivedAt) <= at;
	return allOf(records.defects).some(
		defect =>
			defect.truckId === truckId &&
			isMajor(defect) &&
			wasKnown(defect) &&
			wasUnresolvedAt(defect, at),
	);
}

/** Why this inspection cannot start a shift at `moment.at`, or nothing if it can. */
export function shiftRefusal(records, inspection, moment) {
	if (!inspection) return new Refusal("inspection_needed");
	const latest = inspectionsToday(records, inspection.driverId, moment).find(
		each => each.truckId === inspection.truckId && bearsOnShift(each),
	);
	if (latest?.id !== inspection.id) {
		return new Refusal(
			"inspection_needed",
			"A shift needs today's latest pre-trip inspection of the truck.",
		);
	}
	if (inspection.result === "fail") return new Refusal("inspection_failed");
	const truck = records.trucks[inspection.truckId];
	if (!truck.active || wasKnownGrounded(records, inspection, moment.at)) {
		return new Refusal("truck_out_of_service");
	}
	if (inspection.facts.truckType !== truck.type) {
		return new Refusal(
			"inspection_needed",
			`${truck.plate} was inspected as another type of truck.`,
		);
	}
}

/** What the app asks for before a truck goes out on this inspection. The server asks less. */
export function needBeforeDriving(records, { truckId, inspectionId, inspectedAt }, at) {
	if (records.trucks[truckId]?.outOfService) return "truck";
	if (allOf(records.defects).some(each => each.truckId === truckId && needsReview(each)))
		return "review";
	const report = records.inspections[inspectionId];
	const lapsed = report ? validityOf(report, records, at) !== "valid" : expiryOf(inspectedAt) <= at;
	return lapsed ? "inspection" : undefined;
}

/** What the app asks for before a driver begins a job. A job under way can always be finished. */
export function needBeforeNextJob(records, driverId, at) {
	const shift = openShiftOf(records, driverId);
	return shift ? needBeforeDriving(records, shift, at) : "shift";
}
