import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { documentHtml, documentTitle } from "../documents/document.js";
import { setAsideDocument } from "../documents/setAsideDocument.js";
import { AN_X } from "./support/company.js";
import { forAll } from "./support/properties.js";
import { BAD_BRAKES, readyYard } from "./support/yard.js";

const REASON = "Dispatch cancelled this job.";

/** The body of each kind of evidence, as a phone sends it. */
function bodiesFrom(yard, job) {
	const body = (name, given) => {
		const { facts } = yard.onPhone(yard.driver, name, given);
		return JSON.parse(JSON.stringify({ ...given, facts, at: yard.now }));
	};
	const [defectId] = yard.inspect({ answers: BAD_BRAKES }).defectIds;
	const certified = { defectId, outcome: "repaired", note: "New pads", signature: AN_X };
	const { repair } = yard.write(yard.manager, "resolveDefect", certified);
	const { facts } = yard.records.repairs[repair.id];
	const inspected = { answers: BAD_BRAKES, reviewedDefectIds: [defectId], startedAt: yard.now };
	const answers = { agreed: true, has_damage: true, damage: "Dented door" };
	return {
		submission: body("submitForm", yard.formBody(job, { answers, signedAt: yard.now })),
		inspection: body("submitInspection", yard.inspectionBody(inspected)),
		repair: { ...certified, facts, at: yard.now },
		invoice: body("issueInvoice", yard.invoiceBody(job, { taxRatePct: 10, currency: "USD" })),
	};
}

const pathsIn = value =>
	value !== null && typeof value === "object"
		? Object.entries(value).flatMap(([key, part]) => [
				[key],
				...pathsIn(part).map(rest => [key, ...rest]),
			])
		: [];

function withPart(body, path, part) {
	const copy = structuredClone(body);
	path.slice(0, -1).reduce((within, key) => within[key], copy)[path.at(-1)] = part;
	return copy;
}

test("set-aside evidence changes nothing else, and reads as a labelled document", () => {
	const yard = readyYard();
	const job = yard.jobAt("on_scene");
	const expected = {
		submission: /Dented door/,
		inspection: /Soft pedal/,
		repair: /New pads/,
		invoice: /\$126\.50/,
	};
	for (const [kind, payload] of Object.entries(bodiesFrom(yard, job))) {
		const entry = yard.write(yard.driver, "setAside", { kind, reason: REASON, payload });
		assert.deepEqual(yard.last.changes, { setAside: [entry] });
		assert.deepEqual([entry.payload, entry.jobId], [payload, payload.jobId ?? null]);
		const html = documentHtml(setAsideDocument(entry, yard.records));
		const home = payload.jobId ? "the job" : "the truck&#39;s record";
		assert.ok(html.includes(`Set aside, and not part of ${home}. ${REASON}`));
		assert.match(html, expected[kind]);
	}
});

test("a set-aside invoice does not promise a number", () => {
	const yard = readyYard();
	const { invoice: payload } = bodiesFrom(yard, yard.jobAt("on_scene"));
	const document = setAsideDocument({ kind: "invoice", reason: REASON, payload }, yard.records);
	assert.equal(documentTitle(document), "Invoice (not numbered)");
	assert.doesNotMatch(documentHtml(document), /Provisional|pending/);
});

test("junk is kept as it is, and gives no document", () => {
	const { write, driver, records } = readyYard();
	forAll(
		fc.constantFrom("submission", "inspection", "invoice"),
		fc.jsonValue(),
		(kind, payload) => {
			const entry = write(driver, "setAside", { kind, payload });
			assert.equal(entry.payload, payload);
			assert.equal(setAsideDocument(entry, records), undefined);
		},
	);
	assert.equal(setAsideDocument({ kind: "unknown", payload: {} }, records), undefined);
});

test("a real body with any one part spoiled gives a whole document or none, and never throws", () => {
	const yard = readyYard();
	const junk = [undefined, null, true, 0, -1, 1e308, "", "\ud83d", [], [[]], { toString: 1 }];
	junk.push("0000-01-01T00:00:00+14:00", "9999-12-31T23:59:59-14:00", "9999-12-31");
	for (const [kind, body] of Object.entries(bodiesFrom(yard, yard.jobAt("on_scene")))) {
		for (const payload of pathsIn(body).flatMap(path => junk.map(j => withPart(body, path, j)))) {
			const document = setAsideDocument({ kind, reason: REASON, payload }, yard.records);
			if (document) assert.doesNotMatch(documentHtml(document), /undefined|NaN|\[object/);
		}
	}
});
