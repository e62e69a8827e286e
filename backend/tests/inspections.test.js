import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { HOUR, MINUTE } from "@towing/core/values/time";
import { ALL_PASS, AN_X, readyCompany } from "../../core/tests/support/company.js";
import { A_REPAIR, BAD_BRAKES, failing } from "./support/samples.js";
import {
	ago,
	assertRefused,
	atOnce,
	pagesOf,
	serverForFile,
	statusesOf,
} from "./support/scenario.js";

const api = serverForFile();

// It is always about noon there, so no test crosses midnight by chance.
function zoneAtNoon() {
	const hoursWest = new Date().getUTCHours() - 12;
	return `Etc/GMT${hoursWest < 0 ? "" : "+"}${hoursWest}`;
}

async function yard(timeZone = zoneAtNoon()) {
	const company = await readyCompany(api, { timeZone });
	const { driver, manager, truck } = company;
	return {
		...company,
		inspect: (changes, who = driver) =>
			who.ok("POST /inspections", company.inspectionBody(changes)),
		tryShift: ({ id }, at, who = driver) => who.send("POST /shifts", { inspectionId: id, at }),
		defects: async () => (await manager.ok(`GET /defects?truckId=${truck.id}`)).items,
		isGrounded: async () => (await driver.ok("GET /trucks")).items[0].outOfService,
	};
}

describe("an inspection", () => {
	test("with a critical fail is a fail, grounds the truck and blocks the shift", async () => {
		const { inspect, tryShift, defects, isGrounded } = await yard();
		const inspection = await inspect(BAD_BRAKES);
		assert.equal(inspection.result, "fail");
		const [{ fieldKey, severity, state }, ...others] = await defects();
		assert.deepEqual([fieldKey, severity, state, others], ["service_brakes", "major", "open", []]);
		assert.equal(await isGrounded(), true);
		assertRefused(await tryShift(inspection), 409, "inspection_failed");
	});

	test("passes with a minor defect, and fails with a major one on the same item", async () => {
		const { inspect, tryShift, defects } = await yard();
		const minor = await inspect(failing("lights", "One lamp out"));
		assert.equal((await tryShift(minor)).status, 201);
		const major = await inspect(failing("lights", "One lamp out", "No headlights"));
		assert.deepEqual([minor.result, major.result], ["pass", "fail"]);
		assert.deepEqual(
			(await defects()).map(({ severity }) => severity),
			["minor", "major"],
		);
	});

	test("names what is missing or not allowed, and stores nothing", async () => {
		const { driver, inspectionBody, consentForm, inspect } = await yard();
		const answering = answers => ({ answers: { ...ALL_PASS, ...answers } });
		for (const [key, changes] of [
			["odometer", { odometer: undefined }],
			["signature", { signature: { ...AN_X, strokes: [] } }],
			["steering", answering({ steering: { result: "na" } })],
			["horn", answering({ horn: undefined })],
			["horn", failing("horn")],
			["horn", failing("horn", "Not on the list")],
			["templateId", consentForm],
		]) {
			const reply = await driver.send("POST /inspections", inspectionBody(changes));
			assert.deepEqual(Object.keys(assertRefused(reply, 422, "invalid").fields), [key]);
		}
		assert.deepEqual((await driver.ok("GET /documents")).items, []);
		const zero = await inspect({ odometer: 0, ...answering({ winch: { result: "na" } }) });
		assert.deepEqual([zero.odometer, zero.result], [0, "pass"]);
	});

	test("of 1,500 items that all fail makes 1,500 defects", async () => {
		const { publish, inspect, manager } = await yard();
		const keys = Array.from({ length: 1500 }, (_, index) => `item${index}`);
		const fields = keys.map(key => ({ key, label: key, type: "passfail" }));
		const form = await publish({ kind: "inspection", title: "Long", fields });
		const answers = Object.fromEntries(keys.map(key => [key, { result: "fail", note: "Worn" }]));
		await inspect({ ...form, answers });
		const defects = (await pagesOf(manager, "/defects")).flat();
		assert.deepEqual(defects.map(({ fieldKey }) => fieldKey).sort(), keys.sort());
	});
});

describe("a defect", () => {
	test("is not closed by a later pass, only by a manager, and is then reviewed", async () => {
		const { manager, inspect, tryShift, defects, isGrounded } = await yard();
		await inspect(BAD_BRAKES);
		const [{ id }] = await defects();
		const pass = await inspect({ reviewedDefectIds: [id] });
		assertRefused(await tryShift(pass), 409, "truck_out_of_service");
		assert.equal((await defects())[0].state, "open");

		assert.equal((await manager.ok(`POST /defects/${id}/resolve`, A_REPAIR)).state, "resolved");
		assert.equal(await isGrounded(), false);
		assert.equal((await tryShift(await inspect({ reviewedDefectIds: [id] }))).status, 201);
		assert.equal((await defects())[0].state, "reviewed");
	});

	test("that a driver finds still there after its certificate is raised anew", async () => {
		const { manager, inspect, defects, isGrounded } = await yard();
		const { defectIds } = await inspect(BAD_BRAKES);
		await manager.ok(`POST /defects/${defectIds[0]}/resolve`, A_REPAIR);
		assert.equal((await inspect({ confirmedDefectIds: defectIds })).result, "fail");
		assert.deepEqual([(await defects()).length, await isGrounded()], [2, true]);
	});

	test("keeps the truck grounded until the last major one is resolved, each once", async () => {
		const { manager, inspect, defects, isGrounded } = await yard();
		const items = ["service_brakes", "steering", "tires"];
		await Promise.all(
			items.map(key =>
				inspect({ answers: { ...ALL_PASS, [key]: { result: "fail", note: "Bad" } } }),
			),
		);
		const [first, ...rest] = await defects();
		const resolve = ({ id }) => manager.send(`POST /defects/${id}/resolve`, A_REPAIR);
		assert.deepEqual(statusesOf(await atOnce(2, () => resolve(first))), [200, 409]);
		assert.equal(await isGrounded(), true);
		await Promise.all(rest.map(resolve));
		assert.equal(await isGrounded(), false);
	});
});

