import { mustBeAllowed } from "../company/roles.js";
import { keyOf, lookUp } from "../records/collections.js";
import { Refusal } from "../refusals.js";
import { timeOfAct } from "../values/time.js";

/**
 * Decides one write. The phone, the server and the in-memory API all call this, each with the
 * records that it has, so they cannot disagree about a rule.
 *
 * `input` has passed the write's schema. `world` is `{ records, actor, now, offsetAt, server? }`;
 * `server` holds what only the server can give: `{ serial, randomToken }`.
 * Returns `{ record, changes, files, warnings?, alreadyDone? }`.
 */
export function perform(write, input, world) {
	const { records, actor, now } = world;
	mustBeAllowed(actor, write);
	if (write.creates && lookUp(records[write.creates], input.id)) throw new Refusal("id_taken");

	const context = { ...world, company: records.companies[actor.companyId] };
	const decided = write.decide(input, { ...context, at: timeOfAct(input.at, now) });
	if (decided.alreadyDone) return { ...decided, files: [] };

	let { record } = decided;
	const changes = {};
	for (const [name, list] of Object.entries(decided.changes)) {
		if (list.length === 0) continue;
		changes[name] = list.map(changed => {
			const revision = (lookUp(records[name], keyOf(changed))?.revision ?? 0) + 1;
			const owner = name === "companies" ? {} : { companyId: actor.companyId };
			const stamped = { ...changed, ...owner, revision };
			if (changed === decided.record) record = stamped;
			return stamped;
		});
	}
	return { record, changes, files: [...new Set(decided.files)], warnings: decided.warnings };
}

/** The outcome of a write that changes one record and nothing else. */
export const changeTo = (collection, record) => ({ record, changes: { [collection]: [record] } });

/** A success with nothing to store. Its `changes` still bring a sender's stale copy up to date. */
export const alreadyDone = (collection, record) => ({
	...changeTo(collection, record),
	alreadyDone: true,
});
