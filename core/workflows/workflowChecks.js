import { z } from "zod";
import { isArchived, latestVersionOf, latestVersions } from "../forms/versions.js";
import { LIMITS } from "../limits.js";
import { optionalText, reference, requiredText } from "../values/schemas.js";
import { STANDARD_STEPS, STATUS_LABELS } from "./steps.js";

/** The statuses that a step can map to, in order. */
export const STEP_STATUSES = STANDARD_STEPS.map(({ status }) => status);

export const OPTIONAL_STATUSES = ["towing", "delivered"];

/** The first step has no driver and the last is never left, so there is one of each, with no forms. */
export const END_STATUSES = ["new", "completed"];

/** One limit for a name and a button, since a button with no words of its own shows the name. */
export const STEP_WORDS_LENGTH = 60;

export const TOO_MANY_STEPS = `A workflow can have up to ${LIMITS.workflowSteps} steps.`;
export const TOO_MANY_FORMS = `A step can have up to ${LIMITS.formsPerStep} forms.`;

/** The published forms that can go on a job. */
export const jobForms = records =>
	latestVersions(records).filter(({ kind }) => kind !== "inspection");

export const isEarlierStatus = (status, other) =>
	STEP_STATUSES.indexOf(status) < STEP_STATUSES.indexOf(other);

/** What to call a step while it is being typed. */
export const stepName = ({ label }) => label.trim() || "New step";

export const buttonWords = step => step.button.trim() || stepName(step);

export const serviceSchema = requiredText("the service", 100).refine(
	name => /[\p{L}\p{N}]/u.test(name),
	"A service's name needs a letter or a digit.",
);

const stepSchema = z
	.object({
		// A key names a property of the job's `stepTimes`.
		key: requiredText("the step's key", 100).refine(key => !(key in {}), "Choose another key."),
		label: requiredText("the step's name", STEP_WORDS_LENGTH),
		button: optionalText("the button's words", STEP_WORDS_LENGTH),
		status: z.enum(STEP_STATUSES, `A step's status is one of: ${STEP_STATUSES.join(", ")}.`),
		requiredTemplateIds: z
			.array(reference("form"))
			.max(LIMITS.formsPerStep, TOO_MANY_FORMS)
			.default([]),
	})
	.transform(step => ({
		...step,
		button: buttonWords(step),
		requiredTemplateIds: [...new Set(step.requiredTemplateIds)],
	}));

export const stepsSchema = z
	.array(z.unknown(), "Give the list of steps.")
	.max(LIMITS.workflowSteps, TOO_MANY_STEPS)
	.pipe(z.array(stepSchema));

const statusName = status => `“${STATUS_LABELS[status]}”`;

function problemOfForm(templateId, records) {
	const version = latestVersionOf(records, templateId);
	if (!version) return "One of its forms has not been published.";
	if (isArchived(records, templateId))
		return `“${version.title}” is archived. Take it off, or bring it back under Forms.`;
	if (version.kind === "inspection") return `“${version.title}” is for trucks, not jobs.`;
}

function problemOfStep({ key, label, status, requiredTemplateIds }, earlier, records) {
	if (!label.trim()) return "Give this step a name.";
	if (earlier.some(step => step.key === key)) return "Another step has the same key.";
	const before = earlier.at(-1)?.status;
	if (isEarlierStatus(status, before)) {
		return `It counts as ${statusName(status)}, which cannot come after ${statusName(before)}.`;
	}
	if (END_STATUSES.includes(status)) {
		if (before === status) return `Only one step can count as ${statusName(status)}.`;
		if (requiredTemplateIds.length > 0) return "No driver works at this step, so it has no forms.";
	}
	return requiredTemplateIds.map(id => problemOfForm(id, records)).find(Boolean);
}

/** Why no job could finish on these steps: `{ whole?, ofSteps }`, a Map from each bad step's key. */
export function problemsOfSteps(steps, records) {
	const missing = STEP_STATUSES.find(
		status => !OPTIONAL_STATUSES.includes(status) && !steps.some(step => step.status === status),
	);
	const ofSteps = steps
		.map((step, index) => [step.key, problemOfStep(step, steps.slice(0, index), records)])
		.filter(([, problem]) => problem);
	return {
		whole: missing && `A workflow needs a step that counts as ${statusName(missing)}.`,
		ofSteps: new Map(ofSteps),
	};
}
