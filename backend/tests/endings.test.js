import assert from "node:assert/strict";
import { once } from "node:events";
import { test } from "node:test";
import { io } from "socket.io-client";
import { readyCompany } from "../../core/tests/support/company.js";
import { invoiceBody } from "./support/samples.js";
import { assertRefused, serverForFile, withKey } from "./support/scenario.js";

const api = serverForFile();

const GONE = { outcome: "gone_on_arrival", reason: "No vehicle at the address" };
const CANCELLATION = { status: "cancelled", reason: "Gone on arrival" };

async function endedJob() {
	const company = await readyCompany(api);
	const { id } = await company.jobAt("en_route");
	await company.driver.ok(`POST /jobs/${id}/ending`, GONE);
	return {
		...company,
		id,
		cancel: () => company.dispatcher.ok(`PATCH /jobs/${id}/status`, CANCELLATION),
	};
}

test("dispatch hears of an ending at once, and the job goes no further until it is resumed", async t => {
	const { driver, dispatcher, jobAt } = await readyCompany(api);
	const { id } = await jobAt("en_route");
	const socket = io(api.url, { transports: ["websocket"], auth: { token: dispatcher.token } });
	t.after(() => socket.close());
	await once(socket, "connect");

	const [[heard]] = await Promise.all([
		once(socket, "job.updated"),
		driver.ok(`POST /jobs/${id}/ending`, GONE),
	]);
	const { at, ...ending } = heard.ending;
	assert.deepEqual(ending, { ...GONE, reportedBy: driver.userId });
	assert.ok(at >= heard.stepTimes.en_route);

	const arrive = () => driver.send(`PATCH /jobs/${id}/status`, { step: "on_scene" });
	assertRefused(await arrive(), 409, "job_ended");
	await driver.ok(`POST /jobs/${id}/resume`);
	const { status, ending: afterwards } = (await arrive()).body;
	assert.deepEqual([status, afterwards], ["on_scene", null]);
});

test("a report that is sent again does not end a job that has since carried on", async () => {
	const { driver, jobAt } = await readyCompany(api);
	const { id } = await jobAt("en_route");
	const report = () => driver.ok(`POST /jobs/${id}/ending`, GONE, withKey("report"));
	await report();
	await driver.ok(`POST /jobs/${id}/resume`);
	await report();
	assert.equal((await driver.ok(`GET /jobs/${id}`)).ending, null);
});

test("after the cancellation the call-out invoice is taken, and nothing else of the driver's", async () => {
	const { driver, id, cancel, consentBody } = await endedJob();
	await cancel();
	const invoice = await driver.ok("POST /invoices", invoiceBody(id));
	assert.deepEqual([invoice.number, invoice.status], ["ST-0001", "issued"]);
	for (const [route, body] of [
		["POST /form-submissions", consentBody(id)],
		[`POST /jobs/${id}/resume`],
		[`POST /invoices/${invoice.id}/void`, { reason: "Wrong amount" }],
	]) {
		assertRefused(await driver.send(route, body), 409, "job_cancelled");
	}
});

test("an invoice and a cancellation at the same moment both stand", async () => {
	const { driver, dispatcher, id, cancel } = await endedJob();
	const [invoice] = await Promise.all([driver.ok("POST /invoices", invoiceBody(id)), cancel()]);
	const { status, invoiceId } = await dispatcher.ok(`GET /jobs/${id}`);
	assert.deepEqual([status, invoiceId], ["cancelled", invoice.id]);
});

test("another driver gets the job without its ending, and the first can no longer bill it", async () => {
	const { driver, dispatcher, hire, id } = await endedJob();
	const second = await hire("driver");
	await dispatcher.ok(`POST /jobs/${id}/assign`, { driverId: second.userId });
	assert.equal((await second.ok(`GET /jobs/${id}`)).ending, null);
	assertRefused(await driver.send("POST /invoices", invoiceBody(id)), 409, "job_reassigned");
});
