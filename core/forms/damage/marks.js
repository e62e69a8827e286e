import { DAMAGE_LABELS } from "../types/damage.js";
import { areaAt, outlineOf } from "./outlines.js";

/** The view is all that is known of where a mark from another program is. */
export const placeOf = mark => areaAt(mark) ?? mark.view;

const lettered = index =>
	(index >= 26 ? lettered(Math.floor(index / 26) - 1) : "") +
	String.fromCharCode(65 + (index % 26));

/**
 * What the screens and the documents say about a diagram. Earlier marks are lettered and new ones
 * numbered, and `views` are the outlines that hold any.
 */
export function damageReport(marks, { earlierDamage = [] }) {
	const all = [...earlierDamage, ...marks];
	const views = [...new Set(all.map(({ view }) => view))].filter(outlineOf);
	const listed = (mark, tag) => {
		const outline = views.length > 1 && outlineOf(mark.view);
		const which = outline ? ` (${outline.name.toLowerCase()})` : "";
		return { ...mark, tag, words: `${DAMAGE_LABELS[mark.kind]}, ${placeOf(mark)}${which}` };
	};
	// Never "new": a second form before the tow would then seem to blame the company.
	const followsOn = earlierDamage.length > 0;
	return {
		views,
		earlier: earlierDamage.map((mark, at) => ({ ...listed(mark, lettered(at)), earlier: true })),
		added: marks.map((mark, at) => listed(mark, String(at + 1))),
		earlierTitle: "Marked earlier on this job",
		addedTitle: followsOn ? "Marked on this form" : "Damage",
		none: followsOn ? "No other damage" : "No damage",
	};
}
