import { colord, extend } from "colord";
import contrastPlugin from "colord/plugins/a11y";
import mixPlugin from "colord/plugins/mix";

extend([contrastPlugin, mixPlugin]);

export const DEFAULT_BRAND_COLOUR = "#1A6BFF";

const READABLE = 4.5;

/** White or black: one of them always reaches 4.5:1. */
export const inkOn = fill => (colord(fill).contrast("#FFFFFF") >= READABLE ? "#FFFFFF" : "#000000");

/** The colour, moved towards black or white until it reads on `ground` and on its own tint. */
export function readableShade(colour, ground) {
	const tinted = colord(ground).mix(colour, 0.12);
	const step = colord(ground).isLight() ? -0.02 : 0.02;
	let shade = colord(colour);
	while (Math.min(shade.contrast(tinted), shade.contrast(ground)) < READABLE) {
		shade = shade.lighten(step);
	}
	return shade.toHex();
}

export const translucent = (colour, opacity) => colord(colour).alpha(opacity).toRgbString();
