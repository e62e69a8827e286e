import { MINUTE } from "@towing/core/values/time";
import { submitDraft } from "../../store/forms";
import { holdReply, server } from "../fakes/server";
import { open, pass, signal } from "../support/account";
import { isTo, sampleCompany, sentTo, signIn } from "../support/office";

const statusOf = job => `PATCH /jobs/${job.id}/status`;

let company;
let job;
let app;
let network;
beforeEach(async () => {
	company = await sampleCompany();
	job = await company.jobAt("on_scene");
	app = await open(company.driver);
	({ network } = server.api);
});

async function newJob(status = "assigned") {
	const added = await company.jobAt(status);
	await pass();
	return added;
}

test("a write survives a 500, a timeout and a Wi-Fi login page", async () => {
	for (const how of ["server-error", "timeout", "wifi-login"]) {
		network.failNext(how, isTo("POST /invoices"));
	}
	await app.invoice(job);
	await pass(MINUTE);

	expect(sentTo("POST /invoices")).toHaveLength(4);
	expect(await company.invoices()).toHaveLength(1);
	expect([app.waiting(), app.discarded()]).toEqual([[], []]);
});

test("an invoice whose reply is lost gets one number, even after a restart", async () => {
	const mend = network.failAlways("lost-reply", isTo("POST /invoices"));
	await app.invoice(job);
	await pass();
	mend();
	app = await app.restart();

	expect(sentTo("POST /invoices").length).toBeGreaterThan(1);
	expect(await company.invoices()).toMatchObject([{ number: "ST-0001" }]);
	expect([app.waiting(), app.discarded()]).toEqual([[], []]);
});

test("a double tap on Submit or Issue makes one write", async () => {
	await signal(false);
	const submit = submitDraft(await app.signedConsent(job, company.consentForm));
	const issue = app.invoiceAction(job);
	await Promise.all([submit, submit, issue, issue].map(action => app.dispatch(action)));

	expect(app.waiting()).toEqual(["submitForm", "issueInvoice"]);
});

test("three writes wait out an expired token, and go in order after sign-in", async () => {
	const next = await newJob();
	server.api.expireSignIns();
	await app.move(next, "en_route");
	await app.move(next, "on_scene");
	await app.invoice(next);
	await pass(10 * MINUTE);
	expect(sentTo(statusOf(next))).toHaveLength(1);
	expect(app.waiting()).toEqual(["moveJob", "moveJob", "issueInvoice"]);

	await app.close();
	const renewed = await signIn(server.api, company.driver.email);
	server.requests.length = 0;
	app = await open(renewed);
	const writes = server.requests.filter(({ body }) => body?.jobId);
	expect(writes.map(({ body, route }) => body.step ?? route)).toEqual([
		"en_route",
		"on_scene",
		"POST /invoices",
	]);
	expect([app.waiting(), app.discarded()]).toEqual([[], []]);
});

test("a job that fails for ever says why, and holds up no other job", async () => {
	const [stuck, fine] = [await newJob(), await newJob()];
	network.failAlways("server-error", isTo(statusOf(stuck)));
	await app.move(stuck, "en_route");
	await app.move(stuck, "on_scene");
	await app.move(fine, "en_route");
	await pass(MINUTE);

	expect((await company.job(fine)).status).toBe("en_route");
	expect(app.waiting()).toEqual(["moveJob", "moveJob"]);
	expect(sentTo(statusOf(stuck)).map(({ body }) => body.step)).not.toContain("on_scene");
	expect(Object.values(app.getState().link.setbacks)).toMatchObject([
		{ reason: "The server could not finish that. Try again." },
	]);
});

test("the driver's work all lands after dispatch has advanced the job for them", async () => {
	const next = await newJob();
	await signal(false);
	await app.move(next, "en_route");
	await app.move(next, "on_scene");
	await app.takeConsent(next, company.consentForm);
	for (const step of ["towing", "delivered"]) await app.move(next, step);
	await app.invoice(next);
	await app.move(next, "completed");
	for (const step of ["en_route", "on_scene"])
		await company.dispatcher.ok(statusOf(next), { step });
	await signal(true);

	expect(await company.job(next)).toMatchObject({
		status: "completed",
		lockedForms: [{ kind: "consent" }],
		invoiceId: expect.any(String),
	});
	expect([app.waiting(), app.discarded()]).toEqual([[], []]);
});

describe("back-off", () => {
	beforeEach(async () => {
		network.failAlways("server-error", isTo("POST /invoices"));
		await app.invoice(job);
		await pass(30 * MINUTE);
	});

	test("grows, and is capped at 5 minutes", () => {
		const times = sentTo("POST /invoices").map(({ at }) => at);
		const waits = times.slice(1).map((time, index) => time - times[index]);
		expect(waits[0]).toBeLessThanOrEqual(1000);
		expect(waits.at(-1)).toBeGreaterThan(2 * MINUTE);
		expect(Math.max(...waits)).toBeLessThanOrEqual(5 * MINUTE);
	});

	test("is cut short on reconnect", async () => {
		await signal(false);
		server.requests.length = 0;
		await signal(true);
		expect(sentTo("POST /invoices")).not.toEqual([]);
	});

	test("is not stretched when the phone's clock is put back", async () => {
		jest.setSystemTime(Date.now() - 60 * MINUTE);
		server.requests.length = 0;
		await pass(5 * MINUTE);
		expect(sentTo("POST /invoices")).not.toEqual([]);
	});
});

test("a snapshot taken before a write, and arriving after it, does not undo it", async () => {
	const next = await newJob();
	const release = holdReply("GET /sync");
	app.refresh();
	await pass();
	await app.move(next, "en_route");
	const invoice = await app.invoice(job);
	await pass();
	expect(app.waiting()).toEqual([]);
	release();
	await pass();

	expect(app.records().jobs[next.id].status).toBe("en_route");
	expect(app.records().invoices[invoice.id].number).toBe("ST-0001");
});

test("a late reply does not put a reassigned job back on the run sheet", async () => {
	const next = await newJob();
	const release = holdReply(statusOf(next));
	await app.move(next, "en_route");
	await pass();
	await company.reassign(next);
	await pass();
	release();
	await pass();

	expect(app.waiting()).toEqual([]);
	expect(app.records().jobs[next.id].withdrawn).toBe(true);
});

test("the next person sees nothing of the last one's, whose writes go when they return", async () => {
	const other = await company.hire("driver", "Second Driver");
	const next = await newJob();
	const lateReply = holdReply(statusOf(next));
	await app.move(next, "en_route");
	await pass();
	await signal(false);
	await app.move(next, "on_scene");
	await app.close();

	await signal(true);
	const second = await open(other);
	lateReply();
	await pass();
	expect([second.records().jobs, second.waiting()]).toEqual([{}, []]);
	expect((await company.job(next)).status).toBe("en_route");

	await second.close();
	app = await open(company.driver);
	expect((await company.job(next)).status).toBe("on_scene");
	expect([app.waiting(), app.discarded()]).toEqual([[], []]);
});
