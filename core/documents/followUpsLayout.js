import { ROLE_LABELS, describeForm } from "../inspections/report.js";
import { SEVERITY_LABELS } from "../inspections/results.js";
import { describeRepair } from "./defectParts.js";
import { markup } from "./html.js";
import { momentIn } from "./moments.js";
import { THIRDS, heading, paragraph, signatureBlock, table } from "./parts.js";

const INK_BOX = { width: 150, height: 48, fullHeight: true };

const link = (title, content) =>
	markup`<td width="33%">${paragraph(title, "label")}${content}</td>`;

const signed = ({ signature, signedAt, utcOffset }, ...lines) => [
	signatureBlock(signature, INK_BOX),
	paragraph(momentIn({ utcOffset }, signedAt), "small"),
	lines.filter(Boolean).map(line => paragraph(line, "answer")),
];

const describeReview = ({ failedAgain }) =>
	failedAgain ? "Reviewed the repair, and failed this item again" : "Reviewed the repair";

function chain({ label, severity, description, certificate, review }, report) {
	const links = [
		link(`1. ${ROLE_LABELS.reporter}`, signed(report, description)),
		link(
			`2. ${ROLE_LABELS.certifier}`,
			certificate
				? signed(certificate, describeRepair(certificate), certificate.note)
				: paragraph("Awaiting a repair certificate", "waiting"),
		),
		link(
			`3. ${ROLE_LABELS.reviewer}`,
			review
				? signed(review, describeReview(review))
				: paragraph("Awaiting the next driver's review", certificate ? "waiting" : "quiet"),
		),
	];
	return [
		markup`<h3 class="question">${label} (${SEVERITY_LABELS[severity].toLowerCase()} defect)</h3>`,
		table(THIRDS, markup`<tr>${links}</tr>`, "chain"),
	];
}

/** Each defect's three signatures, side by side, below the report that they leave unchanged. */
export function followUpsBlock(inspection, followUps) {
	const { signature, submittedAt: signedAt, facts } = inspection;
	const report = { signature, signedAt, utcOffset: facts.utcOffset };
	const about = `${facts.truckPlate}, ${describeForm(inspection)}, signed ${momentIn(facts, signedAt)}`;
	return [
		heading("Added after this report was signed"),
		paragraph(`These are separate records. The report itself is unchanged: ${about}.`, "lead"),
		followUps.map(followUp => chain(followUp, report)),
	];
}
