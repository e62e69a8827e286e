import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR } from "@towing/core/values/time";
import { callerOf, readyCompany } from "../../core/tests/support/company.js";
import { finishJob, invoiceBody } from "./support/samples.js";
import {
	ago,
	assertRefused,
	atOnce,
	serverForFile,
	statusesOf,
	withKey,
} from "./support/scenario.js";

const api = serverForFile();

const line = (unitPrice, qty = 1) => ({ description: "Sample charge", qty, unitPrice });
const copyOf = ({ copyToken }) => callerOf(api).ok(`GET /copy/${copyToken}`);

async function onScene(settings) {
	const company = await readyCompany(api, settings);
	const job = await company.jobAt("on_scene");
	const issue = (changes, options) =>
		company.driver.send("POST /invoices", invoiceBody(job.id, changes), options);
	return { ...company, job, issue };
}

for (const [name, taxRatePct, lines, expected] of [
	["1 × 95.00 and 2 × 10.00 at 10%", 10, [line(95), line(10, 2)], [115, 11.5, 126.5]],
	["140.00 at 9.975%", 9.975, [line(140)], [140, 13.97, 153.97]],
	["three lines of 10.05 at 10%", 10, Array(3).fill(line(10.05)), [30.15, 3.02, 33.17]],
	["a price of 0", 10, [line(0)], [0, 0, 0]],
]) {
	test(`the reply, the stored invoice and the copy agree on ${name}`, async () => {
		const { driver, issue } = await onScene({ taxRatePct });
		const { body: invoice } = await issue({ lines, total: 1 });
		assert.deepEqual([invoice.subtotal, invoice.tax, invoice.total], expected);
		assert.deepEqual(await driver.ok(`GET /invoices/${invoice.id}`), invoice);
		const page = await copyOf(invoice);
		for (const amount of expected) assert.ok(page.includes(`$${amount.toFixed(2)}`));
	});
}

test("50 invoices issued at once get 50 consecutive numbers", async () => {
	const { driver, jobAt } = await readyCompany(api);
	const jobs = await atOnce(50, () => jobAt("on_scene"));
	const invoices = await Promise.all(
		jobs.map(({ id }) => driver.ok("POST /invoices", invoiceBody(id))),
	);
	assert.deepEqual(
		invoices.map(({ number }) => number).sort(),
		jobs.map((_, index) => `ST-${String(index + 1).padStart(4, "0")}`),
	);
});

test("a job gets one live invoice, and refusals and lost replies use no number", async () => {
	const { driver, jobAt, issue } = await onScene();
	const early = invoiceBody((await jobAt("en_route")).id);
	assertRefused(await driver.send("POST /invoices", early), 409, "invoice_too_early");
	assert.deepEqual(statusesOf(await atOnce(4, () => issue())), [201, 409, 409, 409]);

	const next = { jobId: (await jobAt("on_scene")).id };
	for (const { body } of await atOnce(3, () => issue(next, withKey("k")))) {
		assert.equal(body.number, "ST-0002");
	}
	assert.equal((await issue({ jobId: (await jobAt("on_scene")).id })).body.number, "ST-0003");
});

test("a reissue voids the old invoice, whose copy says so", async () => {
	const { driver, job, issue } = await onScene();
	const { body: first } = await issue();
	assertRefused(await issue({ replacesId: first.id, taxRatePct: 3 }), 422, "invalid");
	assert.equal((await driver.ok(`GET /invoices/${first.id}`)).status, "issued");

	const { body: second } = await issue({ replacesId: first.id, lines: [line(80)] });
	assert.deepEqual([second.number, second.replacesId], ["ST-0002", first.id]);
	assert.equal((await driver.ok(`GET /jobs/${job.id}`)).invoiceId, second.id);
	assert.match(await copyOf(first), /Void: Replaced by a new invoice/);
	assertRefused(await issue({ replacesId: first.id }), 409, "invoice_exists");
});

test("a completed job stays completed through a void and a new invoice", async () => {
	const company = await onScene();
	const { dispatcher, job, issue } = company;
	const { invoice } = await finishJob(company, job.id);
	const voidIt = reason => dispatcher.send(`POST /invoices/${invoice.id}/void`, { reason });
	assertRefused(await voidIt("   "), 422, "invalid");
	assert.deepEqual(statusesOf(await atOnce(2, () => voidIt("Wrong price"))), [200, 409]);
	assert.equal((await issue()).body.number, "ST-0002");
	assert.equal((await dispatcher.ok(`GET /jobs/${job.id}`)).status, "completed");
});

test("an invoice's currency is one that the company has had", async () => {
	const { manager, issue } = await onScene();
	const { fields } = assertRefused(await issue({ currency: "JPY" }), 422, "invalid");
	assert.deepEqual(Object.keys(fields), ["currency"]);
	await manager.ok("PATCH /company", { currency: "CAD" });
	const { body: offline } = await issue({ currency: "USD" });
	assert.equal(offline.currency, "USD");
	assert.equal((await issue({ replacesId: offline.id })).body.currency, "CAD");
});

test("an invoice made offline keeps its time and a tax rate that the company has had", async () => {
	const { manager, issue } = await onScene();
	await manager.ok("PATCH /company", { taxRatePct: 13 });
	const at = ago(HOUR);
	const { body: offline } = await issue({ taxRatePct: 10, at });
	assert.deepEqual([offline.tax, offline.issuedAt], [11.5, at]);
	assert.equal((await issue({ replacesId: offline.id })).body.tax, 14.95);
});

test("a change of settings among invoices does not set the numbering back", async () => {
	const { manager, jobAt, issue } = await onScene();
	const jobs = await atOnce(6, () => jobAt("on_scene"));
	const replies = await atOnce(6, async index => {
		const edit = manager.ok("PATCH /company", { phone: `555-010${index}` });
		return (await Promise.all([issue({ jobId: jobs[index].id }), edit]))[0];
	});
	assert.deepEqual(replies.map(({ body }) => body.serial).sort(), [1, 2, 3, 4, 5, 6]);
});

test("lines are held to their limits", async () => {
	const { issue } = await onScene();
	for (const lines of [
		[],
		Array(201).fill(line(1)),
		[line(-1)],
		[line("5")],
		[line(1, 0)],
		[line(1_000_001)],
	]) {
		assertRefused(await issue({ lines }), 422, "invalid");
	}
	assert.equal((await issue({ lines: Array(200).fill(line(1_000_000)) })).body.total, 220_000_000);
});
