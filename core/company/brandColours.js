import { colord, extend } from "colord";
import contrastPlugin from "colord/plugins/a11y";
import mixPlugin from "colord/plugins/mix";

extend([contrastPlugin, mixPlugin]);

export const DEFAULT_BRAND_COLOUR = "#1A6BFF";

const READABLE = 4.5;
const LIGHTNESS_STEP = 0.02;
// Stronger than the 8% fill behind tinted text, to leave a margin.
const TINT_STRENGTH = 0.12;

/** White or black: one of them always reaches 4.5:1. */
export const inkOn = fill => (colord(fill).contrast("#FFFFFF") >= READABLE ? "#FFFFFF" : "#000000");

/** The colour, moved towards black or white until it reads on `ground` and on its own tint. */
export function readableShade(colour, ground) {
	const limit = inkOn(ground);
	const direction = colord(limit).isLight() ? 1 : -1;
	for (let moved = 0; moved < 1; moved += LIGHTNESS_STEP) {
		// Judged as the hex that is shown, since rounding can cost the last hundredth of contrast.
		const shade = colord(colour)
			.lighten(direction * moved)
			.toHex();
		const tints = [colour, shade].map(tint => colord(ground).mix(tint, TINT_STRENGTH));
		if ([ground, ...tints].every(under => colord(shade).contrast(under) >= READABLE)) return shade;
	}
	return limit;
}

export const translucent = (colour, opacity) => colord(colour).alpha(opacity).toRgbString();
