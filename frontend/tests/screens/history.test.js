import { screen } from "@testing-library/react-native";
import { phone } from "../fakes/phone";
import { choose, elsewhere, launchAs, signal, tap } from "../support/app";
import { ALL_PASS, sampleCompany } from "../support/office";

const BAD_BRAKES = { ...ALL_PASS, service_brakes: { result: "fail", note: "Soft pedal" } };

const inspect = ({ driver, inspectionBody }, changes) =>
	driver.ok("POST /inspections", inspectionBody(changes));

test("the fleet's reports are filtered, stay through a lost signal, and are shared as CSV", async () => {
	const company = await sampleCompany();
	await inspect(company, { startedAt: new Date(Date.now() - 31_000).toISOString() });
	await inspect(company, { answers: BAD_BRAKES });
	await launchAs(company.manager);
	await tap(/^Inspections/);
	expect(screen.getAllByRole("button", { name: "Pre-trip inspection" })).toHaveLength(2);

	await choose("Flagged");
	expect(screen.getByText(/15 items in 31 seconds/)).toBeOnTheScreen();
	await choose("Failed");
	await signal(false);
	expect(screen.getByText("You are offline")).toBeOnTheScreen();
	expect(screen.getByText(/Soft pedal/)).toBeOnTheScreen();
	await signal(true);
	expect(screen.queryByText("You are offline")).toBeNull();

	await tap("Export CSV");
	await tap("Export");
	const [{ mimeType, content }] = phone.shared;
	expect(mimeType).toBe("text/csv");
	expect(content.trimEnd().split("\r\n")).toEqual([
		expect.stringMatching(/^\uFEFFDate,/),
		expect.stringMatching(/FLAT 12.*Failed.*Service brakes,Soft pedal,Major/),
	]);
});

test("a truck's history follows its inspections as they arrive, and opens each report", async () => {
	const company = await sampleCompany();
	await launchAs(company.manager);
	await tap(/^Fleet/);
	await tap(/FLAT 12/);
	expect(screen.getByText("No history yet")).toBeOnTheScreen();

	await elsewhere(() => inspect(company, { answers: BAD_BRAKES }));
	expect(screen.getByText("Open defects · 1")).toBeOnTheScreen();
	expect(screen.getByText("Once")).toBeOnTheScreen();
	await tap("Pre-trip inspection");
	expect(screen.getByText("Locked")).toBeOnTheScreen();
});
