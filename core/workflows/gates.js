import { latestVersionOf, latestVersions } from "../forms/versions.js";
import { Refusal } from "../refusals.js";
import { currentStep, nextStep } from "./steps.js";

export const NO_CONSENT_PUBLISHED =
	"No consent form is published, so the driver cannot start a tow. A manager can add one under Forms.";

export const lacksConsentForm = (steps, records) =>
	steps.some(({ status }) => status === "towing") &&
	latestVersions(records, "consent").length === 0;

export const consentWarnings = (steps, records) =>
	lacksConsentForm(steps, records) ? [NO_CONSENT_PUBLISHED] : undefined;

/** The gate that no workflow can drop, if one stands between a step and the one that follows. */
export function gateBetween(step, following) {
	if (following?.status === "towing" && step.status !== "towing") return "consent";
	if (following?.status === "completed") return "invoice";
}

/**
 * What must be done to leave a step: `{ type: "form" | "consent" | "invoice", templateId?, doneBy }`.
 * `doneBy` is the id of the record that met the need.
 */
export function needsOfStep({ steps, lockedForms, invoiceId }, step) {
	const positionOf = stepKey => steps.findIndex(({ key }) => key === stepKey);
	const position = positionOf(step.key);
	const lockedForm = matches => lockedForms.findLast(matches)?.id;
	const needs = step.requiredTemplateIds.map(templateId => {
		// A form that is asked for again, as at drop-off, must be filled again.
		const lastAsked = steps
			.slice(0, position)
			.findLastIndex(({ requiredTemplateIds }) => requiredTemplateIds.includes(templateId));
		const isFresh = form => form.templateId === templateId && positionOf(form.step) > lastAsked;
		return { type: "form", templateId, doneBy: lockedForm(isFresh) };
	});
	const type = gateBetween(step, steps[position + 1]);
	if (type === "consent") needs.push({ type, doneBy: lockedForm(form => form.kind === type) });
	if (type === "invoice") needs.push({ type, doneBy: invoiceId });
	return needs;
}

export const unmetNeed = job =>
	nextStep(job) && needsOfStep(job, currentStep(job)).find(({ doneBy }) => !doneBy);

export const refusalForNeed = ({ type }) => new Refusal(`${type}_needed`);

/** The published version that a driver fills to meet a need. */
export const versionForNeed = (records, { type, templateId }) =>
	type === "consent" ? latestVersions(records, "consent")[0] : latestVersionOf(records, templateId);
