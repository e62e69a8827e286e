import { allOf } from "../records/collections.js";
import { formatSpan } from "../values/spans.js";
import { MINUTE } from "../values/time.js";
import { gravestFirst, groundsTruck, isOpen, outstandingDefects } from "./defects.js";
import { isMajor } from "./results.js";

/** The manager's list, of one truck or of all. Each part is gravest first, then oldest. */
export function defectsToWork(records, truckId) {
	const defects = allOf(records.defects)
		.filter(defect => !truckId || defect.truckId === truckId)
		.sort(gravestFirst);
	return {
		major: defects.filter(groundsTruck),
		minor: defects.filter(defect => isOpen(defect) && !isMajor(defect)),
		resolved: defects.filter(({ state }) => state === "resolved"),
	};
}

export const otherOpenDefects = (records, { id, truckId }) =>
	outstandingDefects(records, truckId).filter(other => isOpen(other) && other.id !== id);

const SERVICE_WORDS = {
	grounded: { before: "will stay out of service", after: "is still out of service" },
	returned: { before: "will return to service", after: "is back in service" },
	in_service: { before: "will stay in service", after: "is in service" },
	retired: { before: "is not in use", after: "is not in use" },
};

function serviceOf(truck, signedOff, grounding) {
	if (!truck.active) return "retired";
	if (grounding.length > 0) return "grounded";
	return signedOff.some(isMajor) ? "returned" : "in_service";
}

/** What signing off these defects of one truck will do to it or, if they are signed off, has done. */
export function effectOfSignOff(records, defects) {
	const truck = records.trucks[defects[0].truckId];
	const grounding = outstandingDefects(records, truck.id).filter(
		other => groundsTruck(other) && !defects.some(({ id }) => id === other.id),
	);
	const service = serviceOf(truck, defects, grounding);
	const words = SERVICE_WORDS[service][defects.some(isOpen) ? "before" : "after"];
	return { service, grounding, headline: `${truck.plate} ${words}` };
}

/** Such as "Open for 3 days". */
export function describeTimeOpen({ reportedAt }, now) {
	const age = Date.parse(now) - Date.parse(reportedAt);
	return age < MINUTE ? "Just reported" : `Open for ${formatSpan(age)}`;
}

/** What the app asks of a certificate beyond what the server does, by input. */
export const gapsInRepair = ({ outcome, note, mechanicName }) => ({
	...(outcome === "not_needed" && !note && { note: "Say why no repair is needed." }),
	...(outcome === "repaired" && !note && { note: "Say what was done." }),
	...(outcome === "repaired" && !mechanicName && { mechanicName: "Enter who did the work." }),
});
