const ifDamaged = { field: "has_damage", op: "is", value: true };

export const consentStarter = {
	kind: "consent",
	title: "Consent to tow",
	fields: [
		{ key: "vehicle", label: "The vehicle", type: "section" },
		{ key: "photos", label: "Photos before the tow", type: "photo", help: "One from each corner." },
		{ key: "has_damage", label: "It is already damaged", type: "checkbox" },
		{
			key: "damage",
			label: "Describe the damage",
			type: "text",
			required: true,
			showIf: ifDamaged,
		},
		{ key: "keys", label: "Keys handed to the driver", type: "checkbox" },

		{ key: "consent", label: "Customer's consent", type: "section" },
		{
			key: "terms",
			label: "",
			type: "wording",
			text: [
				"I allow {{company.name}} to tow this vehicle: {{vehicle}}.",
				"From: {{pickup.address}}\nTo: {{dropoff.address}}",
				"I own the vehicle or may act for its owner. I have been told the rates, and I will get an itemized invoice before I pay.",
			].join("\n\n"),
		},
		{ key: "agreed", label: "I have read this and agree", type: "checkbox", required: true },
	],
};
