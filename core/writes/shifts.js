import { DRIVERS, MANAGERS, hasRole } from "../company/roles.js";
import { openShiftOf, shiftRefusal } from "../inspections/shiftRule.js";
import { lookUp } from "../records/collections.js";
import { Refusal, mustExist } from "../refusals.js";
import { reference } from "../values/schemas.js";
import { laterOf } from "../values/time.js";
import { act, creation } from "./inputs.js";
import { alreadyDone, changeTo } from "./perform.js";

const ended = (shift, at) => ({ ...shift, endedAt: laterOf(at, shift.startedAt) });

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
			truckId: inspection.truckId,
			inspectionId,
			inspectedAt: inspection.submittedAt,
			startedAt: at,
			endedAt: null,
			postTripId: null,
		};
		// A driver has one shift at a time: the later one ends the earlier, whichever arrives first.
		const open = openShiftOf(records, actor.userId);
		if (open?.startedAt > at) return changeTo("shifts", ended(record, open.startedAt));
		return { record, changes: { shifts: open ? [ended(open, at), record] : [record] } };
	},
};

export const endShift = {
	route: "POST /shifts/:shiftId/end",
	roles: DRIVERS,
	schema: act({ shiftId: reference("shift") }),
	describe: () => "End shift",
	decide({ shiftId }, { records, actor, at }) {
		const shift = mustExist(lookUp(records.shifts, shiftId), "shift");
		mustExist(shift.driverId === actor.userId || hasRole(actor, MANAGERS), "shift");
		return shift.endedAt ? alreadyDone("shifts", shift) : changeTo("shifts", ended(shift, at));
	},
};
