import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { LIMITS } from "@towing/core/limits";
import { consentStarter } from "@towing/core/starters/consent";
import {
	AN_X,
	A_TOW,
	callerOf,
	emptyCompany,
	readyCompany,
} from "../../core/tests/support/company.js";
import { ROUTES } from "../routes/index.js";
import { A_NOTE, aPdf, formWith, invoiceBody, upload } from "./support/samples.js";
import { assertRefused, serverForFile, withKey } from "./support/scenario.js";

const api = serverForFile();

async function sendRaw({ token }, route, body, headers) {
	const [method, path] = route.split(" ");
	const signedIn = { Authorization: `Bearer ${token}`, "Idempotency-Key": randomUUID() };
	const response = await fetch(api.url + path, {
		method,
		body,
		headers: { ...signedIn, ...headers },
	});
	return { status: response.status, body: await response.json() };
}

/** Copies of `value`, each with one of its parts replaced. */
function* withEachPart(value, replacement) {
	if (typeof value !== "object" || value === null) return;
	for (const key of Object.keys(value).slice(0, Array.isArray(value) ? 1 : undefined)) {
		for (const part of [replacement, ...withEachPart(value[key], replacement)]) {
			yield Array.isArray(value) ? value.with(Number(key), part) : { ...value, [key]: part };
		}
	}
}

test("a body that is not a JSON object gets 422, and one over 2 MB gets 413", async () => {
	const { manager } = await emptyCompany(api);
	for (const body of ["{", "[]", "null", "7", '"text"', "name=Sample"]) {
		assertRefused(await sendRaw(manager, "PATCH /company", body), 422, "invalid");
	}
	for (const headers of [
		{ "Content-Encoding": "gzip" },
		{ "Content-Encoding": "br" },
		{ "Content-Encoding": "unknown" },
		{ "Content-Type": "application/json; charset=unknown" },
		{ "Idempotency-Key": "k".repeat(256) },
	]) {
		assertRefused(
			await sendRaw(manager, "PATCH /company", '{"name":"Sample"}', headers),
			422,
			"invalid",
		);
	}
	const name = "x".repeat(LIMITS.jsonBytes);
	assertRefused(await manager.send("PATCH /company", { name }), 413, "too_large");
});

test("a broken upload gets 422", async () => {
	const { manager } = await emptyCompany(api);
	const cutShort = '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n%PDF';
	for (const type of ["multipart/form-data", "multipart/form-data; boundary=b"]) {
		assertRefused(
			await sendRaw(manager, "POST /media", cutShort, { "Content-Type": type }),
			422,
			"invalid",
		);
	}
});

test("a range beyond the end of a file is the asker's mistake", async () => {
	const { manager } = await emptyCompany(api);
	const url = await upload(manager, aPdf());
	assertRefused(
		await sendRaw(manager, `GET ${url}`, undefined, { Range: "bytes=9999-" }),
		422,
		"invalid",
	);
});

test("an odd id in any route's path is not found or invalid", async () => {
	const { manager } = await emptyCompany(api);
	const ids = ["1", "__proto__", "%00", "%E0%A4%A", "%24%31", "'", "..%2F..", "x".repeat(300)];
	for (const { route } of ROUTES.filter(entry => entry.route.includes(":"))) {
		for (const id of ids) {
			const { status } = await manager.send(route.replace(/:\w+/, id));
			assert.ok([404, 422].includes(status), `${route} with ${id} gave ${status}`);
		}
	}
	assertRefused(await manager.send("GET /no-such-route"), 404, "not_found");
});

test("an odd query is refused", async () => {
	const { manager } = await emptyCompany(api);
	for (const path of [
		"/jobs?runDate=2024-02-30",
		"/jobs?runDate=0000-01-01",
		"/jobs?runDate=2024-01-01&runDate=2024-01-02",
		"/jobs?cursor=nonsense",
		"/defects?cursor=%00",
		"/documents?q=%00",
		"/documents?setAside=maybe",
	]) {
		assertRefused(await manager.send(`GET ${path}`), 422, "invalid");
	}
});

test("text that looks like SQL or a placeholder is stored as it is", async () => {
	const { manager } = await emptyCompany(api);
	for (const text of [
		"$1 $$ $name",
		"? :name",
		`O'Brien "x" \\ '); --`,
		"NULL",
		"{a,b}",
		"拖车 🚚",
	]) {
		const details = { ...A_TOW, customerName: text, pickup: { address: text } };
		const create = () => manager.ok("POST /jobs", details, withKey(`$1 '${encodeURI(text)}`));
		const { id } = await create();
		assert.equal((await create()).id, id);
		await manager.ok(`PATCH /jobs/${id}/status`, { status: "cancelled", reason: text });
		const job = await manager.ok(`GET /jobs/${id}`);
		assert.deepEqual([job.customerName, job.pickup.address, job.cancelReason], [text, text, text]);
	}
});

