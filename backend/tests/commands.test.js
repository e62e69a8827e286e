import assert from "node:assert/strict";
import { writeFile } from "node:fs/promises";
import path from "node:path";
import { test } from "node:test";
import { A_TOW, callerOf, emptyCompany } from "../../core/tests/support/company.js";
import { demoSettings, readSettings } from "../config/settings.js";
import { runCommand, serveCommand } from "./support/command.js";
import { assertRefused, withKey } from "./support/scenario.js";
import { emptyFolder, emptyStorage } from "./support/testServer.js";

const tokenIn = link => new URL(link).searchParams.get("token");

test("the defaults are loopback, port 3000 and the embedded database, and empty means unset", () => {
	const settings = readSettings({ PORT: "", DATABASE_URL: " ", SMTP_URL: "", OPEN_TO_LAN: "" });
	assert.deepEqual(settings, readSettings({}));
	assert.deepEqual(
		[settings.host, settings.port, settings.databaseUrl],
		["127.0.0.1", 3000, undefined],
	);
});

test("the demo stays on loopback and off the real data, whatever is set", () => {
	const real = readSettings({ OPEN_TO_LAN: "true", DATABASE_URL: "postgres://127.0.0.1/real" });
	const { host, databaseUrl, dataDir } = demoSettings(real);
	assert.deepEqual([host, databaseUrl], ["127.0.0.1", undefined]);
	assert.notEqual(dataDir, real.dataDir);
});

test("settings come from .env, and the environment overrides it", async t => {
	const { environment, remove } = await emptyFolder();
	t.after(remove);
	await writeFile(
		path.join(environment.DATA_DIR, ".env"),
		"PUBLIC_URL=https://file.example\nPORT=4001",
	);
	async function originWith(settings) {
		const { stdout } = await runCommand("setup-link", { ...environment, ...settings }).ended;
		return new URL(stdout).origin;
	}
	assert.equal(await originWith({}), "https://file.example");
	assert.equal(await originWith({ PUBLIC_URL: "https://shell.example" }), "https://shell.example");
	assert.equal(await originWith({ PUBLIC_URL: "" }), "http://127.0.0.1:4001");
});

test("a bad setting or command is explained in plain words, with a failing exit code", async t => {
	const { environment, remove } = await emptyFolder();
	t.after(remove);
	await writeFile(path.join(environment.DATA_DIR, "a-file"), "");
	for (const [name, settings, words] of [
		["start", { PORT: "eighty" }, /^PORT must be a number from 0 to 65535\.\n$/],
		["start", { DATABASE_URL: "postgres://sample@127.0.0.1:1/none" }, /^Cannot reach the database/],
		["start", { DATA_DIR: "a-file" }, /^Cannot use .* DATA_DIR.*\n$/],
		["serve", {}, /^Usage: /],
	]) {
		const command = runCommand(name, { ...environment, ...settings }, environment.DATA_DIR);
		const { code, stdout, stderr } = await command.ended;
		assert.equal(code, 1);
		assert.match(stderr || stdout, words);
	}
});

test("a real server, from its first start through a restart", async t => {
	const { environment, remove } = await emptyStorage();
	let server = await serveCommand("start", environment);
	t.after(async () => {
		await server.stop();
		await remove();
	});
	const call = request => server.call(request);
	const companyFrom = link => emptyCompany({ call, newSetupToken: () => tokenIn(link) });
	const [, firstLink] = await server.printed(/Set up your company at (\S+)/);
	const { manager } = await companyFrom(firstLink);

	await t.test("setup-link prints a working link and nothing else while it runs", async () => {
		const { code, stdout } = await runCommand("setup-link", environment).ended;
		assert.equal(code, 0);
		assert.match(stdout, /^http\S+\?token=\S+\n$/);
		assert.notEqual((await companyFrom(stdout)).manager.companyId, manager.companyId);
	});

	await t.test("it prints sign-in codes, and has no demo sign-in", async () => {
		await manager.ok("POST /auth/code", { email: manager.email });
		await server.printed(/^Sign-in code for \S+@sample\.example: \d{6}$/m);
		assertRefused(await manager.send("POST /demo/sign-in", { role: "manager" }), 404, "not_found");
		assert.equal((await manager.ok("GET /health")).demo, false);
	});

	await t.test("it stops cleanly, and sign-ins, keys and spent links survive", async () => {
		const job = await manager.ok("POST /jobs", A_TOW, withKey("k"));
		const { code, stderr } = await server.stop();
		assert.deepEqual([code, stderr], [0, ""]);
		server = await serveCommand("start", environment);
		assert.deepEqual(await manager.ok("POST /jobs", A_TOW, withKey("k")), job);
		await assert.rejects(companyFrom(firstLink), /setup_link_used/);
		assert.doesNotMatch(server.output.stdout, /Set up your company/);
	});
});

test("the demo has a one-tap sign-in for each role, and jobs and trucks in several states", async t => {
	const { environment, remove } = await emptyFolder();
	const demo = await serveCommand("demo", environment);
	t.after(async () => {
		await demo.stop();
		await remove();
	});
	const statuses = {};
	for (const role of ["driver", "dispatcher", "manager"]) {
		const who = callerOf(demo, await callerOf(demo).ok("POST /demo/sign-in", { role }));
		assert.equal(who.role, role);
		statuses[role] = (await who.ok("GET /jobs")).items.map(({ status }) => status).sort();
	}
	assert.deepEqual(statuses.driver, ["assigned", "completed", "on_scene"]);
	assert.deepEqual(statuses.manager, ["assigned", "completed", "new", "on_scene", "towing"]);

	const manager = callerOf(
		demo,
		await callerOf(demo).ok("POST /demo/sign-in", { role: "manager" }),
	);
	const listed = async (path, describe) =>
		(await manager.ok(`GET ${path}`)).items.map(describe).sort();
	assert.deepEqual(await listed("/fleet", ({ truck, standing }) => `${truck.plate} ${standing}`), [
		...["FLAT 12 ready", "FLAT 15 with_defects", "HEAVY 3 out_of_service"],
		...["LIFT 7 not_inspected", "LIFT 9 not_inspected"],
	]);
	assert.deepEqual(
		await listed("/defects", each => [each.state, each.severity, each.timesConfirmed].join(" ")),
		[...["open major 0", "open minor 0", "open minor 2", "resolved major 0", "reviewed minor 0"]],
	);
	assert.deepEqual(await listed("/flags", ({ flags }) => flags[0].kind), ["fast"]);
});
