import {
	agreement,
	chooseOne,
	chooseSeveral,
	photo,
	requiredWhen,
	section,
	text,
	tick,
	when,
	wording,
} from "./fields.js";

const BOOST = "Battery boost";
const LOCKOUT = "Lockout";
const TIRE = "Tire change";
const FUEL = "Fuel delivery";
const WINCH = "Winch-out";

const riskOf = (service, key, words) => wording(key, [words], when("work", service, "includes"));

export const roadsideWaiverStarter = {
	kind: "custom",
	title: "Roadside service waiver",
	about: "For a boost, lockout, tire, fuel or winch-out",
	fields: [
		section("service", "The service"),
		chooseSeveral("work", "Work asked for", {
			required: true,
			options: [BOOST, LOCKOUT, TIRE, FUEL, WINCH],
		}),
		chooseOne("fuel", "Fuel that the customer asked for", {
			...requiredWhen("work", FUEL, "includes"),
			options: ["Gasoline", "Diesel"],
		}),
		tick("proof", "I saw proof that the customer may open this vehicle", {
			...requiredWhen("work", LOCKOUT, "includes"),
			help: "A licence, with the registration or the insurance slip.",
		}),
		tick("has_damage", "There is already damage where I will work"),
		text("damage", "Describe the damage", requiredWhen("has_damage", true)),
		photo("damage_photos", "Photos of the damage", when("has_damage", true)),

		section("waiver", "Customer's agreement"),
		wording("terms", [
			"I ask {{company.name}} to do the work on this form to this vehicle: {{vehicle}}. I own it or may act for its owner. This is not a consent to tow it.",
			"Rates: {{rates}}",
		]),
		riskOf(BOOST, "boost_risk", "A boost can upset electronics, and does not mend a weak battery."),
		riskOf(LOCKOUT, "lockout_risk", "Opening a locked door can mark its paint, seals or trim."),
		riskOf(
			TIRE,
			"tire_risk",
			"A seized stud can break. I will keep to the spare's limits, and have the wheel nuts checked soon.",
		),
		riskOf(FUEL, "fuel_risk", "An engine that has run dry may need more than fuel to start."),
		riskOf(WINCH, "winch_risk", "Pulling a stuck vehicle can scrape its bumpers or underside."),
		wording("acceptance", [
			"I accept these risks where the work is done with reasonable care, and I understand that it may not get the vehicle going.",
		]),
		agreement,
	],
};
