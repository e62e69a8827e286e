import { latestVersions } from "../forms/versions.js";
import { trucksWithoutChecklist } from "../inspections/coverage.js";
import { allOf } from "../records/collections.js";

/** What a new company has done so far towards its first job. */
export const readinessOf = records => ({
	trucks: allOf(records.trucks).length > 0,
	rates: allOf(records.rates).length > 0,
	people: allOf(records.members).length > 1,
	inspection:
		latestVersions(records, "inspection").length > 0 &&
		trucksWithoutChecklist(records).length === 0,
	consent: latestVersions(records, "consent").length > 0,
});
