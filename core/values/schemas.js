import { z } from "zod";
import { invalidFields } from "../refusals.js";
import { capitalised } from "./words.js";

// PostgreSQL cannot store a NUL or half of a surrogate pair.
export const isStorable = text => !/[\0\p{Surrogate}]/u.test(text);

/** Trimmed text that may be empty. `noun` reads like "the plate". */
export const looseText = (noun, max = 200) =>
	z
		.string({ error: `Enter ${noun} as text.` })
		.trim()
		.max(max, `${capitalised(noun)} can have up to ${max} characters.`)
		.refine(isStorable, `${capitalised(noun)} has an unreadable character.`);

export const requiredText = (noun, max) =>
	z.string({ error: `Enter ${noun}.` }).pipe(looseText(noun, max).min(1, `Enter ${noun}.`));

export const optionalText = (noun, max) =>
	looseText(noun, max)
		.nullish()
		.transform(value => value ?? "");

export const numberBetween = (noun, min, max) => {
	const range = `${capitalised(noun)} must be from ${min} to ${max.toLocaleString("en-US")}.`;
	return z
		.number({ error: `Enter ${noun} as a number.` })
		.min(min, range)
		.max(max, range);
};

export const newId = z.guid("An id must be a UUID.").toLowerCase();

/** Another record's id. One that names nothing is "not found", whatever its shape. */
export const reference = noun => requiredText(`the ${noun}`, 100).transform(id => id.toLowerCase());

export const timestamp = z.iso.datetime({
	offset: true,
	error: "Write a time like 2027-01-06T14:30:00Z.",
});

const DAY_MESSAGE = "Write a date like 2027-01-06.";
export const day = z.iso.date(DAY_MESSAGE).refine(value => value >= "1000", DAY_MESSAGE);

export const clockTime = z.iso.time({ precision: -1, error: "Write a time like 14:30." });

export const email = z
	.string({ error: "Enter an e-mail address." })
	.trim()
	.toLowerCase()
	.max(254, "That e-mail address is too long.")
	.pipe(z.email("Enter an e-mail address like name@example.com."));

export const copyToken = z.string().regex(/^[\w-]{22,128}$/, "A copy token is 128 random bits.");

const namePath = issue => {
	const reason = z.config().localeError?.(issue) ?? "not valid";
	return `${issue.path?.join(".") || "The request"}: ${reason}`;
};

/** The clean value, or a refusal that names each bad field by its dotted path. */
export function parseOrRefuse(schema, value) {
	const parsed = schema.safeParse(value, { error: namePath });
	if (parsed.success) return parsed.data;
	const fields = new Map();
	for (const { path, message } of parsed.error.issues.slice(0, 50)) {
		const key = path.join(".");
		if (!fields.has(key)) fields.set(key, message);
	}
	throw invalidFields(Object.fromEntries(fields));
}
