import { z } from "zod";
import { definitionOf, draftShape } from "../templateChecks.js";
import { unreadable } from "./cells.js";
import { notesToMend } from "./checklist.js";

const definitionSchema = z.object(draftShape).partial({ kind: true, title: true });

/** Not indented, so that any form small enough to save is small enough to import again. */
export const definitionAsJson = form => JSON.stringify(definitionOf(form));

/** A list may well begin with "[ ]" or "{{", but never with these. */
export const looksLikeJson = text => /^\s*(\[\s*)?\{\s*["}]/.test(text);

function parsed(text) {
	try {
		return JSON.parse(text);
	} catch {
		throw unreadable("This form file is damaged or cut short. Export the form again.");
	}
}

export function definitionInJson(text) {
	const given = parsed(text);
	if (!Array.isArray(given.fields)) {
		throw unreadable("This is not a form that was exported from this app: it lists no fields.");
	}
	const { data, error } = definitionSchema.safeParse(given);
	if (error) {
		const [{ path, message }] = error.issues;
		const part = path[0] === "fields" && path.length > 1 ? `Field ${path[1] + 1} of this` : "This";
		throw unreadable(`${part} form file cannot be used. ${message}`);
	}
	// Answers and conditions find a field by its key, and the builder cannot change one.
	const keys = data.fields.map(({ key }) => key);
	const twin = keys.findIndex((key, index) => keys.indexOf(key) < index);
	if (twin >= 0) {
		throw unreadable(`Field ${twin + 1} of this form file has the same key as an earlier one.`);
	}
	return { ...data, notes: notesToMend(data, index => `Field ${index + 1}`) };
}
