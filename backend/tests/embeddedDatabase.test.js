import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { setTimeout as pause } from "node:timers/promises";
import { A_TOW, callerOf, emptyCompany } from "../../core/tests/support/company.js";
import { runCommand, serveCommand } from "./support/command.js";
import { aPdf, upload } from "./support/samples.js";
import { atOnce, idsOf, pagesOf, serverForFile, withKey } from "./support/scenario.js";
import { emptyFolder } from "./support/testServer.js";

const inProcess = serverForFile(() => ({ DATABASE_URL: "" }));

test("writes carry on after the pool replaces its connection", async () => {
	const { manager } = await emptyCompany(inProcess);
	await manager.ok("POST /jobs", A_TOW);
	const { connectionManager } = inProcess.server.database.sequelize;
	await connectionManager.destroyConnection(await connectionManager.getConnection());
	assert.equal((await manager.ok("POST /jobs", A_TOW)).number, "1002");
});

test("every commit is synced to disk before its reply", async t => {
	const { manager } = await emptyCompany(inProcess);
	const log = path.join(inProcess.server.settings.dataDir, "database", "pg_wal");
	const segments = fs.readdirSync(log).map(name => fs.statSync(path.join(log, name)).ino);

	const { fsyncSync } = fs;
	let logSyncs = 0;
	t.mock.method(fs, "fsyncSync", descriptor => {
		fsyncSync(descriptor);
		if (segments.includes(fs.fstatSync(descriptor).ino)) logSyncs++;
	});
	for (let commits = 1; commits <= 10; commits++) {
		await manager.ok("POST /jobs", A_TOW);
		assert.equal(logSyncs, commits);
	}
});

test("one data folder, from its first start through kills", async t => {
	const { environment, remove } = await emptyFolder();
	let server;
	t.after(async () => {
		await server?.stop();
		await remove();
	});
	const api = {
		call: request => server.call(request),
		newSetupToken: () => server.newSetupToken(),
	};

	await t.test("a kill during the first start leaves a folder that opens", async () => {
		server = runCommand("start", { ...environment, PORT: "0" });
		const begun = path.join(environment.DATA_DIR, "database.partial", "PG_VERSION");
		while (!fs.existsSync(begun)) await pause(2);
		await server.stop("SIGKILL");
		server = await serveCommand("start", environment);
		assert.equal((await callerOf(api).send("GET /health")).status, 200);
	});

	await t.test("a second server exits non-zero, and the first carries on", async () => {
		const { code, stderr } = await runCommand("start", { ...environment, PORT: "0" }).ended;
		assert.equal(code, 1);
		assert.match(stderr, /^Another server is already using/);
		assert.ok((await emptyCompany(api)).manager.token);
	});

	await t.test("a kill under load loses no acknowledged write, file or sign-in", async () => {
		const { manager } = await emptyCompany(api);
		const bytes = aPdf();
		const url = await upload(manager, bytes);
		const create = key => manager.ok("POST /jobs", A_TOW, withKey(`key ${key}`));
		const acknowledged = new Map();
		await atOnce(60, async key => {
			const job = await create(key).catch(() => undefined);
			if (job && acknowledged.set(key, job).size === 20) await server.stop("SIGKILL");
		});

		server = await serveCommand("start", environment);
		const stored = idsOf((await pagesOf(manager, "/jobs")).flat());
		for (const { id } of acknowledged.values()) assert.ok(stored.includes(id));
		assert.deepEqual(await manager.ok(`GET ${url}`), bytes);

		const retried = await atOnce(60, create);
		for (const [key, job] of acknowledged) assert.deepEqual(retried[key], job);
		assert.deepEqual(
			retried.map(({ number }) => number).sort(),
			retried.map((_, index) => String(1001 + index)),
		);
	});
});
