import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { NO_RECORDS, lookUp, recordsFrom, withChanges } from "../records/collections.js";
import { requestFor } from "../writes/catalogue.js";
import { forAll } from "./support/properties.js";
import { assertRefused } from "./support/refusals.js";
import { readyYard } from "./support/yard.js";

const jobAt = (revision, more) => ({ id: "sample", revision, ...more });

test("the newest revision wins, in whatever order and batches they arrive", () => {
	const batch = fc.array(fc.nat(20), { minLength: 1 });
	forAll(fc.array(batch, { minLength: 1 }), batches => {
		const changes = batches.map(revisions => ({ jobs: revisions.map(each => jobAt(each)) }));
		const { jobs } = changes.reduce(withChanges, NO_RECORDS);
		assert.equal(jobs.sample.revision, Math.max(...batches.flat()));
	});
});

test("the server's copy replaces a phone's guess at the same revision", () => {
	const guessed = recordsFrom({ jobs: [jobAt(1, { number: null })] });
	const { jobs } = withChanges(guessed, { jobs: [jobAt(1, { number: "1001" })] });
	assert.equal(jobs.sample.number, "1001");
});

test("merging leaves the old records as they were, and shares what did not change", () => {
	const before = recordsFrom({ jobs: [jobAt(2)] });
	assert.equal(withChanges(before, { jobs: [jobAt(3)] }).trucks, before.trucks);
	assert.equal(withChanges(before, { jobs: [jobAt(1)] }).jobs, before.jobs);
	assert.deepEqual([before.jobs, NO_RECORDS.jobs], [{ sample: jobAt(2) }, {}]);
});

test("a collection that a newer server sends does not stop an older phone", () => {
	assert.equal(recordsFrom({ alerts: [{ id: "new" }], jobs: [jobAt(1)] }).jobs.sample.revision, 1);
});

test("an id that every object inherits names no record", () => {
	assert.equal(lookUp(NO_RECORDS.jobs, "constructor"), undefined);
	assertRefused(() => readyYard().move({ id: "constructor" }, "en_route"), "not_found");
});

test("each write raises the revision of what it changes, and an id is used once", () => {
	const { write, manager, truck } = readyYard();
	const edited = write(manager, "editTruck", { truckId: truck.id, type: "heavy" });
	assert.deepEqual(edited, { ...truck, type: "heavy", revision: 2 });
	assertRefused(() => write(manager, "addTruck", { ...truck, plate: "OTHER 1" }), "id_taken");
});

test("a write's path takes its ids from the input, escaped", () => {
	assert.deepEqual(requestFor("moveJob", { jobId: "a/b" }), {
		method: "PATCH",
		path: "/jobs/a%2Fb/status",
	});
});
