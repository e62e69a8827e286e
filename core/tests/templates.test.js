import assert from "node:assert/strict";
import { test } from "node:test";
import { readinessOf } from "../company/readiness.js";
import { documentHtml } from "../documents/document.js";
import { fillWording } from "../forms/mergeFields.js";
import { latestVersions } from "../forms/versions.js";
import { LIMITS } from "../limits.js";
import { consentStarter } from "../starters/consent.js";
import { STARTERS } from "../starters/starters.js";
import { assertRefused, badFieldsOf, refusalOf } from "./support/refusals.js";
import { emptyYard, readyYard } from "./support/yard.js";

const field = (key, type, settings) => ({ key, label: "Sample", type, ...settings });
const formOf = fields => ({ kind: "custom", title: "Sample form", fields });
const after = (key, op = "answered") => ({ showIf: { field: key, op } });
const worn = { label: "Worn", severity: "minor" };

const UNFILLABLE = {
	"no fields": [[], /at least one field/],
	"only a heading": [[field("a", "section")], /at least one field/],
	"a repeated key": [[field("a", "text"), field("a", "date")], /same key/],
	"a question with no label": [[field("a", "text", { label: " " })], /needs a label/],
	"a condition on a later field": [[field("a", "text", after("b")), field("b", "text")], /earlier/],
	"a condition on itself": [[field("a", "text", after("a"))], /earlier/],
	"a condition on a heading": [[field("a", "section"), field("b", "text", after("a"))], /earlier/],
	"a comparison with nothing": [
		[field("a", "text"), field("b", "text", after("a", "is"))],
		/value/,
	],
	"an unknown merge field": [[field("a", "wording", { text: "{{constructor}}" })], /merge field/],
	"a minimum above the maximum": [[field("a", "number", { min: 2, max: 1 })], /minimum/],
	"a photo field that takes none": [[field("a", "photo", { max: 0 })], /no photos/],
	"two defects of one name": [[field("a", "passfail", { defects: [worn, worn] })], /own name/],
};

for (const [name, [fields, reason]] of Object.entries(UNFILLABLE)) {
	test(`a form with ${name} saves as a draft, and cannot be published`, () => {
		const { write, manager } = emptyYard();
		const { id: templateId } = write(manager, "createTemplate", formOf(fields));
		assert.match(
			refusalOf(() => write(manager, "publishTemplate", { templateId })).message,
			reason,
		);
	});
}

test("a malformed draft is not saved at all", () => {
	const { write, manager } = emptyYard();
	const tooMany = Array.from({ length: LIMITS.templateFields + 1 }, (_, n) =>
		field(`${n}`, "text"),
	);
	const malformed = [
		[field("a", "slider")],
		[field("a", "text", { critical: true })],
		[field("__proto__", "text")],
		[field("a", "text", after("b", "matches"))],
		[field("a", "text", { showIf: { all: [{ any: [after("b").showIf] }] } })],
		tooMany,
	];
	for (const fields of malformed) {
		assertRefused(() => write(manager, "createTemplate", formOf(fields)), "invalid");
	}
});

test("the starters publish as they are, and tick the new company's checklist", () => {
	const yard = emptyYard();
	assert.deepEqual(new Set(Object.values(readinessOf(yard.records))), new Set([false]));
	for (const starter of STARTERS) {
		yard.publish(starter);
		assert.deepEqual(latestVersions(yard.records, starter.kind)[0].fields, starter.fields);
	}
	const { inspection, consent } = readinessOf(yard.records);
	assert.deepEqual([inspection, consent], [true, true]);
});

test("both starters can be filled, and the consent asks about damage only if there is some", () => {
	const yard = readyYard();
	const job = yard.jobAt("on_scene");
	assert.equal(yard.inspect().result, "pass");
	assert.equal(yard.sign(job).locked, true);
	const damaged = () => yard.sign(job, { answers: { agreed: true, has_damage: true } });
	assert.deepEqual(badFieldsOf(damaged), { damage: "Fill this in." });
});

test("publishing an unchanged form makes no new version", () => {
	const { write, manager, consentForm } = readyYard();
	assert.equal(write(manager, "publishTemplate", consentForm).version, 1);
});

test("a draft begun on v1 finishes on v1, and its document keeps v1's wording", () => {
	const yard = readyYard();
	const { write, manager, consentForm } = yard;
	const job = yard.jobAt("on_scene");
	const fields = [
		...consentStarter.fields.map(old =>
			old.key === "terms" ? { ...old, text: "New terms" } : old,
		),
		field("licence", "text", { required: true }),
	];
	write(manager, "saveTemplateDraft", { ...consentForm, ...consentStarter, fields });
	assertRefused(() => yard.sign(job, { templateVersion: 2 }), "not_found");
	write(manager, "publishTemplate", consentForm);
	assert.deepEqual(
		latestVersions(yard.records, "consent").map(({ version }) => version),
		[2],
	);

	const html = documentHtml({ kind: "submission", record: yard.sign(job) });
	assert.match(html, /I allow Sample Towing to tow this vehicle: Silver Honda Civic, ABCD 123\./);
	assert.doesNotMatch(html, /New terms/);
	const onV2 = () => yard.sign(job, { templateVersion: 2 });
	assert.deepEqual(badFieldsOf(onV2), { licence: "Fill this in." });
});

test("wording marks a fact that is missing, and leaves an unknown merge field as written", () => {
	const { facts } = readyYard().inspect();
	assert.deepEqual(
		fillWording("{{ truck.plate }}, {{date}}, {{vehicle.vin}}, {{nothing}}", facts),
		[{ text: "FLAT 12, 15 January 2027, (not given), {{nothing}}" }],
	);
});
