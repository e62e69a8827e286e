import assert from "node:assert/strict";
import { after, afterEach, before } from "node:test";
import { readyCompany } from "@towing/core/tests/support/company";
import { startTestServer } from "../../backend/tests/support/testServer.js";
import { launchBrowser, openDevice } from "./browser.js";
import { signIn } from "./steps.js";

/** A real server and a browser for one test file. A test fails if any page logged an error. */
export function useProduct() {
	const devices = [];
	let browser;

	const product = {
		async open(path, options) {
			devices.push(await openDevice(browser, product.api.url + path, options));
			return devices.at(-1);
		},
		async openAs({ email }, options) {
			const device = await product.open("/app/", options);
			await signIn(device, product.api, email);
			return device;
		},
		/** A driver on shift, looking at a job that has reached the scene. */
		async driverOnScene(options) {
			const company = await readyCompany(product.api);
			await company.startShift();
			const job = await company.jobAt("on_scene");
			const driver = await product.openAs(company.driver, options);
			await driver.tap("Honda Civic");
			return { company, job, driver };
		},
	};

	before(
		async () => ([product.api, browser] = await Promise.all([startTestServer(), launchBrowser()])),
	);
	afterEach(async () => {
		const used = devices.splice(0);
		await Promise.all(used.map(({ context }) => context.close()));
		assert.deepEqual(
			used.flatMap(({ errors }) => errors),
			[],
		);
	});
	after(() => Promise.all([browser.close(), product.api.close()]));
	return product;
}
