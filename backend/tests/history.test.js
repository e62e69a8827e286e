import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR, MINUTE, shiftedBy } from "@towing/core/values/time";
import Papa from "papaparse";
import { A_TOW, readyCompany } from "../../core/tests/support/company.js";
import { A_REPAIR, BAD_BRAKES, failing } from "./support/samples.js";
import { ago, assertRefused, idsOf, pagesOf, rowsOf, serverForFile } from "./support/scenario.js";

const api = serverForFile();

async function companyWithHistory() {
	const company = await readyCompany(api);
	const { driver, manager, inspectionBody } = company;
	return {
		...company,
		inspect: (at, changes, who = driver) =>
			who.ok("POST /inspections", inspectionBody({ at, ...changes })),
		repair: ({ defectIds: [id] }, at, changes) =>
			manager.ok(`POST /defects/${id}/resolve`, { ...A_REPAIR, at, ...changes }),
		list: async path => (await manager.ok(`GET ${path}`)).items,
		csv: async query =>
			Papa.parse(await manager.ok(`GET /inspections.csv?${query}`), {
				header: true,
				skipEmptyLines: true,
			}).data,
	};
}

test("inspections are listed newest first, by truck, company day, result and flag", async () => {
	const { manager, inspect, list } = await companyWithHistory();
	const other = await manager.ok("POST /trucks", { plate: "LIFT 3", type: "wheel-lift" });
	// The last minute of 1 July in Los Angeles, and the first of the 2nd.
	const late = await inspect("2026-07-02T06:59:00Z", { startedAt: "2026-07-02T06:58:29Z" });
	const early = await inspect("2026-07-02T07:00:00Z", BAD_BRAKES);
	const others = await inspect("2026-07-03T15:00:00Z", { truckId: other.id });

	const expected = {
		"": [others, early, late],
		[`truckId=${other.id}`]: [others],
		"to=2026-07-01": [late],
		"from=2026-07-02&to=2026-07-02": [early],
		"result=fail": [early],
		"result=pass&flagged=false&to=9999-12-31": [others],
		"flagged=true": [late],
	};
	for (const [query, records] of Object.entries(expected)) {
		assert.deepEqual(idsOf(await list(`/inspections?${query}`)), idsOf(records), query);
	}
	const [summary] = await list("/inspections?flagged=true");
	assert.deepEqual(summary.flags, [{ kind: "fast", fact: "15 items in 31 seconds" }]);
	assert.deepEqual([summary.by, summary.utcOffset], ["Sample Driver", -420]);
	assert.doesNotMatch(JSON.stringify(summary), /answers|strokes|copyToken/);
});

test("a truck's history has its inspections, defects and repairs, and its frequent failures", async () => {
	const { truck, inspect, repair, list } = await companyWithHistory();
	const horn = failing("horn", "Does not sound");
	await repair(await inspect("2020-01-01T12:00:00Z", horn), "2020-01-02T12:00:00Z");
	await repair(await inspect(ago(9 * HOUR), BAD_BRAKES), ago(8 * HOUR));
	await repair(await inspect(ago(7 * HOUR), BAD_BRAKES), ago(6 * HOUR), { outcome: "not_needed" });
	await inspect(ago(5 * HOUR), horn);
	await inspect(ago(4 * HOUR), { ...horn, odometer: 84_250 });

	const history = await list(`/trucks/${truck.id}/history?from=2021-01-01`);
	assert.deepEqual(
		history.map(({ title, odometer, defects: [{ label, state }] }) => [
			title,
			odometer,
			label,
			state,
		]),
		[
			["Pre-trip inspection", 84_250, "Horn", "open"],
			["Pre-trip inspection", 84_210, "Horn", "open"],
			["No repair needed", undefined, "Service brakes", "resolved"],
			["Pre-trip inspection", 84_210, "Service brakes", "resolved"],
			["Repaired", undefined, "Service brakes", "resolved"],
			["Pre-trip inspection", 84_210, "Service brakes", "resolved"],
		],
	);
	const failures = await list(`/trucks/${truck.id}/failures`);
	assert.deepEqual(
		failures.map(({ label, count }) => `${label} ${count}`),
		["Service brakes 2", "Horn 1"],
	);
});

for (const arrivesFirst of ["the defect", "the work"]) {
	test(`work in a grounded truck is flagged when ${arrivesFirst} arrives first`, async () => {
		const company = await companyWithHistory();
		const { driver, truck, inspect, repair, list } = company;
		const finder = await company.hire("driver", "Second Driver");
		const minute = count => shiftedBy("2026-07-01T15:00:00Z", count * MINUTE);
		const { id: inspectionId } = await inspect(minute(0));
		const twoFaults = { ...BAD_BRAKES.answers, steering: { result: "fail", note: "Binding" } };
		const report = () => inspect(minute(10), { answers: twoFaults }, finder);
		async function beginJob(at) {
			const { id } = await company.dispatcher.ok("POST /jobs", { ...A_TOW, at: minute(0) });
			const assignment = { driverId: driver.userId, at: minute(0) };
			await company.dispatcher.ok(`POST /jobs/${id}/assign`, assignment);
			return driver.ok(`PATCH /jobs/${id}/status`, { step: "en_route", truckId: truck.id, at });
		}

		const early = arrivesFirst === "the defect" && (await report());
		await beginJob(minute(9));
		const shift = await driver.ok("POST /shifts", { inspectionId, at: minute(10) });
		const job = await beginJob(minute(29));
		await beginJob(minute(30));
		const failed = early || (await report());
		assert.equal((await list("/flags")).length, 3, "until it is repaired, all later work counts");
		await repair(failed, minute(20));
		await repair({ defectIds: failed.defectIds.slice(1) }, minute(30));

		const flags = await list("/flags");
		const reported = "reported on 1 July 2026, 08:10";
		assert.deepEqual(
			flags.map(({ id, title, by, flags: [{ kind, fact }] }) => [id, title, by, kind, fact]),
			[
				[job.id, `Job ${job.number} begun`, "Sample Driver", "grounded", `Steering ${reported}`],
				[
					...[shift.id, "Shift started", "Sample Driver", "grounded"],
					`Service brakes ${reported}; Steering ${reported}`,
				],
			],
		);
		const history = await list(`/trucks/${truck.id}/history`);
		assert.deepEqual(
			history.filter(entry => entry.flags.length > 0),
			flags,
		);
		assert.equal((await company.csv("flagged=true")).length, 2);

		await company.dispatcher.ok(`POST /jobs/${job.id}/assign`, { driverId: finder.userId });
		assert.equal((await list("/flags"))[0].by, null, "a later driver is not named");
	});
}

