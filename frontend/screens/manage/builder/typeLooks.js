import { FIELD_TYPES } from "@towing/core/forms/fieldTypes";

const LOOKS = {
	wording: ["reader-outline", "Words to read, with the job's details filled in"],
	passfail: ["checkmark-done", "An item to check, with its defects"],
	text: ["text", "A few words, or a note"],
	number: ["calculator-outline", "A count or a reading, with a range"],
	checkbox: ["checkbox-outline", "Something to confirm or agree to"],
	choice: ["radio-button-on", "One option from a list"],
	multichoice: ["list", "Any options from a list"],
	photo: ["camera", "One or more, such as the four corners"],
	damage: ["car-sport-outline", "Marks on a drawing of the vehicle"],
	date: ["calendar-outline"],
	time: ["time-outline"],
	signature: ["create-outline", "A further signer. Every form closes with a signature anyway."],
};

export const iconOfType = type => LOOKS[type]?.[0] ?? "ellipse-outline";

export const TYPE_OPTIONS = Object.entries(FIELD_TYPES)
	.filter(([type]) => type !== "section")
	.map(([value, { name }]) => ({
		value,
		label: name,
		icon: iconOfType(value),
		detail: LOOKS[value]?.[1],
	}));
