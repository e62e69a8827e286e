import assert from "node:assert/strict";
import { test } from "node:test";
import { readinessOf } from "../company/readiness.js";
import { changesBetween } from "../forms/changes.js";
import { copiesOf, withSettings } from "../forms/editing.js";
import { definitionAsJson } from "../forms/import/definitionFile.js";
import { importText } from "../forms/import/importChecklist.js";
import { mergeDrafts } from "../forms/merging.js";
import { definitionOf, problemsOfPublishing } from "../forms/templateChecks.js";
import { findVersion } from "../forms/versions.js";
import {
	counterpartOf,
	trucksWithoutChecklist,
	typesGiven,
	typesToCompare,
	withTypeToggled,
} from "../inspections/coverage.js";
import { assertRefused } from "./support/refusals.js";
import { emptyYard } from "./support/yard.js";

const section = (key, ...truckTypes) => ({ key, label: key, type: "section", truckTypes });
const item = (key, settings) => ({ key, label: key, type: "passfail", ...settings });
const failed = field => ({ field, op: "is", value: "fail" });

const formOf = (fields, rest) =>
	definitionOf({ kind: "inspection", title: "Sample check", fields, ...rest });

const FIELDS = [
	...[section("Cab"), item("Horn")],
	...[section("Deck", "flatbed"), item("Locks", { photoOnFail: true })],
	...[section("Lift", "wheel-lift", "heavy"), item("Pins")],
];

const problemsOf = (...form) =>
	problemsOfPublishing(formOf(...form)).map(({ field, part, text }) => [field?.key ?? part, text]);

test("only an inspection can be for certain trucks", () => {
	const text = "Only an inspection can be for certain trucks. Choose “All trucks”.";
	assert.deepEqual(problemsOf(FIELDS, { truckTypes: ["heavy"] }), []);
	assert.deepEqual(
		problemsOf(FIELDS, { kind: "consent", truckTypes: ["heavy"] }),
		["Deck", "Lift", "truckTypes"].map(key => [key, text]),
	);
});

test("a condition cannot hang on an item that the truck is never asked", () => {
	const closing = (showIf, rest) =>
		problemsOf([...FIELDS, section("End"), item("Why", { showIf })], rest);
	const [[key, text]] = closing(failed("Locks"));
	assert.equal(key, "Why");
	assert.match(text, /never show for wheel-lift and heavy trucks.*no “Locks”/);
	assert.equal(closing({ all: [failed("Horn"), failed("Pins")] }).length, 1);
	assert.equal(problemsOf([...FIELDS, { ...section("End"), showIf: failed("Pins") }]).length, 1);

	assert.deepEqual(closing(failed("Horn")), []);
	assert.deepEqual(closing({ any: [failed("Locks"), failed("Pins")] }), []);
	assert.deepEqual(closing(failed("Locks"), { truckTypes: ["flatbed"] }), []);
});

test("no type of truck that a form is for may be left with nothing to check", () => {
	const deckOnly = [{ key: "Read", label: "Read", type: "wording" }, ...FIELDS.slice(2, 4)];
	assert.match(problemsOf(deckOnly)[0][1], /^Wheel-lift and heavy trucks would have nothing/);
	assertRefused(() => emptyYard().publish(formOf(deckOnly)), "invalid");
	assert.deepEqual(problemsOf(deckOnly, { truckTypes: ["flatbed"] }), []);
});

test("truck types and photos on a fail survive publishing, a file, a copy and a merge", () => {
	const form = formOf(FIELDS, { truckTypes: ["flatbed", "heavy"] });
	const yard = emptyYard();
	const named = yard.publish(form);
	assert.deepEqual(definitionOf(findVersion(yard.records, named)), form);
	assert.deepEqual(importText(definitionAsJson(form)), { ...form, notes: [] });
	assert.deepEqual(
		copiesOf(FIELDS, () => "copy"),
		FIELDS.map(field => ({ ...field, key: "copy" })),
	);

	const mine = { ...form, fields: withSettings(FIELDS, "Deck", { truckTypes: ["heavy"] }) };
	const theirs = formOf(withSettings(FIELDS, "Horn", { photoOnFail: true }));
	const { merged, clashes } = mergeDrafts({ base: form, mine, theirs });
	assert.deepEqual(clashes, []);
	assert.deepEqual(
		changesBetween(form, merged).map(({ text }) => text),
		[
			"The form is now for all trucks",
			"“Horn” now needs a photo on a fail",
			"“Deck” is now for heavy trucks",
		],
	);
});

