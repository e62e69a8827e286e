import { DRIVERS, EVERYONE } from "@towing/core/company/roles";
import { DocumentScreen } from "../screens/common/DocumentScreen";
import { FormScreen } from "../screens/driver/FormScreen";
import { InvoiceScreen } from "../screens/driver/InvoiceScreen";
import { JobScreen } from "../screens/driver/JobScreen";
import { SignScreen } from "../screens/driver/SignScreen";

// A stroke that starts at the edge must not swipe the signature pad away.
export const NO_SWIPE = { gestureEnabled: false };

/** The screens that a job is worked on, a real one or a pretend one. See screens.js for the shape. */
export const JOB_SCREENS = {
	Job: [EVERYONE, "job/:jobId", JobScreen],
	Form: [DRIVERS, "form/:draftId", FormScreen],
	Sign: [DRIVERS, "sign/:draftId", SignScreen, NO_SWIPE],
	Invoice: [EVERYONE, "invoice/:draftId", InvoiceScreen],
	Document: [EVERYONE, "document/:kind/:id", DocumentScreen],
};
