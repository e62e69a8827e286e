import assert from "node:assert/strict";
import { test } from "node:test";
import { readTypedInvoice } from "../invoices/draft.js";
import { TWO_LINES } from "./support/company.js";
import { assertRefused, badFieldsOf, refusalOf } from "./support/refusals.js";
import { BAD_BRAKES, readyYard } from "./support/yard.js";

const [HOOK_UP, MILEAGE] = TWO_LINES;
const DISCOUNTED = [HOOK_UP, { ...MILEAGE, unitPrice: 9 }];

/** Changes switches. Returns a time just before the change, for work that arrives late. */
function flip(yard, features) {
	const before = new Date(Date.parse(yard.now) - 1).toISOString();
	yard.write(yard.manager, "editCompany", { features });
	return before;
}

function yardWithRates() {
	const yard = readyYard();
	const rates = TWO_LINES.map(rate => yard.write(yard.manager, "addRate", rate));
	const bill = (changes, who = yard.driver) =>
		yard.write(who, "issueInvoice", yard.invoiceBody(yard.jobAt("on_scene"), changes));
	return Object.assign(yard, { rates, bill });
}

function yardOnShift() {
	const yard = readyYard();
	const startIn = truckId =>
		yard.write(yard.driver, "startShift", { inspectionId: yard.inspect({ truckId }).id });
	const shift = startIn(yard.truck.id);
	const spare = yard.write(yard.manager, "addTruck", { plate: "LIFT 7", type: "flatbed" });
	const beforeSwitch = flip(yard, { postTripRequired: true });
	const endShift = (who = yard.driver, at = undefined) =>
		yard.write(who, "endShift", { shiftId: shift.id, at });
	return Object.assign(yard, { shift, spare, beforeSwitch, startIn, endShift });
}

test("a misspelt switch, or no way to pay, is refused", () => {
	const yard = readyYard();
	assertRefused(() => flip(yard, { driverVoids: false }), "invalid");
	assert.deepEqual(
		badFieldsOf(() => flip(yard, { paymentMethods: [] })),
		{ "features.paymentMethods": "Offer at least one way to pay." },
	);
	assertRefused(() => yard.write(yard.dispatcher, "editCompany", { features: {} }), "wrong_role");
});

test("with prices locked a driver bills any quantity, but only of the rate card's lines", () => {
	const yard = yardWithRates();
	flip(yard, { driversEditPrices: false });
	assert.equal(yard.bill({ lines: [{ ...MILEAGE, qty: 12.5 }] }).subtotal, 125);
	const { code, message } = refusalOf(() => yard.bill({ lines: DISCOUNTED }));
	assert.equal(code, "switched_off");
	assert.match(message, /^Line 2, “Towing, per mile”/);
	assertRefused(() => yard.bill({ lines: [{ ...HOOK_UP, description: "Tip" }] }), "switched_off");
	assert.equal(yard.bill({ lines: DISCOUNTED }, yard.dispatcher).subtotal, 113);
});

test("a price is judged by the switch as it stood at the time, through each change", () => {
	const yard = yardWithRates();
	const whileFree = flip(yard, { driversEditPrices: false });
	const whileLocked = flip(yard, { driversEditPrices: true });
	assert.equal(yard.bill({ lines: DISCOUNTED, at: whileFree }).status, "issued");
	assertRefused(() => yard.bill({ lines: DISCOUNTED, at: whileLocked }), "switched_off");
	assert.equal(yard.bill({ lines: DISCOUNTED }).status, "issued");
});

test("a phone that has not heard of a rate's change or retirement can still bill it", () => {
	const yard = yardWithRates();
	flip(yard, { driversEditPrices: false });
	const [hookUp, mileage] = yard.rates.map(({ id }) => id);
	yard.write(yard.manager, "editRate", { rateId: hookUp, description: "Hook", unitPrice: 99 });
	yard.write(yard.manager, "editRate", { rateId: mileage, active: false });
	assert.equal(yard.bill({ lines: TWO_LINES }).subtotal, 115);
	assertRefused(() => yard.bill({ lines: [{ ...HOOK_UP, unitPrice: 99 }] }), "switched_off");
});

