import { lookUp } from "../records/collections.js";
import { invalidFields } from "../refusals.js";
import { SIGNATURE_REQUIRED } from "../signatures/ink.js";
import { holds, testsIn } from "./conditions.js";
import { FIELD_TYPES, isAnswered, takesAnswer } from "./fieldTypes.js";

/** One answer, read once: `{ value?, problem?, comparable? }`. */
function readAnswer(field, given) {
	const type = FIELD_TYPES[field.type];
	if (!isAnswered(field, given)) return { problem: field.required && type.missing };
	const { data: value, error } = type.answer.safeParse(given);
	if (error) return { problem: error.issues[0].message };
	// Conditions read an answer as it will be stored, so a draft and its record show the same fields.
	const comparable = type.comparable ? type.comparable(value) : value;
	return { value, comparable, problem: type.problem?.(value, field) };
}

function readTyped({ field, compared }, typed) {
	const { fromTyped, untouched } = FIELD_TYPES[field.type];
	if (!fromTyped) return readAnswer(field, typed ?? (compared ? untouched : undefined));
	const { value, problem } = fromTyped(typed, field);
	return problem ? { problem } : readAnswer(field, value);
}

/** A draft changes one answer at a time, so each field remembers how its last one read. */
function readTypedAgain(entry, typed) {
	if (!entry.reading || entry.typed !== typed) {
		Object.assign(entry, { typed, reading: readTyped(entry, typed) });
	}
	return entry.reading;
}

const readStored = ({ field }, given) => readAnswer(field, given);

const plans = new WeakMap();

/** What can be worked out about a list of fields before there are any answers. */
function planFor(fields) {
	if (!plans.has(fields)) {
		const tests = fields.flatMap(({ showIf }) => testsIn(showIf));
		const tested = new Set(tests.map(test => test.field));
		const compared = new Set(tests.filter(({ op }) => op !== "answered").map(test => test.field));
		const entryFor = field => ({
			field,
			asks: takesAnswer(field),
			tested: tested.has(field.key),
			compared: compared.has(field.key),
			typed: undefined,
			reading: undefined,
		});
		plans.set(fields, fields.map(entryFor));
	}
	return plans.get(fields);
}

/** One pass, since a condition names only earlier fields. A hidden section hides all under it. */
function fill(fields, given, read) {
	const filled = { answers: {}, problems: {}, visible: [] };
	const values = new Map();
	let sectionShown = true;
	for (const entry of planFor(fields)) {
		const { field } = entry;
		const shown = !field.showIf || holds(field.showIf, values);
		if (field.type === "section") sectionShown = shown;
		if (!shown || !sectionShown) continue;
		filled.visible.push(field);
		if (!entry.asks) continue;
		const { value, problem, comparable } = read(entry, lookUp(given, field.key));
		if (problem) filled.problems[field.key] = problem;
		else if (value !== undefined) filled.answers[field.key] = value;
		if (entry.tested && comparable !== undefined) values.set(field.key, comparable);
	}
	return filled;
}

/** The `visible` fields, the `problems` of each, and the `answers` to store: none of a hidden field. */
export const checkAnswers = (fields, given) => fill(fields, given, readStored);

/** As `checkAnswers`, for a draft, in which numbers are still the text that was typed. */
export const checkTypedAnswers = (fields, typed) => fill(fields, typed, readTypedAgain);

export const visibleFields = (fields, answers) => checkAnswers(fields, answers).visible;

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

/** `[{ heading?, fields }]`: one entry for each section that has something in it. */
export function sectionsOf(fields) {
	const sections = [];
	for (const field of fields) {
		if (field.type === "section") sections.push({ heading: field, fields: [] });
		else if (sections.length === 0) sections.push({ fields: [field] });
		else sections.at(-1).fields.push(field);
	}
	return sections.filter(section => section.fields.length > 0 || section.heading.text);
}
