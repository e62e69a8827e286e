import { HOUR, MINUTE } from "@towing/core/values/time";
import { draftChanged } from "../../store/drafts";
import { beginFormFrom, submitDraft } from "../../store/forms";
import { discardedDismissed } from "../../store/queue";
import { saveWrite } from "../../store/saveWrite";
import { phone } from "../fakes/phone";
import { server } from "../fakes/server";
import { open, pass, signal } from "../support/account";
import { ALL_PASS, AN_X, isTo, sampleCompany, sentTo } from "../support/office";

const namesOf = entries => entries.map(({ name }) => name);

let company;
let job;
let app;
beforeEach(async () => {
	company = await sampleCompany();
	job = await company.jobAt("en_route");
	app = await open(company.driver);
});

async function arriveAndSignOffline(details) {
	await signal(false);
	await app.move(job, "on_scene");
	const consent = await app.takeConsent(job, company.consentForm, details);
	await pass();
	return consent;
}

test("a consent taken offline on a job that was cancelled is set aside, with its photo", async () => {
	const { photoUrls } = await arriveAndSignOffline({ photos: 1 });
	await company.cancel(job);
	await signal(true);

	expect(app.records().jobs[job.id]).toMatchObject({ status: "cancelled", lockedForms: [] });
	expect(app.discarded()).toMatchObject([
		{ label: "On scene", reason: "Dispatch cancelled this job." },
		{ label: "Consent to tow", input: { signature: AN_X } },
	]);
	expect(await company.setAside()).toMatchObject([{ payload: { signature: AN_X } }]);
	expect(await company.fileText(photoUrls[0])).toContain("HEIC sample");
	expect([await company.submissions(), app.waiting()]).toEqual([[], []]);
});

test("evidence cannot be dismissed until the server has it", async () => {
	await arriveAndSignOffline();
	await company.cancel(job);
	const mend = server.api.network.failAlways("server-error", isTo("POST /set-aside"));
	await signal(true);
	const dismissAll = () => app.dispatch(discardedDismissed(app.discarded().map(({ id }) => id)));
	dismissAll();
	await pass();
	app = await app.restart();
	expect(namesOf(app.discarded())).toEqual(["submitForm"]);

	mend();
	await pass(MINUTE);
	dismissAll();
	expect(app.discarded()).toEqual([]);
	expect(await company.setAside()).toHaveLength(1);
});

test("a signature made while the phone's clock is an hour fast is accepted", async () => {
	jest.setSystemTime(Date.now() + HOUR);
	await arriveAndSignOffline();
	// The server shares the fake clock, and its time was right all along.
	jest.setSystemTime(Date.now() - HOUR);
	await signal(true);

	const [consent] = await company.submissions();
	expect(Date.parse(consent.submittedAt)).toBeLessThanOrEqual(Date.now());
	expect([app.waiting(), app.discarded()]).toEqual([[], []]);
});

test("a deactivated driver's app hands over its evidence, and only then clears itself", async () => {
	const { photoUrls } = await arriveAndSignOffline({ photos: 1 });
	await company.manager.ok(`PATCH /members/${company.driver.userId}`, { active: false });
	const mend = server.api.network.failAlways("timeout", isTo("POST /set-aside"));
	await signal(true);
	app = await app.restart();
	expect(app.waiting()).toEqual(["setAside"]);
	expect(app.onDeactivated).not.toHaveBeenCalled();

	mend();
	await pass(MINUTE);
	expect(await company.setAside()).toMatchObject([{ payload: { signature: AN_X } }]);
	expect(await company.fileText(photoUrls[0])).toContain("HEIC sample");
	expect(app.onDeactivated).toHaveBeenCalledTimes(1);
	const kept = [...phone.files.keys()].filter(uri => uri.startsWith(phone.documentsUri));
	expect([...phone.values.keys(), ...kept]).toEqual([]);
});

