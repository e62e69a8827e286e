import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { LIMITS } from "@towing/core/limits";
import { consentStarter } from "@towing/core/starters/consent";
import { emptyCompany, readyCompany } from "../../core/tests/support/company.js";
import { A_NOTE, formWith } from "./support/samples.js";
import { assertRefused, atOnce, pagesOf, serverForFile, statusesOf } from "./support/scenario.js";

const api = serverForFile();

const titled = (title, more) => formWith([A_NOTE], { title, ...more });

async function withForm() {
	const company = await emptyCompany(api);
	const { templateId } = await company.publish(titled("First"));
	return { ...company, templateId, path: `/templates/${templateId}` };
}

async function republish(manager, path, draft) {
	await manager.ok(`PUT ${path}/draft`, draft);
	return manager.ok(`POST ${path}/publish`);
}

test("history says who published what, and a restored version becomes a new one", async () => {
	const { manager, hire, path } = await withForm();
	const other = await hire("manager");
	await republish(other, path, titled("Second"));
	const { items } = await manager.ok(`GET ${path}/versions`);
	await republish(manager, path, items.at(-1));

	const history = (await manager.ok(`GET ${path}/versions`)).items;
	assert.deepEqual(
		history.map(({ version, title, publishedBy }) => [version, title, publishedBy]),
		[
			[3, "First", manager.userId],
			[2, "Second", other.userId],
			[1, "First", manager.userId],
		],
	);
	assert.deepEqual(history.slice(1), items);
	assert.ok(history[0].publishedAt > history[2].publishedAt);
});

test("a long history comes in pages, newest first", async () => {
	const { manager, path } = await withForm();
	const newest = LIMITS.pageSize + 1;
	for (let version = 2; version <= newest; version++) {
		await republish(manager, path, titled(`Take ${version}`));
	}
	const pages = await pagesOf(manager, `${path}/versions`);
	assert.equal(pages.length, 2);
	assert.deepEqual(
		pages.flat().map(({ version }) => version),
		Array.from({ length: newest }, (_, index) => newest - index),
	);
});

test("of two managers who save at once, one is told, and cannot publish unseen work", async () => {
	const { manager, hire, path } = await withForm();
	const managers = [manager, await hire("manager")];
	const { stamp: basedOn } = await manager.ok(`GET ${path}`);
	const replies = await atOnce(2, index =>
		managers[index].send(
			`PUT ${path}/draft`,
			titled(`Manager ${index}`, { basedOn, stamp: randomUUID() }),
		),
	);
	assert.deepEqual(statusesOf(replies), [200, 409]);

	const late = replies.findIndex(({ status }) => status === 409);
	const { title, editedBy, stamp } = await manager.ok(`GET ${path}`);
	assert.deepEqual([title, editedBy], [`Manager ${1 - late}`, managers[1 - late].userId]);
	const publish = body => managers[late].send(`POST ${path}/publish`, body);
	assertRefused(await publish({ basedOn }), 409, "draft_changed");
	assert.equal((await publish({ basedOn: stamp })).body.version, 2);
});

test("a form is archived and brought back, drivers hear of it, and it is never deleted", async () => {
	const { manager, hire, templateId, path } = await withForm();
	const driver = await hire("driver");
	for (const archived of [true, false]) {
		await manager.ok(`PATCH ${path}`, { archived });
		assert.equal((await manager.ok(`GET ${path}`)).archived, archived);
		const { records } = await driver.ok("GET /sync");
		assert.deepEqual(records.companies[0].archivedTemplateIds, archived ? [templateId] : []);
	}
	assertRefused(await manager.send(`DELETE ${path}`), 404, "not_found");
});

test("two consents archived at once leave one", async () => {
	const { manager, publish } = await emptyCompany(api);
	const consents = await atOnce(2, () => publish(consentStarter));
	const replies = await atOnce(2, index =>
		manager.send(`PATCH /templates/${consents[index].templateId}`, { archived: true }),
	);
	assert.deepEqual(statusesOf(replies), [200, 409]);
});

test("another company's form is not found, and a driver may not manage one", async () => {
	const { hire, path } = await withForm();
	const driver = await hire("driver");
	const { manager: stranger } = await emptyCompany(api);
	for (const request of [
		[`GET ${path}`],
		[`GET ${path}/versions`],
		[`PUT ${path}/draft`, titled("Taken over")],
		[`POST ${path}/publish`],
		[`PATCH ${path}`, { archived: true }],
	]) {
		assertRefused(await stranger.send(...request), 404, "not_found");
		assertRefused(await driver.send(...request), 403, "wrong_role");
	}
});

test("what was signed on version 1 reads the same after version 2, and once archived", async () => {
	const { manager, driver, publish, jobAt, consentForm, consentBody } = await readyCompany(api);
	const path = `/templates/${consentForm.templateId}`;
	const job = await jobAt("on_scene");
	const { copyToken } = await driver.ok("POST /form-submissions", consentBody(job.id));
	const copy = await driver.ok(`GET /copy/${copyToken}`);
	assert.match(copy, /Keys handed to the driver/);

	await republish(manager, path, titled("Second", { kind: "consent" }));
	await publish(consentStarter);
	await manager.ok(`PATCH ${path}`, { archived: true });
	assert.equal(await driver.ok(`GET /copy/${copyToken}`), copy);
});
