import assert from "node:assert/strict";
import { test } from "node:test";
import { emptyCompany } from "@towing/core/tests/support/company";
import { A_NOTE, formWith } from "../backend/tests/support/samples.js";
import { DESK } from "./support/browser.js";
import { useProduct } from "./support/product.js";
import { synced } from "./support/steps.js";

const product = useProduct();

async function openForms({ manager }) {
	const owner = await product.openAs(manager, DESK);
	await owner.tap(/^Forms/);
	await owner.seeScreen("Forms");
	return owner;
}

test("an owner tries a starter, copies it twice, and makes a form of a pasted list", async () => {
	const company = await emptyCompany(product.api);
	const owner = await openForms(company);
	await owner.tap("Roadside service waiver");
	await owner.tap("Try it");
	await owner.tick("Fuel delivery");
	await owner.see("Fuel that the customer asked for");
	await owner.tap("Close");
	await owner.tap("Copy in and publish");
	await owner.control(/Roadside service waiver.*Version 1/).waitFor();
	await owner.tap("Roadside service waiver");
	await owner.tap("Copy and edit");
	await owner.seeScreen("Roadside service waiver (2)");
	await owner.tap(/^Forms/);

	await owner.tap("New form");
	await owner.tap("From a checklist or file");
	await owner.fill({ "Or paste a list": "Deck:\n- Bed locks\n- Anchor points" });
	await owner.tap("Preview");
	await owner.tap("Make it a form");
	await owner.tap("Create form");
	await owner.see("Enter the form's title.");
	await owner.fill({ Title: "Flatbed check" });
	await owner.choose("Inspection");
	await owner.tap("Create form");
	await owner.tap("Publish v1");
	await owner.see("Added “Bed locks”");
	await owner.tap("Publish version 1");
	await owner.see("Version 1 is live");
	await synced(owner);

	const { records } = await company.manager.ok("GET /sync");
	assert.deepEqual(records.templates.map(({ title, version }) => `${title} v${version}`).sort(), [
		"Flatbed check v1",
		"Roadside service waiver (2) v0",
		"Roadside service waiver v1",
	]);
});

test("a broken draft is pointed at, an old version is restored, and a form brought back", async () => {
	const company = await emptyCompany(product.api);
	const { manager, publish } = company;
	const path = `/templates/${(await publish(formWith([A_NOTE]))).templateId}`;
	await manager.ok(`PUT ${path}/draft`, formWith([{ ...A_NOTE, required: true }]));
	await manager.ok(`POST ${path}/publish`);
	const fuel = { key: "fuel", label: "Fuel", type: "choice" };
	await manager.ok(`PUT ${path}/draft`, formWith([A_NOTE, fuel]));
	await manager.ok(`PATCH ${path}`, { archived: true });

	const owner = await openForms(company);
	await owner.tap("Sample form");
	await owner.tap("Bring back");
	await owner.tap(/Sample form.*Version 2.*Unpublished changes/);
	await owner.tap("Publish v3");
	await owner.tap(/Fuel.*at least one option/, "button", owner.page.getByRole("dialog"));
	assert.equal(await owner.input("Label").inputValue(), "Fuel");

	await owner.context.setOffline(true);
	await owner.tap("History");
	await owner.see("Older versions need a signal");
	await owner.context.setOffline(false);
	await owner.tap("Try again");
	await owner.see("“Note” is now required");
	await owner.tap("Restore as draft", "button", owner.group("Version 1"));
	await owner.tap("Publish v3");
	await owner.see("“Note” is now optional");
	await owner.tap("Publish version 3");
	await owner.see("Version 3 is live");
	await synced(owner);
	assert.deepEqual((await manager.ok(`GET ${path}/versions`)).items[0].fields, [A_NOTE]);
});
