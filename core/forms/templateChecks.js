import { z } from "zod";
import { LIMITS } from "../limits.js";
import { invalidFields } from "../refusals.js";
import { authorityKind } from "../signatures/authority.js";
import { looseText, optionalText, requiredText } from "../values/schemas.js";
import { conditionSchema, problemOfTest, testsIn } from "./conditions.js";
import { FIELD_TYPES, nameOfField } from "./fieldTypes.js";
import { unknownMergeField } from "./mergeFields.js";
import { optionList } from "./types/choices.js";

export const TEMPLATE_KIND_LABELS = {
	inspection: "Inspection",
	consent: "Consent",
	custom: "Form",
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
	kind: z.enum(Object.keys(TEMPLATE_KIND_LABELS)),
	title: requiredText("the form's title"),
	fields: z
		.array(z.unknown())
		.max(LIMITS.templateFields, `A form can have up to ${LIMITS.templateFields} fields.`)
		.pipe(z.array(fieldSchema)),
	authorities: z.array(authorityKind).max(4).default([]),
};

/** The part of a template, a version or a request that says what the form is. */
export const definitionOf = ({ kind, title, fields, authorities = [] }) => ({
	...{ kind, title, fields, authorities },
});

function problemOfField(field, earlier) {
	if (earlier.has(field.key)) return "Another field has the same key.";
	if (!field.label && field.type !== "wording") return "It needs a label.";
	if (!field.label && !field.text) return "It needs some words.";
	const unknown = unknownMergeField(field.text);
	if (unknown) return `${unknown} is not a merge field.`;
	return (
		testsIn(field.showIf)
			.map(test => problemOfTest(test, earlier.get(test.field)))
			.find(Boolean) ?? FIELD_TYPES[field.type].settingProblem?.(field)
	);
}

/** Why each field that could not be filled could not be: a Map from its key. */
export function problemsOfFields(fields) {
	const earlier = new Map();
	const problems = new Map();
	for (const field of fields) {
		const problem = problemOfField(field, earlier);
		if (problem) problems.set(field.key, problem);
		earlier.set(field.key, field);
	}
	return problems;
}

export function mustBeFillable({ fields }) {
	if (fields.every(({ type }) => type === "section")) {
		throw invalidFields({ fields: "Add at least one field before you publish." });
	}
	const problems = problemsOfFields(fields);
	const named = fields
		.filter(({ key }) => problems.has(key))
		.map(field => [field.key, `${nameOfField(field)}: ${problems.get(field.key)}`]);
	if (named.length > 0) throw invalidFields(Object.fromEntries(named));
}
