import { screen } from "@testing-library/react-native";
import { phone } from "../fakes/phone";
import { choose, draw, elsewhere, group, launchAs, restart, tap, tick, type } from "../support/app";
import { sampleCompany } from "../support/office";

const field = (type, label, settings) => ({ key: label, type, label, ...settings });
const required = true;

let company;

async function openForm() {
	await tap(/Honda Civic/);
	await tap(/Add a form/);
	await tap(/Sample form/);
}

async function begin(fields) {
	company = await sampleCompany();
	const form = await company.publish({ kind: "custom", title: "Sample form", fields });
	await company.startShift();
	await company.jobAt("on_scene");
	await launchAs(company.driver);
	await openForm();
	return form;
}

async function signFromReview() {
	await tap("Next: Signature");
	await type("Your full name", "Sample Customer");
	await draw();
	await tap("Agree and sign");
	return (await company.submissions())[0];
}

const button = name => screen.queryByRole("button", { name });

test("the review shows what was visible, and a change that reveals a question asks it", async () => {
	await begin([
		field("section", "Vehicle"),
		field("choice", "Keys", { options: ["Handed over", "Missing"] }),
		field("number", "Flat tires", { required, min: 0, max: 4 }),
		field("section", "Loose items"),
		field("multichoice", "Left inside", { options: ["Tools", "Child seat"] }),
		field("section", "Terms"),
		field("text", "Who has them", {
			required,
			showIf: { field: "Keys", op: "is", value: "Missing" },
		}),
		field("wording", "Prices", { text: "VIN {{vehicle.vin}} {{rates}}" }),
	]);
	await type("Flat tires", "12abc");
	await tap("Next: Loose items");
	expect(group("Flat tires").getByRole("alert")).toHaveTextContent(/digits only/);
	await type("Flat tires", "0");
	await tap("Next: Loose items");
	await tick(/Child seat/);
	await tap("Next: Terms");
	await tap("Next: Review");

	expect(group("Vehicle").getByText("0")).toBeOnTheScreen();
	expect(group("Loose items").getByText("Child seat")).toBeOnTheScreen();
	expect(group("Terms").getByText("$95.00")).toBeOnTheScreen();
	expect(screen.getByText(/“\(not given\)” for: VIN\./)).toBeOnTheScreen();
	expect(screen.queryByText("Who has them")).toBeNull();

	await tap("Change Vehicle");
	await choose("Missing");
	await tap("Next: Review");
	expect(group("Who has them").getByRole("alert")).toHaveTextContent("Fill this in.");
	await type("Who has them", "The owner");
	await tap("Next: Review");
	expect((await signFromReview()).answers).toEqual({
		Keys: "Missing",
		"Flat tires": 0,
		"Left inside": ["Child seat"],
		"Who has them": "The owner",
	});
});

test("a long list is searched, and what is cleared or unticked is not stored", async () => {
	const options = Array.from({ length: 40 }, (_, index) => `Yard ${index + 1}`);
	await begin([
		field("choice", "Yard", { options }),
		field("choice", "Fuel", { options: ["Low", "Full"] }),
		field("checkbox", "Dollies"),
	]);
	expect(screen.queryByText("Yard 37")).toBeNull();
	await type("Search Yard", "37");
	await choose(/Yard 37/);
	await type("Search Yard", "");
	expect(screen.getByRole("radio", { name: /Yard 37/ })).toBeChecked();
	await choose("Low");
	await tap("Clear Fuel");
	await tick(/Dollies/);
	await tick(/Dollies/);
	await tap("Next: Review");
	expect((await signFromReview()).answers).toEqual({ Yard: "Yard 37" });
});

test("each slot needs its photo, and one from the library is marked until it is retaken", async () => {
	await begin([field("photo", "Corners", { required, slots: ["Front", "Rear"], max: 3 })]);
	phone.cameraAllowed = false;
	await tap("Take photo: Rear");
	await tap(/Add another photo/);
	expect(phone.picks).toEqual(["library", "library"]);
	expect(button(/Add another photo/)).toBeNull();
	await tap("Next: Review");
	expect(screen.getByRole("alert")).toHaveTextContent("Still needed: Front.");

	phone.cameraAllowed = true;
	await tap("Take photo: Front");
	await tap("Photo 3, From library");
	await tap(/Retake/);
	await tap("Photo 1, Front");
	await tap(/Remove photo/);
	await tap("Take photo: Front");
	await tap("Next: Review");
	expect(screen.getAllByText("From library")).toHaveLength(1);
	expect(button("Photo 2, Rear, From library")).toBeOnTheScreen();

	const { answers, libraryPhotos } = await signFromReview();
	expect(new Set(answers.Corners).size).toBe(3);
	expect(libraryPhotos).toEqual([answers.Corners[1]]);
});

test("a draft resumes on its page and its version, after a republish and a restart", async () => {
	const items = Array.from({ length: 24 }, (_, index) => field("checkbox", `Item ${index + 1}`));
	const { templateId } = await begin(items);
	await tap("Next: Sample form, part 2");
	await tick(/Item 20/);
	await tap("Finish later");
	await elsewhere(async () => {
		const fields = [field("text", "Licence", { required }), ...items];
		await company.manager.ok(`PUT /templates/${templateId}/draft`, {
			kind: "custom",
			title: "Sample form",
			fields,
		});
		await company.manager.ok(`POST /templates/${templateId}/publish`);
	});
	await restart();
	await openForm();

	expect(screen.getByRole("checkbox", { name: /Item 20/ })).toBeChecked();
	await tap("Next: Review");
	expect(await signFromReview()).toMatchObject({
		templateVersion: 1,
		answers: { "Item 20": true },
	});
});
