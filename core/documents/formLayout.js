import { filesInAnswers, visibleFields } from "../forms/answers.js";
import { FIELD_TYPES, takesAnswer } from "../forms/fieldTypes.js";
import { fillWording } from "../forms/mergeFields.js";
import { lookUp } from "../records/collections.js";
import { AUTHORITY_LABELS } from "../signatures/authority.js";
import { isoTime } from "../values/time.js";
import { markup } from "./html.js";
import {
	detailsTable,
	heading,
	jobDetails,
	momentIn,
	paragraph,
	signatureBlock,
	table,
} from "./parts.js";

function answerRow(field, answer, images) {
	const type = FIELD_TYPES[field.type];
	const shown =
		answer === undefined ? { text: type.blankText ?? "Not answered" } : type.shown(answer, field);
	const photo = url =>
		images[url]
			? markup`<img src="${images[url]}" alt="${field.label}">`
			: paragraph("This photo is not available.", "quiet");
	const cell = [
		shown.text && paragraph(shown.text, shown.tone ?? "answer"),
		shown.notes?.map(note => paragraph(note, "answer")),
		shown.photos?.map(({ url }) => photo(url)),
		shown.signature && signatureBlock(shown.signature),
	];
	return markup`<tr><td width="50%">${field.label}</td><td>${cell}</td></tr>`;
}

/** Exactly what was visible: headings and wording, with a table for each run of questions. */
function filledFields({ fields, answers, facts }, images) {
	const blocks = [];
	for (const field of visibleFields(fields, answers)) {
		if (takesAnswer(field)) {
			if (!blocks.at(-1)?.rows) blocks.push({ rows: [] });
			blocks.at(-1).rows.push(answerRow(field, lookUp(answers, field.key), images));
		} else {
			const title =
				field.type === "section" ? heading(field.label) : paragraph(field.label, "strong");
			blocks.push({
				words: [
					field.label && title,
					fillWording(field.text ?? "", facts).map(({ text, rows }) =>
						rows ? detailsTable(rows) : paragraph(text),
					),
				],
			});
		}
	}
	return blocks.map(({ rows, words }) => words ?? table(["50%", "50%"], rows));
}

function authorityDetails({ kind, name, reference, ...details }) {
	return [
		heading(`Authorized without the owner's signature: ${AUTHORITY_LABELS[kind]}`),
		detailsTable([["Authorized by", name], ["Reference", reference], ...Object.entries(details)]),
	];
}

function closingSignature(
	{ signature, facts, authority, contentHash, title, templateVersion },
	time,
) {
	return markup`<div class="together">${[
		heading(authority ? "Driver's attestation" : "Signature"),
		signatureBlock(signature),
		paragraph(`Signed ${momentIn(facts, time)}`, "quiet"),
		paragraph(`${title}, version ${templateVersion}`, "small"),
		contentHash && paragraph(`SHA-256 ${contentHash}`, "small"),
	]}</div>`;
}

const photosIn = ({ fields, answers }) => filesInAnswers(fields, answers);

export const submissionLayout = {
	title: submission => submission.title,
	files: photosIn,
	body: (submission, images) => [
		detailsTable(jobDetails(submission.facts)),
		filledFields(submission, images),
		submission.authority && authorityDetails(submission.authority),
		closingSignature(submission, isoTime(submission.signedAt)),
	],
};

export function describeResult({ result, failedCount }) {
	if (result === "fail") return "Failed";
	return failedCount > 0 ? "Passed with defects" : "Passed";
}

export const inspectionLayout = {
	title: inspection => inspection.title,
	files: photosIn,
	body: (inspection, images) => [
		detailsTable([
			["Result", describeResult(inspection)],
			...jobDetails(inspection.facts),
			[
				"Odometer",
				`${inspection.odometer.toLocaleString("en-US")} ${inspection.facts.company.distanceUnit}`,
			],
		]),
		filledFields(inspection, images),
		closingSignature(inspection, inspection.submittedAt),
	],
};
