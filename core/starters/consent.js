import { agreement, photo, requiredWhen, section, text, tick, wording } from "./fields.js";

export const consentStarter = {
	kind: "consent",
	title: "Consent to tow",
	about: "The customer sees your rates and signs before the vehicle moves",
	fields: [
		section("vehicle", "The vehicle"),
		photo("photos", "Photos before the tow", { help: "One from each corner." }),
		tick("has_damage", "It is already damaged"),
		text("damage", "Describe the damage", requiredWhen("has_damage", true)),
		tick("keys", "Keys handed to the driver"),

		section("consent", "Customer's consent"),
		wording("terms", [
			"I allow {{company.name}} to tow this vehicle: {{vehicle}}.",
			"From: {{pickup.address}}\nTo: {{dropoff.address}}",
			"Rates: {{rates}}",
			"I own the vehicle or may act for its owner. I have been told the rates, and I will get an itemized invoice before I pay.",
		]),
		agreement,
	],
};
