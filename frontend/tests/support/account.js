import { readTypedInvoice } from "@towing/core/invoices/draft";
import { openAccount } from "../../store/account";
import { answerChanged, draftChanged, draftDropped } from "../../store/drafts";
import { beginForm, submitDraft } from "../../store/forms";
import { addPhoto } from "../../store/photos";
import { beginInvoice, issueInvoice } from "../../store/invoices";
import { saveWrite } from "../../store/saveWrite";
import { selectRecords } from "../../store/selectors";
import { kill } from "../fakes/phone";
import { setSignal } from "../fakes/server";
import { AN_X, signInOf } from "./office";

const opened = [];
afterEach(() => Promise.all(opened.splice(0).map(account => account.close())));

/** Moves the fake clock. A second is enough for all that the app does unprompted, bar a retry. */
export const pass = (milliseconds = 1000) => jest.advanceTimersByTimeAsync(milliseconds);

export async function signal(connected) {
	setSignal(connected);
	await pass();
}

/** What a driver's screens do, without the screens. */
function actsOn({ dispatch, getState }) {
	const draft = id => getState().drafts.byId[id];
	const begin = (subject, { templateId, templateVersion: version }) =>
		dispatch(beginForm(subject, { templateId, version }));
	const answer = (id, key, value) => dispatch(answerChanged({ id, key, answer: value }));

	async function signedConsent(job, form, { photos = 0, signerName = "Sample Signer" } = {}) {
		const id = begin({ jobId: job.id }, form);
		for (let count = 0; count < photos; count++) await dispatch(addPhoto(id, "photos"));
		answer(id, "agreed", true);
		dispatch(draftChanged({ id, signature: { ...AN_X, signerName } }));
		return id;
	}

	function invoiceAction(job) {
		const id = dispatch(beginInvoice(job.id));
		const typed = { ...draft(id), paymentMethod: "cash" };
		const lines = readTypedInvoice(typed, 0).lines.map(({ line }) => line);
		return issueInvoice(typed, lines);
	}

	async function finish(action) {
		const record = await dispatch(action);
		dispatch(draftDropped(record.id));
		return record;
	}

	return {
		...{ draft, begin, answer, signedConsent, invoiceAction },
		submit: id => finish(submitDraft(id)),
		takeConsent: async (...details) => finish(submitDraft(await signedConsent(...details))),
		invoice: job => finish(invoiceAction(job)),
		move: (job, step) => dispatch(saveWrite("moveJob", { jobId: job.id, step })),
	};
}

export async function open(member) {
	const onDeactivated = jest.fn();
	const account = await openAccount(signInOf(member), { onDeactivated });
	opened.push(account);
	await pass();
	const { dispatch, getState } = account.store;
	return {
		...actsOn(account.store),
		...{ dispatch, getState, onDeactivated, close: account.close, refresh: account.refresh },
		records: () => selectRecords(getState()),
		waiting: () => getState().queue.writes.map(({ name }) => name),
		discarded: () => getState().queue.discarded,
		kill: () => kill(account.close),
		async restart() {
			await kill(account.close);
			return open(member);
		},
	};
}
