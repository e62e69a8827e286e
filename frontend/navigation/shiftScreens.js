import { DRIVERS } from "@towing/core/company/roles";
import { GroundedScreen } from "../screens/driver/inspection/GroundedScreen";
import { InspectionScreen } from "../screens/driver/inspection/InspectionScreen";
import { ReportDefectScreen } from "../screens/driver/inspection/ReportDefectScreen";
import { ReportScreen } from "../screens/driver/report/ReportScreen";
import { RunSheetScreen } from "../screens/driver/RunSheetScreen";

/** A driver's screens outside a job. See screens.js for the shape. */
export const SHIFT_SCREENS = {
	RunSheet: [DRIVERS, "run-sheet", RunSheetScreen],
	Inspection: [DRIVERS, "inspection", InspectionScreen],
	Report: [DRIVERS, "report/:inspectionId", ReportScreen],
	ReportDefect: [DRIVERS, "report-defect", ReportDefectScreen],
	Grounded: [DRIVERS, "grounded/:inspectionId", GroundedScreen],
};
