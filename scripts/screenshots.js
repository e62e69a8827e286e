// Redraws the manual's pictures from the demo: npm run screenshots
import { mkdtemp, rm } from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { demoSettings } from "../backend/config/settings.js";
import { startServer } from "../backend/server.js";
import { PHONE, launchBrowser, openDevice } from "../e2e/support/browser.js";
import { SCRIBBLE, fillConsent, openFromMenu, synced } from "../e2e/support/steps.js";
import { ROOT } from "./steps.js";

const dataDir = await mkdtemp(path.join(os.tmpdir(), "towing-screenshots-"));
const server = await startServer(demoSettings({ port: 0, dataDir }));
const browser = await launchBrowser();
const driver = await openDevice(browser, `${server.url}/app/`, PHONE);
const shots = [];

async function shoot() {
	await driver.page.waitForTimeout(1500);
	shots.push((await driver.page.screenshot()).toString("base64"));
}

/** The shots so far, side by side. */
async function saveSheet(name) {
	const sheet = await browser.newPage({ viewport: { width: 1660, height: 884 } });
	const pictures = shots
		.splice(0)
		.map(shot => `<img style="border-radius:24px" src="data:image/png;base64,${shot}">`);
	await sheet.setContent(
		`<body style="margin:20px;display:flex;gap:20px;background:#cfcac2">${pictures.join("")}`,
	);
	await sheet.screenshot({ path: path.join(ROOT, `docs/${name}.png`) });
}

/** Passes whatever is not failed, and turns the page. */
async function passPage(device) {
	const failed = device.page.getByRole("radio", { name: "Fail", checked: true });
	for (const item of await device.page.getByRole("radiogroup").filter({ hasNot: failed }).all()) {
		await device.choose("Pass", item);
	}
	await device.tap(/^Next:/);
}

await driver.tap("Driver");
await driver.page.waitForTimeout(4000);
await synced(driver);
await shoot();
await driver.tap("Honda Civic");
await shoot();
await driver.tap("Consent to tow");
await fillConsent(driver);
await driver.fill({ "Your full name": "Sample Customer" });
await driver.choose("Owner");
await driver.draw(SCRIBBLE);
await shoot();

await driver.page.emulateMedia({ colorScheme: "dark" });
await driver.page.goto(`${server.url}/app/inspection`);
await driver.tap("LIFT 7");
await driver.fill({ Odometer: "47,902" });
await driver.choose("Pass", driver.group("Seat belt"));
await driver.choose("Fail", driver.group("Steering"));
await driver.tick("Too much play");
await shoot();

await saveSheet("screens");

await driver.page.emulateMedia({ colorScheme: "light" });
await driver.page.goto(`${server.url}/app/inspection`);
await shoot();
await driver.tap("FLAT 15");
await driver.choose("Still there");
await shoot();
await driver.tap(/^Next:/);
const lastReading = await driver.page.getByText(/^Last reading/).innerText();
await driver.fill({ Odometer: lastReading.match(/[\d,]+/)[0] });
while (!(await driver.shows("Next: Signature"))) await passPage(driver);
await shoot();
await driver.page.goto(`${server.url}/app/run-sheet`);
await driver.tap("Show report");
await shoot();
await saveSheet("inspection");

const manager = await openDevice(browser, `${server.url}/app/`, {
	viewport: { width: 1400, height: 860 },
});
await manager.tap("Manager");
await openFromMenu(manager, "Fleet");
await manager.page.waitForTimeout(1500);
await manager.page.screenshot({ path: path.join(ROOT, "docs/fleet.png") });
await openFromMenu(manager, "Forms");
await manager.tap(/^Consent to tow.*Version/);
await manager.tick("It is already damaged");
await manager.tap(/^Describe the damage/);
await manager.page.waitForTimeout(1500);
await manager.page.screenshot({ path: path.join(ROOT, "docs/builder.png") });

await browser.close();
await server.close();
await rm(dataDir, { recursive: true });
