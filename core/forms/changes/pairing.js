/**
 * Matches two lists by `idOf`. `pairs` follows `after`: each is `{ now, was?, from? }`, where `from`
 * is the place that `was` had in `before`. A draft may repeat an id, and repeats match in order.
 */
export function pairUp(before, after, idOf) {
	const places = new Map();
	before.forEach((item, place) => {
		const id = idOf(item);
		if (places.has(id)) places.get(id).push(place);
		else places.set(id, [place]);
	});
	const matched = new Uint8Array(before.length);
	const pairs = after.map(now => {
		const from = places.get(idOf(now))?.shift();
		if (from === undefined) return { now };
		matched[from] = 1;
		return { now, was: before[from], from };
	});
	return { pairs, removed: before.filter((_, place) => !matched[place]) };
}

export const keptTheirOrder = kept =>
	kept.every(({ from }, index) => index === 0 || kept[index - 1].from < from);

/**
 * The fewest pairs whose moving explains the new order: all but the heaviest run that is still in
 * order. A Fenwick tree holds the heaviest run that ends before each old place.
 */
export function movedAmong(kept, weightOf) {
	if (keptTheirOrder(kept)) return new Set();
	const size = Math.max(...kept.map(({ from }) => from)) + 1;
	const tree = Array(size + 1).fill({ weight: 0 });
	const heavier = (a, b) => (b.weight > a.weight ? b : a);
	function heaviestBefore(place) {
		let run = tree[0];
		for (let at = place; at > 0; at -= at & -at) run = heavier(run, tree[at]);
		return run;
	}
	for (const pair of kept) {
		const rest = heaviestBefore(pair.from);
		const run = { pair, rest, weight: rest.weight + weightOf(pair) };
		for (let at = pair.from + 1; at <= size; at += at & -at) tree[at] = heavier(tree[at], run);
	}
	const moved = new Set(kept);
	for (let run = heaviestBefore(size); run.pair; run = run.rest) moved.delete(run.pair);
	return moved;
}
