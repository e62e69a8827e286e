import { createSlice, isAnyOf } from "@reduxjs/toolkit";
import { answerChanged, draftChanged } from "./drafts";
import { writeQueued, writeRemoved } from "./queue";

/** How this run of the app stands with the server and with storage. It is not stored. */
export const linkSlice = createSlice({
	name: "link",
	initialState: {
		userId: null,
		reachable: true,
		syncProblem: null,
		// "valid", "expired" or "deactivated"
		standing: "valid",
		// The write that storage has not yet confirmed. It is neither shown nor sent.
		unconfirmedId: null,
		// Write id → { attempts, reason, retryAt }
		setbacks: {},
		// "saved", "saving" or "failed"
		drafts: "saved",
		// The template that the builder is showing.
		openFormId: null,
		// Whether this is a rehearsal's store, which is neither stored nor sent.
		pretend: false,
	},
	reducers: {
		linkChanged: (state, { payload }) => void Object.assign(state, payload),
		sendFailed(state, { payload: { id, ...setback } }) {
			state.setbacks[id] = setback;
		},
		waitsCutShort(state) {
			for (const setback of Object.values(state.setbacks)) setback.retryAt = 0;
		},
	},
	extraReducers: builder =>
		builder
			.addCase(writeQueued, (state, { payload }) => void (state.unconfirmedId = payload.id))
			.addCase(writeRemoved, (state, { payload }) => void delete state.setbacks[payload])
			.addMatcher(isAnyOf(draftChanged, answerChanged), state => {
				if (state.drafts === "saved") state.drafts = "saving";
			}),
});

export const { linkChanged, sendFailed, waitsCutShort } = linkSlice.actions;
