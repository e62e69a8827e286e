// Ids and the like mean nothing to a reader, and the record's title already says what it was.
const TECHNICAL =
	/^(id|at|key|step|stamp|basedOn|strokes|width|height|copyToken|contentHash)$|Ids?$/;

const wordsOf = name =>
	name
		.replace(/[A-Z]/g, letter => ` ${letter.toLowerCase()}`)
		.replace(/^./, letter => letter.toUpperCase());

const CODED = ["status", "outcome"];

const MOST_LEVELS = 6;

/** What someone entered, as lines of "Label: value", for a write that has no layout of its own. */
export function plainContent(value, path = []) {
	if (value === null || value === undefined || value === "" || path.length > MOST_LEVELS) return [];
	if (typeof value !== "object") {
		const words = CODED.includes(path.at(-1)) ? String(value).replaceAll("_", " ") : value;
		const shown = typeof value === "boolean" ? (value ? "Yes" : "No") : words;
		return [path.length > 0 ? `${wordsOf(path.join(" "))}: ${shown}` : String(shown)];
	}
	return Object.entries(value)
		.filter(([name]) => !TECHNICAL.test(name))
		.flatMap(([name, part]) =>
			plainContent(part, [...path, Array.isArray(value) ? Number(name) + 1 : name]),
		);
}
