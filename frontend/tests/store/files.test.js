import { LIMITS } from "@towing/core/limits";
import { MINUTE } from "@towing/core/values/time";
import { shareDocument } from "../../store/documents";
import { emptyCache, moveDocumentsFolder, phone } from "../fakes/phone";
import { server } from "../fakes/server";
import { open, pass, signal } from "../support/account";
import { isTo, sampleCompany, sentTo } from "../support/office";

let company;
let job;
let app;
beforeEach(async () => {
	company = await sampleCompany();
	job = await company.jobAt("on_scene");
	app = await open(company.driver);
});
afterEach(() => jest.restoreAllMocks());

test("a photo taken offline outlives the cache, a moved documents folder and a restart", async () => {
	await signal(false);
	await app.takeConsent(job, company.consentForm, { photos: 1 });
	const [, taken] = [...phone.files].find(([uri]) => uri.endsWith(".jpeg"));
	await app.kill();
	emptyCache();
	moveDocumentsFolder();
	app = await open(company.driver);
	await signal(true);

	const [{ photoUrls }] = await company.submissions();
	expect([...(await company.manager.ok(`GET ${photoUrls[0]}`))]).toEqual([...taken]);
	expect(taken.toString()).toContain("1280 wide");
});

test("a 500 on the second of three photos still gives one submission with three files", async () => {
	let uploads = 0;
	server.api.network.failNext(
		"server-error",
		request => isTo("POST /media")(request) && ++uploads === 2,
	);
	await app.takeConsent(job, company.consentForm, { photos: 3 });
	await pass(MINUTE);

	const submissions = await company.submissions();
	expect(submissions).toHaveLength(1);
	expect(await Promise.all(submissions[0].photoUrls.map(company.fileText))).toEqual(
		[1, 2, 3].map(count => expect.stringContaining(`HEIC sample ${count}`)),
	);
});

test("an offline invoice prints as provisional, and only its numbered PDF is attached", async () => {
	await signal(false);
	const record = await app.invoice(job);
	await app.dispatch(shareDocument({ kind: "invoice", record }));
	await pass(MINUTE);
	expect(phone.shared[0].content).toContain("Provisional");
	expect(app.waiting()).toEqual(["issueInvoice"]);

	await signal(true);
	const [{ pdfUrl }] = await company.invoices();
	const pdf = await company.fileText(pdfUrl);
	expect(pdf).toContain("Invoice ST-0001");
	expect(pdf).not.toContain("Provisional");
	expect(sentTo("POST /media")).toHaveLength(1);
});

test("a PDF that is lost before it is sent is printed again, without troubling the driver", async () => {
	await signal(false);
	await app.takeConsent(job, company.consentForm);
	await pass();
	expect(app.waiting()).toEqual(["submitForm", "attachPdf"]);
	phone.files.clear();
	app = await app.restart();
	await signal(true);
	await pass(MINUTE);

	const [{ pdfUrl }] = await company.submissions();
	expect(await company.fileText(pdfUrl)).toContain("Consent to tow");
	expect([app.discarded(), phone.toasts]).toEqual([[], []]);
});

test("a PDF that is too large for the server is not printed and sent over and over", async () => {
	jest.replaceProperty(LIMITS, "fileBytes", 500);
	await app.takeConsent(job, company.consentForm);
	await pass(2 * MINUTE);

	expect(sentTo("POST /media")).toHaveLength(1);
	expect(await company.submissions()).toHaveLength(1);
	expect([app.waiting(), phone.toasts]).toEqual([[], []]);
});

test("a PDF that could not be printed is tried again", async () => {
	const warning = jest.spyOn(console, "warn").mockImplementation(() => undefined);
	await app.takeConsent(job, company.consentForm);
	await pass(1);
	phone.diskFull = true;
	await pass();
	expect(warning).toHaveBeenCalledWith("A PDF is delayed.", expect.any(Error));

	phone.diskFull = false;
	await pass(2 * MINUTE);
	expect(await company.submissions()).toMatchObject([{ pdfUrl: expect.any(String) }]);
});
