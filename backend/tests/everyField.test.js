import assert from "node:assert/strict";
import { test } from "node:test";
import { AN_X, callerOf, readyCompany } from "../../core/tests/support/company.js";
import { EVERY_FIELD_FORM, answersToEveryField } from "../../core/tests/support/everyField.js";
import { aCopyToken, aPng, upload } from "./support/samples.js";
import { atOnce, serverForFile } from "./support/scenario.js";

const api = serverForFile();

test("a form with every type of field is stored as sent, and its web copy shows it", async () => {
	const { driver, dispatcher, publish, jobAt, consentBody } = await readyCompany(api);
	const job = await jobAt("on_scene");
	const pictures = Array.from({ length: 4 }, aPng);
	const urls = await atOnce(4, index => upload(driver, pictures[index]));
	const answers = answersToEveryField(urls, { ...AN_X, signerName: "Sample Witness" });
	const copyToken = aCopyToken();
	const { id } = await driver.ok(
		"POST /form-submissions",
		consentBody(job.id, {
			...(await publish(EVERY_FIELD_FORM)),
			answers,
			libraryPhotos: [urls[3]],
			copyToken,
		}),
	);

	const stored = await dispatcher.ok(`GET /form-submissions/${id}`);
	assert.deepEqual(stored.answers, answers);
	assert.deepEqual(stored.photoUrls, urls);

	const copy = await callerOf(api).ok(`GET /copy/${copyToken}`);
	for (const words of [
		...["$95.00", "A child seat", "40 %", "With the driver", "Skates", "23:05", "One is out"],
		...["Not taken", "From the photo library", "Sample Witness"],
		...["Car outline with 1 mark", "1. Dent, left front door"],
		...pictures.map(bytes => bytes.toString("base64")),
	])
		assert.ok(copy.includes(words), `No “${words}” in the copy`);
	assert.doesNotMatch(copy, /Hidden|Emptied/);
});
