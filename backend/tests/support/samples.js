import { randomBytes } from "node:crypto";
import { ALL_PASS, AN_X, TWO_LINES } from "../../../core/tests/support/company.js";

const ONE_PIXEL = Buffer.from(
	"iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==",
	"base64",
);

// Each has a random tail, so that no two are the same file.
const sampleFile = head => () => Buffer.concat([head, randomBytes(32)]);
export const aPng = sampleFile(ONE_PIXEL);
export const aJpeg = sampleFile(Buffer.from("ffd8ffe000104a46494600", "hex"));
export const aPdf = sampleFile(Buffer.from("%PDF-1.7\n% sample\n"));

export const upload = async (caller, bytes) =>
	(await caller.ok("POST /media", undefined, { file: { bytes } })).url;

export const aCopyToken = () => randomBytes(16).toString("hex");

export const invoiceBody = (jobId, changes) => ({
	jobId,
	lines: TWO_LINES,
	paymentMethod: "cash",
	...changes,
});

export const failing = (key, ...defects) => ({
	answers: { ...ALL_PASS, [key]: { result: "fail", defects } },
});

export const BAD_BRAKES = failing("service_brakes", "Weak or pulling");

export const A_REPAIR = { outcome: "repaired", note: "New pads", signature: AN_X };

export const formWith = (fields, changes) => ({
	kind: "custom",
	title: "Sample form",
	fields,
	...changes,
});

export const A_NOTE = { key: "note", label: "Note", type: "text" };

/** Takes a job that is on scene to its end. Returns its consent and its invoice. */
export async function finishJob({ driver, consentBody }, jobId) {
	const consent = await driver.ok("POST /form-submissions", consentBody(jobId));
	const invoice = await driver.ok("POST /invoices", invoiceBody(jobId));
	for (const step of ["towing", "delivered", "completed"]) {
		await driver.ok(`PATCH /jobs/${jobId}/status`, { step });
	}
	return { consent, invoice };
}
