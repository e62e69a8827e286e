import { nameOfField } from "../fieldTypes.js";
import { withMergeLabels } from "../mergeFields.js";
import { keptTheirOrder, pairUp } from "./pairing.js";

/** In quotation marks, on one line, and cut short if it is long. */
export function quoted(words, most = 120) {
	const letters = [...words.trim().replace(/\s+/g, " ")];
	return `“${letters.slice(0, most).join("")}${letters.length > most ? "…" : ""}”`;
}

/** Wording seldom has a label, so it goes by its first words. */
export const quotedName = field =>
	!field.label?.trim() && field.text?.trim()
		? quoted(withMergeLabels(field.text), 40)
		: quoted(nameOfField(field));

function sharedStart(a, b) {
	const differs = a.findIndex((word, index) => word !== b[index]);
	return differs < 0 ? a.length : differs;
}

/** The stretch of a passage from the first word that differs to the last. */
export function rewording(before, after) {
	const [was, now] = [before, after].map(text => withMergeLabels(text).match(/\S+/g) ?? []);
	const start = sharedStart(was, now);
	const tails = [was, now].map(words => words.slice(start).reverse());
	const end = sharedStart(...tails);
	const [gone, come] = tails.map(words => words.slice(end).reverse().join(" "));
	if (gone && come) return `${quoted(gone)} is now ${quoted(come)}`;
	if (gone || come) return gone ? `took out ${quoted(gone)}` : `put in ${quoted(come)}`;
	return "the spacing is different";
}

/** What happened to a field's list of named things. `noun` reads like "option". */
export function listChanges(was, now, { name, noun, labelOf = item => item, changeOf }) {
	const { pairs, removed } = pairUp(was, now, labelOf);
	const kept = pairs.filter(({ from }) => from !== undefined);
	const added = pairs.filter(({ from }) => from === undefined).map(pair => pair.now);
	const named = items =>
		`the ${noun}${items.length > 1 ? "s" : ""} ${items.map(item => quoted(labelOf(item))).join(", ")}`;
	const inPlace =
		added.length === 1 && removed.length === 1 && now.indexOf(added[0]) === was.indexOf(removed[0]);
	const renamed =
		inPlace && `Replaced ${named(removed)} of ${name} with ${quoted(labelOf(added[0]))}`;
	return [
		renamed,
		!renamed && added.length > 0 && `Added ${named(added)} to ${name}`,
		!renamed && removed.length > 0 && `Removed ${named(removed)} from ${name}`,
		!keptTheirOrder(kept) && `Reordered the ${noun}s of ${name}`,
		...kept.map(pair => changeOf?.(pair.was, pair.now)),
	].filter(Boolean);
}
