// What an inspection's report says, in the same words on paper and on the officer's screen.
import { momentAndZone } from "../documents/moments.js";
import { ascendingBy } from "../records/collections.js";
import { formatSeconds, formatSpan } from "../values/spans.js";
import { MINUTE } from "../values/time.js";
import { countOf } from "../values/words.js";
import { PURPOSE_LABELS, TRUCK_TYPE_LABELS } from "./checklist.js";
import { carriedDefects, isAboutItem, repeats } from "./defects.js";
import { formatDistance } from "./odometer.js";
import { isMajor, judgeInspection } from "./results.js";
import { VERDICT_LABELS } from "./verdicts.js";

export const ROLE_LABELS = {
	reporter: "Reporting driver",
	certifier: "Certified for the company",
	reviewer: "Reviewing driver",
};

/** The findings of an inspection's failed items that are on the same item as `defect`. */
export function findingsAbout(defect, { fields, answers, templateId }) {
	const items = fields.filter(field => isAboutItem(defect, field, templateId));
	return judgeInspection(items, answers).findings;
}

/** All that was wrong, major first. */
export function findingsOf({ fields, answers, facts, confirmedDefectIds }) {
	const { findings } = judgeInspection(fields, answers, carriedDefects(facts, confirmedDefectIds));
	return findings.sort(ascendingBy("severity"));
}

function recordedVerdict(defect, inspection) {
	const { reviewedDefectIds, confirmedDefectIds } = inspection;
	if (defect.repair) return reviewedDefectIds.includes(defect.id) ? "read" : "unread";
	const failedAgain = findingsAbout(defect, inspection).some(finding =>
		repeats(finding, defect, "gone"),
	);
	return failedAgain || confirmedDefectIds.includes(defect.id) ? "there" : "gone";
}

export const describeVerdict = verdict => VERDICT_LABELS[verdict] ?? "Repair not reviewed";

/** The defects and repairs that the driver was shown, each with the driver's `verdict`. */
export function earlierDefectsOf(inspection) {
	const shown = inspection.purpose === "defect_report" ? [] : (inspection.facts.defects ?? []);
	return shown.map(defect => ({ ...defect, verdict: recordedVerdict(defect, inspection) }));
}

/** Such as "1 major defect and 2 minor defects". */
export function describeFindings(findings) {
	const major = findings.filter(isMajor).length;
	const minor = findings.length - major;
	const counts = [major && countOf(major, "major defect"), minor && countOf(minor, "minor defect")];
	return counts.filter(Boolean).join(" and ") || "No defects found";
}

export function describeAge({ submittedAt }, at) {
	const minutes = Math.floor((Date.parse(at) - Date.parse(submittedAt)) / MINUTE);
	return minutes < 1
		? "Signed just now"
		: `Signed ${formatSpan(minutes * MINUTE, { finely: true })} ago`;
}

const placeAndAccuracy = ({ lat, lng, accuracy }) => [
	`${lat.toFixed(5)}, ${lng.toFixed(5)}`,
	accuracy > 0 && `Within ${Math.ceil(accuracy).toLocaleString("en-US")} m`,
];

export const describeForm = ({ formTitle, templateVersion }) =>
	`${formTitle}, version ${templateVersion}`;

export const truckAndType = ({ truckPlate, truckType }) => [
	truckPlate,
	TRUCK_TYPE_LABELS[truckType],
];

/** Each is `[label, value, detail?]`. */
export function particularsOf(inspection) {
	const { facts, purpose, odometer, place, startedAt, submittedAt, durationSeconds } = inspection;
	const { driverName, driverCertificate, company } = facts;
	return Object.entries({
		Truck: truckAndType(facts),
		Driver: [driverName, driverCertificate && `Certificate ${driverCertificate}`],
		Odometer: odometer !== null && [formatDistance(odometer, company.distanceUnit)],
		Started: startedAt && momentAndZone(facts, startedAt),
		Signed: momentAndZone(facts, submittedAt),
		"Time taken": durationSeconds !== null && [formatSeconds(durationSeconds)],
		Purpose: [PURPOSE_LABELS[purpose]],
		Place: place && placeAndAccuracy(place),
		Form: [inspection.formTitle, `Version ${inspection.templateVersion}`],
	}).map(([label, known]) => [label, ...(known || ["Not recorded"])]);
}

/** What the driver's signature stands for. */
export function declarationOf(inspection) {
	if (inspection.purpose === "defect_report") return "I confirm that I found this defect.";
	const { length } = earlierDefectsOf(inspection).filter(({ verdict }) => verdict === "read");
	const reviewed = length > 0 ? `, and reviewed ${countOf(length, "repair")}` : "";
	return `I confirm that I checked each item myself${reviewed}.`;
}
