import assert from "node:assert/strict";
import { test } from "node:test";
import { awaitsPdf, documentHtml, documentTitle, imagesInDocument } from "../documents/document.js";
import { setAsideDocument } from "../documents/setAsideDocument.js";
import { consentStarter } from "../starters/consent.js";
import { ALL_PASS, AN_X } from "./support/company.js";
import {
	A_CRACK,
	A_DENT,
	DAMAGE_FORM,
	EVERY_FIELD_FORM,
	answersToEveryField,
} from "./support/everyField.js";
import { assertRefused } from "./support/refusals.js";
import { A_PHOTO, readyYard } from "./support/yard.js";

const A_PDF = `/media/${"f".repeat(64)}`;

const textOf = (kind, record, images) =>
	documentHtml({ kind, record }, images)
		.split("<body>")[1]
		.replace(/(<[^>]*>)+/g, "|");

function assertShows(text, ...phrases) {
	for (const phrase of phrases) assert.ok(text.includes(phrase), `No “${phrase}” in ${text}`);
}

test("an invoice shows its number, local time, job, lines and totals", () => {
	const yard = readyYard();
	const job = yard.jobAt("on_scene");
	yard.write(yard.manager, "editCompany", { taxRatePct: 9.975, taxNumber: "SAMPLE-1" });
	yard.now = "2027-01-16T01:00:00.000Z";
	const lines = [{ description: "Hook-up", qty: 2, unitPrice: 70 }];
	assertShows(
		textOf("invoice", yard.invoice(job, { lines })),
		"|Tax number SAMPLE-1|Invoice ST-0001|Issued|15 January 2027, 17:00 (UTC-08:00)|",
		"|Vehicle|Silver Honda Civic, ABCD 123|",
		"|Hook-up|2|$70.00|$140.00|Subtotal|$140.00|Tax (9.975%)|$13.97|Total (USD)|$153.97|",
	);
});

test("a provisional invoice and a void one say so, and neither awaits a PDF", () => {
	const yard = readyYard();
	const job = yard.jobAt("on_scene");
	const pending = yard.onPhone(yard.driver, "issueInvoice", yard.invoiceBody(job));
	const issued = yard.invoice(job);
	const voided = yard.write(yard.driver, "voidInvoice", { invoiceId: issued.id, reason: "Twice" });
	assertShows(textOf("invoice", pending), "|Invoice (number pending)|Provisional.");
	assertShows(textOf("invoice", voided), "|Invoice ST-0001|Void: Twice|");
	assert.deepEqual(
		[pending, issued, voided].map(record => awaitsPdf({ kind: "invoice", record })),
		[false, true, false],
	);
});

test("a consent shows what was visible, who signed it and its hash", () => {
	const { jobAt, sign } = readyYard();
	const record = sign(jobAt("on_scene"), { signature: { ...AN_X, capacity: "owner" } });
	const text = textOf("submission", record);
	assertShows(
		text,
		"|From: 410 Harbour Road|To: 88 Mill Street|",
		"|I have read this and agree|Yes|",
	);
	assertShows(text, "|Sample Signer (Owner)|", `|SHA-256 ${record.contentHash}|`);
	assert.doesNotMatch(text, /Describe the damage/);
	assert.match(documentHtml({ kind: "submission", record }), /<path d="M20 20L60 60M60 20L20 60"/);
});

test("a photo is inlined, and one that is gone is said to be", () => {
	const answers = { ...ALL_PASS, horn: { result: "pass", photos: [A_PHOTO] } };
	const document = { kind: "inspection", record: readyYard().inspect({ answers }) };
	assert.deepEqual(imagesInDocument(document), [A_PHOTO]);
	const images = { [A_PHOTO]: "data:image/jpeg;base64,AAAA" };
	assertShows(documentHtml(document, images), '<img src="data:image/jpeg;base64,AAAA" alt="Horn">');
	assertShows(documentHtml(document), "This photo is not available.");
});

const PHOTOS = [..."1234"].map(digit => `/media/${digit.repeat(64)}`);
const IMAGES = Object.fromEntries(PHOTOS.map(url => [url, "data:,"]));

function everyFieldFilled() {
	const yard = readyYard();
	yard.write(yard.manager, "addRate", { description: "Hook-up", unitPrice: 95 });
	yard.write(yard.manager, "editMember", { userId: yard.driver.userId, certificateNumber: "TD-1" });
	const job = yard.jobAt("on_scene");
	const body = yard.formBody(job, {
		...yard.publish(EVERY_FIELD_FORM),
		answers: answersToEveryField(PHOTOS, AN_X),
		libraryPhotos: [PHOTOS[2]],
	});
	return { yard, job, body, record: yard.write(yard.driver, "submitForm", body) };
}

test("every type of answer prints, and nothing that was hidden or empty", () => {
	const text = textOf("submission", everyFieldFilled().record, IMAGES);
	assertShows(
		text,
		"|Driver|Sample Driver|Driver&#39;s certificate|TD-1|",
		"|The vehicle|Our rates|For Sample Customer:|Service|Rate|Hook-up|$95.00|Tax is extra.|",
		"|Keys|With the driver|Equipment|Dollies|Skates|Day found|14 January 2027|Time found|23:05|",
		"|Corners|Front left|Front right|Not taken|Rear left|From the photo library|Body damage|",
		"|Damage|1. Dent, left front door|Palm sized|1. Dent, left front door|Witness|",
	);
	assert.doesNotMatch(text, /Hidden|Emptied/);
});

