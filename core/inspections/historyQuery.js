import { z } from "zod";
import { LIMITS } from "../limits.js";
import { day, newId, reference, timestamp } from "../values/schemas.js";
import { addDays } from "../values/time.js";
import { newestFirst } from "./history.js";

/** Days in the company's zone, both included. Either end may be left open. */
export const dayRange = z
	.object({ from: day.optional(), to: day.optional() })
	.refine(({ from, to }) => !from || !to || from <= to, {
		path: ["to"],
		error: "The last day cannot be before the first day.",
	});

export const truckFilter = { truckId: reference("truck").optional() };

export const inspectionFilters = {
	...truckFilter,
	flagged: z.stringbool("“flagged” is true or false.").optional(),
	result: z.enum(["pass", "fail"], "A result is “pass” or “fail”.").optional(),
};

/** Each end's problem, for a form whose blank days are "". */
export function rangeProblems({ from, to }) {
	const { error } = dayRange.safeParse({ from: from || undefined, to: to || undefined });
	return Object.fromEntries(error?.issues.map(({ path, message }) => [path[0], message]) ?? []);
}

/** The ranges that offices ask for most: `[{ label, from, to }]`. */
export function usualRanges(today) {
	const monthOf = date => `${date.slice(0, 8)}01`;
	const endOfLastMonth = addDays(monthOf(today), -1);
	return [
		{ label: "Last 30 days", from: addDays(today, -29), to: today },
		{ label: "Last month", from: monthOf(endOfLastMonth), to: endOfLastMonth },
		{ label: "Past year", from: addDays(today, -364), to: today },
	];
}

const position = z.tuple([timestamp.refine(at => at >= "1000" && at.endsWith("Z")), newId]);

/** Entries come from several tables, so a cursor holds the last one's time as well as its id. */
export const historyCursor = z
	.string()
	.transform(cursor => position.safeParse(cursor.split("_")).data)
	.refine(Boolean, "Pass the last page's `next` as the cursor.")
	.transform(([at, id]) => ({ at, id }))
	.optional();

/** `{ items, next }` from the entries that lie beyond the cursor, in any order. */
export function pageOf(entries, size = LIMITS.pageSize) {
	const items = [...entries].sort(newestFirst).slice(0, size);
	const last = entries.length > size && items.at(-1);
	return { items, next: last ? `${last.at}_${last.id}` : null };
}
