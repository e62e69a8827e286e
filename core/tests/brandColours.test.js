import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { inkOn, readableShade } from "../company/brandColours.js";
import { forAll } from "./support/properties.js";

// Page, card and inset of each theme. The first is the hardest to read on.
const LIGHT = ["#F0EDE7", "#FFFFFF", "#F7F4EF"];
const DARK = ["#111827", "#060B18", "#0D1424"];

const anyColour = fc
	.tuple(fc.nat(255), fc.nat(255), fc.nat(255))
	.map(channels => `#${Buffer.from(channels).toString("hex")}`);

const channelsOf = hex => [...Buffer.from(hex.slice(1), "hex")];

// WCAG 2's formula, written out so that the library is not its own judge.
function luminance(channels) {
	const [red, green, blue] = channels
		.map(channel => channel / 255)
		.map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
	return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function assertReadable(ink, ground) {
	const [darker, lighter] = [channelsOf(ink), ground].map(luminance).sort((a, b) => a - b);
	const contrast = (lighter + 0.05) / (darker + 0.05);
	assert.ok(contrast >= 4.5, `${ink} on ${ground} has a contrast of ${contrast}`);
}

const under = (fill, ground) =>
	channelsOf(ground).map((channel, index) => channel * 0.92 + channelsOf(fill)[index] * 0.08);

test("a button's ink reads on any company colour", () => {
	forAll(anyColour, colour => assertReadable(inkOn(colour), channelsOf(colour)));
});

test("any company colour has a text shade for each ground, and for its own 8% fill there", () => {
	forAll(anyColour, colour => {
		for (const ground of [...LIGHT, ...DARK]) {
			const shade = readableShade(colour, ground);
			assertReadable(shade, channelsOf(ground));
			assertReadable(shade, under(colour, ground));
			assertReadable(shade, under(shade, ground));
		}
	});
});

test("the shade for a theme's hardest ground reads on its others", () => {
	forAll(anyColour, fc.constantFrom(LIGHT, DARK), (colour, grounds) => {
		const shade = readableShade(colour, grounds[0]);
		for (const ground of grounds) assertReadable(shade, channelsOf(ground));
	});
});

test("a colour that already reads is left alone", () => {
	assert.equal(readableShade("#102a6b", "#FFFFFF"), "#102a6b");
});

test("on a mid-grey ground, where no tint can work, the search still ends in a readable shade", () => {
	for (const ground of ["#777777", "#7a7a7a", "#808080"]) {
		assertReadable(readableShade("#000000", ground), channelsOf(ground));
	}
});
