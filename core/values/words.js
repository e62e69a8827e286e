export const capitalised = words => words[0].toUpperCase() + words.slice(1);

export const countOf = (count, noun) =>
	`${count.toLocaleString("en-US")} ${noun}${count === 1 ? "" : "s"}`;
