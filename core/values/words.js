export const capitalised = words => words[0].toUpperCase() + words.slice(1);

export const countOf = (count, noun) =>
	`${count.toLocaleString("en-US")} ${noun}${count === 1 ? "" : "s"}`;

/** Without case, spaces or dashes, as plates and numbers are compared. */
export const bare = words => words.toLowerCase().replace(/[\s-]/g, "");

/** The records' labels in a line, up to `most`. A label may hold commas of its own. */
export function listLabels(records, most = 3) {
	const named = records.slice(0, most).map(({ label }) => label);
	const more = records.length > most ? ` and ${countOf(records.length - most, "other")}` : "";
	return named.join("; ") + more;
}

/** Letters and digits only, so that it is safe on every device and in a header. */
export const fileNameOf = (words, extension) =>
	`${
		words
			.join(" ")
			.match(/[\p{L}\p{N}]+/gu)
			?.join("-") ?? "File"
	}.${extension}`;
