import { describeTruckTypes } from "../inspections/checklist.js";
import { AUTHORITY_LABELS } from "../signatures/authority.js";
import { movedAmong, pairUp } from "./changes/pairing.js";
import { quoted, quotedName } from "./changes/phrases.js";
import { settingChanges } from "./changes/settings.js";
import { TEMPLATE_KIND_LABELS } from "./templateChecks.js";

const isSection = ({ type }) => type === "section";

const forTrucks = ({ truckTypes }) =>
	truckTypes?.length > 0 ? ` for ${describeTruckTypes(truckTypes)}` : "";

function changesToWhole(before, after) {
	const allows = ({ authorities = [] }, kind) => authorities.includes(kind);
	const trucksOf = ({ truckTypes }) => describeTruckTypes(truckTypes);
	return [
		before.title.trim() !== after.title.trim() &&
			`Renamed the form from ${quoted(before.title)} to ${quoted(after.title)}`,
		before.kind !== after.kind && `Its kind is now ${TEMPLATE_KIND_LABELS[after.kind]}`,
		trucksOf(before) !== trucksOf(after) && `The form is now for ${trucksOf(after)}`,
		...Object.entries(AUTHORITY_LABELS).map(
			([kind, label]) =>
				allows(before, kind) !== allows(after, kind) &&
				`“${label}” can ${allows(after, kind) ? "now" : "no longer"} stand in for the owner`,
		),
	]
		.filter(Boolean)
		.map(text => ({ type: "changed", text }));
}

/** The pairs to report as moved. Fields that went along with their section are part of its move. */
function movesIn(pairs) {
	const kept = pairs.filter(({ was }) => was);
	// When a field and a heading swap places, it is the field that moved.
	const moved = movedAmong(kept, ({ now }) => kept.length + (isSection(now) ? 1 : 0));
	const moves = new Set();
	let carried;
	for (const pair of kept) {
		const follows = carried?.from + 1 === pair.from && !isSection(pair.now);
		if (moved.has(pair) && !follows) moves.add(pair);
		carried = moved.has(pair) && (follows || isSection(pair.now)) ? pair : undefined;
	}
	return moves;
}

const titled = field => `${isSection(field) ? "the section " : ""}${quotedName(field)}`;

function placeAfter(previous, field) {
	if (!previous) return "to the top";
	return isSection(previous) && !isSection(field)
		? `to the start of ${quotedName(previous)}`
		: `to after ${quotedName(previous)}`;
}

function changesToFields(before, after) {
	const { pairs, removed } = pairUp(before, after, ({ key }) => key.trim());
	const moves = movesIn(pairs);
	let byKey;
	const fieldsByKey = () => (byKey ??= new Map(after.map(field => [field.key, field])));
	const changes = [];
	const note = ({ key }, type, text) => changes.push({ key, type, text });

	pairs.forEach((pair, index) => {
		const { was, now } = pair;
		if (!was) return note(now, "added", `Added ${titled(now)}${forTrucks(now)}`);
		if (moves.has(pair)) {
			note(now, "moved", `Moved ${titled(now)} ${placeAfter(after[index - 1], now)}`);
		}
		for (const text of settingChanges(was, now, fieldsByKey)) note(now, "changed", text);
	});
	for (const field of removed) note(field, "removed", `Removed ${titled(field)}`);
	return changes;
}

/**
 * How one definition of a form differs from an earlier one, if there is one, in plain words:
 * `[{ key?, type: "added" | "removed" | "changed" | "moved", text }]`. It is empty exactly when
 * the two mean the same.
 */
export const changesBetween = (before, after) => [
	...(before
		? changesToWhole(before, after)
		: [{ type: "added", text: `Created the form ${quoted(after.title)}${forTrucks(after)}` }]),
	...changesToFields(before?.fields ?? [], after.fields),
];
