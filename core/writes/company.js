import { MANAGERS } from "../company/roles.js";
import { companySettings } from "../company/settings.js";
import { act, editedValues, optionalEach } from "./inputs.js";
import { changeTo } from "./perform.js";

export const editCompany = {
	route: "PATCH /company",
	roles: MANAGERS,
	schema: act(optionalEach(companySettings.shape)),
	describe: () => "Change company details",
	decide(input, { company }) {
		const edited = { ...company, ...editedValues(input, companySettings.shape) };
		edited.taxRatesUsed = [...new Set([...company.taxRatesUsed, edited.taxRatePct])];
		edited.currenciesUsed = [...new Set([...company.currenciesUsed, edited.currency])];
		return changeTo("companies", edited);
	},
};
