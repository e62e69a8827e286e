import { layOut } from "./geometry.js";

const MIDDLE = 160;
const NOSE = 102;
const TAIL = 362;

const mirrored = place => ({
	left: (a, b) => place(a, b, -1),
	right: (a, b) => place(a, b, 1),
});

/**
 * A vehicle opened out like a box: its top in the middle, nose up, and every wheel outwards.
 *   side         from the nose (0 to 260), and down from the roof (0 to 84)
 *   top          from the nose, and out from the centre line (0 to 54)
 *   front, rear  out from the centre line, and down from the roof (0 to 76)
 */
export const unfolded = ({ side, top, front, rear }) => ({
	width: 320,
	height: 464,
	labels: [
		{ text: "FRONT", x: MIDDLE, y: 13 },
		{ text: "LEFT", x: 56, y: 92 },
		{ text: "RIGHT", x: 264, y: 92 },
		{ text: "REAR", x: MIDDLE, y: 460 },
	],
	...layOut([
		{
			...front,
			group: "front",
			...mirrored((out, down, way) => [MIDDLE + way * out, NOSE - 7 - down]),
		},
		{
			...side,
			group: "* side",
			...mirrored((along, down, way) => [MIDDLE + way * (64 + down), NOSE + along]),
		},
		{ ...top, group: "top", ...mirrored((along, out, way) => [MIDDLE + way * out, NOSE + along]) },
		{
			...rear,
			group: "rear",
			...mirrored((out, down, way) => [MIDDLE + way * out, TAIL + 7 + down]),
		},
	]),
});
