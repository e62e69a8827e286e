import assert from "node:assert/strict";
import { test } from "node:test";
import { allOf } from "../records/collections.js";
import { WRITES, requestFor } from "../writes/catalogue.js";
import { BAD_BRAKES, readyYard } from "./support/yard.js";

test("every write has a route of its own", () => {
	const routes = Object.values(WRITES).map(({ route }) => route.replace(/:\w+/g, ":"));
	assert.equal(new Set(routes).size, routes.length);
});

test("every write is described in words, with no id, and has a whole path", () => {
	const yard = readyYard();
	const job = yard.jobAt("on_scene");
	const rate = yard.write(yard.manager, "addRate", { description: "Hook-up", unitPrice: 95 });
	yard.inspect({ answers: BAD_BRAKES });
	const input = {
		...yard.consentForm,
		...{ jobId: job.id, step: "towing", truckId: yard.truck.id, rateId: rate.id },
		...{ userId: yard.driver.userId, driverId: yard.driver.userId, shiftId: "sample" },
		...{ documentId: yard.sign(job).id, invoiceId: yard.invoice(job).id },
		purpose: "pre_trip",
		alertId: allOf(yard.records.alerts)[0].id,
		defectId: allOf(yard.records.defects)[0].id,
		...{ displayName: "Sample", plate: "SAMPLE", description: "Sample" },
		...{ title: "Sample", customerName: "Sample", serviceType: "Sample", outcome: "refused" },
	};
	for (const [name, { describe }] of Object.entries(WRITES)) {
		assert.match(describe(input, yard.records), /^(?!.*(undefined|[\da-f]{8}-))[A-Z]/, name);
		assert.doesNotMatch(requestFor(name, input).path, /undefined|:/, name);
	}
});
