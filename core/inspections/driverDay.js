import { allOf, ascendingBy } from "../records/collections.js";
import { fleetOf } from "./fleet.js";
import {
	bearsOnShift,
	inspectionsToday,
	lastShiftOf,
	needBeforeDriving,
	openShiftOf,
	shiftRefusal,
} from "./shiftRule.js";

function obstacleTo(records, inspection, moment) {
	if (!inspection) return undefined;
	const { id: inspectionId, truckId } = inspection;
	const need = needBeforeDriving(records, { truckId, inspectionId }, moment.at);
	return need ?? (shiftRefusal(records, inspection, moment) && "inspection");
}

/**
 * Where a driver stands:
 *   shift     the open one
 *   ready     a pass that can start a shift now. On shift, it is newer than the shift's own.
 *   report    the inspection to show an officer
 *   latest    today's last pre-trip or fail, and the `obstacle` to its starting a shift
 */
export function driverDayOf(records, driverId, moment) {
	const shift = openShiftOf(records, driverId);
	const today = inspectionsToday(records, driverId, moment).filter(bearsOnShift);
	const ready = today.find(
		each => !(shift?.inspectedAt >= each.submittedAt) && !obstacleTo(records, each, moment),
	);
	const preTrip = ready ?? today.find(({ purpose }) => purpose === "pre_trip");
	const [latest] = today;
	return {
		...{ shift, ready, latest },
		report: shift ? records.inspections[shift.inspectionId] : preTrip,
		obstacle: obstacleTo(records, latest, moment),
	};
}

/** The fleet as a driver chooses from it: their `last` truck, the `others`, free ones first, and the `grounded`. */
export function trucksOnOffer(records, driverId, today) {
	const lastTruckId = lastShiftOf(records, driverId)?.truckId;
	const resolved = allOf(records.defects).filter(({ state }) => state === "resolved");
	const groups = { last: [], others: [], grounded: [] };
	for (const entry of fleetOf(records, today)) {
		const { id, outOfService } = entry.truck;
		const group = (id === lastTruckId && "last") || (outOfService ? "grounded" : "others");
		const repairs = resolved.filter(({ truckId }) => truckId === id);
		groups[group].push({ ...entry, repairs, taken: entry.shifts.length > 0 });
	}
	groups.others.sort(ascendingBy("taken"));
	return groups;
}

/** The photos of defects that a driver may be asked about, their last truck's first. */
export function photosToReview(records, driverId) {
	const lastTruckId = lastShiftOf(records, driverId)?.truckId;
	const defects = allOf(records.defects).filter(({ state }) => state !== "reviewed");
	const own = defects.filter(({ truckId }) => truckId === lastTruckId);
	return [...new Set([...own, ...defects].flatMap(({ photos }) => photos))];
}
