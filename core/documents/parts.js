import { describeVehicle } from "../jobs/vehicle.js";
import { lookUp } from "../records/collections.js";
import { pathOfSignature } from "../signatures/drawing.js";
import { CAPACITY_LABELS, boundsOf, strokesOnPad } from "../signatures/ink.js";
import { markup, withLineBreaks } from "./html.js";
import { DOCUMENT_INK } from "./styles.js";

const SIGNATURE_BOX = { width: 240, height: 90 };
const DECLARATION_BOX = { width: 220, height: 56 };

export const paragraph = (text, style = "paragraph") =>
	markup`<p class="${style}">${withLineBreaks(text)}</p>`;

export const heading = text => markup`<h2 class="heading">${text}</h2>`;

export const table = (widths, rows, kind = "plain") =>
	markup`<table class="${kind}" data-widths="${widths.join(" ")}">${rows}</table>`;

export const THIRDS = ["34%", "33%", "33%"];

/** Rows of `count` things each. `cellsOf` is given nothing for the gaps in the last row. */
export const inRowsOf = (count, things, cellsOf) =>
	Array.from({ length: Math.ceil(things.length / count) }, (_, row) => {
		const cells = Array.from({ length: count }, (_, column) => things[row * count + column]);
		return markup`<tr>${cells.map(cellsOf)}</tr>`;
	});

/** A record's outcome, to be read first. `tone` is "good", "waiting" or "bad". */
export function banner(tone, outcome, summary) {
	const words = [paragraph(outcome, `outcome ${tone}`), paragraph(summary, "strong")];
	return table(["100%"], markup`<tr><td class="${tone}Ground">${words}</td></tr>`, "banner");
}

/** Three across. Each fact is `[label, value, detail?]`. */
export function factsGrid(facts) {
	const words = ([label, value, detail]) => [
		paragraph(label, "label"),
		paragraph(value, "answer"),
		detail && paragraph(detail, "small"),
	];
	const cell = fact => markup`<td width="33%">${fact && words(fact)}</td>`;
	return table(THIRDS, inRowsOf(3, facts, cell), "facts");
}

/** Label and value pairs. Those with no value are left out. */
export function detailsTable(pairs) {
	const rows = pairs
		.filter(([, value]) => value)
		.map(
			([label, value]) =>
				markup`<tr><td class="quiet" width="28%">${label}</td><td>${withLineBreaks(value)}</td></tr>`,
		);
	return table(["28%", "72%"], rows);
}

export const jobDetails = ({ job, driverName, driverCertificate, truckPlate }) => [
	["Job", job?.number],
	["Customer", job && [job.customerName, job.customerPhone].filter(Boolean).join(", ")],
	["Vehicle", job && describeVehicle(job.vehicle)],
	["VIN", job?.vehicle.vin],
	["Pickup", job?.pickup],
	["Drop-off", job?.dropoff],
	["Driver", driverName],
	["Driver's certificate", driverCertificate],
	["Truck", truckPlate],
];

/** With `fullHeight`, small ink takes the whole box too, so that names in a row line up. */
export function signatureBlock(signature, box = SIGNATURE_BOX) {
	const { left, top, right, bottom } = boundsOf(strokesOnPad(signature).flat());
	const [width, height] = [right - left + 8, bottom - top + 8];
	const scale = Math.min(1, box.width / width, box.height / height);
	const shownHeight = box.fullHeight ? box.height : Math.ceil(height * scale);
	const capacity = lookUp(CAPACITY_LABELS, signature.capacity) ?? signature.capacity;
	const size = markup`width="${Math.ceil(width * scale)}" height="${shownHeight}"`;
	const pen = markup`stroke="${DOCUMENT_INK}" stroke-width="${1.6 / scale}" stroke-linecap="round" stroke-linejoin="round"`;
	return [
		markup`<svg xmlns="http://www.w3.org/2000/svg" role="img" aria-label="Signature" ${size} viewBox="${left - 4} ${top - 4} ${width} ${height}"><path d="${pathOfSignature(signature)}" fill="none" ${pen}/></svg>`,
		paragraph(capacity ? `${signature.signerName} (${capacity})` : signature.signerName, "strong"),
	];
}

/** A signature beside what it stands for. `about` names the record, in case they get a page alone. */
export function declaration({ title, words, signature, moment, about }) {
	const stated = [paragraph(words, "answer"), paragraph(about.join(" · "), "small")];
	const signed = [
		signatureBlock(signature, DECLARATION_BOX),
		paragraph(`Signed ${moment}`, "quiet"),
	];
	const row = markup`<tr><td width="50%">${stated}</td><td>${signed}</td></tr>`;
	return markup`<div class="together">${heading(title)}${table(["50%", "50%"], row, "declaration")}</div>`;
}
