import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { LIMITS } from "../limits.js";
import { pathOfSignature } from "../signatures/drawing.js";
import { boundsOf, fitToPad, hasInk, signatureSchema, strokesOnPad } from "../signatures/ink.js";
import { parseOrRefuse } from "../values/schemas.js";
import { AN_X } from "./support/company.js";
import { forAll } from "./support/properties.js";
import { refusalOf } from "./support/refusals.js";

/** Each stroke is written "x,y x,y". */
const drawn = (...strokes) => ({
	...AN_X,
	strokes: strokes.map(stroke =>
		stroke.split(" ").map((point, ms) => [...point.split(",").map(Number), ms]),
	),
});
const messageFor = signature => refusalOf(() => parseOrRefuse(signatureSchema, signature)).message;

const NOT_SIGNATURES = {
	"an empty pad": drawn(),
	"one tap": drawn("50,50"),
	"three far-apart taps": drawn("10,10", "150,140", "290,10"),
	"a wiggle 3 points wide": drawn("50,50 53,51 50,52 53,53 ".repeat(50).trim()),
	"a line that is off the pad": drawn("295,50 400,50 500,90"),
	"a short dash and a far tap": drawn("10,10 25,10", "290,140"),
	"no signature at all": undefined,
	"an image with no strokes": { signerName: "Sample", imageUrl: `/media/${"a".repeat(64)}` },
};

for (const [name, signature] of Object.entries(NOT_SIGNATURES)) {
	test(`${name} gets "Signature required"`, () => {
		assert.equal(messageFor(signature), "Signature required");
	});
}

test("an X 40 points wide passes, and so do short initials", () => {
	for (const signature of [AN_X, drawn("20,20 20,36 14,38", "34,38 34,20 44,29 34,38")]) {
		assert.deepEqual(parseOrRefuse(signatureSchema, signature), signature);
	}
});

test("the limits are inclusive: strokes of 10 that span 30", () => {
	assert.equal(hasInk(drawn("0,0 10,0", "20,0 30,0")), true);
	assert.equal(hasInk(drawn("0,0 10,0", "19.9,0 29.9,0")), false);
	assert.equal(hasInk(drawn("0,0 9.9,0", "20,0 30,0")), false);
});

test("a name of three spaces is refused", () => {
	assert.equal(messageFor({ ...AN_X, signerName: "   " }), "Enter the signer's name.");
});

test("a signature may have 20,000 points and no more", () => {
	const ofLength = length => ({
		...AN_X,
		strokes: [Array.from({ length }, (_, n) => [n % 300, 9, n])],
	});
	assert.equal(signatureSchema.safeParse(ofLength(LIMITS.signaturePoints)).success, true);
	assert.match(messageFor(ofLength(LIMITS.signaturePoints + 1)), /up to 20,000 points/);
});

test("ink that fits the new pad stays where it is", () => {
	const pad = { width: 700, height: 100 };
	assert.deepEqual(fitToPad(AN_X, pad), { ...pad, strokes: AN_X.strokes });
	assert.deepEqual(fitToPad(drawn(), pad), { ...pad, strokes: [] });
});

test("an X at the far end of a wide pad is still a signature after rotating", () => {
	const wide = { ...drawn("740,20 780,60", "780,20 740,60"), width: 800 };
	const upright = fitToPad(wide, { width: 300, height: 150 });
	assert.deepEqual(upright.strokes, drawn("260,20 300,60", "300,20 260,60").strokes);
	assert.equal(hasInk(upright), true);
});

test("a larger pad does not reveal what was drawn off the old one", () => {
	assert.equal(hasInk(fitToPad(drawn("295,50 400,50"), { width: 800, height: 300 })), false);
});

test("a pad that is laid out with no size loses no ink", () => {
	assert.deepEqual(fitToPad(AN_X, { width: 300, height: 0 }), AN_X);
});

test("on any new pad every point is kept, in proportion, and shrunk only if it must be", () => {
	const point = fc.tuple(fc.nat(800), fc.nat(400), fc.nat());
	const strokes = fc.array(fc.array(point, { minLength: 1 }), { minLength: 1 });
	const side = fc.integer({ min: 100, max: 3000 }).map(thirds => thirds / 3);
	const sizeOf = points => {
		const { left, top, right, bottom } = boundsOf(points.flat());
		return [right - left, bottom - top];
	};
	forAll(strokes, side, side, (ink, width, height) => {
		const kept = strokesOnPad(
			fitToPad({ width: 800, height: 400, strokes: ink }, { width, height }),
		);
		const timesOf = list => list.map(stroke => stroke.map(([, , ms]) => ms));
		assert.deepEqual(timesOf(kept), timesOf(ink));
		const before = sizeOf(ink);
		const scale = Math.min(1, width / before[0], height / before[1]);
		sizeOf(kept).forEach((size, axis) => assert.ok(Math.abs(size - before[axis] * scale) < 0.2));
	});
});

test("the drawn path has a piece for each stroke, a tap included", () => {
	assert.equal(pathOfSignature(drawn("0,0 10,10 20,0", "5,5")), "M0 0Q10 10 15 5L20 0M5 5L5 5");
});
