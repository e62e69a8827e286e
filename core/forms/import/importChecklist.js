import { LIMITS } from "../../limits.js";
import { Refusal } from "../../refusals.js";
import { filledRows, quoted, unreadable } from "./cells.js";
import { startChecklist } from "./checklist.js";
import { headerIn } from "./columns.js";
import { definitionInJson, looksLikeJson } from "./definitionFile.js";
import { rowsInText } from "./separators.js";
import { readRows } from "./table.js";

const MARKUP = /^\s*<(!doctype|\?xml|html|table|meta)\b/i;

export function mustFitImport(bytes) {
	if (bytes > LIMITS.importBytes) throw importTooLarge();
}

export const importTooLarge = () =>
	new Refusal("too_large", `An import can be up to ${LIMITS.importBytes / 1024 / 1024} MB.`);

/** A list, CSV, copied cells or an exported form, as `{ title?, fields, notes }`. */
export function importText(given) {
	mustFitImport(given.length);
	const text = given.replace(/^\ufeff+/, "");
	if (looksLikeJson(text)) return definitionInJson(text);
	if (MARKUP.test(text)) {
		throw unreadable("This is a web page or XML. Open it in a spreadsheet and save it as .xlsx.");
	}
	const checklist = startChecklist();
	readRows(rowsInText(text), checklist);
	return checklist.finish();
}

/**
 * The same for a workbook's `{ name, grid }` sheets, which are read in order. Beside sheets that
 * have column headings, one that has none is a cover or a dropdown's list, and is only noted.
 */
export function importSheets(given) {
	const filled = given.filter(({ grid }) => grid.some(cells => cells.some(cell => cell !== null)));
	const sheets = filled.map(({ name, grid }) => ({
		name,
		rows: filledRows(grid, row =>
			filled.length > 1 ? `Sheet ${quoted(name)}, row ${row}` : `Row ${row}`,
		),
	}));
	const headed = sheets.filter(({ rows }) => headerIn(rows));
	const read = headed.length > 0 ? headed : sheets;
	const checklist = startChecklist();
	for (const sheet of sheets) {
		if (read.includes(sheet)) {
			if (read.length > 1) checklist.offerSection(sheet.name);
			readRows(sheet.rows, checklist);
		} else {
			checklist.note(
				`Sheet ${quoted(sheet.name)} was left out, because it has no column headed “Item”.`,
			);
		}
	}
	if (read.length > 1) {
		const names = read.map(({ name }) => quoted(name)).join(", ");
		checklist.note(`These sheets were joined into one form: ${names}.`);
	}
	return checklist.finish();
}
