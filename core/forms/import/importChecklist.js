import { Refusal } from "../../refusals.js";

/** Pasted or uploaded text as `{ title?, fields, notes }`. */
export function importText(text) {
	const lines = text.split("\n").map(line => line.trim());
	const fields = lines.filter(Boolean).map((label, index) => ({
		key: `field_${index + 1}`,
		...(label.endsWith(":")
			? { type: "section", label: label.slice(0, -1) }
			: { type: "passfail", label, required: true }),
	}));
	if (fields.length === 0) throw new Refusal("invalid", "There is nothing to import.");
	return { fields, notes: [] };
}