describe("a shift", () => {
	test("needs the driver's own latest inspection", async () => {
		const { hire, inspect, tryShift } = await yard();
		const earlier = await inspect({ at: ago(MINUTE) });
		const latest = await inspect();
		assertRefused(await tryShift(earlier), 409, "inspection_needed");
		assertRefused(
			await tryShift(latest, undefined, await hire("driver")),
			409,
			"inspection_needed",
		);
		assert.equal((await tryShift(latest)).status, 201);
	});

	test("is refused on a fail that was sent as a pass", async () => {
		const { inspect, tryShift } = await yard();
		const forged = await inspect({ ...BAD_BRAKES, result: "pass", failedCount: 0, flags: [] });
		assert.deepEqual([forged.result, forged.failedCount], ["fail", 1]);
		assertRefused(await tryShift(forged), 409, "inspection_failed");
	});

	test("is refused on yesterday's pass, a post-trip or a defect report", async () => {
		const { inspect, tryShift } = await yard();
		const answers = { horn: { result: "fail", note: "Faint" } };
		for (const changes of [
			{ at: ago(20 * HOUR) },
			{ purpose: "post_trip" },
			{ purpose: "defect_report", itemKey: "horn", answers },
		]) {
			assertRefused(await tryShift(await inspect(changes)), 409, "inspection_needed");
		}
	});

	test("in Los Angeles at 01:00 UTC on the 16th belongs to the 15th", async () => {
		const { inspect, tryShift } = await yard("America/Los_Angeles");
		const inspection = await inspect({ at: "2024-01-16T01:00:00Z" });
		assert.equal(inspection.date, "2024-01-15");
		assertRefused(await tryShift(inspection, "2024-01-16T08:00:00Z"), 409, "inspection_needed");
		assert.equal((await tryShift(inspection, "2024-01-16T07:59:00Z")).status, 201);
	});

	test("begun at 22:00 is still there after midnight, with its open job", async () => {
		const { driver, inspect, tryShift, jobAt } = await yard("America/Los_Angeles");
		const at = "2024-01-15T22:00:00-08:00";
		const { body: shift } = await tryShift(await inspect({ at }), at);
		const job = await jobAt("en_route", { at });
		const { shifts, jobs, inspections } = (await driver.ok("GET /sync")).records;
		assert.deepEqual([shifts, jobs], [[shift], [job]]);
		assert.deepEqual([job.runDate, inspections[0].id], ["2024-01-15", shift.inspectionId]);
	});

	test("begun offline stands, though the truck was grounded before it synced", async () => {
		const { hire, inspect, tryShift } = await yard();
		await inspect({ ...BAD_BRAKES, at: ago(2 * HOUR) }, await hire("driver"));
		const inspection = await inspect({ at: ago(HOUR) });
		assertRefused(await tryShift(inspection), 409, "truck_out_of_service");
		assert.equal((await tryShift(inspection, ago(HOUR - MINUTE))).status, 201);
	});

	test("that arrives after a later one has ended is ended by it", async () => {
		const { driver, inspect, tryShift } = await yard();
		const inspection = await inspect({ at: ago(3 * HOUR) });
		const { body: later } = await tryShift(inspection, ago(HOUR));
		await driver.ok(`POST /shifts/${later.id}/end`);
		assert.equal((await tryShift(inspection, ago(2 * HOUR))).body.endedAt, later.startedAt);
	});

	test("cannot begin on a retired truck", async () => {
		const { manager, truck, inspect, tryShift } = await yard();
		const inspection = await inspect();
		await manager.ok(`PATCH /trucks/${truck.id}`, { active: false });
		assertRefused(await tryShift(inspection), 409, "truck_out_of_service");
	});

	test("ends the one before it, and ends once", async () => {
		const { driver, inspect, tryShift } = await yard();
		const inspection = await inspect();
		assert.deepEqual(statusesOf(await atOnce(3, () => tryShift(inspection))), [201, 201, 201]);
		const [open, ...others] = (await driver.ok("GET /sync")).records.shifts;
		assert.deepEqual(others, []);
		const ended = await driver.ok(`POST /shifts/${open.id}/end`, { at: ago(HOUR) });
		assert.equal(ended.endedAt, open.startedAt);
		assert.deepEqual(await driver.ok(`POST /shifts/${open.id}/end`), ended);
	});
});
