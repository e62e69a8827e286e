import assert from "node:assert/strict";
import { test } from "node:test";
import { readyCompany } from "@towing/core/tests/support/company";
import { eventually } from "./support/browser.js";
import { useProduct } from "./support/product.js";
import { fillConsent, signConsent, signIn, synced } from "./support/steps.js";

const product = useProduct();

const statusOf = async (company, job) =>
	(await company.dispatcher.ok(`GET /jobs/${job.id}`)).status;

test("sign-in names its three failures in the spec's words", async () => {
	const email = "stranger@sample.example";
	const device = await product.open("/app/");
	await device.fill({ "E-mail": email });
	await device.context.setOffline(true);
	await device.tap("E-mail me a code");
	await device.see(/^Can't reach server, try again$/);

	await device.context.setOffline(false);
	await device.input("E-mail").press("Enter");
	const code = await eventually(() => product.api.lastCodeFor(email), "a code");
	await device.fill({ Code: code === "000000" ? "000001" : "000000" });
	await device.see("That code is wrong or has expired.");
	await device.fill({ Code: code });
	await device.see(/^Ask your company admin for an invite\.$/);
	assert.equal(await device.shows("Run sheet"), false);
});

test("a consent signed offline on a job that dispatch cancelled is discarded and set aside", async () => {
	const { driver, company, job } = await product.driverOnScene();
	await driver.installed();
	await driver.context.setOffline(true);
	await driver.tap("Start tow");
	await fillConsent(driver);
	await signConsent(driver);
	await driver.tap("Start tow");

	const manager = await product.openAs(company.manager);
	await manager.tap("Dispatch");
	await manager.tap("Honda Civic");
	await manager.tap("Cancel job");
	await manager.fill({ Reason: "Customer called off" });
	await manager.tap("Cancel job");
	await eventually(async () => (await statusOf(company, job)) === "cancelled", "the cancellation");

	await driver.context.setOffline(false);
	await driver.see("2 changes discarded");
	await driver.tap("See what was discarded");
	await driver.see("Your managers have it, set aside.");
	await driver.tap("Read it");
	await driver.page.frameLocator("iframe").getByText("Sample Customer (Owner)").waitFor();

	await manager.page.goto(`${product.api.url}/app/set-aside`);
	await manager.tap("Signed form from Sample Driver");
	await manager.page.frameLocator("iframe").getByText("Dispatch cancelled this job.").waitFor();
	assert.deepEqual((await company.dispatcher.ok(`GET /jobs/${job.id}`)).lockedForms, []);
});

test("a second tab takes over with the first one's queue, and the first stands down", async () => {
	const company = await readyCompany(product.api);
	await company.startShift();
	const job = await company.jobAt("assigned");
	const driver = await product.openAs(company.driver);
	await driver.installed();
	await driver.context.setOffline(true);
	await driver.tap("Honda Civic");
	await driver.tap("Start driving");
	await driver.control("Arrived on scene").waitFor();

	const second = await driver.context.newPage();
	await second.goto(driver.page.url());
	await driver.see("The app is open in another tab");
	await second.getByRole("button", { name: "Arrived on scene" }).tap();
	await second.getByRole("button", { name: "Start tow" }).waitFor();
	await driver.tap("Use it here");
	await driver.control("Start tow").waitFor();

	await driver.context.setOffline(false);
	await synced(driver);
	assert.equal(await statusOf(company, job), "on_scene");
});

test("an expired sign-in keeps the queue, which goes once the driver signs in again", async () => {
	const company = await readyCompany(product.api);
	await company.startShift();
	const job = await company.jobAt("assigned");
	const driver = await product.openAs(company.driver);
	await driver.tap("Honda Civic");
	await product.api.server.database.models.signIns.destroy({
		where: { userId: company.driver.userId },
	});
	await driver.tap("Start driving");
	await driver.see("Sign in again to sync");
	await driver.tap("Arrived on scene");
	await driver.control("Start tow").waitFor();
	assert.equal(await statusOf(company, job), "assigned");

	await driver.tap(/^Sign in$/);
	await signIn(driver, product.api, company.driver.email);
	await synced(driver);
	assert.equal(await statusOf(company, job), "on_scene");
});
