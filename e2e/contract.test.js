// The same scenarios run against the real server and the in-memory API, so they cannot drift apart.
import assert from "node:assert/strict";
import { createHash, randomUUID } from "node:crypto";
import { once } from "node:events";
import { after, afterEach, before, beforeEach, describe, test } from "node:test";
import { io } from "socket.io-client";
import { startTestServer } from "../backend/tests/support/testServer.js";
import { CODE_TRIES } from "../core/company/signIn.js";
import { SERVER_TIME_HEADER } from "../core/records/protocol.js";
import {
	ALL_PASS,
	AN_X,
	A_TOW,
	TWO_LINES,
	callerOf,
	readyCompany,
	signIn,
} from "../core/tests/support/company.js";
import { createMemoryApi } from "../frontend/standIns/memoryApi.js";

const A_PDF = Buffer.from("%PDF-1.4\nSample document\n%%EOF\n");
const A_JPEG = Buffer.from("ffd8ffe000104a46494600010100000100010000ffd9", "hex");
const BAD_BRAKES = { ...ALL_PASS, service_brakes: { result: "fail", note: "Soft pedal" } };

const urlOf = bytes => `/media/${createHash("sha256").update(bytes).digest("hex")}`;
const upload = (who, bytes) => who.send("POST /media", undefined, { file: { bytes } });
const invoiceFor = job => ({ jobId: job.id, lines: TWO_LINES, paymentMethod: "cash" });
const idsOf = list => list.map(({ id }) => id);

async function assertRefused(sending, expected) {
	const { status, body } = await sending;
	assert.equal(`${status} ${body.error?.code}`, expected);
	return body.error;
}

async function startRealServer() {
	const server = await startTestServer();
	const connect = token => io(server.url, { transports: ["websocket"], auth: { token } });
	return { ...server, events: { connect } };
}

/** A value with each leaf replaced by its type, and each list by the shapes that it holds. */
function shapeOf(value) {
	if (Array.isArray(value)) return new Set(value.map(shapeOf));
	if (value === null || typeof value !== "object") return value === null ? null : typeof value;
	return Object.fromEntries(Object.entries(value).map(([key, part]) => [key, shapeOf(part)]));
}

let realServer;
before(async () => (realServer = await startRealServer()));
after(() => realServer.close());

test("both give each role records of the same shapes", async () => {
	async function readEverything(api) {
		const company = await readyCompany(api);
		const { driver, dispatcher, manager } = company;
		await company.startShift();
		const inspect = changes => driver.ok("POST /inspections", company.inspectionBody(changes));
		const { id: failedId, defectIds } = await inspect({ answers: BAD_BRAKES });
		const repair = { outcome: "repaired", signature: AN_X };
		await manager.ok(`POST /defects/${defectIds[0]}/resolve`, repair);
		await inspect({ answers: BAD_BRAKES, reviewedDefectIds: defectIds });
		const job = await company.jobAt("on_scene");
		const consent = await driver.ok("POST /form-submissions", company.consentBody(job.id));
		const invoice = await driver.ok("POST /invoices", invoiceFor(job));
		const aside = await driver.ok("POST /set-aside", { kind: "invoice", payload: {} });
		const paths = ["/sync", "/health", "/jobs", "/documents", `/jobs/${job.id}`];
		paths.push(`/form-submissions/${consent.id}`, `/invoices/${invoice.id}`);
		paths.push(`/inspections/${failedId}/follow-ups`);
		const bodies = [job, consent, invoice, aside, await manager.ok(`GET /set-aside/${aside.id}`)];
		for (const who of [driver, dispatcher, manager]) {
			for (const path of paths) bodies.push(await who.ok(`GET ${path}`));
		}
		return bodies.map(shapeOf);
	}
	assert.deepEqual(await readEverything(createMemoryApi()), await readEverything(realServer));
});

describe("the real server", () => contract(() => realServer));
describe("the in-memory API", () => contract(createMemoryApi));

