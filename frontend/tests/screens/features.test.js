import { screen } from "@testing-library/react-native";
import { elsewhere, group, inspect, issueForCash, launchAs, tap, type } from "../support/app";
import { sampleCompany } from "../support/office";

const flip = ({ manager }, features) => elsewhere(() => manager.ok("PATCH /company", { features }));

test("a switch is saved as it is tapped, and the last way to pay stays on", async () => {
	const company = await sampleCompany();
	await launchAs(company.manager);
	await tap(/Features/);
	for (const name of [/Drivers may void/, /^Cash/, /^Card on file/, /^Account/]) {
		await tap(name, { role: "switch" });
	}
	expect(screen.getByRole("switch", { name: /^Account/ })).toBeChecked();
	const { records } = await company.manager.ok("GET /sync");
	expect(records.companies[0].features).toMatchObject({
		driversVoid: false,
		paymentMethods: ["account"],
	});
});

test("an invoice begun before the switches can be put right, and is offered nothing refused", async () => {
	const company = await sampleCompany();
	await company.jobAt("on_scene");
	await launchAs(company.driver);
	await tap(/Honda Civic/);
	await tap(/Invoice/);
	await type("Price", "80", group("Line 1"));
	await flip(company, { driversEditPrices: false, driversVoid: false, paymentMethods: ["cash"] });

	expect(screen.queryByLabelText("Price")).toBeNull();
	expect(screen.queryByText("Account")).toBeNull();
	await tap(/^Use \$/);
	await tap(/Add a charge/);
	expect(screen.queryByText("Something else")).toBeNull();
	await tap(/Towing, per mile/);
	await issueForCash();
	expect(await company.invoices()).toMatchObject([{ subtotal: 115 }]);

	await tap(/Invoice ST-0001/);
	expect(screen.queryByText("Void invoice")).toBeNull();
	expect(screen.getByText(/Ask the office to void it/)).toBeOnTheScreen();
});

test("End shift leads through the post-trip, and then ends the shift", async () => {
	const company = await sampleCompany();
	await company.startShift();
	await launchAs(company.driver);
	await flip(company, { postTripRequired: true });
	await tap("End shift");
	await inspect();
	expect(screen.getByText(/^Post-trip passed/)).toBeOnTheScreen();
	expect(screen.queryByText(/Start a new shift/)).toBeNull();

	await tap("End shift", { inside: group("End your shift?") });
	expect(screen.getByText("Off shift")).toBeOnTheScreen();
	expect((await company.manager.ok("GET /sync")).records.shifts).toEqual([]);
});