test("a draft begun before the switches says what to put right", () => {
	const yard = yardWithRates();
	const typed = (description, unitPrice) => ({ description, qty: "1", unitPrice });
	const { lines, totals, problems } = readTypedInvoice(
		{
			lines: [typed("Hook-up", "$95"), typed("Hook-up", "80"), typed("", "")],
			paymentMethod: "cash",
		},
		10,
		{ ratesIn: yard.records, paymentMethods: ["account"] },
	);
	assert.deepEqual(lines[0].line, HOOK_UP);
	assert.equal(lines[1].offCard.rate.unitPrice, 95);
	assert.match(lines[2].offCard.problem, /Remove it/);
	assert.equal(totals, undefined);
	assert.equal(problems.paymentMethod, "Choose how the customer pays.");
});

test("with voiding off a driver neither voids nor reissues, but bills again once the office has", () => {
	const yard = yardWithRates();
	const [invoice, voidedOffline] = [yard.bill(), yard.bill()];
	const before = flip(yard, { driversVoid: false });
	const voidAs = (who, { id }, at) =>
		yard.write(who, "voidInvoice", { invoiceId: id, reason: "Wrong amount", at });
	const reissue = () => yard.invoice({ id: invoice.jobId }, { replacesId: invoice.id });
	assertRefused(() => voidAs(yard.driver, invoice), "switched_off");
	assertRefused(reissue, "switched_off");
	assert.equal(voidAs(yard.driver, voidedOffline, before).status, "void");
	voidAs(yard.dispatcher, invoice);
	assert.equal(reissue().status, "issued");
});

test("a way to pay that is switched off is refused to everyone, from then on", () => {
	const yard = yardWithRates();
	const before = flip(yard, { paymentMethods: ["account"] });
	for (const who of [yard.driver, yard.dispatcher, yard.manager]) {
		assertRefused(() => yard.bill({ paymentMethod: "cash" }, who), "switched_off");
	}
	assert.equal(yard.bill({ paymentMethod: "account" }).status, "issued");
	assert.equal(yard.bill({ paymentMethod: "cash", at: before }).status, "issued");
});

test("a job made while tracking links are off has no token", () => {
	const yard = readyYard();
	const before = flip(yard, { trackingLinks: false });
	assert.equal(yard.jobAt("new").trackingToken, null);
	assert.ok(yard.jobAt("new", { at: before }).trackingToken);
});

test("only a post-trip of the shift's truck, by its driver and since it began, lets it end", () => {
	const yard = yardOnShift();
	yard.inspect();
	yard.inspect({ purpose: "post_trip", truckId: yard.spare.id });
	yard.inspect({ purpose: "post_trip" }, yard.manager);
	yard.inspect({ purpose: "post_trip", at: yard.shift.inspectedAt });
	assertRefused(yard.endShift, "post_trip_needed");
	const { id } = yard.inspect({ purpose: "post_trip" });
	const { postTripId, endedAt } = yard.endShift();
	assert.deepEqual([postTripId, Boolean(endedAt)], [id, true]);
});

test("a failed post-trip grounds the truck, and still lets the shift end", () => {
	const yard = yardOnShift();
	yard.inspect({ purpose: "post_trip", answers: BAD_BRAKES });
	assert.ok(yard.endShift().endedAt);
	assert.equal(yard.records.trucks[yard.truck.id].outOfService, true);
});

test("changing trucks is no way round the post-trip", () => {
	const yard = yardOnShift();
	assertRefused(() => yard.startIn(yard.spare.id), "post_trip_needed");
	yard.inspect({ purpose: "post_trip" });
	assert.equal(yard.startIn(yard.spare.id).endedAt, null);
});

const EXEMPT = {
	"a manager ends it for the driver": yard => yard.endShift(yard.manager),
	"it ended before the switch": yard => yard.endShift(yard.driver, yard.beforeSwitch),
};

for (const [when, endShift] of Object.entries(EXEMPT)) {
	test(`a shift needs no post-trip when ${when}`, () => assert.ok(endShift(yardOnShift()).endedAt));
}
