import { MINUTE } from "@towing/core/values/time";
import { askForCode, createDeviceStore, enterCode, loadDevice } from "../../store/device";
import { draftChanged } from "../../store/drafts";
import { phone } from "../fakes/phone";
import { SERVER_URL, server } from "../fakes/server";
import { open, pass, signal } from "../support/account";
import { AN_X, sampleCompany, sentTo } from "../support/office";

let company;
beforeEach(async () => {
	company = await sampleCompany();
});

test("50 offline jobs with photos and signatures survive a restart under Android's limits", async () => {
	const jobs = [];
	for (let count = 0; count < 50; count++) jobs.push(await company.jobAt("on_scene"));
	let app = await open(company.driver);
	await signal(false);
	// Long enough that the queue passes the 2 MB that Android can read back.
	const scrawl = Array.from({ length: 2400 }, (_, n) => [
		20.5 + (n % 250),
		20.5 + (n % 100),
		n * 16,
	]);
	for (const job of jobs) {
		const id = await app.signedConsent(job, company.consentForm, { photos: 1 });
		app.dispatch(draftChanged({ id, signature: { ...AN_X, strokes: [scrawl] } }));
		await app.submit(id);
	}
	const queued = app.getState().queue.writes;
	expect(JSON.stringify(queued).length).toBeGreaterThan(2 * 1024 * 1024);

	app = await app.restart();
	expect(JSON.stringify(app.getState().queue.writes.slice(0, 50))).toBe(JSON.stringify(queued));
	for (const { files } of queued) {
		expect([...phone.files.keys()].join()).toContain(files[0].split("/").at(-1));
	}
});

describe("stored work", () => {
	let stored;
	let draftId;
	const queueKey = () => [...phone.values.keys()].find(key => key.endsWith("-queue"));

	beforeEach(async () => {
		const job = await company.jobAt("on_scene");
		const app = await open(company.driver);
		await signal(false);
		await app.invoice(job);
		draftId = await app.signedConsent(job, company.consentForm, { photos: 1 });
		await pass();
		await app.kill();
		stored = { values: new Map(phone.values), files: new Map(phone.files) };
	});

	function expectItAll(app) {
		expect(app.waiting()).toEqual(["issueInvoice"]);
		expect(app.draft(draftId)).toMatchObject({ signature: AN_X });
		expect(phone.files).toEqual(stored.files);
	}

	async function expectRefusalToOpen(message) {
		const before = new Map(phone.values);
		await expect(open(company.driver)).rejects.toThrow(message);
		await pass(MINUTE);
		expect([phone.values, phone.files]).toEqual([before, stored.files]);
	}

	test("is whole after a load that takes 6 s", async () => {
		phone.readDelay = 6000;
		const opening = open(company.driver);
		await pass(5999);
		expect(phone.values).toEqual(stored.values);
		await pass(1);
		expectItAll(await opening);
	});

	test.each(["queue", "drafts", "cache"])("is untouched when the %s cannot be read", async name => {
		phone.unreadable = new RegExp(name);
		await expectRefusalToOpen("disk I/O error");
		phone.unreadable = undefined;
		expectItAll(await open(company.driver));
	});

	test("is untouched when it cannot be migrated", async () => {
		const fromTheFuture = {
			...JSON.parse(phone.values.get(queueKey())),
			_persist: { version: 99 },
		};
		phone.values.set(queueKey(), JSON.stringify(fromTheFuture));
		const logged = jest.spyOn(console, "error").mockImplementation(() => undefined);
		await expectRefusalToOpen("newer version");
		logged.mockRestore();
		phone.values = new Map(stored.values);
		expectItAll(await open(company.driver));
	});

	test("is untouched when it is corrupt", async () => {
		phone.values.set(queueKey(), '{"writes":[{');
		await expectRefusalToOpen("JSON");
	});
});

describe("a full disk", () => {
	let app;
	let job;
	beforeEach(async () => {
		job = await company.jobAt("on_scene");
		app = await open(company.driver);
	});

	test("fails Submit, sends nothing, and keeps the draft", async () => {
		const id = await app.signedConsent(job, company.consentForm);
		await pass();
		phone.diskFull = true;
		await expect(app.submit(id)).rejects.toThrow(/^Not saved/);
		await pass();
		expect([app.waiting(), sentTo("POST /form-submissions")]).toEqual([[], []]);

		phone.diskFull = false;
		app = await app.restart();
		await app.submit(id);
		await pass();
		expect(await company.submissions()).toHaveLength(1);
	});

	test("shows on the draft, which is stored unprompted once there is space", async () => {
		const id = app.begin({ jobId: job.id }, company.consentForm);
		await pass();
		phone.diskFull = true;
		app.answer(id, "keys", true);
		await pass();
		expect(app.getState().link.drafts).toBe("failed");

		phone.diskFull = false;
		await pass(MINUTE);
		expect(app.getState().link.drafts).toBe("saved");
		expect((await app.restart()).draft(id).answers).toEqual({ keys: true });
	});

	test("does not waste a sign-in code", async () => {
		const { email } = company.driver;
		const device = createDeviceStore();
		await device.dispatch(loadDevice());
		await askForCode(SERVER_URL, { email });
		phone.diskFull = true;
		await device.dispatch(enterCode(SERVER_URL, { email, code: server.api.lastCodeFor(email) }));
		expect(device.getState().signIn).toMatchObject({ email });
	});
});
