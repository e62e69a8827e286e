import { withType } from "@towing/core/forms/editing";
import { consentStarter } from "@towing/core/starters/consent";
import { answerChanged } from "../../store/drafts";
import { rehearseForm, reviseRehearsedForm } from "../../store/formRehearsal";
import { openRehearsal } from "../../store/rehearsal";
import { beginFormFrom } from "../../store/forms";
import { addPhoto } from "../../store/photos";
import { phone } from "../fakes/phone";
import { open, pass } from "../support/account";
import { ALL_PASS, sampleCompany } from "../support/office";

let company;
let job;
let app;
beforeEach(async () => {
	company = await sampleCompany();
	job = await company.jobAt("on_scene");
	app = await open(company.driver);
});

async function dieBehindCamera(draftId, key, place) {
	phone.nextPick = "never-returns";
	app.dispatch(addPhoto(draftId, key, place));
	// No timer fires, because Android stops an app's timers behind the camera.
	while (phone.nextPick === "never-returns") await Promise.resolve();
	app = await app.restart();
}

test("five answers are back after the app dies behind the camera, and the photo lands on the sixth", async () => {
	const id = app.begin({ truckId: company.truck.id, purpose: "pre_trip" }, company.inspectionForm);
	const keys = Object.keys(ALL_PASS);
	const five = keys.slice(0, 5).map(key => [key, { result: "pass" }]);
	for (const [key, answer] of five) app.answer(id, key, answer);
	await dieBehindCamera(id, keys[5]);

	expect(app.draft(id).answers).toEqual({
		...Object.fromEntries(five),
		[keys[5]]: { photos: [expect.stringMatching(/^\/media\//)] },
	});
});

test("a photo recovered from the library lands in its slot, marked, and a redo keeps the mark", async () => {
	const id = app.begin({ jobId: job.id }, company.consentForm);
	phone.cameraAllowed = false;
	await dieBehindCamera(id, "photos", { index: 2 });

	const { answers, libraryPhotos } = app.draft(id);
	expect(answers.photos).toEqual([null, null, expect.stringMatching(/^\/media\//)]);
	expect(libraryPhotos).toEqual([answers.photos[2]]);
	const redone = app.dispatch(beginFormFrom(app.draft(id)));
	expect(app.draft(redone)).toMatchObject({ answers, libraryPhotos });
});

test("two photos asked for in quick succession each land in their own slot", async () => {
	const id = app.begin({ jobId: job.id }, company.consentForm);
	await Promise.all([0, 2].map(index => app.dispatch(addPhoto(id, "photos", { index }))));
	expect(app.draft(id).answers.photos).toEqual([expect.any(String), null, expect.any(String)]);
});

test("a previewed field that changes type loses its answer, and the others keep theirs", async () => {
	const { dispatch, getState } = (await open(company.manager)).dispatch(openRehearsal());
	const { draftId: id } = dispatch(rehearseForm(consentStarter)).params;
	for (const key of ["keys", "agreed"]) dispatch(answerChanged({ id, key, answer: true }));
	dispatch(
		reviseRehearsedForm({
			...consentStarter,
			fields: withType(consentStarter.fields, "keys", "photo"),
		}),
	);
	expect(getState().drafts.byId[id].answers).toEqual({ agreed: true });
});

test("a recovered photo never lands on another job's form, whose own photo had failed", async () => {
	const second = await company.jobAt("on_scene");
	await pass();
	const [earlier, later] = [job, second].map(({ id }) =>
		app.begin({ jobId: id }, company.consentForm),
	);
	phone.nextPick = "unreadable";
	await expect(app.dispatch(addPhoto(earlier, "photos"))).rejects.toThrow("could not be read");
	await dieBehindCamera(later, "photos");

	expect(app.draft(earlier).answers).toEqual({});
	expect(app.draft(later).answers.photos).toHaveLength(1);
});

test("backing out of the camera changes no answer, and keeps the ink", async () => {
	const id = await app.signedConsent(job, company.consentForm);
	const { answers, signature } = app.draft(id);
	phone.nextPick = "cancel";
	await app.dispatch(addPhoto(id, "photos"));
	expect(app.draft(id)).toMatchObject({ answers, signature });
});

test("changing an answer wipes the ink that was drawn under the old one", async () => {
	const id = await app.signedConsent(job, company.consentForm);
	app.answer(id, "keys", true);
	await expect(app.submit(id)).rejects.toThrow("Signature required");
});

test("a draft begun on v1 finishes on v1, and its PDF has v1's wording", async () => {
	const id = await app.signedConsent(job, company.consentForm);
	const { templateId } = company.consentForm;
	const fields = [
		...consentStarter.fields.map(field =>
			field.key === "terms" ? { ...field, text: "Reworded terms." } : field,
		),
		{ key: "licence", label: "Licence number", type: "text", required: true },
	];
	await company.manager.ok(`PUT /templates/${templateId}/draft`, { ...consentStarter, fields });
	await company.manager.ok(`POST /templates/${templateId}/publish`);
	await pass();
	app = await app.restart();
	expect(app.begin({ jobId: job.id }, { templateId, templateVersion: 2 })).toBe(id);
	await app.submit(id);
	await pass();

	const [consent] = await company.submissions();
	const pdf = await company.fileText(consent.pdfUrl);
	expect(consent.templateVersion).toBe(1);
	expect(pdf).toContain("I allow Sample Towing to tow");
	expect(pdf).not.toMatch(/Reworded terms|Licence number/);
});
