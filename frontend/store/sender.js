import { PREFER_CHANGES } from "@towing/core/records/protocol";
import { MINUTE } from "@towing/core/values/time";
import { requestFor } from "@towing/core/writes/catalogue";
import { Unreachable } from "../services/http";
import { warn } from "../services/toasts";
import { discardRefused, isHandover, isWorthReporting } from "./discard";
import { blockersOf } from "./lanes";
import { sendFailed } from "./link";
import { writeRemoved } from "./queue";
import { selectPendingWrites } from "./selectors";

const AT_ONCE = 4;
const LONGEST_WAIT = 5 * MINUTE;
const REFUSALS = [403, 404, 409, 413, 422];
const FILE_LOST = "One of its photos is missing from this device, or is damaged.";

/** Doubles from a second. The jitter keeps a fleet that reconnects together from retrying together. */
export const waitAfter = attempts =>
	Math.min(LONGEST_WAIT, 1000 * 2 ** (attempts - 1)) * (0.5 + Math.random() / 2);

const isRefusal = error => REFUSALS.includes(error.status);

/** A reply can be older than the news that its job was taken away, and must not bring it back. */
function keepingWithdrawals(changes, cached) {
	if (!changes.jobs) return changes;
	const marked = job => (cached.jobs[job.id]?.withdrawn ? { ...job, withdrawn: true } : job);
	return { ...changes, jobs: changes.jobs.map(marked) };
}

/** Sends the queue for as long as the account is open. Returns a function that stops it. */
export function startSender(account) {
	const { store, http, files } = account;
	const inFlight = new Set();
	const uploaded = new Set();
	let timer;

	// A file that is gone or refused is passed over: the server then judges the write without it.
	async function upload(url) {
		if (uploaded.has(url) || !(await files.has(url))) return;
		try {
			await http.upload(await files.formPart(url));
			uploaded.add(url);
		} catch (error) {
			if (!isRefusal(error)) throw error;
		}
	}

	async function deliver({ id, name, input, files: urls }) {
		for (const url of urls) await upload(url);
		const { method, path } = requestFor(name, input);
		const { changes } = await http.send(method, path, input, {
			"Idempotency-Key": id,
			Prefer: PREFER_CHANGES,
		});
		if (!changes) throw new Unreachable();
		if (account.closed) return;
		account.receive(keepingWithdrawals(changes, store.getState().cache.records));
		await account.confirmStored("cache");
		store.dispatch(writeRemoved(id));
	}

	function handleFailure(write, error) {
		const state = store.getState();
		if (account.closed || !state.queue.writes.some(({ id }) => id === write.id)) return;
		// The device still holds the edit, and merges it with the other manager's when that arrives.
		if (write.name === "saveTemplateDraft" && error.code === "draft_changed") {
			store.dispatch(writeRemoved(write.id));
			account.refresh();
			return;
		}
		// A handover is the last home that evidence has, so it is never dropped.
		if (isRefusal(error) && !isHandover(write)) {
			const reason = error.code === "file_missing" ? FILE_LOST : error.message;
			store.dispatch(discardRefused(write, reason, state.queue.writes));
			if (isWorthReporting(write)) warn(`${reason} See Sync for what was discarded.`);
			account.refresh();
			return;
		}
		const attempts = (state.link.setbacks[write.id]?.attempts ?? 0) + 1;
		const reason = error instanceof Unreachable ? "Can't reach the server." : error.message;
		store.dispatch(
			sendFailed({ id: write.id, attempts, reason, retryAt: Date.now() + waitAfter(attempts) }),
		);
		account.noteFailure(error);
	}

	async function send(write) {
		inFlight.add(write.id);
		await deliver(write).catch(error => handleFailure(write, error));
		inFlight.delete(write.id);
		sendWhatIsDue();
	}

	function sendWhatIsDue() {
		clearTimeout(timer);
		const state = store.getState();
		const { standing, setbacks } = state.link;
		if (account.closed || standing === "expired") return;
		const writes = selectPendingWrites(state);
		const blockers = blockersOf(writes);
		let soonest = Infinity;
		for (const write of writes) {
			if (inFlight.has(write.id) || blockers.has(write.id)) continue;
			const wait = (setbacks[write.id]?.retryAt ?? 0) - Date.now();
			// A wait longer than any that is given means that the phone's clock was put back.
			if (wait > 0 && wait <= LONGEST_WAIT) soonest = Math.min(soonest, wait);
			else if (inFlight.size < AT_ONCE) send(write);
		}
		if (soonest < Infinity) timer = setTimeout(sendWhatIsDue, soonest);
	}

	const stopWatching = account.watch(
		[selectPendingWrites, state => state.link.setbacks],
		sendWhatIsDue,
	);
	return () => {
		stopWatching();
		clearTimeout(timer);
	};
}
