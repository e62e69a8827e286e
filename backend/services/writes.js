import { randomBytes, randomUUID } from "node:crypto";
import { eachChange, keyOf, recordsFrom } from "@towing/core/records/collections";
import { eventsFor } from "@towing/core/records/events";
import { Refusal } from "@towing/core/refusals";
import { timeOfAct } from "@towing/core/values/time";
import { WRITES } from "@towing/core/writes/catalogue";
import { perform } from "@towing/core/writes/perform";
import { isDuplicate } from "../database/prepared.js";
import { audit, changedValues } from "./audit.js";
import { LOADERS } from "./loaders.js";
import { mustHaveFiles } from "./media.js";
import { atMostOnce } from "./receipts.js";
import { offsetIn } from "./timeZones.js";

function refuseTakenId(error) {
	throw isDuplicate(error) ? new Refusal("id_taken") : error;
}

/** In the order that `core` gave, in which an old invoice or shift ends before its successor. */
function storeChanges(store, changes, before) {
	for (const [collection, record] of eachChange(changes)) {
		const previous = before[collection][keyOf(record)];
		if (previous) store.update(collection, keyOf(record), changedValues(previous, record));
		else store.insert(collection, record);
	}
}

/** Load, ask `core`, store, audit. */
async function decideAndStore(caller, name, input) {
	const { store, actor, company, now } = caller;
	const write = WRITES[name];
	const before = recordsFrom({ companies: [company], ...(await LOADERS[name](input, caller)) });
	const server = {
		serial: write.counter && (await store.takeNumber(write.counter)),
		randomToken: randomBytes(16).toString("hex"),
	};
	const world = { records: before, actor, now, offsetAt: offsetIn(company.timeZone), server };
	const { files, alreadyDone, ...outcome } = perform(write, input, world);
	if (alreadyDone) return { outcome, events: [] };

	const { record, changes } = outcome;
	await mustHaveFiles(store, files, write.fileTypes);
	storeChanges(store, changes, before);
	const at = timeOfAct(input.at, now);
	audit(caller, { action: name, recordId: keyOf(record), at, changes, before });
	return { outcome, events: eventsFor(changes, before) };
}

/**
 * The only way that a company's records change: one transaction, then the realtime events.
 * `input` has passed the write's schema. Returns `{ record, changes, warnings? }`.
 */
export async function runWrite(caller, name, input, idempotencyKey) {
	// A create that brings its own id is safe to repeat without a key.
	const key = idempotencyKey ?? input.id;
	const withId = WRITES[name].creates ? { ...input, id: input.id ?? randomUUID() } : input;
	const { outcome, events } = await atMostOnce(caller, { key, request: { name, input } }, () =>
		decideAndStore(caller, name, withId),
	).catch(refuseTakenId);
	caller.realtime.announce(caller.company.id, events);
	return outcome;
}
