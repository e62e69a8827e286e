import { driverDayOf } from "@towing/core/inspections/driverDay";
import { owesPostTrip } from "@towing/core/inspections/postTrip";
import { needBeforeNextJob } from "@towing/core/inspections/shiftRule";
import { useCompany, useMe, useMoment, useRecords } from "../../store/hooks";

export const SHIFT_NEEDS = {
	shift: "Start your shift before you begin a job.",
	truck: "Your truck is out of service. Inspect another before your next job.",
	review: "Your truck has been repaired. Inspect it and review the repair before your next job.",
	inspection: "Your inspection is no longer valid. Do a new one before your next job.",
};

/** `driverDayOf`, with the shift's truck and post-trip, and what is needed before the next job. */
export function useShift() {
	const records = useRecords();
	const { userId } = useMe();
	const { features } = useCompany();
	const moment = useMoment();
	const day = driverDayOf(records, userId, moment);
	const { shift } = day;
	return {
		...day,
		truck: records.trucks[shift?.truckId],
		postTrip: records.inspections[shift?.postTripId],
		owesPostTrip: Boolean(shift) && owesPostTrip(shift, features),
		need: needBeforeNextJob(records, userId, moment.at),
	};
}
