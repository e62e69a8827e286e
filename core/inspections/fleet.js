import { allOf, ascendingBy } from "../records/collections.js";
import { gravestFirst, isOpen } from "./defects.js";

/** Gravest first. */
export const STANDING_LABELS = {
	out_of_service: "Out of service",
	inspect_again: "Needs a new inspection",
	not_inspected: "Not inspected today",
	with_defects: "With defects",
	ready: "Ready",
};

function standingOf({ outOfService, lastPreTrip }, openDefects, today) {
	if (outOfService) return "out_of_service";
	if (lastPreTrip?.date !== today) return "not_inspected";
	// Its defects have been signed off since, but a failed inspection starts no shift.
	if (lastPreTrip.result === "fail") return "inspect_again";
	return openDefects.length > 0 ? "with_defects" : "ready";
}

function byTruck(list) {
	const groups = {};
	for (const record of list) (groups[record.truckId] ??= []).push(record);
	return groups;
}

/** Each truck in use, by plate: `{ truck, standing, openDefects, shifts }`. Its shifts are open ones. */
export function fleetOf(records, today) {
	const defects = byTruck(allOf(records.defects).filter(isOpen).sort(gravestFirst));
	const shifts = byTruck(allOf(records.shifts).filter(({ endedAt }) => !endedAt));
	return allOf(records.trucks)
		.filter(({ active }) => active)
		.sort(ascendingBy("plate"))
		.map(truck => {
			const openDefects = defects[truck.id] ?? [];
			const standing = standingOf(truck, openDefects, today);
			return { truck, standing, openDefects, shifts: shifts[truck.id] ?? [] };
		});
}
