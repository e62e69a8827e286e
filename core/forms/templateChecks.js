import { z } from "zod";
import { truckTypeList } from "../inspections/checklist.js";
import { LIMITS } from "../limits.js";
import { invalidFields } from "../refusals.js";
import { authorityKind } from "../signatures/authority.js";
import { looseText, optionalText, requiredText } from "../values/schemas.js";
import { conditionSchema, problemOfTest, testsIn } from "./conditions.js";
import { FIELD_TYPES, nameOfField } from "./fieldTypes.js";
import { mergeFieldMenu, unknownMergeField, withMergeLabels } from "./mergeFields.js";
import { problemOfTrucks, truckCheckFor } from "./truckChecks.js";
import { optionList } from "./types/choices.js";

export const TEMPLATE_KIND_LABELS = {
	inspection: "Inspection",
	consent: "Consent",
	custom: "Job form",
};

// Strict, so that a setting this release does not know is refused and not quietly lost.
export const fieldSchema = z.discriminatedUnion(
	"type",
	Object.entries(FIELD_TYPES).map(([type, { settings }]) =>
		z.strictObject({
			key: requiredText("the field's key", 100).refine(key => key !== "__proto__"),
			label: optionalText("the field's label", 1000),
			type: z.literal(type),
			required: z.boolean().optional(),
			help: looseText("the help text", 1000).optional(),
			options: optionList,
			showIf: conditionSchema.optional(),
			...settings,
		}),
	),
	{ error: `A field's type is one of: ${Object.keys(FIELD_TYPES).join(", ")}.` },
);

/** A draft only has to be well formed. Whether it can be filled is checked on publishing. */
export const draftShape = {
	kind: z.enum(Object.keys(TEMPLATE_KIND_LABELS), {
		error: ({ input }) => (input === undefined ? "Choose the kind of form." : undefined),
	}),
	title: requiredText("the form's title"),
	fields: z
		.array(z.unknown())
		.max(LIMITS.templateFields, `A form can have up to ${LIMITS.templateFields} fields.`)
		.pipe(z.array(fieldSchema)),
	authorities: z.array(authorityKind).max(4).default([]),
	truckTypes: truckTypeList.default([]),
};

/** The part of a template, a version or a request that says what the form is. */
export const definitionOf = ({ kind, title, fields, authorities = [], truckTypes = [] }) => ({
	...{ kind, title, fields, authorities, truckTypes },
});

const menuOf = kind => mergeFieldMenu(kind).map(({ text }) => text);

const ABOUT_A_JOB = menuOf("custom").filter(text => !menuOf("inspection").includes(text));

/** An inspection comes before any job, so this merge field would always be blank on one. */
function mergeFieldAboutJob(text = "") {
	const labelled = withMergeLabels(text.replace(/\s/g, ""));
	return ABOUT_A_JOB.find(mergeField => labelled.includes(mergeField));
}

function problemOfField(field, earlier, kind) {
	if (earlier.has(field.key)) return "Another field has the same key.";
	if (!field.label && field.type !== "wording") return "It needs a label.";
	if (!field.label && !field.text) return "It needs some words.";
	const unknown = unknownMergeField(field.text);
	if (unknown) return `${unknown} is not a merge field.`;
	const aboutJob = kind === "inspection" && mergeFieldAboutJob(field.text);
	if (aboutJob) return `${aboutJob} comes from a job, and an inspection has none.`;
	return (
		testsIn(field.showIf)
			.map(test => problemOfTest(test, earlier.get(test.field)))
			.find(Boolean) ?? FIELD_TYPES[field.type].settingProblem?.(field)
	);
}

/** Why each field that could not be filled could not be: a Map from its key. */
export function problemsOfFields(fields, kind, truckTypes) {
	const problemWithTrucks = truckCheckFor({ fields, kind, truckTypes });
	const earlier = new Map();
	const problems = new Map();
	for (const field of fields) {
		const problem = problemOfField(field, earlier, kind) || problemWithTrucks(field, earlier);
		if (problem) problems.set(field.key, problem);
		earlier.set(field.key, field);
	}
	return problems;
}

function problemsOfFilling(form) {
	const { kind, fields, truckTypes } = form;
	if (fields.every(({ type }) => type === "section")) {
		return [{ part: "fields", text: "Add at least one field before you publish." }];
	}
	const problems = problemsOfFields(fields, kind, truckTypes);
	const ofFields = [...new Map(fields.map(field => [field.key, field])).values()]
		.filter(({ key }) => problems.has(key))
		.map(field => ({ field, text: problems.get(field.key) }));
	const text = problemOfTrucks(form);
	return text ? [...ofFields, { part: "truckTypes", text }] : ofFields;
}

// Workflows and gates chose the form for its kind.
const KIND_CHANGED = {
	part: "kind",
	text: "A published form keeps its kind. Make a new form instead.",
};

const draftSchema = z.object(draftShape);

/**
 * All that keeps a definition, even one that is still being typed, from following the `published`
 * version: `{ field, text }` for a field, and `{ part, text }` for the rest.
 */
export function problemsOfPublishing(definition, published) {
	const { data, error } = draftSchema.safeParse(definition);
	if (error) {
		return error.issues.map(({ path: [part, index], message: text }) =>
			part === "fields" && index !== undefined
				? { field: definition.fields[index], text }
				: { part, text },
		);
	}
	return published && published.kind !== data.kind ? [KIND_CHANGED] : problemsOfFilling(data);
}

export function mustBePublishable(definition, published) {
	const named = problemsOfPublishing(definition, published).map(({ field, part, text }) =>
		field ? [field.key, `${nameOfField(field)}: ${text}`] : [part, text],
	);
	if (named.length > 0) throw invalidFields(Object.fromEntries(named), named[0][1]);
}
