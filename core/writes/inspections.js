import { z } from "zod";
import { DRIVERS, MANAGERS } from "../company/roles.js";
import { factsOf } from "../documents/facts.js";
import { filesInAnswers } from "../forms/answers.js";
import { odometerSchema } from "../inspections/odometer.js";
import { shiftClosedBy } from "../inspections/postTrip.js";
import { groundsTruck, judgeInspection } from "../inspections/results.js";
import { LIMITS } from "../limits.js";
import { allOf, lookUp } from "../records/collections.js";
import { Refusal, invalidFields, mustExist } from "../refusals.js";
import { filesInSignature, signatureSchema } from "../signatures/ink.js";
import { optionalText, reference } from "../values/schemas.js";
import { dayOf } from "../values/time.js";
import {
	creation,
	filledContent,
	filledFormShape,
	lockedRecord,
	versionNamedBy,
} from "./inputs.js";

function inspectionContent(input, { version, at }) {
	const filled = filledContent(input, version);
	const { failedCount, result } = judgeInspection(filled.fields, filled.answers);
	const { truckId, odometer } = input;
	return { ...filled, truckId, odometer, failedCount, result, submittedAt: at };
}

const raiseDefects = inspection =>
	judgeInspection(inspection.fields, inspection.answers).defects.map((defect, index) => ({
		// Derived, so that the phone and the server give a defect the same id.
		id: `${inspection.id}.${index + 1}`,
		...defect,
		truckId: inspection.truckId,
		inspectionId: inspection.id,
		state: "open",
		reportedBy: inspection.driverId,
		reportedAt: inspection.submittedAt,
		receivedAt: inspection.receivedAt,
		resolvedAt: null,
	}));

const reviewDefects = ({ reviewedDefectIds, truckId }, records) =>
	[...new Set(reviewedDefectIds)]
		.map(id => mustExist(lookUp(records.defects, id), "defect"))
		.filter(defect => defect.truckId === truckId && defect.state === "resolved")
		.map(defect => ({ ...defect, state: "reviewed" }));

export const submitInspection = {
	route: "POST /inspections",
	roles: DRIVERS,
	creates: "inspections",
	evidence: { kind: "inspection", content: inspectionContent },
	schema: creation({
		...filledFormShape,
		truckId: reference("truck"),
		odometer: odometerSchema,
		postTrip: z.boolean().optional(),
		reviewedDefectIds: z.array(reference("defect")).max(LIMITS.templateFields).default([]),
	}),
	describe: ({ truckId }, records) => `Inspection of ${records.trucks[truckId].plate}`,
	decide(input, context) {
		const { records, actor, at, offsetAt } = context;
		const truck = mustExist(lookUp(records.trucks, input.truckId), "truck");
		const version = versionNamedBy(input, records);
		if (version.kind !== "inspection") {
			throw invalidFields({ templateId: `${version.title} is not an inspection form.` });
		}
		const facts = input.facts ?? factsOf({ truck, fields: version.fields }, context);
		const record = {
			...lockedRecord(input, context),
			...inspectionContent({ ...input, facts }, { version, at }),
			driverId: actor.userId,
			date: dayOf(at, offsetAt(at)),
			reviewedDefectIds: input.reviewedDefectIds,
		};
		const raised = raiseDefects(record);
		const shift = input.postTrip && shiftClosedBy(records, record);
		return {
			record,
			changes: {
				inspections: [record],
				shifts: shift ? [{ ...shift, postTripId: record.id }] : [],
				defects: [...raised, ...reviewDefects(input, records)],
				trucks: raised.some(groundsTruck) ? [{ ...truck, outOfService: true }] : [],
			},
			files: [
				...filesInAnswers(record.fields, record.answers),
				...filesInSignature(record.signature),
			],
		};
	},
};

export const REPAIR_OUTCOME_LABELS = { repaired: "Repaired", not_needed: "No repair needed" };

export const resolveDefect = {
	route: "POST /defects/:defectId/resolve",
	roles: MANAGERS,
	creates: "repairs",
	schema: creation({
		signature: signatureSchema,
		defectId: reference("defect"),
		outcome: z.enum(Object.keys(REPAIR_OUTCOME_LABELS), "Choose what was done."),
		note: optionalText("the note", 5000),
	}),
	describe: ({ defectId }, records) => `Resolve defect: ${records.defects[defectId].label}`,
	decide({ id, defectId, outcome, note, signature }, { records, actor, at, now }) {
		const defect = mustExist(lookUp(records.defects, defectId), "defect");
		if (defect.state !== "open") throw new Refusal("defect_closed");
		const record = { ...defect, state: "resolved", resolvedAt: at };
		const outOfService = allOf(records.defects).some(
			other => other.id !== defectId && other.truckId === defect.truckId && groundsTruck(other),
		);
		const repair = { id, defectId, outcome, note, signature, authorId: actor.userId };
		return {
			record,
			changes: {
				defects: [record],
				repairs: [{ ...repair, signedAt: at, receivedAt: now }],
				trucks: [{ ...records.trucks[defect.truckId], outOfService }],
			},
			files: filesInSignature(signature),
		};
	},
};
