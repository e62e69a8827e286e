import { createSelector, lruMemoize } from "@reduxjs/toolkit";
import { withChanges } from "@towing/core/records/collections";
import { Refusal } from "@towing/core/refusals";
import { isoTime, offsetFromTable } from "@towing/core/values/time";
import { WRITES } from "@towing/core/writes/catalogue";
import { perform } from "@towing/core/writes/perform";
import { shallowEqual } from "react-redux";

export const selectUserId = state => state.link.userId;

export const selectHasSynced = state => Boolean(state.cache.utcOffsets);

export const selectOffsetAt = createSelector([state => state.cache.utcOffsets], offsetFromTable);

export const selectPendingWrites = createSelector(
	[state => state.queue.writes, state => state.link.unconfirmedId],
	(writes, unconfirmedId) =>
		unconfirmedId ? writes.filter(({ id }) => id !== unconfirmedId) : writes,
	// Keeps the same list while a write is being stored, so that nothing redraws until it is.
	{ memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

/** What screens show: the server's last state, with the pending writes replayed over it. */
export const selectRecords = createSelector(
	[state => state.cache.records, selectPendingWrites, selectUserId, selectOffsetAt],
	(cached, writes, userId, offsetAt) =>
		writes.reduce((records, { name, input }) => {
			const world = { records, actor: records.members[userId], now: input.at, offsetAt };
			try {
				return withChanges(records, perform(WRITES[name], input, world).changes);
			} catch (error) {
				// Already on the server, or overtaken there. Either way the server has the last word.
				if (error instanceof Refusal) return records;
				throw error;
			}
		}, cached),
);

export const selectMe = state => selectRecords(state).members[selectUserId(state)];

export const selectCompany = state => selectRecords(state).companies[selectMe(state)?.companyId];

export const correctedNow = clockOffset => isoTime(Date.now() + clockOffset);

/** Everything that a rule in `core` needs, as of this moment. */
export function worldOf(state) {
	const now = correctedNow(state.cache.clockOffset);
	return {
		records: selectRecords(state),
		actor: selectMe(state),
		company: selectCompany(state),
		offsetAt: selectOffsetAt(state),
		now,
		at: now,
	};
}
