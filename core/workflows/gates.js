import { latestVersionOf, latestVersions } from "../forms/versions.js";
import { overtakenCallOut } from "../jobs/endings.js";
import { Refusal } from "../refusals.js";
import { currentStep, hasReached, nextStep } from "./steps.js";

export const NO_CONSENT_PUBLISHED =
	"No consent form is published, so the driver cannot start a tow. A manager can add one under Forms.";

export const tows = steps => steps.some(({ status }) => status === "towing");

export const lacksConsentForm = (steps, records) =>
	tows(steps) && latestVersions(records, "consent").length === 0;

export const consentWarnings = (steps, records) =>
	lacksConsentForm(steps, records) ? [NO_CONSENT_PUBLISHED] : undefined;

/** The gate that no workflow can drop, if one stands between a step and the one that follows. */
export function gateBetween(step, following) {
	if (following?.status === "towing" && step.status !== "towing") return "consent";
	if (following?.status === "completed") return "invoice";
}

export const positionIn = (steps, stepKey) => steps.findIndex(({ key }) => key === stepKey);

/** The consent that a step asks for ahead of the tow. Signing it opens the gate as well. */
export function consentNamedBy(steps, records) {
	const gate = steps.findIndex(({ status }) => status === "towing");
	return steps
		.slice(0, Math.max(gate, 0))
		.flatMap(({ requiredTemplateIds }) => requiredTemplateIds)
		.map(templateId => latestVersionOf(records, templateId))
		.find(version => version?.kind === "consent");
}

/** A form that is asked for again, as at drop-off, counts only if filled after it was last asked. */
function countsAt(steps, step, { templateId, step: filledAt }) {
	const lastAsked = steps
		.slice(0, positionIn(steps, step.key))
		.findLastIndex(({ requiredTemplateIds }) => requiredTemplateIds.includes(templateId));
	return positionIn(steps, filledAt) > lastAsked;
}

/**
 * What must be done to leave a step: `{ type: "form" | "consent" | "invoice", templateId?, doneBy }`.
 * `doneBy` is the id of the record that met the need.
 */
export function needsOfStep(job, step) {
	const { steps, lockedForms, invoiceId } = job;
	const lockedForm = matches => lockedForms.findLast(matches)?.id;
	const needs = step.requiredTemplateIds.map(templateId => ({
		type: "form",
		templateId,
		doneBy: lockedForm(form => form.templateId === templateId && countsAt(steps, step, form)),
	}));
	const type = gateBetween(step, steps[positionIn(steps, step.key) + 1]);
	if (type === "consent") needs.push({ type, doneBy: lockedForm(form => form.kind === type) });
	if (type === "invoice") needs.push({ type, doneBy: overtakenCallOut(job) ? null : invoiceId });
	return needs;
}

/** A job that was cancelled or reported as ended goes no further than the step that it is on. */
const hasStopped = job => job.status === "cancelled" || Boolean(job.ending);

function canBeMetNow(job, step, { type, templateId }) {
	if (type === "invoice") return hasReached(job, "on_scene");
	return type === "consent" || countsAt(job.steps, step, { templateId, step: job.step });
}

/** The needs to list under a step. One is `ready` if doing it now would count. */
export function outstandingAt(job, step, records) {
	if (hasStopped(job)) return [];
	return needsOfStep(job, step)
		.filter(
			({ type, doneBy }) => !doneBy && !(type === "consent" && consentNamedBy(job.steps, records)),
		)
		.map(need => ({ ...need, ready: canBeMetNow(job, step, need) }));
}

/** The step that a job's invoices are listed under. */
export const invoicingStep = job => (hasStopped(job) ? currentStep(job) : job.steps.at(-2));

export const unmetNeed = job =>
	nextStep(job) && needsOfStep(job, currentStep(job)).find(({ doneBy }) => !doneBy);

export const refusalForNeed = ({ type }) => new Refusal(`${type}_needed`);

/** The published version that a driver fills to meet a need. */
export const versionForNeed = (records, { type, templateId }) =>
	type === "consent" ? latestVersions(records, "consent")[0] : latestVersionOf(records, templateId);

export const FORM_NOT_RECEIVED =
	"This step's form has not reached this device yet. Connect, then try again.";

/** Why the job cannot move on, naming the form where it is one of the company's choosing. */
export function describeNeed(records, need) {
	const version = need.type === "form" && versionForNeed(records, need);
	return version ? `“${version.title}” must be signed first.` : refusalForNeed(need).message;
}
