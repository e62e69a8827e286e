import { awaitsDispatch, describeEnding } from "@towing/core/jobs/endings";
import { allOf } from "@towing/core/records/collections";
import { isToDo } from "@towing/core/workflows/steps";
import { warn } from "../services/toasts";
import { changesReceived, snapshotReceived } from "./cache";
import { keysNamedBy } from "./lanes";
import { linkChanged } from "./link";
import { selectRecords } from "./selectors";

const keysInUse = ({ queue, drafts }) =>
	[...queue.writes, ...queue.discarded]
		.map(({ input }) => input)
		.concat(allOf(drafts.byId))
		.flatMap(keysNamedBy);

/** Tells a driver about their open jobs that have just been cancelled or taken away. */
function announceLostJobs(before, { cache, link: { userId } }) {
	const isMine = job => job?.assignedDriverId === userId && !job.withdrawn;
	for (const job of allOf(before.cache.records.jobs).filter(job => isMine(job) && isToDo(job))) {
		// The driver has ended it, though the server may not have heard yet.
		if (selectRecords(before).jobs[job.id].ending) continue;
		const now = cache.records.jobs[job.id];
		if (!isMine(now)) warn(`Job ${job.number} is no longer on your run sheet.`);
		else if (now.status === "cancelled" && now.ending?.reportedBy !== userId)
			warn(`Job ${job.number} was cancelled: ${now.cancelReason}`);
	}
}

/** Tells of the endings that others have just reported: a driver's, or the office's for them. */
function announceEndings(before, { cache, link: { userId } }) {
	for (const { id, number, ending } of allOf(cache.records.jobs).filter(awaitsDispatch)) {
		const known = before.cache.records.jobs[id];
		if (known && known.ending?.at !== ending.at && ending.reportedBy !== userId) {
			warn(`Job ${number} could not be finished. ${describeEnding(ending)}`);
		}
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
		announceEndings(before, store.getState());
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
