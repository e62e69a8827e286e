import { box, wheel } from "./geometry.js";
import { unfolded } from "./unfolded.js";

const side = {
	shapes: [
		[
			"body",
			"M6 70Q0 68 0 58L1 48Q3 40 18 37Q44 31 70 30Q92 10 110 6Q142 1 176 6Q196 12 218 28L250 32Q257 33 258 42L260 56Q260 68 252 70L226 71C228 38 178 38 180 72L74 72C76 38 26 38 28 71Z",
		],
		["glass", "M82 32Q98 14 113 11Q126 9 138 9L136 31Z"],
		["glass", "M143 9Q160 9 174 11Q189 16 202 29L142 31Z"],
		["line", "M78 33Q76 50 81 65L172 65Q176 46 194 39L197 30M139 32L137 65"],
		["line", "M1 54L29 55M225 54L259 52"],
		["trim", box(122, 37, 133, 40, 1.5) + box(173, 36, 184, 39, 1.5)],
		["trim", "M84 34L86 27Q94 24 95 29L94 34Z"],
		["glass", "M2 47Q5 41 14 40L27 39Q22 47 2 47Z"],
		["trim", "M257 37L237 37Q240 45 258 45Z"],
		...wheel(51, 66, 18),
		...wheel(203, 66, 18),
	],
	areas: [
		["* front wheel", 32, 48, 70, 84],
		["* rear wheel", 184, 48, 222, 84],
		["* mirror", 82, 24, 97, 35],
		["* headlight", 0, 36, 27, 50],
		["* tail light", 237, 33, 260, 48],
		["front bumper, * corner", 0, 50, 32, 74],
		["rear bumper, * corner", 222, 50, 260, 74],
		["* front fender", 27, 28, 78, 48],
		["* front window", 78, 4, 140, 32],
		["* rear window", 140, 4, 202, 31],
		["* rocker panel", 70, 65, 184, 76],
		["* front door", 78, 32, 138, 65],
		["* rear door", 138, 31, 190, 65],
		["* quarter panel", 190, 20, 237, 50],
	],
};

const top = {
	shapes: [
		["trim", "M88 47L91 58Q97 59 97 55L96 47Z"],
		["body", "M0 0Q0 24 6 36Q12 49 40 50L222 50Q250 49 255 36Q260 22 260 0"],
		["glass", "M68 0Q68 26 79 43L108 35Q103 18 103 0"],
		["glass", "M184 0Q184 18 181 33L210 39Q218 22 218 0"],
		["glass", "M90 46L112 39L138 39L138 46ZM143 39L178 38L200 44L143 46Z"],
		["line", "M8 0Q8 18 12 28Q40 40 76 42M20 14L62 21M214 39L248 35Q253 20 253 0"],
		["glass", "M6 31Q11 45 28 47Q18 38 6 31Z"],
	],
	areas: [
		["* mirror", 86, 48, 99, 60],
		["* headlight", 4, 33, 24, 50],
		["* front fender", 24, 41, 78, 51],
		["* front window", 92, 39, 140, 51],
		["* rear window", 140, 39, 196, 51],
		["* quarter panel", 208, 40, 250, 51],
		["hood", 0, -50, 70, 50],
		["windshield", 70, -50, 105, 50],
		["roof", 105, -50, 183, 50],
		["back window", 183, -50, 216, 50],
		["trunk lid", 216, -50, 260, 50],
	],
};

const end = [
	["tire", box(34, 54, 49, 76, 3)],
	["trim", box(46, 22, 58, 29, 3)],
	["body", "M0 3Q22 3 31 6Q37 12 43 27Q51 32 51 42L51 60Q51 67 44 67L0 67"],
	["glass", "M0 7Q20 7 29 9Q34 15 38 26L0 26"],
	["line", "M0 49L51 49"],
];

const front = {
	shapes: [
		...end,
		["trim", "M0 38L21 38L18 46L0 46M0 56L26 56L30 63L0 63"],
		["glass", "M26 38L47 35Q49 43 44 45L24 45Z"],
	],
	areas: [
		["* mirror", 46, 20, 60, 30],
		["* headlight", 23, 33, 52, 48],
		["grille", -23, 35, 23, 49],
		["front bumper", -52, 49, 52, 76],
		["windshield", -44, 0, 44, 27],
		["hood", -52, 27, 52, 35],
	],
};

const rear = {
	shapes: [
		...end,
		["trim", "M25 35L49 35L50 43L29 43Z"],
		["line", "M0 36L12 36L12 45L0 45M0 61L38 61"],
	],
	areas: [
		["* mirror", 46, 20, 60, 30],
		["* tail light", 24, 32, 52, 47],
		["rear bumper", -52, 49, 52, 76],
		["back window", -44, 0, 44, 27],
		["trunk lid", -52, 27, 52, 49],
	],
};

export const car = { name: "Car", ...unfolded({ side, top, front, rear }) };
