import { latestVersions } from "../forms/versions.js";
import { openShiftOf } from "./shiftRule.js";

/** With no inspection form on offer nothing is owed, or the shift could never end. */
export const owesPostTrip = (records, shift, features) =>
	features.postTripRequired &&
	!shift.postTripId &&
	latestVersions(records, "inspection").length > 0;

/** The open shift that an inspection can close: the driver's, in that truck, begun before it. */
export function shiftClosedBy(records, { driverId, truckId, submittedAt }) {
	const shift = openShiftOf(records, driverId);
	return shift?.truckId === truckId && shift.startedAt <= submittedAt ? shift : undefined;
}
