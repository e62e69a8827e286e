import { Unreachable, createHttp } from "../services/http";
import { openFiles } from "../services/files";
import { claimSoleWindow } from "../services/soleWindow";
import { warn } from "../services/toasts";
import { loadAccountStore } from "./accountStore";
import { clockCorrected } from "./cache";
import { discardAll, isHandover } from "./discard";
import { startPhotoFetcher, startPrinter } from "./documents";
import { startFormSaver } from "./formEdits";
import { recoverDrafts } from "./forms";
import { linkChanged, waitsCutShort } from "./link";
import { startRealtime } from "./realtime";
import { createRefresher } from "./refresher";
import { selectPendingWrites } from "./selectors";
import { startSender } from "./sender";

const DEACTIVATED = "Your account has been deactivated.";
// A slow exchange says little about the clock, and a small difference is not worth a correction.
const [SLOWEST_CLOCK_READING, SMALLEST_CORRECTION] = [10_000, 2000];

/** A member's id is particular to one company, so this names a server, a company and a user. */
const scopeOf = ({ serverUrl, userId }) => `${serverUrl.replace(/\W+/g, "_")}-${userId}`;

function noteReply({ store }, { serverTime, sentAt, receivedAt }) {
	const { cache, link } = store.getState();
	const offset = Math.round(serverTime - (sentAt + receivedAt) / 2);
	const worthCorrecting = Math.abs(offset - cache.clockOffset) > SMALLEST_CORRECTION;
	if (worthCorrecting && receivedAt - sentAt < SLOWEST_CLOCK_READING)
		store.dispatch(clockCorrected(offset));
	if (!link.reachable) store.dispatch(linkChanged({ reachable: true }));
}

function noteFailure({ store }, error) {
	if (error instanceof Unreachable) store.dispatch(linkChanged({ reachable: false }));
	if (error.status === 401) {
		store.dispatch(
			linkChanged({ standing: error.code === "deactivated" ? "deactivated" : "expired" }),
		);
	}
}

/** Calls `listener` now, and whenever one of the selectors gives something new. */
function watch({ store }, selectors, listener) {
	let last = [];
	function check() {
		const values = selectors.map(select => select(store.getState()));
		if (last.length > 0 && values.every((value, index) => value === last[index])) return;
		last = values;
		listener();
	}
	const stop = store.subscribe(check);
	check();
	return stop;
}

/** A deactivated driver's app hands over its evidence, and then clears itself. */
function leaveWhenDeactivated(account, onDeactivated) {
	const { store } = account;
	return account.watch([state => state.link.standing, selectPendingWrites], async () => {
		const { link, queue } = store.getState();
		if (link.standing !== "deactivated" || account.closed) return;
		const refused = queue.writes.filter(write => !isHandover(write));
		if (refused.length > 0) return store.dispatch(discardAll(refused, DEACTIVATED));
		if (queue.writes.length > 0) return;
		await account.close();
		await Promise.all([account.erase(), account.files.keepOnly(() => false)]);
		onDeactivated(`${DEACTIVATED} Anything that was signed has gone to the office.`);
	});
}

/** Only at launch, when no photo can be on its way from the camera to a draft. */
function pruneFiles({ store, files }) {
	const named = new Set(JSON.stringify(store.getState()).match(/\/media\/[\da-f]{64}/g));
	return files.keepOnly(url => named.has(url));
}

/**
 * Opens one person's work on this device and starts keeping it in step with their server.
 * The result is also every thunk's third argument. Nothing in it is shared with another account,
 * so a late reply for someone who has signed out has nowhere to land.
 */
export async function openAccount(signIn, { onDisplaced, onDeactivated }) {
	const scope = scopeOf(signIn);
	const account = { signIn, closed: false, files: openFiles(scope) };
	const stops = [];
	let turn = Promise.resolve();
	let closing;

	const release = await claimSoleWindow(scope, () => account.close().then(onDisplaced));
	account.close = () =>
		(closing ??= (async () => {
			account.closed = true;
			stops.forEach(stop => stop());
			await account.stopStoring?.();
			release();
		})());
	try {
		Object.assign(
			account,
			await loadAccountStore({ scope, userId: signIn.userId, thunkArgument: account }),
		);
		await pruneFiles(account);
	} catch (error) {
		await account.close();
		throw error;
	}
	if (account.closed) {
		await account.stopStoring();
		return account;
	}

	Object.assign(account, {
		http: createHttp({ ...signIn, onServerTime: reading => noteReply(account, reading) }),
		noteFailure: error => noteFailure(account, error),
		watch: (selectors, listener) => watch(account, selectors, listener),
		/** Runs `work` after the work given before it, so that each write sees the last. */
		inTurn: work => (turn = turn.then(work, work)),
	});
	Object.assign(account, createRefresher(account));
	stops.push(
		startSender(account),
		startPrinter(account),
		startPhotoFetcher(account),
		startFormSaver(account),
		startRealtime(account),
		leaveWhenDeactivated(account, onDeactivated),
	);
	account.store.dispatch(recoverDrafts()).catch(error => warn(error.message));
	return account;
}

export const syncNow = () => (dispatch, _getState, account) => {
	dispatch(waitsCutShort());
	return account.refresh();
};
