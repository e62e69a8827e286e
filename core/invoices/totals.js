import Big from "big.js";
import { invalidFields } from "../refusals.js";

const toCents = amount => amount.round(2, Big.roundHalfUp);
const exactAmount = ({ qty, unitPrice }) => Big(qty).times(unitPrice);

export const amountOfLine = line => toCents(exactAmount(line)).toNumber();

/** Lines are summed exactly and then rounded; tax is rounded once. */
export function totalsOf(lines, taxRatePct) {
	const subtotal = toCents(lines.reduce((sum, line) => sum.plus(exactAmount(line)), Big(0)));
	const tax = toCents(subtotal.times(taxRatePct).times("0.01"));
	const total = subtotal.plus(tax);
	// Amounts travel as JSON numbers, which cannot hold the cents of tens of trillions.
	if ([subtotal, tax, total].some(amount => !amount.eq(amount.toNumber()))) {
		throw invalidFields({ lines: "The total is too large." });
	}
	return { subtotal: subtotal.toNumber(), tax: tax.toNumber(), total: total.toNumber() };
}