test("a new form or section says which trucks it is for", () => {
	const form = formOf(FIELDS.slice(2, 3), { truckTypes: ["flatbed"] });
	assert.deepEqual(
		changesBetween(undefined, form).map(({ text }) => text),
		[
			"Created the form “Sample check” for flatbed trucks",
			"Added the section “Deck” for flatbed trucks",
		],
	);
});

test("types keep one order, and choosing all three is choosing none", () => {
	assert.deepEqual(withTypeToggled(["heavy"], "flatbed"), ["flatbed", "heavy"]);
	assert.deepEqual(withTypeToggled(["flatbed", "heavy"], "heavy"), ["flatbed"]);
	assert.deepEqual(withTypeToggled(["flatbed", "heavy"], "wheel-lift"), []);
});

test("types are worth comparing only where their checklists differ", () => {
	assert.deepEqual(typesToCompare(formOf(FIELDS)), ["flatbed", "wheel-lift", "heavy"]);
	assert.deepEqual(typesToCompare(formOf(FIELDS, { truckTypes: ["wheel-lift", "heavy"] })), []);
	assert.deepEqual(typesToCompare(formOf(FIELDS, { kind: "custom" })), []);
});

test("another truck's gear leads to this truck's own, and anything else stays where it is", () => {
	const onHeavy = key => counterpartOf(formOf(FIELDS), "heavy", key);
	assert.deepEqual(["Locks", "Horn", "Gone"].map(onHeavy), ["Lift", undefined, undefined]);
});

test("a company is not ready while a truck in use has no inspection form", () => {
	const yard = emptyYard();
	const { write, manager, publish } = yard;
	const without = publishing =>
		trucksWithoutChecklist(yard.records, publishing).map(({ plate }) => plate);
	write(manager, "addTruck", { plate: "FLAT 1", type: "flatbed" });
	write(manager, "addTruck", { plate: "HEAVY 1", type: "heavy" });
	write(manager, "addTruck", { plate: "SOLD 1", type: "wheel-lift", active: false });

	const flatbeds = publish(formOf(FIELDS, { truckTypes: ["flatbed"] }));
	assert.deepEqual([without(), readinessOf(yard.records).inspection], [["HEAVY 1"], false]);
	assert.deepEqual(without({ ...flatbeds, truckTypes: ["heavy"] }), ["FLAT 1"]);

	const general = publish(formOf(FIELDS));
	assert.deepEqual([without(), readinessOf(yard.records).inspection], [[], true]);
	assert.deepEqual(typesGiven(yard.records, flatbeds.templateId), ["flatbed"]);
	assert.deepEqual(typesGiven(yard.records, general.templateId), ["wheel-lift", "heavy"]);
});

test("a spreadsheet can say which fails need a photo", () => {
	const { fields, notes } = importText(
		"Item,Type,Photo on fail\nTires,,yes\nHorn,,no\nDeck,,often\nFuel,Number,yes",
	);
	assert.deepEqual(
		fields.map(({ photoOnFail }) => photoOnFail),
		[true, undefined, undefined, undefined],
	);
	assert.deepEqual(notes, [
		"Row 4: “often” does not say whether a fail needs a photo. Write yes or no.",
		"Row 5: “Number” takes no photo on a fail, so “yes” was left out.",
	]);
});

test("the only inspection for a type of truck in use cannot be archived", () => {
	const { write, publish, manager } = emptyYard();
	const [{ templateId }] = ["heavy", "flatbed"].map(type =>
		publish(formOf([item("Horn")], { truckTypes: [type] })),
	);
	const { id: truckId } = write(manager, "addTruck", { plate: "HEAVY 3", type: "heavy" });
	const archive = () => write(manager, "archiveTemplate", { templateId, archived: true });
	assert.throws(archive, /your only inspection for heavy trucks/);
	write(manager, "editTruck", { truckId, active: false });
	assert.doesNotThrow(archive);
});
