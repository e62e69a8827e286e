import { DOCUMENT_INK } from "@towing/core/documents/styles";

// Inter has no glyphs for other scripts, and pdfmake reverses right-to-left words.
const BEYOND_INTER =
	/[^\p{Script=Latin}\p{Script=Greek}\p{Script=Cyrillic}\0-\u036f\u2000-\u22ff]/u;
const SHARPNESS = 4;
// In points: the narrower paper's text, and the most that a cell's padding takes.
const [PAGE_WIDTH, CELL_PADDING] = [510, 24];

const words = new Intl.Segmenter(undefined, { granularity: "word" });

function wrap(text, pen, width) {
	const lines = [""];
	for (const { segment } of words.segment(text)) {
		const fits = pen.measureText(lines.at(-1) + segment).width <= width;
		if (!fits && lines.at(-1)) lines.push("");
		lines[lines.length - 1] += segment;
	}
	return lines;
}

/** One picture a line, so that long text still breaks across pages. */
function drawLines(text, { fontSize = 10, bold, color = DOCUMENT_INK }, maxWidth) {
	const canvas = document.createElement("canvas");
	const pen = canvas.getContext("2d");
	const font = `${bold ? 600 : 400} ${fontSize}px system-ui, sans-serif`;
	pen.font = font;
	return wrap(text, pen, maxWidth).map(line => {
		const width = Math.min(maxWidth, Math.ceil(pen.measureText(line).width) + 1);
		Object.assign(canvas, { width: width * SHARPNESS, height: fontSize * 1.4 * SHARPNESS });
		Object.assign(pen, { font, fillStyle: color });
		pen.scale(SHARPNESS, SHARPNESS);
		pen.fillText(line, 0, fontSize * 1.05, width);
		const picture = Object.assign(new Image(), { src: canvas.toDataURL() });
		picture.dataset.pdfmake = JSON.stringify({ width });
		return picture;
	});
}

function widthFor(block) {
	const cell = block.closest("td");
	if (!cell) return PAGE_WIDTH;
	const percent = parseFloat(cell.closest("table").dataset.widths.split(" ")[cell.cellIndex]);
	return Math.floor((PAGE_WIDTH * percent) / 100) - CELL_PADDING;
}

/** Has the browser draw the text that the PDF's font cannot, so that every name is legible. */
export function drawOtherScripts(page, styles) {
	for (const block of page.body.querySelectorAll("h1, h2, h3, p, td")) {
		const isLeaf = [...block.children].every(({ tagName }) => tagName === "BR");
		if (!isLeaf || !BEYOND_INTER.test(block.textContent)) continue;
		const style = Object.assign({}, ...[...block.classList].map(name => styles[name]));
		const width = widthFor(block);
		const texts = [...block.childNodes].map(node => node.textContent).filter(Boolean);
		block.replaceChildren(...texts.flatMap(text => drawLines(text, style, width)));
	}
}
