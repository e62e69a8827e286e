import assert from "node:assert/strict";
import { test } from "node:test";
import { A_TOW, emptyCompany } from "../../core/tests/support/company.js";
import { runCommand, serveCommand } from "./support/command.js";
import { atOnce, rowsOf, withKey } from "./support/scenario.js";
import { emptyStorage, startTestServer } from "./support/testServer.js";

// These need a database server, so they exist only when TEST_DATABASE_URL names one.
if (process.env.TEST_DATABASE_URL) {
	test("two servers start at once on an empty database, and share sign-ins and keys", async t => {
		const { environment, remove } = await emptyStorage();
		const servers = await atOnce(2, () => serveCommand("start", environment));
		t.after(async () => {
			await Promise.all(servers.map(({ stop }) => stop()));
			await remove();
		});
		let turn = 0;
		const inTurn = { ...servers[0], call: request => servers[turn++ % 2].call(request) };
		const { manager } = await emptyCompany(inTurn);
		const jobs = await atOnce(20, index =>
			manager.ok("POST /jobs", A_TOW, withKey(`${index >> 1}`)),
		);
		assert.equal(new Set(jobs.map(({ number }) => number)).size, 10);
	});

	test("the server carries on after the database drops its connections", async t => {
		const api = await startTestServer();
		t.after(api.close);
		t.mock.method(api.server.log, "fault", () => {});
		const { manager } = await emptyCompany(api);
		const create = key => manager.send("POST /jobs", A_TOW, withKey(`${key}`));
		await atOnce(10, () => manager.ok("GET /jobs"));
		await Promise.all([
			atOnce(20, create),
			rowsOf(
				api,
				`SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
			WHERE datname = current_database() AND pid <> pg_backend_pid()`,
			),
		]);
		const retried = await atOnce(20, create);
		assert.deepEqual(
			retried.map(({ body }) => body.number).sort(),
			retried.map((_, index) => String(1001 + index)),
		);
	});

	test("data from a newer release is left alone", async t => {
		const api = await startTestServer();
		t.after(api.close);
		await rowsOf(api, "INSERT INTO migrations VALUES ('999-from-the-future')");
		const { dataDir, databaseUrl } = api.server.settings;
		const { code, stderr } = await runCommand("start", {
			PORT: "0",
			DATA_DIR: dataDir,
			DATABASE_URL: databaseUrl,
		}).ended;
		assert.equal(code, 1);
		assert.match(stderr, /saved by a newer release/);
	});
}
