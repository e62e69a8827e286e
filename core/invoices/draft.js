import { Refusal } from "../refusals.js";
import { readTypedNumber } from "../values/typedNumbers.js";
import { PAYMENT_LABELS, linesSchema, paymentMethod, rateCard, readTypedLine } from "./lines.js";
import { isOnRateCard } from "./permissions.js";
import { totalsOf } from "./totals.js";

const NO_LIMITS = { paymentMethods: Object.keys(PAYMENT_LABELS) };

const problemIn = (schema, value) => schema.safeParse(value).error?.issues[0].message;

/**
 * A line typed before prices were locked may be off the rate card. `rate` is then the card's
 * charge of the same name, if it has one.
 */
function readRateCardLine(typed, records) {
	const description = typed.description.trim();
	const unitPrice = readTypedNumber(typed.unitPrice, { money: true }).value;
	if (isOnRateCard(records, { description, unitPrice })) return readTypedLine(typed);
	const rate = rateCard(records).find(each => each.description === description);
	const problem = rate
		? "This is not the rate card's price, and only the office can set prices."
		: "This is not on the rate card. Remove it, or ask the office to issue the invoice.";
	return { problems: {}, offCard: { problem, rate } };
}

/**
 * An invoice as it is being typed: each line's reading, the `problems` of the whole, and its
 * `totals` while every line can be read. `ratesIn` is the records whose rate card the lines must
 * keep to, if prices are locked.
 */
export function readTypedInvoice(draft, taxRatePct, { ratesIn, paymentMethods } = NO_LIMITS) {
	const lines = draft.lines.map(typed =>
		ratesIn ? readRateCardLine(typed, ratesIn) : readTypedLine(typed),
	);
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
	const offered = paymentMethods.find(way => way === draft.paymentMethod);
	problems.paymentMethod = problemIn(paymentMethod, offered);
	return { lines, totals, problems };
}
