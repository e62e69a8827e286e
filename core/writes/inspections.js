import { z } from "zod";
import { DRIVERS } from "../company/roles.js";
import { filesInAnswers } from "../forms/answers.js";
import { failureAlerts, groundedAlerts } from "../inspections/alerts.js";
import {
	PURPOSE_LABELS,
	checklistAsAsked,
	checklistsFor,
	describeTruckTypes,
} from "../inspections/checklist.js";
import { carriedDefects, defectsFound, wasGroundedAt } from "../inspections/defects.js";
import { flagsOf, passesUnaware } from "../inspections/flags.js";
import { odometerSchema } from "../inspections/odometer.js";
import { shiftClosedBy } from "../inspections/postTrip.js";
import { judgeInspection } from "../inspections/results.js";
import {
	defectsNamedBy,
	defectsReviewed,
	factsShown,
	mustShowConfirmed,
} from "../inspections/signedFor.js";
import { truckAfter } from "../inspections/truckNews.js";
import { LIMITS } from "../limits.js";
import { allOf, lookUp } from "../records/collections.js";
import { invalidFields, mustExist } from "../refusals.js";
import { filesInSignature } from "../signatures/ink.js";
import { numberBetween, reference, requiredText, timestamp } from "../values/schemas.js";
import { dayOf, timeOfAct } from "../values/time.js";
import {
	creation,
	filledContent,
	filledFormShape,
	lockedRecord,
	versionNamedBy,
} from "./inputs.js";

const defectIds = z.array(reference("defect")).max(LIMITS.templateFields).default([]);

const schema = creation({
	...filledFormShape,
	truckId: reference("truck"),
	purpose: z.enum(Object.keys(PURPOSE_LABELS)).default("pre_trip"),
	itemKey: requiredText("the item's key", 100).optional(),
	odometer: odometerSchema.optional(),
	reviewedDefectIds: defectIds,
	confirmedDefectIds: defectIds,
	startedAt: timestamp.optional(),
	place: z
		.object({
			lat: numberBetween("the latitude", -90, 90),
			lng: numberBetween("the longitude", -180, 180),
			accuracy: z.number().min(0).nullish(),
		})
		.nullish(),
}).refine(({ odometer, purpose }) => odometer !== undefined || purpose === "defect_report", {
	path: ["odometer"],
	error: "Enter the odometer reading.",
});

/** An answer to what this truck is not asked is dropped, like a hidden field's. A fail never is. */
function askedAnswers({ answers }, version, asked) {
	const askedKeys = new Set(asked.fields.map(({ key }) => key));
	const unasked = version.fields.filter(({ key }) => !askedKeys.has(key));
	const failed = unasked.find(
		({ key, type }) => type === "passfail" && lookUp(answers, key)?.result === "fail",
	);
	if (failed)
		throw invalidFields({ [failed.key]: `This report does not ask about ${failed.label}.` });
	const dropped = new Set(unasked.map(({ key }) => key));
	return Object.fromEntries(Object.entries(answers).filter(([key]) => !dropped.has(key)));
}

function inspectionContent(input, { version, at }) {
	const { truckId, purpose, itemKey, facts, reviewedDefectIds, confirmedDefectIds } = input;
	const asked = checklistAsAsked(version, { purpose, itemKey, truckType: facts.truckType });
	const filled = filledContent({ ...input, answers: askedAnswers(input, version, asked) }, asked);
	const carried = carriedDefects(facts, confirmedDefectIds);
	const { failedCount, result } = judgeInspection(filled.fields, filled.answers, carried);
	const startedAt = input.startedAt ? timeOfAct(input.startedAt, at) : null;
	return {
		...{ ...filled, truckId, purpose, reviewedDefectIds, confirmedDefectIds, failedCount, result },
		formTitle: version.title,
		odometer: input.odometer ?? null,
		place: input.place ?? null,
		startedAt,
		durationSeconds: startedAt && Math.round((Date.parse(at) - Date.parse(startedAt)) / 1000),
		submittedAt: at,
	};
}

function mustSuitTruck(version, { truckType: type }) {
	const problem =
		(version.kind !== "inspection" && "an inspection form") ||
		(checklistsFor([version], { type }).length === 0 && `for ${describeTruckTypes([type])}`);
	if (problem) throw invalidFields({ templateId: `${version.title} is not ${problem}.` });
}

function alertsOf(inspection, unaware, context) {
	if (inspection.result === "fail") return failureAlerts(inspection, context);
	// The shift that follows may be refused, and a refusal tells nobody at the office.
	const truck = context.records.trucks[inspection.truckId];
	const news = { subjectId: inspection.id, truck, what: "passed an inspection" };
	return unaware && truck.outOfService ? groundedAlerts(news, context) : [];
}

export const submitInspection = {
	route: "POST /inspections",
	roles: DRIVERS,
	creates: "inspections",
	evidence: { kind: "inspection", content: inspectionContent },
	schema,
	describe: ({ truckId, purpose }, records) =>
		`${PURPOSE_LABELS[purpose]} of ${records.trucks[truckId].plate}`,
	decide(input, context) {
		const { records, actor, at, offsetAt } = context;
		const truck = mustExist(lookUp(records.trucks, input.truckId), "truck");
		const version = versionNamedBy(input, records);
		const named = defectsNamedBy(input, records);
		const facts = factsShown(input, { truck, version, named }, context);
		mustSuitTruck(version, facts);
		mustShowConfirmed(named, facts, input.confirmedDefectIds);
		const signed = {
			...lockedRecord(input, context),
			...inspectionContent({ ...input, facts }, { version, at }),
			driverId: actor.userId,
			date: dayOf(at, offsetAt(at)),
			// A phone that was offline may have shown an older one, in `facts`.
			comparedOdometer: truck.lastOdometer ?? null,
		};
		const known = allOf(records.defects).filter(({ truckId }) => truckId === truck.id);
		const found = defectsFound(signed, known);
		// With no facts, nothing says what the driver knew.
		const unaware = Boolean(input.facts) && passesUnaware(signed);
		const record = {
			...signed,
			defectIds: found.map(({ id }) => id),
			flags: flagsOf(signed, { unheard: unaware && wasGroundedAt(records, truck.id, at) }),
		};
		const reviewed = defectsReviewed(record, named);
		const shift = record.purpose === "post_trip" && shiftClosedBy(records, record);
		return {
			record,
			changes: {
				inspections: [record],
				shifts: shift ? [{ ...shift, postTripId: record.id }] : [],
				defects: [...new Map([...found, ...reviewed].map(each => [each.id, each])).values()],
				trucks: [truckAfter(truck, record, found)],
				alerts: alertsOf(record, unaware, context),
			},
			files: [
				...filesInAnswers(record.fields, record.answers),
				...filesInSignature(record.signature),
			],
		};
	},
};
