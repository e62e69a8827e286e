import { filledIn, isCapitals, oneLine } from "./cells.js";

// U+F0A7 to U+F0FE are the bullets and boxes of Word's symbol fonts.
const SYMBOL =
	"[•◦▪▫■□●○‣⁃·∙➢➤►▶→☐☑☒✓✔✅❏❑◻⬜\\uf06f\\uf0a7-\\uf0fe]\\ufe0f?|\\[ ?[xX✓]? ?\\]|\\( ?\\)";
const COUNT = "\\d{1,4}(?:\\.\\d{1,3})*[.)]|\\(\\d{1,4}\\)|\\(?[a-zA-Z]\\)|[a-z]\\.|[ivx]{2,4}[.)]";
const MARKER = new RegExp(
	`^(?:(?:${SYMBOL}) ?|(?:[-–—*+o]|_+|${COUNT}) |(?:-|\\d{1,4}[.)])(?=\\p{L}{2})){1,3}`,
	"u",
);
const MARKER_CELL = new RegExp(`^(?:${SYMBOL}|${COUNT}|[-–—*+o]|\\d{1,4}(?:\\.\\d{1,3})*)$`, "u");
const OUTLINE_NUMBER = /^(\d{1,3})\.\d{1,3}\.? /;
const BOXES_AFTER = new RegExp(
	`(?: ?(?:${SYMBOL})(?: ?(?:pass|fail|ok|defect|n/?a))?){1,4}$`,
	"iu",
);
const BLANK_TO_FILL = /:? ?_{3}$/;
const RULE = /^[-=_*~—– ]{3,}$/;
const EMPHASIS = /^#{1,6} (.+)$|^\*\*(.+)\*\*(:?)$/;

const wordedCells = row => filledIn(row).filter(cell => !MARKER_CELL.test(cell));

/** Whether each row says one thing, perhaps with its bullet or tick box in a cell of its own. */
export const isList = rows =>
	rows.every(row => filledIn(row).length === 1 || wordedCells(row).length <= 1) &&
	rows.every(({ cells }) => !cells.slice(cells.findIndex(Boolean) + 1).some(isFigure));

const isFigure = cell => /^[\d.]+$/.test(cell);

export const withoutMarker = text => text.replace(MARKER, "") || text;

function lineOf(row, isOutline) {
	const [first, ...others] = filledIn(row);
	const hasMarkerCell = others.length > 0 && MARKER_CELL.test(first);
	const whole = oneLine(wordedCells(row)[0] ?? first).replace(/_{4,}/g, "___");
	const [, hashed, bold, colon] = whole.match(EMPHASIS) ?? [];
	const plain = hashed ?? (bold ? bold + colon : whole);
	const isSubItem = isOutline && OUTLINE_NUMBER.test(plain);
	const text = isSubItem ? plain.replace(OUTLINE_NUMBER, "") : withoutMarker(plain);
	return {
		...row,
		text: text.replace(BOXES_AFTER, "") || text,
		isMarked: hasMarkerCell || text !== plain,
		isEmphasised: plain !== whole,
		isRule: RULE.test(whole),
		isSubItem,
	};
}

/** A rule is only decoration, but it makes a heading of the line that it underlines. */
function linesOf(rows) {
	// A lone "2.5 ton jack" is not an outline's number.
	const isOutline = rows.some(row => /^\d{1,3}\.1\.? /.test(filledIn(row)[0]));
	const lines = [];
	for (const line of rows.map(row => lineOf(row, isOutline))) {
		const above = lines.at(-1);
		if (!line.isRule) lines.push({ ...line, startsBlock: line.number !== above?.number + 1 });
		else if (above?.number === line.number - 1 && above.startsBlock) above.isEmphasised = true;
	}
	return lines;
}

function isHeading(line, next) {
	if (line.isEmphasised) return true;
	if (!next || BLANK_TO_FILL.test(line.text)) return false;
	// Numbers that are set to the right start further in as they get shorter, never as they go on.
	if (next.indent > line.indent + 1 || (next.isSubItem && !line.isSubItem)) return true;
	if (line.isMarked) return line.text.endsWith(":") && line.startsBlock;
	if (line.text.endsWith(":")) return true;
	if (next.isMarked) return line.startsBlock || !next.startsBlock;
	// "ABS" and "PTO" are items.
	return (
		isCapitals(line.text) && !isCapitals(next.text) && (line.startsBlock || line.text.length > 4)
	);
}

const withoutColon = text => text.replace(/ ?:$/, "") || text;

/** Headings become sections, a line with a blank to fill in a text field, and the rest items. */
export function readList(rows, checklist) {
	const lines = linesOf(rows);
	const headings = lines.map((line, index) => isHeading(line, lines[index + 1]));
	const [first, second, third] = lines;
	const hasTitle =
		headings[1] &&
		!first.isMarked &&
		!BLANK_TO_FILL.test(first.text) &&
		!first.text.endsWith(":") &&
		(headings[0] || second.startsBlock || third?.isMarked);

	lines.forEach(({ text, place }, index) => {
		const asked = text.replace(BLANK_TO_FILL, "");
		if (index === 0 && hasTitle) checklist.title(text, place);
		else if (headings[index]) checklist.add({ type: "section", label: withoutColon(text) }, place);
		else if (asked && asked !== text) checklist.add({ type: "text", label: asked }, place);
		else checklist.add({ type: "passfail", label: text, required: true }, place);
	});
}
