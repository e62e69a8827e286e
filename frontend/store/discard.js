import { WRITES } from "@towing/core/writes/catalogue";
import { newId } from "../services/ids";
import { dependentsOf } from "./lanes";
import { writesDiscarded } from "./queue";

export const isHandover = write => write.name === "setAside";

/** A PDF can always be printed again, so its loss is not worth anyone's attention. */
export const isWorthReporting = write => write.name !== "attachPdf";

function handoverFor({ name, input, label, about, files }, reason) {
	const id = newId();
	return {
		id,
		name: "setAside",
		input: { id, kind: WRITES[name].evidence.kind, reason, payload: input, at: input.at },
		label: `Hand over to the office: ${label}`,
		about,
		lane: id,
		files,
		creates: [],
	};
}

/** Moves `[write, reason]` pairs to Discarded. Evidence among them is queued for the office. */
function discardEach(pairs) {
	const discarded = [];
	const handovers = [];
	for (const [write, reason] of pairs) {
		const handover = WRITES[write.name].evidence && handoverFor(write, reason);
		if (handover) handovers.push(handover);
		if (isWorthReporting(write)) discarded.push({ ...write, reason, handoverId: handover?.id });
	}
	return writesDiscarded({ ids: pairs.map(([write]) => write.id), discarded, handovers });
}

export function discardRefused(refused, reason, writes) {
	const knockOn = `It depended on “${refused.label}”, which was refused.`;
	return discardEach([
		[refused, reason],
		...dependentsOf(refused, writes).map(write => [write, knockOn]),
	]);
}

export const discardAll = (writes, reason) => discardEach(writes.map(write => [write, reason]));
