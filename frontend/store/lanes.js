import { versionKey } from "@towing/core/forms/versions";

const SHARED_LANE = "shared";

/** The keys of the records that a write's input, or a draft, refers to. */
export function keysNamedBy(input) {
	const ids = Object.entries(input).filter(([name, value]) => name.endsWith("Id") && value);
	return [...ids.map(([, id]) => id), ...(input.templateVersion ? [versionKey(input)] : [])];
}

/** Each job has one ordered lane and the rest share another. A PDF holds up nothing. */
export const laneFor = (name, id, changes) =>
	name === "attachPdf" ? id : (changes.jobs?.[0].id ?? SHARED_LANE);

/** For each write that cannot go yet, the earlier write that it waits for. */
export function blockersOf(writes) {
	const blockers = new Map();
	const firstInLane = new Map();
	const creators = new Map();
	for (const write of writes) {
		const creator = keysNamedBy(write.input)
			.map(key => creators.get(key))
			.find(Boolean);
		const blocker = firstInLane.get(write.lane) ?? creator;
		if (blocker) blockers.set(write.id, blocker);
		if (!firstInLane.has(write.lane)) firstInLane.set(write.lane, write);
		for (const key of write.creates) creators.set(key, write);
	}
	return blockers;
}

/** The writes that name a record which `refused` would have made, or which those would have. */
export function dependentsOf(refused, writes) {
	const lost = new Set(refused.creates);
	return writes.filter(write => {
		const depends = write.id !== refused.id && keysNamedBy(write.input).some(key => lost.has(key));
		if (depends) for (const key of write.creates) lost.add(key);
		return depends;
	});
}
