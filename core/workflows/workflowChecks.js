import { z } from "zod";
import { isArchived, latestVersionOf } from "../forms/versions.js";
import { LIMITS } from "../limits.js";
import { optionalText, reference, requiredText } from "../values/schemas.js";
import { STANDARD_STEPS, STATUS_LABELS } from "./steps.js";

/** The statuses that a step can map to, in order. */
export const STEP_STATUSES = STANDARD_STEPS.map(({ status }) => status);

export const OPTIONAL_STATUSES = ["towing", "delivered"];

/** The first step has no driver and the last is never left, so there is one of each, with no forms. */
export const END_STATUSES = ["new", "completed"];

const stepSchema = z
	.object({
		// A key names a property of the job's `stepTimes`.
		key: requiredText("the step's key", 100).refine(key => !(key in {}), "Choose another key."),
		label: requiredText("the step's name", 60),
		button: optionalText("the button's words", 40),
		status: z.enum(STEP_STATUSES, `A step's status is one of: ${STEP_STATUSES.join(", ")}.`),
		requiredTemplateIds: z
			.array(reference("form"))
			.max(LIMITS.formsPerStep, `A step can have up to ${LIMITS.formsPerStep} forms.`)
			.default([]),
	})
	.transform(step => ({
		...step,
		button: step.button || step.label,
		requiredTemplateIds: [...new Set(step.requiredTemplateIds)],
	}));

export const stepsSchema = z
	.array(z.unknown(), "Give the list of steps.")
	.max(LIMITS.workflowSteps, `A workflow can have up to ${LIMITS.workflowSteps} steps.`)
	.pipe(z.array(stepSchema));

const statusName = status => `“${STATUS_LABELS[status]}”`;

function problemOfForm(templateId, records) {
	const version = latestVersionOf(records, templateId);
	if (!version) return "One of its forms has not been published.";
	if (isArchived(records, templateId)) return `“${version.title}” is archived.`;
	if (version.kind === "inspection") return `“${version.title}” is for trucks, not jobs.`;
}

function problemOfStep({ key, status, requiredTemplateIds }, earlier, records) {
	if (earlier.some(step => step.key === key)) return "Another step has the same key.";
	const before = earlier.at(-1)?.status;
	if (STEP_STATUSES.indexOf(status) < STEP_STATUSES.indexOf(before)) {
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
