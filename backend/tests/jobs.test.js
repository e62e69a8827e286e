import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR, MINUTE } from "@towing/core/values/time";
import { A_TOW, emptyCompany, readyCompany } from "../../core/tests/support/company.js";
import { A_NOTE, finishJob, formWith, invoiceBody } from "./support/samples.js";
import {
	ago,
	assertRefused,
	atOnce,
	idsOf,
	pagesOf,
	serverForFile,
	statusesOf,
} from "./support/scenario.js";

const api = serverForFile();

const move = (who, { id }, body) => who.send(`PATCH /jobs/${id}/status`, body);
const assign = (who, { id }, { userId }) =>
	who.send(`POST /jobs/${id}/assign`, { driverId: userId });

test("a job reads back as it was created, dated by the company's day", async () => {
	const { dispatcher } = await readyCompany(api);
	const pickup = { address: "410 Harbour Road", lat: 43.65, lng: -79.38 };
	const job = await dispatcher.ok("POST /jobs", {
		...A_TOW,
		pickup,
		dropoff: undefined,
		at: "2024-01-16T01:00:00Z",
	});
	assert.deepEqual([job.status, job.runDate, job.dropoff], ["new", "2024-01-15", null]);
	assert.match(job.trackingToken, /^[\da-f]{32}$/);
	assert.deepEqual(await dispatcher.ok(`GET /jobs/${job.id}`), job);
	assert.deepEqual((await dispatcher.ok("GET /jobs?runDate=2024-01-15")).items, [job]);
	assert.deepEqual((await dispatcher.ok("GET /jobs?runDate=2024-01-16")).items, []);
});

test("creating a tow with no consent published says so", async () => {
	const { manager } = await emptyCompany(api);
	assert.match((await manager.ok("POST /jobs", A_TOW)).warnings[0], /No consent form/);
});

test("the tow waits for a consent, and completion for an invoice", async () => {
	const { driver, jobAt, consentBody, publish } = await readyCompany(api);
	const job = await jobAt("on_scene");
	const notAConsent = { ...(await publish(formWith([A_NOTE]))), answers: {} };
	await driver.ok("POST /form-submissions", consentBody(job.id, notAConsent));
	assertRefused(await move(driver, job, { step: "towing" }), 409, "consent_needed");

	await driver.ok("POST /form-submissions", consentBody(job.id));
	await move(driver, job, { status: "towing" });
	await move(driver, job, { status: "delivered" });
	assertRefused(await move(driver, job, { step: "completed" }), 409, "invoice_needed");

	const { id } = await driver.ok("POST /invoices", invoiceBody(job.id));
	await driver.ok(`POST /invoices/${id}/void`, { reason: "Sample" });
	assertRefused(await move(driver, job, { step: "completed" }), 409, "invoice_needed");
	await driver.ok("POST /invoices", invoiceBody(job.id, { paymentMethod: "account" }));
	assert.equal((await move(driver, job, { step: "completed" })).body.status, "completed");
});

test("a step cannot be skipped, and one already entered changes nothing", async () => {
	const { driver, dispatcher, jobAt } = await readyCompany(api);
	const job = await jobAt("assigned");
	assertRefused(await move(driver, job, { step: "on_scene" }), 409, "step_out_of_order");
	const { body: phonedIn } = await move(dispatcher, job, { step: "en_route" });
	assert.deepEqual((await move(driver, job, { step: "en_route" })).body, phonedIn);
	assertRefused(await move(driver, job, { status: "assigned" }), 409, "step_out_of_order");
});

test("ten requests for the next status at once move the job once", async () => {
	const { driver, jobAt } = await readyCompany(api);
	const job = await jobAt("assigned");
	const replies = await atOnce(10, () => move(driver, job, { status: "en_route" }));
	assert.deepEqual(statusesOf(replies), [200, ...Array(9).fill(409)]);
});

