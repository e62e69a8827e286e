import Papa from "papaparse";
import { WIDEST, filledIn, filledRows, unreadable } from "./cells.js";
import { headerIn, typeColumnIn } from "./columns.js";

const SEPARATORS = ["\t", ";", ",", "|"];
const SEPARATOR_LINE = /^"?sep=(.)"?[\t;,| ]*\n/i;
const CODE_FENCE = /^```\w*$/gm;
const SAMPLE_ROWS = 200;
// Papa cannot be told that nothing is quoted, so it is given a quote mark that text never holds.
const NO_QUOTES = "\0";

/** A padded cell's quote marks are not at its edges, where Papa looks for them. */
const withoutPadding = (text, separator) => {
	const edge = `\\u${separator.charCodeAt(0).toString(16).padStart(4, "0")}`;
	return text.replace(new RegExp(`(^|${edge})[ \u00a0]*((?:"[^"]*")+)[ \u00a0]*`, "gm"), "$1$2");
};

function split(text, delimiter, options) {
	const settings = { delimiter, newline: "\n", ...options };
	const parsed = Papa.parse(withoutPadding(text, delimiter), settings);
	// Lists and copied cells leave a quote mark as it was typed, as in: "A" pillar.
	const isLiteral = delimiter === "\t" && parsed.errors.length > 0;
	return isLiteral ? Papa.parse(text, { ...settings, quoteChar: NO_QUOTES }) : parsed;
}

/** How sure it is that `separator` divides these rows. Papa's own guess is misled by title rows. */
function evidenceFor(separator, text) {
	const grid = split(text, separator, { preview: SAMPLE_ROWS }).data;
	const rows = grid.map(cells => ({ cells: cells.slice(0, WIDEST).map(cell => cell.trim()) }));
	const filled = rows.filter(row => filledIn(row).length > 0);
	const header = headerIn(filled);
	if (header) return 10 + header.known;
	if (typeColumnIn(filled) !== undefined) return 2;
	const [width, ...widths] = filled.map(({ cells }) => cells.length);
	// A spreadsheet saves rows of one width, and a sentence has a space after each comma.
	const isEven = width > 1 && widths.length > 0 && widths.every(other => other === width);
	const isTight = grid.some(cells => cells.slice(1).some(cell => !cell.startsWith(" ")));
	return isEven && (isTight || separator === "|") ? 1 : 0;
}

/** With no evidence it is the tab, which leaves each line of a list whole. */
function separatorOf(text) {
	const evidence = SEPARATORS.map(separator => evidenceFor(separator, text));
	return SEPARATORS[evidence.indexOf(Math.max(...evidence))];
}

/** Text as rows of cells, numbered as a spreadsheet shows them. */
export function rowsInText(given) {
	const lines = given.replace(/\r\n?|[\u2028\u2029\v\f]/g, "\n").replace(CODE_FENCE, "");
	const [declaration = "", declared] = lines.match(SEPARATOR_LINE) ?? [];
	const text = lines.slice(declaration.length);
	const { data, errors } = split(text, declared ?? separatorOf(text));
	const quoteError = errors.find(({ type }) => type === "Quotes");
	if (quoteError) {
		throw unreadable(
			`Row ${quoteError.row + 1} has a quote mark (") that is not closed at the end of its cell. Close it or remove it.`,
		);
	}
	return filledRows(data, number => `Row ${number}`);
}
