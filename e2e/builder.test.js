import assert from "node:assert/strict";
import { test } from "node:test";
import { emptyCompany } from "@towing/core/tests/support/company";
import { DESK, PHONE, eventually } from "./support/browser.js";
import { useProduct } from "./support/product.js";

const product = useProduct();

const item = (label, settings) => ({ key: label, label, type: "passfail", ...settings });
const FORM = {
	kind: "inspection",
	title: "Sample checklist",
	fields: [
		item("Horn"),
		item("Wire rope"),
		item("Rope photo", { type: "photo", showIf: { field: "Wire rope", op: "is", value: "fail" } }),
		item("Chains"),
	],
};
const LABELS = FORM.fields.map(({ label }) => label);

async function openBuilder(options, form = FORM) {
	const company = await emptyCompany(product.api);
	const { templateId } = await company.publish(form);
	const path = `/templates/${templateId}`;
	const manager = await product.openAs(company.manager, options);
	await manager.page.goto(`${product.api.url}/app/forms/${templateId}`);
	const labels = async () =>
		(await company.manager.ok(`GET ${path}`)).fields.map(({ label }) => label);
	const serverHas = expected =>
		eventually(async () => String(await labels()) === String(expected), `a draft of ${expected}`);
	return { company, manager, path, serverHas };
}

const row = label => new RegExp(`^${label} `);

async function middleOfHandle({ page }, index) {
	const { x, y, width, height } = await page.getByTestId("drag-handle").nth(index).boundingBox();
	return { x: x + width / 2, y: y + height / 2 };
}

test("fields are reordered by mouse and by keyboard, and each move can be undone", async () => {
	const { manager, serverHas } = await openBuilder(DESK);
	const { mouse, keyboard } = manager.page;
	const [from, to] = [await middleOfHandle(manager, 0), await middleOfHandle(manager, 3)];
	await mouse.move(from.x, from.y);
	await mouse.down();
	await mouse.move(to.x, to.y + 20, { steps: 10 });
	await mouse.up();

	await manager.tap(row("Horn"));
	await manager.control("Move up").focus();
	await keyboard.press("Enter");
	await keyboard.press("Enter");
	await serverHas(["Wire rope", "Horn", "Rope photo", "Chains"]);

	for (let step = 0; step < 3; step++) await keyboard.press("Control+z");
	await manager.see("Version 1 is live");
	await manager.tap("Redo");
	await serverHas(["Wire rope", "Rope photo", "Chains", "Horn"]);
});

test("on a phone, a finger drags a field past the end of the screen", async () => {
	const fields = Array.from({ length: 20 }, (_, index) => item(`Item ${index}`));
	const { manager, serverHas } = await openBuilder(PHONE, { ...FORM, fields });
	const { x, y } = await middleOfHandle(manager, 0);
	const screen = await manager.context.newCDPSession(manager.page);
	const touch = (type, ...touchPoints) =>
		screen.send("Input.dispatchTouchEvent", { type, touchPoints });
	await touch("touchStart", { x, y });
	for (let down = y; down < 760; down += 20) await touch("touchMove", { x, y: down });
	const addButton = manager.control("Add field");
	await eventually(async () => (await addButton.boundingBox()).y < 680, "the end of the list");
	await touch("touchEnd");
	await serverHas([...fields.slice(1), fields[0]].map(({ label }) => label));
});

test("publishing points at a condition whose question was deleted, and history restores", async () => {
	const { manager, serverHas } = await openBuilder(PHONE);
	await manager.tap(row("Wire rope"));
	await manager.tap("Delete");
	await manager.tap("Publish v2");
	await manager.tap(/Rope photo.*earlier question/, "button", manager.page.getByRole("dialog"));
	await manager.tap("Remove this condition");

	await manager.page.waitForTimeout(300);
	await manager.page.reload();
	await manager.tap("Publish v2");
	await manager.see("Removed “Wire rope”");
	await manager.tap("Publish version 2");
	await serverHas(["Horn", "Rope photo", "Chains"]);

	await manager.tap("More");
	await manager.tap("History");
	await manager.tap("Restore as draft", "button", manager.group("Version 1"));
	await serverHas(LABELS);
});

test("a manager is shown another's change, and chooses where they clash", async () => {
	const { company, manager, path, serverHas } = await openBuilder(DESK);
	const other = await company.hire("manager", "Other Manager");
	await manager.tap(row("Horn"));
	await manager.context.setOffline(true);
	await manager.fill({ Label: "Air horn" });
	const [horn, ...rest] = FORM.fields;
	const fields = [{ ...horn, label: "Electric horn" }, ...rest, item("Dollies")];
	await other.ok(`PUT ${path}/draft`, { ...FORM, fields });
	await manager.context.setOffline(false);

	await manager.see("Other Manager changed the same things");
	await manager.see("Renamed “Electric horn” to “Air horn”");
	await manager.tap("Keep mine");
	await serverHas(["Air horn", ...LABELS.slice(1), "Dollies"]);
	assert.equal(await manager.control("Undo").isDisabled(), true);
});
