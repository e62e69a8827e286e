import { OUTLINES } from "./outlines.js";

export const PIN_RADIUS = 11;

const lettering = (text, x, y, fill) => ({
	tag: "text",
	text,
	attributes: { x, y, fill, fontSize: 12, textAnchor: "middle" },
});

/** A new mark is a solid disc and an earlier one a dashed square, so that they differ in grey too. */
export function drawPin({ tag, earlier }, x, y, colours) {
	if (earlier) {
		const half = PIN_RADIUS - 2;
		const square = { x: x - half, y: y - half, width: 2 * half, height: 2 * half };
		const look = { fill: colours.body, stroke: colours.line, strokeDasharray: "3 2" };
		return [
			{ tag: "rect", attributes: { ...square, ...look, strokeWidth: 1.5 } },
			lettering(tag, x, y + 4.3, colours.line),
		];
	}
	const look = { fill: colours.mark, stroke: colours.body, strokeWidth: 1.5 };
	return [
		{ tag: "circle", attributes: { cx: x, cy: y, r: PIN_RADIUS, ...look } },
		lettering(tag, x, y + 4.3, colours.body),
	];
}

/** The index of the mark whose pin is uppermost at a spot, or -1. */
export function pinAt(marks, { view, x, y }) {
	const { width, height } = OUTLINES[view];
	const distanceTo = mark => Math.hypot((mark.x - x) * width, (mark.y - y) * height);
	return marks.findLastIndex(mark => mark.view === view && distanceTo(mark) <= PIN_RADIUS);
}

/**
 * An outline with a report's marks, as SVG elements `{ tag, attributes, text? }` for the app and
 * the documents alike. `colours` are `{ body, glass, trim, tire, line, mark }`.
 */
export function drawDiagram(view, { earlier, added }, colours) {
	const { name, width, height, shapes, labels } = OUTLINES[view];
	const marks = [...earlier, ...added].filter(mark => mark.view === view);
	const pen = { stroke: colours.line, strokeWidth: 1, strokeLinejoin: "round" };
	// A mark at the very edge still shows its whole pin.
	const within = (share, size) => Math.min(size - PIN_RADIUS, Math.max(PIN_RADIUS, share * size));
	return {
		label: `${name} outline with ${marks.length} ${marks.length === 1 ? "mark" : "marks"}`,
		width,
		height,
		elements: [
			...shapes.map(({ paint, path }) => ({
				tag: "path",
				attributes: { d: path, fill: paint === "line" ? "none" : colours[paint], ...pen },
			})),
			...labels.map(({ text, x, y }) => lettering(text, x, y, colours.line)),
			...marks.flatMap(mark =>
				drawPin(mark, within(mark.x, width), within(mark.y, height), colours),
			),
		],
	};
}
