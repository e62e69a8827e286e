import { z } from "zod";
import { LIMITS } from "../limits.js";
import { fileUrl } from "../records/files.js";
import { looseText, requiredText } from "../values/schemas.js";

export const SIGNATURE_REQUIRED = "Signature required";
export const CAPACITY_LABELS = { owner: "Owner", driver: "Was driving", agent: "Agent" };

const SHORTEST_STROKE = 10;
const SMALLEST_SIGNATURE = 30;

export function boundsOf(points) {
	const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
	for (const [x, y] of points) {
		bounds.left = Math.min(bounds.left, x);
		bounds.right = Math.max(bounds.right, x);
		bounds.top = Math.min(bounds.top, y);
		bounds.bottom = Math.max(bounds.bottom, y);
	}
	return bounds;
}

function diagonalOf(points) {
	if (points.length === 0) return 0;
	const { left, top, right, bottom } = boundsOf(points);
	return Math.hypot(right - left, bottom - top);
}

export const strokesOnPad = ({ width, height, strokes }) =>
	strokes
		.map(stroke => stroke.filter(([x, y]) => x >= 0 && y >= 0 && x <= width && y <= height))
		.filter(stroke => stroke.length > 0);

/** Taps and tiny wiggles are not a signature; short initials and an X are. */
export function hasInk(drawing) {
	const marks = strokesOnPad(drawing).filter(stroke => diagonalOf(stroke) >= SHORTEST_STROKE);
	return diagonalOf(marks.flat()) >= SMALLEST_SIGNATURE;
}

/**
 * The visible ink on a pad of another size. It is moved before it is shrunk, since shrinking can
 * leave too little to count as a signature. A pad that has no size yet changes nothing.
 */
export function fitToPad(drawing, { width, height }) {
	if (!(width > 0 && height > 0)) return drawing;
	const strokes = strokesOnPad(drawing);
	const { left, top, right, bottom } = boundsOf(strokes.flat());
	if (right <= width && bottom <= height) return { width, height, strokes };

	const scale = Math.min(1, width / (right - left), height / (bottom - top));
	const placeWithin = (side, farthest) => value => {
		const placed = value * scale - Math.max(0, farthest * scale - side);
		return Math.min(side, Math.max(0, Math.round(placed * 10) / 10));
	};
	const [placeX, placeY] = [placeWithin(width, right), placeWithin(height, bottom)];
	const fitted = strokes.map(stroke => stroke.map(([x, y, ms]) => [placeX(x), placeY(y), ms]));
	return { width, height, strokes: fitted };
}

const required = { error: SIGNATURE_REQUIRED };
const padSide = z.number(required).positive(required).max(10_000);

const drawingSchema = z
	.looseObject(
		{
			width: padSide,
			height: padSide,
			strokes: z.array(z.array(z.tuple([z.number(), z.number(), z.number()])), required),
		},
		required,
	)
	.refine(({ strokes }) => strokes.flat().length <= LIMITS.signaturePoints, {
		error: `A signature can have up to ${LIMITS.signaturePoints.toLocaleString("en-US")} points.`,
		abort: true,
	})
	.refine(hasInk, required);

export const signatureSchema = drawingSchema.pipe(
	z.object({
		signerName: requiredText("the signer's name"),
		capacity: looseText("the signer's capacity").optional(),
		width: z.number(),
		height: z.number(),
		strokes: z.any(),
		imageUrl: fileUrl.optional(),
	}),
);

export const filesInSignature = signature => (signature.imageUrl ? [signature.imageUrl] : []);
