import { LIMITS } from "../limits.js";
import { numberBetween } from "../values/schemas.js";
import { DAY, HOUR } from "../values/time.js";
import { readTypedNumber } from "../values/typedNumbers.js";

export const odometerSchema = numberBetween("the odometer reading", 0, LIMITS.odometer).int(
	"Enter the odometer reading as a whole number.",
);

/** `{ value }` or `{ problem }` for what a driver typed. */
export function readOdometer(typed) {
	const { value, problem } = readTypedNumber(typed, { whole: true });
	if (problem) return { problem };
	if (value === undefined) return { problem: "Enter the odometer reading." };
	const { error } = odometerSchema.safeParse(value);
	return error ? { problem: error.issues[0].message } : { value };
}

// Flat out on a highway; a long day for two drivers; and a shuffle round the yard.
const MOST = {
	km: { perHour: 130, perDay: 1600, anyTime: 50 },
	mi: { perHour: 80, perDay: 1000, anyTime: 30 },
};

/** "lower" or "far", if one truck could not have had both readings. Each is `{ reading, at }`. */
export function odometerDoubt(one, other, unit) {
	if (!one || !other) return undefined;
	const [earlier, later] = one.at <= other.at ? [one, other] : [other, one];
	const distance = later.reading - earlier.reading;
	const time = Date.parse(later.at) - Date.parse(earlier.at);
	const { perHour, perDay, anyTime } = MOST[unit];
	const most = Math.min((perHour * time) / HOUR, perDay * Math.max(1, time / DAY)) + anyTime;
	if (distance < 0) return "lower";
	return distance > most ? "far" : undefined;
}

export const formatDistance = (distance, unit) => `${distance.toLocaleString("en-US")} ${unit}`;
