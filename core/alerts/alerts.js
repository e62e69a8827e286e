import { MANAGERS, hasRole } from "../company/roles.js";
import { maySeeJob } from "../jobs/access.js";
import { allOf, ascendingBy, lookUp } from "../records/collections.js";

export const managerIds = records =>
	allOf(records.members)
		.filter(member => member.active && hasRole(member, MANAGERS))
		.map(({ userId }) => userId);

export const alertIdOf = (subjectId, userId) => `${subjectId}.${userId}`;

/**
 * News that must reach people whose app is closed: one record for each of them, shown until it is
 * read. `message` is `{ kind, subjectId, truckId, title, body }`, and `at` is when it happened.
 */
export const alertsTo = (userIds, message, at) =>
	[...new Set(userIds)].map(userId => ({
		...{ id: alertIdOf(message.subjectId, userId), userId, ...message },
		...{ raisedAt: at, readAt: null },
	}));

/** Newest first. */
export const unreadAlerts = (records, userId) =>
	allOf(records.alerts)
		.filter(alert => alert.userId === userId && !alert.readAt)
		.sort(ascendingBy("raisedAt", "id"))
		.reverse();

/** What an alert opens for this member, as `{ kind, id }`. A driver may not read another's report. */
export function subjectOf({ kind, subjectId, truckId }, records, member) {
	const job = lookUp(records.jobs, subjectId);
	if (job && !job.withdrawn && maySeeJob(member, job)) return { kind: "job", id: job.id };
	if (!hasRole(member, MANAGERS)) return undefined;
	return kind === "inspection_failed"
		? { kind: "inspection", id: subjectId }
		: { kind: "truck", id: truckId };
}
