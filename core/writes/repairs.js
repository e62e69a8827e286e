import { MANAGERS } from "../company/roles.js";
import { factsOf } from "../documents/facts.js";
import { groundsTruck, isOpen } from "../inspections/defects.js";
import { repairOutcome } from "../inspections/truckFacts.js";
import { allOf, lookUp } from "../records/collections.js";
import { Refusal, invalidFields, mustExist } from "../refusals.js";
import { filesInSignature, signatureSchema } from "../signatures/ink.js";
import { optionalText, reference } from "../values/schemas.js";
import { laterOf } from "../values/time.js";
import { creation, documentShape, lockedRecord } from "./inputs.js";

function repairContent({ defectId, outcome, note, mechanicName, signature, facts }, { at }) {
	if (facts.defects?.length !== 1 || facts.defects[0].id !== defectId) {
		throw invalidFields({ facts: "A certificate's facts show the one defect that it resolves." });
	}
	return { defectId, outcome, note, mechanicName, signature, facts, signedAt: at };
}

export const resolveDefect = {
	route: "POST /defects/:defectId/resolve",
	roles: MANAGERS,
	creates: "repairs",
	evidence: { kind: "repair", content: repairContent },
	schema: creation({
		...documentShape,
		signature: signatureSchema,
		defectId: reference("defect"),
		outcome: repairOutcome,
		note: optionalText("the note", 5000),
		mechanicName: optionalText("the mechanic's name"),
	}),
	describe: ({ defectId }, records) => `Sign off defect: ${records.defects[defectId].label}`,
	decide(input, context) {
		const { records } = context;
		const defect = mustExist(lookUp(records.defects, input.defectId), "defect");
		if (!isOpen(defect)) throw new Refusal("defect_closed");
		// Or a slow clock would put the repair before its defect.
		const at = laterOf(context.at, defect.reportedAt);
		// The certificate waited on a phone, and a driver has found the defect since it was signed.
		if (defect.confirmedAt > at) throw new Refusal("defect_seen_since");
		const truck = records.trucks[defect.truckId];
		const facts = input.facts ?? factsOf({ truck, defects: [defect] }, context);
		const certificate = {
			...lockedRecord(input, context),
			...repairContent({ ...input, facts }, { at }),
			truckId: truck.id,
		};
		const { id, outcome, note, mechanicName, signature } = certificate;
		const { signerName } = signature;
		const repair = { id, outcome, note, mechanicName, signerName, signedAt: at };
		const record = { ...defect, state: "resolved", resolvedAt: at, repair };
		const outOfService = allOf(records.defects).some(
			other => other.id !== defect.id && other.truckId === truck.id && groundsTruck(other),
		);
		return {
			record,
			changes: { defects: [record], repairs: [certificate], trucks: [{ ...truck, outOfService }] },
			files: filesInSignature(signature),
		};
	},
};
