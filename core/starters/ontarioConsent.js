import { agreement, chooseOne, requiredWhen, section, text, tick, wording } from "./fields.js";

const AGENT = "I act for the owner";

export const ontarioConsentStarter = {
	kind: "consent",
	title: "Ontario towing consent",
	about: "Adds their rights, certificate numbers and their choice of destination",
	fields: [
		section("tow", "The tow"),
		wording("parties", [
			"Tow operator: {{company.name}}, {{company.address}}, {{company.phone}}\nOperator's certificate number: {{company.licence}}",
			"Driver: {{driver.name}}\nDriver's certificate number: {{driver.certificate}}\nTruck: {{truck.plate}}",
			"Vehicle: {{vehicle}}\nPicked up at: {{pickup.address}}",
		]),
		chooseOne("capacity", "Who is giving consent", {
			required: true,
			options: ["I own the vehicle", "I was driving it", AGENT],
		}),
		text("owner", "Owner's name", requiredWhen("capacity", AGENT)),
		text("contact", "Customer's address and phone", { required: true }),
		text("destination", "Destination chosen by the customer", {
			required: true,
			help: "Ask the customer, and write the full address. The choice is theirs.",
		}),

		section("rates", "Rates and rights"),
		wording("maximum_rates", ["These are the most that you can be charged: {{rates}}"]),
		wording("rights", [
			"You decide whether your vehicle is towed, and where it goes, unless the police ordered the tow.",
			"You cannot be charged for a tow that you did not consent to. Do not sign a form that has been left blank. Nobody may change this one after you sign.",
			"You get a copy of this consent, and an itemized invoice before you are asked to pay. You may sign on paper if you prefer.",
		]),
		tick("informed", "I saw the rates and my rights before the vehicle was moved", {
			required: true,
		}),

		section("consent", "Customer's consent"),
		wording("terms", [
			"On {{date}}, I consent to {{company.name}} towing this vehicle to the destination that I chose: {{vehicle}}.",
		]),
		agreement,
	],
};
