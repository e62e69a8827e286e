import writeWorkbook from "write-excel-file/node";

export const asCsv = (rows, separator = ",") =>
	rows.map(cells => `${cells.join(separator)}\r\n`).join("");

const asCell = value => (value instanceof Date ? { value, format: "yyyy-mm-dd" } : value);

/** An .xlsx file, from `{ "Sheet's name": rows }`. */
export const asWorkbook = sheets =>
	writeWorkbook(
		Object.entries(sheets).map(([sheet, rows]) => ({
			sheet,
			data: rows.map(cells => cells.map(asCell)),
		})),
	).toBuffer();

/** Rows that import as `count` fields: sections of nine items, of three types. */
export const checklistRows = count => [
	["Section", "Item", "Type", "Required", "Critical", "Options"],
	...Array.from({ length: count }, (_, index) => {
		const type = ["Pass/Fail", "Dropdown", "Number"][index % 3];
		const settings = [type === "Pass/Fail" ? "yes" : "", type === "Dropdown" ? "Full|Low" : ""];
		return [`Area ${Math.floor(index / 10)}`, `Sample item ${index}`, type, "yes", ...settings];
	}).filter((_, index) => index % 10 > 0),
];
