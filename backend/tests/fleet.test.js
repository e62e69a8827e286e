import assert from "node:assert/strict";
import { test } from "node:test";
import { readyCompany } from "../../core/tests/support/company.js";
import { A_REPAIR, BAD_BRAKES } from "./support/samples.js";
import { assertRefused, serverForFile } from "./support/scenario.js";

const api = serverForFile();

test("the fleet lists the company's trucks in use, with their open defects and shifts", async () => {
	await (await readyCompany(api)).startShift();
	const { manager, driver, startShift, inspectionBody } = await readyCompany(api);
	const addTruck = plate => manager.ok("POST /trucks", { plate, type: "heavy" });
	await addTruck("ZED 1");
	await manager.ok(`PATCH /trucks/${(await addTruck("SOLD 1")).id}`, { active: false });
	const shift = await startShift();
	const { date } = await driver.ok("POST /inspections", inspectionBody(BAD_BRAKES));

	const fleet = await manager.ok("GET /fleet");
	assert.equal(fleet.date, date);
	assert.deepEqual(
		fleet.items.map(({ truck, standing, openDefects, shifts }) => [
			truck.plate,
			standing,
			openDefects.map(({ fieldKey }) => fieldKey),
			shifts.map(({ id }) => id),
		]),
		[
			["FLAT 12", "out_of_service", ["service_brakes"], [shift.id]],
			["ZED 1", "not_inspected", [], []],
		],
	);
	assertRefused(await driver.send("GET /fleet"), 403, "wrong_role");
});

test("a reviewed defect has left the synced records, and its own company can still read it", async () => {
	const { manager, driver, inspectionBody } = await readyCompany(api);
	const { defectIds } = await driver.ok("POST /inspections", inspectionBody(BAD_BRAKES));
	const path = `/defects/${defectIds[0]}`;
	await manager.ok(`POST ${path}/resolve`, A_REPAIR);
	const review = await driver.ok(
		"POST /inspections",
		inspectionBody({ reviewedDefectIds: defectIds }),
	);

	assert.deepEqual((await manager.ok("GET /sync")).records.defects, []);
	const { state, repair, reviewId } = await manager.ok(`GET ${path}`);
	assert.deepEqual([state, repair.note, reviewId], ["reviewed", "New pads", review.id]);
	const stranger = (await readyCompany(api)).manager;
	assertRefused(await stranger.send(`GET ${path}`), 404, "not_found");
});
