// What an inspection's report says, in the same words on paper and on the officer's screen.
import { momentIn } from "../documents/moments.js";
import { ascendingBy } from "../records/collections.js";
import { countOf } from "../values/words.js";
import { PURPOSE_LABELS, TRUCK_TYPE_LABELS } from "./checklist.js";
import { isAboutItem, repeats } from "./defects.js";
import { formatDistance } from "./odometer.js";
import { isMajor, judgeInspection } from "./results.js";
import { carriedDefects } from "./truckFacts.js";

const NOT_RECORDED = "Not recorded";

export const ROLE_LABELS = {
	reporter: "Reporting driver",
	certifier: "Certified for the company",
	reviewer: "Reviewing driver",
};

export const VERDICT_LABELS = {
	still_there: "Still there",
	not_found: "Not found",
	reviewed: "Repair reviewed",
	not_reviewed: "Repair not reviewed",
};

/** The findings of an inspection's failed items that are on the same item as `defect`. */
export function findingsAbout(defect, { fields, answers, templateId }) {
	const items = fields.filter(field => isAboutItem(defect, field, templateId));
	return judgeInspection(items, answers).findings;
}

const repeatsOf = (defect, inspection) =>
	findingsAbout(defect, inspection).filter(finding => repeats(finding, defect));

/** All that was wrong, major first. A defect that was both confirmed and failed again is one. */
export function findingsOf(inspection) {
	const { fields, answers, facts, confirmedDefectIds } = inspection;
	const isRestated = defect =>
		repeatsOf(defect, inspection).some(finding => isMajor(finding) || !isMajor(defect));
	const carried = carriedDefects(facts, confirmedDefectIds).filter(each => !isRestated(each));
	return judgeInspection(fields, answers, carried).findings.sort(ascendingBy("severity"));
}

function verdictOn(defect, inspection) {
	const { reviewedDefectIds, confirmedDefectIds } = inspection;
	if (defect.repair) return reviewedDefectIds.includes(defect.id) ? "reviewed" : "not_reviewed";
	const found = confirmedDefectIds.includes(defect.id) || repeatsOf(defect, inspection).length > 0;
	return found ? "still_there" : "not_found";
}

/** The defects and repairs that the driver was shown, each with the driver's `verdict`. */
export function earlierDefectsOf(inspection) {
	const shown = inspection.purpose === "defect_report" ? [] : (inspection.facts.defects ?? []);
	return shown.map(defect => ({ ...defect, verdict: verdictOn(defect, inspection) }));
}

/** Such as "1 major defect and 2 minor defects". */
export function describeFindings(findings) {
	const major = findings.filter(isMajor).length;
	const minor = findings.length - major;
	const counts = [major && countOf(major, "major defect"), minor && countOf(minor, "minor defect")];
	return counts.filter(Boolean).join(" and ") || "No defects found";
}

const UNITS = [
	["d", 86_400],
	["h", 3600],
	["min", 60],
	["s", 1],
];

/** In its two largest units, such as "6 min 20 s". */
function formatSpan(seconds) {
	const counts = UNITS.map(([unit, size], index) => {
		const rest = index === 0 ? seconds : seconds % UNITS[index - 1][1];
		return { unit, count: Math.floor(rest / size) };
	});
	const first = counts.findIndex(({ count }) => count > 0);
	const named = first < 0 ? [] : counts.slice(first, first + 2).filter(({ count }) => count > 0);
	return named.map(({ count, unit }) => `${count} ${unit}`).join(" ") || "0 s";
}

export function describeAge({ submittedAt }, at) {
	const minutes = Math.floor((Date.parse(at) - Date.parse(submittedAt)) / 60_000);
	return minutes < 1 ? "Signed just now" : `Signed ${formatSpan(minutes * 60)} ago`;
}

function describePlace({ lat, lng, accuracy }) {
	const within = accuracy ? ` (within ${Math.ceil(accuracy).toLocaleString("en-US")} m)` : "";
	return `${lat.toFixed(5)}, ${lng.toFixed(5)}${within}`;
}

export const describeTruck = ({ truckPlate, truckType }) =>
	[truckPlate, TRUCK_TYPE_LABELS[truckType]].filter(Boolean).join(" · ");

export const describeForm = ({ formTitle, templateVersion }) =>
	`${formTitle}, version ${templateVersion}`;

/** `[label, value]` pairs. */
export function particularsOf(inspection) {
	const { facts, purpose, odometer, place, startedAt, submittedAt, durationSeconds } = inspection;
	const certificate = facts.driverCertificate && `Certificate ${facts.driverCertificate}`;
	return [
		["Truck", describeTruck(facts)],
		["Driver", [facts.driverName, certificate].filter(Boolean).join("\n")],
		["Odometer", odometer !== null && formatDistance(odometer, facts.company.distanceUnit)],
		["Started", startedAt && momentIn(facts, startedAt)],
		["Signed", momentIn(facts, submittedAt)],
		["Time taken", durationSeconds !== null && formatSpan(durationSeconds)],
		["Purpose", PURPOSE_LABELS[purpose]],
		["Place", place && describePlace(place)],
		["Checklist", describeForm(inspection)],
	].map(([label, value]) => [label, value || NOT_RECORDED]);
}

/** What the driver's signature stands for. */
export function declarationOf(inspection) {
	if (inspection.purpose === "defect_report") return "I found this defect as it is described here.";
	const reviewed =
		earlierDefectsOf(inspection).length > 0 &&
		"I have read the truck's earlier defects and repairs that are listed here.";
	return ["I checked each item myself, and this report shows what I found.", reviewed]
		.filter(Boolean)
		.join(" ");
}
