import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { formatMoney } from "../invoices/money.js";
import { totalsOf } from "../invoices/totals.js";
import { TWO_LINES } from "./support/company.js";
import { forAll } from "./support/properties.js";
import { badFieldsOf } from "./support/refusals.js";

const linesOf = (count, unitPrice, qty = 1) => Array(count).fill({ qty, unitPrice });

test("acceptance check 5: 1×95.00 and 2×10.00 at 10% tax give 115.00, 11.50 and 126.50", () => {
	const totals = totalsOf(TWO_LINES, 10);
	assert.deepEqual(totals, { subtotal: 115, tax: 11.5, total: 126.5 });
	assert.deepEqual(
		Object.values(totals).map(amount => formatMoney(amount, "USD")),
		["$115.00", "$11.50", "$126.50"],
	);
});

test("half a cent of tax rounds up: 140.00 at 9.975% is 13.97", () => {
	assert.equal(totalsOf(linesOf(1, 140), 9.975).tax, 13.97);
});

test("tax is rounded once, not per line: three of 10.05 at 10% is 3.02", () => {
	assert.deepEqual(totalsOf(linesOf(3, 10.05), 10), { subtotal: 30.15, tax: 3.02, total: 33.17 });
});

test("lines are summed before they are rounded", () => {
	assert.equal(totalsOf(linesOf(3, 0.335), 0).subtotal, 1.01);
	assert.equal(totalsOf(linesOf(1, 1.005), 0).subtotal, 1.01);
});

test("a total whose cents a JSON number cannot hold is refused, not rounded", () => {
	const lines = [...linesOf(199, 1_000_000, 1_000_000), ...linesOf(1, 0.01)];
	assert.deepEqual(
		badFieldsOf(() => totalsOf(lines, 0)),
		{ lines: "The total is too large." },
	);
});

test("totals agree with a calculation in whole numbers", () => {
	const upTo = max => fc.bigInt({ min: 0n, max });
	const line = fc.record({ qtyThousandths: upTo(1_000_000n), priceMills: upTo(100_000_000n) });
	const halfUp = (amount, divisor) => (2n * amount + divisor) / (2n * divisor);
	const decimal = (digits, places) => Number(`${digits}e-${places}`);

	forAll(fc.array(line, { maxLength: 30 }), upTo(100_000n), (lines, rateThousandths) => {
		const millionths = lines.reduce((sum, l) => sum + l.qtyThousandths * l.priceMills, 0n);
		const subtotal = halfUp(millionths, 10_000n);
		const tax = halfUp(subtotal * rateThousandths, 100_000n);
		const given = lines.map(({ qtyThousandths, priceMills }) => ({
			qty: decimal(qtyThousandths, 3),
			unitPrice: decimal(priceMills, 3),
		}));
		assert.deepEqual(totalsOf(given, decimal(rateThousandths, 3)), {
			subtotal: decimal(subtotal, 2),
			tax: decimal(tax, 2),
			total: decimal(subtotal + tax, 2),
		});
	});
});

test("a unit price keeps its extra decimals when shown", () => {
	assert.equal(formatMoney(1234.125, "EUR"), "€1,234.125");
});
