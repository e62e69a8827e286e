const asked = (type, label, settings) => ({ key: type, type, label, ...settings });

const IF_LOCKED = { field: "choice", op: "is", value: "Locked inside" };

export const DAMAGE_FORM = {
	kind: "custom",
	title: "Sample condition report",
	fields: [asked("damage", "Body damage", { required: true })],
};

export const A_DENT = { view: "car", x: 0.15, y: 0.45, kind: "dent", note: "Palm sized" };
export const A_CRACK = { view: "car", x: 0.5, y: 0.41, kind: "crack" };

/** A field of every type. With the answers below, the last two sections show nothing. */
export const EVERY_FIELD_FORM = {
	kind: "custom",
	title: "Sample form of every field",
	fields: [
		asked("section", "The vehicle"),
		asked("wording", "Our rates", { text: "For {{customer.name}}:\n{{rates}}\nTax is extra." }),
		asked("text", "Belongings"),
		asked("number", "Fuel", { unit: "%" }),
		asked("checkbox", "It rolls"),
		asked("choice", "Keys", { options: ["With the driver", "Locked inside"] }),
		asked("multichoice", "Equipment", { options: ["Dollies", "Winch", "Skates"] }),
		asked("date", "Day found"),
		asked("time", "Time found"),
		asked("passfail", "Lamps"),
		asked("photo", "Corners", { slots: ["Front left", "Front right", "Rear left"] }),
		...DAMAGE_FORM.fields,
		asked("signature", "Witness"),
		{ key: "emptied", type: "section", label: "Emptied section" },
		{ key: "locksmith", type: "text", label: "Hidden question", showIf: IF_LOCKED },
		{ key: "hidden", type: "section", label: "Hidden section", showIf: IF_LOCKED },
		{ key: "waiver", type: "wording", label: "Hidden wording", text: "Entry may mark the door." },
	],
};

export const answersToEveryField = ([lamp, front, rear, dent], signature) => ({
	text: "A child seat",
	number: 40,
	checkbox: true,
	choice: "With the driver",
	multichoice: ["Skates", "Dollies"],
	date: "2027-01-14",
	time: "23:05",
	passfail: { result: "fail", note: "One is out", photos: [lamp] },
	photo: [front, null, rear],
	damage: [{ ...A_DENT, photos: [dent] }],
	signature,
});
