import assert from "node:assert/strict";
import { test } from "node:test";
import { withChanges } from "../records/collections.js";
import {
	NO_CONSENT_PUBLISHED,
	needsOfStep,
	unmetNeed,
	versionForNeed,
} from "../workflows/gates.js";
import { A_TOW } from "./support/company.js";
import { assertRefused } from "./support/refusals.js";
import { emptyYard, readyYard } from "./support/yard.js";

const KEYS_FORM = {
	kind: "custom",
	title: "Sample key receipt",
	fields: [{ key: "agreed", label: "Keys taken", type: "checkbox" }],
};

const step = (key, status, ...requiredTemplateIds) => ({
	...{ key, label: key, button: key },
	...{ status, requiredTemplateIds },
});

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
