import { groundsTruck } from "./defects.js";
import { readingOf } from "./flags.js";

const newest = (known, given) => (given && !(known?.at > given.at) ? given : known);

/** The truck carries its latest news, so that no list of trucks has to read their history. */
export function truckAfter(truck, inspection, found) {
	const { id, submittedAt: at, date, purpose, result, failedCount, facts } = inspection;
	const summary = { id, at, date, result, failedCount, driverName: facts.driverName };
	const outOfService = truck.outOfService || found.some(groundsTruck);
	const lastPreTrip = newest(truck.lastPreTrip, purpose === "pre_trip" && summary);
	return {
		...truck,
		outOfService,
		lastOdometer: newest(truck.lastOdometer, readingOf(inspection)),
		// A repair returns the truck to service, and revives no inspection from before it.
		lastPreTrip: lastPreTrip && {
			...lastPreTrip,
			lapsed: outOfService || Boolean(lastPreTrip.lapsed),
		},
	};
}
