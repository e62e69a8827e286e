import { z } from "zod";
import { looseText } from "../values/schemas.js";
import { FIELD_TYPES, nameOfField, takesAnswer } from "./fieldTypes.js";

const OPERATORS = {
	is: (answer, value) => answer === value,
	is_not: (answer, value) => answer !== value,
	includes: (answer, value) => Boolean(answer.includes?.(value)),
	above: (answer, value) => answer > value,
	below: (answer, value) => answer < value,
	answered: () => true,
};

const test = z.strictObject({
	field: looseText("the condition's field"),
	op: z.enum(Object.keys(OPERATORS)),
	value: z.union([looseText("the condition's value"), z.number(), z.boolean()]).optional(),
});
const tests = z.array(test).min(1).max(50);

export const conditionSchema = z.union([
	test,
	z.strictObject({ all: tests }),
	z.strictObject({ any: tests }),
]);

export const testsIn = condition =>
	condition ? (condition.all ?? condition.any ?? [condition]) : [];

/** `values` holds only visible, answered fields, so a test on any other is false. */
export function holds(condition, values) {
	const passes = ({ field, op, value }) =>
		values.has(field) && OPERATORS[op](values.get(field), value);
	return condition?.any ? condition.any.some(passes) : testsIn(condition).every(passes);
}

/** The comparisons that can be made with a field's answer: operator → its words. */
export const operatorsFor = ({ type }) => ({
	...FIELD_TYPES[type].operators,
	answered: "is answered",
});

/** The `{ value, label }`s that a field can be compared with, or nothing where a value is typed. */
export const valuesFor = field => FIELD_TYPES[field.type].values?.(field);

function labelOfValue(source, value) {
	const listed = valuesFor(source);
	if (listed) return listed.find(each => each.value === value)?.label;
	const { answer, shown } = FIELD_TYPES[source.type];
	const { data } = answer.safeParse(value);
	return data === undefined ? undefined : shown(data, source).text;
}

/** Why a test could never be judged. `source` is the field that it names, if that comes earlier. */
export function problemOfTest({ op, value }, source) {
	if (!source || !takesAnswer(source))
		return "Its condition must name an earlier question, and that one is gone or now comes later.";
	if (op === "answered") return undefined;
	const name = `“${nameOfField(source)}”`;
	if (!operatorsFor(source)[op]) return `Its condition cannot compare ${name} that way.`;
	if (value === undefined || value === "") return "Its condition needs a value.";
	if (!labelOfValue(source, value)) return `Its condition needs an answer that ${name} can have.`;
}

function describeTest({ op, value }, source) {
	if (!source || !takesAnswer(source)) return "(a deleted question)";
	const words = operatorsFor(source)[op];
	const compared = words && op !== "answered" && (labelOfValue(source, value) || "…");
	return [nameOfField(source), words ?? "…", compared].filter(Boolean).join(" ");
}

/** "Wire rope is Fail and Fuel is Low". `fieldsByKey` is a Map. */
export const describeCondition = (condition, fieldsByKey) =>
	testsIn(condition)
		.map(each => describeTest(each, fieldsByKey.get(each.field)))
		.join(condition.any ? " or " : " and ");
