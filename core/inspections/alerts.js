import { alertsTo, managerIds } from "../alerts/alerts.js";
import { allOf } from "../records/collections.js";
import { listLabels } from "../values/words.js";
import { findingsOf } from "./report.js";
import { isMajor } from "./results.js";

/** The words of a failed inspection's notification and of its stored alert. */
export function failureMessage(inspection) {
	const { facts, purpose } = inspection;
	const what = purpose === "defect_report" ? "has a major defect" : "failed its inspection";
	return {
		title: `${facts.truckPlate} ${what}`,
		body: `${listLabels(findingsOf(inspection).filter(isMajor))}. Reported by ${facts.driverName}.`,
	};
}

/** For the managers, and for any other driver who is on shift in the truck. */
export function failureAlerts(inspection, { records, at }) {
	const { id, truckId, driverId } = inspection;
	const driving = allOf(records.shifts).filter(
		shift => shift.truckId === truckId && !shift.endedAt,
	);
	const userIds = [...managerIds(records), ...driving.map(shift => shift.driverId)];
	return alertsTo(
		userIds.filter(userId => userId !== driverId),
		{ kind: "inspection_failed", subjectId: id, truckId, ...failureMessage(inspection) },
		at,
	);
}

/** For the driver and the managers, when a phone that was offline did `what` in a grounded truck. */
export function groundedAlerts({ subjectId, truck, what }, { records, actor, at }) {
	const news = { kind: "truck_grounded", subjectId, truckId: truck.id };
	const title = `${truck.plate} was taken out of service while a phone was offline`;
	const tell = (userIds, body) => alertsTo(userIds, { ...news, title, body }, at);
	const others = managerIds(records).filter(userId => userId !== actor.userId);
	return [
		...tell([actor.userId], `You ${what} in it before your phone had heard.`),
		...tell(others, `${actor.displayName} ${what} in it before the phone had heard.`),
	];
}
