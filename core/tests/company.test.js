import assert from "node:assert/strict";
import { test } from "node:test";
import { codeEntrySchema } from "../company/signIn.js";
import { parseOrRefuse } from "../values/schemas.js";
import { assertRefused, badFieldsOf } from "./support/refusals.js";
import { readyYard } from "./support/yard.js";

test("an edit changes only the settings that it carries, and never a counter", () => {
	const { write, manager, records } = readyYard();
	assert.deepEqual(write(manager, "editCompany", { currency: " cad", nextInvoiceNo: 500 }), {
		...records.companies[manager.companyId],
		currency: "CAD",
		currenciesUsed: ["USD", "CAD"],
		revision: 2,
	});
});

test("each bad setting is named", () => {
	const { write, manager } = readyYard();
	const bad = {
		name: "   ",
		timeZone: "Mars/Olympus",
		currency: "$",
		taxRatePct: 101,
		primaryColor: "red;}",
	};
	const named = badFieldsOf(() => write(manager, "editCompany", bad));
	assert.deepEqual(Object.keys(named), Object.keys(bad));
});

test("the last manager cannot leave or step down until there is another", () => {
	const { write, hire, manager } = readyYard();
	const edit = changes => write(manager, "editMember", { userId: manager.userId, ...changes });
	assertRefused(() => edit({ active: false }), "last_manager");
	assertRefused(() => edit({ role: "driver" }), "last_manager");
	hire("manager");
	assert.equal(edit({ role: "driver" }).role, "driver");
	assertRefused(() => edit({ role: "manager" }), "wrong_role");
});

test("an e-mail address or a plate is used once, however it is written", () => {
	const { write, manager } = readyYard();
	const twin = { displayName: "Sample Twin", role: "driver", email: " Manager@Sample.example" };
	assertRefused(() => write(manager, "addMember", twin), "duplicate");
	assertRefused(() => write(manager, "addTruck", { plate: "flat-12", type: "heavy" }), "duplicate");
});

test("a deactivated driver can hand over evidence and nothing else", () => {
	const { write, inspect, manager, driver } = readyYard();
	const edit = changes => write(manager, "editMember", { userId: driver.userId, ...changes });
	const { deactivatedAt } = edit({ active: false });
	assertRefused(inspect, "deactivated");
	assert.equal(
		write(driver, "setAside", { kind: "inspection", payload: {} }).authorId,
		driver.userId,
	);
	assert.equal(edit({ phone: "555-0100" }).deactivatedAt, deactivatedAt);
	assert.equal(edit({ active: true }).deactivatedAt, null);
});

test("a pasted sign-in code may carry spaces, and an address capitals", () => {
	assert.deepEqual(
		parseOrRefuse(codeEntrySchema, { email: "A@Sample.example ", code: "123 456" }),
		{
			email: "a@sample.example",
			code: "123456",
		},
	);
});
