import { filledIn, hasLetters, isCapitals, isRule, oneLine, quoted, sameWords } from "./cells.js";
import { columnsByContent, columnsUnder, headerIn, repeats, typeColumnIn } from "./columns.js";
import { defectsIn, fieldFrom } from "./fieldFromRow.js";
import { isList, readList } from "./list.js";
import { flagIn } from "./vocabulary.js";

const wordsOf = row => filledIn(row).join(" ");

/** A row's cells by what they mean. Options may have a column each. */
function entryOf({ cells, place, hasTrueNumbers }, columns) {
	const entry = { place, hasTrueNumbers };
	columns.forEach((meaning, index) => {
		if (cells[index]) entry[meaning] = [entry[meaning], cells[index]].filter(Boolean).join("\n");
	});
	return entry;
}

/** The name of the section that a row with nothing else in it stands for. */
function headingIn(row, entry, next, columns) {
	const [text, ...others] = filledIn(row);
	if (others.length > 0) return undefined;
	// A cell that is merged across the sheet is saved in its first column.
	if (entry.numbering) return hasLetters(text) ? text : undefined;
	if (!entry.item || !next?.item || columns.includes("section")) return undefined;
	if (text.endsWith(":")) return text.slice(0, -1);
	return next.type && isCapitals(text) && !isCapitals(next.item) ? text : undefined;
}

const LISTS = ["defect", "defects", "options"];
const SINGLE_VALUES = "type required optional critical allowNa photoOnFail help min max unit".split(
	" ",
);

/** Whether a row only gives the item above it another defect or option. */
function continues(entry, first) {
	if (!first || !LISTS.some(name => entry[name])) return false;
	if (entry.item && !sameWords(entry.item, first.item)) return false;
	return !entry.type || !first.type || sameWords(entry.type, first.type);
}

function mergeInto(first, entry, checklist) {
	const { place, defect, defects, severity, options } = entry;
	if (defect || defects || severity) first.listed.push(...defectsIn(entry, checklist));
	if (options && !sameWords(options, first.options)) {
		first.options = [first.options, options].filter(Boolean).join("\n");
	}
	for (const name of SINGLE_VALUES.filter(each => entry[each])) {
		const value = entry[name];
		// One critical row makes the item critical.
		if (!first[name] || (name === "critical" && flagIn(value, name))) first[name] = value;
		else if (name !== "critical" && !sameWords(value, first[name])) {
			checklist.note(
				`${place}: ${quoted(value)} differs from the item's first row, which was kept.`,
			);
		}
	}
}

function readEntries(rows, columns, checklist) {
	const entries = rows.map(row => entryOf(row, columns));
	// Where some rows are marked as required, a blank is a no.
	const sheet = {
		marksRequired: entries.some(({ required }) => flagIn(required, "required")),
		hasTypes: columns.includes("type"),
	};
	let section;
	let open;
	function close() {
		if (open) checklist.add(fieldFrom(open, sheet, checklist), open.place);
		open = undefined;
	}

	entries.forEach((entry, index) => {
		const row = rows[index];
		const heading = headingIn(row, entry, entries[index + 1], columns);
		const named = heading || entry.section;
		if (named && !sameWords(named, section)) {
			close();
			section = named;
			checklist.add({ type: "section", label: oneLine(named) }, entry.place);
		}
		if (heading) return;
		if (continues(entry, open)) return mergeInto(open, entry, checklist);
		if (entry.item) {
			close();
			open = { ...entry, listed: defectsIn(entry, checklist) };
		} else if (filledIn(row).length > (entry.section ? 1 : 0) + (entry.numbering ? 1 : 0)) {
			checklist.note(`${entry.place} names no item, so it was left out: ${quoted(wordsOf(row))}.`);
		}
	});
	close();
}

function readWithHeader(rows, at, checklist) {
	const header = rows[at];
	rows.slice(0, at).forEach((row, index) => {
		if (index === 0 && filledIn(row).length === 1) return checklist.title(wordsOf(row), row.place);
		checklist.note(
			`${row.place} is above the column headings, so it was left out: ${quoted(wordsOf(row))}.`,
		);
	});
	const body = rows
		.slice(at + 1)
		.filter(row => !repeats(header, row) && !filledIn(row).every(isRule));
	if (filledIn(header).length === 1 && isList(body)) readList(body, checklist);
	else readEntries(body, columnsUnder(header, body, checklist), checklist);
}

function readWithoutHeader(rows, checklist) {
	const [first, ...rest] = rows;
	// Above rows that each name their section, a lone cell cannot be one.
	const standsApart =
		rest[0]?.number > first.number + 1 || (rest[0]?.cells[0] && typeColumnIn(rest) > 1);
	const hasTitle = filledIn(first).length === 1 && standsApart;
	if (hasTitle) checklist.title(wordsOf(first), first.place);
	const body = hasTitle ? rest : rows;
	readEntries(body, columnsByContent(body, checklist), checklist);
}

/** Adds what is in one sheet's rows to the checklist. */
export function readRows(rows, checklist) {
	const header = headerIn(rows);
	if (header) readWithHeader(rows, header.at, checklist);
	else if (isList(rows)) readList(rows, checklist);
	else readWithoutHeader(rows, checklist);
}
