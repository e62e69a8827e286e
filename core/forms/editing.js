import { operatorsFor, testsIn, valuesFor } from "./conditions.js";
import { FIELD_TYPES, takesAnswer } from "./fieldTypes.js";

// Each edit takes a list of fields and gives a new one, in which untouched fields are the same objects.

const indexOf = (fields, key) => fields.findIndex(field => field.key === key);

const withoutUnset = field =>
	Object.fromEntries(Object.entries(field).filter(([, value]) => value !== undefined));

export const newField = (type, key) => ({
	...{ key, label: "", type },
	...(type === "passfail" && { required: true }),
});

/** A setting that is `undefined` is taken out. */
export const withSettings = (fields, key, settings) =>
	fields.map(field => (field.key === key ? withoutUnset({ ...field, ...settings }) : field));

/**
 * Keeps the settings that every field has, and those that mean the same in both types. `formerly` is
 * the field as it last was in this type, whose own settings come back.
 */
export function withType(fields, key, type, formerly = {}) {
	const retyped = field => {
		const { label, showIf } = field;
		const { help, required, options, text } = { ...formerly, ...field };
		const { settings = {} } = FIELD_TYPES[type];
		return withoutUnset({
			...formerly,
			...{ key, label, type, showIf },
			...(takesAnswer({ type }) && { required, help }),
			...(settings.options && { options }),
			...(settings.text && { text }),
		});
	};
	return fields.map(field => (field.key === key && field.type !== type ? retyped(field) : field));
}

export const conditionFrom = (tests, joiner = "all") =>
	tests.length > 1 ? { [joiner]: tests } : tests[0];

export const joinerOf = condition => (condition?.any ? "any" : "all");

function withTests(field, change) {
	const tests = testsIn(field.showIf);
	const changed = tests.map(change);
	if (changed.every((test, index) => test === tests[index])) return field;
	return { ...field, showIf: conditionFrom(changed, joinerOf(field.showIf)) };
}

/** The likeliest test of a question, to start a sentence from. */
export function firstTestOf(source) {
	const values = valuesFor(source)?.map(({ value }) => value) ?? [];
	const value = source.type === "passfail" ? "fail" : values[0];
	return withoutUnset({ field: source.key, op: Object.keys(operatorsFor(source))[0], value });
}

/** The conditions that name an option follow it to its new name. */
export function withOptionRenamed(fields, key, from, to) {
	const { options } = fields[indexOf(fields, key)];
	const renamed = options.map(option => (option === from ? to : option));
	const follow = test =>
		test.field === key && test.value === from ? { ...test, value: to } : test;
	return withSettings(fields, key, { options: renamed }).map(field => withTests(field, follow));
}

/** `[start, end)` of a field or, for a section, of its heading and everything under it. */
export function spanOf(fields, key) {
	const start = indexOf(fields, key);
	if (fields[start].type !== "section") return [start, start + 1];
	const next = fields.findIndex(({ type }, index) => index > start && type === "section");
	return [start, next < 0 ? fields.length : next];
}

/** Where new fields go: below `key`, or last. A section waits for the end of the one that it is in. */
function placeAfter(fields, key, [first]) {
	const below = indexOf(fields, key) + 1 || fields.length;
	if (first?.type !== "section") return below;
	const next = fields.findIndex(({ type }, index) => index >= below && type === "section");
	return next < 0 ? fields.length : next;
}

export function withAdded(fields, added, belowKey) {
	const at = placeAfter(fields, belowKey, added);
	return [...fields.slice(0, at), ...added, ...fields.slice(at)];
}

/** Copies with keys of their own. Their conditions on each other go with them. */
export function copiesOf(fields, newKey) {
	const keys = new Map(fields.map(({ key }) => [key, newKey()]));
	const follow = test => (keys.has(test.field) ? { ...test, field: keys.get(test.field) } : test);
	return fields.map(field => withTests({ ...field, key: keys.get(field.key) }, follow));
}

export const without = (fields, [start, end]) => [...fields.slice(0, start), ...fields.slice(end)];

/** The gaps that a field can be dropped in, as indexes. A section fits only between sections. */
export function gapsFor(fields, key) {
	const gaps = [...fields.keys(), fields.length];
	if (fields[indexOf(fields, key)].type !== "section") return gaps;
	return gaps.filter(gap => gap === fields.length || fields[gap].type === "section");
}

/** Moves a field, or a whole section, to the gap before the field that is now at `gap`. */
export function withMoved(fields, key, gap) {
	const [start, end] = spanOf(fields, key);
	if (gap >= start && gap <= end) return fields;
	const rest = without(fields, [start, end]);
	const at = gap < start ? gap : gap - (end - start);
	return [...rest.slice(0, at), ...fields.slice(start, end), ...rest.slice(at)];
}

/** The nearest gaps `{ up, down }` that would move it, where there are any. */
export function nearestGaps(fields, key) {
	const [start, end] = spanOf(fields, key);
	const gaps = gapsFor(fields, key);
	return { up: gaps.findLast(gap => gap < start), down: gaps.find(gap => gap > end) };
}
