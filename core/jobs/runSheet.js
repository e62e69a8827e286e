import { ascendingBy } from "../records/collections.js";
import { isClosed } from "../workflows/steps.js";

/** Sequence is the order of assignment, counted for each driver and day. */
export const inRunOrder = ascendingBy("runDate", "sequence", "createdAt");

/** Today's sheet also holds what is still open from earlier days, and what closed today. */
export function isOnSheet(job, day, today) {
	if (job.runDate === day) return true;
	return day === today && job.runDate < today && (!isClosed(job) || job.closedOn === today);
}

export function describeWindow({ windowStart, windowEnd }) {
	if (windowStart && windowEnd) return `${windowStart}–${windowEnd}`;
	return (windowStart && `From ${windowStart}`) || (windowEnd && `By ${windowEnd}`) || "";
}

/** A service type is any text; "jump_start" reads as "Jump start". */
export const serviceName = ({ serviceType }) =>
	serviceType[0].toUpperCase() + serviceType.slice(1).replaceAll("_", " ");
