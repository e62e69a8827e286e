import { columnLetter, filledIn, hasLetters, quoted, sameWords, unreadable } from "./cells.js";
import { columnNamed, flagIn, severityNamed, typeNamed } from "./vocabulary.js";

const ROWS_SEARCHED = 30;
const LEFT_BLANK = /^[☐□◻❏○_[\]() ]+$/;

const valuesIn = (rows, index) => rows.map(({ cells }) => cells[index]).filter(Boolean);

const mostly = (values, test) => values.filter(test).length > values.length / 2;

const usedColumns = rows => {
	const length = rows.reduce((widest, { cells }) => Math.max(widest, cells.length), 0);
	return Array.from({ length }, (_, index) => index).filter(index =>
		rows.some(({ cells }) => cells[index]),
	);
};

/** The column that names types, which always has the items somewhere to its left. */
export const typeColumnIn = rows =>
	usedColumns(rows)
		.slice(1)
		.find(index => {
			const values = valuesIn(rows, index);
			return values.length >= rows.length / 2 && mostly(values, typeNamed);
		});

function isHeader(rows, at, meanings) {
	const { cells } = rows[at];
	if (filledIn(rows[at]).length === 1) {
		// Among a list's headings, "Items" is one more heading or an item.
		const isInList = rows.slice(0, at + 1).some(row => filledIn(row).at(-1).endsWith(":"));
		return meanings.has("item") && !isInList;
	}
	if (meanings.has("item") && meanings.size > 1) return true;
	// "Notes, text, required" is an item, though two of its cells could be headings.
	const namesType = (cell, index) =>
		typeNamed(cell) &&
		[undefined, "result"].includes(columnNamed(cell)) &&
		typeNamed(rows[at + 1]?.cells[index]);
	if (cells.some(namesType)) return false;
	if (meanings.has("item") || (meanings.has("maybeItem") && meanings.size > 1)) return true;
	return [...meanings].filter(meaning => !["result", "numbering"].includes(meaning)).length > 1;
}

/** The row of column headings, as `{ at, known }`, where `known` counts those that we understand. */
export function headerIn(rows) {
	let best;
	rows.slice(0, ROWS_SEARCHED).forEach(({ cells }, at) => {
		const meanings = new Set(cells.map(cell => columnNamed(cell)).filter(Boolean));
		const known = meanings.size;
		if (known > (best?.known ?? 0) && isHeader(rows, at, meanings)) best = { at, known };
	});
	return best;
}

const holdsWords = (rows, index) => mostly(valuesIn(rows, index), hasLetters);

function noteUnused(index, heading, rows, checklist) {
	const filled = rows.filter(({ cells }) => cells[index]);
	const [{ place, cells }] = filled;
	const column = heading
		? `the column ${quoted(heading)} has no place in a form`
		: `column ${columnLetter(index)} has no heading`;
	const others = filled.length > 1 ? ", with the rest of that column" : "";
	checklist.note(`${place}: ${column}, so ${quoted(cells[index])} was left out${others}.`);
}

/** What each column under a header holds: an array of meanings, with gaps for those not read. */
export function columnsUnder(header, rows, checklist) {
	const named = index => columnNamed(header.cells[index]);
	const used = usedColumns(rows);
	const worded = used.filter(index => holdsWords(rows, index));
	const item =
		worded.find(index => named(index) === "item") ??
		worded.find(index => named(index) === "maybeItem") ??
		used.find(index => named(index) === "item") ??
		(header.cells.some(cell => columnNamed(cell) === "item")
			? undefined
			: worded.find(index => header.cells[index] && !named(index)));
	if (item === undefined) {
		throw unreadable(
			`${header.place} has column headings, but no items were found below them. List the items in a column headed “Item”.`,
		);
	}
	if (!named(item)) {
		checklist.note(
			`${header.place}: no column is headed “Item”, so the items were taken from ${quoted(header.cells[item])}.`,
		);
	}

	const columns = [];
	columns[item] = "item";
	const hasHelp = used.some(index => named(index) === "help");
	for (const index of used.filter(each => each !== item)) {
		const isItemLike = ["item", "maybeItem"].includes(named(index));
		const onlyCounts = index < item && !worded.includes(index) && (isItemLike || !named(index));
		const meaning = isItemLike ? !hasHelp && "help" : named(index);
		const isFree = meaning === "options" || !columns.includes(meaning);
		if (onlyCounts || meaning === "numbering") columns[index] = "numbering";
		else if (meaning && meaning !== "result" && isFree) columns[index] = meaning;
		else if (!valuesIn(rows, index).every(value => LEFT_BLANK.test(value)))
			noteUnused(index, header.cells[index], rows, checklist);
	}
	return columns;
}

const isGrouping = (rows, index) =>
	rows.some(
		({ cells }, at) =>
			at > 0 && (!cells[index] || sameWords(cells[index], rows[at - 1].cells[index])),
	);

const GUESSES = {
	required: "whether an item is required",
	critical: "whether it is critical",
	help: "help text",
};

/** The same for rows with no header, judged by what the columns hold. */
export function columnsByContent(rows, checklist) {
	const columns = [];
	let free = usedColumns(rows);
	function take(meaning, index) {
		if (index === undefined) return;
		columns[index] = meaning;
		free = free.filter(each => each !== index);
	}
	const holding = test => free.slice(1).find(index => mostly(valuesIn(rows, index), test));

	if (!holdsWords(rows, free[0])) take("numbering", free[0]);
	const type = typeColumnIn(rows);
	take("type", type);
	const severity = holding(severityNamed);
	for (const flag of ["required", "critical"]) {
		take(
			flag,
			holding(value => flagIn(value, flag) !== undefined),
		);
	}
	const worded = free.filter(index => index < (type ?? Infinity) && index !== severity);
	if (free.includes(severity) && worded.length > 1) {
		take("severity", severity);
		take("defect", worded.pop());
		if (worded.length > 1) take("section", worded.shift());
	} else if (worded.length > 1 && (type !== undefined || isGrouping(rows, worded[0]))) {
		take("section", worded.shift());
	}
	take("item", worded[0]);
	const isListed = ({ cells }) => /choice|photo/.test(typeNamed(cells[type]));
	take(
		"options",
		free.find(index => rows.every(row => !row.cells[index] || isListed(row))),
	);
	take(
		"help",
		free.find(index => holdsWords(rows, index)),
	);

	const guesses = columns.flatMap((meaning, index) =>
		GUESSES[meaning] ? `column ${columnLetter(index)} as ${GUESSES[meaning]}` : [],
	);
	if (guesses.length > 0) {
		checklist.note(
			`${rows[0].place} has no column headings above it, so we read ${guesses.join(", and ")}. Add headings if that is wrong.`,
		);
	}
	for (const index of free) noteUnused(index, undefined, rows, checklist);
	return columns;
}

/** A header that is printed again at the top of each page. */
export const repeats = (header, row) => sameWords(filledIn(header).join(), filledIn(row).join());
