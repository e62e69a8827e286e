import assert from "node:assert/strict";
import { test } from "node:test";
import { boundsOf } from "@towing/core/signatures/ink";
import { PHONE, eventually } from "./support/browser.js";
import { pdfsOfJob } from "./support/pdfs.js";
import { useProduct } from "./support/product.js";
import { SCRIBBLE, addPhoto, fillConsent, issueInvoice, signConsent } from "./support/steps.js";

const product = useProduct();

const EVERY_TYPE = {
	kind: "custom",
	title: "Damage report",
	fields: ["text", "number", "checkbox", "passfail", "photo", "signature", "date"].map(type => ({
		key: type,
		label: `A ${type} field`,
		type,
		required: true,
	})),
};

async function submissionOf(company, job) {
	const [pdf] = await pdfsOfJob(company.dispatcher, job.id, 1);
	return { ...(await company.dispatcher.ok(`GET /form-submissions/${pdf.id}`)), pdf };
}

test("a form with the seven basic field types locks, and its PDF shows each answer as typed", async () => {
	const { driver, company, job } = await product.driverOnScene();
	await company.publish(EVERY_TYPE);
	await driver.tap("Add a form");
	await driver.tap("Damage report");
	await driver.fill({ "A text field": "<b>Dent</b> {{date}}", "A number field": "12,5" });
	await driver.tick("A checkbox field");
	await driver.choose("Fail");
	await driver.fill({ Note: "Cracked lamp" });
	await addPhoto(driver, driver.group("A photo field"));
	await driver.tap(/^Sign$/);
	await driver.fill({ "Your full name": "Sample Witness" });
	await driver.draw(SCRIBBLE);
	await driver.tap("Done");

	await driver.page.mouse.wheel(0, -5000);
	await driver.tap("Next: Review");
	await driver.page.waitForFunction(() => {
		const { top, bottom } = document.querySelector("[role=alert]").getBoundingClientRect();
		return top > 0 && bottom < innerHeight - 80;
	});
	await driver.see("Choose a date.");
	await driver.fill({ "A date field": "2027-01-15" });
	await driver.tap("Next: Review");
	await driver.tap("Photo 1, From library");
	await driver.tap("Zoom in");
	const { width } = await driver.page.getByRole("dialog").locator("img").boundingBox();
	assert.equal(width, 2 * PHONE.viewport.width);
	await driver.tap("Close");
	await driver.tap("Next: Signature");
	await driver.fill({ "Your full name": "<script>Sample</script>" });
	await driver.draw(SCRIBBLE);
	await driver.tap("Agree and sign");
	await driver.control(/Damage report.*Locked/).waitFor();

	const { answers, libraryPhotos, pdf } = await submissionOf(company, job);
	assert.equal(answers.number, 12.5);
	assert.deepEqual(libraryPhotos, answers.photo, "a file chooser is not a camera");
	const photo = await company.dispatcher.ok(`GET ${answers.photo[0]}`);
	assert.ok(photo.length < 400_000, "the photo was resized");
	assert.ok(pdf.bytes.includes(photo), "the PDF holds the photo");
	for (const words of [
		"<b>Dent</b> {{date}}",
		"12.5",
		"Cracked lamp",
		"Sample Witness",
		"15 January 2027",
		"<script>Sample</script>",
	]) {
		assert.ok(pdf.text.includes(words), `${words} in ${pdf.text}`);
	}
});

test("a required field that is off screen is scrolled to, and a hidden one is not asked for", async () => {
	const { driver, company } = await product.driverOnScene();
	const text = (label, settings) => ({ key: label, label, type: "text", ...settings });
	const fields = [
		text("Note 0"),
		text("Hidden", { required: true, showIf: { field: "Note 0", op: "answered" } }),
		...Array.from({ length: 10 }, (_, index) => text(`Note ${index + 1}`)),
		text("Keys left with", { required: true }),
	];
	await company.publish({ kind: "custom", title: "Sample notes", fields });
	await driver.tap("Add a form");
	await driver.tap("Sample notes");
	const question = driver.group("Keys left with");
	const bottomOf = async part => {
		const { y, height } = await part.boundingBox();
		return y + height;
	};
	const { y: fold } = await driver.control("Next: Review").boundingBox();
	assert.ok((await bottomOf(question)) > fold);

	await driver.tap("Next: Review");
	await eventually(
		async () => (await bottomOf(question.getByText("Fill this in."))) < fold,
		"the error in view",
	);
	await driver.fill({ "Keys left with": "The yard" });
	await driver.tap("Next: Review");
	await driver.seeScreen("Review");
});

test("ink survives turning the phone and reloading, and stays whole", async () => {
	const { driver, company, job } = await product.driverOnScene();
	await driver.tap("Start tow");
	await fillConsent(driver);
	await driver.fill({ "Your full name": "Sample Customer" });
	await driver.draw(SCRIBBLE);
	const { width, height } = PHONE.viewport;
	await driver.page.setViewportSize({ width: height, height: width });
	await driver.tap("Back");
	await driver.see(/^Saved$/);
	await driver.page.reload();
	await driver.tap("Next: Signature");
	await driver.draw([
		[
			[0.7, 0.3],
			[0.9, 0.6],
		],
	]);
	await driver.tap("Agree and sign");

	const { signature } = await submissionOf(company, job);
	assert.equal(signature.strokes.length, 2);
	assert.ok(signature.strokes[0].length > SCRIBBLE[0].length / 2);
	const { right, bottom } = boundsOf(signature.strokes.flat());
	assert.ok(right <= signature.width && bottom <= signature.height, "no ink is off the pad");
});

test("an issued invoice offers only Void, and its reissue starts from its lines", async () => {
	const { driver, company, job } = await product.driverOnScene();
	await driver.tap(/^Invoice/);
	await driver.fill({ Quantity: "2" }, driver.group("Line 2"));
	await issueInvoice(driver);
	await driver.tap("Invoice ST-0001");
	await driver.tap("Void invoice");
	assert.equal(await driver.page.getByRole("textbox").count(), 1, "only the reason can be typed");
	await driver.fill({ Reason: "Wrong payment method" });
	await driver.tap("Void invoice");
	await driver.page.frameLocator("iframe").getByText("Void: Wrong payment method").waitFor();
	await driver.tap("Back");
	await driver.tap(/^Invoice.*Later/);
	await issueInvoice(driver);
	await driver.see("Invoice ST-0002");

	const { invoiceId } = await company.driver.ok(`GET /jobs/${job.id}`);
	assert.equal((await company.driver.ok(`GET /invoices/${invoiceId}`)).total, 126.5);
});

test("a form's addresses lead back to it before it is finished, and to its record afterwards", async () => {
	const { driver } = await product.driverOnScene();
	await driver.tap("Start tow");
	await driver.seeScreen("The vehicle");
	await driver.page.waitForURL(/form/);
	const formAddress = driver.page.url();
	await driver.page.goto(formAddress.replace("/form/", "/sign/"));
	await driver.see("This is not ready to sign");
	await driver.tap("Finish the form");
	await driver.see("Tick this to go on.");
	await driver.tap("Back");
	await fillConsent(driver);
	await signConsent(driver);
	await driver.page.goto(formAddress);
	await driver.see("This is finished and saved");
	await driver.tap("Read it");
	await driver.page.frameLocator("iframe").getByText("Sample Customer (Owner)").waitFor();
	assert.match(driver.page.url(), /document\/submission/);
});
