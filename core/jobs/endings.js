import { isClosed } from "../workflows/steps.js";

/** How a job can end short of completion. It stays open, at its step, until dispatch cancels it. */
export const ENDING_LABELS = {
	gone_on_arrival: "Gone on arrival",
	refused: "Refused",
	unsuccessful: "Unsuccessful",
};

export const COMMON_REASONS = {
	gone_on_arrival: ["No vehicle at the address", "Customer got it going", "Another truck took it"],
	refused: ["Would not sign the consent", "Would not accept the price", "No longer wants help"],
	unsuccessful: ["Needs different equipment", "Could not reach the vehicle", "Not safe to work"],
};

export const describeEnding = ({ outcome, reason }) => `${ENDING_LABELS[outcome]}: ${reason}`;

/** The id of the live call-out invoice of a job that was then carried on. It does not bill the work. */
export const overtakenCallOut = ({ ending, invoiceId, callOutId }) =>
	(!ending && invoiceId === callOutId && invoiceId) || undefined;

/** Reported as ended, and not yet cancelled or given to another driver. */
export const awaitsDispatch = job => Boolean(job.ending) && !isClosed(job);
