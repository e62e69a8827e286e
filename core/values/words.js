export const capitalised = words => words[0].toUpperCase() + words.slice(1);

export const countOf = (count, noun) =>
	`${count.toLocaleString("en-US")} ${noun}${count === 1 ? "" : "s"}`;

/** Without case, spaces or dashes, as plates and numbers are compared. */
export const bare = words => words.toLowerCase().replace(/[\s-]/g, "");
