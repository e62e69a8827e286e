import { createSlice } from "@reduxjs/toolkit";
import { fitsField } from "@towing/core/forms/draftShapes";
import { versionKey } from "@towing/core/forms/versions";
import { allOf, lookUp } from "@towing/core/records/collections";
import { changesReceived } from "./cache";

/** A form that is being previewed can change under its answers. A published one never does. */
function dropMisfitAnswers(state, { payload: { templateVersions = [] } }) {
	for (const { id, fields } of templateVersions) {
		for (const { answers } of allOf(state.byId).filter(draft => versionKey(draft) === id)) {
			for (const field of fields) {
				const answer = lookUp(answers, field.key);
				if (answer !== undefined && !fitsField(field, answer)) delete answers[field.key];
			}
		}
	}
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
			// Ink drawn under one set of answers must not close another.
			if (draft.signature?.strokes) draft.signature.strokes = [];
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
	extraReducers: builder => builder.addCase(changesReceived, dropMisfitAnswers),
});

export const { draftChanged, answerChanged, pageTurned, draftDropped } = draftsSlice.actions;
