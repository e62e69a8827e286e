import { agreement, chooseOne, requiredWhen, section, text, tick, wording } from "./fields.js";

const OTHER = "Another reason";

export const destinationChangeStarter = {
	kind: "custom",
	title: "Change of destination",
	about: "The customer approves a new drop-off",
	fields: [
		section("change", "The change"),
		wording("booked", ["Vehicle: {{vehicle}}\nBooked to go to: {{dropoff.address}}"]),
		text("destination", "New destination", { required: true, help: "Write the full address." }),
		chooseOne("reason", "Why it is changing", {
			required: true,
			options: [
				"The customer asked",
				"The first place is closed",
				"The first place refused the vehicle",
				"The police directed it",
				OTHER,
			],
		}),
		text("other_reason", "Give the reason", requiredWhen("reason", OTHER)),
		tick("costs_more", "The change adds to the price"),
		text("extra_charges", "What will be added", requiredWhen("costs_more", true)),

		section("approval", "Customer's approval"),
		wording("terms", [
			"I ask {{company.name}} to take the vehicle to the new destination on this form. The rest of my consent to the tow stands.",
			"Rates: {{rates}}",
		]),
		agreement,
	],
};
