import { OFFICE, hasRole } from "../company/roles.js";
import { allOf } from "../records/collections.js";
import { Refusal } from "../refusals.js";
import { PAYMENT_LABELS } from "./lines.js";

export const maySetPrices = (member, features) =>
	features.driversEditPrices || hasRole(member, OFFICE);

/** Former terms and retired rates count, since a phone that is offline has not heard of a change. */
export const isOnRateCard = (records, { description, unitPrice }) =>
	allOf(records.rates)
		.flatMap(rate => [rate, ...rate.formerTerms])
		.some(terms => terms.description === description && terms.unitPrice === unitPrice);

function switchedOff(key, message) {
	return new Refusal("switched_off", message, { fields: { [key]: message } });
}

export function mustBeAllowedToBill({ lines, paymentMethod }, features, { actor, records }) {
	if (!features.paymentMethods.includes(paymentMethod)) {
		const message = `Your company does not take payment by ${PAYMENT_LABELS[paymentMethod].toLowerCase()}.`;
		throw switchedOff("paymentMethod", message);
	}
	if (maySetPrices(actor, features)) return;
	const index = lines.findIndex(line => !isOnRateCard(records, line));
	if (index < 0) return;
	throw switchedOff(
		`lines.${index}`,
		`Line ${index + 1}, “${lines[index].description}”, is not on the rate card at that price. Only the office can set prices.`,
	);
}

/** Why this member cannot void an invoice of the job, or nothing if they can. */
export function voidRefusal(member, features, job) {
	// The office can still void what was billed on a job that it then cancelled.
	if (hasRole(member, OFFICE)) return undefined;
	if (job?.status === "cancelled") return new Refusal("job_cancelled");
	if (!features.driversVoid) {
		return new Refusal("switched_off", "Only the office can void an invoice. Ask them to.");
	}
}
