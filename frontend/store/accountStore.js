import { configureStore } from "@reduxjs/toolkit";
import { REHYDRATE, persistReducer, persistStore } from "redux-persist";
import { cacheSlice } from "./cache";
import { draftsSlice } from "./drafts";
import { linkChanged, linkSlice } from "./link";
import { queueSlice } from "./queue";
import { guardedStorage } from "./storage";

// Each has its own key, so that typing in a draft does not rewrite the cache.
const STORED_SLICES = [cacheSlice, queueSlice, draftsSlice];
const FORMAT = 1;

async function migrate(state) {
	if (state && state._persist.version > FORMAT) {
		throw new Error(
			"This work was saved by a newer version of the app. Update the app to open it.",
		);
	}
	return state;
}

/** One account's Redux store. Rejects, having written nothing, if what is stored cannot be read. */
export async function loadAccountStore({ scope, userId, thunkArgument }) {
	const storageKey = name => `${scope}-${name}`;
	const storage = guardedStorage((key, stored) => {
		if (key === storageKey("drafts"))
			store.dispatch(linkChanged({ drafts: stored ? "saved" : "failed" }));
	});
	const persisted = ({ name, reducer }) => {
		const rawValues = { serialize: false, deserialize: false };
		const config = {
			key: storageKey(name),
			keyPrefix: "",
			storage,
			version: FORMAT,
			migrate,
			timeout: 0,
		};
		return [name, persistReducer({ ...config, ...rawValues }, reducer)];
	};

	let loadFailure;
	const noteLoadFailure = () => next => action => {
		if (action.type === REHYDRATE) loadFailure ??= action.err;
		return next(action);
	};
	const store = configureStore({
		reducer: { ...Object.fromEntries(STORED_SLICES.map(persisted)), link: linkSlice.reducer },
		middleware: defaults =>
			defaults({
				thunk: { extraArgument: thunkArgument },
				serializableCheck: false,
				immutableCheck: false,
			}).concat(noteLoadFailure),
	});
	store.dispatch(linkChanged({ userId }));
	let persistor;
	await new Promise(loaded => (persistor = persistStore(store, null, loaded)));
	if (loadFailure) throw loadFailure;
	storage.unlock();

	return {
		store,
		confirmStored(name) {
			persistor.flush();
			return storage.confirm(storageKey(name));
		},
		stopStoring() {
			persistor.flush();
			persistor.pause();
			return storage.lock();
		},
		erase: () => Promise.all(STORED_SLICES.map(({ name }) => storage.removeItem(storageKey(name)))),
	};
}
