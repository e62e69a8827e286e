import { DRIVERS } from "@towing/core/company/roles";
import { InspectionScreen } from "../screens/driver/InspectionScreen";
import { RunSheetScreen } from "../screens/driver/RunSheetScreen";

/** A driver's screens outside a job. See screens.js for the shape. */
export const SHIFT_SCREENS = {
	RunSheet: [DRIVERS, "run-sheet", RunSheetScreen],
	Inspection: [DRIVERS, "inspection", InspectionScreen],
};
