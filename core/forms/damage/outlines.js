import { lookUp } from "../../records/collections.js";
import { car } from "./car.js";
import { motorcycle } from "./motorcycle.js";
import { pickup } from "./pickup.js";
import { van } from "./van.js";

/**
 * What a mark's `view` can name. Records are kept for 7 years and hold only fractions of an
 * outline, so its geometry and its areas never change once released: add a new view instead.
 */
export const OUTLINES = { car, pickup, van, motorcycle };

export const outlineOf = view => lookUp(OUTLINES, view);

const distanceTo = ({ left, top, right, bottom }, x, y) =>
	Math.hypot(Math.max(left - x, 0, x - right), Math.max(top - y, 0, y - bottom));

/** The name of the area under a spot, or of the nearest one. An unknown view has none. */
export function areaAt({ view, x, y }) {
	const outline = outlineOf(view);
	if (!outline) return undefined;
	const distances = outline.areas.map(area =>
		distanceTo(area, x * outline.width, y * outline.height),
	);
	return outline.areas[distances.indexOf(Math.min(...distances))].name;
}

const fraction = value => Math.round(Math.min(1, Math.max(0, value)) * 1000) / 1000;

/** Where a mark goes, for a point on an outline that is shown at this size. */
export const spotAt = (view, { x, y }, { width, height }) => ({
	view,
	x: fraction(x / width),
	y: fraction(y / height),
});

/** Each area once, as `{ name, group, spot }`, for marking without a pointer. */
export function areasOf(view) {
	const outline = OUTLINES[view];
	const sizeOf = ({ left, top, right, bottom }) => (right - left) * (bottom - top);
	const largest = name =>
		outline.areas.filter(area => area.name === name).sort((a, b) => sizeOf(b) - sizeOf(a))[0];
	return outline.areas
		.filter(area => area === largest(area.name))
		.map(({ name, group, left, top, right, bottom }) => ({
			name,
			group,
			spot: spotAt(view, { x: (left + right) / 2, y: (top + bottom) / 2 }, outline),
		}));
}
