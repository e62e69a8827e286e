import { dequal } from "dequal";
import { positionIn } from "./gates.js";
import { STANDARD_STEPS, STATUS_LABELS } from "./steps.js";
import { OPTIONAL_STATUSES, isEarlierStatus, stepName } from "./workflowChecks.js";

// The job is created, then assigned. Only after these two steps does it move at a driver's tap.
const OFFICE_STEPS = 2;

/** What a manager edits, out of a published version. */
export const editablePart = ({ serviceType, steps, rateIds }) => ({ serviceType, steps, rateIds });

export const standardWorkflow = serviceType => ({
	...{ serviceType, steps: STANDARD_STEPS, rateIds: null },
});

export const isSameWorkflow = (one, other) => dequal(editablePart(one), editablePart(other));

/** A fixed step can be renamed, but keeps its place and its status. */
export function isFixed(steps, key) {
	const position = positionIn(steps, key);
	return position < OFFICE_STEPS || position === steps.length - 1;
}

export const stepsToAddAfter = steps => steps.slice(OFFICE_STEPS - 1, -1);

/** The new step counts as the one before it does, which is always allowed. */
export function withStepAdded(steps, afterKey, key) {
	const position = positionIn(steps, afterKey) + 1;
	const { status } = steps[position - 1];
	const added = { key, label: "", button: "", status, requiredTemplateIds: [] };
	return [...steps.slice(0, position), added, ...steps.slice(position)];
}

export const withStepChanged = (steps, key, changes) =>
	steps.map(step => (step.key === key ? { ...step, ...changes } : step));

export const withoutStep = (steps, key) => steps.filter(step => step.key !== key);

export function whyStepStays(steps, key) {
	const { status } = steps[positionIn(steps, key)];
	const isTheOnlyOne = !withoutStep(steps, key).some(step => step.status === status);
	if (isTheOnlyOne && !OPTIONAL_STATUSES.includes(status)) {
		return `Reports need a step that counts as “${STATUS_LABELS[status]}”. You can rename this one.`;
	}
}

/** Each status rests on one step: the standard one if it is still there, or else the first. */
function holdsItsStatus(steps, step) {
	const alike = steps.filter(({ status }) => status === step.status);
	return step === (alike.find(({ key, status }) => key === status) ?? alike[0]);
}

/** `by` is -1 for earlier and 1 for later. */
export function whyStepCannotMove(steps, key, by) {
	const position = positionIn(steps, key);
	const [step, passed] = [steps[position], steps[position + by]];
	const [first, second] = by < 0 ? [passed, step] : [step, passed];
	const bothHold = holdsItsStatus(steps, step) && holdsItsStatus(steps, passed);
	if (isFixed(steps, passed.key) || (bothHold && isEarlierStatus(first.status, second.status))) {
		return `“${stepName(first)}” always comes before “${stepName(second)}”.`;
	}
}

/** Of the two steps that change places, one may take a new status so that the order still holds. */
export function withStepMoved(steps, key, by) {
	const position = positionIn(steps, key);
	const [step, passed] = [steps[position], steps[position + by]];
	const moved = Object.assign([...steps], { [position]: passed, [position + by]: step });
	const loose = [step, passed].filter(each => !holdsItsStatus(steps, each));
	if (loose.length === 0 || (loose.length === 2 && step.status === passed.status)) return moved;
	const { status } = moved[moved.indexOf(loose[0]) - 1];
	return withStepChanged(moved, loose[0].key, { status });
}
