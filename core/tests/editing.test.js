import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { describeCondition } from "../forms/conditions.js";
import {
	copiesOf,
	firstTestOf,
	gapsFor,
	nearestGaps,
	newField,
	spanOf,
	withAdded,
	withMoved,
	withOptionRenamed,
	withSettings,
	withType,
} from "../forms/editing.js";
import { FIELD_TYPES } from "../forms/fieldTypes.js";
import { unknownMergeField, withMergeLabels, withMergeNames } from "../forms/mergeFields.js";
import { mergeDrafts } from "../forms/merging.js";
import { fieldSchema, problemsOfFields } from "../forms/templateChecks.js";
import { forAll } from "./support/properties.js";

const field = (key, type = "text", settings) => ({ key, label: key, type, ...settings });
const keysOf = fields => fields.map(({ key }) => key).join(" ");

const FIELDS = [
	field("Cab", "section"),
	field("fuel", "choice", { options: ["Full", "Low"] }),
	field("litres", "number", { min: 0, showIf: { field: "fuel", op: "is", value: "Low" } }),
	field("Deck", "section"),
	field("rope", "passfail", { required: true, critical: true }),
];

test("a field goes below the open one, and a section after the end of its section", () => {
	assert.equal(keysOf(withAdded(FIELDS, [field("new")], "fuel")), "Cab fuel new litres Deck rope");
	assert.equal(
		keysOf(withAdded(FIELDS, [field("New", "section")], "fuel")),
		"Cab fuel litres New Deck rope",
	);
	assert.equal(keysOf(withAdded(FIELDS, [field("new")])), "Cab fuel litres Deck rope new");
});

test("a field steps across a heading, and a section moves with its fields", () => {
	const step = (key, way) => keysOf(withMoved(FIELDS, key, nearestGaps(FIELDS, key)[way]));
	assert.equal(step("litres", "down"), "Cab fuel Deck litres rope");
	assert.equal(step("Deck", "up"), "Deck rope Cab fuel litres");
	assert.equal(step("Cab", "down"), "Deck rope Cab fuel litres");
	assert.equal(nearestGaps(FIELDS, "rope").down, undefined);
});

test("no move loses or repeats a field", () => {
	forAll(fc.constantFrom(...FIELDS), fc.nat(), ({ key }, pick) => {
		const gaps = gapsFor(FIELDS, key);
		const moved = withMoved(FIELDS, key, gaps[pick % gaps.length]);
		assert.deepEqual([moved.length, new Set(moved)], [FIELDS.length, new Set(FIELDS)]);
	});
});

test("a copied section's conditions look at its own questions", () => {
	let count = 0;
	const copies = copiesOf(FIELDS.slice(...spanOf(FIELDS, "Cab")), () => `copy${++count}`);
	assert.deepEqual(copies[2].showIf, { field: "copy2", op: "is", value: "Low" });
	assert.equal(problemsOfFields(withAdded(FIELDS, copies, "Cab")).size, 0);
});

test("a condition follows a renamed option, and is pointed out when its option goes", () => {
	const renamed = withOptionRenamed(FIELDS, "fuel", "Low", "Nearly empty");
	const byKey = new Map(renamed.map(each => [each.key, each]));
	assert.equal(describeCondition(renamed[2].showIf, byKey), "fuel is Nearly empty");
	assert.deepEqual(
		[...problemsOfFields(withSettings(FIELDS, "fuel", { options: ["Full"] }))],
		[["litres", "Its condition needs an answer that “fuel” can have."]],
	);
});

test("any field can become any other type, and can still be saved", () => {
	for (const type of Object.keys(FIELD_TYPES)) {
		assert.equal(fieldSchema.safeParse(newField(type, "new")).success, true, type);
		for (const [index, { key, label, showIf }] of FIELDS.entries()) {
			const retyped = fieldSchema.parse(withType(FIELDS, key, type)[index]);
			assert.deepEqual([retyped.type, retyped.label, retyped.showIf], [type, label, showIf]);
		}
	}
	assert.deepEqual(withType(FIELDS, "fuel", "multichoice")[1].options, ["Full", "Low"]);
	assert.deepEqual(
		withType(withType(FIELDS, "fuel", "number"), "fuel", "choice", FIELDS[1]),
		FIELDS,
	);
});

