import assert from "node:assert/strict";
import { test } from "node:test";
import { readyCompany } from "@towing/core/tests/support/company";
import { BAD_BRAKES } from "@towing/core/tests/support/yard";
import { DESK, eventually } from "./support/browser.js";
import { notificationsOn, tapNotification } from "./support/notifications.js";
import { pdfsOfJob } from "./support/pdfs.js";
import { useProduct } from "./support/product.js";
import {
	SCRIBBLE,
	fillConsent,
	inspect,
	issueInvoice,
	signConsent,
	synced,
} from "./support/steps.js";

const product = useProduct();

/** A driver on a phone and their manager at a desk, who has allowed notifications. */
async function driverAndManager() {
	const company = await readyCompany(product.api);
	const [driver, manager] = await Promise.all([
		product.openAs(company.driver),
		product.openAs(company.manager, { ...DESK, permissions: ["notifications"] }),
	]);
	await manager.installed();
	const shifts = async () => (await company.manager.ok("GET /sync")).records.shifts;
	return { company, driver, manager, shifts };
}

test("acceptance check 1: with no inspection today, Start shift is blocked and opens the inspection", async () => {
	const { driver, manager, shifts } = await driverAndManager();
	await driver.see("No inspection today");
	await driver.tap("Start shift");
	await driver.seeScreen("Pre-trip inspection");
	await driver.see("Inspect your truck before you start a shift.");
	await manager.control(/0 of 1 truck on shift.*Not inspected today/).waitFor();
	assert.deepEqual(await shifts(), []);
});

test("acceptance check 2: a failed critical item fails the inspection, blocks the shift, and pushes to the manager", async () => {
	const { company, driver, manager, shifts } = await driverAndManager();
	const title = "FLAT 12 failed its inspection";
	await driver.tap("Start shift");
	await inspect(driver, "FLAT 12", { "Service brakes": "Weak or pulling" });
	await driver.see(title);

	await eventually(async () => (await notificationsOn(manager)).length > 0, "a notification");
	assert.deepEqual(await notificationsOn(manager), [
		{ title, body: "Service brakes. Reported by Sample Driver." },
	]);
	await manager.see("Out of service: FLAT 12");
	assert.equal(await manager.page.getByText(title).count(), 1, "the stored alert, and no toast");

	await driver.tap("Start shift");
	await driver.seeScreen("Pre-trip inspection");
	await driver.tap("Back");
	await driver.see("Off shift");
	await synced(driver);
	assert.deepEqual(await shifts(), []);
	const [{ id, result }] = (await company.driver.ok("GET /sync")).records.inspections;
	assert.equal(result, "fail");

	await manager.tap(/Open report/);
	await manager.page.waitForURL(`**/app/document/inspection/${id}`);
	await manager.control("Download PDF").waitFor();
	await eventually(async () => (await notificationsOn(manager)).length === 0, "its withdrawal");
	await manager.tap("Back");
	await manager.seeScreen("Home");
	assert.equal(await manager.shows(title), false);

	const again = await company.driver.ok(
		"POST /inspections",
		company.inspectionBody({ answers: BAD_BRAKES }),
	);
	await tapNotification(manager, title);
	await manager.page.waitForURL(`**/app/document/inspection/${again.id}`);
	const unread = async () => (await company.manager.ok("GET /sync")).records.alerts;
	await eventually(async () => (await unread()).length === 0, "the tap marking it read");
});

test("acceptance check 3: on scene with no consent, Start tow is refused and opens the consent", async () => {
	const { driver, company, job } = await product.driverOnScene();
	await driver.tap("Start tow");
	await driver.see("The customer must sign a consent before the tow.");
	await driver.see("1 of 3 · Consent to tow");
	assert.equal((await company.driver.ok(`GET /jobs/${job.id}`)).status, "on_scene");
});

test("acceptance check 4: a blank signature gets “Signature required”, and nothing locks", async () => {
	const { driver, company, job } = await product.driverOnScene();
	await driver.tap("Start tow");
	await fillConsent(driver);
	await driver.fill({ "Your full name": "Sample Customer" });

	const threeTaps = [[[0.2, 0.2]], [[0.5, 0.7]], [[0.8, 0.3]]];
	for (const spoil of [
		() => undefined,
		() => driver.draw(threeTaps),
		() => driver.draw(SCRIBBLE).then(() => driver.tap("Undo")),
		() => driver.draw(SCRIBBLE).then(() => driver.tap("Clear")),
	]) {
		await spoil();
		await driver.page.getByText("Signature required").waitFor({ state: "hidden" });
		await driver.tap("Agree and sign");
		await driver.see("Signature required");
	}
	await driver.tap("Back");
	await driver.tap("Finish later");
	await driver.control(/Consent to tow.*In progress/).waitFor();
	await synced(driver);
	assert.deepEqual((await company.driver.ok(`GET /documents?jobId=${job.id}`)).items, []);
});

test("acceptance check 5: 1 × 95.00 and 2 × 10.00 at 10% tax total 115.00, 11.50 and 126.50", async () => {
	const { driver } = await product.driverOnScene();
	await driver.tap(/^Invoice/);
	await driver.fill({ Quantity: "2" }, driver.group("Line 2"));
	const figures = ["Subtotal", "Tax (10%)", "Total"].map(name => driver.group(name).textContent());
	assert.deepEqual(await Promise.all(figures), [
		"Subtotal$115.00",
		"Tax (10%)$11.50",
		"Total$126.50",
	]);
});

test("acceptance check 6: a form and an invoice made offline are queued, then numbered and uploaded", async () => {
	const { driver, company, job } = await product.driverOnScene();
	await driver.installed();
	await driver.context.setOffline(true);
	await driver.tap("Start tow");
	await fillConsent(driver);
	await signConsent(driver);
	await driver.tap(/^Invoice/);
	await issueInvoice(driver);
	await driver.see("Invoice number pending");
	await driver.tap(/^Sync: \d waiting/);
	for (const waiting of [/^Consent to tow$/, /^Invoice$/, /^PDF of Consent to tow$/])
		await driver.see(waiting);
	assert.equal(await driver.shows("PDF of Invoice"), false, "a provisional PDF is never sent");
	await driver.tap("Back");
	assert.deepEqual((await company.driver.ok(`GET /documents?jobId=${job.id}`)).items, []);

	await driver.context.setOffline(false);
	await driver.see("Invoice ST-0001");
	const pdfs = await pdfsOfJob(company.dispatcher, job.id, 2);
	assert.match(pdfs.find(({ kind }) => kind === "invoice").text, /Invoice ST-0001/);
});
