import assert from "node:assert/strict";
import { test } from "node:test";
import AxeBuilder from "@axe-core/playwright";
import { vehicleConditionStarter } from "@towing/core/starters/vehicleCondition";
import { readyCompany } from "@towing/core/tests/support/company";
import { DESK, PHONE } from "./support/browser.js";
import { useProduct } from "./support/product.js";
import { fillConsent } from "./support/steps.js";

const product = useProduct();

const SMALL_PHONE = { ...PHONE, viewport: { width: 320, height: 568 } };

/** No serious finding from axe, and nothing past the right edge. */
async function assertUsable({ page }) {
	await page.locator("[aria-busy=true]").waitFor({ state: "detached" });
	const { violations } = await new AxeBuilder({ page })
		.setLegacyMode()
		.options({ iframes: false })
		.analyze();
	const serious = violations.filter(({ impact }) => ["serious", "critical"].includes(impact));
	assert.deepEqual(
		serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
		[],
		page.url(),
	);

	const clipped = await page.evaluate(() =>
		[...document.querySelectorAll("[role=main] :is(button, input, [role=radio], [dir=auto])")]
			.filter(element => element.getBoundingClientRect().right > innerWidth)
			.map(element => element.outerHTML),
	);
	assert.deepEqual(clipped, [], page.url());
}

for (const colorScheme of ["light", "dark"]) {
	test(`the driver's screens are usable at 320 points, in the ${colorScheme} theme`, async () => {
		const { driver } = await product.driverOnScene({ ...SMALL_PHONE, colorScheme });
		await assertUsable(driver);
		await driver.tap(/^Invoice/);
		await assertUsable(driver);
		await driver.tap("Back");
		await driver.tap(/^Consent to tow/);
		await assertUsable(driver);
		await fillConsent(driver);
		await assertUsable(driver);
		await driver.tap("Back");
		await driver.seeScreen("Review");
		await assertUsable(driver);
		for (const path of ["run-sheet", "sync", "settings", "report-defect", "inspection"]) {
			await driver.page.goto(`${product.api.url}/app/${path}`);
			await driver.page.getByRole("main").waitFor();
			await assertUsable(driver);
		}
		await driver.tap("FLAT 12");
		await driver.choose("Fail", driver.group("Service brakes"));
		await assertUsable(driver);
	});
}

test("the office's screens are usable on a desk, with a pale yellow brand colour", async () => {
	const company = await readyCompany(product.api, { primaryColor: "#FFF3A3" });
	const job = await company.jobAt("on_scene");
	const manager = await product.openAs(company.manager, DESK);
	const paths = [
		"home",
		`dispatch?jobId=${job.id}`,
		"new-job",
		"fleet",
		"defects",
		"inspections",
		"trucks?edit=new",
		"rates",
		"people",
		"forms",
		"workflows",
		"workflows/Tow",
		"features",
		"company",
		"set-aside",
	];
	for (const path of paths) {
		await manager.page.goto(`${product.api.url}/app/${path}`);
		await manager.page.getByRole("navigation").waitFor();
		await assertUsable(manager);
	}
});

for (const [where, options] of Object.entries({ "a desk": DESK, "a small phone": SMALL_PHONE })) {
	test(`the builder is usable on ${where}, with several types of field open`, async () => {
		const company = await readyCompany(product.api);
		const { templateId } = await company.publish(vehicleConditionStarter);
		const manager = await product.openAs(company.manager, options);
		await manager.page.goto(`${product.api.url}/app/forms/${templateId}`);
		const oneOfEach = new Map(vehicleConditionStarter.fields.map(field => [field.type, field]));
		for (const { label } of [...oneOfEach.values()].filter(field => field.label)) {
			await manager.tap("More");
			await manager.tap("Find a field");
			await manager.tap(label, "button", manager.page.getByRole("dialog"));
			await manager.group("Field settings").waitFor();
			await assertUsable(manager);
		}
	});
}

test("a link pasted into an address wraps, and hides none of it", async () => {
	const company = await readyCompany(product.api);
	const address = `Under the second overpass https://maps.example/${"x".repeat(70)}`;
	await company.jobAt("assigned", { pickup: { address } });
	const driver = await product.openAs(company.driver);
	await driver.see("Under the second overpass");
	await assertUsable(driver);
});

test("a link to another role's screen opens the driver's own home", async () => {
	const company = await readyCompany(product.api);
	const driver = await product.openAs(company.driver);
	await driver.page.goto(`${product.api.url}/app/people`);
	await driver.seeScreen("Run sheet");
	assert.equal(await driver.shows("Sample Manager"), false);
});