function contract(getApi) {
	let api, company, driver, dispatcher, manager;
	const sockets = [];

	beforeEach(async () => {
		api = getApi();
		company = await readyCompany(api);
		({ driver, dispatcher, manager } = company);
	});
	afterEach(() => sockets.splice(0).forEach(socket => socket.disconnect()));

	function connect(token) {
		sockets.push(api.events.connect(token));
		return sockets.at(-1);
	}

	test("a code signs a member in once, until they sign out", async () => {
		const { email } = driver;
		const anyone = callerOf(api);
		const { status, headers } = await anyone.send("POST /auth/code", { email });
		assert.equal(status, 204);
		assert.ok(Date.parse(headers[SERVER_TIME_HEADER]));

		const entry = { email, code: api.lastCodeFor(email) };
		const signedIn = callerOf(api, await anyone.ok("POST /auth/verify", entry));
		assert.equal(signedIn.userId, driver.userId);
		await assertRefused(anyone.send("POST /auth/verify", entry), "422 wrong_code");
		await signedIn.ok("POST /auth/sign-out");
		await assertRefused(signedIn.send("GET /sync"), "401 not_signed_in");
	});

	test("a guessed code dies, and a stranger is told to ask for an invite", async () => {
		const anyone = callerOf(api);
		const email = `${randomUUID()}@sample.example`;
		const enter = code => anyone.send("POST /auth/verify", { email, code });
		await anyone.ok("POST /auth/code", { email });
		const { message } = await assertRefused(enter(api.lastCodeFor(email)), "403 no_membership");
		assert.equal(message, "Ask your company admin for an invite.");
		for (let tries = 0; tries < CODE_TRIES; tries++) await enter("wrong");
		await assertRefused(enter(api.lastCodeFor(email)), "422 wrong_code");
	});

	test("a member of two companies chooses one, and sees nothing of the other", async () => {
		const job = await company.jobAt("assigned");
		const other = await readyCompany(api, { name: "Another Sample" });
		const { email, displayName } = driver;
		await other.manager.ok("POST /members", { email, displayName, role: "manager" });
		await assert.rejects(signIn(api, email), /choose_company.*Another Sample.*Sample Towing/);

		const entry = { email, code: api.lastCodeFor(email), companyId: other.manager.companyId };
		const elsewhere = callerOf(api, await callerOf(api).ok("POST /auth/verify", entry));
		await assertRefused(elsewhere.send(`GET /jobs/${job.id}`), "404 not_found");
	});

	test("/sync gives a driver only their own jobs and details", async () => {
		const mine = await company.jobAt("assigned");
		const theirs = await company.jobAt("assigned", { who: await company.hire("driver") });
		const { membership, records, utcOffsets } = await driver.ok("GET /sync");
		assert.deepEqual(records.jobs, [mine]);
		assert.deepEqual(records.members, [membership]);
		assert.deepEqual([records.templates.length, records.templateVersions.length], [0, 2]);
		assert.deepEqual(new Set(utcOffsets.map(({ minutes }) => minutes)), new Set([-480, -420]));
		assert.deepEqual(await driver.ok("GET /jobs"), { items: [mine], next: null });
		assert.deepEqual((await dispatcher.ok("GET /jobs?runDate=2020-01-01")).items, []);
		await assertRefused(driver.send(`GET /jobs/${theirs.id}`), "404 not_found");
	});

	test("a job runs from the inspection to completion, through both gates", async () => {
		await company.startShift();
		const job = await company.jobAt("on_scene");
		const move = step => driver.send(`PATCH /jobs/${job.id}/status`, { step });
		await assertRefused(move("delivered"), "409 step_out_of_order");
		await assertRefused(move("towing"), "409 consent_needed");
		const consent = await driver.send("POST /form-submissions", company.consentBody(job.id));
		assert.deepEqual([consent.status, consent.body.locked], [201, true]);
		await move("towing");
		await move("delivered");
		await assertRefused(move("completed"), "409 invoice_needed");
		const { number, total } = await driver.ok("POST /invoices", invoiceFor(job));
		assert.deepEqual([job.number, number, total], ["1001", "ST-0001", 126.5]);
		const { status, body } = await move("completed");
		assert.deepEqual([status, body.status], [200, "completed"]);
	});

	test("each refusal has its status and code", async () => {
		const [moved, cancelled] = [await company.jobAt("on_scene"), await company.jobAt("on_scene")];
		await dispatcher.ok(`POST /jobs/${moved.id}/assign`, { driverId: manager.userId });
		const cancellation = { status: "cancelled", reason: "Customer left" };
		await dispatcher.ok(`PATCH /jobs/${cancelled.id}/status`, cancellation);

		await assertRefused(callerOf(api).send("GET /jobs"), "401 not_signed_in");
		await assertRefused(driver.send("POST /jobs", {}), "403 wrong_role");
		await assertRefused(driver.send("GET /nowhere"), "404 not_found");
		await assertRefused(driver.send("POST /invoices", invoiceFor(moved)), "409 job_reassigned");
		await assertRefused(driver.send("POST /invoices", invoiceFor(cancelled)), "409 job_cancelled");
		const huge = { kind: "invoice", payload: "x".repeat(3_000_000) };
		await assertRefused(driver.send("POST /set-aside", huge), "413 too_large");
		const blank = manager.send("POST /trucks", { plate: " ", type: "heavy" });
		const { fields } = await assertRefused(blank, "422 invalid");
		assert.deepEqual(fields, { plate: "Enter the plate." });
	});

	test("a repeat gets the first success, and neither it nor a refusal takes a number", async () => {
		const job = await company.jobAt("on_scene");
		const keyed = { headers: { "Idempotency-Key": randomUUID() } };
		const issue = changes =>
			driver.send("POST /invoices", { ...invoiceFor(job), ...changes }, keyed);
		const [first, second] = await Promise.all([issue(), issue()]);
		assert.deepEqual([second.status, second.body], [201, first.body]);
		await assertRefused(issue({ paymentMethod: "account" }), "422 key_reused");
		await assertRefused(driver.send("POST /invoices", invoiceFor(job)), "409 invoice_exists");

		const reissue = { ...invoiceFor(job), id: randomUUID(), replacesId: first.body.id };
		assert.equal((await driver.ok("POST /invoices", reissue)).number, "ST-0002");
		assert.equal((await driver.ok("POST /invoices", reissue)).number, "ST-0002");
	});

	test("Prefer: changes answers with every record that a write changed", async () => {
		const job = await company.jobAt("on_scene");
		const headers = { Prefer: "changes" };
		const { changes } = await driver.ok("POST /invoices", invoiceFor(job), { headers });
		const invoiceId = changes.invoices[0].id;
		assert.deepEqual(changes.jobs, [{ ...job, invoiceId, revision: job.revision + 1 }]);
	});

	test("a file is uploaded before the record that names it, and a PDF attaches once", async () => {
		const job = await company.jobAt("on_scene");
		const body = company.consentBody(job.id, {
			answers: { agreed: true, photos: [urlOf(A_JPEG)] },
		});
		await assertRefused(driver.send("POST /form-submissions", body), "422 file_missing");
		await assertRefused(upload(driver, Buffer.from("Sample text")), "422 invalid");
		assert.deepEqual((await upload(driver, A_JPEG)).body, { url: urlOf(A_JPEG) });
		const { id } = await driver.ok("POST /form-submissions", body);

		const attach = bytes => driver.send(`PUT /documents/${id}/pdf`, { url: urlOf(bytes) });
		await assertRefused(attach(A_JPEG), "422 invalid");
		await upload(driver, A_PDF);
		await attach(A_PDF);
		assert.equal((await attach(A_JPEG)).status, 200);
		const [{ pdfUrl }] = (await dispatcher.ok(`GET /documents?jobId=${job.id}`)).items;
		const { headers, body: bytes } = await dispatcher.send(`GET ${pdfUrl}`);
		assert.deepEqual([headers["content-type"], Buffer.from(bytes)], ["application/pdf", A_PDF]);
	});

	test("a deactivated driver can only hand over evidence, which only managers see", async () => {
		const job = await company.jobAt("on_scene");
		const { facts } = await driver.ok("POST /form-submissions", company.consentBody(job.id));
		await manager.ok(`PATCH /members/${driver.userId}`, { active: false });
		const payload = company.consentBody(job.id, { facts, at: job.createdAt });
		await assertRefused(driver.send("POST /form-submissions", payload), "401 deactivated");
		await assertRefused(driver.send("GET /sync"), "401 deactivated");
		assert.equal((await upload(driver, A_JPEG)).status, 201);
		const { id } = await driver.ok("POST /set-aside", { kind: "submission", payload });

		assert.deepEqual(idsOf((await manager.ok("GET /documents?setAside=true")).items), [id]);
		assert.deepEqual((await dispatcher.ok("GET /documents?setAside=true")).items, []);
		const { document } = await manager.ok(`GET /set-aside/${id}`);
		assert.equal(document.record.title, "Consent to tow");
		await assertRefused(dispatcher.send(`GET /set-aside/${id}`), "403 wrong_role");
	});

	test("each role hears only its own events", async () => {
		const relief = await company.hire("driver");
		const outsiders = await readyCompany(api);
		const heard = {};
		const endings = [];
		const people = { driver, relief, dispatcher, manager, outsider: outsiders.manager };
		for (const [person, { token }] of Object.entries(people)) {
			const socket = connect(token);
			heard[person] = [];
			for (const name of ["job.updated", "job.assigned", "job.withdrawn", "inspection.failed"]) {
				socket.on(name, () => heard[person].push(name));
			}
			// Events arrive in order, so a last one for everybody shows that no more are coming.
			const isLast = ({ companies }) => companies;
			endings.push(new Promise(end => socket.on("records.changed", sent => isLast(sent) && end())));
			await once(socket, "connect");
		}

		const { id } = await dispatcher.ok("POST /jobs", A_TOW);
		await dispatcher.ok(`POST /jobs/${id}/assign`, { driverId: driver.userId });
		await dispatcher.ok(`POST /jobs/${id}/assign`, { driverId: relief.userId });
		await driver.ok("POST /inspections", company.inspectionBody({ answers: BAD_BRAKES }));
		for (const who of [manager, outsiders.manager]) await who.ok("PATCH /company", { phone: "1" });
		await Promise.all(endings);

		const updates = Array(3).fill("job.updated");
		assert.deepEqual(heard, {
			driver: ["job.updated", "job.assigned", "job.withdrawn"],
			relief: ["job.updated", "job.assigned"],
			dispatcher: updates,
			manager: [...updates, "inspection.failed"],
			outsider: [],
		});
	});

	test("a socket needs a sign-in, and is closed when its member is deactivated", async () => {
		const [{ data }] = await once(connect("not a token"), "connect_error");
		assert.equal(data.code, "not_signed_in");

		const socket = connect(driver.token);
		await once(socket, "connect");
		const endings = Promise.all([once(socket, "access.changed"), once(socket, "disconnect")]);
		await manager.ok(`PATCH /members/${driver.userId}`, { active: false });
		const [[member], [reason]] = await endings;
		assert.deepEqual([member.active, reason], [false, "io server disconnect"]);
		assert.equal((await once(socket.connect(), "connect_error"))[0].data.code, "deactivated");
	});
}

