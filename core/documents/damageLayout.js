import { drawDiagram } from "../forms/damage/drawing.js";
import { damageReport } from "../forms/damage/marks.js";
import { markup } from "./html.js";
import { paragraph, table } from "./parts.js";
import { photoGrid } from "./photoGrid.js";
import { DIAGRAM_COLOURS, DIAGRAM_WIDTH } from "./styles.js";

const hyphenated = name => name.replace(/[A-Z]/g, capital => `-${capital.toLowerCase()}`);

function svgElement({ tag, attributes, text }) {
	const written = Object.entries(attributes).map(
		([name, value]) => markup` ${hyphenated(name)}="${value}"`,
	);
	return markup`<${tag}${written}>${text}</${tag}>`;
}

function diagram(view, report) {
	const { label, width, height, elements } = drawDiagram(view, report, DIAGRAM_COLOURS);
	const size = markup`width="${DIAGRAM_WIDTH}" height="${Math.ceil((DIAGRAM_WIDTH * height) / width)}"`;
	return markup`<svg xmlns="http://www.w3.org/2000/svg" role="img" aria-label="${label}" ${size} viewBox="0 0 ${width} ${height}">${elements.map(svgElement)}</svg>`;
}

const nameOfMark = ({ tag, words }) => `${tag}. ${words}`;

const markList = (title, marks, style) =>
	marks.length > 0 && [
		paragraph(title, "listTitle"),
		marks.map(mark => [
			paragraph(nameOfMark(mark), style),
			mark.note && paragraph(mark.note, "quiet"),
		]),
	];

/** The outlines beside their marks in words, and then the marks' photos. */
export function damageBlock(marks, sources) {
	const report = damageReport(marks, sources.facts);
	const words = [
		marks.length === 0 && paragraph(report.none, "mark"),
		markList(report.addedTitle, report.added, "mark"),
		markList(report.earlierTitle, report.earlier, "earlierMark"),
	];
	const diagrams = report.views.map(view => diagram(view, report));
	const photos = report.added.flatMap(mark =>
		(mark.photos ?? []).map(url => ({ url, caption: nameOfMark(mark) })),
	);
	const beside = markup`<tr><td width="50%">${diagrams}</td><td>${words}</td></tr>`;
	return [
		diagrams.length > 0 ? table(["50%", "50%"], beside, "diagram") : words,
		photoGrid(photos, sources),
	];
}
