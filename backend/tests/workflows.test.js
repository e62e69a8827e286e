import assert from "node:assert/strict";
import { test } from "node:test";
import { STANDARD_STEPS } from "@towing/core/workflows/steps";
import { A_TOW, readyCompany } from "../../core/tests/support/company.js";
import { KEYS_FORM, step, stepsAround } from "../../core/tests/support/workflows.js";
import { finishJob, invoiceBody } from "./support/samples.js";
import { assertRefused, atOnce, serverForFile, statusesOf } from "./support/scenario.js";

const api = serverForFile();

const pathOf = service => `/workflows/${encodeURIComponent(service)}`;
const put = (who, steps, more, service = "tow") =>
	who.send(`PUT ${pathOf(service)}`, { steps, ...more });
const versionsOf = async (who, service = "tow") =>
	(await who.ok(`GET ${pathOf(service)}/versions`)).items;
const withStepCalled = key => stepsAround(step(key, "on_scene"));

test("a manager publishes versions from 1, and history says who and when", async () => {
	const { manager, dispatcher, driver } = await readyCompany(api);
	const first = await put(manager, STANDARD_STEPS);
	assert.deepEqual([first.status, first.body.version, first.body.steps], [200, 1, STANDARD_STEPS]);
	assert.deepEqual((await put(manager, STANDARD_STEPS)).body, first.body);
	const { body: second } = await put(manager, withStepCalled("survey"));
	assert.deepEqual([second.version, second.publishedBy], [2, manager.userId]);
	assert.ok(second.publishedAt >= first.body.publishedAt);
	assert.deepEqual(await versionsOf(manager), [second, first.body]);

	for (const who of [dispatcher, driver]) {
		assertRefused(await put(who, STANDARD_STEPS), 403, "wrong_role");
		assertRefused(await who.send("GET /workflows/tow/versions"), 403, "wrong_role");
	}
});

test("an impossible or malformed workflow gets 422, naming the step", async () => {
	const { manager } = await readyCompany(api);
	const fieldsOf = async (...body) =>
		assertRefused(await put(manager, ...body), 422, "invalid").fields;
	assert.match((await fieldsOf(stepsAround(step("back", "en_route")))).back, /cannot come after/);
	assert.match((await fieldsOf(STANDARD_STEPS.slice(0, -1))).steps, /“Completed”/);
	assert.match((await fieldsOf(stepsAround(step("x", "cancelled"))))["steps.4.status"], /one of/);
	assert.match((await fieldsOf("seven")).steps, /list of steps/);
	assert.match((await fieldsOf(STANDARD_STEPS, {}, "- -")).serviceType, /letter or a digit/);
	assertRefused(await manager.send("GET /workflows/tow/versions"), 404, "not_found");
});

test("a service is found as people type it, whatever its characters", async () => {
	const { manager, dispatcher } = await readyCompany(api);
	for (const [name, typed] of [
		["Jump start", " JUMP_start "],
		["50% off / A&B? #1", "50% OFF  / a&b? #1"],
		["Dépannage", "de\u0301pannage"],
		["__proto__", "Proto"],
	]) {
		const { body: workflow } = await put(manager, stepsAround(), {}, name);
		assert.equal(workflow.serviceType, name);
		const job = await dispatcher.ok("POST /jobs", { ...A_TOW, serviceType: typed });
		assert.equal(job.workflowId, workflow.id);
		assert.deepEqual(await versionsOf(manager, typed), [workflow]);
	}
	assert.deepEqual((await dispatcher.ok("POST /jobs", A_TOW)).steps, STANDARD_STEPS);
});

test("a job keeps its version through a republish and a retirement", async () => {
	const company = await readyCompany(api);
	const { manager, driver, jobAt } = company;
	await put(manager, STANDARD_STEPS);
	const old = await jobAt("on_scene");
	const steps = withStepCalled("survey");
	await put(manager, steps);
	const newer = await jobAt("on_scene");
	await put(manager, steps, { retired: true });
	assert.deepEqual((await jobAt("assigned")).steps, STANDARD_STEPS);

	await finishJob(company, old.id);
	assert.equal((await driver.ok(`GET /jobs/${old.id}`)).status, "completed");
	assert.deepEqual((await driver.ok(`GET /jobs/${newer.id}`)).steps, steps);
	assert.equal((await put(manager, steps)).body.version, 4);
	assert.deepEqual((await jobAt("assigned")).steps, steps);
});

