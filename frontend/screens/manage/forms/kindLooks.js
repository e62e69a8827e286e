export const KIND_LOOKS = {
	inspection: {
		icon: "shield-checkmark-outline",
		purpose: "A check of the truck. A driver must pass one to start a shift.",
	},
	consent: {
		icon: "create-outline",
		purpose: "The customer's permission. Signing any consent lets the tow begin.",
	},
	custom: {
		icon: "document-text-outline",
		purpose: "Any other paperwork on a job, such as a receipt or a waiver.",
	},
};
