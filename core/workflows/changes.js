import { latestVersionOf } from "../forms/versions.js";
import { lookUp } from "../records/collections.js";
import { standardWorkflow } from "./editing.js";
import { tows } from "./gates.js";
import { STATUS_LABELS } from "./steps.js";
import { buttonWords, stepName } from "./workflowChecks.js";

const quoted = words => `“${words}”`;
const named = step => quoted(stepName(step));
const notIn = (list, others) => list.filter(each => !others.includes(each));

export const formTitle = (records, templateId) =>
	latestVersionOf(records, templateId)?.title ?? "A form that is not published";

function changesToForms(idsBefore, step, records) {
	const title = id => quoted(formTitle(records, id));
	const ids = step.requiredTemplateIds;
	return [
		...notIn(ids, idsBefore).map(id => `${named(step)} now needs ${title(id)}.`),
		...notIn(idsBefore, ids).map(id => `${named(step)} no longer needs ${title(id)}.`),
	];
}

function changesToStep(old, step, records) {
	const status = quoted(STATUS_LABELS[step.status]);
	return [
		stepName(old) !== stepName(step) && `Renamed ${named(old)} to ${named(step)}.`,
		buttonWords(old) !== buttonWords(step) &&
			`The button for ${named(step)} now says ${quoted(buttonWords(step))}.`,
		old.status !== step.status && `${named(step)} now counts as ${status} in reports.`,
		...changesToForms(old.requiredTemplateIds, step, records),
	];
}

function changesToSteps(before, after, records) {
	const twinIn = steps => step => steps.find(({ key }) => key === step.key);
	const [inBefore, inAfter] = [twinIn(before), twinIn(after)];
	const keptOrder = before.filter(inAfter);
	const reordered = after.filter(inBefore).some(({ key }, index) => key !== keptOrder[index].key);
	const place = index => (index === 0 ? "at the start" : `after ${named(after[index - 1])}`);
	return [
		...before.filter(step => !inAfter(step)).map(step => `Removed the step ${named(step)}.`),
		...after.flatMap((step, index) =>
			inBefore(step)
				? changesToStep(inBefore(step), step, records)
				: [`Added the step ${named(step)} ${place(index)}.`, ...changesToForms([], step, records)],
		),
		reordered && `The steps now run: ${after.map(stepName).join(", ")}.`,
		tows(before) &&
			!tows(after) &&
			"No step counts as “Towing”, so no consent to tow is asked for.",
		!tows(before) && tows(after) && "It now tows, so a signed consent is needed first.",
	];
}

export const chargesInWords = rates => rates.map(rate => quoted(rate.description)).join(", ");

function changeToRates(before, after, records) {
	const isSame = before && after && notIn(before, after).length + notIn(after, before).length === 0;
	if (before === after || isSame) return undefined;
	if (after === null) return "Invoices now start with the rate card's usual charges.";
	const charges = after.map(id => lookUp(records.rates, id)).filter(Boolean);
	return charges.length > 0
		? `Invoices now start with ${chargesInWords(charges)}.`
		: "Invoices now start empty.";
}

/** What differs, as sentences. With no version `before`, the service had the standard steps. */
export function changesToWorkflow(before, after, records) {
	const old = before ?? standardWorkflow(after.serviceType);
	return [
		!old.retired && after.retired && "Retired: new jobs take the standard steps.",
		old.retired && !after.retired && "Back in use for new jobs.",
		old.serviceType !== after.serviceType &&
			`The service is now written ${quoted(after.serviceType)}.`,
		...changesToSteps(old.steps, after.steps, records),
		changeToRates(old.rateIds, after.rateIds, records),
	].filter(Boolean);
}
