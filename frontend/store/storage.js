import { keyValue } from "../services/keyValue";

const RETRY_AFTER = 10_000;

/**
 * Storage for redux-persist, which on its own overwrites what it failed to load and hides failed
 * writes. Here nothing is written until `unlock`, and `confirm` says what really happened.
 */
export function guardedStorage(onResult) {
	const unwritten = new Map();
	const turns = new Map();
	let unlocked = false;
	let retry;

	const writeTheRest = () => Promise.allSettled([...unwritten.keys()].map(confirm));

	async function writeLatest(key) {
		if (!unlocked) throw new Error("This account is closed.");
		const latest = unwritten.get(key);
		if (!latest) return;
		try {
			await keyValue.set(key, JSON.stringify(latest.state));
		} catch (error) {
			// Space may be freed without anything changing here to prompt another write.
			clearTimeout(retry);
			retry = setTimeout(writeTheRest, RETRY_AFTER);
			onResult(key, false);
			throw error;
		}
		if (unwritten.get(key) === latest) unwritten.delete(key);
		if (!unwritten.has(key)) onResult(key, true);
	}

	/** Resolves once everything given for `key` so far is stored. */
	function confirm(key) {
		const write = () => writeLatest(key);
		turns.set(key, (turns.get(key) ?? Promise.resolve()).then(write, write));
		return turns.get(key);
	}

	return {
		async getItem(key) {
			return JSON.parse((await keyValue.get(key)) ?? "null");
		},
		async setItem(key, state) {
			unwritten.set(key, { state });
			// A failure is reported through onResult, and again to whoever confirms this key.
			await confirm(key).catch(() => undefined);
		},
		removeItem: keyValue.remove,
		confirm,
		unlock: () => (unlocked = true),
		async lock() {
			await writeTheRest();
			clearTimeout(retry);
			unlocked = false;
		},
	};
}
