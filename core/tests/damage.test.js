import assert from "node:assert/strict";
import { createHash } from "node:crypto";
import { test } from "node:test";
import { pinAt } from "../forms/damage/drawing.js";
import { damageReport } from "../forms/damage/marks.js";
import { OUTLINES, areaAt, areasOf, spotAt } from "../forms/damage/outlines.js";
import { marksInDraft } from "../forms/types/damage.js";
import { A_CRACK, A_DENT, DAMAGE_FORM } from "./support/everyField.js";
import { A_PHOTO, readyYard } from "./support/yard.js";

const wordsOf = marks => marks.map(({ tag, words }) => `${tag} ${words}`);

test("a spot reads as the area under it, or the nearest one", () => {
	const spots = {
		"left front door": ["car", 0.15, 0.45],
		"right front door": ["car", 0.85, 0.45],
		"front bumper": ["car", 0.5, 0],
		"right tail light": ["car", 0.62, 0.88],
		bed: ["pickup", 0.5, 0.68],
		"left side door": ["van", 0.2, 0.52],
		"fuel tank, left side": ["motorcycle", 0.45, 0.17],
		"front wheel, right side": ["motorcycle", 0.82, 0.9],
	};
	for (const [name, [view, x, y]] of Object.entries(spots))
		assert.equal(areaAt({ view, x, y }), name);
});

test("every area is in the menu once, and a mark added from there reads as that area", () => {
	for (const [view, { areas }] of Object.entries(OUTLINES)) {
		assert.deepEqual(
			areasOf(view)
				.map(({ spot }) => areaAt(spot))
				.sort(),
			[...new Set(areas.map(({ name }) => name))].sort(),
		);
		for (const { name, spot } of areasOf(view)) assert.equal(areaAt(spot), name);
	}
});

test("a released outline never changes, since signed records point into it", () => {
	const fingerprint = ({ width, height, shapes, areas }) =>
		createHash("sha256")
			.update(JSON.stringify([width, height, shapes, areas]))
			.digest("hex")
			.slice(0, 12);
	const released = {
		car: "4d03ae042fc7",
		pickup: "5f50fcb790f1",
		van: "50de8b5892bd",
		motorcycle: "abf4e56b8301",
	};
	for (const view of Object.keys(released))
		assert.equal(fingerprint(OUTLINES[view]), released[view], view);
});

test("a tap is a fraction of the outline at any size, and never outside it", () => {
	const size = { width: 256, height: 371 };
	assert.deepEqual(spotAt("van", { x: 64, y: 100 }, size), { view: "van", x: 0.25, y: 0.27 });
	assert.deepEqual(spotAt("van", { x: -3, y: 380 }, size), { view: "van", x: 0, y: 1 });
});

test("a tap finds the pin under it, on its own outline alone", () => {
	const near = { ...A_CRACK, x: 0.52 };
	const taps = [near, { ...near, x: 0.56 }, { ...near, view: "van" }];
	assert.deepEqual(
		taps.map(spot => pinAt([A_DENT, A_CRACK], spot)),
		[1, -1, -1],
	);
});

test("earlier marks are lettered and new ones numbered", () => {
	const { earlier, added, none } = damageReport([A_CRACK], {
		earlierDamage: Array(28).fill(A_DENT),
	});
	assert.deepEqual(wordsOf(added), ["1 Crack, windshield"]);
	assert.deepEqual(
		[0, 25, 26, 27].map(at => earlier[at].tag),
		["A", "Z", "AA", "AB"],
	);
	assert.deepEqual([none, damageReport([], {}).none], ["No other damage", "No damage"]);
});

test("marks on two outlines say which, and an unknown view is listed with no drawing", () => {
	const marks = ["car", "van", "constructor"].map(view => ({ ...A_DENT, view }));
	const { views, added } = damageReport(marks, {});
	assert.deepEqual(views, ["car", "van"]);
	assert.deepEqual(wordsOf(added), [
		"1 Dent, left front door (car)",
		"2 Dent, left side door (van)",
		"3 Dent, constructor",
	]);
});

test("a draft's answer of another shape is no marks, and a long note hides none", () => {
	for (const answer of [undefined, null, "Dent", 4, ["Winch"], [null], { result: "pass" }])
		assert.deepEqual(marksInDraft(answer), []);
	const marks = [{ ...A_DENT, note: "long ".repeat(200) }];
	assert.equal(marksInDraft(marks), marks);
});

test("the pickup's marks reach the job's later diagrams, whoever drives it by then", () => {
	const yard = readyYard();
	const form = yard.publish(DAMAGE_FORM);
	const job = yard.jobAt("on_scene");
	const pickup = yard.sign(job, {
		...form,
		answers: { damage: [{ ...A_DENT, photos: [A_PHOTO] }] },
	});
	assert.equal(pickup.facts.earlierDamage, undefined);
	assert.equal(yard.sign(job).facts.earlierDamage, undefined, "a consent has no diagram");

	const relief = yard.hire("driver");
	yard.assign(job, relief);
	const body = yard.formBody(job, { ...form, answers: { damage: [A_CRACK] } });
	assert.deepEqual(yard.write(relief, "submitForm", body).facts.earlierDamage, [A_DENT]);

	const another = yard.sign(yard.jobAt("on_scene"), { ...form, answers: { damage: [] } });
	assert.equal(another.facts.earlierDamage, undefined);
});
