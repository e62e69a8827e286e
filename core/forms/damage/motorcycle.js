import { box, circle, layOut } from "./geometry.js";

const spokedWheel = x => [
	["tire", circle(x, 132, 46)],
	["body", circle(x, 132, 35)],
	["line", circle(x, 132, 31)],
	["line", `M${x} 101L${x} 163M${x - 27} 116.5L${x + 27} 147.5M${x - 27} 147.5L${x + 27} 116.5`],
	["body", circle(x, 132, 15)],
];

// From the front wheel (0 to 300), and down from the mirror (0 to 178).
const side = {
	shapes: [
		...spokedWheel(48),
		...spokedWheel(250),
		["body", "M14 93Q44 68 78 88Q97 103 100 126L95 126Q90 104 75 93Q46 75 17 97Z"],
		["body", "M206 92Q248 62 292 92L295 100Q250 70 212 98Z"],
		["body", "M170 124L251 127Q257 132 251 137L170 138Z"],
		["body", "M93 56L99 53L120 136L178 136L200 76L207 78L183 143L114 143Z"],
		["trim", box(120, 84, 160, 114, 4)],
		["line", "M120 91L160 91M120 98L160 98M120 105L160 105"],
		["body", box(118, 112, 180, 148, 12)],
		["trim", circle(156, 130, 11)],
		["body", "M166 78L214 78L198 108L170 108Z"],
		[
			"body",
			"M120 98Q104 102 106 128Q108 156 134 157L196 157L196 151L134 151Q114 150 112 128Q111 107 120 104Z",
		],
		["body", "M190 149L272 133Q279 140 275 148L192 160Z"],
		["body", "M98 58Q112 40 140 44Q162 48 174 66L172 80L112 82Q100 76 98 58Z"],
		["line", "M112 62Q136 56 158 68"],
		["tire", "M170 63Q196 70 216 60L258 56Q268 58 266 72L214 79L172 79Z"],
		["trim", box(266, 62, 280, 73, 3)],
		["body", "M44 130L88 36L96 40L52 134Z"],
		["trim", circle(48, 132, 5) + circle(250, 132, 5)],
		["line", "M98 28L92 12"],
		["body", "M89 37L95 24L122 22L122 28L99 30L95 40Z"],
		["tire", box(108, 21, 128, 29, 3)],
		["glass", circle(90, 8, 7)],
		["body", "M62 44Q84 44 82 56Q80 68 62 68Z"],
		["glass", "M62 44Q52 56 62 68Z"],
	],
	areas: [
		["* mirror", 78, 0, 104, 18],
		["* handlebar", 84, 18, 132, 40],
		["headlight, * side", 50, 40, 80, 70],
		["tail light, * side", 264, 54, 290, 76],
		["fuel tank, * side", 98, 40, 170, 82],
		["seat, * side", 170, 52, 264, 77],
		["* fork", 68, 40, 98, 80],
		["front fender, * side", 10, 72, 98, 94],
		["rear fender, * side", 212, 77, 298, 94],
		["* side cover", 164, 77, 212, 110],
		["exhaust, * side", 130, 148, 210, 164],
		["exhaust, * side", 210, 139, 278, 155],
		["engine, * side", 102, 82, 184, 150],
		["front wheel, * side", 0, 94, 98, 180],
		["* swingarm", 184, 118, 240, 139],
		["rear wheel, * side", 202, 94, 298, 180],
	],
};

export const motorcycle = {
	name: "Motorcycle",
	width: 320,
	height: 420,
	labels: [
		{ text: "LEFT", x: 260, y: 34 },
		{ text: "RIGHT", x: 60, y: 250 },
	],
	...layOut([
		{
			...side,
			group: "* side",
			left: (along, down) => [10 + along, 12 + down],
			right: (along, down) => [310 - along, 228 + down],
		},
	]),
};
