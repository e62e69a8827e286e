import { createSlice } from "@reduxjs/toolkit";

const without = (list, ids) => list.filter(({ id }) => !ids.includes(id));

export const isHandedOver = (queue, entry) =>
	!queue.writes.some(({ id }) => id === entry.handoverId);

/** Whether a write for this record was ever saved here, even one that the server has overtaken. */
export const holdsRecord = ({ writes, discarded }, id) =>
	[...writes, ...discarded].some(({ input }) => input.id === id);

/**
 * A PendingWrite is `{ id, name, input, label, about, lane, files, creates }`.
 * A discarded one adds `reason`, and `handoverId` if it is evidence on its way to the office.
 */
export const queueSlice = createSlice({
	name: "queue",
	initialState: { writes: [], discarded: [] },
	reducers: {
		writeQueued(state, { payload: write }) {
			state.writes.push(write);
		},
		writeRemoved(state, { payload: id }) {
			state.writes = without(state.writes, [id]);
		},
		/** One action, so that evidence is never in neither list. */
		writesDiscarded(state, { payload: { ids, discarded, handovers } }) {
			state.writes = [...without(state.writes, ids), ...handovers];
			state.discarded.push(...discarded);
		},
		discardedDismissed(state, { payload: ids }) {
			state.discarded = state.discarded.filter(
				entry => !ids.includes(entry.id) || !isHandedOver(state, entry),
			);
		},
	},
});

export const { writeQueued, writeRemoved, writesDiscarded, discardedDismissed } =
	queueSlice.actions;
