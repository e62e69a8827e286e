import {
	chooseOne,
	chooseSeveral,
	diagram,
	fourCorners,
	number,
	photo,
	requiredWhen,
	section,
	text,
	tick,
	wording,
} from "./fields.js";

export const vehicleConditionStarter = {
	kind: "custom",
	title: "Vehicle condition at pickup",
	about: "Four corners, plate, VIN and a damage diagram",
	fields: [
		section("outside", "Photos"),
		fourCorners("The four corners at pickup"),
		photo("identity", "Plate and VIN", {
			help: "The VIN is at the foot of the windshield, or on the driver's door frame.",
			slots: ["Plate", "VIN"],
		}),

		section("condition", "Condition"),
		diagram("damage", "Damage before the tow", {
			required: true,
			help: "Add a close-up to each mark.",
		}),
		chooseSeveral("faults", "What affects the tow", {
			options: ["Does not roll", "Does not steer", "Flat tire", "Leaking fluid", "Airbags out"],
		}),
		number("odometer", "Odometer", { min: 0, help: "Leave this empty if it cannot be read." }),
		chooseOne("keys", "Keys", {
			required: true,
			options: ["With the driver", "In the vehicle", "Kept by the customer", "No keys"],
		}),
		tick("has_belongings", "Belongings are staying in the vehicle"),
		text("belongings", "List the belongings", requiredWhen("has_belongings", true)),
		wording("statement", [
			"This is the condition in which {{company.name}} found this vehicle on {{date}}, before moving it: {{vehicle}}.",
		]),
	],
};
