import { eachChange, keyOf } from "@towing/core/records/collections";

/** The values that differ. `core` leaves every unchanged value the same object. */
export const changedValues = (before, after) =>
	Object.fromEntries(Object.entries(after).filter(([name, value]) => before[name] !== value));

/** One row for an act, in its transaction: the records it created, and what it changed in others. */
export function audit({ store, actor, now }, { action, recordId, at = now, changes = {}, before }) {
	const summary = eachChange(changes).map(([collection, record]) => {
		const previous = before[collection][keyOf(record)];
		const change = previous ? { set: changedValues(previous, record) } : { created: true };
		return { collection, id: keyOf(record), ...change };
	});
	const event = { actorId: actor.userId, action, recordId, changes: summary, at, receivedAt: now };
	store.insert("auditEvents", event);
}
