import { useEffect, useState } from "react";

const SETTLING_TIME = 400;

/**
 * True for a moment after `stage` changes. Another button then lies where the last tap landed, so
 * the bounce of a gloved thumb would otherwise do something that cannot be undone.
 */
export function useSettling(stage) {
	const [settled, setSettled] = useState(stage);
	useEffect(() => {
		const timer = setTimeout(setSettled, SETTLING_TIME, stage);
		return () => clearTimeout(timer);
	}, [stage]);
	return settled !== stage;
}
