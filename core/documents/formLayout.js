import { filesInAnswers } from "../forms/answers.js";
import { describeVehicle } from "../jobs/vehicle.js";
import { AUTHORITY_LABELS } from "../signatures/authority.js";
import { isoTime } from "../values/time.js";
import { filledFields } from "./filledFields.js";
import { markup } from "./html.js";
import { momentIn } from "./moments.js";
import { detailsTable, heading, jobDetails, paragraph, signatureBlock } from "./parts.js";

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
		// The signature may fall on a page of its own.
		facts.job &&
			paragraph(
				[facts.job.number && `Job ${facts.job.number}`, describeVehicle(facts.job.vehicle)]
					.filter(Boolean)
					.join(" · "),
				"small",
			),
		paragraph(`${title}, version ${templateVersion}`, "small"),
		contentHash && paragraph(`SHA-256 ${contentHash}`, "small"),
	]}</div>`;
}

export const submissionLayout = {
	title: submission => submission.title,
	files: ({ fields, answers }) => filesInAnswers(fields, answers),
	body: (submission, images) => [
		detailsTable(jobDetails(submission.facts)),
		filledFields(submission, images),
		submission.authority && authorityDetails(submission.authority),
		closingSignature(submission, isoTime(submission.signedAt)),
	],
};
