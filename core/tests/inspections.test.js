import assert from "node:assert/strict";
import { test } from "node:test";
import { describeResult } from "../inspections/results.js";
import { allOf } from "../records/collections.js";
import { ALL_PASS, AN_X } from "./support/company.js";
import { assertRefused, badFieldsOf } from "./support/refusals.js";
import { BAD_BRAKES, readyYard } from "./support/yard.js";

const failing = (key, ...defects) => ({ ...ALL_PASS, [key]: { result: "fail", defects } });
const isGrounded = ({ records, truck }) => records.trucks[truck.id].outOfService;
const defectsOf = ({ records }) => allOf(records.defects);
const resolve = ({ write, manager }, { id }) =>
	write(manager, "resolveDefect", { defectId: id, outcome: "repaired", signature: AN_X });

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
	resolve(yard, steering);
	assert.equal(isGrounded(yard), true);
	resolve(yard, tires);
	assert.equal(isGrounded(yard), false);
	assertRefused(() => resolve(yard, tires), "defect_closed");
});

test("the next inspection reviews the resolved defects that it names, and no open one", () => {
	const yard = readyYard();
	yard.inspect({
		answers: { ...failing("horn", "Does not sound"), tires: BAD_BRAKES.service_brakes },
	});
	resolve(yard, defectsOf(yard)[1]);
	yard.inspect({ reviewedDefectIds: defectsOf(yard).map(({ id }) => id) });
	assert.deepEqual(
		defectsOf(yard).map(({ state }) => state),
		["open", "reviewed"],
	);
});
