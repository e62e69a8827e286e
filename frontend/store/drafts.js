import { createSlice } from "@reduxjs/toolkit";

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
			draft.answers[key] = answer;
			// Ink drawn under one set of answers must not close another.
			if (draft.signature?.strokes) draft.signature.strokes = [];
		},
		draftDropped(state, { payload: id }) {
			delete state.byId[id];
		},
	},
});

export const { draftChanged, answerChanged, draftDropped } = draftsSlice.actions;
