import assert from "node:assert/strict";
import { test } from "node:test";
import { isDeepStrictEqual } from "node:util";
import fc from "fast-check";
import { changesBetween } from "../forms/changes.js";
import { testsIn } from "../forms/conditions.js";
import { fieldSchema } from "../forms/templateChecks.js";
import { truckType } from "../inspections/checklist.js";
import { anyForm, twoFieldsOfOneType } from "./support/anyForm.js";
import { forAll } from "./support/properties.js";

const KINKED = { label: "Kinked", severity: "minor" };
const FIELDS = {
	gear: { label: "Tow gear", type: "section" },
	rope: { label: "Wire rope", type: "passfail", defects: [KINKED] },
	photo: { label: "Photo of the rope", type: "photo" },
	cab: { label: "Cab", type: "section" },
	fuel: { label: "Fuel", type: "choice", options: ["Low", "Full"] },
	air: { label: "Air", type: "number", max: 150 },
	terms: { label: "", type: "wording", text: "I will pay within 30 days." },
};

const formOf = (keys = Object.keys(FIELDS), edits = {}) => ({
	kind: "custom",
	title: "Sample form",
	fields: keys.map(key => ({ key, ...FIELDS[key], ...edits[key] })),
});
const textsFor = after => changesBetween(formOf(), after).map(({ text }) => text);

const EDITS = [
	["rope", { critical: true }, "“Wire rope” is now critical"],
	["rope", { allowNa: false }, "“Wire rope” no longer allows N/A"],
	["rope", { required: true }, "“Wire rope” is now required"],
	["rope", { label: "Cable" }, "Renamed “Wire rope” to “Cable”"],
	["rope", { help: "Wear gloves" }, "The help text of “Wire rope” is now “Wear gloves”"],
	["rope", { defects: [] }, "Removed the defect “Kinked” from “Wire rope”"],
	[
		"rope",
		{ defects: [{ ...KINKED, severity: "major" }] },
		"The defect “Kinked” of “Wire rope” is now major",
	],
	[
		"photo",
		{ showIf: { field: "rope", op: "is", value: "fail" } },
		"“Photo of the rope” now shows when Wire rope is Fail",
	],
	[
		"photo",
		{ slots: ["Hook", "Drum"] },
		"Added the named photos “Hook”, “Drum” to “Photo of the rope”",
	],
	["fuel", { options: ["Low", "Half", "Full"] }, "Added the option “Half” to “Fuel”"],
	["fuel", { options: ["Full", "Low"] }, "Reordered the options of “Fuel”"],
	["fuel", { type: "multichoice" }, "Changed the type of “Fuel” from Choose one to Choose several"],
	["air", { min: 0 }, "The minimum of “Air” is now 0"],
	["air", { max: undefined }, "“Air” no longer has a maximum"],
	[
		"terms",
		{ text: "I will pay within 14 days." },
		"Reworded “I will pay within 14 days.”: “30” is now “14”",
	],
	[
		"terms",
		{ text: "I will pay {{company.name}} within 30 days." },
		"Reworded “I will pay {{Company's name}} within 30 …”: put in “{{Company's name}}”",
	],
];

for (const [key, edit, text] of EDITS) {
	test(`an edit reads: ${text}`, () => {
		const after = formOf(undefined, { [key]: edit });
		assert.deepEqual(changesBetween(formOf(), after), [{ key, type: "changed", text }]);
	});
}

test("the title, the kind and who may stand in for the owner are changes too", () => {
	const after = { ...formOf(), title: "Yard check", kind: "consent", authorities: ["police"] };
	assert.deepEqual(textsFor(after), [
		"Renamed the form from “Sample form” to “Yard check”",
		"Its kind is now Consent",
		"“Police order” can now stand in for the owner",
	]);
});

test("adding and removing fields moves no others, and a first version is all additions", () => {
	const [before, after] = [formOf(["rope", "photo", "air"]), formOf(["fuel", "rope", "air"])];
	assert.deepEqual(changesBetween(before, after), [
		{ key: "fuel", type: "added", text: "Added “Fuel”" },
		{ key: "photo", type: "removed", text: "Removed “Photo of the rope”" },
	]);
	assert.deepEqual(
		changesBetween(undefined, formOf(["cab", "fuel"])).map(({ text }) => text),
		["Created the form “Sample form”", "Added the section “Cab”", "Added “Fuel”"],
	);
});

