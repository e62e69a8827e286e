import { screen } from "@testing-library/react-native";
import { NOT_SAVED } from "../../store/saveWrite";
import { phone } from "../fakes/phone";
import { choose, elsewhere, launchAs, signal, tap, type } from "../support/app";
import { sampleCompany } from "../support/office";

test("with no signal, a manager publishes a starter and begins a form, and both arrive", async () => {
	const { manager } = await sampleCompany();
	await launchAs(manager);
	await signal(false);
	await tap(/Forms/);
	await tap(/Ontario towing consent/);
	expect(screen.getByText(/Add these under Company details.*licence number/)).toBeOnTheScreen();
	await tap("Copy in and publish");

	await tap(/New form/);
	await tap(/Blank form/);
	await type("Title", "Yard check");
	await choose("Inspection");
	phone.diskFull = true;
	await tap("Create form");
	expect(screen.getAllByText(NOT_SAVED)[0]).toBeOnTheScreen();
	phone.diskFull = false;
	await tap("Create form");
	await tap("Publish v1");
	expect(screen.getByText("Add at least one field before you publish.")).toBeOnTheScreen();

	await signal(true);
	const { records } = await elsewhere(() => manager.ok("GET /sync"));
	expect(records.templates.map(({ title, version }) => [title, version]).sort()).toEqual([
		["Consent to tow", 1],
		["Daily pre-trip inspection", 1],
		["Ontario towing consent", 1],
		["Yard check", 0],
	]);
});
