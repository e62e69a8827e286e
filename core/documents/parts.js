import { describeVehicle } from "../jobs/vehicle.js";
import { lookUp } from "../records/collections.js";
import { pathOfSignature } from "../signatures/drawing.js";
import { CAPACITY_LABELS, boundsOf, strokesOnPad } from "../signatures/ink.js";
import { formatMoment, formatOffset } from "../values/time.js";
import { markup, withLineBreaks } from "./html.js";
import { DOCUMENT_INK } from "./styles.js";

const SIGNATURE_BOX = { width: 240, height: 90 };

export const momentIn = (facts, time) =>
	`${formatMoment(time, facts.utcOffset)} (${formatOffset(facts.utcOffset)})`;

export const paragraph = (text, style = "paragraph") =>
	markup`<p class="${style}">${withLineBreaks(text)}</p>`;

export const heading = text => markup`<h2 class="heading">${text}</h2>`;

export const table = (widths, rows, kind = "plain") =>
	markup`<table class="${kind}" data-widths="${widths.join(" ")}">${rows}</table>`;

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

export function signatureBlock(signature) {
	const { left, top, right, bottom } = boundsOf(strokesOnPad(signature).flat());
	const [width, height] = [right - left + 8, bottom - top + 8];
	const scale = Math.min(1, SIGNATURE_BOX.width / width, SIGNATURE_BOX.height / height);
	const capacity = lookUp(CAPACITY_LABELS, signature.capacity) ?? signature.capacity;
	const size = markup`width="${Math.ceil(width * scale)}" height="${Math.ceil(height * scale)}"`;
	const pen = markup`stroke="${DOCUMENT_INK}" stroke-width="${1.6 / scale}" stroke-linecap="round" stroke-linejoin="round"`;
	return [
		markup`<svg xmlns="http://www.w3.org/2000/svg" role="img" aria-label="Signature" ${size} viewBox="${left - 4} ${top - 4} ${width} ${height}"><path d="${pathOfSignature(signature)}" fill="none" ${pen}/></svg>`,
		paragraph(capacity ? `${signature.signerName} (${capacity})` : signature.signerName, "strong"),
	];
}
