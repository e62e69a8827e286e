import { chromium } from "playwright-core";
import { findChromium } from "../../scripts/chromium.js";

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true };
export const DESK = { viewport: { width: 1280, height: 800 } };

export const launchBrowser = () =>
	chromium.launch({ executablePath: findChromium(), args: ["--disable-quic"] });

/** Waits until `read` gives something truthy, and returns it. */
export async function eventually(read, what) {
	for (let tries = 0; tries < 300; tries++) {
		const value = await read();
		if (value) return value;
		await new Promise(resolve => setTimeout(resolve, 100));
	}
	throw new Error(`Never happened: ${what}`);
}

// Chromium logs every refused or failed request, and tests cause those on purpose.
const EXPECTED_NOISE = /Failed to load resource|WebSocket connection/;

/** One person's browser, driven by what they can see. `errors` collects the console's. */
export async function openDevice(browser, url, options = PHONE) {
	const context = await browser.newContext(options);
	context.setDefaultTimeout(30_000);
	const page = await context.newPage();
	const errors = [];
	page.on("pageerror", error => errors.push(error.stack));
	page.on("console", message => {
		const complaint = message.type() === "error" && !EXPECTED_NOISE.test(message.text());
		if (complaint) errors.push(message.text());
	});
	await page.goto(url);

	// Screens beneath the top one stay in the page, hidden.
	const visible = locator => locator.filter({ visible: true }).last();
	const control = (name, role = "button", within = page) =>
		visible(within.getByRole(role, { name }));
	const input = (label, within = page) =>
		visible(within.getByLabel(label, { exact: true }).and(page.locator("input, textarea")));
	const press = locator => (options.hasTouch ? locator.tap() : locator.click());

	return {
		...{ page, context, errors, control, input },
		group: name => visible(page.getByRole("group", { name, exact: true })),
		tap: (...target) => press(control(...target)),
		choose: (name, within) => press(control(name, "radio", within)),
		tick: (name, within) => press(control(name, "checkbox", within)),
		see: text => visible(page.getByText(text)).waitFor(),
		seeScreen: name => visible(page.getByRole("heading", { name, level: 1 })).waitFor(),
		shows: async text => (await page.getByText(text).filter({ visible: true }).count()) > 0,
		async fill(values, within) {
			for (const [label, value] of Object.entries(values)) await input(label, within).fill(value);
		},

		/** Real touch events on the real pad. Points are fractions of its width and height. */
		async draw(strokes) {
			const pad = visible(page.getByTestId("signature-pad"));
			await pad.getByRole("progressbar").waitFor({ state: "hidden" });
			await pad.locator("iframe").contentFrame().locator("canvas").tap({ trial: true });
			const { x, y, width, height } = await pad.boundingBox();
			const screen = await context.newCDPSession(page);
			const touch = (type, ...points) =>
				screen.send("Input.dispatchTouchEvent", {
					type,
					touchPoints: points.map(([across, down]) => ({
						x: x + across * width,
						y: y + down * height,
					})),
				});
			for (const [first, ...rest] of strokes) {
				await touch("touchStart", first);
				for (const point of rest) await touch("touchMove", point);
				await touch("touchEnd");
			}
			await screen.detach();
		},

		/** The service worker has the whole build, so that a reload works offline. */
		installed: () => page.waitForFunction(() => navigator.serviceWorker.controller),
	};
}
