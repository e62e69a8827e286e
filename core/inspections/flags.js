import { showsGrounded } from "./defects.js";
import { odometerDoubt } from "./odometer.js";

/** What a manager may want to ask about. Each says what was seen, and never why. */
export const FLAG_LABELS = {
	fast: "Finished quickly",
	odometer: "Odometer out of line",
	library_photo: "Photo from the library",
	unheard: "Passed a truck that was out of service",
	grounded: "Begun while the truck was out of service",
};

const LEAST_SECONDS_PER_ITEM = 3;

function isTooFast({ purpose, fields, answers, durationSeconds }) {
	const items = fields.filter(
		({ key, type }) => type === "passfail" && Object.hasOwn(answers, key),
	);
	const timed = purpose !== "defect_report" && durationSeconds !== null;
	return timed && durationSeconds < items.length * LEAST_SECONDS_PER_ITEM;
}

export const readingOf = ({ odometer, submittedAt }) =>
	odometer === null ? undefined : { reading: odometer, at: submittedAt };

/** Whether it cleared the truck for the road, on a phone that knew of nothing to stop it. */
export const passesUnaware = ({ purpose, result, facts }) =>
	purpose === "pre_trip" && result === "pass" && !showsGrounded(facts);

export const flagsOf = (inspection, { unheard }) =>
	[
		isTooFast(inspection) && "fast",
		odometerDoubt(
			inspection.comparedOdometer,
			readingOf(inspection),
			inspection.facts.company.distanceUnit,
		) && "odometer",
		inspection.libraryPhotos.length > 0 && "library_photo",
		unheard && "unheard",
	].filter(Boolean);
