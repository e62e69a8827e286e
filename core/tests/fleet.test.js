import assert from "node:assert/strict";
import { test } from "node:test";
import { byStanding, fleetOf, searchFleet, shiftsOutsideFleet } from "../inspections/fleet.js";
import {
	defectsToWork,
	describeTimeOpen,
	effectOfSignOff,
	otherOpenDefects,
} from "../inspections/signOff.js";
import { DAY, HOUR, MINUTE, addDays, shiftedBy } from "../values/time.js";
import { ALL_PASS, AN_X } from "./support/company.js";
import { readyYard } from "./support/yard.js";

const TODAY = "2027-01-15";

const standingOn = (yard, day = TODAY) => fleetOf(yard.records, day)[0].standing;
const platesOf = fleet => fleet.map(({ truck }) => truck.plate);
const keysOf = defects => defects.map(({ fieldKey }) => fieldKey);

const addTruck = (yard, plate) => yard.write(yard.manager, "addTruck", { plate, type: "heavy" });
const retire = yard =>
	yard.write(yard.manager, "editTruck", { truckId: yard.truck.id, active: false });
const startShift = yard =>
	yard.write(yard.driver, "startShift", { inspectionId: yard.inspect().id });
const repair = (yard, { id }) =>
	yard.write(yard.manager, "resolveDefect", { defectId: id, outcome: "repaired", signature: AN_X });

/** Fails one item, and gives its defect. Brakes and steering are critical, and lights are not. */
function fail(yard, key, changes) {
	const answers = { ...ALL_PASS, [key]: { result: "fail", note: "Sample fault" } };
	const { defectIds } = yard.inspect({ answers, ...changes });
	return yard.records.defects[defectIds[0]];
}

test("a pass makes a truck ready for that day alone", () => {
	const yard = readyYard();
	assert.equal(standingOn(yard), "not_inspected");
	yard.inspect();
	assert.equal(standingOn(yard), "ready");
	assert.equal(standingOn(yard, addDays(TODAY, 1)), "not_inspected");
});

test("a post-trip does not count as the day's inspection", () => {
	const yard = readyYard();
	yard.inspect({ purpose: "post_trip" });
	assert.equal(standingOn(yard), "not_inspected");
});

test("a minor defect shows until it is signed off, whatever later inspections say", () => {
	const yard = readyYard();
	const lamp = fail(yard, "lights");
	yard.inspect();
	assert.equal(standingOn(yard), "with_defects");
	repair(yard, lamp);
	assert.equal(standingOn(yard), "ready");
});

test("a truck that failed today and was repaired is neither ready nor called uninspected", () => {
	const yard = readyYard();
	const brakes = fail(yard, "service_brakes");
	assert.equal(standingOn(yard), "out_of_service");
	assert.equal(standingOn(yard, addDays(TODAY, 1)), "out_of_service");
	repair(yard, brakes);
	assert.equal(standingOn(yard), "inspect_again");
	assert.equal(standingOn(yard, addDays(TODAY, 1)), "not_inspected");
	yard.inspect();
	assert.equal(standingOn(yard), "inspect_again");
	yard.inspect({ reviewedDefectIds: Object.keys(yard.records.defects) });
	assert.equal(standingOn(yard), "ready");
});

test("a shift is listed until it ends, even once its truck is not in use", () => {
	const yard = readyYard();
	const shift = startShift(yard);
	assert.deepEqual(fleetOf(yard.records, TODAY)[0].shifts, [shift]);
	assert.deepEqual(shiftsOutsideFleet(yard.records), []);
	retire(yard);
	assert.deepEqual(fleetOf(yard.records, TODAY), []);
	assert.deepEqual(shiftsOutsideFleet(yard.records), [shift]);
	yard.write(yard.manager, "endShift", { shiftId: shift.id });
	assert.deepEqual(shiftsOutsideFleet(yard.records), []);
});

test("the fleet is grouped gravest first, and searched by plate or driver however it is typed", () => {
	const yard = readyYard();
	startShift(yard);
	addTruck(yard, "AB-100");
	fail(yard, "steering", { truckId: addTruck(yard, "ZED 1").id });
	const fleet = fleetOf(yard.records, TODAY);
	assert.deepEqual(platesOf(Object.values(byStanding(fleet)).flat()), [
		"ZED 1",
		"AB-100",
		"FLAT 12",
	]);
	assert.deepEqual(
		["ab 10", "flat12", "sample driver", "(", " "].map(words =>
			platesOf(searchFleet(fleet, words)),
		),
		[["AB-100"], ["FLAT 12"], ["FLAT 12"], [], ["AB-100", "FLAT 12", "ZED 1"]],
	);
});

test("defects are worked gravest first, then oldest, and leave the list once reviewed", () => {
	const yard = readyYard();
	const other = addTruck(yard, "ZED 1");
	fail(yard, "lights");
	const steering = fail(yard, "steering");
	fail(yard, "service_brakes", { truckId: other.id });
	const listed = truckId => Object.values(defectsToWork(yard.records, truckId)).map(keysOf);
	assert.deepEqual(listed(), [["steering", "service_brakes"], ["lights"], []]);
	assert.deepEqual(listed(other.id), [["service_brakes"], [], []]);
	assert.deepEqual(keysOf(otherOpenDefects(yard.records, steering)), ["lights"]);
	repair(yard, steering);
	assert.deepEqual(listed(), [["service_brakes"], ["lights"], ["steering"]]);
	yard.inspect({ reviewedDefectIds: [steering.id] });
	assert.deepEqual(listed(), [["service_brakes"], ["lights"], []]);
});

test("what a sign-off promises about the truck is what then happens", () => {
	const yard = readyYard();
	const [lamp, brakes, steering] = ["lights", "service_brakes", "steering"].map(key =>
		fail(yard, key),
	);
	const effect = (...defects) => {
		const { headline, grounding } = effectOfSignOff(yard.records, defects);
		return [headline, ...keysOf(grounding)];
	};
	assert.deepEqual(effect(brakes), ["FLAT 12 will stay out of service", "steering"]);
	assert.deepEqual(effect(brakes, steering), ["FLAT 12 will return to service"]);
	assert.deepEqual(effect(repair(yard, brakes)), ["FLAT 12 is still out of service", "steering"]);
	assert.equal(standingOn(yard), "out_of_service");
	assert.deepEqual(effect(repair(yard, steering)), ["FLAT 12 is back in service"]);
	assert.equal(standingOn(yard), "inspect_again");
	assert.deepEqual(effect(lamp), ["FLAT 12 will stay in service"]);
	retire(yard);
	assert.deepEqual(effect(lamp), ["FLAT 12 is not in use"]);
});

test("a defect's age is in its largest whole unit, and a slow clock never makes it negative", () => {
	const reportedAt = "2027-01-15T16:00:00.000Z";
	assert.deepEqual(
		[-MINUTE, MINUTE, HOUR - 1, DAY - 1, 40 * DAY].map(age =>
			describeTimeOpen({ reportedAt }, shiftedBy(reportedAt, age)),
		),
		[
			"Just reported",
			"Open for 1 minute",
			"Open for 59 minutes",
			"Open for 23 hours",
			"Open for 40 days",
		],
	);
});
