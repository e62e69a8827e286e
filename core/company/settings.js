import { z } from "zod";
import { email, looseText, numberBetween, requiredText } from "../values/schemas.js";
import { DEFAULT_BRAND_COLOUR } from "./brandColours.js";
import { DEFAULT_FEATURES } from "./features.js";

function isTimeZone(name) {
	try {
		return /^[a-z]/i.test(name) && Boolean(new Intl.DateTimeFormat("en", { timeZone: name }));
	} catch {
		return false;
	}
}

export const taxRate = numberBetween("the tax rate", 0, 100);

export const currency = requiredText("the currency")
	.pipe(z.string().toUpperCase())
	.refine(code => /^[A-Z]{3}$/.test(code), "Enter a three-letter currency, such as USD or CAD.");

export const companySettings = z.object({
	name: requiredText("the company's name"),
	timeZone: requiredText("the time zone").refine(
		isTimeZone,
		"Enter a time zone such as America/Toronto.",
	),
	currency,
	taxRatePct: taxRate,
	invoicePrefix: looseText("the invoice prefix", 12),
	primaryColor: z.string().regex(/^#[\da-f]{6}$/i, "Enter a colour like #1A6BFF."),
	distanceUnit: z.enum(["km", "mi"]),
	paperSize: z.enum(["letter", "a4"]),
	address: looseText("the address", 500),
	phone: looseText("the phone number", 40),
	licenceNumber: looseText("the licence number"),
	taxNumber: looseText("the tax number"),
});

export const setupSchema = z.object({
	token: requiredText("the set-up link's token", 1000),
	company: companySettings.partial({
		primaryColor: true,
		distanceUnit: true,
		paperSize: true,
		address: true,
		phone: true,
		licenceNumber: true,
		taxNumber: true,
	}),
	manager: z.object({ displayName: requiredText("your name"), email }),
});

/** The two records that a set-up link creates. */
export function foundCompany({ company, manager }, { companyId, userId }) {
	return {
		company: {
			id: companyId,
			primaryColor: DEFAULT_BRAND_COLOUR,
			distanceUnit: ["USD", "GBP"].includes(company.currency) ? "mi" : "km",
			paperSize: ["USD", "CAD"].includes(company.currency) ? "letter" : "a4",
			address: "",
			phone: "",
			licenceNumber: "",
			taxNumber: "",
			...company,
			taxRatesUsed: [company.taxRatePct],
			currenciesUsed: [company.currency],
			features: DEFAULT_FEATURES,
			formerFeatures: [],
			archivedTemplateIds: [],
			nextInvoiceNo: 1,
			nextJobNo: 1001,
			revision: 1,
		},
		manager: {
			userId,
			companyId,
			...manager,
			role: "manager",
			phone: "",
			certificateNumber: "",
			active: true,
			deactivatedAt: null,
			revision: 1,
		},
	};
}
