import assert from "node:assert/strict";
import { test } from "node:test";
import { documentHtml, imagesInDocument } from "../documents/document.js";
import { setAsideDocument } from "../documents/setAsideDocument.js";
import { FLAG_LABELS } from "../inspections/flags.js";
import { followUpsOf } from "../inspections/followUps.js";
import { describeAge, earlierDefectsOf, findingsOf } from "../inspections/report.js";
import { defectsSince, validityOf } from "../inspections/validity.js";
import { DAY, HOUR, MINUTE, shiftedBy } from "../values/time.js";
import { AN_X } from "./support/company.js";
import { A_PHOTO, readyYard } from "./support/yard.js";

const item = (key, label, settings) => ({ key, label, type: "passfail", ...settings });
const FORM = {
	kind: "inspection",
	title: "Sample check",
	fields: [
		{ key: "cab", label: "Cab", type: "section" },
		item("brakes", "Brakes", { critical: true }),
		item("horn", "Horn"),
		item("winch", "Winch"),
		{ key: "fuel", label: "Fuel", type: "text" },
	],
};
const CLEAN = { brakes: { result: "pass" }, horn: { result: "pass" }, winch: { result: "na" } };
const fail = (note, photos) => ({ result: "fail", note, photos });
const signedBy = signerName => ({ ...AN_X, signerName });

function reportYard() {
	const yard = readyYard();
	const form = yard.publish(FORM);
	const body = (answers, changes) =>
		yard.inspectionBody({ ...form, answers: { ...CLEAN, ...answers }, ...changes });
	const repairBody = (defectId, changes) => ({
		...{ defectId, outcome: "repaired", note: "New pads", mechanicName: "Sample Mechanic" },
		...{ signature: signedBy("Sample Manager"), ...changes },
	});
	return Object.assign(yard, {
		...{ body, repairBody },
		check: (answers, changes, who = yard.driver) =>
			yard.write(who, "submitInspection", body(answers, changes)),
		certify: (...given) => yard.write(yard.manager, "resolveDefect", repairBody(...given)),
		validity: (inspection, at = yard.now) => validityOf(inspection, yard.records, at),
	});
}

const textOf = document =>
	documentHtml(document)
		.split("<body>")[1]
		.replace(/(<[^>]*>)+/g, "|")
		.replaceAll("&#39;", "'");

const reportOf = (record, followUps) => textOf({ kind: "inspection", record, followUps });

function assertShows(text, ...phrases) {
	for (const phrase of phrases) assert.ok(text.includes(phrase), `No “${phrase}” in ${text}`);
}

test("a clean report gives its result first, then who, when and where, and every item", () => {
	const { check, now } = reportYard();
	const place = { lat: 43.651234, lng: -79.38, accuracy: 11.2 };
	const startedAt = shiftedBy(now, -380_000);
	const answers = { horn: { result: "pass", note: "A little quiet" }, fuel: "Half" };
	assertShows(
		reportOf(check(answers, { place, startedAt })),
		"|Sample check|Passed|No defects found|Truck|FLAT 12|Flatbed|Driver|Sample Driver|",
		"|Odometer|84,210 mi|Started|15 January 2027, 08:02|UTC-08:00|",
		"|Time taken|6 minutes 20 seconds|Purpose|Pre-trip inspection|Place|43.65123, -79.38000|Within 12 m|",
		"|Cab|Pass|Brakes|Pass|Horn|A little quiet|N/A|Winch|Fuel|Half|Driver's declaration|",
		"|FLAT 12 · Passed · Sample check, version 1|Sample Signer|Signed 15 January 2027",
	);
	assertShows(reportOf(check()), "|Time taken|Not recorded|", "|Place|Not recorded|");
});

test("a failed report lists its defects, major first, and never a flag", () => {
	const { check, now } = reportYard();
	check();
	const answers = { brakes: fail("Soft <pedal>", [A_PHOTO]), horn: fail("Silent") };
	const flagged = { startedAt: shiftedBy(now, MINUTE), odometer: 1, libraryPhotos: [A_PHOTO] };
	const record = check(answers, flagged);
	const text = reportOf(record);
	assertShows(
		text,
		"|Failed|1 major defect and 1 minor defect. Not to be driven until certified.|",
		"|Defects|Major|Brakes|Soft &lt;pedal&gt;|Minor|Horn|Silent|",
	);
	assert.deepEqual(record.flags, ["fast", "odometer", "library_photo"]);
	assert.doesNotMatch(text, /library/);
	for (const label of Object.values(FLAG_LABELS)) assert.ok(!text.includes(label));
});

