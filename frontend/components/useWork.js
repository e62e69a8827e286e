import { useRef, useState } from "react";
import { warn } from "../services/toasts";

/** `[run, busy]`. A second run is ignored while the first is working, and a failure is shown. */
export function useWork(start) {
	const working = useRef(false);
	const [busy, setBusy] = useState(false);

	async function run() {
		if (working.current) return;
		try {
			const work = start();
			if (!work?.then) return;
			working.current = true;
			setBusy(true);
			await work;
		} catch (error) {
			warn(error.message);
		} finally {
			working.current = false;
			setBusy(false);
		}
	}

	return [run, busy];
}
