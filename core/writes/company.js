import { dequal } from "dequal";
import { featureChanges } from "../company/features.js";
import { MANAGERS } from "../company/roles.js";
import { companySettings } from "../company/settings.js";
import { act, editedValues, optionalEach } from "./inputs.js";
import { changeTo } from "./perform.js";

/** A switch counts from when the server has it, so that it never reaches back over work done. */
function switched({ features: before, formerFeatures }, changes, now) {
	const features = { ...before, ...changes };
	if (dequal(features, before)) return {};
	return { features, formerFeatures: [...formerFeatures, { until: now, features: before }] };
}

export const editCompany = {
	route: "PATCH /company",
	roles: MANAGERS,
	schema: act({ ...optionalEach(companySettings.shape), features: featureChanges.optional() }),
	describe: () => "Change company details",
	decide(input, { company, now }) {
		const edited = {
			...company,
			...editedValues(input, companySettings.shape),
			...switched(company, input.features, now),
		};
		edited.taxRatesUsed = [...new Set([...company.taxRatesUsed, edited.taxRatePct])];
		edited.currenciesUsed = [...new Set([...company.currenciesUsed, edited.currency])];
		return changeTo("companies", edited);
	},
};
