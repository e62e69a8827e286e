import { LIMITS } from "../../limits.js";
import { Refusal } from "../../refusals.js";
import { countOf } from "../../values/words.js";

export const WIDEST = 200;
const MOST_ROWS = 20_000;
const LONGEST_CELL = 20_000;
const QUOTED_LENGTH = 60;

export const FIELD_LIMIT = `A form can have up to ${countOf(LIMITS.templateFields, "field")}, sections included.`;

export const unreadable = message => new Refusal("invalid", message);

/** A cell, cut to a length that suits a sentence. */
export function quoted(text) {
	const letters = [...oneLine(text.slice(0, 4 * QUOTED_LENGTH))];
	return `“${letters.slice(0, QUOTED_LENGTH).join("")}${letters.length > QUOTED_LENGTH ? "…" : ""}”`;
}

export const oneLine = text => text.replace(/\s+/g, " ");

export const sameWords = (one = "", other = "") =>
	oneLine(one).toLowerCase() === oneLine(other).toLowerCase();

export const hasLetters = text => /\p{L}/u.test(text);

export const isCapitals = text => text !== text.toLowerCase() && text === text.toUpperCase();

/** A line of dashes, or the like, that only divides one part from the next. */
export const isRule = text => /^:?[-=_*~—– ]{3,}:?$/.test(text);

export const filledIn = row => row.cells.filter(Boolean);

/** What a spreadsheet calls a column: A for 0, AA for 26. */
export const columnLetter = index =>
	(index < 26 ? "" : columnLetter(Math.floor(index / 26) - 1)) +
	String.fromCharCode(65 + (index % 26));

/** A spreadsheet keeps a time of day as a moment on its day zero, at the end of 1899. */
function dateAsText(date) {
	const [day, time] = date.toJSON()?.split("T") ?? [""];
	if (time === undefined || time.startsWith("00:00")) return day;
	return day < "1900-01-01" ? time.slice(0, 5) : `${day} ${time.slice(0, 5)}`;
}

function asText(value) {
	if (value instanceof Date) return dateAsText(value);
	// A spreadsheet shows 15 digits, which hides the error in a sum such as 0.1 + 0.2.
	if (typeof value === "number") return String(Number(value.toPrecision(15)));
	return String(value ?? "");
}

const tidied = text =>
	text
		.replace(/[\u200b\u2060\ufeff\u00ad]/g, "")
		.replace(/[^\S\n]+/g, " ")
		.trim()
		.normalize();

/**
 * The rows that hold something. Of each, `place` is how a note names it, `indent` how far in its
 * first words start, and `hasTrueNumbers` whether a workbook gave its numbers as such, not as text.
 */
export function filledRows(grid, placeOf) {
	const rows = [];
	grid.forEach((values, index) => {
		const texts = values.map(asText);
		const first = texts.findIndex(text => text.trim());
		if (first < 0) return;
		const place = placeOf(index + 1);
		if (rows.length === MOST_ROWS)
			throw unreadable(`There are more than ${countOf(MOST_ROWS, "row")}. ${FIELD_LIMIT}`);
		if (texts.some(text => text.length > LONGEST_CELL)) {
			throw unreadable(
				`${place} has a cell of more than ${countOf(LONGEST_CELL, "character")}. Shorten it.`,
			);
		}
		const cells = texts.map(text => text && tidied(text));
		while (cells.at(-1) === "") cells.pop();
		if (cells.length > WIDEST) throw unreadable(`${place} has more than ${WIDEST} columns.`);
		const indent = 4 * first + texts[first].search(/\S/);
		const hasTrueNumbers = values.some(value => typeof value === "number");
		if (cells.length > 0) rows.push({ number: index + 1, place, cells, indent, hasTrueNumbers });
	});
	return rows;
}
