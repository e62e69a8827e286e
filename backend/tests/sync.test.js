import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY, offsetFromTable } from "@towing/core/values/time";
import { A_TOW, emptyCompany, readyCompany } from "../../core/tests/support/company.js";
import { aPdf, failing, finishJob, upload } from "./support/samples.js";
import { idsOf, laterBy, serverForFile } from "./support/scenario.js";

const api = serverForFile();

async function countsFor(who) {
	const { records } = await who.ok("GET /sync");
	const counts = Object.entries(records).map(([name, { length }]) => [name, length]);
	return Object.fromEntries(counts.filter(([, count]) => count > 0));
}

test("each role gets what it needs offline, and a driver no other's jobs or records", async () => {
	const company = await readyCompany(api);
	const { driver, dispatcher, manager } = company;
	const other = await company.hire("driver");
	await company.startShift();
	await driver.ok("POST /inspections", company.inspectionBody(failing("horn", "Does not sound")));
	await finishJob(company, (await company.jobAt("on_scene")).id);
	await company.jobAt("assigned", { who: other });
	await dispatcher.ok("POST /jobs", A_TOW);

	const shared = { companies: 1, trucks: 1, rates: 2, templateVersions: 2, defects: 1, shifts: 1 };
	const office = { ...shared, members: 4, jobs: 3, invoices: 1 };
	const ownWork = { invoices: 1, submissions: 1, inspections: 2 };
	assert.deepEqual(await countsFor(other), { ...shared, members: 1, jobs: 1 });
	assert.deepEqual(await countsFor(driver), { ...shared, members: 1, jobs: 1, ...ownWork });
	assert.deepEqual(await countsFor(dispatcher), office);
	assert.deepEqual(await countsFor(manager), { ...office, templates: 2 });
});

test("a closed job leaves the next day, and a record with no PDF stays a week with its author", async t => {
	const company = await readyCompany(api);
	const { driver } = company;
	const open = await company.jobAt("assigned");
	const { consent, invoice } = await finishJob(company, (await company.jobAt("on_scene")).id);
	await driver.ok(`PUT /documents/${consent.id}/pdf`, { url: await upload(driver, aPdf()) });

	laterBy(t, 2 * DAY);
	const { jobs, submissions, invoices } = (await driver.ok("GET /sync")).records;
	assert.deepEqual([jobs, submissions, idsOf(invoices)], [[open], [], [invoice.id]]);
	laterBy(t, 6 * DAY);
	assert.deepEqual((await driver.ok("GET /sync")).records.invoices, []);
});

test("the phone gets the server's clock, and its zone's offsets for the year ahead", async () => {
	const { manager } = await emptyCompany(api, { timeZone: "America/St_Johns" });
	const { body, headers } = await manager.send("GET /sync");
	assert.ok(Date.parse(headers["server-time"]) <= Date.now());
	assert.equal(headers["cache-control"], "no-store");
	const year = new Date().getUTCFullYear();
	const offsetAt = offsetFromTable(body.utcOffsets);
	assert.deepEqual([offsetAt(`${year}-01-15`), offsetAt(`${year}-07-15`)], [-210, -150]);
});
