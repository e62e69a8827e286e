import { factsOf } from "@towing/core/documents/facts";
import { prefilledLines } from "@towing/core/invoices/lines";
import { overtakenCallOut } from "@towing/core/jobs/endings";
import { newCopyToken, newId } from "../services/ids";
import { draftChanged } from "./drafts";
import { findDraft } from "./forms";
import { saveWrite } from "./saveWrite";
import { selectRecords } from "./selectors";

export const keyedLine = line => ({ ...line, key: newId() });

/** A call-out has a draft of its own, so the tow's is still there if the job is carried on. */
const subjectOf = (state, jobId) => ({
	jobId,
	isInvoice: true,
	isCallOut: selectRecords(state).jobs[jobId]?.ending ? true : undefined,
});

export const findInvoiceDraft = (state, jobId) => findDraft(state, subjectOf(state, jobId));

/** Returns the id of the job's invoice draft, beginning one if need be. */
export const beginInvoice = jobId => (dispatch, getState) => {
	const begun = findInvoiceDraft(getState(), jobId);
	if (begun) return begun.id;
	const id = newId();
	const lines = prefilledLines(selectRecords(getState()), jobId).map(keyedLine);
	dispatch(draftChanged({ id, ...subjectOf(getState(), jobId), lines }));
	return id;
};

/** The tax rate and currency travel with it, so the server records what the customer was shown. */
export const issueInvoice = ({ id, jobId, paymentMethod }, lines) =>
	saveWrite("issueInvoice", world => ({
		...{ id, jobId, lines, paymentMethod },
		replacesId: overtakenCallOut(world.records.jobs[jobId]),
		taxRatePct: world.company.taxRatePct,
		currency: world.company.currency,
		facts: factsOf({ job: world.records.jobs[jobId] }, world),
		copyToken: newCopyToken(),
	}));
