import assert from "node:assert/strict";
import { test } from "node:test";
import { maySeeDocument, maySeeJob } from "../jobs/access.js";
import { HOUR, shiftedBy } from "../values/time.js";
import { WRITES } from "../writes/catalogue.js";
import { A_TOW } from "./support/company.js";
import { assertRefused, badFieldsOf } from "./support/refusals.js";
import { readyYard } from "./support/yard.js";

const driversWrites = (yard, job) => [
	() => yard.move(job, "on_scene"),
	() => yard.move(job, "towing"),
	() => yard.sign(job),
	() => yard.invoice(job),
];

test("a job needs a customer and a pickup, and each missing one is named", () => {
	const { jobAt } = readyYard();
	assert.deepEqual(
		badFieldsOf(() => jobAt("new", { customerName: "   ", pickup: {} })),
		{
			customerName: "Enter the customer's name.",
			"pickup.address": "Enter the pickup address.",
		},
	);
});

test("a job made on a phone has no number or tracking link until the server has it", () => {
	const { onPhone, dispatcher, jobAt } = readyYard();
	const { number, trackingToken } = onPhone(dispatcher, "createJob", A_TOW);
	assert.deepEqual([number, trackingToken], [null, null]);
	assert.deepEqual([jobAt("new").number, jobAt("new").number], ["1001", "1002"]);
});

test("a job moves one step at a time, and not before it has a driver", () => {
	const { jobAt, move, dispatcher } = readyYard();
	assertRefused(() => move(jobAt("new"), "assigned", dispatcher), "driver_needed");
	for (const step of ["on_scene", "completed", "constructor"]) {
		assertRefused(() => move(jobAt("assigned"), step), "step_out_of_order");
	}
});

test("a step's time is the time of the act, and never precedes the previous step's", () => {
	const yard = readyYard();
	const { id: jobId, statusTimes } = yard.jobAt("assigned");
	yard.now = shiftedBy(statusTimes.assigned, 2 * HOUR);
	const enter = (step, hours) =>
		yard.write(yard.driver, "moveJob", {
			jobId,
			step,
			at: shiftedBy(statusTimes.assigned, hours * HOUR),
		});
	enter("en_route", 1);
	const { en_route, on_scene } = enter("on_scene", -5).statusTimes;
	assert.deepEqual([en_route, on_scene], Array(2).fill(shiftedBy(statusTimes.assigned, HOUR)));
});

test("after dispatch advances a job for an offline driver, all the driver's own work lands", () => {
	const yard = readyYard();
	const job = yard.jobAt("assigned");
	yard.move(job, "en_route", yard.dispatcher);
	const advanced = yard.move(job, "on_scene", yard.dispatcher);
	assert.deepEqual([yard.move(job, "en_route"), yard.move(job, "on_scene")], [advanced, advanced]);
	yard.sign(job);
	yard.invoice(job);
	assert.equal(yard.move(job, "towing").status, "towing");
});

test("a driver sees only their own job and its documents, and the office sees all", () => {
	const yard = readyYard();
	const job = yard.jobAt("on_scene");
	const [consent, inspection] = [yard.sign(job), yard.inspect()];
	const people = [yard.driver, yard.dispatcher, yard.manager, yard.hire("driver")];
	for (const maySee of [
		who => maySeeJob(who, job),
		who => maySeeDocument(who, consent, job),
		who => maySeeDocument(who, inspection),
	]) {
		assert.deepEqual(people.map(maySee), [true, true, true, false]);
	}
	assertRefused(() => yard.move(job, "towing", people[3]), "not_found");
});

test("a reassigned job keeps its step, and its former driver is told why they are refused", () => {
	const yard = readyYard();
	const job = yard.jobAt("on_scene");
	assert.equal(yard.assign(job, yard.hire("driver")).step, "on_scene");
	for (const write of driversWrites(yard, job)) assertRefused(write, "job_reassigned");
	yard.assign(job, yard.driver);
	assert.equal(yard.sign(job).locked, true);
});

test("a job goes only to an active driver or a manager", () => {
	const { jobAt, assign, write, driver, dispatcher, manager } = readyYard();
	write(manager, "editMember", { userId: driver.userId, active: false });
	for (const who of [driver, dispatcher]) assertRefused(() => assign(jobAt("new"), who), "invalid");
	assert.equal(assign(jobAt("new"), manager).status, "assigned");
});

test("only the office cancels, with a reason, and a cancelled job takes no more work", () => {
	const yard = readyYard();
	const job = yard.jobAt("on_scene");
	assertRefused(() => yard.cancel(job, yard.driver), "wrong_role");
	const noReason = { jobId: job.id, status: "cancelled", reason: " " };
	assertRefused(() => yard.write(yard.dispatcher, "moveJob", noReason), "invalid");
	assert.equal(yard.cancel(job).cancelReason, "Customer left");
	for (const write of driversWrites(yard, job)) assertRefused(write, "job_cancelled");
});

test("a completed job cannot be cancelled, reassigned or given another form", () => {
	const { jobAt, cancel, assign, sign, manager } = readyYard();
	const job = jobAt("completed");
	for (const write of [() => cancel(job), () => assign(job, manager), () => sign(job)]) {
		assertRefused(write, "job_completed");
	}
});

test("only a cancellation is listed as one among the waiting writes", () => {
	const yard = readyYard();
	const { id: jobId } = yard.jobAt("assigned");
	const describe = input => WRITES.moveJob.describe({ jobId, ...input }, yard.records);
	assert.deepEqual(
		[{ step: "en_route" }, { status: "en_route" }, { status: "cancelled" }].map(describe),
		["En route", "En route", "Cancel job"],
	);
});
