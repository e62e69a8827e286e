import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { test } from "node:test";
import { readyCompany } from "@towing/core/tests/support/company";
import { DESK, eventually } from "./support/browser.js";
import { textOfPdf } from "./support/pdfs.js";
import { useProduct } from "./support/product.js";
import { SCRIBBLE, inspect, openFromMenu, synced, walkRound } from "./support/steps.js";

const product = useProduct();

test("A fails the brakes, B cannot take the truck, the manager certifies, B reviews and starts, and the PDF has three signatures", async () => {
	const company = await readyCompany(product.api);
	const second = await company.hire("driver", "Second Driver");
	const [a, b, manager] = await Promise.all([
		product.openAs(company.driver),
		product.openAs(second),
		product.openAs(company.manager, { ...DESK, hasTouch: true }),
	]);
	await openFromMenu(manager, "Fleet");
	await manager.group("FLAT 12").getByText("Not inspected today").waitFor();

	await a.tap("Inspect");
	await inspect(a, "FLAT 12", { "Service brakes": "Weak or pulling" });
	await manager.group("FLAT 12").getByText("Out of service").waitFor();
	const [{ id }] = (await company.manager.ok("GET /inspections")).items;
	const original = await eventually(async () => {
		const report = await company.manager.ok(`GET /inspections/${id}`);
		return report.pdfUrl && report;
	}, "the report's PDF");

	await b.tap("Start shift");
	await b.tap(/FLAT 12.*Out of service/);
	await b.see("No shift can start in it");
	await b.tap("Choose another truck");

	await openFromMenu(manager, "Defects");
	await manager.tap("FLAT 12: Service brakes");
	await manager.choose("Repaired");
	await manager.fill({ Note: "New pads", "Mechanic's name": "Sample Mechanic" });
	await manager.tap("Next: Signature");
	await manager.draw(SCRIBBLE);
	await manager.tap("Sign off the defect");
	await manager.see("FLAT 12 is back in service");

	await b.page.getByText("Out of service", { exact: true }).waitFor({ state: "hidden" });
	await b.tap("FLAT 12");
	await b.see("New pads");
	await b.tick("I have reviewed this repair");
	await b.tap(/^Next:/);
	await walkRound(b);
	await b.tap("Start shift");
	await b.see("On shift since");
	await synced(b);

	await manager.page.goto(`${product.api.url}/app/document/inspection/${id}`);
	await manager.see("Later signatures are at the end of the report.");
	const download = manager.page.waitForEvent("download");
	await manager.tap("Download PDF");
	const text = await textOfPdf(await readFile(await (await download).path()));
	const chain = text.slice(text.indexOf("Added after this report was signed"));
	for (const signer of [
		/Reporting driver.*Sample Driver/i,
		/Certified for the company.*Sample Manager.*Sample Mechanic/i,
		/Reviewing driver.*Second Driver/i,
	]) {
		assert.match(chain, signer);
	}
	assert.deepEqual(await company.manager.ok(`GET /inspections/${id}`), original);
});
