import { featuresAt } from "../company/features.js";
import { DRIVERS, MANAGERS, hasRole } from "../company/roles.js";
import { groundedAlerts } from "../inspections/alerts.js";
import { wasGroundedAt } from "../inspections/defects.js";
import { owesPostTrip } from "../inspections/postTrip.js";
import { openShiftOf, shiftAfter, shiftRefusal } from "../inspections/shiftRule.js";
import { lookUp } from "../records/collections.js";
import { Refusal, mustExist } from "../refusals.js";
import { reference } from "../values/schemas.js";
import { laterOf } from "../values/time.js";
import { act, creation } from "./inputs.js";
import { alreadyDone, changeTo } from "./perform.js";

const ended = (shift, at) => ({ ...shift, endedAt: laterOf(at, shift.startedAt) });

function mustNotOwePostTrip(shift, { company, at }) {
	if (owesPostTrip(shift, featuresAt(company, at))) throw new Refusal("post_trip_needed");
}

export const startShift = {
	route: "POST /shifts",
	roles: DRIVERS,
	creates: "shifts",
	schema: creation({ inspectionId: reference("inspection") }),
	describe: () => "Start shift",
	decide({ id, inspectionId }, context) {
		const { records, actor, at } = context;
		const inspection = mustExist(lookUp(records.inspections, inspectionId), "inspection");
		if (inspection.driverId !== actor.userId) {
			throw new Refusal("inspection_needed", "A shift needs your own inspection of the truck.");
		}
		const refusal = shiftRefusal(records, inspection, context);
		if (refusal) throw refusal;

		const record = {
			id,
			driverId: actor.userId,
			driverName: actor.displayName,
			truckId: inspection.truckId,
			inspectionId,
			inspectedAt: inspection.submittedAt,
			startedAt: at,
			endedAt: null,
			postTripId: null,
		};
		const truck = records.trucks[record.truckId];
		const warning = groundedAlerts({ subjectId: id, truck, what: "started a shift" }, context);
		const wasGrounded = wasGroundedAt(records, truck.id, at);
		// A driver has one shift at a time: the later one ends the earlier, whichever arrives first.
		const next = shiftAfter(records, actor.userId, at);
		if (next) {
			const past = ended(record, next.startedAt);
			return { record: past, changes: { shifts: [past], alerts: wasGrounded ? warning : [] } };
		}
		const open = openShiftOf(records, actor.userId);
		// In the same truck, the new shift's inspection has just checked what the old shift did to it.
		if (open && open.truckId !== record.truckId) mustNotOwePostTrip(open, context);
		return {
			record,
			changes: {
				shifts: open ? [ended(open, at), record] : [record],
				alerts: wasGrounded || truck.outOfService ? warning : [],
			},
		};
	},
};

export const endShift = {
	route: "POST /shifts/:shiftId/end",
	roles: DRIVERS,
	schema: act({ shiftId: reference("shift") }),
	describe: () => "End shift",
	decide({ shiftId }, context) {
		const { records, actor, at } = context;
		const shift = mustExist(lookUp(records.shifts, shiftId), "shift");
		const isOwn = shift.driverId === actor.userId;
		mustExist(isOwn || hasRole(actor, MANAGERS), "shift");
		if (shift.endedAt) return alreadyDone("shifts", shift);
		if (isOwn) mustNotOwePostTrip(shift, context);
		return changeTo("shifts", ended(shift, at));
	},
};
