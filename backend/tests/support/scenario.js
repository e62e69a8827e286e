import assert from "node:assert/strict";
import { after, before } from "node:test";
import { isoTime } from "@towing/core/values/time";
import { QueryTypes } from "sequelize";
import { startTestServer } from "./testServer.js";

/** One server for the whole test file, since the embedded database is slow to create. */
export function serverForFile(environmentOf = () => ({})) {
	const api = {};
	before(async () => Object.assign(api, await startTestServer(await environmentOf())));
	after(() => api.close?.());
	return api;
}

/** Returns the error, for a closer look. */
export function assertRefused({ status, body }, expectedStatus, code) {
	assert.deepEqual([status, body.error?.code], [expectedStatus, code], JSON.stringify(body));
	return body.error;
}

export const rowsOf = (api, statement, ...bind) =>
	api.server.database.sequelize.query(statement, { bind, type: QueryTypes.SELECT });

export const atOnce = (count, act) =>
	Promise.all(Array.from({ length: count }, (_, index) => act(index)));

export const statusesOf = replies => replies.map(({ status }) => status).sort();

export const idsOf = records => records.map(({ id }) => id);

export const withKey = key => ({ headers: { "Idempotency-Key": key } });

export const ago = milliseconds => isoTime(Date.now() - milliseconds);

const REAL_NOW = Date.now;

/** Moves the server's clock on, until the test ends. */
export function laterBy(test, milliseconds) {
	const { now } = Date;
	Date.now = () => now() + milliseconds;
	test.after(() => (Date.now = REAL_NOW));
}

/** Every item of a list, by following `next`. */
export async function pagesOf(caller, path) {
	const pages = [];
	let next = "";
	while (next !== null) {
		const page = await caller.ok(`GET ${path}?cursor=${next}`);
		pages.push(page.items);
		({ next } = page);
	}
	return pages;
}
