import { createSlice } from "@reduxjs/toolkit";

// Ink drawn under one set of answers must not close another.
function wipeInk({ signature }) {
	if (signature?.strokes) signature.strokes = [];
}

/** Work in progress. A draft's id becomes its record's, so it cannot be submitted twice. */
export const draftsSlice = createSlice({
	name: "drafts",
	initialState: { byId: {} },
	reducers: {
		draftChanged(state, { payload: { id, ...changes } }) {
			state.byId[id] = { ...state.byId[id], id, ...changes };
		},
		answerChanged(state, { payload: { id, key, answer } }) {
			const draft = state.byId[id];
			if (answer === undefined) delete draft.answers[key];
			else draft.answers[key] = answer;
			wipeInk(draft);
		},
		/** What an inspection asks besides its checklist: `odometer`, `confirmedOdometer`, `verdicts`, and the `facts` behind them. */
		truckAnswersChanged(state, { payload: { id, ...changes } }) {
			wipeInk(Object.assign(state.byId[id], changes));
		},
		/**
		 * Where the driver is in a form.
		 *   key         a field of the page that is open or, in the review, that was just changed
		 *   review      the review is open
		 *   fromReview  the page was opened from the review, and leads back to it
		 *   reveal      scroll to `key`
		 *   checked     show what is wrong
		 */
		pageTurned(state, { payload: { id, ...position } }) {
			if (state.byId[id]) state.byId[id].position = position;
		},
		draftDropped(state, { payload: id }) {
			delete state.byId[id];
		},
	},
});

export const { draftChanged, answerChanged, truckAnswersChanged, pageTurned, draftDropped } =
	draftsSlice.actions;
