import { configureStore, createListenerMiddleware } from "@reduxjs/toolkit";
import { PRETEND, pretendRecords } from "@towing/core/workflows/pretend";
import { WRITES } from "@towing/core/writes/catalogue";
import { perform } from "@towing/core/writes/perform";
import { openFiles } from "../services/files";
import { cacheSlice, changesReceived } from "./cache";
import { draftsSlice } from "./drafts";
import { linkChanged, linkSlice } from "./link";
import { queueSlice, writeQueued, writeRemoved } from "./queue";
import { worldOf } from "./selectors";

const SLICES = [cacheSlice, queueSlice, draftsSlice, linkSlice];

const noServer = () => Promise.reject(new Error("Nothing pretend is on the server."));

/** Plays the server's part at once, so that a pretend job never waits. */
function settleWrites() {
	const listeners = createListenerMiddleware();
	listeners.startListening({
		actionCreator: writeQueued,
		effect({ payload: { id, name, input } }, { dispatch, getState }) {
			const world = { ...worldOf(getState()), server: PRETEND.server };
			dispatch(changesReceived(perform(WRITES[name], input, world).changes));
			dispatch(writeRemoved(id));
		},
	});
	return listeners.middleware;
}

/**
 * Gives a store that the driver's screens can run on, holding one pretend job. It has no storage and
 * no way to the server. Its photos go to a folder of their own, which the next rehearsal empties.
 */
export const openRehearsal = workflow => (_dispatch, getState) => {
	const world = worldOf(getState());
	const files = openFiles("rehearsal");
	files.keepOnly(() => false).catch(error => console.warn("Pretend photos remain.", error));
	const account = {
		files,
		http: { get: noServer, download: noServer },
		inTurn: work => work(),
		confirmStored: async () => undefined,
	};
	const store = configureStore({
		reducer: Object.fromEntries(SLICES.map(({ name, reducer }) => [name, reducer])),
		preloadedState: { cache: { ...getState().cache, records: pretendRecords(world, workflow) } },
		middleware: defaults =>
			defaults({
				thunk: { extraArgument: account },
				serializableCheck: false,
				immutableCheck: false,
			}).concat(settleWrites()),
	});
	store.dispatch(linkChanged({ userId: world.actor.userId, pretend: true }));
	return store;
};
