import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import Papa from "papaparse";
import { z } from "zod";
import { FIELD_TYPES } from "../forms/fieldTypes.js";
import { definitionAsJson } from "../forms/import/definitionFile.js";
import { importSheets, importText } from "../forms/import/importChecklist.js";
import { countsOfFields, marksOfField } from "../forms/import/summary.js";
import { definitionOf, draftShape, problemsOfFields } from "../forms/templateChecks.js";
import { Refusal } from "../refusals.js";
import { consentStarter } from "../starters/consent.js";
import { inspectionStarter } from "../starters/inspection.js";
import { forAll } from "./support/properties.js";
import { refusalOf } from "./support/refusals.js";

const read = (...lines) => importText(lines.join("\n"));
const refusalFor = (...lines) => refusalOf(() => read(...lines)).message;

const outlineOf = ({ fields }) =>
	fields.map(({ type, label }) => (type === "section" ? `[${label}]` : label)).join(" ");

const withoutKeys = ({ fields }) => fields.map(({ key: _key, ...field }) => field);

function assertNotes({ notes }, ...patterns) {
	assert.equal(notes.length, patterns.length, notes.join("\n"));
	patterns.forEach((pattern, index) => assert.match(notes[index], pattern));
}

const HEADER = ["Section", "Item", "Type", "Required", "Critical", "Options"];
const BODY = [
	["Boom", 'Pins, clips; 2" bolts', "pass/fail", "yes", "yes", ""],
	["Boom", "Oil level", "choice", "yes", "no", "High|Low"],
	["Kit", "Flares", "number", "no", "no", ""],
];
const FIELDS = [
	{ type: "section", label: "Boom" },
	{ type: "passfail", label: 'Pins, clips; 2" bolts', required: true, critical: true },
	{ type: "choice", label: "Oil level", required: true, options: ["High", "Low"] },
	{ type: "section", label: "Kit" },
	{ type: "number", label: "Flares" },
];

test("a list gives the same sections and items however it is marked up", () => {
	const lists = [
		"Boom:\nPins\nHoses\nKit:\nFlares",
		"Boom\n• Pins\n• Hoses\nKit\n☐ Flares",
		"## Boom\n- [ ] Pins\n- [x] Hoses\n**Kit**\n* Flares",
		"Boom\n====\nPins\nHoses\n\nKit\n---\nFlares",
		"1. Boom\n1.1 Pins\n1.2 Hoses\n2. Kit\n2.1 Flares",
		"1) Boom\n    a) Pins\n    b) Hoses\n2) Kit\n    a) Flares",
		"1. Boom:\n- Pins\n- Hoses\n2. Kit:\n- Flares",
		"Boom\r\n1 Pins\r\n2 Hoses\r\n\r\nKit\r\n1 Flares\r\n",
		"Boom\n1.\tPins\n2.\tHoses\nKit\n\uf0b7\tFlares",
		"Boom,\n,Pins\n,Hoses\nKit,\n,Flares",
		"Boom:\nPins ☐ Pass ☐ Fail\nHoses [ ]\nKit:\nFlares ☐",
	];
	for (const list of lists) {
		const result = importText(list);
		assert.deepEqual(
			[outlineOf(result), result.notes],
			["[Boom] Pins Hoses [Kit] Flares", []],
			list,
		);
	}
	assert.deepEqual(withoutKeys(read("- Pins")), [
		{ type: "passfail", label: "Pins", required: true },
	]);
});

test("numbers, commas, quote marks and capitals that belong to an item stay in it", () => {
	const items = [
		"2.5 ton jack, with handle",
		"12 V socket, rear",
		'"A" pillar, left',
		"ABS",
		"E-stop",
	];
	assert.deepEqual(
		read(...items).fields.map(({ type, label }) => [type, label]),
		items.map(label => ["passfail", label]),
	);
});

test("a list's first line can be its title, and a blank to fill in is a text field", () => {
	const result = read("Wrecker check", "", "BOOM", "Pins", "Checked by: ______");
	assert.equal(result.title, "Wrecker check");
	assert.equal(outlineOf(result), "[BOOM] Pins Checked by");
	assert.equal(result.fields.at(-1).type, "text");
});

test("a list that could be read two ways says how it was read", () => {
	assertNotes(read("Boom", "Pins", "", "Kit", "Flares"), /^Row 1: “Boom” was read as an item/);
	assertNotes(read("Boom:", "Kit:", "Flares"), /^Row 1: “Boom” .* has no items/);
	assertNotes(read("Pins", "Pins"), /^Row 2 repeats the one above/);
});

