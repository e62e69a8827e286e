import { failureMessage } from "../inspections/alerts.js";
import { describeVehicle } from "../jobs/vehicle.js";
import { alertIdOf, subjectOf } from "./alerts.js";

/**
 * A push is `{ id, topic, title, body, subject }`, and its `subject` is what a tap opens. One that
 * tells the same news as a stored alert has that alert's id.
 */
export const PUSH_TOPICS = { jobs: "New jobs", trucks: "Trucks out of service" };

function failurePush(inspection, userId) {
	if (inspection.driverId === userId) return undefined;
	return {
		id: alertIdOf(inspection.id, userId),
		topic: "trucks",
		...failureMessage(inspection),
		subject: { kind: "inspection", id: inspection.id },
	};
}

const assignmentPush = ({ id, priority, pickup, vehicle, customerName }) => ({
	id,
	topic: "jobs",
	title: `${priority === "urgent" ? "Urgent" : "New"} job: ${pickup.address}`,
	body: describeVehicle(vehicle) || customerName,
	subject: { kind: "job", id },
});

/** Realtime event → the push, if any, that `(payload, userId)` makes. */
export const PUSHES = { "inspection.failed": failurePush, "job.assigned": assignmentPush };

export const alertPush = (alert, records, member) => ({
	id: alert.id,
	topic: "trucks",
	title: alert.title,
	body: alert.body,
	subject: subjectOf(alert, records, member),
});
