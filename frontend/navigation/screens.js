import { EVERYONE, MANAGERS, OFFICE, hasRole } from "@towing/core/company/roles";
import { DispatchScreen } from "../screens/dispatch/DispatchScreen";
import { NewJobScreen } from "../screens/dispatch/NewJobScreen";
import { CompanyScreen } from "../screens/manage/CompanyScreen";
import { BuilderScreen } from "../screens/manage/builder/BuilderScreen";
import { FeaturesScreen } from "../screens/manage/FeaturesScreen";
import { DefectScreen } from "../screens/manage/fleet/DefectScreen";
import { DefectsScreen } from "../screens/manage/fleet/DefectsScreen";
import { FleetScreen } from "../screens/manage/fleet/FleetScreen";
import { FormsScreen } from "../screens/manage/forms/FormsScreen";
import { WorkflowScreen } from "../screens/manage/workflows/WorkflowScreen";
import { WorkflowsScreen } from "../screens/manage/workflows/WorkflowsScreen";
import { InspectionsScreen } from "../screens/manage/history/InspectionsScreen";
import { TruckHistoryScreen } from "../screens/manage/history/TruckHistoryScreen";
import { HomeScreen } from "../screens/manage/HomeScreen";
import { PeopleScreen } from "../screens/manage/PeopleScreen";
import { RatesScreen } from "../screens/manage/RatesScreen";
import { SetAsideListScreen, SetAsideRecordScreen } from "../screens/manage/SetAsideScreens";
import { TrucksScreen } from "../screens/manage/TrucksScreen";
import { DiscardedScreen } from "../screens/common/DiscardedScreen";
import { SettingsScreen } from "../screens/common/SettingsScreen";
import { SyncScreen } from "../screens/common/SyncScreen";
import { JOB_SCREENS, NO_SWIPE } from "./jobScreens";
import { SHIFT_SCREENS } from "./shiftScreens";

/** Name → [who has it, its URL in the browser, its component, its options]. */
const SCREENS = {
	...SHIFT_SCREENS,
	...JOB_SCREENS,
	Sync: [EVERYONE, "sync", SyncScreen],
	Discarded: [EVERYONE, "discarded/:id", DiscardedScreen],
	Settings: [EVERYONE, "settings", SettingsScreen],

	Dispatch: [OFFICE, "dispatch", DispatchScreen],
	NewJob: [OFFICE, "new-job", NewJobScreen],

	Home: [MANAGERS, "home", HomeScreen],
	Trucks: [MANAGERS, "trucks", TrucksScreen],
	Fleet: [MANAGERS, "fleet", FleetScreen],
	Defects: [MANAGERS, "defects", DefectsScreen],
	Defect: [MANAGERS, "defect/:defectId", DefectScreen, NO_SWIPE],
	TruckHistory: [MANAGERS, "trucks/:truckId/history", TruckHistoryScreen],
	Inspections: [MANAGERS, "inspections", InspectionsScreen],
	Rates: [MANAGERS, "rates", RatesScreen],
	People: [MANAGERS, "people", PeopleScreen],
	Forms: [MANAGERS, "forms", FormsScreen],
	Builder: [MANAGERS, "forms/:templateId", BuilderScreen],
	Workflows: [MANAGERS, "workflows", WorkflowsScreen],
	Workflow: [MANAGERS, "workflows/:serviceType", WorkflowScreen],
	Features: [MANAGERS, "features", FeaturesScreen],
	Company: [MANAGERS, "company", CompanyScreen],
	SetAside: [MANAGERS, "set-aside", SetAsideListScreen],
	SetAsideRecord: [MANAGERS, "set-aside/:id", SetAsideRecordScreen],
};

export const screensFor = role =>
	Object.entries(SCREENS)
		.filter(([, [roles]]) => hasRole({ role }, roles))
		.map(([name, [, path, component, options]]) => ({ name, path, component, options }));
