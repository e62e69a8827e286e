import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { checkAnswers, sectionsOf, visibleFields } from "../forms/answers.js";
import { forAll } from "./support/properties.js";

const field = (key, type, settings) => ({ key, label: key, type, ...settings });
const when = (key, op, value) => ({ showIf: { field: key, op, value } });
const keysOf = fields => fields.map(({ key }) => key);

function shows(type, op, value, answer) {
	const fields = [field("first", type), field("second", "text", when("first", op, value))];
	return visibleFields(fields, { first: answer }).length === 2;
}

const OPERATOR_CASES = [
	// type, operator, value, an answer that shows the field, one that hides it
	["checkbox", "is", true, true, false],
	["checkbox", "is", false, false, true],
	["text", "is_not", "none", "dent", "none"],
	["text", "includes", "leak", "oil leak", "dent"],
	["number", "above", 0, 0.5, 0],
	["number", "below", 1, 0, 1],
	["date", "above", "2027-01-06", "2027-01-07", "2026-12-31"],
	["number", "answered", undefined, 0, null],
	["text", "answered", undefined, "dent", "   "],
	["passfail", "is", "fail", { result: "fail", note: "Worn" }, { result: "pass" }],
];

for (const [type, op, value, showing, hiding] of OPERATOR_CASES) {
	test(`a field follows "${op} ${value ?? "at all"}" on a ${type}, and hides until it is answered`, () => {
		const shown = [showing, hiding, undefined].map(answer => shows(type, op, value, answer));
		assert.deepEqual(shown, [true, false, false]);
	});
}

test("a note on an item with no result yet is not a result", () => {
	assert.equal(shows("passfail", "is_not", "pass", { note: "Worn" }), false);
});

test("a space after a word does not change what is shown", () => {
	assert.equal(shows("text", "is", "yes", "yes "), true);
});

test("a malformed answer is named, and cannot break a condition", () => {
	const hostile = { includes: 1, valueOf: 1, toString: 1 };
	for (const op of ["includes", "above"]) assert.equal(shows("text", op, "a", hostile), false);
	const { problems } = checkAnswers([field("first", "text")], { first: hostile });
	assert.deepEqual(problems, { first: "Enter the answer as text." });
});

test("all needs every test, and any needs one", () => {
	const tests = ["a", "b"].map(key => when(key, "is", true).showIf);
	const fields = [
		field("a", "checkbox"),
		field("b", "checkbox"),
		field("both", "text", { showIf: { all: tests } }),
		field("either", "text", { showIf: { any: tests } }),
	];
	const shown = answers => keysOf(visibleFields(fields, answers)).slice(2);
	assert.deepEqual(shown({}), []);
	assert.deepEqual(shown({ b: true }), ["either"]);
	assert.deepEqual(shown({ a: true, b: true }), ["both", "either"]);
});

const SECTIONED = [
	field("damaged", "checkbox"),
	field("damage", "section", when("damaged", "is", true)),
	field("where", "text", { required: true }),
	field("closing", "section"),
	field("cost", "number", { required: true, ...when("where", "answered") }),
	field("notes", "text"),
];

test("a hidden section hides its fields, and the fields that depend on them", () => {
	const stale = { damaged: false, where: "Bumper", cost: 40 };
	assert.deepEqual(keysOf(visibleFields(SECTIONED, stale)), ["damaged", "closing", "notes"]);
});

test("a hidden field is not required, and its answer is dropped, however bad", () => {
	assert.deepEqual(checkAnswers(SECTIONED, { damaged: false, cost: "plenty" }), {
		answers: { damaged: false },
		problems: {},
		visible: visibleFields(SECTIONED, { damaged: false }),
	});
	assert.deepEqual(checkAnswers(SECTIONED, { damaged: true }).problems, { where: "Fill this in." });
});

test("a form is paged by section, and a section with nothing to show is no page", () => {
	const pages = sectionsOf([...SECTIONED, field("empty", "section")]);
	assert.deepEqual(
		pages.map(({ heading, fields }) => [heading?.key, ...keysOf(fields)]),
		[
			[undefined, "damaged"],
			["damage", "where"],
			["closing", "cost", "notes"],
		],
	);
});

test("what a phone accepts, the server accepts unchanged, with the same fields shown", () => {
	const keys = ["a", "b", "c", "d"];
	const condition = fc.record({
		field: fc.constantFrom(...keys),
		op: fc.constantFrom("is", "is_not", "includes", "answered"),
		value: fc.constantFrom("yes", "no"),
	});
	const settings = fc.record({ showIf: condition, required: fc.boolean() }, { requiredKeys: [] });
	const form = fc.tuple(...keys.map(key => settings.map(more => field(key, "text", more))));
	const typed = fc.constantFrom("yes", " yes", "no ", " ", undefined);
	forAll(form, fc.record(Object.fromEntries(keys.map(key => [key, typed]))), (fields, given) => {
		const checked = checkAnswers(fields, given);
		assert.deepEqual(checkAnswers(fields, checked.answers), checked);
		assert.deepEqual(visibleFields(fields, checked.answers), visibleFields(fields, given));
	});
});
