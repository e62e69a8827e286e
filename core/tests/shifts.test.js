import assert from "node:assert/strict";
import { test } from "node:test";
import { driverDayOf, trucksOnOffer } from "../inspections/driverDay.js";
import { fleetOf } from "../inspections/fleet.js";
import { needBeforeNextJob, openShiftOf, shiftRefusal } from "../inspections/shiftRule.js";
import { allOf } from "../records/collections.js";
import { HOUR, shiftedBy } from "../values/time.js";
import { assertRefused } from "./support/refusals.js";
import { BAD_BRAKES, readyYard } from "./support/yard.js";

const start = (yard, { id }, at) => yard.write(yard.driver, "startShift", { inspectionId: id, at });
const needOf = ({ records, driver, now }) => needBeforeNextJob(records, driver.userId, now);
const dayOf = ({ records, driver, now: at, offsetAt }) =>
	driverDayOf(records, driver.userId, { at, offsetAt });
const addTruck = (yard, plate) => yard.write(yard.manager, "addTruck", { plate, type: "heavy" }).id;
const groundTruck = (yard, at) => yard.inspect({ answers: BAD_BRAKES, at }, yard.manager);

test("with no inspection there is no shift, and so no job", () => {
	const yard = readyYard();
	assert.equal(shiftRefusal(yard.records, undefined, {}).code, "inspection_needed");
	assert.equal(needOf(yard), "shift");
});

test("today's pass starts a shift on the inspected truck", () => {
	const yard = readyYard();
	assert.equal(start(yard, yard.inspect()).truckId, yard.truck.id);
	assert.equal(needOf(yard), undefined);
});

test("a fail blocks the shift, and so does the pass that came before it", () => {
	const yard = readyYard();
	const [passed, failed] = [yard.inspect(), yard.inspect({ answers: BAD_BRAKES })];
	assertRefused(() => start(yard, failed), "inspection_failed");
	assertRefused(() => start(yard, passed), "inspection_needed");
});

test("passing again does not free a grounded truck; a repair does", () => {
	const yard = readyYard();
	yard.inspect({ answers: BAD_BRAKES });
	const passed = yard.inspect();
	assertRefused(() => start(yard, passed), "truck_out_of_service");
	yard.resolve(allOf(yard.records.defects)[0]);
	assert.equal(start(yard, passed).endedAt, null);
});

test("someone else's pass, or a retired truck, starts no shift", () => {
	const yard = readyYard();
	assertRefused(() => start(yard, yard.inspect({}, yard.manager)), "inspection_needed");
	yard.write(yard.manager, "editTruck", { truckId: yard.truck.id, active: false });
	assertRefused(() => start(yard, yard.inspect()), "truck_out_of_service");
});

test("a pass at 22:00 starts no shift at 00:30, but one begun before midnight carries on", () => {
	const yard = readyYard();
	yard.now = "2027-01-16T06:00:00.000Z";
	const inspection = yard.inspect();
	yard.now = "2027-01-16T08:30:00.000Z";
	assertRefused(() => start(yard, inspection), "inspection_needed");
	start(yard, inspection, "2027-01-16T06:05:00Z");
	assert.equal(needOf(yard), undefined);
	yard.now = shiftedBy(inspection.submittedAt, 24 * HOUR);
	assert.equal(needOf(yard), "inspection");
});

test("a shift begun offline before the truck was grounded stands, but takes no new job", () => {
	const yard = readyYard();
	const offlineAt = shiftedBy(yard.now, -HOUR);
	groundTruck(yard, shiftedBy(offlineAt, -HOUR));
	const inspection = yard.inspect({ at: offlineAt });
	assertRefused(() => start(yard, inspection), "truck_out_of_service");
	assert.equal(start(yard, inspection, offlineAt).startedAt, offlineAt);
	assert.equal(needOf(yard), "truck");
});

test("a driver is held to their own failed report, however late it arrives", () => {
	const yard = readyYard();
	const at = shiftedBy(yard.now, -HOUR);
	yard.inspect({ answers: BAD_BRAKES, at: shiftedBy(at, -HOUR) });
	assertRefused(() => start(yard, yard.inspect({ at }), at), "truck_out_of_service");
});

