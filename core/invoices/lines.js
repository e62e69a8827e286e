import Big from "big.js";
import { z } from "zod";
import { LIMITS } from "../limits.js";
import { allOf, ascendingBy } from "../records/collections.js";
import { numberBetween, requiredText } from "../values/schemas.js";
import { readTypedNumber } from "../values/typedNumbers.js";
import { priceAsTyped } from "./money.js";

export const PAYMENT_LABELS = { cash: "Cash", card_on_file: "Card on file", account: "Account" };

export const paymentMethod = z.enum(Object.keys(PAYMENT_LABELS), "Choose how the customer pays.");

export const unitPrice = numberBetween("the price", 0, LIMITS.amount);

const lineSchema = z.object({
	description: requiredText("what the charge is for", 500),
	qty: z
		.number({ error: "Enter the quantity." })
		.positive("The quantity must be more than 0.")
		.pipe(numberBetween("the quantity", 0, LIMITS.amount)),
	unitPrice,
});

export const linesSchema = z
	.array(z.unknown(), "Add at least one line.")
	.min(1, "Add at least one line.")
	.max(LIMITS.invoiceLines, `An invoice can have up to ${LIMITS.invoiceLines} lines.`)
	.pipe(z.array(lineSchema));

export const rateCard = records =>
	allOf(records.rates)
		.filter(({ active }) => active)
		.sort(ascendingBy("createdAt", "id"));

export const typedLineFrom = ({ description, qty = 1, unitPrice }) => ({
	description,
	qty: Big(qty).toFixed(),
	unitPrice: priceAsTyped(unitPrice),
});

/**
 * A job's invoice starts from its workflow's rates or, after a void, from the invoice it replaces.
 * A call-out starts from neither the tow's rates nor the tow's invoice, and a job that is
 * carried on adds its rates to the call-out's lines.
 */
export function prefilledLines(records, jobId) {
	const { rateIds, ending, callOutId } = records.jobs[jobId];
	const prefills = rate => (rateIds ? rateIds.includes(rate.id) : rate.prefill);
	const earlier = allOf(records.invoices).filter(invoice => invoice.jobId === jobId);
	const last = earlier.sort(ascendingBy("issuedAt")).at(-1);
	if (ending) return last?.issuedAt >= ending.at ? last.lines.map(typedLineFrom) : [];
	if (last && last.id !== callOutId) return last.lines.map(typedLineFrom);
	const callOut = last?.status === "issued" ? last.lines : [];
	return [...callOut, ...rateCard(records).filter(prefills)].map(typedLineFrom);
}

/** A draft's line, whose numbers are still text: `{ line?, problems }`. */
export function readTypedLine(typed) {
	const qty = readTypedNumber(typed.qty);
	const price = readTypedNumber(typed.unitPrice, { money: true });
	const parsed = lineSchema.safeParse({ ...typed, qty: qty.value, unitPrice: price.value });
	const problems = {};
	for (const { path, message } of parsed.error?.issues ?? []) problems[path[0]] ??= message;
	if (qty.problem) problems.qty = qty.problem;
	if (price.problem) problems.unitPrice = price.problem;
	return { line: parsed.data, problems };
}
