import { describeVehicle } from "@towing/core/jobs/vehicle";
import { eachChange, keyOf, lookUp } from "@towing/core/records/collections";
import { parseOrRefuse } from "@towing/core/values/schemas";
import { isClosed } from "@towing/core/workflows/steps";
import { WRITES } from "@towing/core/writes/catalogue";
import { perform } from "@towing/core/writes/perform";
import { newId } from "../services/ids";
import { laneFor } from "./lanes";
import { linkChanged } from "./link";
import { holdsRecord, writeQueued, writeRemoved } from "./queue";
import { worldOf } from "./selectors";

export const NOT_SAVED = "Not saved. This device is out of space. Free some, then try again.";

/**
 * A job can be taken away while its customer is signing. The signature must still be queued, so
 * that the server's refusal sets it aside, and so it is judged against a job that would take it.
 */
function asIfStillOpen(world, { jobId }) {
	const job = lookUp(world.records.jobs, jobId);
	if (!job || !(isClosed(job) || job.withdrawn)) return world;
	// Not its own last status: a call-out begun en route may have lost its ending with the job.
	const open = { ...job, status: "delivered" };
	return { ...world, records: { ...world.records, jobs: { [jobId]: open } } };
}

function pendingWriteFor(name, input, { changes, files }, records) {
	const id = newId();
	const job = changes.jobs?.[0];
	return {
		id,
		name,
		input,
		label: WRITES[name].describe(input, records),
		about: job ? describeVehicle(job.vehicle) || job.customerName : "",
		lane: laneFor(name, id, changes),
		files,
		creates: eachChange(changes)
			.filter(([collection, record]) => !lookUp(records[collection], keyOf(record)))
			.map(([, record]) => keyOf(record)),
	};
}

/**
 * The one way that the app changes anything. Checks the write with `core`, queues it, and resolves
 * to its record only once storage has it. `body` may be a function of the world at that moment.
 */
export const saveWrite = (name, body) => (dispatch, getState, account) =>
	account.inTurn(async () => {
		const write = WRITES[name];
		const world = worldOf(getState());
		const given = typeof body === "function" ? body(world) : body;
		const savedAlready = write.creates && lookUp(world.records[write.creates], given.id);
		if (savedAlready) return savedAlready;

		const id = write.creates && { id: given.id ?? newId() };
		const input = parseOrRefuse(write.schema, { ...given, ...id, at: world.now });
		const outcome = perform(write, input, write.evidence ? asIfStillOpen(world, input) : world);
		const heldAlready = write.creates && holdsRecord(getState().queue, input.id);
		if (outcome.alreadyDone || heldAlready) return outcome.record;

		const pending = pendingWriteFor(name, input, outcome, world.records);
		dispatch(writeQueued(pending));
		try {
			await account.confirmStored("queue");
		} catch (cause) {
			dispatch(writeRemoved(pending.id));
			throw new Error(NOT_SAVED, { cause });
		} finally {
			dispatch(linkChanged({ unconfirmedId: null }));
		}
		return outcome.record;
	});
