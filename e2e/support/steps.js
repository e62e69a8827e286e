import { sectionsOf } from "@towing/core/forms/answers";
import { inspectionStarter } from "@towing/core/starters/inspection";
import { eventually } from "./browser.js";

export const SCRIBBLE = [
	Array.from({ length: 40 }, (_, step) => [
		0.15 + step * 0.017 + 0.05 * Math.cos(step / 1.3),
		0.5 + (0.25 - step * 0.005) * Math.sin(step / 1.3),
	]),
];

export async function signIn(device, api, email) {
	const previousCode = api.lastCodeFor(email);
	await device.fill({ "E-mail": email });
	await device.tap("E-mail me a code");
	await device.seeScreen("Enter your code");
	await eventually(() => api.lastCodeFor(email) !== previousCode, "a new code");
	await device.fill({ Code: api.lastCodeFor(email) });
	await device.control(/^Sync:/).waitFor();
}

/** From the list of trucks to the run sheet. `failing` maps an item to the defect to tick. */
export async function inspect(device, plate, failing) {
	await device.tap(plate);
	await walkRound(device, failing);
}

/** From the checklist's first page to the run sheet. */
export async function walkRound(device, failing = {}) {
	await device.fill({ Odometer: "84,210" });
	for (const { fields } of sectionsOf(inspectionStarter.fields)) {
		for (const { label } of fields) {
			await device.choose(failing[label] ? "Fail" : "Pass", device.group(label));
			if (failing[label]) await device.tick(failing[label], device.group(label));
		}
		await device.tap(/^Next:/);
	}
	await device.tap("Next: Signature");
	await device.draw(SCRIBBLE);
	await device.tap("Sign and submit");
	const afterwards = device.control(/^(Choose another truck|(Start|End) shift)$/);
	if ((await afterwards.innerText()) === "Choose another truck") await device.tap("Back");
	await device.seeScreen("Run sheet");
}

/** From the starter consent's first page to its signature pad. */
export async function fillConsent(device) {
	await device.tick("Keys handed to the driver");
	await device.tap("Next: Customer's consent");
	await device.tick("I have read this and agree");
	await device.tap("Next: Review");
	await device.tap("Next: Signature");
	await device.seeScreen("Sign to allow the tow");
}

export async function signConsent(device, name = "Sample Customer") {
	await device.fill({ "Your full name": name });
	await device.choose("Owner");
	await device.draw(SCRIBBLE);
	await device.tap("Agree and sign");
	await device.control("Start tow").waitFor();
}

export async function issueInvoice(device) {
	await device.choose("Cash");
	await device.tap("Issue invoice");
	await device.tap("Issue now");
	await device.control(/^Invoice.*Issued/).waitFor();
}

export const synced = device => device.control("Sync: Synced").waitFor();

/** A noisy JPEG of a camera's size, drawn by the browser, handed to the next file chooser. */
export async function addPhoto(device, within) {
	const base64 = await device.page.evaluate(() => {
		const canvas = Object.assign(document.createElement("canvas"), { width: 3000, height: 2000 });
		const pen = canvas.getContext("2d");
		for (let blot = 0; blot < 20_000; blot++) {
			pen.fillStyle = `hsl(${Math.random() * 360} 30% ${30 + Math.random() * 40}%)`;
			pen.fillRect(Math.random() * 3000 - 40, Math.random() * 2000 - 40, 80, 80);
		}
		return canvas.toDataURL("image/jpeg").split(",")[1];
	});
	const photos = (within ?? device.page).getByRole("button", { name: /^Photo \d/ });
	const before = await photos.count();
	const chooser = device.page.waitForEvent("filechooser");
	await device.tap("Add a photo", "button", within);
	await (
		await chooser
	).setFiles({ name: "photo.jpg", mimeType: "image/jpeg", buffer: Buffer.from(base64, "base64") });
	await photos.nth(before).waitFor();
}

export const openFromMenu = (device, name) =>
	device.tap(name, "button", device.page.getByRole("navigation"));
