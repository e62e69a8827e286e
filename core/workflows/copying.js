import { isArchived } from "../forms/versions.js";
import { allOf } from "../records/collections.js";

/**
 * The forms that a starter workflow names, each as `{ form, template? }`. `template` is the
 * company's own form of that title, if it has one: a published one for choice.
 */
export function formsOfStarter({ steps }, records) {
	return [...new Set(steps.flatMap(({ forms }) => forms))].map(form => {
		const own = allOf(records.templates).filter(
			({ id, title, kind }) =>
				title === form.title && kind === form.kind && !isArchived(records, id),
		);
		return { form, template: own.find(({ published }) => published) ?? own[0] };
	});
}

/** Publishes the forms that the company lacks, through `write(name, body)`, and gives the workflow. */
export async function copyStarter(starter, records, write) {
	const ids = new Map();
	for (const { form, template } of formsOfStarter(starter, records)) {
		const { id: templateId, published } = template ?? (await write("createTemplate", form));
		if (!published) await write("publishTemplate", { templateId });
		ids.set(form, templateId);
	}
	const steps = starter.steps.map(({ forms, ...step }) => ({
		...step,
		requiredTemplateIds: forms.map(form => ids.get(form)),
	}));
	return { serviceType: starter.serviceType, steps, rateIds: null };
}
