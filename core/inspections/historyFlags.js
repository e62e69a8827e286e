import { formatSeconds } from "../values/spans.js";
import { formatMoment } from "../values/time.js";
import { countOf } from "../values/words.js";
import { formatDistance } from "./odometer.js";

function odometerFact({ odometer, comparedOdometer: { reading, at }, facts }, offsetAt) {
	const distance = length => formatDistance(length, facts.company.distanceUnit);
	const gap = `${distance(Math.abs(odometer - reading))} ${odometer < reading ? "below" : "above"}`;
	const when = formatMoment(at, offsetAt(at));
	return `${distance(odometer)} is ${gap} the ${distance(reading)} read on ${when}`;
}

const FACTS = {
	fast: ({ itemCount, durationSeconds }) =>
		`${countOf(itemCount, "item")} in ${formatSeconds(durationSeconds)}`,
	odometer: odometerFact,
	unheard: () => "The phone had not heard of the major defect",
	library_photo: ({ libraryPhotos: { length } }) =>
		`${countOf(length, "photo")} chosen from the phone's library`,
};

/** Each stored flag as `{ kind, fact }`. `itemCount` is how many pass-or-fail items were answered. */
export const flagsWithFacts = (inspection, offsetAt) =>
	inspection.flags.map(kind => ({ kind, fact: FACTS[kind](inspection, offsetAt) }));

/** For work that was begun while these `defects` kept the truck off the road. */
export function groundedFlag(defects, offsetAt) {
	const reports = defects.map(
		({ label, seenSince }) =>
			`${label} reported on ${formatMoment(seenSince, offsetAt(seenSince))}`,
	);
	return { kind: "grounded", fact: reports.join("; ") };
}
