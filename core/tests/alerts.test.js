import assert from "node:assert/strict";
import { test } from "node:test";
import { subjectOf, unreadAlerts } from "../alerts/alerts.js";
import { PUSHES, alertPush } from "../alerts/pushes.js";
import { allOf } from "../records/collections.js";
import { HOUR, shiftedBy } from "../values/time.js";
import { ALL_PASS } from "./support/company.js";
import { assertRefused } from "./support/refusals.js";
import { BAD_BRAKES, readyYard } from "./support/yard.js";

const FAILED = "FLAT 12 failed its inspection";
const GROUNDED = "FLAT 12 was taken out of service while a phone was offline";

const alertsOf = (yard, { userId }) => unreadAlerts(yard.records, userId);
const wordsFor = (yard, who) => alertsOf(yard, who).map(({ title, body }) => [title, body]);
const opensFor = (yard, who) => subjectOf(alertsOf(yard, who)[0], yard.records, who);
const alerted = yard => allOf(yard.records.alerts).map(({ userId }) => userId);
const failBrakes = (yard, who, at) => yard.inspect({ answers: BAD_BRAKES, at }, who);
const startShift = (yard, who, at) =>
	yard.write(who, "startShift", { inspectionId: yard.inspect({ at }, who).id, at });

test("a fail alerts each active manager, with what failed and who said so", () => {
	const yard = readyYard();
	const [partner, former] = [yard.hire("manager"), yard.hire("manager")];
	yard.write(yard.manager, "editMember", { userId: former.userId, active: false });
	const { id } = failBrakes(yard);
	assert.deepEqual(alerted(yard), [yard.manager.userId, partner.userId]);
	assert.deepEqual(wordsFor(yard, partner), [
		[FAILED, "Service brakes. Reported by Sample Driver."],
	]);
	assert.deepEqual(opensFor(yard, partner), { kind: "inspection", id });
});

test("a pass alerts nobody, even with a minor defect", () => {
	const yard = readyYard();
	const { fields } = yard.inspect();
	const { key } = fields.find(({ type, critical }) => type === "passfail" && !critical);
	yard.inspect({ answers: { ...ALL_PASS, [key]: { result: "fail", note: "Worn" } } });
	assert.equal(allOf(yard.records.defects).length, 1);
	assert.deepEqual(alerted(yard), []);
});

test("the words name three major defects, count the rest, and leave out minor ones", () => {
	const yard = readyYard();
	const labels = ["Mirrors", "Brakes", "Steering", "Tyres", "Winch", "Chains"];
	const fields = labels.map((label, index) => ({
		...{ key: label.toLowerCase(), label },
		...{ type: "passfail", critical: index > 0 },
	}));
	const form = yard.publish({ kind: "inspection", title: "Sample check", fields });
	const answers = Object.fromEntries(
		fields.map(({ key }) => [key, { result: "fail", note: "Bad" }]),
	);
	yard.inspect({ ...form, answers });
	assert.deepEqual(wordsFor(yard, yard.manager), [
		[FAILED, "Brakes; Steering; Tyres and 2 others. Reported by Sample Driver."],
	]);
});

test("a major defect in mid-shift is not called a failed inspection", () => {
	const yard = readyYard();
	startShift(yard, yard.driver);
	const { service_brakes } = BAD_BRAKES;
	yard.inspect({
		purpose: "defect_report",
		itemKey: "service_brakes",
		answers: { service_brakes },
	});
	assert.deepEqual(alerted(yard), [yard.manager.userId]);
	assert.equal(alertsOf(yard, yard.manager)[0].title, "FLAT 12 has a major defect");
});

test("a driver on shift in the truck is alerted, but has no report to open", () => {
	const yard = readyYard();
	startShift(yard, yard.driver);
	failBrakes(yard, yard.manager);
	assert.deepEqual(alerted(yard), [yard.driver.userId]);
	assert.equal(opensFor(yard, yard.driver), undefined);
});

test("a shift begun offline in a grounded truck alerts its driver and the managers", () => {
	const yard = readyYard();
	const offlineAt = shiftedBy(yard.now, -HOUR);
	failBrakes(yard, yard.manager);
	startShift(yard, yard.driver, offlineAt);
	assert.deepEqual(wordsFor(yard, yard.driver), [
		[GROUNDED, "You started a shift in it before your phone had heard."],
	]);
	assert.deepEqual(wordsFor(yard, yard.manager), [
		[GROUNDED, "Sample Driver started a shift in it before the phone had heard."],
	]);
	assert.deepEqual(opensFor(yard, yard.manager), { kind: "truck", id: yard.truck.id });
	assert.equal(opensFor(yard, yard.driver), undefined);
});

test("a job begun in a grounded truck alerts them too, and opens for as long as they may see it", () => {
	const yard = readyYard();
	const begin = job =>
		yard.write(yard.driver, "moveJob", { jobId: job.id, step: "en_route", truckId: yard.truck.id });
	begin(yard.jobAt("assigned"));
	assert.deepEqual(alerted(yard), []);

	failBrakes(yard, yard.manager);
	const job = begin(yard.jobAt("assigned"));
	assert.deepEqual(wordsFor(yard, yard.manager), [
		[GROUNDED, `Sample Driver began job ${job.number} in it before the phone had heard.`],
	]);
	assert.deepEqual(opensFor(yard, yard.driver), { kind: "job", id: job.id });
	yard.assign(job, yard.hire("driver"));
	assert.equal(opensFor(yard, yard.driver), undefined);
	assert.deepEqual(opensFor(yard, yard.manager), { kind: "job", id: job.id });
});

test("alerts come newest first by when it happened, until their own reader has read them", () => {
	const yard = readyYard();
	const partner = yard.hire("manager");
	const recent = failBrakes(yard);
	const late = failBrakes(yard, yard.driver, shiftedBy(yard.now, -HOUR));
	const [first, second] = alertsOf(yard, yard.manager);
	assert.deepEqual([first.raisedAt, second.raisedAt], [recent.submittedAt, late.submittedAt]);

	const read = who => yard.write(who, "readAlert", { alertId: first.id });
	assertRefused(() => read(partner), "not_found");
	assert.deepEqual(read(yard.manager), read(yard.manager));
	assert.deepEqual(alertsOf(yard, yard.manager), [second]);
	assert.equal(alertsOf(yard, partner).length, 2);
});

test("a failure's push is its stored alert, and a manager gets none for their own", () => {
	const yard = readyYard();
	const { manager } = yard;
	const pushFor = inspection => PUSHES["inspection.failed"](inspection, manager.userId);
	const push = pushFor(failBrakes(yard));
	assert.deepEqual(push, alertPush(alertsOf(yard, manager)[0], yard.records, manager));
	assert.equal(pushFor(failBrakes(yard, manager)), undefined);
});

test("a job's push says where, what, and whether it is urgent", () => {
	const yard = readyYard();
	const pushFor = details => PUSHES["job.assigned"](yard.jobAt("assigned", details));
	const { title, body } = pushFor();
	assert.deepEqual([title, body], ["New job: 410 Harbour Road", "Silver Honda Civic, ABCD 123"]);
	assert.equal(pushFor({ priority: "urgent" }).title, "Urgent job: 410 Harbour Road");
});
