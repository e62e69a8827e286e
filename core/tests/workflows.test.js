import assert from "node:assert/strict";
import { test } from "node:test";
import { allOf } from "../records/collections.js";
import { vehicleConditionStarter } from "../starters/vehicleCondition.js";
import { WORKFLOW_STARTERS, roadsideStarter, towStarter } from "../starters/workflows.js";
import { changesToWorkflow } from "../workflows/changes.js";
import { copyStarter, formsOfStarter } from "../workflows/copying.js";
import {
	standardWorkflow,
	whyStepCannotMove,
	whyStepStays,
	withStepAdded,
	withStepChanged,
	withStepMoved,
	withoutStep,
} from "../workflows/editing.js";
import { NO_CONSENT_PUBLISHED, consentNamedBy } from "../workflows/gates.js";
import { STANDARD_STEPS } from "../workflows/steps.js";
import { hasDropoff, servicesOnOffer } from "../workflows/versions.js";
import { A_TOW } from "./support/company.js";
import { assertRefused, badFieldsOf } from "./support/refusals.js";
import { KEYS_FORM, step, stepsAround } from "./support/workflows.js";
import { emptyYard, readyYard } from "./support/yard.js";

const publish = (yard, steps, more) =>
	yard.write(yard.manager, "publishWorkflow", { serviceType: "Tow", steps, ...more });

const copy = (yard, starter) =>
	copyStarter(starter, yard.records, (name, body) => yard.write(yard.manager, name, body));

const withPhotos = withStepChanged(withStepAdded(STANDARD_STEPS, "on_scene", "photos"), "photos", {
	label: "Photos",
});

const placeOf = (steps, key) => {
	const position = steps.findIndex(each => each.key === key);
	return `after ${steps[position - 1].key}, as ${steps[position].status}`;
};

test("an added step counts as the one before it, wherever it is moved", () => {
	assert.equal(placeOf(withPhotos, "photos"), "after on_scene, as on_scene");
	const later = withStepMoved(withPhotos, "photos", 1);
	assert.equal(placeOf(later, "photos"), "after towing, as towing");
	assert.deepEqual(withStepMoved(later, "photos", -1), withPhotos);
	const earlier = withStepMoved(withPhotos, "photos", -1);
	assert.equal(placeOf(earlier, "photos"), "after en_route, as en_route");
});

test("moving the towing step past an added one never makes it count as something else", () => {
	const moved = withStepMoved(withPhotos, "towing", -1);
	assert.equal(placeOf(moved, "towing"), "after on_scene, as towing");
	const loading = withStepChanged(withPhotos, "photos", { status: "towing" });
	assert.deepEqual(withStepMoved(loading, "photos", 1), moved);
});

test("a move or a deletion that no job could follow says why not", () => {
	const why = (key, by) => whyStepCannotMove(withPhotos, key, by);
	assert.equal(why("delivered", -1), "“Towing” always comes before “Delivered”.");
	assert.equal(why("delivered", 1), "“Delivered” always comes before “Completed”.");
	assert.equal(why("en_route", -1), "“Assigned” always comes before “En route”.");
	assert.equal(why("photos", 1), undefined);
	assert.match(whyStepStays(STANDARD_STEPS, "on_scene"), /Reports need .*“On scene”/);
	assert.equal(whyStepStays(withPhotos, "on_scene"), undefined);
	assert.equal(whyStepStays(STANDARD_STEPS, "towing"), undefined);
});

test("publishing refuses an impossible workflow, pointing at the step", () => {
	const yard = readyYard();
	const problems = steps => badFieldsOf(() => publish(yard, steps));
	const draft = yard.write(yard.manager, "createTemplate", KEYS_FORM);
	const archived = yard.publish(KEYS_FORM).templateId;
	yard.write(yard.manager, "archiveTemplate", { templateId: archived, archived: true });
	const forTrucks = yard.inspectionBody().templateId;
	for (const [steps, key, message] of [
		[stepsAround(step("back", "en_route")), "back", /cannot come after “On scene”/],
		[stepsAround(step("on_scene", "towing")), "on_scene", /same key/],
		[stepsAround(step("done", "completed")), "completed", /Only one step/],
		[stepsAround(step("keys", "on_scene", draft.id)), "keys", /not been published/],
		[stepsAround(step("keys", "on_scene", archived)), "keys", /is archived/],
		[stepsAround(step("keys", "on_scene", forTrucks)), "keys", /for trucks/],
		[[step("new", "new", archived), ...stepsAround().slice(1)], "new", /has no forms/],
		[withoutStep(STANDARD_STEPS, "en_route"), "steps", /needs a step .*“En route”/],
		[stepsAround(step("constructor", "towing")), "steps.4.key", /another key/],
		[[], "steps", /needs a step/],
	]) {
		assert.match(problems(steps)[key], message);
	}
	assert.deepEqual(allOf(yard.records.workflows), []);
});

