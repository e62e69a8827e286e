import { MANAGERS } from "../company/roles.js";
import { audienceOf } from "./audiences.js";
import { eachChange, withChanges } from "./collections.js";

const only = userId => ({ roles: [], userId });

function jobEvents(job, previous, audience) {
	const formerDriverId = previous?.assignedDriverId;
	const events = [{ name: "job.updated", audience, payload: job }];
	if (job.assignedDriverId && job.assignedDriverId !== formerDriverId) {
		events.push({ name: "job.assigned", audience: only(job.assignedDriverId), payload: job });
		if (formerDriverId) {
			const payload = { id: job.id, number: job.number };
			events.push({ name: "job.withdrawn", audience: only(formerDriverId), payload });
		}
	}
	return events;
}

const accessChanged = (previous, member) =>
	previous && (previous.role !== member.role || previous.active !== member.active);

/** The realtime events that a committed write causes: `[{ name, audience, payload }]`. */
export function eventsFor(changes, before) {
	const after = withChanges(before, changes);
	return eachChange(changes).flatMap(([collection, record]) => {
		const audience = audienceOf(collection, record, after);
		if (collection === "jobs") return jobEvents(record, before.jobs[record.id], audience);

		const events = [{ name: "records.changed", audience, payload: { [collection]: [record] } }];
		if (collection === "inspections" && record.result === "fail" && record.revision === 1) {
			events.push({ name: "inspection.failed", audience: { roles: MANAGERS }, payload: record });
		}
		if (collection === "members" && accessChanged(before.members[record.userId], record)) {
			events.push({ name: "access.changed", audience: only(record.userId), payload: record });
		}
		return events;
	});
}
