import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { checklistsFor } from "../inspections/checklist.js";
import { groundsTruck } from "../inspections/defects.js";
import { describeResult } from "../inspections/results.js";
import { allOf } from "../records/collections.js";
import { DAY, HOUR, MINUTE, shiftedBy } from "../values/time.js";
import { ALL_PASS } from "./support/company.js";
import { forAll } from "./support/properties.js";
import { assertRefused, badFieldsOf } from "./support/refusals.js";
import { A_PHOTO, BAD_BRAKES, failing, readyYard } from "./support/yard.js";

const isGrounded = ({ records, truck }) => records.trucks[truck.id].outOfService;
const defectsOf = ({ records }) => allOf(records.defects);

const RESULTS = [
	["every item passes", ALL_PASS, "Passed", []],
	["an item does not apply", { ...ALL_PASS, winch: { result: "na" } }, "Passed", []],
	["a minor defect is found", failing("lights", "One lamp out"), "Passed with defects", ["minor"]],
	[
		"a major defect is chosen",
		failing("lights", "One lamp out", "No headlights"),
		"Failed",
		["major"],
	],
	["a critical item fails with only a note", BAD_BRAKES, "Failed", ["major"]],
];

for (const [name, answers, result, severities] of RESULTS) {
	test(`when ${name}, the result is "${result}"`, () => {
		const yard = readyYard();
		assert.equal(describeResult(yard.inspect({ answers })), result);
		assert.deepEqual(
			defectsOf(yard).map(({ severity }) => severity),
			severities,
		);
		assert.equal(isGrounded(yard), result === "Failed");
	});
}

test("a hidden critical item cannot fail an inspection", () => {
	const yard = readyYard();
	const showIf = { field: "air", op: "is", value: true };
	const fields = [
		{ key: "air", label: "Has air brakes", type: "checkbox" },
		{ key: "lines", label: "Air lines", type: "passfail", critical: true, showIf },
	];
	const form = yard.publish({ kind: "inspection", title: "Sample inspection", fields });
	const inspect = air =>
		yard.inspect({ ...form, answers: { air, lines: { result: "fail", note: "Leak" } } });
	assert.deepEqual([inspect(false).result, inspect(true).result], ["pass", "fail"]);
});

test("an odometer of 0 is a reading; an empty, negative or fractional one is not", () => {
	const { inspect } = readyYard();
	assert.equal(inspect({ odometer: 0 }).odometer, 0);
	for (const odometer of [undefined, null, "", -1, 1.5]) {
		assert.deepEqual(Object.keys(badFieldsOf(() => inspect({ odometer }))), ["odometer"]);
	}
});

test("a consent form cannot serve as an inspection, nor a dispatcher as an inspector", () => {
	const { inspect, consentForm, dispatcher } = readyYard();
	assertRefused(() => inspect({ ...consentForm, answers: { agreed: true } }), "invalid");
	assertRefused(() => inspect({}, dispatcher), "wrong_role");
});

test("a later pass closes no defect; the truck returns when its last major one is resolved", () => {
	const yard = readyYard();
	yard.inspect({ answers: { ...failing("tires", "Flat"), steering: BAD_BRAKES.service_brakes } });
	yard.inspect({ answers: failing("horn", "Does not sound") });
	const [steering, tires] = defectsOf(yard);
	yard.resolve(steering);
	assert.equal(isGrounded(yard), true);
	yard.resolve(tires);
	assert.equal(isGrounded(yard), false);
	assertRefused(() => yard.resolve(tires), "defect_closed");
});

test("the next inspection reviews the resolved defects that it names, and no open one", () => {
	const yard = readyYard();
	yard.inspect({
		answers: { ...failing("horn", "Does not sound"), tires: BAD_BRAKES.service_brakes },
	});
	yard.resolve(defectsOf(yard)[1]);
	yard.inspect({ reviewedDefectIds: defectsOf(yard).map(({ id }) => id) });
	assert.deepEqual(
		defectsOf(yard).map(({ state }) => state),
		["open", "reviewed"],
	);
});

test("a new fault on an item with an open defect is a defect of its own, and the old one is confirmed", () => {
	const yard = readyYard();
	yard.inspect({ answers: failing("lights", "One lamp out") });
	const lights = { result: "fail", defects: ["One lamp out", "No headlights"], photos: [A_PHOTO] };
	yard.inspect({ answers: { ...ALL_PASS, lights } });
	assert.deepEqual(
		defectsOf(yard).map(each => [
			each.faults,
			each.severity,
			each.timesConfirmed,
			each.remarks.length,
		]),
		[
			[["One lamp out"], "minor", 1, 1],
			[["No headlights"], "major", 0, 0],
		],
	);
});

test("a defect found again after its repair is a new one, but a late report of it is not", () => {
	const yard = readyYard();
	const { submittedAt } = yard.inspect({ answers: BAD_BRAKES });
	yard.resolve(defectsOf(yard)[0]);
	yard.inspect({ answers: BAD_BRAKES, at: submittedAt }, yard.manager);
	assert.deepEqual([defectsOf(yard).length, isGrounded(yard)], [1, false]);
	yard.inspect({ answers: BAD_BRAKES });
	assert.deepEqual([defectsOf(yard).length, isGrounded(yard)], [2, true]);
});

