import assert from "node:assert/strict";
import { once } from "node:events";
import { test } from "node:test";
import { MINUTE } from "@towing/core/values/time";
import { io } from "socket.io-client";
import { TWO_LINES, readyCompany } from "../../core/tests/support/company.js";
import { invoiceBody } from "./support/samples.js";
import { ago, assertRefused, serverForFile } from "./support/scenario.js";

const api = serverForFile();

async function companyWith(features) {
	const company = await readyCompany(api);
	await company.manager.ok("PATCH /company", { features });
	const bill = async (changes, who = company.driver) =>
		who.send("POST /invoices", {
			...invoiceBody((await company.jobAt("on_scene")).id),
			...changes,
		});
	return { ...company, bill };
}

const assertIssued = ({ body }) => assert.equal(body.status, "issued", JSON.stringify(body));

test("a driver's phone hears of a switch at once, and the other switches stay", async t => {
	const { manager, driver } = await companyWith({ trackingLinks: false });
	const socket = io(api.url, { transports: ["websocket"], auth: { token: driver.token } });
	t.after(() => socket.close());
	await once(socket, "connect");
	const heard = once(socket, "records.changed");
	await manager.ok("PATCH /company", { features: { driversVoid: false } });
	const [{ companies }] = await heard;
	const { driversVoid, trackingLinks, driversEditPrices } = companies[0].features;
	assert.deepEqual([driversVoid, trackingLinks, driversEditPrices], [false, false, true]);
});

test("locked prices are checked against the stored rate card, past and present", async () => {
	const { manager, bill } = await companyWith({ driversEditPrices: false });
	const { id } = await manager.ok("POST /rates", { description: "Fuel", unitPrice: 1.459 });
	await manager.ok(`PATCH /rates/${id}`, { unitPrice: 1.5 });
	const fuelAt = unitPrice => [...TWO_LINES, { description: "Fuel", qty: 8, unitPrice }];

	const first = await bill({ lines: fuelAt(1.5) });
	assertIssued(first);
	// A phone brings its own facts, and the rates are then loaded for this check alone.
	assertIssued(await bill({ lines: fuelAt(1.459), facts: first.body.facts }));
	const { fields } = assertRefused(await bill({ lines: fuelAt(2) }), 403, "switched_off");
	assert.match(fields["lines.2"], /Fuel/);
	assertIssued(await bill({ lines: fuelAt(2), at: ago(MINUTE) }));
	assertIssued(await bill({ lines: fuelAt(2) }, manager));
});

test("voiding and ways to pay follow their switches", async () => {
	const switches = { driversVoid: false, paymentMethods: ["account"] };
	const { driver, dispatcher, bill } = await companyWith(switches);
	assertRefused(await bill({ paymentMethod: "cash" }, dispatcher), 403, "switched_off");
	const { id } = (await bill({ paymentMethod: "account" })).body;
	const voidAs = who => who.send(`POST /invoices/${id}/void`, { reason: "Wrong amount" });
	assertRefused(await voidAs(driver), 403, "switched_off");
	assert.equal((await voidAs(dispatcher)).body.status, "void");
});

test("any number of jobs can be without a tracking token", async () => {
	const { jobAt } = await companyWith({ trackingLinks: false });
	const jobs = [await jobAt("assigned"), await jobAt("assigned")];
	assert.deepEqual(
		jobs.map(({ trackingToken }) => trackingToken),
		[null, null],
	);
});

test("a shift ends only after its post-trip", async () => {
	const company = await companyWith({ postTripRequired: true });
	const { manager, driver, startShift, inspectionBody } = company;
	const end = ({ id }) => driver.send(`POST /shifts/${id}/end`);
	const shift = await startShift();
	assertRefused(await end(shift), 409, "post_trip_needed");

	const spare = await manager.ok("POST /trucks", { plate: "LIFT 7", type: "flatbed" });
	const other = await driver.ok("POST /inspections", inspectionBody({ truckId: spare.id }));
	const switched = await driver.send("POST /shifts", { inspectionId: other.id });
	assertRefused(switched, 409, "post_trip_needed");

	const postTrip = await driver.ok("POST /inspections", inspectionBody({ purpose: "post_trip" }));
	assert.equal((await end(shift)).body.postTripId, postTrip.id);
});