describe.each(["cancel", "reassign"])("dispatch uses %s in mid-signature", takeAway => {
	let draftId;
	beforeEach(async () => {
		await app.move(job, "on_scene");
		draftId = await app.signedConsent(job, company.consentForm);
		await pass();
		await company[takeAway](job);
		await pass();
	});

	test("and the signature is set aside, even after a restart", async () => {
		app = await app.restart();
		await app.submit(draftId);
		await pass();
		expect(await company.setAside()).toMatchObject([{ payload: { id: draftId, signature: AN_X } }]);
		expect(await company.submissions()).toEqual([]);
	});

	test("and a double tap sets it aside once", async () => {
		const submit = () => app.dispatch(submitDraft(draftId));
		await Promise.all([submit(), submit()]);
		await pass();
		await submit();
		await pass();
		expect(await company.setAside()).toHaveLength(1);
	});

	test("and a crash just after Submit leaves no draft to submit again", async () => {
		await app.dispatch(submitDraft(draftId));
		app = await app.restart();
		expect(app.draft(draftId)).toBeUndefined();
		expect(await company.setAside()).toHaveLength(1);
	});
});

test("what depends on a refused write is dropped with it, and nothing else", async () => {
	const spare = await company.manager.ok("POST /trucks", { plate: "LIFT 7", type: "flatbed" });
	await pass();
	await signal(false);
	const id = app.begin({ truckId: spare.id, purpose: "pre_trip" }, company.inspectionForm);
	app.dispatch(draftChanged({ id, answers: ALL_PASS, odometer: "120", signature: AN_X }));
	await app.submit(id);
	const shift = await app.dispatch(saveWrite("startShift", { inspectionId: id }));
	await app.move(job, "on_scene");
	await app.dispatch(saveWrite("endShift", { shiftId: shift.id }));
	await company.manager.ok(`PATCH /trucks/${spare.id}`, { active: false });
	await signal(true);

	expect(app.discarded()).toMatchObject([
		{ name: "startShift", reason: "This truck is out of service." },
		{ name: "endShift", reason: "It depended on “Start shift”, which was refused." },
	]);
	expect(sentTo(`POST /shifts/${shift.id}/end`)).toEqual([]);
	expect((await company.job(job)).status).toBe("on_scene");
	expect(await company.inspections()).toHaveLength(1);
});

describe("a photo that is truly gone", () => {
	let consent;
	beforeEach(async () => {
		consent = await arriveAndSignOffline({ photos: 2 });
		const hash = consent.photoUrls[0].split("/").at(-1);
		phone.files.delete([...phone.files.keys()].find(uri => uri.endsWith(hash)));
		await signal(true);
	});

	test("is reported, and its form is set aside and not synced as if complete", async () => {
		expect(app.discarded()).toMatchObject([{ reason: expect.stringMatching(/photos is missing/) }]);
		expect(phone.toasts.at(-1)).toMatch(/photos is missing/);
		expect(await company.submissions()).toEqual([]);
		expect(await company.setAside()).toHaveLength(1);
		expect(await company.fileText(consent.photoUrls[1])).toContain("HEIC sample 2");
	});

	test("leaves answers to start again from, but not the signature", () => {
		const again = app.draft(app.dispatch(beginFormFrom(app.discarded()[0].input)));
		expect(again.answers).toMatchObject({ agreed: true });
		expect(again.signature).toBeUndefined();
	});
});

test("two jobs signed offline each keep their own signature", async () => {
	const second = await company.jobAt("on_scene");
	await pass();
	await signal(false);
	const drafts = [
		await app.signedConsent(job, company.consentForm, { signerName: "First Signer" }),
		await app.signedConsent(second, company.consentForm, { signerName: "Second Signer" }),
	];
	for (const id of drafts.reverse()) await app.submit(id);
	await signal(true);

	const signed = await company.submissions();
	const signerOf = Object.fromEntries(signed.map(({ jobId, signerName }) => [jobId, signerName]));
	expect(signerOf).toEqual({ [job.id]: "First Signer", [second.id]: "Second Signer" });
	for (const { pdfUrl, signerName } of signed) {
		expect(await company.fileText(pdfUrl)).toContain(signerName);
	}
});
