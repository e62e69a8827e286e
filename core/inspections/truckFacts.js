import { z } from "zod";
import { LIMITS } from "../limits.js";
import { fileUrl } from "../records/files.js";
import { isStorable, looseText, reference, timestamp } from "../values/schemas.js";
import { truckType } from "./checklist.js";
import { REPAIR_OUTCOME_LABELS } from "./defects.js";
import { odometerSchema } from "./odometer.js";
import { SEVERITY_LABELS } from "./results.js";

const words = looseText("each fact", 5000);

export const repairOutcome = z.enum(Object.keys(REPAIR_OUTCOME_LABELS), "Choose what was done.");

const shownDefect = z.object({
	id: reference("defect"),
	templateId: reference("form"),
	fieldKey: z.string().max(100).refine(isStorable, "A key has an unreadable character."),
	label: words,
	faults: z.array(words).max(LIMITS.optionsPerField),
	note: words,
	photos: z.array(fileUrl).max(LIMITS.photosPerField),
	severity: z.enum(Object.keys(SEVERITY_LABELS)),
	reporterName: words,
	reportedAt: timestamp,
	remarks: z
		.array(z.object({ at: timestamp, driverName: words, note: words }))
		.max(LIMITS.remarksPerDefect)
		.default([]),
	repair: z
		.object({
			outcome: repairOutcome,
			note: words,
			mechanicName: words,
			signerName: words,
			signedAt: timestamp,
		})
		.nullable(),
});

/** What an inspection or a repair certificate showed about its truck. */
export const truckFactsShape = {
	truckType: truckType.optional(),
	lastOdometer: z.object({ reading: odometerSchema, at: timestamp }).optional(),
	defects: z.array(shownDefect).max(LIMITS.defectsShown).optional(),
};

const asShown = defect => ({
	...Object.fromEntries(Object.keys(shownDefect.shape).map(key => [key, defect[key]])),
	remarks: defect.remarks.filter(({ note }) => note).map(({ photos: _many, ...remark }) => remark),
});

export const truckFactsOf = (truck, defects = []) => ({
	truckType: truck.type,
	...(truck.lastOdometer && { lastOdometer: truck.lastOdometer }),
	defects: defects.slice(0, LIMITS.defectsShown).map(asShown),
});
