import { screen } from "@testing-library/react-native";
import { choose, elsewhere, issueForCash, launchAs, signal, tap, type } from "../support/app";
import { sampleCompany } from "../support/office";

// The messages are part of what is checked here.
jest.unmock("@backpackapp-io/react-native-toast");

async function driverEnRoute() {
	const company = await sampleCompany();
	await company.startShift();
	const job = await company.jobAt("en_route");
	await launchAs(company.driver);
	await tap(/Honda Civic/);
	await tap(/Can't finish this job/);
	return { company, job };
}

async function reportGone() {
	await choose("Gone on arrival");
	await choose("No vehicle at the address");
	await tap("Report to dispatch");
}

async function beginCallOut() {
	await tap(/Add a call-out invoice/);
	expect(screen.queryByLabelText("Line 1")).toBeNull();
	await tap(/Add a charge/);
	await tap(/Hook-up/);
}

test("a report needs its reason, and a mis-tap can be carried on from", async () => {
	const { company, job } = await driverEnRoute();
	await choose("Unsuccessful");
	await tap("Report to dispatch");
	expect(screen.getByText("Enter the reason.")).toBeOnTheScreen();
	await type("Or type the reason", "Wheels are clamped");
	await tap("Report to dispatch");
	expect(screen.queryByText("Arrived on scene")).toBeNull();
	expect((await company.job(job)).ending.reason).toBe("Wheels are clamped");

	await tap(/Carry on with the job/);
	await tap("Arrived on scene");
	expect(await company.job(job)).toMatchObject({ status: "on_scene", ending: null });
});

test("dispatch cancels while the call-out is being typed: no alarm, and the invoice stands", async () => {
	const { company, job } = await driverEnRoute();
	await reportGone();
	await beginCallOut();
	await elsewhere(() => company.cancel(job));
	expect(screen.queryByText(/cancelled/)).toBeNull();
	await issueForCash();
	expect(screen.getByText("Invoice ST-0001")).toBeOnTheScreen();
	expect(await company.invoices()).toMatchObject([{ status: "issued", subtotal: 95 }]);
});

test("a call-out for a job that dispatch had already cancelled is set aside, not lost", async () => {
	const { company, job } = await driverEnRoute();
	await signal(false);
	await reportGone();
	await beginCallOut();
	await elsewhere(() => company.cancel(job));
	await signal(true);
	await issueForCash();
	expect(await company.setAside()).toMatchObject([{ kind: "invoice" }]);
});
