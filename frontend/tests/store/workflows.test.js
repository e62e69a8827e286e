import { unmetNeed, versionForNeed } from "@towing/core/workflows/gates";
import { KEYS_FORM, step, stepsAround } from "../../../core/tests/support/workflows";
import { open, pass, signal } from "../support/account";
import { sampleCompany } from "../support/office";

const NEW_QUESTION = { key: "count", label: "How many keys", type: "number", required: true };

test("a job finishes though its forms and workflow change while the driver is offline", async () => {
	const company = await sampleCompany();
	const { manager, publish } = company;
	const keys = await publish(KEYS_FORM);
	const receipt = await publish({ ...KEYS_FORM, title: "Sample receipt" });
	const steps = stepsAround(
		step("keys", "on_scene", keys.templateId),
		step("towing", "towing"),
		step("delivered", "delivered", receipt.templateId),
	);
	await manager.ok("PUT /workflows/tow", { steps });
	const job = await company.jobAt("on_scene");
	let app = await open(company.driver);

	await signal(false);
	await app.move(job, "keys");
	const begun = await app.signedConsent(job, keys);
	await pass();

	const stricter = { ...KEYS_FORM, fields: [...KEYS_FORM.fields, NEW_QUESTION] };
	await manager.ok(`PUT /templates/${keys.templateId}/draft`, stricter);
	await manager.ok(`POST /templates/${keys.templateId}/publish`);
	await manager.ok("PUT /workflows/tow", { steps: stepsAround(step("survey", "on_scene")) });
	for (const { templateId } of [keys, receipt]) {
		await manager.ok(`PATCH /templates/${templateId}`, { archived: true });
	}

	app = await app.restart();
	await app.submit(begun);
	await app.takeConsent(job, company.consentForm);
	await app.move(job, "towing");
	await signal(true);

	// The phone now knows that the receipt is archived, and this job still opens it.
	await app.move(job, "delivered");
	const version = versionForNeed(app.records(), unmetNeed(app.records().jobs[job.id]));
	expect(version.title).toBe("Sample receipt");
	await app.takeConsent(job, receipt);
	await app.invoice(job);
	await app.move(job, "completed");
	await pass();

	expect([app.waiting(), app.discarded()]).toEqual([[], []]);
	expect(await company.job(job)).toMatchObject({ status: "completed", steps });
	expect(await company.submissions()).toContainEqual(
		expect.objectContaining({ ...keys, fields: KEYS_FORM.fields }),
	);
});
