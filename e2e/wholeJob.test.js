import assert from "node:assert/strict";
import { test } from "node:test";
import { readyCompany, signIn as signInByApi } from "@towing/core/tests/support/company";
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

async function setUpCompany() {
	const owner = await product.open(`/app/setup?token=${product.api.newSetupToken()}`);
	await owner.tap("Create company");
	await owner.see("Enter the company's name.");
	await owner.fill({
		"Company name": "Sample Towing",
		"Tax rate (%)": "10",
		"Your name": "Sample Owner",
		"Your e-mail": "owner@sample.example",
	});
	await owner.tap("Create company");
	await owner.see("Get ready for your first job · 0 of 5");

	await owner.tap("Add your trucks");
	await owner.tap("Add a truck");
	await owner.fill({ Plate: "FLAT 12" });
	await owner.choose("Flatbed");
	await owner.tap("Save truck");
	await owner.seeScreen("Trucks");
	await owner.tap("Back");

	await owner.tap("Fill in your rate card");
	for (const [Charge, Price] of [
		["Hook-up", "95"],
		["Towing, per mile", "10,00"],
	]) {
		await owner.tap("Add a rate");
		await owner.fill({ Charge, Price });
		await owner.tap("Save rate");
		await owner.seeScreen("Rate card");
	}
	await owner.tap("Back");

	await owner.tap("Add your people");
	await owner.tap("Add a person");
	await owner.fill({ Name: "Sample Driver", "E-mail": " Driver@Sample.example " });
	await owner.tap("Save person");
	await owner.seeScreen("People");
	await owner.tap("Back");

	await owner.see("3 of 5");
	await owner.tap("Copy in an inspection");
	for (const starter of ["Daily pre-trip inspection", "Consent to tow"]) {
		await owner.tap(starter);
		await owner.tap("Copy in and publish");
		await owner.control(new RegExp(`${starter}.*Version 1`)).waitFor();
	}
	await owner.tap("Back");
	await synced(owner);
	assert.equal(await owner.shows("Get ready for your first job"), false);
	return owner;
}

async function createAndAssignJob(owner) {
	await owner.tap("Dispatch");
	await owner.tap("New job");
	await owner.fill({
		"Customer's name": "Sample Customer",
		Plate: "ABCD 123",
		Colour: "Silver",
		Make: "Honda",
		Model: "Civic",
		"Pickup address": "410 Harbour Road",
		"Drop-off address": "88 Mill Street",
		"Arrive from": "07:00",
		"Arrive by": "07:30",
	});
	await owner.tap("Create job");
	await owner.tap("Assign a driver");
	await owner.tap("Sample Driver");
}

async function driveToScene(driver) {
	await driver.tap("Honda Civic");
	await driver.tap("Start driving");
	await driver.tap("Arrived on scene");
	await driver.tap("Start tow");
}

async function deliverAndOpenInvoice(driver) {
	await driver.tap("Start tow");
	await driver.tap("Vehicle delivered");
	await driver.tap("Complete job");
	await driver.fill({ Quantity: "2" }, driver.group("Line 2"));
}

async function assertPaperwork(office, jobId, number) {
	const pdfs = await pdfsOfJob(office, jobId, 2);
	assert.deepEqual(pdfs.map(({ kind }) => kind).sort(), ["invoice", "submission"]);
	const textOf = kind => pdfs.find(pdf => pdf.kind === kind).text;
	for (const words of [
		`Invoice ${number}`,
		"Hook-up 1 $95.00 $95.00",
		"Subtotal $115.00",
		"Tax (10%) $11.50",
		"$126.50",
		"Cash",
	]) {
		assert.ok(textOf("invoice").includes(words), `${words} in ${textOf("invoice")}`);
	}
	assert.doesNotMatch(textOf("invoice"), /pending|provisional/i);

	const { contentHash } = await office.ok(
		`GET /form-submissions/${pdfs.find(({ kind }) => kind === "submission").id}`,
	);
	for (const words of [
		"I allow Sample Towing to tow this vehicle: Silver Honda Civic, ABCD 123.",
		"To: 88 Mill Street",
		"Keys handed to the driver Yes",
		"Sample Customer (Owner)",
		contentHash,
	]) {
		assert.ok(textOf("submission").includes(words), `${words} in ${textOf("submission")}`);
	}
}

test("from the set-up link to a completed job, through the screens alone", async () => {
	const owner = await setUpCompany();
	const driver = await product.openAs({ email: "driver@sample.example" });
	await driver.see("No jobs yet");
	await driver.tap("Start shift");
	await inspect(driver, "FLAT 12");
	await driver.tap("Start shift");
	await driver.see("On shift since");

	await createAndAssignJob(owner);
	await driver.see("Tow · 07:00–07:30");
	await driveToScene(driver);
	await fillConsent(driver);
	await signConsent(driver);
	await deliverAndOpenInvoice(driver);
	await issueInvoice(driver);
	await driver.tap("Complete job");
	await driver.tap("Back");
	await driver.see("All done for now");
	await owner.control("Invoice INV-0001").waitFor();

	const office = await signInByApi(product.api, "owner@sample.example");
	await synced(driver);
	const [job] = (await office.ok("GET /jobs")).items;
	assert.equal(job.status, "completed");
	await assertPaperwork(office, job.id, "INV-0001");
});

test("a whole job offline, with reloads, ends as one numbered invoice and two PDFs", async () => {
	const company = await readyCompany(product.api);
	const { id: jobId } = await company.jobAt("assigned");
	const driver = await product.openAs(company.driver);
	await driver.see("Honda Civic");
	await driver.installed();
	await driver.context.setOffline(true);

	await driver.tap("Start shift");
	await inspect(driver, "FLAT 12");
	await driver.tap("Start shift");
	await driveToScene(driver);
	await fillConsent(driver);
	await driver.fill({ "Your full name": "Sample Customer" });
	await driver.choose("Owner");
	await driver.draw(SCRIBBLE);

	// The ink itself must survive: nobody signs again after this reload.
	await driver.tap("Back");
	await driver.see("Saved");
	await driver.page.reload();
	await driver.tap("Next: Signature");
	await driver.tap("Agree and sign");
	await deliverAndOpenInvoice(driver);
	await driver.see(/^Saved$/);
	await driver.page.reload();
	await driver.control("Issue invoice · $126.50").waitFor();
	await issueInvoice(driver);
	await driver.see("Invoice number pending");
	await driver.tap("Complete job");
	await driver.tap(/^Sync: \d+ waiting/);
	await driver.see("Waiting for a signal.");
	assert.equal((await company.dispatcher.ok(`GET /jobs/${jobId}`)).status, "assigned");

	await driver.context.setOffline(false);
	await driver.see("Nothing is waiting");
	await assertPaperwork(company.dispatcher, jobId, "ST-0001");
	assert.equal((await company.dispatcher.ok(`GET /jobs/${jobId}`)).status, "completed");
	await driver.tap("Back");
	await driver.see("Invoice ST-0001");
});
