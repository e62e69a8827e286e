import assert from "node:assert/strict";
import { test } from "node:test";
import { DAMAGE_FORM } from "@towing/core/tests/support/everyField";
import { pdfsOfJob } from "./support/pdfs.js";
import { useProduct } from "./support/product.js";
import { SCRIBBLE, addPhoto } from "./support/steps.js";

const product = useProduct();

async function openForm(driver, title) {
	await driver.tap("Add a form");
	await driver.tap(title);
}

async function mark(driver, { x, y }, kind) {
	const outline = driver.control(/^Van outline/, "img");
	const { width, height } = await outline.boundingBox();
	await outline.tap({ position: { x: x * width, y: y * height } });
	await driver.choose(kind);
}

async function sign(driver, title) {
	await driver.tap("Done");
	await driver.tap("Next: Review");
	await driver.tap("Next: Signature");
	await driver.fill({ "Your full name": "Sample Customer" });
	await driver.draw(SCRIBBLE);
	await driver.tap("Agree and sign");
	await driver.control(new RegExp(`${title}.*Locked`)).waitFor();
}

test("damage marked at pickup is shown at drop-off, and the PDF sets the new apart", async () => {
	const { driver, company, job } = await product.driverOnScene();
	for (const title of ["At pickup", "At drop-off"])
		await company.publish({ ...DAMAGE_FORM, title });

	await openForm(driver, "At pickup");
	await driver.tap("Outline: Car");
	await driver.tap("Van");
	await mark(driver, { x: 0.15, y: 0.52 }, "Dent");
	await driver.fill({ Note: "<b>Palm sized</b>" });
	await sign(driver, "At pickup");

	await openForm(driver, "At drop-off");
	await driver.see("Dent, left side door");
	await driver.control("No other damage", "checkbox").waitFor();
	await mark(driver, { x: 0.6, y: 0.93 }, "Scratch");
	await addPhoto(driver);
	await sign(driver, "At drop-off");

	const pdfs = await pdfsOfJob(company.dispatcher, job.id, 2);
	const dropOff = pdfs.find(({ text }) => text.includes("At drop-off"));
	for (const words of [
		"Marked on this form 1. Scratch, rear bumper",
		"Marked earlier on this job A. Dent, left side door <b>Palm sized</b>",
	])
		assert.ok(dropOff.text.includes(words), `No “${words}” in ${dropOff.text}`);

	const { answers } = await company.dispatcher.ok(`GET /form-submissions/${dropOff.id}`);
	const [{ x, y, photos }] = answers.damage;
	assert.ok(Math.hypot(x - 0.6, y - 0.93) < 0.01, `The tap landed at ${x}, ${y}`);
	assert.ok(dropOff.bytes.includes(await company.dispatcher.ok(`GET ${photos[0]}`)));
});
