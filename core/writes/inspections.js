import { z } from "zod";
import { DRIVERS } from "../company/roles.js";
import { factsOf } from "../documents/facts.js";
import { filesInAnswers } from "../forms/answers.js";
import { failureAlerts, groundedAlerts } from "../inspections/alerts.js";
import {
	PURPOSE_LABELS,
	checklistAsAsked,
	checklistsFor,
	describeTruckTypes,
} from "../inspections/checklist.js";
import {
	carriedDefects,
	defectsFound,
	groundsTruck,
	showsGrounded,
} from "../inspections/defects.js";
import { flagsOf, readingOf } from "../inspections/flags.js";
import { odometerSchema } from "../inspections/odometer.js";
import { shiftClosedBy } from "../inspections/postTrip.js";
import { findingsAbout } from "../inspections/report.js";
import { isAsGraveAs, judgeInspection } from "../inspections/results.js";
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

/**
 * The truck's defects that the driver signs for. A phone that was offline may confirm one that the
 * server took as a repeat of another, so only a review has to name a defect that exists.
 */
function defectsNamedBy({ reviewedDefectIds, confirmedDefectIds, truckId }, records) {
	const reviewed = reviewedDefectIds.map(id => mustExist(lookUp(records.defects, id), "defect"));
	const confirmed = confirmedDefectIds.map(id => lookUp(records.defects, id));
	return [...new Set([...reviewed, ...confirmed])].filter(defect => defect?.truckId === truckId);
}

/** The sender's facts or, without them, the named defects as they stood for the driver. */
function factsShown(input, { truck, version, named }, context) {
	if (input.facts) return { truckType: truck.type, ...input.facts };
	const wasOpen = ({ id, resolvedAt }) =>
		input.confirmedDefectIds.includes(id) || resolvedAt > context.at;
	const defects = named.map(defect => (wasOpen(defect) ? { ...defect, repair: null } : defect));
	return factsOf({ truck, defects, fields: version.fields }, context);
}

/** The result is worked out from the facts, so they may not make light of what is confirmed. */
function mustShowConfirmed(named, facts, confirmedDefectIds) {
	const carried = carriedDefects(facts, confirmedDefectIds);
	const isShown = defect =>
		carried.some(each => each.id === defect.id && isAsGraveAs(each, defect));
	const hidden = named.find(defect => confirmedDefectIds.includes(defect.id) && !isShown(defect));
	if (hidden)
		throw invalidFields({ facts: `The facts do not show the defect “${hidden.label}” as it is.` });
}

function mustSuitTruck(version, { truckType: type }) {
	const problem =
		(version.kind !== "inspection" && "an inspection form") ||
		(checklistsFor([version], { type }).length === 0 && `for ${describeTruckTypes([type])}`);
	if (problem) throw invalidFields({ templateId: `${version.title} is not ${problem}.` });
}

function reviewedIn(inspection, defect) {
	const { id: reviewId, submittedAt: at, facts } = inspection;
	const failedAgain = findingsAbout(defect, inspection).length > 0;
	return {
		...defect,
		state: "reviewed",
		reviewId,
		review: { at, driverName: facts.driverName, failedAgain },
	};
}

const newest = (known, given) => (given && !(known?.at > given.at) ? given : known);

/** The truck carries its latest news, so that no list of trucks has to read their history. */
function truckAfter(truck, inspection, found) {
	const { id, submittedAt: at, date, purpose, result, failedCount, facts } = inspection;
	const summary = { id, at, date, result, failedCount, driverName: facts.driverName };
	const outOfService = truck.outOfService || found.some(groundsTruck);
	const lastPreTrip = newest(truck.lastPreTrip, purpose === "pre_trip" && summary);
	return {
		...truck,
		outOfService,
		lastOdometer: newest(truck.lastOdometer, readingOf(inspection)),
		// A repair returns the truck to service, and revives no inspection from before it.
		lastPreTrip: lastPreTrip && {
			...lastPreTrip,
			lapsed: outOfService || Boolean(lastPreTrip.lapsed),
		},
	};
}

const passesUnaware = ({ purpose, result, facts }, truck) =>
	purpose === "pre_trip" && result === "pass" && truck.outOfService && !showsGrounded(facts);

function alertsOf(inspection, { truck, unheard }, context) {
	if (inspection.result === "fail") return failureAlerts(inspection, context);
	const what = "passed an inspection";
	return unheard ? groundedAlerts({ subjectId: inspection.id, truck, what }, context) : [];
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
		// Its shift may be refused, and a refusal tells nobody at the office.
		const unheard = Boolean(input.facts) && passesUnaware(signed, truck);
		const record = {
			...signed,
			defectIds: found.map(({ id }) => id),
			flags: flagsOf(signed, { unheard }),
		};
		const sawRepair = id => facts.defects?.some(shown => shown.id === id && shown.repair);
		const reviewed = named
			.filter(({ id, state }) => state === "resolved" && input.reviewedDefectIds.includes(id))
			.filter(({ id }) => sawRepair(id))
			.map(defect => reviewedIn(record, defect));
		const shift = record.purpose === "post_trip" && shiftClosedBy(records, record);
		return {
			record,
			changes: {
				inspections: [record],
				shifts: shift ? [{ ...shift, postTripId: record.id }] : [],
				defects: [...new Map([...found, ...reviewed].map(each => [each.id, each])).values()],
				trucks: [truckAfter(truck, record, found)],
				alerts: alertsOf(record, { truck, unheard }, context),
			},
			files: [
				...filesInAnswers(record.fields, record.answers),
				...filesInSignature(record.signature),
			],
		};
	},
};