test("a certificate that waited on a phone cannot clear a defect that was seen since", () => {
	const yard = readyYard();
	yard.inspect({ answers: BAD_BRAKES });
	const at = shiftedBy(yard.now, -MINUTE / 2);
	yard.inspect({ answers: BAD_BRAKES });
	assertRefused(() => yard.resolve(defectsOf(yard)[0], { at }), "defect_seen_since");
});

test("whatever is reported and repaired, a fail grounds the truck, as long as a major defect is open", () => {
	const faults = ["No brake lights", "No headlights", "One lamp out", "Reflector missing"];
	const step = fc.oneof(fc.subarray(faults), fc.nat());
	const yard = readyYard();
	const { records } = yard;
	forAll(fc.array(step, { maxLength: 6 }), steps => {
		yard.records = records;
		for (const each of steps) {
			const open = defectsOf(yard).filter(({ state }) => state === "open");
			if (Array.isArray(each)) {
				const lights = { result: "fail", defects: each, note: "Sample note" };
				const { result } = yard.inspect({ answers: { ...ALL_PASS, lights } });
				assert.ok(result === "pass" || isGrounded(yard));
			} else if (open.length > 0) yard.resolve(open[each % open.length]);
			assert.equal(isGrounded(yard), defectsOf(yard).some(groundsTruck));
			const named = defectsOf(yard).flatMap(one => (one.state === "open" ? one.faults : []));
			assert.equal(new Set(named).size, named.length, "no fault is open twice");
		}
	});
});

test("a defect report is one item with no odometer, and the driver can make it major", () => {
	const yard = readyYard();
	const report = answer =>
		yard.inspect({
			purpose: "defect_report",
			itemKey: "horn",
			odometer: undefined,
			answers: { horn: answer },
		});
	assertRefused(() => report({ result: "pass" }), "invalid");
	assert.equal(describeResult(report({ result: "fail", note: "Faint" })), "Minor defect");
	assert.equal(isGrounded(yard), false);
	assert.equal(
		describeResult(report({ result: "fail", defects: ["Not safe to drive"] })),
		"Major defect",
	);
	assert.equal(isGrounded(yard), true);
});

test("a form can demand a photo on a fail", () => {
	const yard = readyYard();
	const fields = [{ key: "rope", label: "Wire rope", type: "passfail", photoOnFail: true }];
	const form = yard.publish({ kind: "inspection", title: "Sample inspection", fields });
	const inspect = rope => yard.inspect({ ...form, answers: { rope } });
	const kinked = { result: "fail", note: "Kinked" };
	assert.deepEqual(
		badFieldsOf(() => inspect(kinked)),
		{ rope: "Add a photo of the defect." },
	);
	assert.equal(inspect({ ...kinked, photos: [A_PHOTO] }).failedCount, 1);
	assert.equal(inspect({ result: "pass" }).failedCount, 0);
});

test("a truck gets the form made for its type, or else one for any", () => {
	const [any, heavy] = [{ truckTypes: [] }, { truckTypes: ["heavy"] }];
	assert.deepEqual(checklistsFor([any, heavy], { type: "heavy" }), [heavy]);
	assert.deepEqual(checklistsFor([any, heavy], { type: "flatbed" }), [any]);
	assert.deepEqual(checklistsFor([heavy], { type: "flatbed" }), []);
});

test("a report keeps its start, time taken and place, and is flagged for what was seen", () => {
	const yard = readyYard();
	const taking = seconds => ({ startedAt: shiftedBy(yard.now, -1000 * seconds) });
	const place = { lat: 34.05, lng: -118.24, accuracy: 8 };
	const first = yard.inspect({ ...taking(300), place });
	assert.deepEqual([first.durationSeconds, first.place, first.flags], [300, place, []]);
	assert.deepEqual(yard.inspect(taking(20)).flags, ["fast"]);
	assert.deepEqual(yard.inspect({ odometer: 84_000 }).flags, ["odometer"]);
	assert.deepEqual(yard.inspect({ odometer: 85_000 }).flags, ["odometer"]);
	yard.now = shiftedBy(yard.now, 5 * DAY);
	const answers = { ...ALL_PASS, horn: { result: "pass", photos: [A_PHOTO] } };
	const withPhoto = yard.inspect({ odometer: 86_500, answers, libraryPhotos: [A_PHOTO] });
	assert.deepEqual(withPhoto.flags, ["library_photo"]);
});

test("a report that arrives late does not wind the truck's odometer back", () => {
	const yard = readyYard();
	yard.inspect({ odometer: 84_300 });
	const late = yard.inspect({ odometer: 84_210, at: shiftedBy(yard.now, -5 * HOUR) });
	assert.deepEqual(
		[late.flags, yard.records.trucks[yard.truck.id].lastOdometer.reading],
		[[], 84_300],
	);
});
