import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";
import { HOUR } from "@towing/core/values/time";
import { A_TOW, emptyCompany, readyCompany } from "../../core/tests/support/company.js";
import { A_REPAIR, BAD_BRAKES, aPdf, finishJob, upload } from "./support/samples.js";
import { ago, assertRefused, atOnce, rowsOf, serverForFile, withKey } from "./support/scenario.js";

const api = serverForFile();

const jobCount = async caller => (await caller.ok("GET /jobs")).items.length;
const trailOf = id =>
	rowsOf(api, `SELECT * FROM "auditEvents" WHERE "recordId" = $1 ORDER BY id`, id);

describe("a repeated write", () => {
	test("makes one record and gets the first reply, whatever the order of its JSON", async () => {
		const { manager } = await emptyCompany(api);
		const first = await manager.send("POST /jobs", A_TOW, withKey("k"));
		const reversed = Object.fromEntries(Object.entries(A_TOW).reverse());
		const again = await manager.send("POST /jobs", reversed, withKey("k"));
		assert.deepEqual([again.status, again.body], [201, first.body]);
		assert.equal(await jobCount(manager), 1);
	});

	test("makes one record, one number and one audit row when 20 arrive at once", async () => {
		const { manager } = await emptyCompany(api);
		const jobs = await atOnce(20, () => manager.ok("POST /jobs", A_TOW, withKey("k")));
		for (const job of jobs) assert.deepEqual(job, jobs[0]);
		assert.equal((await trailOf(jobs[0].id)).length, 1);
		assert.equal((await manager.ok("POST /jobs", A_TOW)).number, "1002");
	});

	test("gets the first success even after the job has moved on", async () => {
		const { driver, dispatcher, jobAt } = await readyCompany(api);
		const route = `PATCH /jobs/${(await jobAt("assigned")).id}/status`;
		const first = await driver.ok(route, { status: "en_route" }, withKey("k"));
		await dispatcher.ok(route, { status: "cancelled", reason: "Sample" });
		assert.deepEqual(await driver.ok(route, { status: "en_route" }, withKey("k")), first);
	});

	test("does not undo a later edit", async () => {
		const { manager } = await emptyCompany(api);
		await manager.ok("PATCH /company", { name: "First" }, withKey("k"));
		await manager.ok("PATCH /company", { name: "Second" });
		await manager.ok("PATCH /company", { name: "First" }, withKey("k"));
		assert.equal((await manager.ok("GET /sync")).records.companies[0].name, "Second");
	});

	test("is refused if its key comes with another body or route", async () => {
		const { manager } = await emptyCompany(api);
		await manager.ok("POST /jobs", A_TOW, withKey("k"));
		const other = { ...A_TOW, customerName: "Another" };
		assertRefused(await manager.send("POST /jobs", other, withKey("k")), 422, "key_reused");
		assertRefused(await manager.send("PATCH /company", {}, withKey("k")), 422, "key_reused");
		assert.equal(await jobCount(manager), 1);
	});

	test("needs no key if it brings its own id", async () => {
		const { manager } = await emptyCompany(api);
		const body = { ...A_TOW, id: randomUUID() };
		for (const job of await atOnce(5, () => manager.ok("POST /jobs", body))) {
			assert.deepEqual([job.id, job.number], [body.id, "1001"]);
		}
		assertRefused(
			await manager.send("POST /jobs", { ...body, priority: "urgent" }),
			422,
			"key_reused",
		);
		assertRefused(await manager.send("POST /jobs", body, withKey("new")), 409, "id_taken");
		assert.equal(await jobCount(manager), 1);
	});

	test("is tried afresh if it was refused", async () => {
		const { driver, jobAt } = await readyCompany(api);
		const route = `PATCH /jobs/${(await jobAt("assigned")).id}/status`;
		assert.equal((await driver.send(route, { step: "on_scene" }, withKey("k"))).status, 409);
		await driver.ok(route, { step: "en_route" });
		assert.equal((await driver.ok(route, { step: "on_scene" }, withKey("k"))).status, "on_scene");
	});

	test("is not confused with someone else's that has the same key", async () => {
		const { manager, hire } = await emptyCompany(api);
		await manager.ok("POST /jobs", A_TOW, withKey("k"));
		await (await hire("dispatcher")).ok("POST /jobs", A_TOW, withKey("k"));
		assert.equal(await jobCount(manager), 2);
	});
});

test("with Prefer: changes, a write answers with all that it changed, as it was stored", async () => {
	const { driver, jobAt, consentBody } = await readyCompany(api);
	const { id } = await jobAt("on_scene");
	const { changes } = await driver.ok("POST /form-submissions", consentBody(id), {
		headers: { Prefer: "changes" },
	});
	const { jobs, submissions } = (await driver.ok("GET /sync")).records;
	assert.deepEqual(changes, { jobs, submissions });
});

