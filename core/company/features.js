import { z } from "zod";
import { PAYMENT_LABELS, paymentMethod } from "../invoices/lines.js";

export const DEFAULT_FEATURES = {
	driversEditPrices: true,
	driversVoid: true,
	paymentMethods: Object.keys(PAYMENT_LABELS),
	trackingLinks: true,
	postTripRequired: false,
};

/** Any of the switches. Strict, so that a misspelt one is not taken as saved. */
export const featureChanges = z
	.strictObject({
		driversEditPrices: z.boolean(),
		driversVoid: z.boolean(),
		paymentMethods: z
			.array(paymentMethod)
			.min(1, "Offer at least one way to pay.")
			.transform(offered => DEFAULT_FEATURES.paymentMethods.filter(way => offered.includes(way))),
		trackingLinks: z.boolean(),
		postTripRequired: z.boolean(),
	})
	.partial();

/** The switches as they stood at the time of an act, which may reach the server much later. */
export const featuresAt = (company, at) =>
	company.formerFeatures.find(({ until }) => at < until)?.features ?? company.features;
