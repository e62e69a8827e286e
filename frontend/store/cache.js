import { createSlice, original } from "@reduxjs/toolkit";
import {
	NO_RECORDS,
	eachChange,
	keyOf,
	recordsFrom,
	withChanges,
} from "@towing/core/records/collections";

/** What the snapshot no longer has, but a draft or a queued write still names. */
function sparedFrom(previous, fresh, namedKeys) {
	// A defect that has left the snapshot is closed, and an old copy would show it as open.
	const { defects: _closed, ...others } = previous;
	const spared = Object.entries(others).map(([name, collection]) => {
		const kept = namedKeys
			.filter(key => collection[key] && !fresh[name][key])
			.map(key => collection[key]);
		return [name, name === "jobs" ? kept.map(job => ({ ...job, withdrawn: true })) : kept];
	});
	return Object.fromEntries(spared);
}

/** Keeps the objects that have not changed, so that screens and storage have nothing to redo. */
function reusing(previous, snapshot) {
	const lists = {};
	for (const [name, record] of eachChange(snapshot)) {
		const known = previous[name][keyOf(record)];
		(lists[name] ??= []).push(
			known?.revision === record.revision && !known.withdrawn ? known : record,
		);
	}
	return recordsFrom(lists);
}

/** The last state that the server gave. Pending writes are never patched into it. */
export const cacheSlice = createSlice({
	name: "cache",
	initialState: { records: NO_RECORDS, utcOffsets: null, clockOffset: 0 },
	reducers: {
		changesReceived(state, { payload: changes }) {
			state.records = withChanges(original(state).records, changes);
		},
		/** `meanwhile` holds the changes that arrived while the snapshot was on its way. */
		snapshotReceived(state, { payload: { records, utcOffsets, meanwhile, namedKeys } }) {
			const previous = original(state).records;
			const fresh = meanwhile.reduce(withChanges, reusing(previous, records));
			state.records = withChanges(fresh, sparedFrom(previous, fresh, namedKeys));
			state.utcOffsets = utcOffsets;
		},
		clockCorrected(state, { payload }) {
			state.clockOffset = payload;
		},
	},
});

export const { changesReceived, snapshotReceived, clockCorrected } = cacheSlice.actions;
