import { openShiftOf } from "./shiftRule.js";

export const owesPostTrip = (shift, features) => features.postTripRequired && !shift.postTripId;

/** The open shift that an inspection can close: the driver's, in that truck, begun before it. */
export function shiftClosedBy(records, { driverId, truckId, submittedAt }) {
	const shift = openShiftOf(records, driverId);
	return shift?.truckId === truckId && shift.startedAt <= submittedAt ? shift : undefined;
}