test("paging goes on from a plate that looks like a placeholder", async () => {
	const { manager } = await emptyCompany(api);
	const add = plate => manager.ok("POST /trucks", { plate, type: "heavy" });
	const [first, second] = [await add("A $1 ' 1"), await add("A $1 ' 2")];
	assert.deepEqual((await manager.ok(`GET /trucks?cursor=${first.id}`)).items, [second]);
	assert.deepEqual((await manager.ok(`GET /trucks?cursor=${second.id}`)).items, []);
});

test("no wrong value in any part of a write is a server fault", async () => {
	const company = await readyCompany(api);
	const { manager } = company;
	const { id: jobId } = await company.jobAt("on_scene");
	const answers = { agreed: true, has_damage: true, damage: "Dent" };
	const writes = {
		"POST /jobs": A_TOW,
		"POST /templates": formWith([A_NOTE]),
		"POST /form-submissions": company.consentBody(jobId, { answers }),
		"POST /invoices": invoiceBody(jobId, { replacesId: randomUUID() }),
		"POST /inspections": company.inspectionBody({ answers: { horn: { result: "pass" } } }),
	};
	for (const wrong of [
		"null",
		"1e999",
		'"\\u0000"',
		'"\\ud800"',
		'{"toJSON":1,"toString":1}',
		"[[]]",
	]) {
		for (const [route, valid] of Object.entries(writes)) {
			for (const body of withEachPart(valid, "WRONG")) {
				const text = JSON.stringify(body).replace('"WRONG"', wrong);
				const { status } = await sendRaw(manager, route, text);
				assert.ok(status < 500, `${route} ${text}`);
			}
		}
	}
});

test("a NUL in the name of an authority's detail never blocks the record's PDF", async () => {
	const { driver, publish, jobAt, consentBody } = await readyCompany(api);
	const form = await publish({ ...consentStarter, authorities: ["police"] });
	const { id: jobId } = await jobAt("on_scene");
	const authority = { kind: "police", name: "Sample Officer", reference: "R-1", "a\0b": "c" };
	const signed = await driver.send(
		"POST /form-submissions",
		consentBody(jobId, { ...form, authority }),
	);
	const url = await upload(driver, aPdf());
	const last =
		signed.status === 201
			? await driver.send(`PUT /documents/${signed.body.id}/pdf`, { url })
			: signed;
	assert.ok([200, 422].includes(last.status), JSON.stringify(last.body));
});

test("a payload nested beyond reason is too large, and the server carries on", async () => {
	const { manager } = await emptyCompany(api);
	const nested = depth => `{"kind":"invoice","payload":${"[".repeat(depth)}${"]".repeat(depth)}}`;
	for (const depth of [1000, 500_000]) {
		assertRefused(await sendRaw(manager, "POST /set-aside", nested(depth)), 413, "too_large");
	}
	assert.equal((await sendRaw(manager, "POST /set-aside", nested(50))).status, 201);
});

for (const timeZone of ["America/Los_Angeles", "Asia/Tokyo"]) {
	test(`a past time is never refused, however early, in ${timeZone}`, async () => {
		const { driver, jobAt, inspectionBody, consentBody } = await readyCompany(api, { timeZone });
		for (const at of [
			"0000-01-01T00:00:00+23:59",
			"1582-10-10T00:00:00Z",
			"1970-01-01T00:00:00Z",
		]) {
			const job = await jobAt("on_scene", { at });
			assert.deepEqual(await driver.ok(`GET /jobs/${job.id}`), job);
			const inspection = await driver.ok("POST /inspections", inspectionBody({ at }));
			assert.deepEqual(await driver.ok(`GET /inspections/${inspection.id}`), inspection);
			await driver.ok("POST /shifts", { inspectionId: inspection.id, at });
			const consent = await driver.ok(
				"POST /form-submissions",
				consentBody(job.id, { at, signedAt: at }),
			);
			const invoice = await driver.ok("POST /invoices", invoiceBody(job.id, { at }));
			for (const { copyToken } of [inspection, consent, invoice]) {
				assert.match(await callerOf(api).ok(`GET /copy/${copyToken}`), /Sample Towing/);
			}
		}
	});
}

test("a template can have 1,500 fields and a signature 20,000 points, and no more", async () => {
	const { manager, inspectionBody } = await readyCompany(api);
	const fields = count =>
		Array.from({ length: count }, (_, index) => ({ ...A_NOTE, key: `f${index}` }));
	await manager.ok("POST /templates", formWith(fields(1500)));
	assertRefused(await manager.send("POST /templates", formWith(fields(1501))), 422, "invalid");

	const signedWith = length => {
		const strokes = [Array.from({ length }, (_, index) => [index % 300, index % 150, index])];
		return manager.send("POST /inspections", inspectionBody({ signature: { ...AN_X, strokes } }));
	};
	assert.equal((await signedWith(20_000)).status, 201);
	assertRefused(await signedWith(20_001), 422, "invalid");
});
