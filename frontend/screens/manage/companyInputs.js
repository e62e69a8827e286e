export const COMPANY_NAME = { key: "name", label: "Company name" };

export const TIME_ZONE = {
	key: "timeZone",
	label: "Time zone",
	help: "Where your day begins and ends, such as America/Toronto.",
	props: { autoCapitalize: "none", autoCorrect: false },
};

export const BILLING_INPUTS = [
	{
		key: "currency",
		label: "Currency",
		half: true,
		props: { autoCapitalize: "characters", autoCorrect: false },
	},
	{
		key: "taxRatePct",
		label: "Tax rate (%)",
		half: true,
		kind: "number",
		reading: { percent: true, max: 100 },
	},
	{
		key: "invoicePrefix",
		label: "Invoice prefix",
		help: "Goes before each invoice's number, as in INV-0001.",
	},
];
