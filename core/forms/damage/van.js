import { box, wheel } from "./geometry.js";
import { unfolded } from "./unfolded.js";

const side = {
	shapes: [
		[
			"body",
			"M5 73Q0 72 0 64L1 50Q2 42 12 39L34 32L60 6Q65 1 80 0L250 0Q257 0 258 8L260 66Q260 73 254 73L227 74C228 43 184 43 185 74L66 74C67 43 23 43 24 74Z",
		],
		["glass", "M48 35L69 11L98 10L98 32Z"],
		["line", "M44 38L45 47Q66 49 71 68L172 68L172 6L104 6L104 68M172 37L236 37"],
		["line", box(111, 11, 165, 31, 3) + box(180, 11, 248, 31, 3)],
		["line", "M1 57L26 57M226 60L260 60"],
		["trim", box(88, 39, 100, 42, 1.5) + box(108, 39, 120, 42, 1.5)],
		["trim", box(51, 25, 60, 38, 3) + box(252, 34, 259, 55, 1)],
		["glass", "M2 49Q4 43 13 42L25 39Q22 49 2 49Z"],
		...wheel(45, 68, 16),
		...wheel(206, 68, 16),
	],
	areas: [
		["* front wheel", 27, 51, 63, 84],
		["* rear wheel", 188, 51, 224, 84],
		["* mirror", 48, 23, 63, 39],
		["* headlight", 0, 38, 24, 53],
		["* tail light", 249, 32, 260, 58],
		["front bumper, * corner", 0, 53, 27, 76],
		["rear bumper, * corner", 224, 58, 260, 76],
		["* front fender", 24, 30, 46, 51],
		["* front window", 46, 0, 104, 34],
		["* rocker panel", 63, 68, 188, 78],
		["* front door", 46, 34, 104, 68],
		["* side door", 104, 0, 172, 68],
		["* rear panel", 172, 0, 260, 68],
	],
};

const top = {
	shapes: [
		["trim", box(52, 48, 59, 60, 2)],
		["body", "M0 0Q0 24 5 36Q11 50 34 51L252 51Q260 51 260 43L260 0"],
		["glass", "M30 0Q30 26 41 45L68 39Q62 20 62 0"],
		["glass", "M53 47L72 43L98 43L98 47Z"],
		["line", "M7 0Q7 18 11 29L36 40M104 44L254 44L254 0"],
		["line", box(88, 6, 242, 12, 3) + box(88, 24, 242, 30, 3)],
		["glass", "M6 32Q11 45 27 47Q18 38 6 32Z"],
	],
	areas: [
		["* mirror", 49, 49, 63, 61],
		["* headlight", 4, 33, 24, 50],
		["* front window", 60, 43, 100, 52],
		["hood", 0, -51, 32, 51],
		["windshield", 32, -51, 65, 51],
		["front of the roof", 65, -51, 160, 51],
		["rear of the roof", 160, -51, 260, 51],
	],
};

const end = [
	["tire", box(33, 58, 47, 76, 3)],
	["trim", box(48, 20, 58, 33, 3)],
	["body", "M0 0L34 0Q43 1 44 9L50 38L50 64Q50 69 45 69L0 69"],
	["line", "M0 57L50 57"],
];

const front = {
	shapes: [
		...end,
		["glass", "M0 8L35 8Q38 8 39 12L43 32L0 32"],
		["trim", "M0 43L24 43L20 54L0 54M0 61L26 61L26 65L0 65"],
		["glass", "M29 43L47 38L47 49L26 52Z"],
	],
	areas: [
		["* mirror", 48, 18, 60, 33],
		["* headlight", 25, 37, 51, 56],
		["grille", -25, 42, 25, 56],
		["front bumper", -51, 56, 51, 76],
		["windshield", -48, 0, 48, 33],
		["hood", -51, 33, 51, 42],
	],
};

const rear = {
	shapes: [
		...end,
		["line", "M0 57L0 4L35 4Q39 5 39 10L41 57"],
		["glass", box(5, 9, 34, 28, 3)],
		["trim", box(43, 35, 49, 54, 1) + box(3, 36, 12, 39, 1.5)],
	],
	areas: [
		["* mirror", 48, 18, 60, 33],
		["* tail light", 40, 32, 51, 57],
		["rear bumper", -51, 57, 51, 76],
		["* back window", 0, 0, 46, 30],
		["* back door", 0, 30, 40, 57],
	],
};

export const van = { name: "Van", ...unfolded({ side, top, front, rear }) };
