import { Refusal } from "../refusals.js";
import { linesSchema, paymentMethod, readTypedLine } from "./lines.js";
import { totalsOf } from "./totals.js";

const problemIn = (schema, value) => schema.safeParse(value).error?.issues[0].message;

/**
 * An invoice as it is being typed: each line's reading, the `problems` of the whole, and its
 * `totals` while every line can be read.
 */
export function readTypedInvoice(draft, taxRatePct) {
	const lines = draft.lines.map(readTypedLine);
	const readable = lines.map(({ line }) => line).filter(Boolean);
	const problems = {};
	let totals;
	if (readable.length === lines.length) {
		problems.lines = problemIn(linesSchema, readable);
		try {
			totals = problems.lines ? undefined : totalsOf(readable, taxRatePct);
		} catch (error) {
			if (!(error instanceof Refusal)) throw error;
			problems.lines = error.message;
		}
	}
	problems.paymentMethod = problemIn(paymentMethod, draft.paymentMethod);
	return { lines, totals, problems };
}
