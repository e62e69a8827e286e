import assert from "node:assert/strict";
import { test } from "node:test";
import { definitionAsJson } from "@towing/core/forms/import/definitionFile";
import { LIMITS } from "@towing/core/limits";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import iconv from "iconv-lite";
import { emptyCompany } from "../../core/tests/support/company.js";
import { asCsv, asWorkbook, checklistRows } from "./support/checklists.js";
import { A_NOTE, aJpeg, aPdf, aPng, formWith } from "./support/samples.js";
import { assertRefused, serverForFile } from "./support/scenario.js";

const api = serverForFile();

let company;
const theManager = async () => (await (company ??= emptyCompany(api))).manager;

const send = async content =>
	(await theManager()).send("POST /templates/import", undefined, {
		file: { bytes: Buffer.from(await content) },
	});

async function imported(content) {
	const { status, body } = await send(content);
	assert.equal(status, 200, JSON.stringify(body));
	return body;
}

const refusalFor = async (content, status = 422, code = "invalid") =>
	assertRefused(await send(content), status, code).message;

const labelsOf = ({ fields }) => fields.map(({ label }) => label);

const ROWS = [
	["Section", "Item", "Type", "Required", "Min"],
	["Boom", "Operator’s controls", "Pass/Fail", "yes", null],
	[null, "Oil at 40 °C", "Number", "no", 2.5],
];

async function workbookWith(change) {
	const parts = unzipSync(await asWorkbook({ Checks: ROWS }));
	const name = "xl/worksheets/sheet1.xml";
	return zipSync({ ...parts, [name]: strToU8(change(strFromU8(parts[name]))) });
}

test("an imported file saves nothing, and its fields can be saved and published", async () => {
	const manager = await theManager();
	const templates = async () => (await manager.ok("GET /sync")).records.templates;
	const before = await templates();
	const { fields, notes } = await imported(asCsv(ROWS));
	assert.deepEqual([notes, await templates()], [[], before]);

	const { id } = await manager.ok("POST /templates", formWith(fields));
	assert.equal((await manager.ok(`POST /templates/${id}/publish`)).version, 1);
});

test("a workbook, and text in each encoding, give the same fields", async () => {
	const expected = await imported(asCsv(ROWS));
	assert.deepEqual(labelsOf(expected), ["Boom", "Operator’s controls", "Oil at 40 °C"]);
	const files = [
		asWorkbook({ Checks: ROWS, Sheet2: [] }),
		iconv.encode(asCsv(ROWS, ";"), "windows-1252"),
		...["utf-8", "utf-16le", "utf-16be"].map(encoding =>
			iconv.encode(asCsv(ROWS, "\t"), encoding, { addBOM: true }),
		),
	];
	for (const file of files) assert.deepEqual(await imported(file), expected);
});

test("one accent is enough to tell Windows-1252 from UTF-8, however short or long the file", async () => {
	for (const encoding of ["windows-1252", "utf-8"]) {
		for (const item of ["Café", "Tow’s hook", "Fee of €5"]) {
			assert.deepEqual(labelsOf(await imported(iconv.encode(item, encoding))), [item]);
		}
		const late = iconv.encode(`${"\n".repeat(250_000)}Café`, encoding);
		assert.deepEqual(labelsOf(await imported(late)), ["Café"]);
	}
});

test("dates, numbers and booleans in a workbook are read as they show", async () => {
	const { fields } = await imported(
		asWorkbook({
			Checks: [
				["Item", "Required", "Help", "Max"],
				["Permit", true, new Date("2027-03-01T00:00:00Z"), null],
				["Tread", false, 4, 0.1 + 0.2],
			],
		}),
	);
	assert.deepEqual(fields, [
		{ key: "permit", label: "Permit", type: "passfail", required: true, help: "2027-03-01" },
		{ key: "tread", label: "Tread", type: "number", help: "4", max: 0.3 },
	]);
});

test("each sheet with items becomes a section, and a sheet that is left out is named", async () => {
	const result = await imported(
		asWorkbook({
			Cover: [["Fill this in every morning"]],
			Cab: [["Item"], ["Mirrors"]],
			Boom: [
				["Item", "Type"],
				["Sheaves", "gauge"],
			],
		}),
	);
	assert.deepEqual(labelsOf(result), ["Cab", "Mirrors", "Boom", "Sheaves"]);
	assert.match(result.notes[0], /^Sheet “Cover” was left out/);
	assert.match(result.notes[1], /^Sheet “Boom”, row 2: the type “gauge”/);
	assert.match(result.notes[2], /joined into one form: “Cab”, “Boom”/);
});

test("an exported form comes back with its kind and authorities", async () => {
	const form = formWith([A_NOTE], { kind: "consent", authorities: ["police"] });
	assert.deepEqual(await imported(definitionAsJson(form)), { ...form, truckTypes: [], notes: [] });
});

test("a file of another kind is told what to do", async () => {
	const wordFile = zipSync({
		"[Content_Types].xml": strToU8(
			'<Types><Override ContentType="application/vnd.openxmlformats-officedocument.wordprocessingml.document.main+xml"/></Types>',
		),
	});
	const oldExcelFile = Buffer.from("d0cf11e0a1b11ae1".padEnd(1024, "0"), "hex");
	const advice = [
		[aPdf(), /A PDF .* paste/],
		[aJpeg(), /A photo .* paste/],
		[aPng(), /A photo .* paste/],
		[wordFile, /A Word file .* paste/],
		[oldExcelFile, /old Excel .* \.xlsx or CSV/],
		["<html><table></table></html>", /web page .* \.xlsx/],
		[zipSync({ "list.csv": strToU8("Mirrors") }), /not an Excel workbook/],
		[(await asWorkbook({ Checks: ROWS })).subarray(0, 900), /damaged/],
		[Buffer.from([7, 1, 2, 3, 0, 0, 0, 9, 200]), /not be read as text/],
		["", /no items/],
	];
	for (const [content, words] of advice) assert.match(await refusalFor(content), words);
	assertRefused(await (await theManager()).send("POST /templates/import", {}), 422, "invalid");
});

test("1,500 fields fit, and more fields or more than 2 MB do not", async () => {
	assert.equal((await imported(asWorkbook({ Checks: checklistRows(1500) }))).fields.length, 1500);
	assert.match(await refusalFor(asCsv(checklistRows(1510))), /1,500 fields.* Row 1352 /);

	const padded = length => "Mirrors".padEnd(length, `${" ".repeat(999)}\n`);
	assert.deepEqual(labelsOf(await imported(padded(LIMITS.importBytes))), ["Mirrors"]);
	assert.match(await refusalFor(padded(LIMITS.importBytes + 1), 413, "too_large"), /up to 2 MB/);
});

test("a small workbook that would fill the memory is refused", async () => {
	const inflated = workbookWith(xml => xml + " ".repeat(17 * 1024 * 1024));
	assert.match(await refusalFor(inflated, 413, "too_large"), /too large once unpacked/);

	const farCell = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>';
	const stray = workbookWith(xml => xml.replace("</sheetData>", farCell));
	assert.match(await refusalFor(stray, 413, "too_large"), /far outside/);
});
