import { LIMITS } from "../limits.js";
import { numberBetween } from "../values/schemas.js";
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
