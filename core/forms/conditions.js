import { z } from "zod";
import { looseText } from "../values/schemas.js";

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