test("a report says what the driver made of each earlier defect, with no other driver's photo", () => {
	const { check, certify } = reportYard();
	const first = check({
		brakes: fail("Soft"),
		horn: fail("Silent", [A_PHOTO]),
		winch: fail("Slow"),
	});
	const [brakes, horn, winch] = first.defectIds;
	const { repair } = certify(brakes);
	const record = check({}, { reviewedDefectIds: [brakes, winch], confirmedDefectIds: [horn] });
	assert.deepEqual(
		earlierDefectsOf(record).map(({ label, verdict }) => `${label} ${verdict}`),
		["Brakes read", "Winch gone", "Horn there"],
	);
	assertShows(
		reportOf(record),
		"|Passed with defects|1 minor defect|",
		"|Minor|Horn|Silent|Reported earlier, and still there|",
		`|Repaired. Mechanic: Sample Mechanic. New pads|Certified by ${repair.signerName}, 15 January`,
		"|This inspection: Not found|",
		"|I confirm that I checked each item myself, and reviewed 1 repair.|",
	);
	assert.deepEqual(imagesInDocument({ kind: "inspection", record }), []);
	assert.doesNotMatch(reportOf(record), /not available/);
});

test("a defect that is confirmed, and failed again on the checklist, is listed once", () => {
	const { check } = reportYard();
	const { defectIds } = check({ horn: fail("Silent") });
	const again = check({ horn: fail("Still silent") }, { confirmedDefectIds: defectIds });
	assert.deepEqual(
		findingsOf(again).map(({ note }) => note),
		["Still silent"],
	);
});

test("a defect report shows its one defect, and no checklist or earlier defect", () => {
	const { check } = reportYard();
	const { defectIds } = check({ horn: fail("Silent") });
	const report = { purpose: "defect_report", itemKey: "brakes", odometer: undefined };
	const text = reportOf(
		check({}, { ...report, answers: { brakes: fail("Soft") }, reviewedDefectIds: defectIds }),
	);
	assertShows(text, "|Defect report|Major defect|", "|Odometer|Not recorded|", "|Brakes|Soft|");
	assert.doesNotMatch(text, /Horn|Earlier|\|Fail\|/);
});

test("the chain grows to three signatures below a report that does not change", () => {
	const yard = reportYard();
	const record = yard.check({ brakes: fail("Soft") }, { signature: signedBy("First Driver") });
	const original = reportOf(record);
	function added() {
		const text = reportOf(record, followUpsOf(record, yard.records));
		assert.ok(text.startsWith(`${original}Added after this report was signed|`));
		return text.slice(original.length);
	}
	assertShows(
		added(),
		"|Brakes (major defect)|1. Reporting driver|First Driver|15 January 2027, 08:09 (UTC-08:00)|",
		"|Awaiting a repair certificate|3. Reviewing driver|Awaiting the next driver's review|",
	);
	yard.certify(record.defectIds[0]);
	assertShows(
		added(),
		"|2. Certified for the company|Sample Manager|15 January 2027, 08:10 (UTC-08:00)|Repaired.",
		"|Awaiting the next driver's review|",
	);
	const review = { reviewedDefectIds: record.defectIds, signature: signedBy("Second Driver") };
	yard.offsetAt = () => -420;
	yard.check({}, review, yard.hire("driver"));
	assertShows(
		added(),
		"|3. Reviewing driver|Second Driver|15 January 2027, 09:12 (UTC-07:00)|Reviewed the repair|",
	);
	assert.doesNotMatch(added(), /Awaiting/);
});

test("a review does not hide that the repaired item failed again", () => {
	const yard = reportYard();
	const record = yard.check({ brakes: fail("Soft") });
	yard.certify(record.defectIds[0]);
	yard.check({ brakes: fail("Still soft") }, { reviewedDefectIds: record.defectIds });
	assertShows(reportOf(record, followUpsOf(record, yard.records)), "and failed this item again");
});

