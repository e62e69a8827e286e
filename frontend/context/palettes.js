import {
	DEFAULT_BRAND_COLOUR,
	inkOn,
	readableShade,
	translucent,
} from "@towing/core/company/brandColours";
import { DOCUMENT_INK } from "@towing/core/documents/styles";

const PALETTES = {
	light: {
		page: "#F0EDE7",
		card: "#FFFFFF",
		inset: "#F7F4EF",
		edge: "#E2DDD6",
		text: "#1B1916",
		quiet: "#6D6359",
		brand: "#1259DB",
		good: "#0B7B56",
		waiting: "#8F5600",
		bad: "#B9251C",
		shadow: "0 2px 8px rgba(92,74,58,0.08)",
		scrim: "rgba(27,25,22,0.5)",
	},
	dark: {
		page: "#060B18",
		card: "#0D1424",
		inset: "#111827",
		edge: "rgba(255,255,255,0.07)",
		text: "#FFFFFF",
		quiet: "#8A9AB5",
		brand: "#60A5FA",
		good: "#34D399",
		waiting: "#F59E0B",
		bad: "#F87171",
		shadow: "0 2px 8px rgba(0,0,0,0.25)",
		scrim: "rgba(0,0,0,0.7)",
	},
};

/** Signatures and documents are dark ink on white in both themes. */
export const PAPER = {
	ground: "#FFFFFF",
	ink: DOCUMENT_INK,
	quiet: PALETTES.light.quiet,
	bad: PALETTES.light.bad,
};

/** A meaning: its ink for text, a tint and an edge for surfaces, and a solid with its own ink. */
const toneOf = (ink, solid = ink) => ({
	ink,
	fill: translucent(solid, 0.08),
	edge: translucent(solid, 0.2),
	solid,
	onSolid: inkOn(solid),
});

export function lookFor(scheme, brandColour = DEFAULT_BRAND_COLOUR) {
	const colours = PALETTES[scheme];
	const hardestGround = scheme === "light" ? colours.page : colours.inset;
	const brandInk =
		brandColour === DEFAULT_BRAND_COLOUR
			? colours.brand
			: readableShade(brandColour, hardestGround);
	return {
		scheme,
		colours,
		tones: {
			text: toneOf(colours.text),
			quiet: toneOf(colours.quiet),
			brand: toneOf(brandInk, brandColour),
			good: toneOf(colours.good),
			waiting: toneOf(colours.waiting),
			bad: toneOf(colours.bad),
		},
	};
}
