import assert from "node:assert/strict";
import { createHash, randomUUID } from "node:crypto";
import { describe, test } from "node:test";
import { LIMITS } from "@towing/core/limits";
import { callerOf, emptyCompany, readyCompany } from "../../core/tests/support/company.js";
import {
	aCopyToken,
	aJpeg,
	aPdf,
	aPng,
	finishJob,
	invoiceBody,
	upload,
} from "./support/samples.js";
import { ago, assertRefused, atOnce, idsOf, pagesOf, serverForFile } from "./support/scenario.js";

const api = serverForFile();

const post = (who, bytes) => who.send("POST /media", undefined, { file: { bytes } });
const listed = async (who, query = "") => (await who.ok(`GET /documents?${query}`)).items;

describe("a file", () => {
	test("is named by its hash, typed by its bytes, and comes back the same", async () => {
		const { manager } = await emptyCompany(api);
		const files = { "image/png": aPng(), "image/jpeg": aJpeg(), "application/pdf": aPdf() };
		for (const [type, bytes] of Object.entries(files)) {
			const url = `/media/${createHash("sha256").update(bytes).digest("hex")}`;
			assert.deepEqual(await atOnce(3, () => upload(manager, bytes)), [url, url, url]);
			const { body, headers } = await manager.send(`GET ${url}`);
			assert.deepEqual([headers["content-type"], body], [type, bytes]);
		}
	});

	test("of any other kind is refused, as is a request without one", async () => {
		const { manager } = await emptyCompany(api);
		for (const text of [
			"",
			"%P",
			"<svg xmlns='x'/>",
			"<!doctype html>",
			"GIF89a sample",
			"PK\x03\x04",
		]) {
			assertRefused(await post(manager, Buffer.from(text)), 422, "invalid");
		}
		assertRefused(await manager.send("POST /media", { file: "text" }), 422, "invalid");
	});

	test("can be 15 MB and no more", async () => {
		const { manager } = await emptyCompany(api);
		const ofSize = bytes => Buffer.concat([aPdf()], bytes);
		assert.equal((await post(manager, ofSize(LIMITS.fileBytes))).status, 201);
		assertRefused(await post(manager, ofSize(LIMITS.fileBytes + 1)), 413, "too_large");
	});

	test("must be an uploaded photo before a form can name it", async () => {
		const { driver, jobAt, consentBody } = await readyCompany(api);
		const { id } = await jobAt("on_scene");
		const submit = (...photos) =>
			driver.send("POST /form-submissions", consentBody(id, { answers: { agreed: true, photos } }));
		const photo = await upload(driver, aJpeg());
		assertRefused(await submit(photo, `/media/${"0".repeat(64)}`), 422, "file_missing");
		assertRefused(await submit(await upload(driver, aPdf())), 422, "invalid");
		assert.equal((await submit(photo, photo)).status, 201);
	});
});

describe("the list of documents", () => {
	test("has one entry for each locked record, whose PDF attaches once", async () => {
		const company = await readyCompany(api);
		const { driver, dispatcher } = company;
		const { inspectionId } = await company.startShift();
		const { consent, invoice } = await finishJob(company, (await company.jobAt("on_scene")).id);
		assert.deepEqual(
			(await listed(dispatcher)).map(({ kind, id, pdfUrl, setAside }) => [
				kind,
				id,
				pdfUrl,
				setAside,
			]),
			[
				["invoice", invoice.id, null, false],
				["submission", consent.id, null, false],
				["inspection", inspectionId, null, false],
			],
		);

		const [first, second] = await atOnce(2, () => upload(driver, aPdf()));
		const photo = await upload(driver, aPng());
		for (const id of [invoice.id, consent.id, inspectionId]) {
			const route = `PUT /documents/${id}/pdf`;
			assertRefused(await driver.send(route, { url: photo }), 422, "invalid");
			await driver.ok(route, { url: first });
			await dispatcher.ok(route, { url: second });
		}
		assert.deepEqual(
			(await listed(driver)).map(({ pdfUrl }) => pdfUrl),
			[first, first, first],
		);
	});

	test("filters by job, by the company's days, and by plate or number", async () => {
		const { manager, driver, jobAt } = await readyCompany(api);
		async function invoiced(plate, at) {
			const job = await jobAt("on_scene", { vehicle: { plate } });
			return driver.ok("POST /invoices", invoiceBody(job.id, { at }));
		}
		const late = await invoiced("AB-12 C", "2024-01-16T07:59:59Z");
		const early = await invoiced("$1 50%", "2024-01-16T08:00:00Z");
		for (const [query, expected] of [
			[{ jobId: late.jobId }, [late]],
			[{ from: "2024-01-15", to: "2024-01-15" }, [late]],
			[{ from: "2024-01-16" }, [early]],
			[{ from: "1000-01-01", to: "9999-12-31" }, [early, late]],
			[{ q: "ab12c" }, [late]],
			[{ q: "ST-0002" }, [early]],
			[{ q: "$1" }, [early]],
			[{ q: "%" }, [early]],
			[{ q: "'_\\" }, []],
		]) {
			const search = String(new URLSearchParams(query));
			assert.deepEqual(idsOf(await listed(manager, search)), idsOf(expected), search);
			assert.deepEqual(idsOf(await listed(driver, search)), idsOf(expected), search);
		}
	});

	test("follows a job to its new driver, and stays with the author", async () => {
		const { driver, dispatcher, hire, jobAt, consentBody } = await readyCompany(api);
		const [job, other] = [await jobAt("on_scene"), await hire("driver")];
		const { id } = await driver.ok("POST /form-submissions", consentBody(job.id));
		await dispatcher.ok(`POST /jobs/${job.id}/assign`, { driverId: other.userId });
		for (const who of [driver, other]) {
			assert.deepEqual(idsOf(await listed(who)), [id]);
			assert.equal((await who.ok(`GET /form-submissions/${id}`)).id, id);
		}
	});

	test("comes 100 at a time, each once", async () => {
		const { manager } = await emptyCompany(api);
		const body = { kind: "invoice", payload: {}, at: ago(0) };
		const kept = await atOnce(101, () => manager.ok("POST /set-aside", body));
		const pages = await pagesOf(manager, "/documents");
		assert.equal(pages.length, 2);
		assert.deepEqual(idsOf(pages.flat()).sort(), idsOf(kept).sort());
	});
});

