import { z } from "zod";
import { DRIVERS } from "../company/roles.js";
import { factsOf } from "../documents/facts.js";
import { filesInAnswers } from "../forms/answers.js";
import { failureAlerts } from "../inspections/alerts.js";
import { PURPOSE_LABELS, checklistAsAsked } from "../inspections/checklist.js";
import { defectsFound, groundsTruck } from "../inspections/defects.js";
import { flagsOf, readingOf } from "../inspections/flags.js";
import { odometerSchema } from "../inspections/odometer.js";
import { shiftClosedBy } from "../inspections/postTrip.js";
import { judgeInspection } from "../inspections/results.js";
import { carriedDefects } from "../inspections/truckFacts.js";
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

/** An answer in a section for another type of truck is dropped, like that of any hidden field. */
function askedAnswers({ answers }, version, asked) {
	const unasked = new Set(version.fields.map(({ key }) => key));
	for (const { key } of asked.fields) unasked.delete(key);
	return Object.fromEntries(Object.entries(answers).filter(([key]) => !unasked.has(key)));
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

/**
 * The truck's defects that the driver signs for. A phone that was offline may confirm one that the
 * server took as a repeat of another, so only a review has to name a defect that exists.
 */
function defectsNamedBy({ reviewedDefectIds, confirmedDefectIds, truckId }, records) {
	const reviewed = reviewedDefectIds.map(id => mustExist(lookUp(records.defects, id), "defect"));
	const confirmed = confirmedDefectIds.map(id => lookUp(records.defects, id));
	return [...new Set([...reviewed, ...confirmed])].filter(defect => defect?.truckId === truckId);
}

const newest = (known, given) => (given && !(known?.at > given.at) ? given : known);

/** The truck carries its latest news, so that no list of trucks has to read their history. */
function truckAfter(truck, inspection, found) {
	const { id, submittedAt: at, date, purpose, result, failedCount, facts } = inspection;
	const summary = { id, at, date, result, failedCount, driverName: facts.driverName };
	return {
		...truck,
		outOfService: truck.outOfService || found.some(groundsTruck),
		lastOdometer: newest(truck.lastOdometer, readingOf(inspection)),
		lastPreTrip: newest(truck.lastPreTrip, purpose === "pre_trip" && summary),
	};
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
		if (version.kind !== "inspection") {
			throw invalidFields({ templateId: `${version.title} is not an inspection form.` });
		}
		const named = defectsNamedBy(input, records);
		const facts = {
			truckType: truck.type,
			...(input.facts ?? factsOf({ truck, defects: named, fields: version.fields }, context)),
		};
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
		const record = {
			...signed,
			defectIds: found.map(({ id }) => id),
			flags: flagsOf(signed),
		};
		const reviewed = named
			.filter(({ id, state }) => state === "resolved" && input.reviewedDefectIds.includes(id))
			.map(defect => ({ ...defect, state: "reviewed", reviewId: record.id }));
		const shift = record.purpose === "post_trip" && shiftClosedBy(records, record);
		return {
			record,
			changes: {
				inspections: [record],
				shifts: shift ? [{ ...shift, postTripId: record.id }] : [],
				defects: [...new Map([...found, ...reviewed].map(each => [each.id, each])).values()],
				trucks: [truckAfter(truck, record, found)],
				alerts: record.result === "fail" ? failureAlerts(record, context) : [],
			},
			files: [
				...filesInAnswers(record.fields, record.answers),
				...filesInSignature(record.signature),
			],
		};
	},
};
