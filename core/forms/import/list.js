import { filledIn, isCapitals, isRule, oneLine, quoted } from "./cells.js";

// The codes from U+F06F are the bullets and boxes of Word's symbol fonts.
const SYMBOL =
	"[•◦▪▫■□●○‣⁃·∙➢➤►▶→☐☑☒✓✔✅❏❑◻⬜\\uf06f\\uf0a7-\\uf0fe]\\ufe0f?|\\[ ?[xX✓]? ?\\]|\\( ?\\)";
const COUNT =
	"\\d{1,4}(?:\\.\\d{1,3})*[.)]|\\(\\d{1,4}\\)|\\(?[a-zA-Z]\\)|[a-zA-Z]\\.|[ivx]{2,4}[.)]";
const MARKER = new RegExp(
	`^(?:(?:${SYMBOL}) ?|(?:[-–—*+o]|_+|${COUNT}) |(?:-|\\d{1,4}[.)])(?=\\p{L}{2})){1,3}`,
	"u",
);
const MARKER_CELL = new RegExp(`^(?:${SYMBOL}|${COUNT}|[-–—*+o]|\\d{1,4}(?:\\.\\d{1,3})*)$`, "u");
const OUTLINE_NUMBER = /^\d{1,3}(?:\.\d{1,3})+\.? /;
const BARE_NUMBER = /^\d{1,4} /;
const BOXES_AFTER = new RegExp(
	`(?: ?(?:${SYMBOL})(?: ?(?:pass|fail|ok|defect|n/?a))?){1,4}$`,
	"iu",
);
const BLANK_TO_FILL = /:? ?_{3}$/;

const EMPHASIS = /^#{1,6} (.+)$|^\*\*(.+)\*\*(:?)$/;

const wordedCells = row => filledIn(row).filter(cell => !MARKER_CELL.test(cell));

const isFigure = cell => /^[\d.]+$/.test(cell);

/** Whether each row says one thing, perhaps with its bullet or tick box in a cell of its own. */
export const isList = rows =>
	rows.every(row => wordedCells(row).length <= 1 && !filledIn(row).slice(1).some(isFigure));

/** Numbers with no stop after them. "2.5 ton jack" and "12 V socket" are in no such sequence. */
function bareNumbersIn(rows) {
	const starts = rows.map(row => filledIn(row)[0]);
	const numbers = starts.flatMap(text => text.match(BARE_NUMBER)?.[0] ?? []).map(Number);
	const isCounting = numbers.every((number, at) => number === 1 || number === numbers[at - 1] + 1);
	return {
		hasOutline: starts.some(text => /^\d{1,3}\.1\.? /.test(text)),
		hasCounts: isCounting && numbers.includes(2),
	};
}

function markerOf(text, { hasOutline, hasCounts }) {
	const patterns = [hasOutline && OUTLINE_NUMBER, hasCounts && BARE_NUMBER, MARKER];
	const marker = patterns.map(pattern => pattern && text.match(pattern)?.[0]).find(Boolean);
	return marker && marker !== text ? marker : "";
}

function lineOf(row, numbering) {
	const [first, ...others] = filledIn(row);
	const whole = oneLine(wordedCells(row)[0] ?? first).replace(/_{4,}/g, "___");
	const [, hashed, bold, colon] = whole.match(EMPHASIS) ?? [];
	const plain = hashed ?? (bold ? bold + colon : whole);
	const marker = markerOf(plain, numbering);
	const text = plain.slice(marker.length);
	const markerCell = others.length > 0 && MARKER_CELL.test(first) ? first : "";
	return {
		...row,
		text: text.replace(BOXES_AFTER, "") || text,
		// "9." and "10." are one style, and "a)" another.
		style: (markerCell || marker)
			.trim()
			.replace(/\d+/g, "1")
			.replace(/[a-z]+/gi, "a"),
		isEmphasised: plain !== whole,
		isRule: isRule(whole),
	};
}

/** A rule is only decoration, but it makes a heading of the line that it underlines. */
function linesOf(rows) {
	const numbering = bareNumbersIn(rows);
	const lines = [];
	for (const line of rows.map(row => lineOf(row, numbering))) {
		const above = lines.at(-1);
		if (!line.isRule) lines.push({ ...line, startsBlock: line.number !== above?.number + 1 });
		else if (above?.number === line.number - 1 && above.startsBlock) above.isEmphasised = true;
	}
	return lines;
}

const isSubItem = ({ style }) => style.startsWith("1.1");

function isHeading(line, next) {
	const { text, style, startsBlock } = line;
	if (line.isEmphasised) return true;
	if (!next || BLANK_TO_FILL.test(text)) return false;
	// One space is more often a slip than an indent.
	if (next.indent > line.indent + 1 || (isSubItem(next) && !isSubItem(line))) return true;
	if (text.endsWith(":")) return !style || style !== next.style;
	if (style) return false;
	if (next.style) return startsBlock || (!next.startsBlock && !/^\p{Ll}/u.test(text));
	// "ABS" and "PTO" are items.
	return isCapitals(text) && !isCapitals(next.text) && (startsBlock || text.length > 4);
}

/** Plain lines in groups, whose first lines may or may not be headings. */
function noteGroups(lines, checklist) {
	const groups = lines.filter(
		({ startsBlock }, at) => startsBlock && lines[at + 1]?.startsBlock === false,
	);
	if (groups.length < 2 || groups.some(({ style }) => style)) return;
	checklist.note(
		`${groups[0].place}: ${quoted(groups[0].text)} was read as an item, like the first line of each group. To make one a section, end it with a colon.`,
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
		!first.style &&
		!BLANK_TO_FILL.test(first.text) &&
		!first.text.endsWith(":") &&
		(headings[0] || second.startsBlock || third?.style);
	if (!headings.includes(true)) noteGroups(lines, checklist);

	lines.forEach(({ text, place }, index) => {
		const asked = text.replace(BLANK_TO_FILL, "");
		if (index === 0 && hasTitle) checklist.title(text, place);
		else if (headings[index]) checklist.add({ type: "section", label: withoutColon(text) }, place);
		else if (asked && asked !== text) checklist.add({ type: "text", label: asked }, place);
		else checklist.add({ type: "passfail", label: text, required: true }, place);
	});
}
