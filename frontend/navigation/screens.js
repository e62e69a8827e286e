import { DRIVERS, EVERYONE, MANAGERS, OFFICE, hasRole } from "@towing/core/company/roles";
import { DispatchScreen } from "../screens/dispatch/DispatchScreen";
import { NewJobScreen } from "../screens/dispatch/NewJobScreen";
import { FormScreen } from "../screens/driver/FormScreen";
import { InspectionScreen } from "../screens/driver/InspectionScreen";
import { InvoiceScreen } from "../screens/driver/InvoiceScreen";
import { JobScreen } from "../screens/driver/JobScreen";
import { RunSheetScreen } from "../screens/driver/RunSheetScreen";
import { SignScreen } from "../screens/driver/SignScreen";
import { CompanyScreen } from "../screens/manage/CompanyScreen";
import { DefectScreen } from "../screens/manage/DefectScreen";
import { FormsScreen } from "../screens/manage/FormsScreen";
import { HomeScreen } from "../screens/manage/HomeScreen";
import { PeopleScreen } from "../screens/manage/PeopleScreen";
import { RatesScreen } from "../screens/manage/RatesScreen";
import { SetAsideListScreen, SetAsideRecordScreen } from "../screens/manage/SetAsideScreens";
import { TrucksScreen } from "../screens/manage/TrucksScreen";
import { DiscardedScreen } from "../screens/common/DiscardedScreen";
import { DocumentScreen } from "../screens/common/DocumentScreen";
import { SettingsScreen } from "../screens/common/SettingsScreen";
import { SyncScreen } from "../screens/common/SyncScreen";

// A stroke that starts at the edge must not swipe the signature pad away.
const NO_SWIPE = { gestureEnabled: false };

/** Name → [who has it, its URL in the browser, its component, its options]. */
const SCREENS = {
	RunSheet: [DRIVERS, "run-sheet", RunSheetScreen],
	Inspection: [DRIVERS, "inspection", InspectionScreen],
	Form: [DRIVERS, "form/:draftId", FormScreen],
	Sign: [DRIVERS, "sign/:draftId", SignScreen, NO_SWIPE],

	Job: [EVERYONE, "job/:jobId", JobScreen],
	Invoice: [EVERYONE, "invoice/:draftId", InvoiceScreen],
	Document: [EVERYONE, "document/:kind/:id", DocumentScreen],
	Sync: [EVERYONE, "sync", SyncScreen],
	Discarded: [EVERYONE, "discarded/:id", DiscardedScreen],
	Settings: [EVERYONE, "settings", SettingsScreen],

	Dispatch: [OFFICE, "dispatch", DispatchScreen],
	NewJob: [OFFICE, "new-job", NewJobScreen],

	Home: [MANAGERS, "home", HomeScreen],
	Trucks: [MANAGERS, "trucks", TrucksScreen],
	Defect: [MANAGERS, "defect/:defectId", DefectScreen, NO_SWIPE],
	Rates: [MANAGERS, "rates", RatesScreen],
	People: [MANAGERS, "people", PeopleScreen],
	Forms: [MANAGERS, "forms", FormsScreen],
	Company: [MANAGERS, "company", CompanyScreen],
	SetAside: [MANAGERS, "set-aside", SetAsideListScreen],
	SetAsideRecord: [MANAGERS, "set-aside/:id", SetAsideRecordScreen],
};

export const screensFor = role =>
	Object.entries(SCREENS)
		.filter(([, [roles]]) => hasRole({ role }, roles))
		.map(([name, [, path, component, options]]) => ({ name, path, component, options }));
