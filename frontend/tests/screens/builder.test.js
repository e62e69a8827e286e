import { screen } from "@testing-library/react-native";
import { choose, draw, group, launchAs, settle, tap, tick, type } from "../support/app";
import { sampleCompany, sentTo } from "../support/office";

const FORM = {
	kind: "custom",
	title: "Sample receipt",
	fields: [{ key: "fuel", label: "Fuel", type: "choice", options: ["Full", "Low"] }],
};

async function openBuilder(form = FORM) {
	const company = await sampleCompany();
	const { templateId } = await company.publish(form);
	await launchAs(company.manager);
	await tap(/^Forms/);
	await tap(new RegExp(form.title));
	return { company, templateId };
}

test("a manager adds a conditional field on a phone, and publishes it", async () => {
	const { company, templateId } = await openBuilder();
	await tap("Add field");
	await tap(/^Number/);
	await type("Label", "Litres added");
	await type("Highest", "1oo");
	await tap("Publish v2");
	await tap(/must be a number/);
	await type("Highest", "12,5");
	await tap("Add a condition");
	await tap(/^Fuel$/, { inside: group("Which earlier question?") });
	await tap("Publish v2");
	await tap("Publish version 2");
	await settle();

	const { records } = await company.driver.ok("GET /sync");
	expect(
		records.templateVersions.find(each => each.templateId === templateId).fields[1],
	).toMatchObject({
		...{ type: "number", label: "Litres added", max: 12.5 },
		showIf: { field: "fuel", op: "is", value: "Full" },
	});
});

test("a form that is tried and signed is neither queued nor sent", async () => {
	const { company } = await openBuilder();
	await tap("Try it");
	await choose("Low");
	await tap("Next: Review");
	await tap("Next: Signature");
	await type("Your full name", "Sample Customer");
	await draw();
	await tap("Agree and sign");
	expect(screen.getByText("Locked")).toBeTruthy();

	await tap("Close");
	expect(screen.getByRole("button", { name: "Sync: Synced" })).toBeTruthy();
	expect([sentTo("POST /form-submissions"), await company.submissions()]).toEqual([[], []]);
});

test("a manager keeps a section to heavy trucks, asks for a photo, and sees it as each truck", async () => {
	const { company, templateId } = await openBuilder({
		kind: "inspection",
		title: "Sample yard check",
		fields: [
			{ key: "gear", label: "Gear", type: "section" },
			{ key: "boom", label: "Boom", type: "passfail" },
			{ key: "cab", label: "Cab", type: "section" },
			{ key: "horn", label: "Horn", type: "passfail" },
		],
	});
	await tap(/^Gear/);
	await tick("Heavy");
	await tap(/^Boom/);
	await tap("Photo needed on a fail", { role: "switch" });

	await tap("Try it");
	expect(screen.getByRole("radio", { name: "Heavy" })).toBeChecked();
	expect(screen.getByRole("button", { name: "Next: Cab" })).toBeOnTheScreen();
	await choose("Flatbed");
	expect(screen.getByRole("button", { name: "Next: Review" })).toBeOnTheScreen();
	await tap("Close");

	await tap("For all trucks");
	await tick("Heavy");
	await tap("Save");
	await tap("Publish v2");
	await tap("Publish version 2");
	await settle();
	const { records } = await company.driver.ok("GET /sync");
	expect(records.templateVersions.find(each => each.templateId === templateId)).toMatchObject({
		truckTypes: ["heavy"],
		fields: [{ truckTypes: ["heavy"] }, { photoOnFail: true }, {}, {}],
	});
});
