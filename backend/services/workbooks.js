import { Refusal, invalidFields } from "@towing/core/refusals";
import { strFromU8, unzipSync, zipSync } from "fflate";
import readWorkbook from "read-excel-file/node";

// A full form with its defects unpacks to about 2 MB and fills about 50,000 cells.
const MOST_UNPACKED_BYTES = 16 * 1024 * 1024;
const MOST_CELLS = 2_000_000;

const FILLED_CELL = /<(?:\w+:)?c\s[^<>]{0,200}?\br="([A-Z]+)(\d+)"[^<>]{0,200}(?<!\/)>/g;
const ROW = /<(?:\w+:)?row\s[^<>]{0,200}?\br="(\d+)"/g;

const tooLarge = cause =>
	new Refusal("too_large", `${cause} Copy the checklist into a new workbook, and import that.`);

/** The workbook's XML parts. fflate never writes more of a part than its stated size. */
function unpack(bytes) {
	let total = 0;
	function filter({ name, originalSize }) {
		if (!/\.(xml|rels)$/.test(name)) return false;
		total += originalSize;
		if (total > MOST_UNPACKED_BYTES) throw tooLarge("This workbook is too large once unpacked.");
		return true;
	}
	return unzipSync(bytes, { filter });
}

const columnNumber = letters =>
	[...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

/** The reader fills in every cell up to the farthest, so one stray cell could exhaust the memory. */
function cellsSpannedBy(part) {
	const xml = strFromU8(part);
	let [rows, columns, formattedRows] = [0, 0, 0];
	for (const [, letters, row] of xml.matchAll(FILLED_CELL)) {
		rows = Math.max(rows, Number(row));
		columns = Math.max(columns, columnNumber(letters));
	}
	for (const [, row] of xml.matchAll(ROW)) formattedRows = Math.max(formattedRows, Number(row));
	return rows * columns + formattedRows;
}

/** Each sheet of an .xlsx file as `{ name, grid }`. */
export async function sheetsIn(bytes) {
	try {
		const parts = unpack(bytes);
		const cells = Object.values(parts).reduce((sum, part) => sum + cellsSpannedBy(part), 0);
		if (cells > MOST_CELLS) throw tooLarge("This workbook has cells far outside its checklist.");
		// The reader is given only what was measured.
		const sheets = await readWorkbook(Buffer.from(zipSync(parts, { level: 0 })), { trim: false });
		return sheets.map(({ sheet, data }) => ({ name: sheet, grid: data }));
	} catch (error) {
		if (error instanceof Refusal) throw error;
		throw invalidFields({
			file: "This file is damaged, or is not an Excel workbook. Open it in a spreadsheet and save it as .xlsx or CSV.",
		});
	}
}
