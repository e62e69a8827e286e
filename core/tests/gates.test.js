import assert from "node:assert/strict";
import { test } from "node:test";
import { withChanges } from "../records/collections.js";
import {
	NO_CONSENT_PUBLISHED,
	describeNeed,
	invoicingStep,
	needsOfStep,
	outstandingAt,
	unmetNeed,
	versionForNeed,
} from "../workflows/gates.js";
import { A_TOW } from "./support/company.js";
import { assertRefused } from "./support/refusals.js";
import { KEYS_FORM, step } from "./support/workflows.js";
import { emptyYard, readyYard } from "./support/yard.js";

/** A job on scene, whose workflow goes on with these steps. */
function jobFollowing(yard, ...laterSteps) {
	const job = yard.jobAt("on_scene");
	const steps = [...job.steps.slice(0, 4), ...laterSteps, step("completed", "completed")];
	yard.records = withChanges(yard.records, { jobs: [{ ...job, steps }] });
	return yard.records.jobs[job.id];
}

test("towing needs a locked consent on this job, and no other form will do", () => {
	const yard = readyYard();
	const job = yard.jobAt("on_scene");
	yard.sign(yard.jobAt("on_scene"));
	yard.sign(job, yard.publish(KEYS_FORM));
	assertRefused(() => yard.move(job, "towing"), "consent_needed");
	assertRefused(() => yard.move(job, "towing", yard.dispatcher), "consent_needed");
	yard.sign(job);
	assert.equal(yard.move(job, "towing").status, "towing");
});

test("the consent gate opens the most recently published consent", () => {
	const yard = readyYard();
	const { templateId } = yard.publish({ ...KEYS_FORM, kind: "consent" });
	yard.publish(KEYS_FORM);
	const need = unmetNeed(yard.jobAt("on_scene"));
	assert.equal(versionForNeed(yard.records, need).templateId, templateId);
});

test("creating a tow says so when no consent is published", () => {
	const yard = emptyYard();
	yard.write(yard.manager, "createJob", A_TOW);
	assert.deepEqual(yard.last.warnings, [NO_CONSENT_PUBLISHED]);
	yard.publish({ ...KEYS_FORM, kind: "consent" });
	yard.write(yard.manager, "createJob", A_TOW);
	assert.equal(yard.last.warnings, undefined);
});

test("completing needs a live invoice, which a void one is not", () => {
	const yard = readyYard();
	const job = yard.jobAt("delivered");
	yard.write(yard.driver, "voidInvoice", { invoiceId: yard.invoice(job).id, reason: "Wrong rate" });
	assertRefused(() => yard.move(job, "completed"), "invoice_needed");
	yard.invoice(job, { paymentMethod: "account" });
	assert.equal(unmetNeed(yard.move(job, "completed")), undefined);
});

test("a step's own forms must each be locked to leave it", () => {
	const yard = readyYard();
	const forms = [yard.publish(KEYS_FORM), yard.publish(KEYS_FORM)];
	const job = jobFollowing(yard, step("unlock", "on_scene", ...forms.map(form => form.templateId)));
	yard.move(job, "unlock");
	yard.invoice(job);
	for (const form of forms) {
		assertRefused(() => yard.move(job, "completed"), "form_needed");
		const need = unmetNeed(yard.records.jobs[job.id]);
		assert.equal(versionForNeed(yard.records, need).templateId, form.templateId);
		yard.sign(job, form);
	}
	assert.equal(yard.move(job, "completed").status, "completed");
});

test("a workflow with no tow needs no consent, and still needs an invoice", () => {
	const yard = readyYard();
	assert.equal(unmetNeed(jobFollowing(yard)).type, "invoice");
});

test("steps that share a status are entered one by one, with consent asked once", () => {
	const yard = readyYard();
	const job = jobFollowing(
		yard,
		step("survey", "on_scene"),
		step("load", "towing"),
		step("haul", "towing"),
	);
	const byStatus = status => yard.write(yard.driver, "moveJob", { jobId: job.id, status });
	assertRefused(() => byStatus("towing"), "step_out_of_order");
	assert.equal(byStatus("on_scene").step, "survey");
	assertRefused(() => byStatus("towing"), "consent_needed");
	const { id } = yard.sign(job);
	byStatus("towing");
	const hauling = byStatus("towing");

	assert.equal(hauling.step, "haul");
	assert.equal(hauling.statusTimes.towing, hauling.stepTimes.load);
	assert.deepEqual(
		structuredClone(hauling.steps.slice(3, 6)).map(each => needsOfStep(hauling, each)),
		[[], [{ type: "consent", doneBy: id }], []],
	);
});

const listedAt = (yard, { id }, stepKey) => {
	const job = yard.records.jobs[id];
	const named = job.steps.find(({ key }) => key === stepKey);
	return outstandingAt(job, named, yard.records).map(({ type, ready }) => [type, ready]);
};

test("a consent that a step names is listed once, and opened before a newer one", () => {
	const yard = readyYard();
	const named = yard.consentForm.templateId;
	yard.publish({ ...KEYS_FORM, kind: "consent" });
	const job = jobFollowing(
		yard,
		step("paperwork", "on_scene", named),
		step("hooked", "on_scene"),
		step("haul", "towing"),
	);
	assert.deepEqual(listedAt(yard, job, "paperwork"), [["form", true]]);
	assert.deepEqual(listedAt(yard, job, "hooked"), []);
	const need = unmetNeed(yard.move(job, "paperwork"));
	assert.equal(versionForNeed(yard.records, need).templateId, named);
	assert.equal(describeNeed(yard.records, need), "“Consent to tow” must be signed first.");
	yard.sign(job);
	yard.move(job, "hooked");
	assert.equal(yard.move(job, "haul").status, "towing");
});

test("a consent that is named only after the tow begins leaves the gate listed", () => {
	const yard = readyYard();
	const job = jobFollowing(yard, step("haul", "towing", yard.consentForm.templateId));
	assert.deepEqual(listedAt(yard, job, "on_scene"), [["consent", true]]);
});

test("a form asked for at two steps is filled twice, and is not offered where it would not count", () => {
	const yard = readyYard();
	const form = yard.publish(KEYS_FORM);
	const job = jobFollowing(
		yard,
		step("before", "on_scene", form.templateId),
		step("after", "on_scene", form.templateId),
		step("tidy", "on_scene"),
	);
	yard.move(job, "before");
	yard.sign(job, form);
	assert.deepEqual(listedAt(yard, job, "after"), [["form", false]]);
	yard.sign(job, form);
	yard.move(job, "after");
	assert.deepEqual(listedAt(yard, job, "after"), [["form", true]]);
	assertRefused(() => yard.move(job, "tidy"), "form_needed");
	yard.sign(job, form);
	assert.equal(yard.move(job, "tidy").step, "tidy");
});

test("a job that stops early needs nothing more, and its invoice goes where it stopped", () => {
	const yard = readyYard();
	const [ended, cancelled] = [yard.jobAt("en_route"), yard.jobAt("on_scene")];
	assert.equal(invoicingStep(ended).key, "delivered");
	assert.deepEqual(listedAt(yard, ended, "delivered"), [["invoice", false]]);
	const report = { jobId: ended.id, outcome: "refused", reason: "Wants another firm" };
	assert.equal(invoicingStep(yard.write(yard.driver, "endJob", report)).key, "en_route");
	assert.equal(invoicingStep(yard.cancel(cancelled)).key, "on_scene");
	for (const job of [ended, cancelled]) assert.deepEqual(listedAt(yard, job, "on_scene"), []);
});
