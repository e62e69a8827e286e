import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { contentHashOf } from "@towing/core/signatures/contentHash";
import { consentStarter } from "@towing/core/starters/consent";
import { HOUR } from "@towing/core/values/time";
import { AN_X, callerOf, emptyCompany, readyCompany } from "../../core/tests/support/company.js";
import { A_NOTE, aCopyToken, aPng, formWith, upload } from "./support/samples.js";
import { ago, assertRefused, atOnce, serverForFile } from "./support/scenario.js";

const api = serverForFile();
const customer = callerOf(api);

async function onScene(details) {
	const company = await readyCompany(api);
	const job = await company.jobAt("on_scene", details);
	const submit = changes =>
		company.driver.send("POST /form-submissions", company.consentBody(job.id, changes));
	return { ...company, job, submit };
}

describe("a template", () => {
	test("is numbered from 1, and only a change makes a new version", async () => {
		const { manager } = await emptyCompany(api);
		const { id } = await manager.ok("POST /templates", formWith([A_NOTE]));
		const publish = async () => (await manager.ok(`POST /templates/${id}/publish`)).version;
		assert.deepEqual(await atOnce(3, publish), [1, 1, 1]);
		await manager.ok(`PUT /templates/${id}/draft`, formWith([A_NOTE], { title: "Renamed" }));
		assert.equal(await publish(), 2);
	});

	test("reaches drivers with its critical, allowNa and defects, but its draft does not", async () => {
		const { manager, hire, publish } = await emptyCompany(api);
		const defects = [{ label: "Frayed", severity: "major" }];
		const fields = [
			{ key: "rope", label: "Rope", type: "passfail", critical: true, allowNa: false, defects },
		];
		const { templateId } = await publish(formWith(fields, { kind: "inspection" }));
		await manager.ok(`PUT /templates/${templateId}/draft`, formWith([A_NOTE]));
		const { records } = await (await hire("driver")).ok("GET /sync");
		assert.deepEqual(
			records.templateVersions.map(version => version.fields),
			[fields],
		);
		assert.deepEqual(records.templates, []);
	});

	test("that nobody could fill can be saved, but not published", async () => {
		const { manager } = await emptyCompany(api);
		for (const fields of [
			[],
			[A_NOTE, A_NOTE],
			[{ ...A_NOTE, showIf: { field: "later", op: "answered" } }],
			[{ key: "size", label: "Size", type: "number", min: 5, max: 1 }],
			[{ key: "terms", type: "wording", text: "{{no.such}}" }],
		]) {
			const { id } = await manager.ok("POST /templates", formWith(fields));
			assertRefused(await manager.send(`POST /templates/${id}/publish`), 422, "invalid");
		}
	});

	test("on version 2 still accepts version 1, and shows it with its own wording", async () => {
		const { manager, driver, consentForm, submit } = await onScene();
		const { body: before } = await submit();
		const { templateId } = consentForm;
		const reworded = { key: "terms", type: "wording", text: "New wording" };
		const draft = formWith([reworded, { ...A_NOTE, required: true }], { kind: "consent" });
		await manager.ok(`PUT /templates/${templateId}/draft`, draft);
		assertRefused(await submit({ templateVersion: 2 }), 404, "not_found");
		await manager.ok(`POST /templates/${templateId}/publish`);

		const { body: after } = await submit();
		assert.deepEqual(after.fields, before.fields);
		assert.deepEqual(await driver.ok(`GET /form-submissions/${before.id}`), before);
		const page = await customer.ok(`GET /copy/${after.copyToken}`);
		assert.match(page, /I allow Sample Towing to tow/);
		assert.doesNotMatch(page, /New wording/);
		assertRefused(await submit({ templateVersion: 2, answers: {} }), 422, "invalid");
	});
});