test("a sheet gives the same fields however a spreadsheet saved it", () => {
	const untidy = [
		["", "Wrecker check"],
		[],
		...[HEADER.map(name => name.toUpperCase()), BODY[0], [], HEADER, ...BODY.slice(1)].map(row => [
			...["", ...row.map(cell => ` ${cell}\u00a0`), "", ""],
		]),
	];
	for (const delimiter of [",", ";", "\t", "|"]) {
		for (const newline of ["\n", "\r\n", "\r"]) {
			const clean = importText(Papa.unparse([HEADER, ...BODY], { delimiter, newline }));
			assert.deepEqual([withoutKeys(clean), clean.notes], [FIELDS, []]);
			assert.deepEqual(importText(`\ufeff${Papa.unparse(untidy, { delimiter, newline })}`), {
				...clean,
				title: "Wrecker check",
			});
		}
	}
	const declared = `sep=^\n${Papa.unparse([HEADER, ...BODY], { delimiter: "^" })}`;
	assert.deepEqual(withoutKeys(importText(declared)), FIELDS);
	assert.equal(outlineOf(read("Area , Item", 'Boom ,  "Pins, clips" ')), "[Boom] Pins, clips");
	assert.equal(
		outlineOf(read("```", "| Area | Item |", "|---|---|", "| Boom | Pins |", "```")),
		"[Boom] Pins",
	);
});

test("columns go by their usual names, in any order, and a blank section is the one above", () => {
	const result = read(
		"Values;Mandatory?;Response type;Safety critical;Question;Category;No.",
		';x;OK / Defect;TRUE;"Pins, clips; 2"" bolts";Boom;1',
		"High, Low;✓;Drop-down;;Oil level;;2",
		";;Integer;;Flares;Kit;3",
	);
	assert.deepEqual([withoutKeys(result), result.notes], [FIELDS, []]);
});

test("every type can be named as the builder names it, and is implied by a row's settings", () => {
	for (const [type, { name }] of Object.entries(FIELD_TYPES)) {
		assert.equal(read("Item,Type", `Sample,${name}`, "Pins,").fields[0].type, type);
	}
	const result = read(
		"Item,Type,Options,Min,Max,Hint",
		"Air,,,90 psi,120,When cold",
		"Tank,,1/4 / 1/2 / Full,,,",
		"Loaded,Yes/No,,,,",
		"Sides,picture,Left|Right,,4,",
		"Pins,,Pass/Fail,,,",
	);
	assert.deepEqual(withoutKeys(result), [
		{ type: "number", label: "Air", min: 90, max: 120, unit: "psi", help: "When cold" },
		{ type: "choice", label: "Tank", options: ["1/4", "1/2", "Full"] },
		{ type: "choice", label: "Loaded", options: ["Yes", "No"] },
		{ type: "photo", label: "Sides", slots: ["Left", "Right"], max: 4 },
		{ type: "passfail", label: "Pins", required: true },
	]);
	assertNotes(result);
});

test("wording takes merge fields as the builder shows them", () => {
	const [{ text }] = read("Item,Type", "I release {{Plate}}.,Statement").fields;
	assert.equal(text, "I release {{vehicle.plate}}.");
});

test("a paper sheet's numbers, empty boxes and merged headings need no note", () => {
	const result = read("#,Check,Pass,Fail,Comments", "Boom,,,,", "1,Pins,☐,☐,", "2,Hoses,☐,☐,");
	assert.deepEqual([outlineOf(result), result.notes], ["[Boom] Pins Hoses", []]);
});

test("rows of defects make one item, each defect once and at its worst", () => {
	const { fields, notes } = read(
		"Section,Item,Defect,Severity",
		"Boom,Hoses,Weeping,minor",
		'Boom,Hoses,"Cut, or crushed",Dangerous',
		",,weeping,major",
		"Boom,Pins,Worn,",
		"Kit,Pins,Bent,urgent",
	);
	assert.deepEqual(
		fields.map(({ defects }) => defects?.map(({ label, severity }) => `${label}: ${severity}`)),
		[
			undefined,
			["Weeping: major", "Cut, or crushed: major"],
			["Worn: minor"],
			undefined,
			["Bent: major"],
		],
	);
	assertNotes({ notes }, /^Row 6: the severity “urgent”/);
	assert.equal(countsOfFields(fields), "2 sections · 3 items · 4 listed defects");
	assert.equal(marksOfField(fields[1]), "Pass or fail · Required · 2 defects");
});

test("with no header, columns are known by what they hold, and a guess is said", () => {
	const result = importText(Papa.unparse(BODY));
	assert.deepEqual(withoutKeys(result), FIELDS);
	assertNotes(result, /column D as whether an item is required, and column E as .* critical/);
	assert.equal(
		outlineOf(read("Boom\tPins", "Boom\tHoses", "Kit\tFlares")),
		"[Boom] Pins Hoses [Kit] Flares",
	);
	assert.equal(outlineOf(read("Kit,Notes,text,required", "Kit,Name,text,")), "[Kit] Notes Name");
});

