import { screen } from "@testing-library/react-native";
import { choose, draw, group, launchAs, settle, tap, type } from "../support/app";
import { sampleCompany, sentTo } from "../support/office";

const FORM = {
	kind: "custom",
	title: "Sample receipt",
	fields: [{ key: "fuel", label: "Fuel", type: "choice", options: ["Full", "Low"] }],
};

async function openBuilder() {
	const company = await sampleCompany();
	const { templateId } = await company.publish(FORM);
	await launchAs(company.manager);
	await tap(/^Forms/);
	await tap(/Sample receipt/);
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
