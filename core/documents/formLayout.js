import { filesInAnswers } from "../forms/answers.js";
import { formatDistance } from "../inspections/odometer.js";
import { describeResult } from "../inspections/results.js";
import { describeVehicle } from "../jobs/vehicle.js";
import { AUTHORITY_LABELS } from "../signatures/authority.js";
import { isoTime } from "../values/time.js";
import { filledFields } from "./filledFields.js";
import { markup } from "./html.js";
import { detailsTable, heading, jobDetails, momentIn, paragraph, signatureBlock } from "./parts.js";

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

export const inspectionLayout = {
	title: inspection => inspection.title,
	files: photosIn,
	body: (inspection, images) => [
		detailsTable([
			["Result", describeResult(inspection)],
			...jobDetails(inspection.facts),
			[
				"Odometer",
				inspection.odometer !== null &&
					formatDistance(inspection.odometer, inspection.facts.company.distanceUnit),
			],
		]),
		filledFields(inspection, images),
		closingSignature(inspection, inspection.submittedAt),
	],
};