test("a new shift ends the last, and an older one that arrives late ends nothing", () => {
	const yard = readyYard();
	const earlier = shiftedBy(yard.now, -HOUR);
	const inspection = yard.inspect({ at: earlier });
	const [first, second] = [start(yard, inspection), start(yard, inspection)];
	assert.equal(yard.records.shifts[first.id].endedAt, second.startedAt);
	assert.equal(start(yard, inspection, earlier).endedAt, first.startedAt);
	assert.deepEqual(openShiftOf(yard.records, yard.driver.userId), second);
});

test("a shift ends once, never before it began, and not by another driver", () => {
	const yard = readyYard();
	const { id: shiftId, startedAt } = start(yard, yard.inspect());
	const end = (who, at) => yard.write(who, "endShift", { shiftId, at });
	assertRefused(() => end(yard.hire("driver")), "not_found");
	const ended = end(yard.driver, shiftedBy(startedAt, -HOUR));
	assert.equal(ended.endedAt, startedAt);
	assert.deepEqual(end(yard.driver), ended);
});

test("a fail on one truck leaves the pass on another ready, and its report the one to show", () => {
	const yard = readyYard();
	const passed = yard.inspect();
	const failed = yard.inspect({ truckId: addTruck(yard, "HEAVY 3"), answers: BAD_BRAKES });
	const { ready, report, latest, obstacle } = dayOf(yard);
	assert.deepEqual([ready, report, latest, obstacle], [passed, passed, failed, "truck"]);
});

test("on shift, the report to show is the shift's own, past midnight and past a newer pass", () => {
	const yard = readyYard();
	yard.now = "2027-01-16T06:00:00.000Z";
	const passed = yard.inspect();
	start(yard, passed);
	assert.equal(dayOf(yard).ready, undefined);
	yard.now = "2027-01-16T08:30:00.000Z";
	assert.deepEqual(dayOf(yard).report, passed);
	const other = yard.inspect({ truckId: addTruck(yard, "HEAVY 3") });
	assert.deepEqual([dayOf(yard).report, dayOf(yard).ready], [passed, other]);
});

test("a major defect in mid-shift stops the next job and not this one, until its repair is reviewed", () => {
	const yard = readyYard();
	start(yard, yard.inspect());
	const job = yard.jobAt("towing");
	const answers = { steering: { result: "fail", defects: ["Binding"] } };
	yard.inspect({ purpose: "defect_report", itemKey: "steering", answers });
	assert.equal(needOf(yard), "truck");
	yard.move(job, "delivered");
	yard.invoice(job);
	assert.equal(yard.move(job, "completed").status, "completed");

	const { id } = yard.resolve(allOf(yard.records.defects)[0]);
	assert.equal(needOf(yard), "review");
	assert.equal(fleetOf(yard.records, "2027-01-15")[0].standing, "inspect_again");
	yard.inspect();
	assert.deepEqual([dayOf(yard).ready, dayOf(yard).obstacle], [undefined, "review"]);
	const reviewing = yard.inspect({ reviewedDefectIds: [id] });
	assert.deepEqual([dayOf(yard).ready, needOf(yard)], [reviewing, "inspection"]);
	start(yard, reviewing);
	assert.equal(needOf(yard), undefined);
});

test("trucks are offered with the driver's last first, then free ones, and grounded ones apart", () => {
	const yard = readyYard();
	const [taken, , last] = ["A 1", "B 10", "C 3", "B 2"].map(plate => addTruck(yard, plate));
	const { id: inspectionId } = yard.inspect({ truckId: taken }, yard.manager);
	yard.write(yard.manager, "startShift", { inspectionId });
	const { id: shiftId } = start(yard, yard.inspect({ truckId: last }));
	yard.write(yard.driver, "endShift", { shiftId });
	groundTruck(yard);
	const groups = trucksOnOffer(yard.records, yard.driver.userId, "2027-01-15");
	assert.deepEqual(
		Object.values(groups).map(group => group.map(({ truck }) => truck.plate)),
		[["C 3"], ["B 2", "B 10", "A 1"], ["FLAT 12"]],
	);
});
