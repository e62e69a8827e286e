import { strokesOnPad } from "./ink.js";

/** An SVG path for the ink, curved through the midpoints of its samples. */
export const pathOfSignature = signature => strokesOnPad(signature).map(pathOfStroke).join("");

const point = (x, y) => `${+x.toFixed(1)} ${+y.toFixed(1)}`;

function pathOfStroke(stroke) {
	const curves = stroke.slice(1, -1).map(([x, y], index) => {
		const [nextX, nextY] = stroke[index + 2];
		return `Q${point(x, y)} ${point((x + nextX) / 2, (y + nextY) / 2)}`;
	});
	return `M${point(...stroke[0])}${curves.join("")}L${point(...stroke.at(-1))}`;
}
