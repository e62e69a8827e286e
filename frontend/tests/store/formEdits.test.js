import { withAdded, withSettings } from "@towing/core/forms/editing";
import {
	editForm,
	publishForm,
	selectDefinition,
	selectEdit,
	takeInTheirs,
} from "../../store/formEdits";
import { open, pass, signal } from "../support/account";
import { sampleCompany, sentTo } from "../support/office";

const FORM = {
	kind: "custom",
	title: "Sample form",
	fields: ["Horn", "Lights"].map(label => ({ key: label, label, type: "text" })),
};
const A_PAUSE = 3000;

let company;
let other;
let formId;
let app;
beforeEach(async () => {
	company = await sampleCompany();
	other = await company.hire("manager", "Other Manager");
	({ templateId: formId } = await company.publish(FORM));
	app = await open(company.manager);
});

const labelsOf = ({ fields }) => fields.map(({ label }) => label);
const onDevice = () => selectDefinition(app.getState(), formId);
const change = edit =>
	app.dispatch(editForm(formId, { ...onDevice(), fields: edit(onDevice().fields) }));
const relabel = (key, label) => change(fields => withSettings(fields, key, { label }));
const onServer = async () =>
	(await other.ok("GET /sync")).records.templates.find(({ id }) => id === formId);
const theyRelabel = (key, label) =>
	other.ok(`PUT /templates/${formId}/draft`, {
		...FORM,
		fields: withSettings(FORM.fields, key, { label }),
	});

test("a burst of typing is one save, and the device then keeps no copy", async () => {
	for (const label of ["A", "Ai", "Air horn"]) relabel("Horn", label);
	await pass(A_PAUSE);

	expect(sentTo(`PUT /templates/${formId}/draft`)).toHaveLength(1);
	expect(labelsOf(await onServer())).toEqual(["Air horn", "Lights"]);
	expect(selectEdit(app.getState(), formId)).toBeUndefined();
});

test("edits made offline queue one save, survive a restart, and all arrive", async () => {
	await signal(false);
	for (const label of ["One", "Two", "Three"]) {
		change(fields => withAdded(fields, [{ key: label, label, type: "text" }]));
		await pass(A_PAUSE);
	}
	expect(app.waiting()).toEqual(["saveTemplateDraft"]);
	app = await app.restart();
	await signal(true);
	await pass(A_PAUSE);

	expect(labelsOf(await onServer())).toEqual(["Horn", "Lights", "One", "Two", "Three"]);
});

test("another manager's change to another field is merged, and nothing is discarded", async () => {
	await signal(false);
	relabel("Horn", "Air horn");
	await pass(A_PAUSE);
	await theyRelabel("Lights", "Beacons");
	await signal(true);
	await pass(A_PAUSE);

	expect(labelsOf(await onServer())).toEqual(["Air horn", "Beacons"]);
	expect([app.waiting(), app.discarded()]).toEqual([[], []]);
});

test("a change to the same label waits for the manager to choose", async () => {
	relabel("Horn", "Air horn");
	await theyRelabel("Horn", "Electric horn");
	await pass(A_PAUSE);
	expect(selectEdit(app.getState(), formId).clashes).toEqual(["“Air horn”"]);
	expect(labelsOf(await onServer())).toEqual(["Electric horn", "Lights"]);

	app.dispatch(takeInTheirs(formId, "mine"));
	await pass(A_PAUSE);
	expect(labelsOf(await onServer())).toEqual(["Air horn", "Lights"]);
});

test("publishing takes the last keystroke with it", async () => {
	relabel("Horn", "Air horn");
	await app.dispatch(publishForm(formId));
	await pass();

	const { records } = await company.driver.ok("GET /sync");
	const version = records.templateVersions.find(({ templateId }) => templateId === formId);
	expect([version.version, ...labelsOf(version)]).toEqual([2, "Air horn", "Lights"]);
});

test("a publish made offline never publishes another manager's draft", async () => {
	await signal(false);
	relabel("Horn", "Air horn");
	await app.dispatch(publishForm(formId));
	await theyRelabel("Lights", "Half typed");
	await signal(true);
	await pass(A_PAUSE);

	const template = await onServer();
	expect([template.version, ...labelsOf(template)]).toEqual([1, "Air horn", "Half typed"]);
	expect(app.discarded()).toMatchObject([
		{ name: "publishTemplate", reason: "Another manager changed this form meanwhile." },
	]);
});

test("an edit that cannot be sent says why, is kept, and goes once it is mended", async () => {
	relabel("Horn", "x".repeat(1001));
	await pass(A_PAUSE);
	expect(selectEdit(app.getState(), formId).problem.message).toMatch(/up to 1000 characters/);
	expect(sentTo(`PUT /templates/${formId}/draft`)).toEqual([]);

	relabel("Horn", "Air horn");
	await pass(A_PAUSE);
	expect(labelsOf(await onServer())).toEqual(["Air horn", "Lights"]);
});