describe("the audit trail", () => {
	test("says who did what and when, and when the server heard", async () => {
		const { driver, dispatcher, jobAt } = await readyCompany(api);
		const { id } = await jobAt("assigned");
		const at = ago(HOUR);
		await driver.ok(`PATCH /jobs/${id}/status`, { step: "en_route", at });
		const trail = await trailOf(id);
		assert.deepEqual(
			trail.map(({ action, actorId }) => [action, actorId]),
			[
				["createJob", dispatcher.userId],
				["assignJob", dispatcher.userId],
				["moveJob", driver.userId],
			],
		);
		assert.deepEqual(trail[0].changes, [{ collection: "jobs", id, created: true }]);
		assert.equal(trail[2].changes[0].set.status, "en_route");
		assert.equal(trail[2].at.toISOString(), at);
		assert.ok(trail[2].receivedAt - trail[2].at >= HOUR);
	});

	test("has set-up and sign-ins, and nothing for a refusal or a step already entered", async () => {
		const { manager, driver, jobAt } = await readyCompany(api);
		const actionsOn = async id => (await trailOf(id)).map(({ action }) => action);
		assert.deepEqual(await actionsOn(manager.companyId), ["setUp"]);
		assert.deepEqual(await actionsOn(driver.userId), ["addMember", "signIn"]);
		const { id } = await jobAt("en_route");
		await driver.send(`PATCH /jobs/${id}/status`, { step: "completed" });
		await driver.ok(`PATCH /jobs/${id}/status`, { step: "en_route" });
		assert.deepEqual(await actionsOn(id), ["createJob", "assignJob", "moveJob"]);
	});

	test("is in the write's transaction: if it cannot be stored, nothing is", async t => {
		const fault = t.mock.method(api.server.log, "fault", () => {});
		const { manager } = await emptyCompany(api);
		await rowsOf(api, `ALTER TABLE "auditEvents" ADD CONSTRAINT broken CHECK (false) NOT VALID`);
		const failed = await manager.send("POST /jobs", A_TOW, withKey("k"));
		await rowsOf(api, `ALTER TABLE "auditEvents" DROP CONSTRAINT broken`);
		assert.doesNotMatch(assertRefused(failed, 500, "server_fault").message, /auditEvents/);
		assert.equal(fault.mock.callCount(), 1);
		assert.equal(await jobCount(manager), 0);
		assert.equal((await manager.ok("POST /jobs", A_TOW, withKey("k"))).number, "1001");
	});
});

describe("the database itself", () => {
	async function lockedRecords() {
		const company = await readyCompany(api);
		const { driver, manager } = company;
		const { consent } = await finishJob(company, (await company.jobAt("on_scene")).id);
		const { id } = await driver.ok("POST /inspections", company.inspectionBody(BAD_BRAKES));
		await manager.ok(`POST /defects/${id}.1/resolve`, A_REPAIR);
		await driver.ok("POST /set-aside", { kind: "invoice", payload: {} });
		await driver.ok(`PUT /documents/${consent.id}/pdf`, { url: await upload(driver, aPdf()) });
		return statement => rowsOf(api, `${statement} WHERE "companyId" = $1`, manager.companyId);
	}

	const EDITS = {
		inspections: "result = 'pass'",
		submissions: "answers = '{}'",
		invoices: "total = 1",
		repairs: "note = ''",
		templateVersions: "fields = '[]'",
		setAside: "reason = 'other'",
		files: "type = 'text/html'",
		auditEvents: "action = 'other'",
	};

	test("refuses to change, delete or truncate a locked record", async () => {
		const run = await lockedRecords();
		for (const [table, edit] of Object.entries(EDITS)) {
			await assert.rejects(run(`UPDATE "${table}" SET ${edit}`), /are locked/, table);
			await assert.rejects(run(`DELETE FROM "${table}"`), /are locked/, table);
			await assert.rejects(rowsOf(api, `TRUNCATE "${table}" CASCADE`), /are locked/, table);
		}
	});

	test("lets a PDF be attached once and an invoice be voided once", async () => {
		const run = await lockedRecords();
		const refuses = statement => assert.rejects(run(statement), /are locked/, statement);
		await refuses(`UPDATE submissions SET "pdfUrl" = '/media/other'`);
		await refuses(`UPDATE submissions SET "pdfUrl" = NULL`);
		await refuses(`UPDATE invoices SET "voidReason" = 'Still issued'`);
		await refuses(`UPDATE invoices SET status = 'void', total = 0`);
		await run(`UPDATE invoices SET status = 'void', "voidReason" = 'Sample', "voidedAt" = now()`);
		await refuses(`UPDATE invoices SET status = 'issued'`);
		await refuses(`UPDATE invoices SET "voidReason" = 'Other'`);
	});
});