test("whatever is left out or not understood is named with its row", () => {
	const result = read(
		"Wrecker check",
		"Revised in May",
		"Item,Type,Required,Critical,Max,Bay",
		"Pins,gauge,,,,North",
		"",
		",text,yes",
		"Remarks,text,maybe,yes",
		'Load,number,,,"1,200"',
		"Oil,choice,,,,,stray",
	);
	assert.equal(outlineOf(result), "Pins Remarks Load Oil");
	assertNotes(
		result,
		/^Row 9: mend “Oil” before you publish. It needs at least one option/,
		/^Row 2 is above the column headings.*“Revised in May”/,
		/^Row 4: the column “Bay” .* “North” was left out/,
		/^Row 9: column G has no heading, so “stray”/,
		/^Row 6 names no item/,
		/^Row 4: the type “gauge”/,
		/^Row 7: “Text” takes no critical mark/,
		/^Row 7: “maybe” does not say whether the item is required/,
		/^Row 8: .* Write 1200 or 1.2/,
	);
});

test("1.125 has two readings as text, and one as a workbook's number", () => {
	assertNotes(read("Item;Max", "Slack;1.125"), /can be read two ways/);
	const grid = [
		["Item", "Max", "Help"],
		["Slack", 1.125, new Date("1899-12-30T06:30:00Z")],
	];
	assert.deepEqual(withoutKeys(importSheets([{ name: "Checks", grid }])), [
		{ type: "number", label: "Slack", max: 1.125, help: "06:30" },
	]);
});

test("what cannot be read is refused with its row and its cause", () => {
	const numbered = length => Array.from({ length }, (_, index) => `Item${index}`);
	assert.match(refusalFor(" "), /no items/);
	assert.match(refusalFor("Item,Type"), /^Row 1 has column headings, but no items/);
	assert.match(refusalFor("Item,Type", '"Pins,text', "Hoses,text"), /^Row 2 has a quote mark/);
	assert.match(refusalFor("Pins", "x".repeat(1001)), /^Row 2: .* up to 1000 characters/);
	assert.match(refusalFor("x".repeat(20_001)), /^Row 1 has a cell of more than 20,000/);
	assert.match(refusalFor("Item,Options", `Bay,${numbered(101).join("|")}`), /up to 100 options/);
	assert.match(refusalFor(...numbered(1501)), /1,500 fields.* Row 1501 /);
	assert.match(refusalFor("Pins\n".repeat(20_001)), /more than 20,000 rows/);
	assert.equal(read(...numbered(1500)).fields.length, 1500);
});

test("an exported form imports as it was, and a damaged one says so", () => {
	for (const starter of [consentStarter, inspectionStarter]) {
		const saved = z.object(draftShape).parse(definitionOf(starter));
		assert.deepEqual(importText(definitionAsJson({ ...saved, id: "x" })), { ...saved, notes: [] });
	}
	const fileOf = (...fields) => JSON.stringify({ fields });
	const oil = { key: "oil", label: "Oil", type: "choice" };
	assertNotes(read(fileOf(oil)), /^Field 1: mend “Oil”/);
	assert.match(refusalFor(fileOf(oil).slice(0, -3)), /damaged or cut short/);
	assert.match(refusalFor('{"name":"Sample"}'), /lists no fields/);
	assert.match(refusalFor(fileOf(oil, { ...oil, type: "dial" })), /^Field 2 of this form file/);
	assert.match(refusalFor(fileOf(oil, oil)), /^Field 2 .* same key/);
});

const WORDS = [
	...HEADER,
	..."Defect Severity Min Max Unit Help Name # Pass major yes no x choice photo number wording section".split(
		" ",
	),
	...["", "", "", " ", '"', "-", "1.", "1.1", "☐", "___", "Kit:", "KIT", "1,200", "25", "a|a", "|"],
	...["constructor", "__proto__", "{{nothing}}", "\0", "\ud83d", "sep=;", "9".repeat(400)],
];
const junkCell = fc.oneof(
	{ arbitrary: fc.constantFrom(...WORDS), weight: 9 },
	fc.string({ unit: "binary" }),
);
const junkGrid = cell => fc.array(fc.array(cell, { maxLength: 6 }), { maxLength: 8 });

function assertUsableOrRefused(work) {
	let result;
	try {
		result = work();
	} catch (error) {
		return assert.ok(error instanceof Refusal, error.stack);
	}
	const { fields, notes } = result;
	assert.deepEqual(draftShape.fields.parse(fields), fields);
	assert.equal(new Set(fields.map(({ key }) => key)).size, fields.length);
	const toMend = notes.filter(note => note.includes("before you publish"));
	assert.equal(toMend.length, problemsOfFields(fields).size);
}

test("any text or workbook gives a draft that says what to mend, or a refusal", () => {
	forAll(junkGrid(junkCell), fc.constantFrom(",", ";", "\t", " "), (grid, separator) =>
		assertUsableOrRefused(() => read(...grid.map(cells => cells.join(separator)))),
	);
	const typedCell = fc.oneof(
		junkCell,
		junkCell,
		fc.constant(null),
		fc.double(),
		fc.date(),
		fc.boolean(),
	);
	forAll(
		fc.array(fc.record({ name: fc.string(), grid: junkGrid(typedCell) }), { maxLength: 3 }),
		sheets => assertUsableOrRefused(() => importSheets(sheets)),
	);
	forAll(fc.jsonValue(), fields => assertUsableOrRefused(() => read(JSON.stringify({ fields }))));
});
