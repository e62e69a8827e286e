import assert from "node:assert/strict";
import { test } from "node:test";
import { readyCompany } from "@towing/core/tests/support/company";
import { DESK } from "./support/browser.js";
import { pdfsOfJob } from "./support/pdfs.js";
import { useProduct } from "./support/product.js";
import {
	SCRIBBLE,
	fillConsent,
	issueInvoice,
	openFromMenu,
	signConsent,
	synced,
} from "./support/steps.js";

const product = useProduct();

async function addField(manager, type, label) {
	await manager.tap("Add field");
	await manager.tap(new RegExp(`^${type}`), "button", manager.page.getByRole("dialog"));
	if (label) await manager.fill({ Label: label });
}

async function showWhen(manager, question, answer) {
	const menu = manager.page.getByRole("dialog");
	await manager.tap("Add a condition");
	await manager.tap(question, "button", menu);
	await manager.tap(/^Answer:/);
	await manager.tap(answer, "button", menu);
}

async function buildConsent(manager) {
	await openFromMenu(manager, "Forms");
	await manager.tap("New form");
	await manager.tap("Blank form");
	await manager.fill({ Title: "Recovery consent" });
	await manager.choose("Consent");
	await manager.tap("Create form");

	await addField(manager, "Choose one", "Where is the vehicle?");
	await manager.tap("Add options");
	await manager.fill({ "Names, one to a line": "On the road\nIn a ditch" });
	await manager.tap(/^Add$/);

	await addField(manager, "Number", "Distance to winch");
	await manager.tap("Required", "switch");
	await manager.fill({ Unit: "metres", Highest: "50" });
	await showWhen(manager, "Where is the vehicle?", "In a ditch");

	await addField(manager, "Text", "Which lane is blocked?");
	await manager.tap("Required", "switch");
	await showWhen(manager, "Where is the vehicle?", "On the road");

	await addField(manager, "Wording");
	await manager.fill({ Wording: "Winching may mark the vehicle with plate" });
	await manager.tap("Insert a detail");
	await manager.tap(/^Plate$/);
	await manager.page.locator("textarea:focus").pressSequentially(".");
	await showWhen(manager, "Where is the vehicle?", "In a ditch");

	const preview = manager.page.getByRole("region", { name: "What the driver sees" });
	await manager.choose("In a ditch", preview);
	await preview.getByText("Winching may mark the vehicle with plate SMPL 101.").waitFor();
	await manager.tap("Publish v1");
	await manager.tap("Publish version 1");
	await manager.see("Version 1 is live");
}

async function buildWorkflow(manager) {
	await openFromMenu(manager, "Workflows");
	await manager.tap("New service");
	await manager.fill({ "Service name": "Recovery" });
	await manager.tap("Add service");
	await manager.tap("Add a step");
	await manager.tap("After On scene");
	await manager.fill({ "Step name": "Winching", "Button's words": "Start winching" });
	await manager.tap("Add a form");
	await manager.tap("Recovery consent", "button", manager.page.getByRole("dialog"));
	await manager.tap(/^Publish/);
	await manager.tap("Publish now");
	await manager.see("Published version 1.");
	await synced(manager);
}

test("a job is done on a consent and a workflow that were built through the screens", async () => {
	const company = await readyCompany(product.api);
	const manager = await product.openAs(company.manager, DESK);
	await buildConsent(manager);
	await buildWorkflow(manager);

	await company.startShift();
	const job = await company.jobAt("on_scene", { serviceType: "recovery" });
	const driver = await product.openAs(company.driver);
	await driver.tap("Honda Civic");
	await driver.tap("Start winching");
	await driver.tap("Start tow");

	await driver.choose("On the road");
	await driver.fill({ "Which lane is blocked?": "The fast lane" });
	await driver.choose("In a ditch");
	await driver.fill({ "Distance to winch": "60" });
	await driver.tap("Next: Review");
	await driver.see("Enter 50 or less.");
	await driver.fill({ "Distance to winch": "12,5" });
	await driver.tap("Next: Review");
	await driver.tap("Next: Signature");
	await driver.fill({ "Your full name": "Sample Customer" });
	await driver.draw(SCRIBBLE);
	await driver.tap("Agree and sign");
	for (const button of ["Start tow", "Vehicle delivered", "Complete job"]) await driver.tap(button);
	await issueInvoice(driver);
	await driver.tap("Complete job");

	const { text } = (await pdfsOfJob(company.manager, job.id, 2)).find(
		({ kind }) => kind === "submission",
	);
	const shown =
		"Where is the vehicle? In a ditch Distance to winch 12.5 metres Winching may mark the vehicle with plate ABCD 123. Signature";
	assert.ok(text.includes(shown), text);
	assert.doesNotMatch(text, /lane/);
	await synced(driver);
	const { status, steps, stepTimes } = await company.manager.ok(`GET /jobs/${job.id}`);
	assert.deepEqual(
		[status, steps[4].label, Object.keys(stepTimes).length],
		["completed", "Winching", 8],
	);
});

test("an unpublished workflow is tried to its end, through both gates, and nothing is saved", async () => {
	const company = await readyCompany(product.api);
	const before = await company.manager.ok("GET /sync");
	const manager = await product.openAs(company.manager);
	await manager.tap(/^Workflows/);
	await manager.tap("New service");
	await manager.fill({ "Service name": "Recovery" });
	await manager.tap("Add service");
	await manager.tap("Try it");

	for (const button of ["Start driving", "Arrived on scene", "Start tow"])
		await manager.tap(button);
	await fillConsent(manager);
	await signConsent(manager);
	for (const button of ["Start tow", "Vehicle delivered", "Complete job"])
		await manager.tap(button);
	await issueInvoice(manager);
	await manager.tap("Complete job");
	await manager.control(/^Complete job$/).waitFor({ state: "hidden" });

	await manager.tap("Close");
	await manager.page.goto(`${product.api.url}/app/home`);
	await synced(manager);
	assert.deepEqual((await company.manager.ok("GET /sync")).records, before.records);
	assert.deepEqual((await company.manager.ok("GET /documents")).items, []);
});
