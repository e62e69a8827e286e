import assert from "node:assert/strict";
import { test } from "node:test";
import { isInAudience } from "../records/audiences.js";
import { BAD_BRAKES, readyYard } from "./support/yard.js";

function yardWithRelief() {
	const yard = readyYard();
	return Object.assign(yard, { relief: yard.hire("driver") });
}

/** Who hears an event of the last write. A collection's name stands for its `records.changed`. */
function hearersOf(yard, subject) {
	const events = yard.last.events.filter(
		({ name, payload }) => name === subject || (name === "records.changed" && payload[subject]),
	);
	return ["driver", "relief", "dispatcher", "manager"].filter(person =>
		events.some(({ audience }) => isInAudience(yard[person], audience)),
	);
}

test("no driver hears of a job until it is theirs, and they hear that it is only once", () => {
	const yard = yardWithRelief();
	const job = yard.jobAt("new");
	assert.deepEqual(hearersOf(yard, "job.updated"), ["dispatcher", "manager"]);
	yard.assign(job, yard.driver);
	assert.deepEqual(hearersOf(yard, "job.assigned"), ["driver"]);
	yard.move(job, "en_route");
	assert.deepEqual(hearersOf(yard, "job.assigned"), []);
	assert.deepEqual(hearersOf(yard, "job.updated"), ["driver", "dispatcher", "manager"]);
});

test("a former driver learns that the job has gone, and nothing more about it", () => {
	const yard = yardWithRelief();
	const { id, number } = yard.assign(yard.jobAt("en_route"), yard.relief);
	const heard = yard.last.events.filter(({ audience }) => isInAudience(yard.driver, audience));
	assert.deepEqual(
		heard.map(({ name, payload }) => [name, payload]),
		[["job.withdrawn", { id, number }]],
	);
});

test("managers hear of a failed inspection once, and everybody of the grounded truck", () => {
	const yard = yardWithRelief();
	yard.inspect();
	assert.deepEqual(hearersOf(yard, "inspection.failed"), []);
	const { id } = yard.inspect({ answers: BAD_BRAKES });
	assert.deepEqual(hearersOf(yard, "inspection.failed"), ["manager"]);
	assert.deepEqual(hearersOf(yard, "trucks"), ["driver", "relief", "dispatcher", "manager"]);
	yard.write(yard.driver, "attachPdf", { documentId: id, url: `/media/${"f".repeat(64)}` });
	assert.deepEqual(hearersOf(yard, "inspection.failed"), []);
});

test("a signed form goes to its author alone, and an invoice to the job's driver and the office", () => {
	const yard = yardWithRelief();
	const job = yard.jobAt("on_scene");
	yard.sign(job);
	assert.deepEqual(hearersOf(yard, "submissions"), ["driver"]);
	yard.write(yard.dispatcher, "issueInvoice", yard.invoiceBody(job));
	assert.deepEqual(hearersOf(yard, "invoices"), ["driver", "dispatcher", "manager"]);
});

test("a form's draft stays with managers, and its published version goes to all", () => {
	const yard = yardWithRelief();
	const fields = [{ key: "note", label: "Note", type: "text" }];
	yard.publish({ kind: "custom", title: "Sample form", fields });
	assert.deepEqual(hearersOf(yard, "templates"), ["manager"]);
	assert.equal(hearersOf(yard, "templateVersions").length, 4);
});

test("a member is told when their access changes, and no other driver learns their details", () => {
	const yard = yardWithRelief();
	const edit = changes =>
		yard.write(yard.manager, "editMember", { userId: yard.driver.userId, ...changes });
	edit({ phone: "555-0100" });
	assert.deepEqual(hearersOf(yard, "members"), ["driver", "dispatcher", "manager"]);
	assert.deepEqual(hearersOf(yard, "access.changed"), []);
	edit({ active: false });
	assert.deepEqual(hearersOf(yard, "access.changed"), ["driver"]);
});
