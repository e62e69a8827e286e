import { dequal } from "dequal";
import { nameOfField } from "./fieldTypes.js";

// The server trims what it stores, and a manager's own copy may end in the space just typed.
const trimmed = value => (typeof value === "string" ? value.trim() : value);
const same = (a, b) => a === b || dequal(trimmed(a), trimmed(b));

const namesIn = (...objects) => [...new Set(objects.flatMap(Object.keys))];

const sameField = (a, b) =>
	a === b || Boolean(a && b && namesIn(a, b).every(name => same(a[name], b[name])));

/** Whichever side changed a value. If both did, differently, `onClash` decides. */
function pick({ base, mine, theirs }, isSame, onClash) {
	if (isSame(base, theirs) || isSame(mine, theirs)) return mine;
	return isSame(base, mine) ? theirs : onClash();
}

const partOf = (sides, read) => ({
	base: read(sides.base),
	mine: read(sides.mine),
	theirs: read(sides.theirs),
});

function mergeField(sides, clash) {
	const { base, mine, theirs } = sides;
	const what = `“${nameOfField(mine ?? theirs)}”`;
	return pick(sides, sameField, () => {
		// Settings of different types, or of a field that is gone, cannot be mixed.
		if (!base || !mine || !theirs || mine.type !== theirs.type) return clash(what, sides);
		const settings = namesIn(mine, theirs).map(name => {
			const values = partOf(sides, field => field[name]);
			return [name, pick(values, same, () => clash(what, values))];
		});
		return Object.fromEntries(settings.filter(([, value]) => value !== undefined));
	});
}

/** One side's order, with each key that only the other has placed after its neighbour there. */
function mergeOrder(keys, clash) {
	const [inBase, inMine, inTheirs] = [keys.base, keys.mine, keys.theirs].map(list => new Set(list));
	const shared = partOf(keys, list =>
		list.filter(key => inBase.has(key) && inMine.has(key) && inTheirs.has(key)),
	);
	const mineLeads =
		pick(shared, same, () => clash("The order of the fields", shared)) === shared.mine;
	const [order, other] = mineLeads ? [[...keys.mine], keys.theirs] : [[...keys.theirs], keys.mine];
	const placed = new Set(order);
	for (const [index, key] of other.entries()) {
		if (!placed.has(key)) order.splice(order.indexOf(other[index - 1]) + 1, 0, key);
	}
	return order;
}

/**
 * Joins two managers' edits of one draft, `{ base, mine, theirs }`, setting by setting.
 * `clashes` names what both changed differently; there, `merged` follows the `prefer`red side.
 */
export function mergeDrafts(sides, prefer = "mine") {
	const clashes = new Set();
	function clash(what, values) {
		clashes.add(what);
		return values[prefer];
	}
	function setting(name, what) {
		const values = partOf(sides, definition => definition[name]);
		return pick(values, same, () => clash(what, values));
	}

	const byKey = partOf(sides, ({ fields }) => new Map(fields.map(field => [field.key, field])));
	const fieldOf = key => partOf(byKey, fields => fields.get(key));
	const order = mergeOrder(
		partOf(byKey, fields => [...fields.keys()]),
		clash,
	);
	const merged = {
		kind: setting("kind", "The kind of form"),
		title: setting("title", "The title"),
		fields: order.map(key => mergeField(fieldOf(key), clash)).filter(Boolean),
		authorities: setting("authorities", "Who may stand in for the owner"),
		truckTypes: setting("truckTypes", "The trucks that it is for"),
	};
	return { merged, clashes: [...clashes] };
}
