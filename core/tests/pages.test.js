import assert from "node:assert/strict";
import { test } from "node:test";
import { pageNearest, readDraft } from "../forms/pages.js";
import { describeRange } from "../forms/ranges.js";
import { placeForExtra, withoutPhotoAt } from "../forms/types/photo.js";

const field = (key, type = "text", settings) => ({ key, type, label: key, ...settings });
const questions = (count, settings) =>
	Array.from({ length: count }, (_, index) => field(`q${index}`, "text", settings));
const whenTicked = { showIf: { field: "more", op: "is", value: true } };

const read = (fields, answers = {}) => readDraft({ title: "Sample form", fields }, { answers });
const keysOn = ({ fields }) => fields.map(({ key }) => key);

test("each section is a page, and a long one is split into even parts", () => {
	const { pages } = read([field("intro"), field("Gear", "section"), ...questions(26)]);
	assert.deepEqual(
		pages.map(({ title, fields }) => [title, fields.length]),
		[
			["Sample form", 1],
			["Gear", 13],
			["Gear, part 2", 13],
		],
	);
});

test("a thousand fields with no section are all shown, once and in order, on short pages", () => {
	const fields = questions(1000);
	const { pages } = read(fields);
	assert.deepEqual(pages.flatMap(keysOn), keysOn({ fields }));
	assert.ok(pages.every(page => page.fields.length <= 13));
});

test("a field keeps its page as the fields before it come and go", () => {
	const fields = [
		field("more", "checkbox"),
		...questions(11, whenTicked),
		...questions(24).slice(12),
	];
	const [hidden, shown] = [{}, { more: true }].map(answers => read(fields, answers).pages);
	assert.deepEqual(keysOn(hidden[0]), ["more"]);
	assert.equal(shown[0].fields.length, 12);
	assert.deepEqual(keysOn(hidden[1]), keysOn(shown[1]));
});

test("a key finds its page, the nearest if that is hidden, and the first if it is gone", () => {
	const fields = [
		...[field("One", "section"), field("more", "checkbox")],
		...[field("Two", "section", whenTicked), ...questions(4)],
		...[field("Three", "section"), field("last")],
	];
	const titleFor = (key, answers) => {
		const { pages } = read(fields, answers);
		return pages[pageNearest(fields, pages, key)].title;
	};
	assert.equal(titleFor("Two", { more: true }), "Two");
	assert.equal(titleFor("q3", { more: true }), "Two");
	assert.equal(titleFor("Two"), "One");
	assert.equal(titleFor("q3"), "Three");
	assert.equal(titleFor("deleted"), "One");
});

test("a form with nothing to show still has a page", () => {
	for (const fields of [[], [field("Empty", "section")]]) {
		assert.deepEqual(read(fields).pages.map(keysOn), [[]]);
	}
});

test("an inspection's section stays on one page for longer", () => {
	const pagesFor = count =>
		readDraft({ kind: "inspection", fields: questions(count) }, { answers: {} }).pages.length;
	assert.deepEqual([89, 90].map(pagesFor), [1, 2]);
});

test("removing a photo leaves its slot empty, and closes up the extras", () => {
	const slots = ["Front", "Rear"];
	assert.deepEqual(withoutPhotoAt(["a", "b", "c"], 0, slots), [null, "b", "c"]);
	assert.deepEqual(withoutPhotoAt(["a", "b", "c", "d"], 2, slots), ["a", "b", "d"]);
	assert.equal(withoutPhotoAt([null, "b"], 1, slots), undefined);
});

test("an extra photo never takes a slot, or the room that a slot needs", () => {
	const slots = ["Front", "Rear"];
	assert.deepEqual(placeForExtra([], { slots, max: 3 }), { index: 2 });
	assert.equal(placeForExtra([null, null, "c"], { slots, max: 3 }), undefined);
});

test("a range is told in words", () => {
	const ranges = [
		{ min: 0, max: 120, unit: "psi" },
		{ max: 6 },
		{ min: -5 },
		{ min: 0, unit: "kg" },
		{},
	];
	assert.deepEqual(ranges.map(describeRange), ["0 to 120 psi", "Up to 6", "At least -5", "kg", ""]);
});