describe("a submission", () => {
	test("with a blank signature gets “Signature required”, and nothing locks", async () => {
		const { driver, job, submit } = await onScene();
		const taps = [[[10, 10, 0]], [[150, 80, 1]], [[290, 140, 2]]];
		for (const signature of [
			undefined,
			null,
			{ ...AN_X, strokes: [] },
			{ ...AN_X, strokes: taps },
		]) {
			const { message } = assertRefused(await submit({ signature }), 422, "invalid");
			assert.equal(message, "Signature required");
		}
		assert.deepEqual((await driver.ok(`GET /jobs/${job.id}`)).lockedForms, []);
	});

	test("needs its visible required answers, and drops hidden ones", async () => {
		const { submit } = await onScene();
		const refused = await submit({ answers: { has_damage: true, agreed: false } });
		assert.deepEqual(Object.keys(assertRefused(refused, 422, "invalid").fields), [
			"damage",
			"agreed",
		]);
		const { body } = await submit({ answers: { damage: "Hidden", agreed: true } });
		assert.deepEqual([body.locked, body.answers], [true, { agreed: true }]);
	});

	test("has a hash that the stored record gives again, and a fast clock does no harm", async () => {
		const { driver, submit } = await onScene();
		const signedAt = ago(-HOUR).replace("Z", "+00:00");
		const { body } = await submit({ signedAt, at: signedAt });
		const stored = await driver.ok(`GET /form-submissions/${body.id}`);
		assert.equal(stored.signedAt, signedAt);
		assert.ok(stored.submittedAt <= ago(0));
		assert.equal(stored.contentHash, contentHashOf(stored));

		const signed = { signedAt, facts: stored.facts, contentHash: stored.contentHash };
		assert.equal((await submit(signed)).status, 201);
		const altered = await submit({ ...signed, answers: { agreed: true, keys: true } });
		assertRefused(altered, 422, "hash_mismatch");
	});

	test("takes an authority only of a kind that its template allows", async () => {
		const { publish, submit } = await onScene();
		const authority = { kind: "police", name: "Sample Officer", reference: "R-1" };
		assertRefused(await submit({ authority }), 422, "invalid");
		const form = await publish({ ...consentStarter, authorities: ["police"] });
		assert.deepEqual((await submit({ ...form, authority })).body.authority, authority);
	});

	test("is not lost from its job when others arrive at once", async () => {
		const { driver, job, submit } = await onScene();
		await atOnce(6, () => submit());
		assert.equal((await driver.ok(`GET /jobs/${job.id}`)).lockedForms.length, 6);
	});
});

describe("the customer's copy", () => {
	test("is “Not received yet” until the phone syncs, then shows the photos too", async () => {
		const { driver, submit } = await onScene();
		const [copyToken, photo] = [aCopyToken(), aPng()];
		const early = await customer.send(`GET /copy/${copyToken}`);
		assert.equal(early.status, 404);
		assert.match(early.body, /Not received yet/);

		const answers = { agreed: true, photos: [await upload(driver, photo)] };
		const { body } = await submit({ copyToken, answers });
		assert.equal(body.documentUrl, `${api.url}/copy/${copyToken}`);
		const page = await customer.ok(`GET /copy/${copyToken}`);
		for (const text of ["ABCD 123", "Sample Signer", body.contentHash, photo.toString("base64")]) {
			assert.ok(page.includes(text), text);
		}
	});

	test("keeps the company's name as it was at signing", async () => {
		const { manager, submit } = await onScene();
		const route = `GET /copy/${(await submit()).body.copyToken}`;
		const before = await customer.ok(route);
		await manager.ok("PATCH /company", { name: "Renamed Towing" });
		assert.equal(await customer.ok(route), before);
	});

	test("shows users' text as text, on a page that may run nothing", async () => {
		const words = `<script>alert("sample")</script>`;
		const { manager, publish, submit } = await onScene({ customerName: words });
		await manager.ok("PATCH /company", { name: words });
		const form = await publish(formWith([{ ...A_NOTE, label: words }], { title: words }));
		const signature = { ...AN_X, signerName: words };
		const { body } = await submit({ ...form, answers: { note: words }, signature });
		const { body: page, headers } = await customer.send(`GET /copy/${body.copyToken}`);
		assert.doesNotMatch(page, /<script/);
		assert.match(page, /&lt;script&gt;alert/);
		assert.match(headers["content-security-policy"], /^default-src 'none'/);
	});

	test("cannot be replaced by a later record that brings the same token", async () => {
		const [first, second] = [await onScene({ customerName: "First Customer" }), await onScene()];
		const { copyToken } = (await first.submit()).body;
		await second.submit({ copyToken, at: ago(HOUR) });
		assert.match(await customer.ok(`GET /copy/${copyToken}`), /First Customer/);
	});
});