test("a certificate shows the defect with its photos, the work, and what is certified", () => {
	const yard = reportYard();
	const [brakes, horn] = yard.check({
		brakes: fail("Soft", [A_PHOTO]),
		horn: fail("Silent"),
	}).defectIds;
	const certificateOf = ({ repair }) => ({
		kind: "repair",
		record: yard.records.repairs[repair.id],
	});
	const repaired = certificateOf(yard.certify(brakes));
	assert.deepEqual(imagesInDocument(repaired), [A_PHOTO]);
	assertShows(
		textOf(repaired),
		"|Repair certificate: Brakes|Repaired|Brakes on FLAT 12|",
		"|Mechanic|Sample Mechanic|",
		"|Major|Brakes|Soft|",
		"|Work done|New pads|Certification|I certify that this defect has been repaired.|",
	);
	const excused = certificateOf(yard.certify(horn, { outcome: "not_needed", note: "It sounds" }));
	assertShows(textOf(excused), "|No repair needed|", "|Reason|It sounds|", "needs no repair");
});

test("a refused certificate, inspection or defect report lays out, marked as set aside", () => {
	const yard = reportYard();
	const [defectId] = yard.check({ horn: fail("Silent") }).defectIds;
	const reported = { purpose: "defect_report", answers: { " unlisted": fail("Door sticks") } };
	const certificate = yard.repairBody(defectId);
	const { repair } = yard.certify(defectId);
	const { facts } = yard.records.repairs[repair.id];
	const withFacts = body => ({
		...body,
		facts: yard.onPhone(yard.driver, "submitInspection", body).facts,
	});
	for (const [kind, body, words] of [
		["repair", { ...certificate, facts }, "|Work done|New pads|"],
		["inspection", withFacts(yard.body({ brakes: fail("Soft") })), "|Major|Brakes|Soft|"],
		["inspection", withFacts(yard.body({}, reported)), "|Minor|Something else|Door sticks|"],
	]) {
		const entry = { kind, reason: "Too late.", payload: { ...body, at: yard.now } };
		const text = textOf(setAsideDocument(entry, yard.records));
		assertShows(text, "|Set aside, and not part of the truck's record. Too late.|", words);
	}
});

test("only a passed pre-trip is valid, and for less than 24 hours", () => {
	const { check, validity } = reportYard();
	const passed = check({ horn: fail("Silent") });
	const after = time => validity(passed, shiftedBy(passed.submittedAt, time));
	assert.deepEqual([0, DAY - 1, DAY].map(after), ["valid", "valid", "expired"]);
	assert.equal(validity(check({}, { purpose: "post_trip" })), "not_pre_trip");
	assert.equal(validity(check({ brakes: fail("Soft") })), "failed");
	assert.equal(validity(check()), "grounded");
});

test("a major defect since ends a report for good, and a minor one is only listed", () => {
	const yard = reportYard();
	const { check, certify, validity } = yard;
	const morning = check({ winch: fail("Slow") });
	const since = () => defectsSince(morning, yard.records).map(({ label }) => label);
	check({ horn: fail("Silent") });
	assert.deepEqual([validity(morning), since()], ["valid", ["Horn"]]);

	const failed = check({ brakes: fail("Soft") });
	assert.equal(validity(morning), "grounded");
	[...failed.defectIds, ...morning.defectIds].forEach(id => certify(id));
	const evening = check({}, { reviewedDefectIds: failed.defectIds });
	assert.deepEqual(
		[morning, failed, evening].map(each => validity(each)),
		["grounded", "failed", "valid"],
	);
	assert.deepEqual(since(), ["Winch", "Horn", "Brakes"]);
});

test("a pass that overlooked an open major defect is not made valid by its repair", () => {
	const { check, certify, validity } = reportYard();
	const { defectIds } = check({ brakes: fail("Soft") });
	const overlooked = check({}, { reviewedDefectIds: defectIds });
	certify(defectIds[0]);
	assert.equal(validity(overlooked), "grounded");
});

test("a report's age is in whole minutes, hours or days", () => {
	const report = { submittedAt: "2027-01-15T16:00:00.000Z" };
	const ageAfter = time => describeAge(report, shiftedBy(report.submittedAt, time));
	assert.deepEqual([-MINUTE, 59_000, 61_000, HOUR, DAY - 1, DAY + 2 * HOUR].map(ageAfter), [
		"Signed just now",
		"Signed just now",
		"Signed 1 minute ago",
		"Signed 1 hour ago",
		"Signed 23 hours 59 minutes ago",
		"Signed 1 day 2 hours ago",
	]);
});
