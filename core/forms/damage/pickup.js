import { box, wheel } from "./geometry.js";
import { unfolded } from "./unfolded.js";

const side = {
	shapes: [
		[
			"body",
			"M3 65L2 36Q2 30 12 29L62 26L82 5Q85 2 92 2L158 2Q165 2 166 8L168 27L257 27L258 64L231 66C232 35 183 35 184 68L68 68C69 35 20 35 21 67Z",
		],
		["glass", "M72 28L88 8L120 7L120 28Z"],
		["glass", "M127 7L156 7Q159 7 159 11L161 28L127 28Z"],
		["line", "M70 29L72 62L163 62L164 29M123 29L123 62M168 27L168 68M168 32L257 32"],
		["trim", box(107, 34, 119, 37, 1.5) + box(148, 34, 160, 37, 1.5)],
		["trim", box(75, 19, 85, 31, 3)],
		["glass", "M2 35L18 34L15 43L2 43Z"],
		["trim", box(250, 34, 258, 49, 1) + box(0, 53, 19, 66, 3) + box(236, 56, 260, 65, 3)],
		...wheel(44.5, 65, 19),
		...wheel(207.5, 65, 19),
	],
	areas: [
		["* front wheel", 24, 46, 65, 84],
		["* rear wheel", 187, 46, 228, 84],
		["* mirror", 73, 17, 88, 32],
		["* headlight", 0, 28, 19, 48],
		["* tail light", 247, 28, 260, 52],
		["front bumper, * corner", 0, 48, 24, 70],
		["rear bumper, * corner", 228, 52, 260, 70],
		["* front fender", 19, 24, 70, 46],
		["* front window", 70, 0, 123, 29],
		["* rear window", 123, 0, 167, 29],
		["* rocker panel", 65, 62, 168, 74],
		["* front door", 70, 29, 123, 62],
		["* rear door", 123, 29, 168, 62],
		["* bed side", 168, 24, 247, 46],
	],
};

const top = {
	shapes: [
		["trim", box(76, 48, 83, 60, 2)],
		["body", "M0 0L1 32Q3 50 22 51L166 51L166 0"],
		["body", "M168 0L168 51L254 51Q259 51 259 46L259 0"],
		["glass", "M60 0Q60 26 67 45L89 39Q85 20 85 0"],
		["glass", "M157 0L157 35L163 38L163 0"],
		["glass", "M78 47L93 42L120 42L120 47ZM127 42L156 42L159 47L127 47Z"],
		["line", "M7 0L8 33L64 43M16 16L55 20"],
		["trim", "M173 0L173 44L253 44L253 0"],
		["line", `M179 6L247 6M179 18L247 18M179 29L247 29${box(192, 34, 223, 44, 4)}`],
	],
	areas: [
		["* mirror", 73, 49, 87, 61],
		["* front fender", 16, 41, 66, 52],
		["* front window", 84, 41, 123, 52],
		["* rear window", 123, 41, 160, 52],
		["hood", 0, -51, 62, 51],
		["windshield", 62, -51, 87, 51],
		["roof", 87, -51, 156, 51],
		["back window", 156, -51, 167, 51],
		["bed", 167, -51, 260, 51],
	],
};

const end = [
	["tire", box(33, 54, 50, 76, 3)],
	["trim", box(48, 14, 60, 25, 3)],
	["body", "M0 1L32 1Q38 2 40 8L45 24Q51 26 51 33L51 56L0 56"],
	["glass", "M0 5L31 5Q35 6 36 10L40 22L0 22"],
	["body", "M0 53L53 53L53 61Q53 65 48 65L0 65"],
];

const front = {
	shapes: [
		...end,
		["trim", "M0 31L29 31L27 50L0 50"],
		["line", "M0 37L28 37M0 44L27 44"],
		["glass", box(33, 32, 49, 43, 2)],
	],
	areas: [
		["* mirror", 47, 12, 62, 25],
		["* headlight", 31, 29, 53, 52],
		["grille", -31, 30, 31, 52],
		["front bumper", -53, 52, 53, 76],
		["windshield", -46, 0, 46, 23],
		["hood", -53, 23, 53, 30],
	],
};

const rear = {
	shapes: [
		...end,
		["line", "M0 27L40 27L40 53M0 56L11 56L11 62L0 62"],
		["trim", `M0 32L9 32L9 36L0 36${box(43, 31, 50, 47, 1)}`],
	],
	areas: [
		["* mirror", 47, 12, 62, 25],
		["* tail light", 40, 26, 53, 52],
		["rear bumper", -53, 52, 53, 76],
		["back window", -46, 0, 46, 25],
		["tailgate", -40, 25, 40, 52],
	],
};

export const pickup = { name: "Pickup truck", ...unfolded({ side, top, front, rear }) };
