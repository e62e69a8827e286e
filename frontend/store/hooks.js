import { clockOf, dayOf } from "@towing/core/values/time";
import { createContext, useEffect, useReducer, useState } from "react";
import { createDispatchHook, createSelectorHook, useDispatch, useSelector } from "react-redux";
import { saveWrite } from "./saveWrite";
import { correctedNow, selectCompany, selectMe, selectOffsetAt, selectRecords } from "./selectors";

/** The device's store sits outside the account's, under a Redux context of its own. */
export const DeviceStoreContext = createContext(null);
const useDeviceSelector = createSelectorHook(DeviceStoreContext);
// That store is small and seldom changes, so a screen may select the whole of it.
export const useDevice = selector =>
	useDeviceSelector(selector, { devModeChecks: { identityFunctionCheck: "never" } });
export const useDeviceDispatch = createDispatchHook(DeviceStoreContext);

export const useRecords = () => useSelector(selectRecords);
export const useMe = () => useSelector(selectMe);
export const useCompany = () => useSelector(selectCompany);
export const useDraft = id => useSelector(state => state.drafts.byId[id]);

export function useSave() {
	const dispatch = useDispatch();
	return (name, body) => dispatch(saveWrite(name, body));
}

/** The present in the company's zone. The screen redraws twice a minute, so midnight passes. */
export function useMoment() {
	const [, redraw] = useReducer(count => count + 1, 0);
	useEffect(() => {
		const ticker = setInterval(redraw, 30_000);
		return () => clearInterval(ticker);
	}, []);
	const offsetAt = useSelector(selectOffsetAt);
	const at = correctedNow(useSelector(state => state.cache.clockOffset));
	return {
		at,
		offsetAt,
		today: dayOf(at, offsetAt(at)),
		clock: time => clockOf(time, offsetAt(time)),
	};
}

/**
 * `{ value, error, retry }` for a thunk that reads something. `thunk` must be memoised, and may be
 * absent. The last value stays while the next one loads.
 */
export function useLoaded(thunk) {
	const dispatch = useDispatch();
	const [result, setResult] = useState({});
	const [attempt, retry] = useReducer(count => count + 1, 0);
	useEffect(() => {
		if (!thunk) return undefined;
		let wanted = true;
		dispatch(thunk).then(
			value => wanted && setResult({ value }),
			error => wanted && setResult({ error }),
		);
		return () => void (wanted = false);
	}, [dispatch, thunk, attempt]);
	return { ...result, retry };
}
