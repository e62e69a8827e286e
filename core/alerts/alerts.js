import { MANAGERS, hasRole } from "../company/roles.js";
import { allOf, ascendingBy } from "../records/collections.js";

export const managerIds = records =>
	allOf(records.members)
		.filter(member => member.active && hasRole(member, MANAGERS))
		.map(({ userId }) => userId);

/**
 * News that must reach people whose app is closed: one record for each of them, shown until it is
 * read. `message` is `{ kind, subjectId, truckId, title, body }`.
 */
export const alertsTo = (userIds, message, now) =>
	[...new Set(userIds)].map(userId => ({
		...{ id: `${message.subjectId}.${userId}`, userId, ...message },
		...{ raisedAt: now, readAt: null },
	}));

/** Newest first. */
export const unreadAlerts = (records, userId) =>
	allOf(records.alerts)
		.filter(alert => alert.userId === userId && !alert.readAt)
		.sort(ascendingBy("raisedAt", "id"))
		.reverse();