test("a field that crosses a heading has moved, and a section takes its fields along", () => {
	const reordered = order => textsFor(formOf(order.split(" ")));
	assert.deepEqual(reordered("gear rope cab photo fuel air terms"), [
		"Moved “Photo of the rope” to the start of “Cab”",
	]);
	assert.deepEqual(reordered("gear rope photo fuel cab air terms"), [
		"Moved “Fuel” to after “Photo of the rope”",
	]);
	assert.deepEqual(reordered("cab fuel air terms gear rope photo"), [
		"Moved the section “Tow gear” to after “I will pay within 30 days.”",
	]);
});

test("any one field, moved anywhere, is one move", () => {
	const form = formOf();
	const place = fc.nat(form.fields.length - 1);
	forAll(place, place, (from, to) => {
		const fields = form.fields.toSpliced(from, 1).toSpliced(to, 0, form.fields[from]);
		const types = changesBetween(form, { ...form, fields }).map(({ type }) => type);
		assert.deepEqual(types, from === to ? [] : ["moved"]);
	});
});

const DEFAULTS = {
	...{ required: false, critical: false, allowNa: true, photoOnFail: false },
	...{ help: "", text: "", unit: "", signer: "", options: [], slots: [], defects: [] },
};

const trucksMeant = (types = []) => new Set(types.length > 0 ? types : truckType.options);

/** Worked out another way: the schema trims, and every setting that it keeps is compared. */
function meaningOf({ kind, title, authorities, truckTypes, fields }) {
	const meanings = fields.map(given => {
		const { showIf, ...field } = fieldSchema.parse(given);
		const tests = new Set(
			testsIn(showIf).map(({ field: key, op, value }) =>
				JSON.stringify(op === "answered" ? [key, op] : [key, op, value]),
			),
		);
		const any = tests.size > 1 && "any" in showIf;
		const defaults = { ...DEFAULTS, ...(field.type === "photo" && { min: 0 }) };
		return { ...defaults, ...field, truckTypes: trucksMeant(field.truckTypes), tests, any };
	});
	return {
		kind,
		title: title.trim(),
		authorities: new Set(authorities),
		trucks: trucksMeant(truckTypes),
		meanings,
	};
}

function assertAgrees(before, after) {
	const changes = changesBetween(before, after);
	assert.equal(changes.length === 0, isDeepStrictEqual(meaningOf(before), meaningOf(after)));
	for (const { text } of changes) assert.doesNotMatch(text, /undefined|null|\[object|passfail/);
}

test("there are no changes exactly when two forms mean the same", () => {
	forAll(anyForm, anyForm, (form, other) => {
		for (const part of Object.keys(form)) assertAgrees(form, { ...form, [part]: other[part] });
		assertAgrees(form, { ...form, fields: form.fields.toReversed() });
		assertAgrees(form, { ...form, fields: [...form.fields, ...form.fields.slice(-1)] });
	});
});

test("every setting counts, whether it is set, changed or left out", () => {
	const alone = field => ({ ...formOf(), fields: [field] });
	forAll(twoFieldsOfOneType, ([field, other]) => {
		for (const [setting, value] of Object.entries(other)) {
			assertAgrees(alone(field), alone({ ...field, [setting]: value }));
			assertAgrees(alone({ ...field, [setting]: value }), alone(field));
		}
	});
});

test("padding, a default spelt out and a lone test in a list change nothing", () => {
	const test = { field: "fuel", op: "is", value: "Low" };
	const before = formOf(undefined, { air: { showIf: test } });
	const after = formOf(undefined, {
		rope: { label: " Wire rope ", required: false, allowNa: true, help: " " },
		photo: { slots: [], min: 0 },
		fuel: { options: ["Low ", " Full"] },
		air: { showIf: { any: [test] }, min: undefined },
	});
	assert.deepEqual(
		changesBetween(before, { ...after, title: "Sample form ", authorities: [] }),
		[],
	);
});
