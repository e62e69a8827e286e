import assert from "node:assert/strict";
import { test } from "node:test";
import { io } from "socket.io-client";
import { A_TOW, emptyCompany, readyCompany, signIn } from "../../core/tests/support/company.js";
import { BAD_BRAKES, aPdf, invoiceBody, upload } from "./support/samples.js";
import { serverForFile, withKey } from "./support/scenario.js";

const api = serverForFile();

const next = (socket, name) => new Promise(resolve => socket.once(name, resolve));

function connect(t, options) {
	const socket = io(api.url, {
		transports: ["websocket"],
		reconnection: false,
		forceNew: true,
		...options,
	});
	t.after(() => socket.close());
	return new Promise((resolve, reject) => {
		socket.once("connect", () => resolve(socket)).once("connect_error", reject);
	});
}

/** Returns a function that gives the events which `who` has had since it was last called. */
async function listen(t, who, { manager }) {
	const socket = await connect(t, { auth: { token: who.token } });
	const events = [];
	socket.onAny((name, payload) => payload.companies || events.push({ name, payload }));
	// Events keep their order, so once a change that everyone hears arrives, so has all before it.
	return async () => {
		const phone = String(Math.random());
		const marker = new Promise(resolve =>
			socket.on("records.changed", ({ companies }) => companies?.[0].phone === phone && resolve()),
		);
		await manager.ok("PATCH /company", { phone });
		await marker;
		return events.splice(0);
	};
}

const namesFrom = async heard => (await heard()).map(({ name }) => name);
const refusedAs = code => error => error.data.code === code;

test("the handshake takes a token as a header or as auth, and nothing else", async t => {
	const { manager } = await emptyCompany(api);
	const extraHeaders = { Authorization: `Bearer ${manager.token}` };
	assert.ok((await connect(t, { extraHeaders })).connected);
	for (const token of [undefined, "made-up", { odd: true }, api.newSetupToken()]) {
		await assert.rejects(connect(t, { auth: { token } }), refusedAs("not_signed_in"));
	}
});

test("an assignment reaches its driver and the office once, and nobody else", async t => {
	const [company, rival] = [await readyCompany(api), await emptyCompany(api)];
	const { dispatcher, driver } = company;
	const { id } = await dispatcher.ok("POST /jobs", A_TOW);
	const byDriver = await listen(t, driver, company);
	const byOffice = await listen(t, dispatcher, company);
	const byOtherDriver = await listen(t, await company.hire("driver"), company);
	const byRival = await listen(t, rival.manager, rival);
	await byOffice();

	const assign = () =>
		dispatcher.ok(`POST /jobs/${id}/assign`, { driverId: driver.userId }, withKey("k"));
	const [job] = await Promise.all([assign(), assign()]);
	const updated = { name: "job.updated", payload: job };
	assert.deepEqual(await byDriver(), [updated, { name: "job.assigned", payload: job }]);
	assert.deepEqual(await byOffice(), [updated]);
	assert.deepEqual([await byOtherDriver(), await byRival()], [[], []]);
});

test("a manager who drives the job hears each change once, and no refusal or replay", async t => {
	const company = await readyCompany(api);
	const { manager } = company;
	const { id } = await company.jobAt("assigned", { who: manager });
	const heard = await listen(t, manager, company);
	for (const step of ["towing", "en_route", "en_route"]) {
		await manager.send(`PATCH /jobs/${id}/status`, { step });
	}
	assert.deepEqual(await namesFrom(heard), ["job.updated"]);
});

test("a former driver hears that the job was withdrawn, and no more of it", async t => {
	const company = await readyCompany(api);
	const { manager, driver } = company;
	const { id, number } = await company.jobAt("assigned");
	const heard = await listen(t, driver, company);
	await manager.ok(`POST /jobs/${id}/assign`, { driverId: manager.userId });
	await manager.ok(`PATCH /jobs/${id}/status`, { step: "en_route" });
	assert.deepEqual(await heard(), [{ name: "job.withdrawn", payload: { id, number } }]);
});

test("a job's driver, and no other, hears when the office attaches its invoice's PDF", async t => {
	const company = await readyCompany(api);
	const { dispatcher, driver } = company;
	const job = await company.jobAt("on_scene");
	const { id } = await driver.ok("POST /invoices", invoiceBody(job.id));
	const byOtherDriver = await listen(t, await company.hire("driver"), company);
	const byDriver = await listen(t, driver, company);
	const url = await upload(dispatcher, aPdf());
	await dispatcher.ok(`PUT /documents/${id}/pdf`, { url });
	assert.deepEqual(
		(await byDriver()).map(({ name, payload: { invoices } }) => [
			name,
			invoices[0].id,
			invoices[0].pdfUrl,
		]),
		[["records.changed", id, url]],
	);
	assert.deepEqual(await byOtherDriver(), []);
});

test("a failed inspection reaches managers alone, and a pass alerts nobody", async t => {
	const company = await readyCompany(api);
	const { manager, dispatcher, driver, inspectionBody } = company;
	const listeners = await Promise.all(
		[manager, dispatcher, driver].map(who => listen(t, who, company)),
	);
	await driver.ok("POST /inspections", inspectionBody());
	const { id } = await driver.ok("POST /inspections", inspectionBody(BAD_BRAKES));
	const alerts = [];
	for (const heard of listeners) {
		const failures = (await heard()).filter(({ name }) => name === "inspection.failed");
		alerts.push(failures.map(({ payload }) => payload.id));
	}
	assert.deepEqual(alerts, [[id], [], []]);
});

test("a deactivated member is told, cut off, and kept out", async t => {
	const { manager, hire } = await emptyCompany(api);
	const { token, userId } = await hire("dispatcher");
	const socket = await connect(t, { auth: { token } });
	const ending = Promise.all([next(socket, "access.changed"), next(socket, "disconnect")]);
	await manager.ok(`PATCH /members/${userId}`, { active: false });
	const [member, reason] = await ending;
	assert.deepEqual([member.active, reason], [false, "io server disconnect"]);
	await assert.rejects(connect(t, { auth: { token } }), refusedAs("deactivated"));
});

test("signing out closes that device's socket and no other", async t => {
	const company = await emptyCompany(api);
	const phone = await signIn(api, company.manager.email);
	const onDesk = await listen(t, company.manager, company);
	const closed = next(await connect(t, { auth: { token: phone.token } }), "disconnect");
	await phone.ok("POST /auth/sign-out");
	assert.equal(await closed, "io server disconnect");
	await company.manager.ok("POST /jobs", A_TOW);
	assert.deepEqual(await namesFrom(onDesk), ["job.updated"]);
});
