import { dequal } from "dequal";
import { LIMITS } from "../../limits.js";
import { nameOfField } from "../fieldTypes.js";
import { draftShape, fieldSchema, problemsOfFields } from "../templateChecks.js";
import { FIELD_LIMIT, oneLine, quoted, unreadable } from "./cells.js";
import { countOf } from "../../values/words.js";

const MOST_NOTES = 100;
const LIST_NAMES = { options: "options", defects: "defects", slots: "named photos" };

const withoutBlanks = field =>
	Object.fromEntries(Object.entries(field).filter(([, value]) => value !== undefined));

function wellFormed(field, place) {
	const { data, error } = fieldSchema.safeParse(field);
	if (data) return data;
	const [{ code, path, maximum, message }] = error.issues;
	const list = code === "too_big" && path.length === 1 && LIST_NAMES[path[0]];
	throw unreadable(`${place}: ${list ? `An item can have up to ${maximum} ${list}.` : message}`);
}

/** A note for each field that would stop the form from being published. */
export function notesToMend({ fields, kind, truckTypes }, placeOf) {
	const problems = problemsOfFields(fields, kind, truckTypes);
	return fields.flatMap((field, index) =>
		problems.has(field.key)
			? `${placeOf(index)}: mend ${quoted(nameOfField(field))} before you publish. ${problems.get(field.key)}`
			: [],
	);
}

/** Gathers fields and notes as rows are read. `place` names the row that something came from. */
export function startChecklist() {
	const fields = [];
	const places = [];
	const keyCounts = new Map();
	const notes = [];
	let title;
	let previous;
	let waitingSection;

	const note = sentence => void notes.push(sentence);

	// The words of a key never hold "-", so a numbered key cannot meet another label's.
	function keyFor({ label, type }) {
		const words = label.slice(0, 40).normalize("NFD").toLowerCase().replace(/\p{M}/gu, "");
		const stem = words.match(/[a-z\d]+/g)?.join("_") ?? type;
		const count = (keyCounts.get(stem) ?? 0) + 1;
		keyCounts.set(stem, count);
		// A key is looked up in plain objects, which already have a "constructor".
		return count === 1 && !(stem in {}) ? stem : `${stem}-${count}`;
	}

	function noteEmptySection() {
		if (previous?.type !== "section" || previous.text) return;
		note(`${places.at(-1)}: ${quoted(previous.label)} was read as a section, but has no items.`);
	}

	function add(given, place) {
		const section = waitingSection;
		waitingSection = undefined;
		if (section && given.type !== "section") add({ type: "section", label: section }, place);
		if (dequal(given, previous))
			return note(`${place} repeats the one above, so it was kept once.`);
		if (fields.length === LIMITS.templateFields) {
			throw unreadable(
				`${FIELD_LIMIT} ${place} is the first that does not fit, so split the list there.`,
			);
		}
		if (given.type === "section") noteEmptySection();
		previous = given;
		const field = wellFormed({ key: keyFor(given), ...withoutBlanks(given) }, place);
		fields.push(field);
		places.push(place);
	}

	function setTitle(text, place) {
		const { data, error } = draftShape.title.safeParse(oneLine(text));
		if (data && (title ?? data) === data) title = data;
		else {
			const cause = error?.issues[0].message ?? "The form already has a title.";
			note(`${place}: ${quoted(text)} was left out. ${cause}`);
		}
	}

	function finish() {
		if (fields.every(({ type }) => type === "section")) {
			throw unreadable("There are no items to import. List one item on each line or row.");
		}
		noteEmptySection();
		const all = [...notesToMend({ fields }, index => places[index]), ...notes];
		const unlisted = all.splice(MOST_NOTES).length;
		if (unlisted > 0)
			all.push(`${countOf(unlisted, "more note")} will show once these are mended.`);
		return { ...(title && { title }), fields, notes: all };
	}

	return {
		add,
		note,
		title: setTitle,
		/** A section for the fields that follow, unless they begin with one of their own. */
		offerSection: label => void (waitingSection = label),
		finish,
	};
}