test("what changed is told in plain words", () => {
	const yard = readyYard();
	const { templateId } = yard.publish(KEYS_FORM);
	const winch = yard.write(yard.manager, "addRate", { description: "Winching", unitPrice: 60 });
	const before = { ...standardWorkflow("Tow"), steps: withPhotos };
	const told = changes => changesToWorkflow(before, { ...before, ...changes }, yard.records);
	const toldOf = changes => told({ steps: withStepChanged(withPhotos, "photos", changes) });

	assert.deepEqual(toldOf({ label: " Photos ", button: "Photos" }), []);
	assert.deepEqual(changesToWorkflow(undefined, before, yard.records), [
		"Added the step “Photos” after “On scene”.",
	]);
	assert.deepEqual(
		toldOf({ label: "Keys", button: "Got them", requiredTemplateIds: [templateId] }),
		[
			"Renamed “Photos” to “Keys”.",
			"The button for “Keys” now says “Got them”.",
			"“Keys” now needs “Sample key receipt”.",
		],
	);
	assert.deepEqual(told({ steps: withStepMoved(withPhotos, "photos", 1) }), [
		"“Photos” now counts as “Towing” in reports.",
		"The steps now run: New, Assigned, En route, On scene, Towing, Photos, Delivered, Completed.",
	]);
	assert.deepEqual(told({ steps: withoutStep(withPhotos, "towing") }), [
		"Removed the step “Towing”.",
		"No step counts as “Towing”, so no consent to tow is asked for.",
	]);
	assert.deepEqual(told({ rateIds: [winch.id] }), ["Invoices now start with “Winching”."]);
	assert.deepEqual(told({ rateIds: [], retired: true }), [
		"Retired: new jobs take the standard steps.",
		"Invoices now start empty.",
	]);
});

test("every starter publishes, sharing its forms and leaving the consent to the gate", async () => {
	const yard = emptyYard();
	for (const starter of WORKFLOW_STARTERS) {
		const { steps } = yard.write(yard.manager, "publishWorkflow", await copy(yard, starter));
		const isRoadside = starter === roadsideStarter;
		assert.deepEqual(yard.last.warnings, isRoadside ? undefined : [NO_CONSENT_PUBLISHED]);
		assert.equal(hasDropoff(steps), !isRoadside);
		assert.equal(consentNamedBy(steps, yard.records), undefined);
	}
	assert.deepEqual(
		allOf(yard.records.templates).map(({ title, version }) => [title, version]),
		[
			["Vehicle condition at pickup", 1],
			["Delivery receipt", 1],
			["Roadside service waiver", 1],
		],
	);
});

test("a starter uses the company's own form of the same title, unless it is archived", async () => {
	const yard = emptyYard();
	const { templateId } = yard.publish({ ...KEYS_FORM, title: vehicleConditionStarter.title });
	assert.deepEqual((await copy(yard, towStarter)).steps[3].requiredTemplateIds, [templateId]);
	yard.write(yard.manager, "archiveTemplate", { templateId, archived: true });
	assert.equal(formsOfStarter(towStarter, yard.records)[0].template, undefined);
});

test("dispatch is offered the services in use, with one that tows first", () => {
	const yard = readyYard();
	const offered = () => servicesOnOffer(yard.records);
	publish(yard, stepsAround(), { serviceType: "Boost" });
	assert.deepEqual(offered(), ["Tow", "Boost"]);
	publish(yard, STANDARD_STEPS, { serviceType: "Light tow" });
	assert.deepEqual(offered(), ["Light tow", "Boost"]);
	publish(yard, stepsAround(), { serviceType: "Boost", retired: true });
	assert.deepEqual(offered(), ["Light tow"]);
});

test("a service called Tow that does not tow is offered once", () => {
	const yard = readyYard();
	publish(yard, stepsAround());
	assert.deepEqual(servicesOnOffer(yard.records), ["Tow"]);
});

test("a new job takes the version that its sender saw", () => {
	const yard = readyYard();
	const create = more => yard.write(yard.dispatcher, "createJob", { ...A_TOW, ...more });
	const first = publish(yard, withPhotos);
	const second = publish(yard, stepsAround());
	assert.deepEqual(create().steps, second.steps);
	assert.deepEqual(create({ workflowId: first.id }).steps, first.steps);
	assert.deepEqual(create({ workflowId: null }).steps, STANDARD_STEPS);
	assertRefused(() => create({ workflowId: first.id, serviceType: "Boost" }), "not_found");
});
