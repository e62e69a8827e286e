import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { acceptAnswers, checkTypedAnswers, visibleFields } from "../forms/answers.js";
import { problemOfTest, testsIn } from "../forms/conditions.js";
import { FIELD_TYPES, takesAnswer } from "../forms/fieldTypes.js";
import { problemsOfPublishing } from "../forms/templateChecks.js";
import { findVersion } from "../forms/versions.js";
import { TRUCK_TYPE_LABELS, fieldsFor } from "../inspections/checklist.js";
import { typesServedBy } from "../inspections/coverage.js";
import { lookUp } from "../records/collections.js";
import { STARTERS } from "../starters/starters.js";
import { OPERATORS, anyForm } from "./support/anyForm.js";
import { AN_X } from "./support/company.js";
import { forAll } from "./support/properties.js";
import { A_PHOTO, emptyYard, readyYard } from "./support/yard.js";

const digits = number => number.toLocaleString("en-US", { useGrouping: false });

/** What a driver could enter with each type's control. */
const ENTRIES = {
	passfail: () => [
		{ result: "pass" },
		{ result: "fail", note: "Worn" },
		{ result: "fail", note: "Worn", photos: [A_PHOTO] },
		{ result: "na" },
	],
	text: () => ["Low", "Full ", "Sample"],
	number: ({ min = 0, max = 3 }) => [min, max, 1].map(digits),
	checkbox: () => [true, false],
	choice: ({ options }) => options,
	multichoice: ({ options }) => [options, ...options.map(option => [option])],
	photo: () => [1, 2, 4, 20].map(count => Array(count).fill(A_PHOTO)),
	damage: () => [[], [{ view: "car", x: 0.5, y: 0.5, kind: "dent" }]],
	date: () => ["2027-01-05", "2027-01-06", "2027-01-07"],
	time: () => ["08:00", "08:30", "09:00"],
	signature: () => [AN_X],
};

/** Goes down the form, giving each field the first entry that it takes, starting from a `whim`. */
function fillIn(fields, whims) {
	let typed = {};
	for (const [index, field] of fields.filter(takesAnswer).entries()) {
		const entries = [undefined, ...ENTRIES[field.type](field)];
		const start = whims[index % whims.length] % entries.length;
		typed = [...entries.slice(start), ...entries.slice(0, start)]
			.map(entry => ({ ...typed, [field.key]: entry }))
			.find(tried => !lookUp(checkTypedAnswers(fields, tried).problems, field.key));
		assert.ok(typed, `Nothing satisfies ${JSON.stringify(field)}`);
	}
	return checkTypedAnswers(fields, typed);
}

const anyWhims = fc.array(fc.nat(100), { minLength: 12, maxLength: 12 });
const TRUCK_TYPES = Object.keys(TRUCK_TYPE_LABELS);
const anyTruckTypes = fc.subarray(TRUCK_TYPES);
const overTheWire = value => JSON.parse(JSON.stringify(value));

const COMPARISONS = OPERATORS.flatMap(op =>
	["Low", "Full", 1, true, false, "pass", "fail", "2027-01-06", "08:30"].map(value => ({
		op,
		value,
	})),
);

/** Few random conditions are sound, so most fields get one on the fields just above them. */
function withSoundConditions({ fields, ...form }, whims) {
	const conditioned = fields.map((field, index) => {
		const whim = whims.at(-index);
		const tests = fields.slice(Math.max(0, index - (whim % 3)), index).flatMap(source => {
			const sound = COMPARISONS.filter(each => !problemOfTest(each, source));
			return sound.length > 0 ? [{ ...sound[whim % sound.length], field: source.key }] : [];
		});
		return tests.length > 0 ? { ...field, showIf: { [whim % 2 ? "any" : "all"]: tests } } : field;
	});
	return { ...form, fields: conditioned };
}

/** Takes the condition off each field that publishing points at, or else deletes it. */
function mended(form) {
	const [problem] = problemsOfPublishing(form);
	if (!problem) return form;
	if (problem.part === "truckTypes" && form.truckTypes.length > 0) {
		return mended({ ...form, truckTypes: [] });
	}
	if (!problem.field) return undefined;
	const { showIf, ...always } = form.fields.find(({ key }) => key === problem.field.key);
	const fields = form.fields.flatMap(field =>
		field.key === always.key ? (showIf ? [always] : []) : [field],
	);
	return mended({ ...form, fields });
}

test("every form that publishes can be filled, and the server takes what the phone made", () => {
	const [types, operators] = [new Set(), new Set()];
	forAll(anyForm, anyWhims, (draft, whims) => {
		const form = mended(withSoundConditions(draft, whims));
		fc.pre(form);
		const yard = emptyYard();
		const published = yard.publish(form);
		const { fields } = findVersion(yard.records, published);

		const { visible, problems, answers } = fillIn(fields, whims);
		assert.deepEqual(problems, {});
		const stored = acceptAnswers(fields, overTheWire(answers));
		assert.deepEqual(overTheWire(stored), overTheWire(answers));
		assert.deepEqual(visibleFields(fields, stored), visible);
		assert.ok(visible.length > 0);

		for (const { type, showIf } of visible) {
			types.add(type);
			for (const { op } of testsIn(showIf)) operators.add(op);
		}
	});
	assert.deepEqual(types, new Set(Object.keys(FIELD_TYPES)));
	assert.deepEqual(operators, new Set(OPERATORS));
});

test("every inspection that publishes gives each of its types of truck something to fill", () => {
	let narrowed = 0;
	forAll(anyForm, anyTruckTypes, anyWhims, (draft, truckTypes, whims) => {
		const heading = { key: "gear", type: "section", label: "Gear", truckTypes };
		const fields = draft.fields.toSpliced(whims[0] % 4, 0, heading);
		const sound = mended(withSoundConditions({ ...draft, kind: "inspection", fields }, whims));
		fc.pre(sound);
		const yard = emptyYard();
		const published = yard.publish(sound);
		const form = findVersion(yard.records, published);
		for (const type of typesServedBy(form)) {
			const asked = fieldsFor(form, type);
			const { visible, problems } = fillIn(asked, whims);
			assert.deepEqual(problems, {});
			assert.equal(visible.some(takesAnswer), form.fields.some(takesAnswer));
			if (asked.length < form.fields.length) narrowed += 1;
		}
	});
	assert.ok(narrowed > 0);
});

for (const starter of STARTERS) {
	test(`the starter “${starter.title}” can be signed, and each of its fields can show`, () => {
		const yard = readyYard();
		const form = yard.publish(starter);
		const job = yard.jobAt("on_scene");
		const shown = new Set();
		for (const [run, whims] of fc.sample(anyWhims, { seed: 1, numRuns: 25 }).entries()) {
			const type = TRUCK_TYPES[run % TRUCK_TYPES.length];
			yard.write(yard.manager, "editTruck", { truckId: yard.truck.id, type });
			const { visible, answers } = fillIn(fieldsFor(starter, type), whims);
			const filled = { ...form, answers };
			const record = starter.kind === "inspection" ? yard.inspect(filled) : yard.sign(job, filled);
			assert.deepEqual(record.answers, answers);
			for (const field of visible) shown.add(field);
		}
		assert.deepEqual(shown, new Set(starter.fields));
	});
}

test("of the starters, only the two consents open towing", () => {
	const consents = STARTERS.filter(({ kind }) => kind === "consent").map(({ title }) => title);
	assert.deepEqual(consents, ["Consent to tow", "Ontario towing consent"]);
});