test("{ status } takes the next step that has it, through forms and both gates", async () => {
	const { manager, driver, publish, jobAt, consentBody } = await readyCompany(api);
	const keys = await publish(KEYS_FORM);
	const middle = [
		step("survey", "on_scene", keys.templateId),
		step("load", "towing"),
		step("haul", "towing"),
	];
	await put(manager, stepsAround(...middle));
	const { id } = await jobAt("on_scene");
	const move = status => driver.send(`PATCH /jobs/${id}/status`, { status });
	const stepAfter = async status => (await move(status)).body.step;

	assertRefused(await move("towing"), 409, "step_out_of_order");
	assert.equal(await stepAfter("on_scene"), "survey");
	assertRefused(await move("towing"), 409, "form_needed");
	await driver.ok("POST /form-submissions", consentBody(id, keys));
	assertRefused(await move("towing"), 409, "consent_needed");
	await driver.ok("POST /form-submissions", consentBody(id));
	assert.deepEqual([await stepAfter("towing"), await stepAfter("towing")], ["load", "haul"]);
	assertRefused(await move("completed"), 409, "invoice_needed");
	await driver.ok("POST /invoices", invoiceBody(id));
	assert.equal(await stepAfter("completed"), "completed");
});

test("another company's forms, rates and workflows cannot be named or seen", async () => {
	const [ours, theirs] = [await readyCompany(api), await readyCompany(api)];
	const rate = await theirs.manager.ok("POST /rates", { description: "Winching", unitPrice: 60 });
	const { body: workflow } = await put(theirs.manager, stepsAround(), { rateIds: [rate.id] });
	assert.deepEqual((await theirs.jobAt("assigned")).rateIds, [rate.id]);

	const withTheirForm = stepsAround(step("sign", "on_scene", theirs.consentForm.templateId));
	assertRefused(await put(ours.manager, withTheirForm), 422, "invalid");
	assertRefused(await put(ours.manager, stepsAround(), { rateIds: [rate.id] }), 422, "invalid");
	for (const workflowId of [workflow.id, "no-such-workflow"]) {
		const reply = await ours.dispatcher.send("POST /jobs", { ...A_TOW, workflowId });
		assertRefused(reply, 404, "not_found");
	}
	assertRefused(await ours.manager.send("GET /workflows/tow/versions"), 404, "not_found");
	assert.deepEqual((await ours.jobAt("assigned")).steps, STANDARD_STEPS);
});

test("parallel publishes each get a version, but only one of those based on the same one", async () => {
	const { manager } = await readyCompany(api);
	const blind = await atOnce(4, index => put(manager, withStepCalled(`blind ${index}`)));
	assert.deepEqual(blind.map(({ body }) => body.version).sort(), [1, 2, 3, 4]);

	const [{ id: basedOnId }] = await versionsOf(manager);
	const based = await atOnce(3, index =>
		put(manager, withStepCalled(`based ${index}`), { basedOnId }),
	);
	assert.deepEqual(statusesOf(based), [200, 409, 409]);
	assertRefused(await put(manager, STANDARD_STEPS, { basedOnId: null }), 409, "workflow_changed");
	assert.equal((await versionsOf(manager)).length, 5);
});

test("a form cannot be archived while a workflow in use needs it", async () => {
	const { manager, publish } = await readyCompany(api);
	const { templateId } = await publish(KEYS_FORM);
	const archive = () => manager.send(`PATCH /templates/${templateId}`, { archived: true });
	const steps = stepsAround(step("keys", "on_scene", templateId));
	await put(manager, steps, {}, "Lockout");
	assert.match(assertRefused(await archive(), 409, "form_in_use").message, /Lockout/);

	await put(manager, steps, { retired: true }, "Lockout");
	assert.equal((await archive()).status, 200);
	const { fields } = assertRefused(await put(manager, steps, {}, "Lockout"), 422, "invalid");
	assert.match(fields.keys, /is archived/);
});
