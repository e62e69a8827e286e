import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { WRITES } from "@towing/core/writes/catalogue";
import { callerOf, emptyCompany, readyCompany } from "../../core/tests/support/company.js";
import { ANYONE } from "../routes/entries.js";
import { ROUTES, apiRouter } from "../routes/index.js";
import {
	A_NOTE,
	A_REPAIR,
	BAD_BRAKES,
	aPdf,
	aPng,
	formWith,
	invoiceBody,
	upload,
} from "./support/samples.js";
import { assertRefused, serverForFile } from "./support/scenario.js";

const api = serverForFile();

const GUARDED = ROUTES.filter(({ roles }) => roles !== ANYONE).map(({ route }) => route);
const withAnyId = route => route.replace(/:\w+/g, randomUUID());

// From the API's contract, not from the route table, so that a slip in the table shows.
const MANAGERS_ONLY = [
	"PATCH /company",
	"POST /members",
	"PATCH /members/:userId",
	"POST /trucks",
	"PATCH /trucks/:truckId",
	"POST /rates",
	"PATCH /rates/:rateId",
	"POST /templates",
	"POST /templates/import",
	"PUT /templates/:templateId/draft",
	"POST /templates/:templateId/publish",
	"PATCH /templates/:templateId",
	"GET /templates/:templateId",
	"GET /templates/:templateId/versions",
	"PUT /workflows/:serviceType",
	"GET /workflows/:serviceType/versions",
	"POST /defects/:defectId/resolve",
	"GET /fleet",
	"GET /flags",
	"GET /inspections",
	"GET /inspections.csv",
	"GET /trucks/:truckId/history",
	"GET /trucks/:truckId/failures",
	"GET /set-aside/:id",
];
const FORBIDDEN = {
	manager: [],
	driver: [...MANAGERS_ONLY, "POST /jobs", "POST /jobs/:jobId/assign"],
	dispatcher: [
		...MANAGERS_ONLY,
		"POST /inspections",
		"POST /shifts",
		"POST /shifts/:shiftId/end",
		"POST /form-submissions",
	],
};

async function routesGiving(status, caller, routes = GUARDED) {
	const found = [];
	for (const route of routes) {
		if ((await caller.send(withAnyId(route))).status === status) found.push(route);
	}
	return found.sort();
}

const allBut = (...routes) => GUARDED.filter(route => !routes.includes(route)).sort();

/** A company with one record of every kind. */
async function busyCompany() {
	const company = await readyCompany(api);
	const { driver, manager, truck } = company;
	const shift = await company.startShift();
	const job = await company.jobAt("on_scene");
	const inspection = await driver.ok("POST /inspections", company.inspectionBody(BAD_BRAKES));
	return {
		...{ ...company, shift, job, inspection },
		consent: await driver.ok("POST /form-submissions", company.consentBody(job.id)),
		invoice: await driver.ok("POST /invoices", invoiceBody(job.id)),
		setAside: await driver.ok("POST /set-aside", { kind: "invoice", payload: {} }),
		defect: (await manager.ok(`GET /defects?truckId=${truck.id}`)).items[0],
		rate: (await manager.ok("GET /sync")).records.rates[0],
		photo: await upload(driver, aPng()),
	};
}

const requestsAbout = ({ job, consent, invoice, inspection, shift }, { consentBody }, url) => [
	[`GET /jobs/${job.id}`],
	[`PATCH /jobs/${job.id}/status`, { step: "towing" }],
	[`GET /form-submissions/${consent.id}`],
	[`GET /invoices/${invoice.id}`],
	[`GET /inspections/${inspection.id}`],
	["POST /form-submissions", consentBody(job.id)],
	["POST /invoices", invoiceBody(job.id, { replacesId: invoice.id })],
	[`POST /invoices/${invoice.id}/void`, { reason: "Sample" }],
	[`PUT /documents/${consent.id}/pdf`, { url }],
	[`POST /shifts/${shift.id}/end`],
];

async function assertNoneFound(caller, requests) {
	for (const [route, body] of requests) {
		assert.equal((await caller.send(route, body)).status, 404, route);
	}
}

test("only health, set-up, sign-in and customers' copies are open to anyone", async () => {
	assert.deepEqual(
		ROUTES.filter(({ roles }) => roles === ANYONE).map(({ route }) => route),
		["GET /copy/:copyToken", "GET /health", "POST /setup", "POST /auth/code", "POST /auth/verify"],
	);
	assert.deepEqual(await routesGiving(401, callerOf(api)), allBut());
	assert.deepEqual(await routesGiving(401, callerOf(api, { token: "made-up" })), allBut());
});

