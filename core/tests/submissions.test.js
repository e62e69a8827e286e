import assert from "node:assert/strict";
import { test } from "node:test";
import { createHash } from "node:crypto";
import { contentHashOf } from "../signatures/contentHash.js";
import { consentStarter } from "../starters/consent.js";
import { HOUR, shiftedBy } from "../values/time.js";
import { AN_X } from "./support/company.js";
import { assertRefused, refusalOf } from "./support/refusals.js";
import { A_PHOTO, readyYard } from "./support/yard.js";

const POLICE_ORDER = { kind: "police", name: "Sample Officer", reference: "Case 12" };

const sortKeys = (_key, value) =>
	value?.constructor === Object
		? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
		: value;

test("a blank signature is the first thing said, whatever else is missing", () => {
	const { jobAt, sign } = readyYard();
	const blank = { answers: {}, signature: { ...AN_X, signerName: "", strokes: [] } };
	assert.equal(refusalOf(() => sign(jobAt("on_scene"), blank)).message, "Signature required");
});

test("the hash can be repeated from the record with nothing but SHA-256 and sorted JSON", () => {
	const { jobAt, sign } = readyYard();
	const record = sign(jobAt("on_scene", { customerName: "Zoë Sample 🚗" }));
	const { jobId, templateId, templateVersion, kind, title, fields } = record;
	const { facts, answers, libraryPhotos, signature, authority, signedAt } = record;
	const content = {
		...{ jobId, templateId, templateVersion, kind, title, fields },
		...{ facts, answers, libraryPhotos, signature, authority, signedAt },
	};
	const expected = createHash("sha256").update(JSON.stringify(content, sortKeys)).digest("hex");
	assert.equal(record.contentHash, expected);
});

test("the hash follows what was seen and drawn, and not what happens afterwards", () => {
	const { jobAt, sign } = readyYard();
	const record = sign(jobAt("on_scene"));
	const changes = [
		{ answers: { ...record.answers, photos: [A_PHOTO] } },
		{ signature: { ...AN_X, strokes: AN_X.strokes.slice(1) } },
		{ fields: record.fields.slice(1) },
		{ facts: { ...record.facts, driverName: "Another Sample" } },
		{ signedAt: shiftedBy(record.signedAt, 1) },
	];
	for (const change of changes) {
		assert.notEqual(contentHashOf({ ...record, ...change }), record.contentHash);
	}
	assert.equal(contentHashOf({ ...record, pdfUrl: A_PHOTO, revision: 2 }), record.contentHash);
});

test("a hash made on a phone an hour fast matches the server's, after the company is renamed", () => {
	const yard = readyYard();
	const job = yard.jobAt("on_scene");
	const signedAt = shiftedBy(yard.now, HOUR).replace(".000Z", "+00:00");
	const answers = { agreed: true, has_damage: true, damage: " Dented door ", photos: [A_PHOTO] };
	const body = yard.formBody(job, { answers, signedAt, at: signedAt });
	const local = yard.onPhone(yard.driver, "submitForm", body);
	const sent = JSON.stringify({ ...body, facts: local.facts, contentHash: contentHashOf(local) });

	yard.write(yard.manager, "editCompany", { name: "Renamed Sample" });
	const receivedAt = yard.now;
	const stored = yard.sign(job, JSON.parse(sent));
	assert.equal(stored.contentHash, contentHashOf(local));
	assert.deepEqual([stored.signedAt, stored.submittedAt], [signedAt, receivedAt]);
	assert.equal(stored.facts.company.name, "Sample Towing");
});

test("a signature made for one job cannot be sent for another", () => {
	const { jobAt, sign } = readyYard();
	const { facts, signedAt, contentHash } = sign(jobAt("on_scene"));
	assertRefused(() => sign(jobAt("on_scene"), { facts, signedAt, contentHash }), "hash_mismatch");
});

test("a submission names each of its files once, and none from a hidden field", () => {
	const yard = readyYard();
	const showIf = { field: "agreed", op: "is", value: false };
	const fields = [...consentStarter.fields, { key: "why", label: "Why", type: "photo", showIf }];
	const answers = { agreed: true, photos: [A_PHOTO, A_PHOTO], why: [`/media/${"b".repeat(64)}`] };
	yard.sign(yard.jobAt("on_scene"), { ...yard.publish({ ...consentStarter, fields }), answers });
	assert.deepEqual(yard.last.files, [A_PHOTO]);
});

test("an authority stands in for the owner only where the form allows it", () => {
	const { jobAt, sign, publish } = readyYard();
	const job = jobAt("on_scene");
	const form = publish({ ...consentStarter, authorities: ["police"] });
	assertRefused(() => sign(job, { authority: POLICE_ORDER }), "invalid");
	assertRefused(
		() => sign(job, { ...form, authority: { ...POLICE_ORDER, "\ud83d": "1" } }),
		"invalid",
	);
	assert.deepEqual(sign(job, { ...form, authority: POLICE_ORDER }).authority, POLICE_ORDER);
});