test("a step takes the time of the act, but not the future, nor before the last step", async () => {
	const { manager, driver } = await readyCompany(api);
	const job = await manager.ok("POST /jobs", { ...A_TOW, at: ago(3 * HOUR) });
	await manager.ok(`POST /jobs/${job.id}/assign`, { driverId: driver.userId, at: ago(4 * HOUR) });
	const at = ago(HOUR);
	await move(driver, job, { step: "en_route", at });
	const { stepTimes } = (await move(driver, job, { step: "on_scene", at: ago(-HOUR) })).body;
	assert.deepEqual([stepTimes.assigned, stepTimes.en_route], [job.createdAt, at]);
	assert.ok(stepTimes.on_scene <= ago(0) && stepTimes.on_scene > ago(30 * MINUTE));
});

test("a reassigned job keeps its step, and its former driver is told why", async () => {
	const { driver, dispatcher, hire, jobAt, consentBody } = await readyCompany(api);
	const [job, other] = [await jobAt("on_scene"), await hire("driver")];
	assert.equal((await assign(dispatcher, job, other)).body.status, "on_scene");
	for (const reply of [
		await move(driver, job, { step: "towing" }),
		await driver.send("POST /form-submissions", consentBody(job.id)),
		await driver.send("POST /invoices", invoiceBody(job.id)),
	]) {
		assertRefused(reply, 409, "job_reassigned");
	}
	assertRefused(await driver.send(`GET /jobs/${job.id}`), 404, "not_found");
	assert.deepEqual(idsOf((await other.ok("GET /jobs")).items), [job.id]);
});

test("only an active driver or a manager can be given a job", async () => {
	const { manager, driver, dispatcher } = await readyCompany(api);
	const job = await dispatcher.ok("POST /jobs", A_TOW);
	assertRefused(await move(dispatcher, job, { step: "assigned" }), 409, "driver_needed");
	await manager.ok(`PATCH /members/${driver.userId}`, { active: false });
	assertRefused(await assign(dispatcher, job, driver), 422, "invalid");
	assertRefused(await assign(dispatcher, job, dispatcher), 422, "invalid");
	assert.equal((await assign(dispatcher, job, manager)).body.status, "assigned");
});

test("dispatch cancels with a reason, and the driver's writes then stop", async () => {
	const { driver, dispatcher, jobAt, consentBody } = await readyCompany(api);
	const job = await jobAt("on_scene");
	const cancel = { status: "cancelled", reason: "Customer left" };
	assertRefused(await move(driver, job, cancel), 403, "wrong_role");
	assertRefused(await move(dispatcher, job, { status: "cancelled" }), 422, "invalid");
	assert.equal((await move(dispatcher, job, cancel)).body.cancelReason, "Customer left");
	for (const reply of [
		await move(driver, job, { step: "on_scene" }),
		await driver.send("POST /form-submissions", consentBody(job.id)),
		await driver.send("POST /invoices", invoiceBody(job.id)),
	]) {
		assertRefused(reply, 409, "job_cancelled");
	}
});

test("a completed job cannot be cancelled or reassigned", async () => {
	const company = await readyCompany(api);
	const { manager } = company;
	const job = await company.jobAt("on_scene");
	await finishJob(company, job.id);
	assertRefused(
		await move(manager, job, { status: "cancelled", reason: "Late" }),
		409,
		"job_completed",
	);
	assertRefused(await assign(manager, job, manager), 409, "job_completed");
});

test("jobs assigned at once each get their own place on the run sheet", async () => {
	const { driver, jobAt } = await readyCompany(api);
	await atOnce(8, () => jobAt("assigned", { runDate: "2024-03-01" }));
	const { items } = await driver.ok("GET /jobs");
	assert.deepEqual(
		items.map(({ sequence }) => sequence),
		[1, 2, 3, 4, 5, 6, 7, 8],
	);
});

test("205 jobs, many from the same instant, come 100 at a time, each once and in order", async () => {
	const { manager } = await emptyCompany(api);
	const jobs = await atOnce(205, index =>
		manager.ok("POST /jobs", { ...A_TOW, at: `2024-03-0${1 + (index % 3)}T20:00:00Z` }),
	);
	const pages = await pagesOf(manager, "/jobs");
	assert.deepEqual(
		pages.map(({ length }) => length),
		[100, 100, 5],
	);
	assert.deepEqual(idsOf(pages.flat()).sort(), idsOf(jobs).sort());
	const days = pages.flat().map(({ runDate }) => runDate);
	assert.deepEqual(days, days.toSorted());
});
