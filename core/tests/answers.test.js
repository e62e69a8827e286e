import assert from "node:assert/strict";
import { test } from "node:test";
import {
	acceptAnswers,
	checkAnswers,
	checkTypedAnswers,
	filesInAnswers,
} from "../forms/answers.js";
import { FIELD_TYPES, takesAnswer } from "../forms/fieldTypes.js";
import { AN_X } from "./support/company.js";
import { badFieldsOf, refusalOf } from "./support/refusals.js";
import { A_PHOTO, readyYard } from "./support/yard.js";

const field = (type, settings) => ({ key: "item", label: "Sample item", type, ...settings });
const problemWith = (question, answer) => checkAnswers([question], { item: answer }).problems.item;

const A_DENT = { view: "car", x: 0.2, y: 0.4, kind: "dent" };

const ANSWERS = {
	text: { good: "Dented 🚗", blank: "   ", bad: 12 },
	number: { good: 0, blank: null, bad: "12" },
	checkbox: { good: true, blank: undefined, bad: "yes" },
	passfail: { good: { result: "na" }, blank: undefined, bad: "pass" },
	photo: { good: [A_PHOTO], blank: [], bad: ["https://photos.example/1.jpg"] },
	signature: { good: AN_X, blank: { strokes: [] }, bad: { ...AN_X, strokes: [[[1, 1, 0]]] } },
	date: { good: "2028-02-29", blank: "", bad: "2027-02-29" },
	time: { good: "00:00", blank: "", bad: "24:00" },
	choice: { good: "Half", blank: "", bad: "half" },
	multichoice: { good: ["Full", "Half"], blank: [], bad: ["Full", "Empty"] },
	damage: { good: [A_DENT], blank: undefined, bad: [{ ...A_DENT, x: 1.5 }] },
};

for (const type of Object.keys(FIELD_TYPES).filter(type => takesAnswer({ type }))) {
	test(`a ${type} field keeps a good answer, refuses a bad one, and is blank only if optional`, () => {
		const { good, blank, bad } = ANSWERS[type];
		const required = field(type, { required: true, options: ["Full", "Half"] });
		assert.deepEqual(acceptAnswers([required], { item: good }), { item: good });
		assert.deepEqual(acceptAnswers([field(type)], { item: blank }), {});
		assert.equal(problemWith(required, blank), FIELD_TYPES[type].missing);
		assert.equal(typeof problemWith({ ...required, required: false }, bad), "string");
	});
}

test("a required checkbox must be ticked", () => {
	assert.equal(problemWith(field("checkbox", { required: true }), false), "Tick this to go on.");
});

test("numbers and photos keep to their bounds, which are inclusive", () => {
	const depth = field("number", { min: 0, max: 5 });
	assert.deepEqual(
		[-1, 0, 5, 6].map(value => problemWith(depth, value)),
		["Enter 0 or more.", undefined, undefined, "Enter 5 or less."],
	);
	const corners = field("photo", { min: 2, max: 2 });
	assert.deepEqual(
		[1, 2, 3].map(count => problemWith(corners, Array(count).fill(A_PHOTO))),
		["Add at least 2 photos.", undefined, "Keep 2 at most."],
	);
});

test("a fail needs a note or a listed defect, and n/a can be forbidden", () => {
	const item = field("passfail", {
		allowNa: false,
		defects: [{ label: "Worn", severity: "minor" }],
	});
	const problem = answer => problemWith(item, answer);
	assert.equal(problem({ result: "fail", note: "  " }), "Choose a defect or write a note.");
	assert.equal(problem({ result: "fail", note: "Loose" }), undefined);
	assert.equal(problem({ result: "fail", defects: ["Worn"] }), undefined);
	assert.match(problem({ result: "fail", defects: ["Bent"] }), /not one of this item's defects/);
	assert.equal(
		problem({ result: "pass", defects: ["Worn"] }),
		"Only a failed item can have defects.",
	);
	assert.equal(problem({ result: "na" }), "Choose pass or fail.");
});

test("text that a database cannot store is refused", () => {
	for (const text of ["a\0b", "half an emoji \ud83d"]) {
		assert.match(problemWith(field("text"), text), /unreadable character/);
	}
});

test("a refusal names the first missing field by its label, and lists every one by key", () => {
	const fields = ["9", "1"].map(key =>
		field("text", { key, label: `Item ${key}`, required: true }),
	);
	const { message, details } = refusalOf(() => acceptAnswers(fields, {}));
	assert.equal(message, "Item 9: Fill this in.");
	assert.deepEqual(details.fields, { 1: "Fill this in.", 9: "Fill this in." });
});

test("an answer to a field that the form lacks is refused", () => {
	assert.deepEqual(Object.keys(badFieldsOf(() => acceptAnswers([field("text")], { x: 1 }))), ["x"]);
});

test("a draft's typed numbers are read, drive conditions, and are judged only while shown", () => {
	const fields = [
		field("number", { key: "depth" }),
		field("number", { key: "spare", showIf: { field: "depth", op: "below", value: 2 } }),
	];
	const worn = checkTypedAnswers(fields, { depth: "1,5", spare: "12abc" });
	assert.deepEqual(worn.problems, { spare: "Enter a number, using digits only." });
	assert.deepEqual(checkTypedAnswers(fields, { depth: "4", spare: "12abc" }), {
		answers: { depth: 4 },
		problems: {},
		visible: [fields[0]],
	});
});

test("a form's files are found in each type of field that holds them", () => {
	const [first, second, third] = [..."abc"].map(digit => `/media/${digit.repeat(64)}`);
	const answers = {
		photo: [first],
		passfail: { result: "pass", photos: [second] },
		signature: { ...AN_X, imageUrl: third },
	};
	const fields = Object.keys(ANSWERS).map(type => field(type, { key: type }));
	assert.deepEqual(filesInAnswers(fields, answers).sort(), [first, second, third]);
});

test('keys such as "constructor" are ordinary keys, from publishing to locking', () => {
	const yard = readyYard();
	const keys = ["constructor", "toString", "hasOwnProperty", "toJSON", "length"];
	const fields = keys.map(key => field("text", { key, required: key === "constructor" }));
	const form = yard.publish({ kind: "custom", title: "Sample form", fields });
	const sign = answers => yard.sign(yard.jobAt("on_scene"), { ...form, answers });

	assert.deepEqual(
		badFieldsOf(() => sign({})),
		{ constructor: "Fill this in." },
	);
	assert.deepEqual(sign({ constructor: "Sample" }).answers, { constructor: "Sample" });
	const all = Object.fromEntries(keys.map(key => [key, "Sample"]));
	assert.deepEqual(sign(all).answers, all);
});
