import {
	chooseOne,
	diagram,
	fourCorners,
	photo,
	requiredWhen,
	section,
	text,
	when,
	wording,
} from "./fields.js";

const NOBODY = "Nobody was there";

export const deliveryReceiptStarter = {
	kind: "custom",
	title: "Delivery receipt",
	about: "New damage, and who received the vehicle",
	fields: [
		section("condition", "The vehicle at drop-off"),
		fourCorners("The four corners at drop-off"),
		diagram("damage", "New damage", {
			required: true,
			help: "Mark only what was not there at pickup.",
		}),

		section("handover", "Handover"),
		chooseOne("received_by", "Who received it", {
			required: true,
			options: ["The customer", "A repair shop", "A storage yard", "Someone else", NOBODY],
		}),
		text("receiver", "Their name", requiredWhen("received_by", NOBODY, "is_not")),
		photo("parked", "Where it was left", requiredWhen("received_by", NOBODY)),
		chooseOne("keys", "Keys", {
			required: true,
			options: ["Handed over", "In the drop box", "In the vehicle", "No keys"],
		}),
		wording(
			"receipt",
			[
				"On {{date}}, I received this vehicle from {{company.name}}, in the condition recorded here: {{vehicle}}.",
			],
			when("received_by", NOBODY, "is_not"),
		),
		wording(
			"left",
			[
				"On {{date}}, I, {{driver.name}}, left this vehicle with nobody there to receive it, in the condition recorded here: {{vehicle}}.",
			],
			when("received_by", NOBODY),
		),
	],
};