test("a new condition starts as the likeliest sentence", () => {
	const sentence = source =>
		describeCondition(firstTestOf(source), new Map([[source.key, source]]));
	assert.deepEqual(
		[FIELDS[4], FIELDS[1], field("keys", "checkbox"), field("corners", "photo")].map(sentence),
		["rope is Fail", "fuel is Full", "keys is ticked", "corners is answered"],
	);
});

test("merge fields are written by their labels, and a broken one is caught", () => {
	assert.equal(withMergeLabels("{{vehicle.plate}} {{nothing}}"), "{{Plate}} {{nothing}}");
	assert.equal(withMergeNames("{{Plate}} {{nothing}}"), "{{vehicle.plate}} {{nothing}}");
	assert.deepEqual(["{{date}} {a}", "On {{Date} we", "On {Date}} we"].map(unknownMergeField), [
		undefined,
		"{{Date}",
		"{Date}}",
	]);
});

const BASE = { kind: "custom", title: "Sample", fields: FIELDS, authorities: [], truckTypes: [] };
const merge = (mine, theirs, prefer) =>
	mergeDrafts({ base: BASE, mine: { ...BASE, ...mine }, theirs: { ...BASE, ...theirs } }, prefer);
const edited = (key, settings) => ({ fields: withSettings(FIELDS, key, settings) });

test("two managers' changes to different things are both kept", () => {
	const { merged, clashes } = merge(
		{
			title: "Mine",
			fields: withAdded(edited("rope", { label: "Wire rope" }).fields, [field("mine")], "fuel"),
		},
		{
			fields: withAdded(withMoved(edited("rope", { critical: undefined }).fields, "Deck", 0), [
				field("theirs"),
			]),
		},
	);
	assert.deepEqual(clashes, []);
	assert.equal(merged.title, "Mine");
	assert.equal(keysOf(merged.fields), "Deck rope Cab fuel mine litres theirs");
	assert.deepEqual(
		merged.fields[1],
		field("rope", "passfail", { label: "Wire rope", required: true }),
	);
});

test("what both changed differently is named, and follows the side that is chosen", () => {
	const sides = [
		edited("rope", { label: "Mine", help: "Look" }),
		edited("rope", { label: "Theirs" }),
	];
	assert.deepEqual(merge(...sides).clashes, ["“Mine”"]);
	const { label, help } = merge(...sides, "theirs").merged.fields[4];
	assert.deepEqual([label, help], ["Theirs", "Look"]);
});

test("deleting what the other changed is a clash, and so is reordering two ways", () => {
	const deleted = { fields: FIELDS.slice(0, 4) };
	assert.deepEqual(merge(deleted, {}), { merged: { ...BASE, ...deleted }, clashes: [] });
	assert.deepEqual(merge(deleted, edited("rope", { help: "Look" })).clashes, ["“rope”"]);
	assert.equal(merge(deleted, edited("rope", { help: "Look" }), "theirs").merged.fields.length, 5);
	const moved = gap => ({ fields: withMoved(FIELDS, "rope", gap) });
	assert.deepEqual(merge(moved(1), moved(2)).clashes, ["The order of the fields"]);
});

test("a space that the server trimmed is no one's change", () => {
	const { merged, clashes } = merge(
		edited("rope", { label: "rope " }),
		edited("rope", { label: "Wire" }),
	);
	assert.deepEqual([merged.fields[4].label, clashes], ["Wire", []]);
});

const someEdit = side =>
	fc.array(fc.tuple(fc.nat(3), fc.nat(), fc.nat()), { maxLength: 4 }).map(steps =>
		steps.reduce((fields, [what, which, where], index) => {
			const { key } = fields[which % fields.length];
			return [
				withSettings(fields, key, { label: `${side} ${index}` }),
				withAdded(fields, [field(`${side}${index}`)], key),
				withMoved(fields, key, where % fields.length),
				fields.filter(each => each.key !== key),
			][what];
		}, FIELDS),
	);

test("a merge with no clash holds every field that either manager added or relabelled", () => {
	forAll(someEdit("mine"), someEdit("theirs"), (mine, theirs) => {
		const { merged, clashes } = merge({ fields: mine }, { fields: theirs });
		assert.equal(new Set(merged.fields.map(({ key }) => key)).size, merged.fields.length);
		if (clashes.length > 0) return;
		for (const changed of [...mine, ...theirs].filter(each => !FIELDS.includes(each))) {
			assert.deepEqual(
				merged.fields.find(({ key }) => key === changed.key),
				changed,
			);
		}
	});
});
