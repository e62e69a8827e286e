import { MANAGERS } from "@towing/core/company/roles";
import { InspectionsScreen } from "../screens/manage/history/InspectionsScreen";
import { TruckHistoryScreen } from "../screens/manage/history/TruckHistoryScreen";

/** See screens.js for the shape. */
export const HISTORY_SCREENS = {
	TruckHistory: [MANAGERS, "trucks/:truckId/history", TruckHistoryScreen],
	Inspections: [MANAGERS, "inspections", InspectionsScreen],
};
