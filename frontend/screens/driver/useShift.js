import { useNavigation } from "@react-navigation/native";
import { owesPostTrip } from "@towing/core/inspections/postTrip";
import {
	inspectionsToday,
	needBeforeNextJob,
	openShiftOf,
	shiftRefusal,
} from "@towing/core/inspections/shiftRule";
import { warn } from "../../services/toasts";
import { useCompany, useMe, useMoment, useRecords, useSave } from "../../store/hooks";

export const SHIFT_NEEDS = {
	shift: "Start your shift before you begin a job.",
	truck: "Your truck is out of service. Inspect another before your next job.",
	inspection: "Your inspection is over 24 hours old. Do a new one before your next job.",
};

/** Where the driver stands: their shift, their latest inspection, and what is in the way. */
export function useShift() {
	const navigation = useNavigation();
	const records = useRecords();
	const { userId } = useMe();
	const { features } = useCompany();
	const moment = useMoment();
	const save = useSave();

	const shift = openShiftOf(records, userId);
	const inspection =
		inspectionsToday(records, userId, moment).find(({ id }) => id !== shift?.postTripId) ??
		records.inspections[shift?.inspectionId];
	const refusal = shiftRefusal(records, inspection, moment);

	return {
		shift,
		inspection,
		postTrip: records.inspections[shift?.postTripId],
		owesPostTrip: Boolean(shift) && owesPostTrip(shift, features),
		truck: records.trucks[shift?.truckId],
		need: needBeforeNextJob(records, userId, moment.at),
		/** A newer pass than the one that the shift is running on. */
		canSwitch: Boolean(shift) && !refusal && inspection.id !== shift.inspectionId,
		start() {
			if (!refusal) return save("startShift", { inspectionId: inspection.id });
			warn(refusal.message);
			navigation.navigate("Inspection");
		},
		end: () => save("endShift", { shiftId: shift.id }),
	};
}
