import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { readTypedLine, typedLineFrom } from "../invoices/lines.js";
import { readTypedNumber } from "../values/typedNumbers.js";
import { forAll } from "./support/properties.js";

const price = typed => readTypedNumber(typed, { money: true });
const odometer = typed => readTypedNumber(typed, { whole: true });

test("a price may have a comma or a point before its cents", () => {
	for (const typed of ["12,50", "12.50", " 12,5 ", "012.5"]) {
		assert.deepEqual(price(typed), { value: 12.5 }, typed);
	}
	for (const typed of ["1,234.56", "1.234,56", "1 234,56", "1'234.56"]) {
		assert.deepEqual(price(typed), { value: 1234.56 }, typed);
	}
});

test("an odometer reading may be grouped in any country's way", () => {
	for (const typed of ["123456", "123,456", "123 456", "123.456", "123\u202f456"]) {
		assert.deepEqual(odometer(typed), { value: 123456 }, typed);
	}
	assert.deepEqual(odometer("123,45"), { problem: "Enter a whole number." });
});

test("what is not a number is refused, and never read in part", () => {
	for (const typed of ["12abc", "1e3", "0x10", "1,2,3", "1.234.5", "12 34", "-", ".", "Infinity"]) {
		for (const read of [price, odometer, readTypedNumber]) {
			assert.deepEqual(read(typed), { problem: "Enter a number, using digits only." }, typed);
		}
	}
});

test("nothing typed is no answer, and zero is one", () => {
	for (const typed of ["", "   ", undefined, null]) assert.deepEqual(price(typed), {});
	for (const typed of ["0", "0,00", "-0", 0]) assert.deepEqual(price(typed), { value: 0 });
});

test("an ambiguous number gets a message with both readings, each of which is accepted", () => {
	assert.match(price("12,500").problem, /Write 12500 or 12\.50\.$/);
	assert.match(readTypedNumber("1,234").problem, /Write 1234 or 1\.234\.$/);
	const [, thousands, decimal] = price("1.234").problem.match(/Write (\S+) or (\S+)\.$/);
	assert.deepEqual([price(thousands), price(decimal)], [{ value: 1234 }, { value: 1.234 }]);
});

test("a field's maximum can rule out one reading", () => {
	assert.deepEqual(readTypedNumber("1,234", { max: 100 }), { value: 1.234 });
});

test("any whole number reads back from each locale's way of writing it", () => {
	const locales = fc.constantFrom("en-US", "de-DE", "fr-FR", "de-CH");
	forAll(fc.nat(9_999_999), locales, (value, locale) => {
		assert.deepEqual(odometer(value.toLocaleString(locale)), { value });
	});
});

test("any line put into the invoice's inputs reads back unchanged", () => {
	const amount = fc
		.tuple(fc.integer({ min: 1, max: 1_000_000 }), fc.nat(9))
		.map(([digits, places]) => Number(`${digits}e-${places}`));
	forAll(amount, amount, (qty, unitPrice) => {
		const line = { description: "Sample charge", qty, unitPrice };
		assert.deepEqual(readTypedLine(typedLineFrom(line)), { line, problems: {} });
	});
});

test("a typed line names each of its problems, and a price of 0 is not one", () => {
	assert.deepEqual(readTypedLine({ description: "   ", qty: "0", unitPrice: "12abc" }).problems, {
		description: "Enter what the charge is for.",
		qty: "The quantity must be more than 0.",
		unitPrice: "Enter a number, using digits only.",
	});
	const line = { description: "Sample charge", qty: "1" };
	assert.equal(readTypedLine({ ...line, unitPrice: "0" }).line.unitPrice, 0);
	assert.match(readTypedLine({ ...line, unitPrice: "-1" }).problems.unitPrice, /from 0 to/);
});

test("a price may carry its currency sign, and a rate its percent sign", () => {
	assert.deepEqual(readTypedNumber("$ 1,095.50", { money: true }), { value: 1095.5 });
	assert.deepEqual(readTypedNumber("12,50 €", { money: true }), { value: 12.5 });
	assert.deepEqual(readTypedNumber("9,975 %", { percent: true, max: 100 }), { value: 9.975 });
	for (const [typed, reading] of [
		["$", { money: true }],
		["13%", { money: true }],
		["$2", {}],
	]) {
		assert.match(readTypedNumber(typed, reading).problem, /Enter a number/);
	}
});
