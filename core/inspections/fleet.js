import { allOf } from "../records/collections.js";
import { bare } from "../values/words.js";
import { gravestFirst, isOpen, needsReview } from "./defects.js";

/** Gravest first. */
export const STANDING_LABELS = {
	out_of_service: "Out of service",
	inspect_again: "Needs a new inspection",
	not_inspected: "Not inspected today",
	with_defects: "With defects",
	ready: "Ready",
};

function standingOf({ outOfService, lastPreTrip }, { openDefects, repaired, today }) {
	if (outOfService) return "out_of_service";
	if (lastPreTrip?.date !== today) return "not_inspected";
	// It is back in service, but what grounded it has ended today's inspection.
	if (repaired || lastPreTrip.lapsed || lastPreTrip.result === "fail") return "inspect_again";
	return openDefects.length > 0 ? "with_defects" : "ready";
}

const PLATE_ORDER = new Intl.Collator("en", { numeric: true });

/** "TOW 2" comes before "TOW 10". */
export const byPlate = (one, other) => PLATE_ORDER.compare(one.plate, other.plate);

function byTruck(list) {
	const groups = {};
	for (const record of list) (groups[record.truckId] ??= []).push(record);
	return groups;
}

/** Each truck in use, by plate: `{ truck, standing, openDefects, shifts }`. Its shifts are open ones. */
export function fleetOf(records, today) {
	const defects = byTruck(allOf(records.defects).filter(isOpen).sort(gravestFirst));
	const unreviewed = byTruck(allOf(records.defects).filter(needsReview));
	const shifts = byTruck(allOf(records.shifts).filter(({ endedAt }) => !endedAt));
	return allOf(records.trucks)
		.filter(({ active }) => active)
		.sort(byPlate)
		.map(truck => {
			const openDefects = defects[truck.id] ?? [];
			const standing = standingOf(truck, { openDefects, repaired: truck.id in unreviewed, today });
			return { truck, standing, openDefects, shifts: shifts[truck.id] ?? [] };
		});
}

/** Open shifts in trucks that have been taken out of use, which `fleetOf` does not list. */
export const shiftsOutsideFleet = ({ shifts, trucks }) =>
	allOf(shifts).filter(({ endedAt, truckId }) => !endedAt && !trucks[truckId].active);

/** The entries whose plate or driver matches, whatever the case, spaces or dashes. */
export function searchFleet(fleet, search) {
	const matches = words => bare(words).includes(bare(search));
	return fleet.filter(
		({ truck, shifts }) => matches(truck.plate) || shifts.some(shift => matches(shift.driverName)),
	);
}

/** `{ standing: entries }`, gravest first. */
export const byStanding = fleet =>
	Object.fromEntries(
		Object.keys(STANDING_LABELS).map(name => [
			name,
			fleet.filter(({ standing }) => standing === name),
		]),
	);
