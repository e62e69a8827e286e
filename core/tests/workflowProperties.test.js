import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { allOf } from "../records/collections.js";
import { Refusal } from "../refusals.js";
import {
	isFixed,
	stepsToAddAfter,
	whyStepCannotMove,
	whyStepStays,
	withStepAdded,
	withStepChanged,
	withStepMoved,
	withoutStep,
} from "../workflows/editing.js";
import { outstandingAt, unmetNeed, versionForNeed } from "../workflows/gates.js";
import { STANDARD_STEPS, STATUSES, currentStep, nextStep } from "../workflows/steps.js";
import { STEP_STATUSES, problemsOfSteps } from "../workflows/workflowChecks.js";
import { A_TOW } from "./support/company.js";
import { forAll } from "./support/properties.js";
import { KEYS_FORM, step } from "./support/workflows.js";
import { readyYard } from "./support/yard.js";

const yard = readyYard();
const { write, manager, dispatcher, driver } = yard;
const JOB_FORMS = ["custom", "custom", "consent"].map(kind => yard.publish({ ...KEYS_FORM, kind }));
const BAD_FORM_IDS = [
	yard.inspectionBody().templateId,
	write(manager, "createTemplate", KEYS_FORM).id,
	"no-such-form",
];
const START = yard.records;

const formIds = fc.subarray(
	JOB_FORMS.map(({ templateId }) => templateId),
	{ maxLength: 2 },
);
const stepsAs = (status, minLength) =>
	fc.array(
		formIds.map(ids => [status, ...ids]),
		{ minLength, maxLength: 2 },
	);

const goodSteps = fc
	.tuple(
		...["assigned", "en_route", "on_scene"].map(status => stepsAs(status, 1)),
		...["towing", "delivered"].map(status => stepsAs(status, 0)),
	)
	.map(groups => [["new"], ...groups.flat(), ["completed"]])
	.map(all => all.map((parts, index) => step(`step ${index}`, ...parts)));

const slip = fc.oneof(
	fc.record({ status: fc.constantFrom(...STATUSES) }),
	fc.record({ key: fc.constantFrom("step 1", "step 4", "toString") }),
	fc.record({ requiredTemplateIds: fc.oneof(formIds, fc.subarray(BAD_FORM_IDS)) }),
);

/** Good lists, good lists with one slip, and good lists cut and shuffled. */
const anySteps = fc.oneof(
	goodSteps,
	fc
		.tuple(goodSteps, fc.nat(), slip)
		.map(([steps, at, change]) => withStepChanged(steps, pick(steps, at).key, change)),
	goodSteps.chain(steps => fc.oneof(fc.subarray(steps), fc.shuffledSubarray(steps))),
);

const pick = (list, number) => list[number % list.length];

function unlessRefused(work) {
	try {
		return work();
	} catch (error) {
		if (!(error instanceof Refusal)) throw error;
	}
}

/** An assigned job on these steps, as a function that reads it, or nothing if they are refused. */
function jobOn(steps) {
	yard.records = START;
	if (!unlessRefused(() => write(manager, "publishWorkflow", { serviceType: "Tow", steps })))
		return;
	const { id } = yard.assign(write(dispatcher, "createJob", A_TOW), driver);
	return () => yard.records.jobs[id];
}

function meet(job, need) {
	if (need.type === "invoice") return yard.invoice(job);
	const { templateId, version } = versionForNeed(yard.records, need);
	yard.sign(job, { templateId, templateVersion: version });
}

/** Does only what the job's screen asks for. Each step has at most two forms and a gate. */
function finish(job) {
	for (let taps = 4 * job().steps.length; taps > 0 && nextStep(job()); taps--) {
		const need = unmetNeed(job());
		if (!need) {
			yard.move(job(), nextStep(job()).key);
			continue;
		}
		const [listed] = outstandingAt(job(), currentStep(job()), yard.records);
		assert.deepEqual(listed, { ...need, ready: true });
		meet(job(), need);
	}
	assert.equal(job().status, "completed");
}

test("every workflow that publishes can be finished", () => {
	const counts = { finished: 0, refused: 0 };
	forAll(anySteps, steps => {
		const job = jobOn(steps);
		if (job) finish(job);
		counts[job ? "finished" : "refused"] += 1;
	});
	assert.ok(counts.finished > 100 && counts.refused > 100, JSON.stringify(counts));
});

const ACTS = {
	next: job => yard.move(job, nextStep(job)?.key ?? job.step),
	jump: (job, number) => yard.move(job, pick(job.steps, number).key, dispatcher),
	byStatus: (job, number) =>
		write(driver, "moveJob", { jobId: job.id, status: pick(STEP_STATUSES, number) }),
	sign: (job, number) => yard.sign(job, pick(JOB_FORMS, number)),
	invoice: job => yard.invoice(job),
	void: job => write(driver, "voidInvoice", { invoiceId: job.invoiceId, reason: "Wrong rate" }),
};

const acts = fc.array(
	fc.tuple(fc.constantFrom("next", "next", "next", "sign", ...Object.keys(ACTS)), fc.nat()),
	{ minLength: 10, maxLength: 30 },
);

test("whatever anyone taps, no job tows without a locked consent, and it can still be finished", () => {
	const counts = { towed: 0, stopped: 0 };
	forAll(anySteps, acts, (steps, taps) => {
		const job = jobOn(steps);
		if (!job) return;
		for (const [name, number] of taps) {
			const before = job();
			unlessRefused(() => ACTS[name](before, number));
			if (name === "next" && unmetNeed(before)?.type === "consent") counts.stopped += 1;
			if (job().status === before.status) continue;
			if (job().status === "completed") assert.ok(before.invoiceId);
			if (job().status !== "towing") continue;
			assert.ok(
				allOf(yard.records.submissions).some(form => form.kind === "consent" && form.locked),
			);
			counts.towed += 1;
		}
		finish(job);
	});
	assert.ok(counts.towed > 10 && counts.stopped > 10, JSON.stringify(counts));
});

function edited(steps, [kind, number], index) {
	if (kind === "add") {
		const key = `added ${index}`;
		const added = withStepAdded(steps, pick(stepsToAddAfter(steps), number).key, key);
		return withStepChanged(added, key, { label: key });
	}
	const { key } = pick(steps, number);
	if (isFixed(steps, key)) return steps;
	if (kind === "delete") return whyStepStays(steps, key) ? steps : withoutStep(steps, key);
	return whyStepCannotMove(steps, key, kind) ? steps : withStepMoved(steps, key, kind);
}

test("adding, moving and deleting steps always leaves a workflow that publishes", () => {
	const edits = fc.array(fc.tuple(fc.constantFrom("add", "delete", -1, 1), fc.nat()), {
		size: "medium",
		maxLength: 25,
	});
	forAll(fc.oneof(fc.constant(STANDARD_STEPS), goodSteps), edits, (first, all) => {
		const { whole, ofSteps } = problemsOfSteps(all.reduce(edited, first), START);
		assert.deepEqual([whole, [...ofSteps]], [undefined, []]);
	});
});
