import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { cp, mkdir, mkdtemp, rename, rm } from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { fileURLToPath } from "node:url";
import pg from "pg";
import { readSettings } from "../../config/settings.js";
import { createCluster } from "../../database/embedded.js";
import { startServer } from "../../server.js";
import { newSetupToken } from "../../services/setup.js";

async function onPostgres(statement) {
	const client = new pg.Client(process.env.TEST_DATABASE_URL);
	await client.connect();
	await client.query(statement).finally(() => client.end());
}

/** An empty data folder, and so the embedded database. */
export async function emptyFolder() {
	const DATA_DIR = await mkdtemp(path.join(os.tmpdir(), "towing-test-"));
	return {
		environment: { DATA_DIR },
		remove: () => rm(DATA_DIR, { recursive: true, force: true }),
	};
}

// A new install empties this, so it is never from another version of PGlite.
const BLANK_CLUSTER = fileURLToPath(
	new URL("../../../node_modules/.cache/blank-cluster", import.meta.url),
);

/** Making a cluster takes seconds, so test servers copy one. Each still runs the migrations. */
async function copyBlankCluster(dataDir) {
	if (!existsSync(BLANK_CLUSTER)) {
		const mine = `${BLANK_CLUSTER}-${process.pid}`;
		await mkdir(path.dirname(mine), { recursive: true });
		await createCluster(mine);
		// Another test file may have got there first.
		await rename(mine, BLANK_CLUSTER).catch(() => rm(mine, { recursive: true }));
	}
	await cp(BLANK_CLUSTER, path.join(dataDir, "database"), { recursive: true });
}

/** An empty data folder, and an empty PostgreSQL database too if TEST_DATABASE_URL names a server. */
export async function emptyStorage() {
	const folder = await emptyFolder();
	if (!process.env.TEST_DATABASE_URL) return folder;

	const name = `towing_test_${randomUUID().replaceAll("-", "")}`;
	await onPostgres(`CREATE DATABASE ${name}`);
	const url = Object.assign(new URL(process.env.TEST_DATABASE_URL), { pathname: name });
	return {
		environment: { ...folder.environment, DATABASE_URL: url.href },
		remove: () => Promise.all([folder.remove(), onPostgres(`DROP DATABASE ${name} WITH (FORCE)`)]),
	};
}

/** One HTTP call: `{ status, headers, body }`. `file` is `{ bytes }`, sent as multipart. */
export async function callOverHttp(url, { method, path: route, headers = {}, body, file }) {
	const form = file && new FormData();
	form?.append("file", new Blob([file.bytes]), "upload");
	const response = await fetch(url + route, {
		method,
		headers: body === undefined ? headers : { "Content-Type": "application/json", ...headers },
		body: form ?? JSON.stringify(body),
	});
	const type = response.headers.get("Content-Type") ?? "";
	const bytes = Buffer.from(await response.arrayBuffer());
	const text = /json|text/.test(type) ? bytes.toString() : undefined;
	return {
		status: response.status,
		headers: Object.fromEntries(response.headers),
		body: type.includes("json") ? JSON.parse(text) : (text ?? bytes),
	};
}

/** The real server on a free loopback port. The in-memory API has the first three members too. */
export async function startTestServer(environment = {}) {
	const storage = await emptyStorage();
	if (!storage.environment.DATABASE_URL) await copyBlankCluster(storage.environment.DATA_DIR);
	const printed = [];
	const settings = readSettings({ PORT: "0", ...storage.environment, ...environment });
	const server = await startServer(settings, { print: line => printed.push(line) });
	return {
		call: request => callOverHttp(server.url, request),
		newSetupToken: () => newSetupToken(server.secret),
		lastCodeFor: email =>
			printed.findLast(line => line.startsWith(`Sign-in code for ${email}: `))?.slice(-6),
		url: server.url,
		printed,
		server,
		async close() {
			await server.close();
			await storage.remove();
		},
	};
}