describe("a set-aside record", () => {
	test("keeps a consent signed for a cancelled job, for managers and the customer", async () => {
		const { manager, driver, dispatcher, jobAt, consentBody } = await readyCompany(api);
		const { facts } = await driver.ok(
			"POST /form-submissions",
			consentBody((await jobAt("on_scene")).id),
		);
		const { id: jobId } = await jobAt("on_scene");
		await dispatcher.ok(`PATCH /jobs/${jobId}/status`, { status: "cancelled", reason: "Sample" });
		const payload = consentBody(jobId, { facts, at: ago(0), copyToken: aCopyToken() });
		const reason = "For the office only";
		const { id } = await driver.ok("POST /set-aside", { kind: "submission", reason, payload });

		const [entry] = await listed(manager, `jobId=${jobId}`);
		assert.deepEqual([entry.id, entry.kind, entry.setAside], [id, "submission", true]);
		assert.deepEqual(await listed(dispatcher, `jobId=${jobId}`), []);
		assert.deepEqual(await listed(driver, "setAside=true"), []);
		const kept = await manager.ok(`GET /set-aside/${id}`);
		assert.deepEqual([kept.payload, kept.document.record.title], [payload, "Consent to tow"]);
		const page = await callerOf(api).ok(`GET /copy/${payload.copyToken}`);
		assert.match(page, /Set aside[^]*Sample Signer/);
		assert.ok(!page.includes(reason));
	});

	test("opens no gate and takes no invoice number", async () => {
		const { driver, jobAt, consentBody } = await readyCompany(api);
		const job = await jobAt("on_scene");
		await driver.ok("POST /set-aside", { kind: "submission", payload: consentBody(job.id) });
		await driver.ok("POST /set-aside", { kind: "invoice", payload: invoiceBody(job.id) });
		assert.deepEqual(await driver.ok(`GET /jobs/${job.id}`), job);
		assert.equal((await driver.ok("POST /invoices", invoiceBody(job.id))).number, "ST-0001");
	});

	test("comes back exactly, whatever its payload", async () => {
		const { manager } = await emptyCompany(api);
		const odd = { jobId: 7, templateId: randomUUID(), templateVersion: 1e21, text: "\0 \ud800 $1" };
		for (const payload of [null, "text", "", 0, false, [1, [2]], odd]) {
			const body = { id: randomUUID(), kind: "inspection", payload };
			const first = await manager.ok("POST /set-aside", body);
			assert.deepEqual(await manager.ok("POST /set-aside", body), first);
			assert.deepEqual((await manager.ok(`GET /set-aside/${body.id}`)).payload, payload);
		}
	});

	test("that cannot be laid out still has a labelled copy", async () => {
		const { manager } = await emptyCompany(api);
		const copyToken = aCopyToken();
		await manager.ok("POST /set-aside", { kind: "invoice", payload: { copyToken } });
		assert.match(await callerOf(api).ok(`GET /copy/${copyToken}`), /Set aside/);
	});
});
