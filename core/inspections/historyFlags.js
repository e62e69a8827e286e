import { countOf } from "../values/words.js";
import { formatMoment } from "../values/time.js";
import { readingOf } from "./flags.js";
import { formatDistance, odometerDoubt } from "./odometer.js";

export function formatDuration(seconds) {
	if (seconds < 120) return countOf(seconds, "second");
	const minutes = Math.round(seconds / 60);
	return minutes < 120 ? countOf(minutes, "minute") : countOf(Math.round(minutes / 60), "hour");
}

function odometerFact(inspection, offsetAt) {
	const { lastOdometer: last, company } = inspection.facts;
	const distance = length => formatDistance(length, company.distanceUnit);
	const entered = distance(inspection.odometer);
	// The server compares with its own latest reading, which a phone that was offline may lack.
	if (!odometerDoubt(last, readingOf(inspection), company.distanceUnit)) {
		return `${entered} does not fit a reading that the phone did not have`;
	}
	const change = inspection.odometer - last.reading;
	const gap = `${distance(Math.abs(change))} ${change < 0 ? "below" : "above"}`;
	const when = formatMoment(last.at, offsetAt(last.at));
	return `${entered} is ${gap} the ${distance(last.reading)} read on ${when}`;
}

const FACTS = {
	fast: ({ itemCount, durationSeconds }) =>
		`${countOf(itemCount, "item")} in ${formatDuration(durationSeconds)}`,
	odometer: odometerFact,
	library_photo: ({ libraryPhotos: { length } }) =>
		`${countOf(length, "photo")} chosen from the phone's library`,
};

/** Each stored flag as `{ kind, fact }`. `itemCount` is how many pass-or-fail items were answered. */
export const flagsWithFacts = (inspection, offsetAt) =>
	inspection.flags.map(kind => ({ kind, fact: FACTS[kind](inspection, offsetAt) }));

/** For work that was begun while these `defects` kept the truck off the road. */
export function groundedFlag(defects, offsetAt) {
	const reports = defects.map(
		({ label, reportedAt }) =>
			`${label} reported on ${formatMoment(reportedAt, offsetAt(reportedAt))}`,
	);
	return { kind: "grounded", fact: reports.join("; ") };
}
