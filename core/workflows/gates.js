import { latestVersions } from "../forms/versions.js";
import { Refusal } from "../refusals.js";
import { currentStep, nextStep } from "./steps.js";

export const NO_CONSENT_PUBLISHED =
	"No consent form is published, so the driver cannot start a tow. A manager can add one under Forms.";

export const lacksConsentForm = (steps, records) =>
	steps.some(({ status }) => status === "towing") &&
	latestVersions(records, "consent").length === 0;

/**
 * What must be done to leave a step: `{ type: "form" | "consent" | "invoice", templateId?, doneBy }`.
 * `doneBy` is the id of the record that met the need. No workflow can drop the last two types.
 */
export function needsOfStep(job, step) {
	const following = job.steps[job.steps.findIndex(({ key }) => key === step.key) + 1];
	const lockedForm = matches => job.lockedForms.findLast(matches)?.id;
	const needs = step.requiredTemplateIds.map(templateId => ({
		type: "form",
		templateId,
		doneBy: lockedForm(form => form.templateId === templateId),
	}));
	if (following?.status === "towing" && step.status !== "towing") {
		needs.push({ type: "consent", doneBy: lockedForm(form => form.kind === "consent") });
	}
	if (following?.status === "completed") needs.push({ type: "invoice", doneBy: job.invoiceId });
	return needs;
}

export const unmetNeed = job =>
	nextStep(job) && needsOfStep(job, currentStep(job)).find(({ doneBy }) => !doneBy);

export const refusalForNeed = ({ type }) => new Refusal(`${type}_needed`);

/** The published version that a driver fills to meet a need. */
export const versionForNeed = (records, { type, templateId }) =>
	type === "consent"
		? latestVersions(records, "consent")[0]
		: latestVersions(records).find(version => version.templateId === templateId);