test("pages and the export give each entry once, though many share a time", async () => {
	const { manager, truck, inspect, repair, csv } = await companyWithHistory();
	const at = "2026-07-01T15:00:00Z";
	const { id } = await inspect(at);
	await repair(await inspect(at, BAD_BRAKES), at);
	const kept = Object.keys(api.server.database.models.inspections.getAttributes())
		.filter(name => name !== "id" && name !== "odometer")
		.map(name => `"${name}"`);
	const copy = `INSERT INTO inspections (id, odometer, ${kept})
		SELECT gen_random_uuid(), n, ${kept} FROM inspections, generate_series(1, 598) AS n WHERE id = $1`;
	await rowsOf(api, copy, id);

	const pages = await pagesOf(manager, `/trucks/${truck.id}/history`);
	assert.deepEqual(
		pages.map(page => page.length),
		[100, 100, 100, 100, 100, 100, 1],
	);
	assert.equal(new Set(idsOf(pages.flat())).size, 601);
	const rows = await csv("");
	assert.deepEqual([rows.length, new Set(rows.map(row => row.Odometer)).size], [600, 599]);
});

test("the export is a named CSV that Excel reads, in the company's time", async () => {
	const { manager, truck, inspect, repair, csv } = await companyWithHistory();
	await repair(await inspect("2026-07-02T06:30:00Z", BAD_BRAKES), "2026-12-01T20:00:00Z");
	await inspect("2026-07-02T07:30:00Z");
	const query = `truckId=${truck.id}&from=2026-07-01&to=2026-07-01`;
	const { headers, body } = await manager.send(`GET /inspections.csv?${query}`);
	assert.equal(headers["content-type"], "text/csv; charset=utf-8");
	assert.match(
		headers["content-disposition"],
		/Inspections-FLAT-12-from-2026-07-01-to-2026-07-01\.csv/,
	);
	assert.ok(body.startsWith("\uFEFFDate,"));
	assert.deepEqual(
		(await csv(query)).map(row => [row["Time (America/Los_Angeles)"], row["Certified at"]]),
		[["23:30", "12:00"]],
	);
});

test("a bad range, filter or cursor is refused with its cause", async () => {
	const { manager, truck } = await readyCompany(api);
	const refusal = async path => assertRefused(await manager.send(`GET ${path}`), 422, "invalid");
	for (const path of [
		"/inspections",
		"/flags",
		"/inspections.csv",
		`/trucks/${truck.id}/history`,
	]) {
		const { fields } = await refusal(`${path}?from=2026-07-02&to=2026-07-01`);
		assert.deepEqual(fields, { to: "The last day cannot be before the first day." });
	}
	const cursors = ["x", `0000-01-01T00:00:00Z_${truck.id}`, "2026-07-01T00:00:00Z_x"];
	const queries = ["from=soon", "result=bad", "flagged=maybe", ...cursors.map(c => `cursor=${c}`)];
	for (const query of queries) {
		const { fields } = await refusal(`/inspections?${query}`);
		assert.deepEqual(Object.keys(fields), [query.split("=")[0]]);
	}
});

test("history is for managers, and only of their own company", async () => {
	const { driver, dispatcher, truck, inspect, list } = await companyWithHistory();
	const { id: inspectionId } = await inspect("2026-07-01T15:00:00Z", {
		startedAt: "2026-07-01T14:59:59Z",
	});
	await driver.ok("POST /shifts", { inspectionId, at: "2026-07-01T15:10:00Z" });
	await inspect("2026-07-01T15:05:00Z", BAD_BRAKES);
	assert.equal((await list("/flags")).length, 2);

	const stranger = await companyWithHistory();
	const lists = ["/inspections", "/flags", "/inspections.csv"];
	const ofTruck = ["history", "failures"].map(name => `/trucks/${truck.id}/${name}`);
	for (const path of [...lists, ...ofTruck]) {
		assertRefused(await driver.send(`GET ${path}`), 403, "wrong_role");
		assertRefused(await dispatcher.send(`GET ${path}`), 403, "wrong_role");
		assertRefused(await stranger.manager.send(`GET ${path}?truckId=${truck.id}`), 404, "not_found");
	}
	assert.deepEqual(await stranger.list("/inspections"), []);
	assert.deepEqual(await stranger.list("/flags"), []);
	assert.deepEqual(await stranger.csv(""), []);
});