test("every write of the catalogue is served, and no route mounts without roles and a schema", () => {
	const unserved = Object.values(WRITES).filter(({ route }) => !GUARDED.includes(route));
	assert.deepEqual(unserved, []);
	assert.throws(() => apiRouter(api.server, [{ route: "GET /forgetful" }]), /must state its roles/);
});

for (const [role, forbidden] of Object.entries(FORBIDDEN)) {
	test(`a ${role} is refused exactly the routes of other roles`, async () => {
		const member = await (await emptyCompany(api)).hire(role);
		const refused = await routesGiving(403, member, allBut("POST /auth/sign-out"));
		assert.deepEqual(refused, forbidden.toSorted());
	});
}

test("a deactivated manager is refused every route but the two that hand over evidence", async () => {
	const { manager, hire } = await emptyCompany(api);
	const former = await hire("manager");
	await manager.ok(`PATCH /members/${former.userId}`, { active: false });
	assert.deepEqual(await routesGiving(401, former), allBut("POST /set-aside", "POST /media"));
});

test("a driver cannot read or change another's job, or its records", async () => {
	const company = await busyCompany();
	const other = await company.hire("driver");
	await assertNoneFound(other, requestsAbout(company, company, await upload(other, aPdf())));
	for (const list of ["/jobs", "/documents", `/documents?jobId=${company.job.id}`]) {
		assert.deepEqual((await other.ok(`GET ${list}`)).items, [], list);
	}
});

test("one company cannot read or change another's records, by path or by body", async () => {
	const [theirs, ours] = [await busyCompany(), await readyCompany(api)];
	const { manager } = ours;
	const ourJob = await ours.jobAt("on_scene");
	const { templateId } = theirs.consentForm;
	const before = await theirs.manager.ok("GET /sync");

	await assertNoneFound(manager, [
		...requestsAbout(theirs, ours, await upload(manager, aPdf())),
		[`GET ${theirs.photo}`],
		[`GET /set-aside/${theirs.setAside.id}`],
		[`GET /defects?truckId=${theirs.truck.id}`],
		[`PATCH /members/${theirs.driver.userId}`, { active: false }],
		[`PATCH /trucks/${theirs.truck.id}`, { active: false }],
		[`PATCH /rates/${theirs.rate.id}`, { unitPrice: 1 }],
		[`PUT /templates/${templateId}/draft`, formWith([A_NOTE])],
		[`POST /templates/${templateId}/publish`],
		[`POST /defects/${theirs.defect.id}/resolve`, A_REPAIR],
		[`POST /jobs/${theirs.job.id}/assign`, { driverId: ours.driver.userId }],
		[`POST /jobs/${ourJob.id}/assign`, { driverId: theirs.driver.userId }],
		["POST /shifts", { inspectionId: theirs.inspection.id }],
		["POST /inspections", ours.inspectionBody({ truckId: theirs.truck.id })],
		["POST /inspections", ours.inspectionBody(theirs.inspectionForm)],
		["POST /inspections", ours.inspectionBody({ reviewedDefectIds: [theirs.defect.id] })],
		["POST /form-submissions", theirs.consentBody(ourJob.id)],
		["POST /invoices", invoiceBody(ourJob.id, { replacesId: theirs.invoice.id })],
	]);
	const answers = { agreed: true, photos: [theirs.photo] };
	const borrowed = ours.consentBody(ourJob.id, { answers });
	assertRefused(await manager.send("POST /form-submissions", borrowed), 422, "file_missing");
	assertRefused(await manager.send(`GET /jobs?cursor=${theirs.job.id}`), 422, "invalid");
	assert.deepEqual(await theirs.manager.ok("GET /sync"), before);
});

test("a new company's lists hold nothing of anyone else's", async () => {
	await busyCompany();
	const { manager } = await emptyCompany(api);
	for (const list of ["/jobs", "/trucks", "/defects", "/documents"]) {
		assert.deepEqual(await manager.ok(`GET ${list}`), { items: [], next: null }, list);
	}
});

test("a create cannot take over another company's record, or choose its own company", async () => {
	const [theirs, { manager }] = [await readyCompany(api), await emptyCompany(api)];
	const truck = { plate: "OURS 1", type: "heavy" };
	const clash = await manager.send("POST /trucks", { ...truck, id: theirs.truck.id });
	assertRefused(clash, 409, "id_taken");
	const made = await manager.ok("POST /trucks", { ...truck, companyId: theirs.manager.companyId });
	assert.equal(made.companyId, manager.companyId);
	assert.deepEqual((await theirs.manager.ok("GET /trucks")).items, [theirs.truck]);
});
