import assert from "node:assert/strict";
import { test } from "node:test";
import { prefilledLines } from "../invoices/lines.js";
import { LIMITS } from "../limits.js";
import { TWO_LINES } from "./support/company.js";
import { assertRefused } from "./support/refusals.js";
import { readyYard } from "./support/yard.js";

const voidIt = (yard, { id }, { who = yard.driver, ...changes } = {}) =>
	yard.write(who, "voidInvoice", { invoiceId: id, reason: "Wrong rate", ...changes });

test("an invoice starts from the active, prefilled rates, in the order that they were added", () => {
	const yard = readyYard();
	const add = (description, unitPrice, more) =>
		yard.write(yard.manager, "addRate", { description, unitPrice, ...more });
	add("Hook-up", 95);
	add("Winching", 60, { prefill: false });
	yard.write(yard.manager, "editRate", { rateId: add("Old fee", 5).id, active: false });
	add("Courtesy ride", 0);
	const { id: jobId } = yard.jobAt("new");
	assert.deepEqual(prefilledLines(yard.records, jobId), [
		{ description: "Hook-up", qty: "1", unitPrice: "95.00" },
		{ description: "Courtesy ride", qty: "1", unitPrice: "0.00" },
	]);
});

test("the phone and the server agree on the total, and only the server gives a number", () => {
	const yard = readyYard();
	const job = yard.jobAt("on_scene");
	const pending = yard.onPhone(yard.driver, "issueInvoice", yard.invoiceBody(job));
	const issued = yard.invoice(job, { total: 1, number: "ST-9999" });
	assert.deepEqual([pending.number, pending.total], [null, 126.5]);
	assert.deepEqual([issued.number, issued.total], ["ST-0001", 126.5]);
});

test("a job is invoiced from on scene onward, and once", () => {
	const { jobAt, invoice } = readyYard();
	assertRefused(() => invoice(jobAt("en_route")), "invoice_too_early");
	assertRefused(() => invoice(jobAt("completed")), "invoice_exists");
});

test("lines outside the limits are refused", () => {
	const { jobAt, invoice } = readyYard();
	const job = jobAt("on_scene");
	const [line] = TWO_LINES;
	const badLines = [
		{ qty: 0 },
		{ qty: "1" },
		{ unitPrice: -0.01 },
		{ unitPrice: LIMITS.amount + 1 },
	];
	const tooMany = Array(LIMITS.invoiceLines + 1).fill(line);
	for (const lines of [[], tooMany, ...badLines.map(change => [{ ...line, ...change }])]) {
		assertRefused(() => invoice(job, { lines }), "invalid");
	}
});

test("an invoice made offline keeps the rate that the company then had, and no other", () => {
	const { jobAt, invoice, write, manager } = readyYard();
	write(manager, "editCompany", { taxRatePct: 0 });
	assert.equal(invoice(jobAt("on_scene"), { taxRatePct: 10 }).tax, 11.5);
	assert.equal(invoice(jobAt("on_scene")).tax, 0);
	assertRefused(() => invoice(jobAt("on_scene"), { taxRatePct: 5 }), "invalid");
});

test("a reissue voids the old invoice in the same write, and the job stays completed", () => {
	const yard = readyYard();
	const job = yard.jobAt("completed");
	const { id, number } = yard.invoice(job, { replacesId: job.invoiceId });
	assert.equal(number, "ST-0002");
	assert.equal(yard.records.invoices[job.invoiceId].status, "void");
	assert.deepEqual(yard.records.jobs[job.id], {
		...job,
		invoiceId: id,
		revision: job.revision + 1,
	});
	assertRefused(() => yard.invoice(job, { replacesId: job.invoiceId }), "invoice_exists");
});

test("a reissue cannot replace another job's invoice", () => {
	const { jobAt, invoice } = readyYard();
	const replacesId = jobAt("completed").invoiceId;
	assertRefused(() => invoice(jobAt("on_scene"), { replacesId }), "not_found");
});

test("an invoice is voided once, with a reason, and never before it was issued", () => {
	const yard = readyYard();
	const invoice = yard.invoice(yard.jobAt("on_scene"));
	assertRefused(() => voidIt(yard, invoice, { reason: " " }), "invalid");
	assert.equal(voidIt(yard, invoice, { at: "2020-01-01T00:00:00Z" }).voidedAt, invoice.issuedAt);
	assertRefused(() => voidIt(yard, invoice), "invoice_void");
});

test("on a cancelled job only the office can void", () => {
	const yard = readyYard();
	const job = yard.jobAt("on_scene");
	const invoice = yard.invoice(job);
	yard.cancel(job);
	assertRefused(() => voidIt(yard, invoice), "job_cancelled");
	assert.equal(voidIt(yard, invoice, { who: yard.dispatcher }).status, "void");
});
