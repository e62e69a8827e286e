import { lookUp } from "../records/collections.js";
import { invalidFields } from "../refusals.js";
import { SIGNATURE_REQUIRED } from "../signatures/ink.js";
import { holds, testsIn } from "./conditions.js";
import { FIELD_TYPES, isAnswered, takesAnswer } from "./fieldTypes.js";

/** Conditions read an answer as it will be stored, so a draft and its record show the same fields. */
function comparableValue(field, given) {
	const { answer, comparable = value => value } = FIELD_TYPES[field.type];
	const parsed = isAnswered(field, given) && answer?.safeParse(given);
	return parsed?.success ? comparable(parsed.data) : undefined;
}

/** The fields to show for these answers. A hidden section hides everything under it. */
export function visibleFields(fields, answers) {
	const tested = new Set(fields.flatMap(({ showIf }) => testsIn(showIf)).map(test => test.field));
	const values = new Map();
	let sectionShown = true;
	return fields.filter(field => {
		const shown = holds(field.showIf, values);
		if (field.type === "section") sectionShown = shown;
		if (!shown || !sectionShown) return false;
		if (tested.has(field.key)) {
			const value = comparableValue(field, lookUp(answers, field.key));
			if (value !== undefined) values.set(field.key, value);
		}
		return true;
	});
}

function checkAnswer(field, given) {
	const type = FIELD_TYPES[field.type];
	if (!isAnswered(field, given)) return field.required ? { problem: type.missing } : {};
	const parsed = type.answer.safeParse(given);
	if (!parsed.success) return { problem: parsed.error.issues[0].message };
	return { value: parsed.data, problem: type.problem?.(parsed.data, field) };
}

/** The answers to store, without those of hidden fields, and each visible field's problem. */
export function checkAnswers(fields, given) {
	const answers = {};
	const problems = {};
	for (const field of visibleFields(fields, given).filter(takesAnswer)) {
		const { value, problem } = checkAnswer(field, lookUp(given, field.key));
		if (problem) problems[field.key] = problem;
		else if (value !== undefined) answers[field.key] = value;
	}
	return { answers, problems };
}

/** As `checkAnswers`, for a draft, in which numbers are still the text that was typed. */
export function checkTypedAnswers(fields, typed) {
	const given = { ...typed };
	const unreadable = new Map();
	for (const field of fields) {
		const { fromTyped } = FIELD_TYPES[field.type];
		if (!fromTyped) continue;
		const { value, problem } = fromTyped(lookUp(typed, field.key), field);
		given[field.key] = value;
		if (problem) unreadable.set(field.key, problem);
	}
	const { answers, problems } = checkAnswers(fields, given);
	const visible = visibleFields(fields, given);
	for (const { key } of visible) if (unreadable.has(key)) problems[key] = unreadable.get(key);
	return { answers, problems, visible };
}

export function acceptAnswers(fields, given) {
	const asked = new Set(fields.map(({ key }) => key));
	const stray = Object.keys(given).find(key => !asked.has(key));
	if (stray !== undefined) throw invalidFields({ [stray]: `This form has no field “${stray}”.` });

	const { answers, problems } = checkAnswers(fields, given);
	const first = fields.find(({ key }) => lookUp(problems, key));
	if (!first) return answers;
	const problem = problems[first.key];
	throw invalidFields(
		problems,
		problem === SIGNATURE_REQUIRED ? problem : `${first.label}: ${problem}`,
	);
}

export const filesInAnswers = (fields, answers) =>
	fields.flatMap(field => {
		const answer = lookUp(answers, field.key);
		return (isAnswered(field, answer) && FIELD_TYPES[field.type].files?.(answer)) || [];
	});

/** `[{ heading?, fields }]`: one entry for each page of a form. */
export function sectionsOf(fields) {
	const sections = [];
	for (const field of fields) {
		if (field.type === "section") sections.push({ heading: field, fields: [] });
		else if (sections.length === 0) sections.push({ fields: [field] });
		else sections.at(-1).fields.push(field);
	}
	return sections.filter(section => section.fields.length > 0 || section.heading.text);
}