describe("the in-memory API's switches", () => {
	let api, manager;
	const addTruck = () => manager.send("POST /trucks", { plate: "HEAVY 1", type: "heavy" });
	const truckCount = async () => (await manager.ok("GET /sync")).records.trucks.length;

	beforeEach(async () => {
		api = createMemoryApi();
		({ manager } = await readyCompany(api));
	});

	test("queued failures come in order, and only a lost reply leaves its work behind", async () => {
		for (const how of ["server-error", "timeout", "wifi-login", "lost-reply"]) {
			api.network.failNext(how, ({ path }) => path === "/trucks");
		}
		await assertRefused(addTruck(), "500 server_fault");
		await assert.rejects(addTruck(), /timed out/);
		const { status, headers, body } = await addTruck();
		assert.deepEqual([status, headers[SERVER_TIME_HEADER]], [200, undefined]);
		assert.match(body, /^<!doctype html>/);
		assert.equal(await truckCount(), 1);
		await assert.rejects(addTruck(), /lost/);
		assert.equal(await truckCount(), 2);
	});

	test("a lasting failure lasts until it is ended", async () => {
		const end = api.network.failAlways("server-error");
		await assertRefused(addTruck(), "500 server_fault");
		await assertRefused(addTruck(), "500 server_fault");
		end();
		assert.equal((await addTruck()).status, 201);
	});

	test("offline, nothing arrives and the socket drops; it returns by itself", async () => {
		const socket = api.events.connect(manager.token);
		await once(socket, "connect");
		const arrived = api.requests.length;
		api.network.offline = true;
		await once(socket, "disconnect");
		await assert.rejects(addTruck(), /Network/);
		assert.deepEqual([api.requests.length, socket.connected], [arrived, false]);
		api.network.offline = false;
		await once(socket, "connect");
		assert.equal((await addTruck()).status, 201);
	});

	test("latency holds a request back", async ({ mock }) => {
		mock.timers.enable({ apis: ["setTimeout"] });
		api.network.latency = 3000;
		const arrived = api.requests.length;
		const sending = addTruck();
		mock.timers.tick(2999);
		await new Promise(setImmediate);
		assert.equal(api.requests.length, arrived);
		mock.timers.tick(1);
		assert.equal((await sending).status, 201);
	});

	test("an expired sign-in is refused, and a new one works", async () => {
		api.expireSignIns();
		await assertRefused(addTruck(), "401 not_signed_in");
		manager = await signIn(api, manager.email);
		assert.equal((await addTruck()).status, 201);
	});
});
