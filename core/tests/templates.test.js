import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { readinessOf } from "../company/readiness.js";
import { documentHtml } from "../documents/document.js";
import { fillWording } from "../forms/mergeFields.js";
import { problemsOfPublishing } from "../forms/templateChecks.js";
import { latestVersions, unusedTitle } from "../forms/versions.js";
import { LIMITS } from "../limits.js";
import { consentStarter } from "../starters/consent.js";
import { STARTERS } from "../starters/starters.js";
import { STANDARD_STEPS } from "../workflows/steps.js";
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
	"a choice with no options": [[field("a", "choice")], /at least one option/],
	"a condition on a deleted field": [[field("a", "text", after("gone"))], /earlier/],
	"a condition on a deleted option": [
		[
			field("a", "choice", { options: ["Full"] }),
			field("b", "text", { showIf: { field: "a", op: "is", value: "Low" } }),
		],
		/can have/,
	],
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

test("the first starters can be filled, and the consent asks about damage only if there is some", () => {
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

test("a refusal to publish names each field that is at fault, and speaks of the first", () => {
	const fields = [
		field("fuel", "choice", { label: "Fuel" }),
		field("fine", "text"),
		field("2", "wording", { label: "", text: "{{owner}}" }),
	];
	const { message, details } = refusalOf(() => emptyYard().publish(formOf(fields)));
	assert.equal(message, "Fuel: It needs at least one option.");
	assert.deepEqual(details.fields, {
		fuel: message,
		2: "Wording: {{owner}} is not a merge field.",
	});
});

test("a form that is still being typed is judged as it would be saved", () => {
	const problemOf = typed => {
		const [{ field: named, text }] = problemsOfPublishing(formOf([field("fine", "text"), typed]));
		return [named.key, text];
	};
	assert.deepEqual(problemOf(field("a", "text", { label: " " })), ["a", "It needs a label."]);
	assert.deepEqual(problemOf(field("b", "number", { unit: "x".repeat(21) })), [
		"b",
		"The unit can have up to 20 characters.",
	]);
});

test("an inspection's wording cannot name a job, since it has none", () => {
	const { publish } = emptyYard();
	const saying = text => ({ ...formOf([field("a", "wording", { text })]), kind: "inspection" });
	assert.match(
		refusalOf(() => publish(saying("For {{ vehicle.plate }}"))).message,
		/\{\{Plate\}\} comes from a job/,
	);
	assert.equal(publish(saying("For {{truck.plate}}")).templateVersion, 1);
});

test("a setting that is switched on and off again makes no new version", () => {
	const { write, manager, consentForm } = readyYard();
	const fields = consentStarter.fields.map(each => ({ required: false, ...each }));
	write(manager, "saveTemplateDraft", { ...consentForm, ...consentStarter, fields });
	assert.equal(write(manager, "publishTemplate", consentForm).version, 1);
});

test("a published form keeps its kind", () => {
	const { write, manager, consentForm } = readyYard();
	write(manager, "saveTemplateDraft", { ...consentForm, ...consentStarter, kind: "custom" });
	assert.match(badFieldsOf(() => write(manager, "publishTemplate", consentForm)).kind, /its kind/);
});

test("a manager who has not seen the latest draft can neither save over it nor publish it", () => {
	const yard = readyYard();
	const { write, manager, consentForm } = yard;
	const other = yard.hire("manager");
	const basedOn = yard.records.templates[consentForm.templateId].stamp;
	const rename = (who, title, more) =>
		write(who, "saveTemplateDraft", { ...consentForm, ...consentStarter, title, ...more });
	const publish = stamp => write(manager, "publishTemplate", { ...consentForm, basedOn: stamp });

	const { stamp } = rename(other, "Theirs", { basedOn, stamp: randomUUID() });
	assertRefused(() => rename(manager, "Mine", { basedOn }), "draft_changed");
	assertRefused(() => publish(basedOn), "draft_changed");
	const { title, version } = publish(stamp);
	assert.deepEqual([title, version], ["Theirs", 2]);
});

const archiverOf =
	({ write, manager }) =>
	({ templateId }, archived = true) =>
		write(manager, "archiveTemplate", { templateId, archived });

test("an archived form is no longer offered, can still be finished, and can be brought back", () => {
	const yard = readyYard();
	const archive = archiverOf(yard);
	const form = yard.publish(formOf([field("a", "text")]));
	const job = yard.jobAt("on_scene");
	archive(form);
	archive(form);
	assert.deepEqual(latestVersions(yard.records, "custom"), []);
	assert.equal(yard.sign(job, { ...form, answers: {} }).locked, true);
	archive(form, false);
	assert.equal(latestVersions(yard.records, "custom").length, 1);
});

test("the only consent or inspection cannot be archived, nor a form that a workflow needs", () => {
	const yard = readyYard();
	const archive = archiverOf(yard);
	assert.match(refusalOf(() => archive(yard.consentForm)).message, /only consent/);
	assert.match(refusalOf(() => archive(yard.inspectionBody())).message, /only inspection/);
	const second = yard.publish(consentStarter);
	const steps = STANDARD_STEPS.map(step =>
		step.key === "on_scene" ? { ...step, requiredTemplateIds: [second.templateId] } : step,
	);
	yard.write(yard.manager, "publishWorkflow", { serviceType: "Heavy tow", steps });
	assert.match(refusalOf(() => archive(second)).message, /Heavy tow/);
	assert.equal(archive(yard.consentForm).archived, true);
});

test("each further copy of a starter gets a title of its own", () => {
	const yard = emptyYard();
	const titles = [1, 2, 3].map(() => {
		const title = unusedTitle(yard.records, consentStarter.title);
		yard.publish({ ...consentStarter, title });
		return title;
	});
	assert.deepEqual(titles, ["Consent to tow", "Consent to tow (2)", "Consent to tow (3)"]);
});
