// Phones that were offline send their records in any order, with the facts that they had.
import assert from "node:assert/strict";
import { test } from "node:test";
import { documentHtml, pdfFileName } from "../documents/document.js";
import { wasGroundedAt } from "../inspections/defects.js";
import { fleetOf } from "../inspections/fleet.js";
import { truckFactsOf } from "../inspections/truckFacts.js";
import { lapseNotice } from "../inspections/validity.js";
import { allOf } from "../records/collections.js";
import { MINUTE, shiftedBy } from "../values/time.js";
import { ALL_PASS } from "./support/company.js";
import { assertRefused, badFieldsOf } from "./support/refusals.js";
import { BAD_BRAKES, failing, readyYard } from "./support/yard.js";

const ago = (yard, minutes) => shiftedBy(yard.now, -minutes * MINUTE);
const defectsOf = ({ records }) => allOf(records.defects);
const truckOf = ({ records, truck }) => records.trucks[truck.id];
const start = (yard, { id }, at) => yard.write(yard.driver, "startShift", { inspectionId: id, at });
const noted = (key, note) => ({ ...ALL_PASS, [key]: { result: "fail", note } });

/** The facts of a phone that is showing the truck's defects as they are now. */
const factsNow = yard => ({
	...yard.onPhone(yard.driver, "submitInspection", yard.inspectionBody()).facts,
	...truckFactsOf(truckOf(yard), defectsOf(yard)),
});

test("“still there” after a certificate that the phone had not heard of grounds the truck again", () => {
	for (const sendsFacts of [true, false]) {
		for (const answers of [ALL_PASS, BAD_BRAKES]) {
			const yard = readyYard();
			const { defectIds } = yard.inspect({ answers: BAD_BRAKES }, yard.manager);
			const facts = sendsFacts ? factsNow(yard) : undefined;
			yard.resolve(defectsOf(yard)[0]);
			assert.equal(yard.inspect({ facts, answers, confirmedDefectIds: defectIds }).result, "fail");
			assert.deepEqual(
				defectsOf(yard).map(({ state }) => state),
				["resolved", "open"],
			);
			assert.equal(truckOf(yard).outOfService, true);
		}
	}
});

test("“still there” from before the certificate, or of an id that the server merged, raises nothing", () => {
	const yard = readyYard();
	const { defectIds } = yard.inspect({ answers: BAD_BRAKES }, yard.manager);
	const [facts, at] = [factsNow(yard), yard.now];
	const merged = { ...facts, defects: [{ ...facts.defects[0], id: "merged.1" }] };
	assert.deepEqual(
		yard.inspect({ facts: merged, confirmedDefectIds: ["merged.1"] }).defectIds,
		defectIds,
	);
	yard.resolve(defectsOf(yard)[0]);
	assert.deepEqual(yard.inspect({ facts, at, confirmedDefectIds: defectIds }).defectIds, defectIds);
	assert.equal(truckOf(yard).outOfService, false);
});

test("facts cannot hide a confirmed defect, or make a major one minor", () => {
	const yard = readyYard();
	const { defectIds: confirmedDefectIds } = yard.inspect({ answers: BAD_BRAKES });
	const facts = factsNow(yard);
	for (const change of [{ id: "other" }, { severity: "minor" }, { fieldKey: "\0" }]) {
		const defects = [{ ...facts.defects[0], ...change }];
		assertRefused(
			() => yard.inspect({ confirmedDefectIds, facts: { ...facts, defects } }),
			"invalid",
		);
	}
});

test("a checklist for another type of truck starts no shift, and drops no fail", () => {
	const yard = readyYard();
	const fields = ["flatbed", "heavy"].flatMap(type => [
		{ key: type, label: type, type: "section", truckTypes: [type] },
		{ key: `${type}Gear`, label: "Gear", type: "passfail", required: true },
	]);
	const form = { kind: "inspection", title: "Sample check", fields };
	const both = yard.publish({ ...form, truckTypes: ["flatbed", "heavy"] });
	const heavyGear = { result: "pass" };
	const asHeavy = { ...both, facts: { ...factsNow(yard), truckType: "heavy" } };
	assertRefused(
		() => start(yard, yard.inspect({ ...asHeavy, answers: { heavyGear } })),
		"inspection_needed",
	);

	const answers = { heavyGear, flatbedGear: { result: "fail", note: "Cracked" } };
	assert.deepEqual(Object.keys(badFieldsOf(() => yard.inspect({ ...asHeavy, answers }))), [
		"flatbedGear",
	]);
	const heavyOnly = yard.publish({ ...form, truckTypes: ["heavy"] });
	assert.deepEqual(Object.keys(badFieldsOf(() => yard.inspect({ ...heavyOnly, answers: {} }))), [
		"templateId",
	]);
});