test("photos go two across", () => {
	const html = documentHtml({ kind: "submission", record: everyFieldFilled().record }, IMAGES);
	const corners = html.split("Corners</p>")[1].split("</table>")[0];
	assert.deepEqual(
		corners.match(/<tr>.*?<\/tr>/g).map(row => row.match(/(Front|Rear) \w+(?=<)/g)),
		[["Front left", "Front right"], ["Rear left"]],
	);
});

test("a record keeps the rate card only when its wording shows it", () => {
	const { yard, job, record } = everyFieldFilled();
	assert.deepEqual(record.facts.rates.items, [{ description: "Hook-up", unitPrice: 95 }]);
	const plain = yard.sign(job, { ...yard.publish(DAMAGE_FORM), answers: { damage: [] } });
	assert.equal(plain.facts.rates, undefined);
});

test("a set-aside form prints as it would have", () => {
	const { yard, body, record } = everyFieldFilled();
	const payload = { ...body, id: record.id, facts: record.facts, at: record.submittedAt };
	const document = setAsideDocument({ kind: "submission", payload }, yard.records);
	const answersIn = shown => textOf("submission", shown, IMAGES).match(/The vehicle.*Witness/)[0];
	assert.equal(answersIn(document.record), answersIn(record));
	assert.deepEqual(imagesInDocument(document), PHOTOS);
});

test("a later diagram sets new marks apart from the pickup's, in shape and in words", () => {
	const { publish, jobAt, sign } = readyYard();
	const [form, job] = [publish(DAMAGE_FORM), jobAt("on_scene")];
	const [clean, , unchanged, worse] = [[], [A_DENT], [], [A_CRACK]].map(damage =>
		sign(job, { ...form, answers: { damage } }),
	);
	const earlier = "Marked earlier on this job|A. Dent, left front door|Palm sized|";
	assertShows(textOf("submission", clean), "|Body damage|No damage|");
	assertShows(textOf("submission", unchanged), `|A|No other damage|${earlier}`);
	assertShows(
		textOf("submission", worse),
		`|A|1|Marked on this form|1. Crack, windshield|${earlier}`,
	);
	assertShows(
		documentHtml({ kind: "submission", record: worse }),
		'<rect x="39" y="199.8"',
		'<circle cx="160" cy="190.2',
	);
});

test("a mark on an outline from another program prints in words alone", () => {
	const { publish, jobAt, sign } = readyYard();
	const answers = { damage: [{ ...A_CRACK, view: "trailer" }] };
	const record = sign(jobAt("on_scene"), { ...publish(DAMAGE_FORM), answers });
	assertShows(textOf("submission", record), "|Body damage|Damage|1. Crack, trailer|");
});

test("markup that anyone types, anywhere, stays text", () => {
	const typed = '"><script>x</script>';
	const yard = readyYard();
	const { write, manager, driver } = yard;
	write(manager, "editCompany", { name: typed, address: typed, invoicePrefix: "<script>" });
	write(manager, "editMember", { userId: driver.userId, displayName: typed });
	const job = yard.jobAt("on_scene", { customerName: typed, vehicle: { vin: typed, make: typed } });
	const form = yard.publish({
		kind: "consent",
		title: typed,
		authorities: ["police"],
		fields: ["section", "wording", "text", "number", "passfail", "photo", "damage"].map(type => ({
			...{ key: type, label: typed, type },
			...{
				wording: { text: `${typed} {{customer.name}}` },
				number: { unit: typed },
				photo: { slots: [typed] },
			}[type],
		})),
	});
	const submission = yard.sign(job, {
		...form,
		answers: {
			text: typed,
			number: 1,
			passfail: { result: "fail", note: typed },
			photo: [A_PHOTO],
			damage: [A_DENT, { ...A_DENT, view: typed, note: typed, photos: [A_PHOTO] }],
		},
		signature: { ...AN_X, signerName: typed, capacity: typed },
		authority: { kind: "police", name: typed, reference: typed, [typed]: typed },
	});
	const { id } = yard.invoice(job, { lines: [{ description: typed, qty: 1, unitPrice: 1 }] });
	const invoice = write(driver, "voidInvoice", { invoiceId: id, reason: typed });

	for (const [kind, record] of Object.entries({ submission, invoice })) {
		const html = documentHtml({ kind, record }, { [A_PHOTO]: "data:," });
		assert.doesNotMatch(html, /<\/?script/);
		assertShows(html, "&quot;&gt;&lt;script&gt;x&lt;/script&gt;");
	}
});

test("a merge field that someone types as an answer or a name is not filled in", () => {
	const { jobAt, sign } = readyYard();
	const job = jobAt("on_scene", { pickup: { address: "{{customer.name}} $& Road" } });
	const answers = { agreed: true, has_damage: true, damage: "{{customer.name}}" };
	assertShows(
		textOf("submission", sign(job, { answers })),
		"|Describe the damage|{{customer.name}}|",
		"|From: {{customer.name}} $&amp; Road|",
	);
});

test("a PDF is attached once, by the record's author or the office", () => {
	const { jobAt, sign, write, hire, driver, dispatcher } = readyYard();
	const { id: documentId } = sign(jobAt("on_scene"));
	const attach = (who, url) => write(who, "attachPdf", { documentId, url });
	assertRefused(() => attach(hire("driver"), A_PDF), "not_found");
	const record = attach(dispatcher, A_PDF);
	assert.deepEqual([record.pdfUrl, attach(driver, A_PHOTO)], [A_PDF, record]);
	const document = { kind: "submission", record };
	assert.deepEqual([documentTitle(document), awaitsPdf(document)], [consentStarter.title, false]);
});
