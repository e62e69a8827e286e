import { useEffect, useState } from "react";

const THUMB_BOUNCE = 400;

/** `value` as it last stood still for `time`. */
export function useSettled(value, time, initial = value) {
	const [settled, setSettled] = useState(initial);
	useEffect(() => {
		const timer = setTimeout(setSettled, time, value);
		return () => clearTimeout(timer);
	}, [value, time]);
	return settled;
}

/**
 * True for a moment after `stage` changes. Another button then lies where the last tap landed, so
 * the bounce of a gloved thumb would otherwise do something that cannot be undone.
 */
export const useSettling = stage => useSettled(stage, THUMB_BOUNCE) !== stage;

/** As `useSettling`, for a screen that has just opened. */
export const useJustOpened = () => !useSettled(true, THUMB_BOUNCE, false);
