import assert from "node:assert/strict";
import { test } from "node:test";
import { prefilledLines } from "../invoices/lines.js";
import { awaitsDispatch, describeEnding } from "../jobs/endings.js";
import { isToDo, isUnderWay, nextStep } from "../workflows/steps.js";
import { TWO_LINES } from "./support/company.js";
import { assertRefused, badFieldsOf } from "./support/refusals.js";
import { readyYard } from "./support/yard.js";

const GONE = { outcome: "gone_on_arrival", reason: "No vehicle at the address" };
const CALL_OUT = { lines: [{ description: "Call-out", qty: 1, unitPrice: 40 }] };

const end = (yard, { id }, report, who = yard.driver) =>
	yard.write(who, "endJob", { jobId: id, ...GONE, ...report });
const resume = (yard, { id }) => yard.write(yard.driver, "resumeJob", { jobId: id });
const voidAs = (yard, who, { id }) =>
	yard.write(who, "voidInvoice", { invoiceId: id, reason: "Wrong amount" });

test("an ended job keeps its status, is no longer work to do, and waits for dispatch", () => {
	const yard = readyYard();
	const job = end(yard, yard.jobAt("en_route"));
	assert.equal(job.status, "en_route");
	assert.equal(describeEnding(job.ending), "Gone on arrival: No vehicle at the address");
	assert.deepEqual(
		[isToDo(job), isUnderWay(job), nextStep(job), awaitsDispatch(job)],
		[false, false, undefined, true],
	);
	assertRefused(() => yard.move(job, "on_scene"), "job_ended");
	assert.equal(awaitsDispatch(yard.cancel(job)), false);
});

test("only a job under way can end, with an outcome and a reason", () => {
	const yard = readyYard();
	assertRefused(() => end(yard, yard.jobAt("assigned")), "job_not_begun");
	assertRefused(() => end(yard, yard.jobAt("completed")), "job_completed");
	assertRefused(() => end(yard, yard.cancel(yard.jobAt("en_route"))), "job_cancelled");
	const job = yard.jobAt("towing");
	assertRefused(() => end(yard, job, {}, yard.hire("driver")), "not_found");
	assert.deepEqual(
		badFieldsOf(() => end(yard, job, { outcome: "lost", reason: " " })),
		{ outcome: "Choose what happened.", reason: "Enter the reason." },
	);
});

test("the longest reason still fits the cancellation that quotes it", () => {
	const yard = readyYard();
	const job = end(yard, yard.jobAt("on_scene"), { reason: "x".repeat(900) });
	const cancellation = { jobId: job.id, status: "cancelled", reason: describeEnding(job.ending) };
	assert.equal(yard.write(yard.dispatcher, "moveJob", cancellation).status, "cancelled");
});

test("after a mis-tap the job carries on from its step", () => {
	const yard = readyYard();
	const job = resume(yard, end(yard, yard.jobAt("en_route")));
	assert.equal(nextStep(job).key, "on_scene");
	assertRefused(() => yard.invoice(job), "invoice_too_early");
	assert.equal(yard.move(job, "on_scene").status, "on_scene");
});

test("a job that is carried on is not completed on its call-out alone", () => {
	const yard = readyYard();
	for (const line of TWO_LINES) yard.write(yard.manager, "addRate", line);
	yard.write(yard.manager, "editCompany", { features: { driversVoid: false } });
	const job = end(yard, yard.jobAt("delivered"));
	const callOut = yard.invoice(job, CALL_OUT);
	resume(yard, job);
	assertRefused(() => yard.move(job, "completed"), "invoice_needed");
	assert.deepEqual(
		prefilledLines(yard.records, job.id).map(({ description }) => description),
		["Call-out", "Hook-up", "Towing, per mile"],
	);

	yard.invoice(job, { replacesId: callOut.id });
	assert.equal(yard.records.invoices[callOut.id].status, "void");
	assert.equal(yard.move(job, "completed").status, "completed");
});

test("sending a driver, even the same one, clears the ending and leaves the invoice live", () => {
	const yard = readyYard();
	for (const driver of [yard.hire("driver"), yard.driver]) {
		const job = end(yard, yard.jobAt("en_route"));
		const invoice = yard.invoice(job, CALL_OUT);
		const { ending, invoiceId } = yard.assign(job, driver);
		assert.deepEqual([ending, invoiceId], [null, invoice.id]);
	}
});

test("a call-out invoice stays live, whether it comes before the cancellation or after", () => {
	const yard = readyYard();
	const [early, late] = [end(yard, yard.jobAt("en_route")), end(yard, yard.jobAt("en_route"))];
	const invoices = [yard.invoice(early, CALL_OUT)];
	[early, late].forEach(job => yard.cancel(job));
	invoices.push(yard.invoice(late, CALL_OUT));
	for (const { id, jobId } of invoices) {
		const { status, invoiceId } = yard.records.jobs[jobId];
		assert.deepEqual([status, invoiceId], ["cancelled", id]);
		assert.equal(yard.records.invoices[id].status, "issued");
	}
});

test("once the job is cancelled, that one invoice is all that its driver can add", () => {
	const yard = readyYard();
	const job = yard.cancel(end(yard, yard.jobAt("on_scene")));
	const invoice = yard.invoice(job, CALL_OUT);
	assertRefused(() => yard.invoice(job, CALL_OUT), "invoice_exists");
	for (const write of [
		() => yard.sign(job),
		() => yard.move(job, "towing"),
		() => end(yard, job),
		() => resume(yard, job),
		() => voidAs(yard, yard.driver, invoice),
		() => yard.invoice(job, { replacesId: invoice.id }),
		() => yard.invoice(yard.cancel(yard.jobAt("on_scene"))),
	]) {
		assertRefused(write, "job_cancelled");
	}
	assert.equal(voidAs(yard, yard.dispatcher, invoice).status, "void");
});

test("a call-out starts empty, and after a void from its own lines and never the tow's", () => {
	const yard = readyYard();
	for (const rate of TWO_LINES) yard.write(yard.manager, "addRate", rate);
	const job = yard.jobAt("on_scene");
	const prefilled = () => prefilledLines(yard.records, job.id).map(line => line.description);
	voidAs(yard, yard.driver, yard.invoice(job));
	end(yard, job);
	assert.deepEqual(prefilled(), []);
	voidAs(yard, yard.driver, yard.invoice(job, CALL_OUT));
	assert.deepEqual(prefilled(), ["Call-out"]);
});
