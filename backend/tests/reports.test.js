import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY } from "@towing/core/values/time";
import { AN_X, callerOf, readyCompany } from "../../core/tests/support/company.js";
import { A_REPAIR, BAD_BRAKES, aPdf, upload } from "./support/samples.js";
import { assertRefused, idsOf, laterBy, serverForFile } from "./support/scenario.js";

const api = serverForFile();

const signedBy = signerName => ({ signature: { ...AN_X, signerName } });

/** The first driver fails the brakes, the manager certifies, and a second driver reviews. */
async function wholeChain(company) {
	const { driver, manager, inspectionBody } = company;
	const second = await company.hire("driver");
	const body = inspectionBody({ ...BAD_BRAKES, ...signedBy("First Driver") });
	const failed = await driver.ok("POST /inspections", body);
	const { repair } = await manager.ok(`POST /defects/${failed.defectIds[0]}/resolve`, {
		...A_REPAIR,
		...signedBy("Sample Manager"),
	});
	const reviewed = { reviewedDefectIds: failed.defectIds, ...signedBy("Second Driver") };
	const review = await second.ok("POST /inspections", inspectionBody(reviewed));
	return { second, failed, repair, review };
}

test("follow-ups go to whoever may see the report, and onto its web copy", async () => {
	const company = await readyCompany(api);
	const { driver, dispatcher, manager } = company;
	const { second, failed, review } = await wholeChain(company);
	const route = `GET /inspections/${failed.id}/follow-ups`;
	for (const who of [driver, dispatcher, manager]) {
		const [{ certificate, review: last }] = (await who.ok(route)).items;
		assert.deepEqual(
			[certificate.signature.signerName, last.signature.signerName],
			["Sample Manager", "Second Driver"],
		);
	}
	assertRefused(await second.send(route), 404, "not_found");
	assert.deepEqual(await second.ok(`GET /inspections/${review.id}/follow-ups`), { items: [] });
	assert.deepEqual(await driver.ok(`GET /inspections/${failed.id}`), failed);

	const copy = await callerOf(api).ok(`GET /copy/${failed.copyToken}`);
	const [, added] = copy.split("Added after this report was signed");
	assert.match(added, /First Driver.*Sample Manager.*Second Driver/s);
	assert.equal(added.match(/aria-label="Signature"/g).length, 3);
});

test("a running shift keeps its report, and the repairs since, past midnight", async t => {
	const company = await readyCompany(api);
	const [onShift, bystander] = [await company.hire("driver"), await company.hire("driver")];
	const { inspectionId } = await company.startShift(onShift);
	const url = await upload(onShift, aPdf());
	await onShift.ok(`PUT /documents/${inspectionId}/pdf`, { url });
	const { second, failed, repair } = await wholeChain(company);
	async function keptBy(who) {
		const { inspections, defects, repairs } = (await who.ok("GET /sync")).records;
		return [inspections.map(({ pdfUrl }) => pdfUrl), idsOf(defects), idsOf(repairs)];
	}
	assert.deepEqual(await keptBy(second), [[null], failed.defectIds, [repair.id]]);
	assert.deepEqual(await keptBy(bystander), [[], [], []]);
	laterBy(t, 3 * DAY);
	assert.deepEqual(await keptBy(onShift), [[url], failed.defectIds, [repair.id]]);
});
