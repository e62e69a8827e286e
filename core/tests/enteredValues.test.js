import assert from "node:assert/strict";
import { test } from "node:test";
import { readOdometer } from "../inspections/odometer.js";
import { readTypedInvoice } from "../invoices/draft.js";
import { plainContent } from "../records/plainContent.js";

const line = (qty, unitPrice) => ({ description: "Hook-up", qty, unitPrice });

test("a typed invoice has totals once every line can be read", () => {
	const lines = [line("1", "$95"), line("2", "10,00")];
	const { totals, problems } = readTypedInvoice({ lines, paymentMethod: "cash" }, 10);
	assert.deepEqual(totals, { subtotal: 115, tax: 11.5, total: 126.5 });
	assert.deepEqual(Object.values(problems).filter(Boolean), []);
});

test("one unreadable line withholds the totals, which would be wrong without it", () => {
	const { totals, lines } = readTypedInvoice({ lines: [line("1", "95"), line("0", "1,234")] }, 10);
	assert.equal(totals, undefined);
	assert.equal(lines[1].problems.qty, "The quantity must be more than 0.");
	assert.match(lines[1].problems.unitPrice, /two ways/);
});

test("an empty invoice asks for a line and a payment method", () => {
	assert.deepEqual(readTypedInvoice({ lines: [] }, 10).problems, {
		lines: "Add at least one line.",
		paymentMethod: "Choose how the customer pays.",
	});
});

test("an odometer of 0 is a reading, and an empty or negative one is not", () => {
	assert.deepEqual(readOdometer("0"), { value: 0 });
	assert.deepEqual(readOdometer("123 456"), { value: 123_456 });
	assert.equal(readOdometer("  ").problem, "Enter the odometer reading.");
	assert.match(readOdometer("-5").problem, /must be from 0/);
});

test("a discarded write is shown as what was typed, without its ids", () => {
	const input = {
		id: "x",
		driverId: "y",
		customerName: "Sample",
		vehicle: { plate: "AB 1", vin: "" },
		active: false,
	};
	assert.deepEqual(plainContent(input), [
		"Customer name: Sample",
		"Vehicle plate: AB 1",
		"Active: No",
	]);
});