test("a fail that merges into a later report's defect still holds its driver, and dates the grounding", () => {
	const yard = readyYard();
	yard.inspect({ answers: BAD_BRAKES }, yard.manager);
	yard.inspect({ answers: BAD_BRAKES, at: ago(yard, 60) });
	const passed = yard.inspect({ at: ago(yard, 55) });
	assert.equal(defectsOf(yard).length, 1);
	assertRefused(() => start(yard, passed, ago(yard, 50)), "truck_out_of_service");
	assert.equal(wasGroundedAt(yard.records, yard.truck.id, ago(yard, 50)), true);
});

test("a note is a new defect if it is less grave, or if the driver did not find the old one", () => {
	const yard = readyYard();
	yard.inspect({ answers: failing("lights", "No brake lights") });
	yard.inspect({ answers: noted("lights", "Side marker dim") });
	yard.inspect({ answers: noted("lights", "Still dim") });
	assert.deepEqual(
		defectsOf(yard).map(({ timesConfirmed }) => timesConfirmed),
		[0, 1],
	);
	yard.inspect({ answers: noted("lights", "Lens cracked"), facts: factsNow(yard) });
	assert.equal(defectsOf(yard).length, 3);
});

test("a certificate carries what later drivers added to its defect", () => {
	const yard = readyYard();
	yard.inspect({ answers: BAD_BRAKES });
	yard.inspect({ answers: noted("service_brakes", "Line cut at the rear axle") });
	yard.resolve(defectsOf(yard)[0]);
	const [record] = allOf(yard.records.repairs);
	assert.match(
		documentHtml({ kind: "repair", record }),
		/Soft pedal.*added: Line cut at the rear axle/s,
	);
});

test("the three signatures are in order, whatever the clocks say", () => {
	const yard = readyYard();
	const { submittedAt, defectIds } = yard.inspect({ answers: BAD_BRAKES });
	assert.equal(yard.resolve(defectsOf(yard)[0], { at: ago(yard, 600) }).resolvedAt, submittedAt);
	yard.inspect({ reviewedDefectIds: defectIds, at: ago(yard, 120) });
	assert.equal(defectsOf(yard)[0].state, "resolved");
});

test("a shift that arrives after a later one has ended is not left open", () => {
	const yard = readyYard();
	const inspection = yard.inspect({ at: ago(yard, 200) });
	const later = start(yard, inspection, ago(yard, 100));
	yard.write(yard.driver, "endShift", { shiftId: later.id });
	assert.equal(start(yard, inspection, ago(yard, 150)).endedAt, later.startedAt);
});

test("a shift begun in a grounded truck is told of, though the truck was repaired before it arrived", () => {
	const yard = readyYard();
	yard.inspect({ answers: BAD_BRAKES, at: ago(yard, 60) }, yard.manager);
	yard.resolve(defectsOf(yard)[0]);
	start(yard, yard.inspect({ at: ago(yard, 50) }), ago(yard, 45));
	assert.deepEqual(
		yard.last.changes.alerts.map(({ kind }) => kind),
		["truck_grounded", "truck_grounded"],
	);
});

test("a pre-trip from before a grounding never makes the truck ready again", () => {
	const yard = readyYard();
	yard.inspect();
	const { defectIds } = yard.inspect({ purpose: "post_trip", answers: BAD_BRAKES });
	yard.resolve(defectsOf(yard)[0]);
	yard.inspect({ purpose: "post_trip", reviewedDefectIds: defectIds });
	const standing = () => fleetOf(yard.records, "2027-01-15")[0].standing;
	assert.equal(standing(), "inspect_again");
	yard.inspect();
	assert.equal(standing(), "ready");
});

test("a pass from a phone that had not heard of a grounding is flagged and told of, and its shift refused", () => {
	const yard = readyYard();
	const facts = factsNow(yard);
	yard.inspect({ answers: BAD_BRAKES }, yard.manager);
	const passed = yard.inspect({ facts });
	assert.deepEqual(passed.flags, ["unheard"]);
	assert.deepEqual(
		yard.last.changes.alerts.map(({ userId }) => userId),
		[yard.driver.userId, yard.manager.userId],
	);
	assertRefused(() => start(yard, passed), "truck_out_of_service");
	assert.deepEqual(yard.inspect({ facts, at: ago(yard, 60) }).flags, [], "it was sound then");
});

test("a pass of a truck that was shown as out of service says so, and is never valid", () => {
	const yard = readyYard();
	yard.inspect({ answers: BAD_BRAKES });
	const facts = factsNow(yard);
	yard.resolve(defectsOf(yard)[0]);
	const record = yard.inspect({ facts });
	assert.match(lapseNotice(record, yard.records, yard.now), /^No longer valid/);
	assert.match(documentHtml({ kind: "inspection", record }), /the truck is out of service/);
	assert.equal(
		pdfFileName({ kind: "inspection", record }),
		"Daily-pre-trip-inspection-FLAT-12-2027-01-15.pdf",
	);
});
