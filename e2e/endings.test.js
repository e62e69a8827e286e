import assert from "node:assert/strict";
import { test } from "node:test";
import { readyCompany } from "@towing/core/tests/support/company";
import { DESK, eventually } from "./support/browser.js";
import { useProduct } from "./support/product.js";
import { issueInvoice, synced } from "./support/steps.js";

const product = useProduct();

test("gone on arrival is reported and billed offline, and dispatch cancels it in one tap", async () => {
	const company = await readyCompany(product.api);
	await company.startShift();
	const gone = await company.jobAt("en_route");
	const next = await company.jobAt("assigned", { vehicle: { make: "Mazda", model: "CX-5" } });
	const read = path => company.dispatcher.ok(`GET ${path}`);
	const [driver, dispatcher] = await Promise.all([
		product.openAs(company.driver),
		product.openAs(company.dispatcher, DESK),
	]);

	await driver.tap("Honda Civic");
	await driver.installed();
	await driver.context.setOffline(true);
	await driver.tap("Can't finish this job");
	await driver.choose("Gone on arrival");
	await driver.choose("No vehicle at the address");
	await driver.tap("Report to dispatch");
	await driver.tap("Add a call-out invoice");
	await driver.tap("Add a charge");
	await driver.tap("Something else");
	await driver.fill({ Charge: "Call-out", Price: "40" });
	await issueInvoice(driver);
	await driver.tap("Go to your run sheet");
	await driver.tap("Mazda CX-5");
	await driver.tap("Start driving");
	await driver.control("Arrived on scene").waitFor();

	await driver.context.setOffline(false);
	await dispatcher.see(`Job ${gone.number} could not be finished.`);
	await synced(driver);
	await dispatcher.tap(`Cancel job ${gone.number}`);
	const cancelled = await eventually(async () => {
		const job = await read(`/jobs/${gone.id}`);
		return job.status === "cancelled" && job;
	}, "the cancellation");

	assert.equal(cancelled.cancelReason, "Gone on arrival: No vehicle at the address");
	const { status, total } = await read(`/invoices/${cancelled.invoiceId}`);
	assert.deepEqual([status, total], ["issued", 44]);
	assert.equal((await read(`/jobs/${next.id}`)).status, "en_route");
});
