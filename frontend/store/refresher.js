import { allOf } from "@towing/core/records/collections";
import { isClosed } from "@towing/core/workflows/steps";
import { warn } from "../services/toasts";
import { changesReceived, snapshotReceived } from "./cache";
import { keysNamedBy } from "./lanes";
import { linkChanged } from "./link";

const keysInUse = ({ queue, drafts }) =>
	[...queue.writes, ...queue.discarded]
		.map(({ input }) => input)
		.concat(allOf(drafts.byId))
		.flatMap(keysNamedBy);

/** Tells a driver about their open jobs that have just been cancelled or taken away. */
function announceLostJobs(before, { cache, link: { userId } }) {
	const isMine = job => job?.assignedDriverId === userId && !job.withdrawn;
	for (const job of allOf(before.cache.records.jobs).filter(job => isMine(job) && !isClosed(job))) {
		const now = cache.records.jobs[job.id];
		if (!isMine(now)) warn(`Job ${job.number} is no longer on your run sheet.`);
		else if (now.status === "cancelled")
			warn(`Job ${job.number} was cancelled: ${now.cancelReason}`);
	}
}

/** Keeps the cache in step with the server: `receive` takes changes, `refresh` a whole snapshot. */
export function createRefresher(account) {
	const { store, http } = account;
	let running;
	let wantedAgain = false;
	let meanwhile;

	function apply(action) {
		const before = store.getState();
		store.dispatch(action);
		announceLostJobs(before, store.getState());
	}

	async function fetchSnapshot() {
		meanwhile = [];
		try {
			const { records, utcOffsets } = await http.get("/sync");
			if (account.closed) return;
			apply(
				snapshotReceived({
					records,
					utcOffsets,
					meanwhile,
					namedKeys: keysInUse(store.getState()),
				}),
			);
			store.dispatch(linkChanged({ syncProblem: null }));
		} catch (error) {
			if (account.closed) return;
			store.dispatch(linkChanged({ syncProblem: error.message }));
			account.noteFailure(error);
		} finally {
			meanwhile = undefined;
		}
	}

	async function fetchUntilCurrent() {
		while (wantedAgain && !account.closed) {
			wantedAgain = false;
			await fetchSnapshot();
		}
		running = undefined;
	}

	return {
		receive(changes) {
			meanwhile?.push(changes);
			apply(changesReceived(changes));
		},
		async refresh() {
			if (account.closed) return;
			wantedAgain = true;
			await (running ??= fetchUntilCurrent());
		},
	};
}
