const round = value => Math.round(value * 10) / 10;

export function circle(x, y, radius) {
	const [left, right, top, bottom] = [x - radius, x + radius, y - radius, y + radius];
	// Four cubic curves with handles this long are a circle to the eye.
	const handle = radius * 0.5523;
	return [
		`M${left} ${y}`,
		`C${left} ${y - handle} ${x - handle} ${top} ${x} ${top}`,
		`C${x + handle} ${top} ${right} ${y - handle} ${right} ${y}`,
		`C${right} ${y + handle} ${x + handle} ${bottom} ${x} ${bottom}`,
		`C${x - handle} ${bottom} ${left} ${y + handle} ${left} ${y}Z`,
	].join("");
}

export const box = (left, top, right, bottom, corner = 2) =>
	[
		`M${left + corner} ${top}`,
		`L${right - corner} ${top}Q${right} ${top} ${right} ${top + corner}`,
		`L${right} ${bottom - corner}Q${right} ${bottom} ${right - corner} ${bottom}`,
		`L${left + corner} ${bottom}Q${left} ${bottom} ${left} ${bottom - corner}`,
		`L${left} ${top + corner}Q${left} ${top} ${left + corner} ${top}Z`,
	].join("");

export const wheel = (x, y, radius) => [
	["tire", circle(x, y, radius)],
	["body", circle(x, y, radius * 0.6)],
	["trim", circle(x, y, radius * 0.2)],
];

const POINT = /(-?[\d.]+) (-?[\d.]+)/g;

const placedPath = (path, place) =>
	path.replace(POINT, (_, a, b) => place(Number(a), Number(b)).map(round).join(" "));

function placedArea([name, ...corners], side, place) {
	const [[x1, y1], [x2, y2]] = [place(...corners.slice(0, 2)), place(...corners.slice(2))];
	return {
		name: name.replace("*", side),
		left: Math.min(x1, x2),
		right: Math.max(x1, x2),
		top: Math.min(y1, y2),
		bottom: Math.max(y1, y2),
	};
}

/**
 * Lays views out on a plan. A view is drawn once, and placed by its `left` and `right` functions.
 * Its `shapes` are `[paint, path]`, with absolute M, L, Q and C commands alone. Its `areas` are
 * `[name, ...two corners]`, where "*" stands for the side; of two that overlap, the first wins.
 */
export const layOut = views => ({
	shapes: views.flatMap(({ shapes, left, right }) =>
		shapes.map(([paint, path]) => ({
			paint,
			path: placedPath(path, left) + placedPath(path, right),
		})),
	),
	areas: views.flatMap(view =>
		view.areas.flatMap(area =>
			["left", "right"].map(side => ({
				...placedArea(area, side, view[side]),
				group: view.group.replace("*", side),
			})),
		),
	),
});
