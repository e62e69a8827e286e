import { filesInAnswers } from "../forms/answers.js";
import { showsGrounded } from "../inspections/defects.js";
import {
	declarationOf,
	describeFindings,
	describeForm,
	describeVerdict,
	earlierDefectsOf,
	findingsOf,
	particularsOf,
} from "../inspections/report.js";
import { describeResult } from "../inspections/results.js";
import { checklistBlock } from "./checklistLayout.js";
import { defectTable, defectWords, describeRepair, photosOfDefect } from "./defectParts.js";
import { followUpsBlock } from "./followUpsLayout.js";
import { momentIn } from "./moments.js";
import { banner, declaration, factsGrid, heading, paragraph } from "./parts.js";
import { photoGrid } from "./photoGrid.js";

function resultBanner(inspection, findings) {
	const summary = describeFindings(findings);
	const result = describeResult(inspection);
	if (inspection.result === "fail")
		return banner("bad", result, `${summary}. Not to be driven until certified.`);
	if (showsGrounded(inspection.facts))
		return banner(
			"bad",
			result,
			`${summary}, but the truck is out of service for an earlier defect.`,
		);
	return banner(findings.length > 0 ? "waiting" : "good", result, summary);
}

/** Another driver's photos stay out, so that the report can be printed with no signal. */
function defectsBlock(findings, sources) {
	const own = findings.filter(({ reportedAt }) => !reportedAt);
	const words = finding => [
		defectWords(finding),
		finding.reportedAt && paragraph("Reported earlier, and still there", "quiet"),
	];
	return [
		heading("Defects"),
		defectTable(findings, words),
		photoGrid(own.flatMap(photosOfDefect), sources),
	];
}

const VERDICT_STYLES = { there: "waiting", read: "good" };

function earlierBlock(defects, facts) {
	const by = (what, name, time) =>
		paragraph(`${what} by ${name}, ${momentIn(facts, time)}`, "quiet");
	const words = ({ repair, verdict, ...defect }) => [
		defectWords(defect),
		by("Reported", defect.reporterName, defect.reportedAt),
		repair && [
			paragraph([describeRepair(repair), repair.note].filter(Boolean).join(". "), "answer"),
			by("Certified", repair.signerName, repair.signedAt),
		],
		paragraph(`This inspection: ${describeVerdict(verdict)}`, VERDICT_STYLES[verdict] ?? "strong"),
	];
	return [heading("Earlier defects and repairs shown to the driver"), defectTable(defects, words)];
}

const driversDeclaration = inspection =>
	declaration({
		title: "Driver's declaration",
		words: declarationOf(inspection),
		signature: inspection.signature,
		moment: momentIn(inspection.facts, inspection.submittedAt),
		about: [inspection.facts.truckPlate, describeResult(inspection), describeForm(inspection)],
	});

export const inspectionLayout = {
	title: inspection => inspection.title,
	subject: ({ facts }) => [facts.truckPlate, facts.date],
	files: ({ fields, answers }) => filesInAnswers(fields, answers),
	body(inspection, images, followUps = []) {
		const { facts, purpose } = inspection;
		// A photo from the library is a flag, and flags are for managers alone.
		const sources = { facts, images, libraryPhotos: [] };
		const findings = findingsOf(inspection);
		const earlier = earlierDefectsOf(inspection);
		return [
			resultBanner(inspection, findings),
			factsGrid(particularsOf(inspection)),
			findings.length > 0 && defectsBlock(findings, sources),
			earlier.length > 0 && earlierBlock(earlier, facts),
			purpose !== "defect_report" && [heading("Checklist"), checklistBlock(inspection, sources)],
			driversDeclaration(inspection),
			followUps.length > 0 && followUpsBlock(inspection, followUps),
		];
	},
};
