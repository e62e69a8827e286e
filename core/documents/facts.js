import { z } from "zod";
import { companySettings, currency } from "../company/settings.js";
import { showsRates } from "../forms/mergeFields.js";
import { damageMark } from "../forms/types/damage.js";
import { openShiftOf } from "../inspections/shiftRule.js";
import { truckFactsOf, truckFactsShape } from "../inspections/truckFacts.js";
import { rateCard, unitPrice } from "../invoices/lines.js";
import { LIMITS } from "../limits.js";
import { day, looseText } from "../values/schemas.js";
import { dayOf } from "../values/time.js";

const words = looseText("each fact", 500);

const EARLIER_MARKS = 5 * LIMITS.damageMarks;

const letterhead = companySettings.pick({
	name: true,
	address: true,
	phone: true,
	licenceNumber: true,
	taxNumber: true,
	primaryColor: true,
	paperSize: true,
	distanceUnit: true,
});

/** What a record showed about the company and the job. It is kept, since both change later. */
export const factsSchema = z.object({
	company: letterhead,
	driverName: words,
	driverCertificate: words.optional(),
	truckPlate: words,
	...truckFactsShape,
	date: day,
	utcOffset: z.number().min(-1440).max(1440),
	job: z
		.object({
			number: words,
			customerName: words,
			customerPhone: words,
			vehicle: z.object({ plate: words, make: words, model: words, colour: words, vin: words }),
			pickup: words,
			dropoff: words,
		})
		.optional(),
	rates: z
		.object({ currency, items: z.array(z.object({ description: words, unitPrice })) })
		.optional(),
	earlierDamage: z.array(damageMark).max(EARLIER_MARKS).optional(),
});

/** What only some forms show: the rate card, and the damage that the job's locked forms marked. */
function factsForFields(fields, job, { records, company }) {
	const items = rateCard(records).map(({ description, unitPrice }) => ({ description, unitPrice }));
	const marks = job?.lockedForms.flatMap(form => form.marks) ?? [];
	const marksDamage = fields.some(({ type }) => type === "damage");
	return {
		...(showsRates(fields) && { rates: { currency: company.currency, items } }),
		...(marksDamage && marks.length > 0 && { earlierDamage: marks.slice(0, EARLIER_MARKS) }),
	};
}

export function factsOf({ job, truck, defects, fields = [] }, world) {
	const { records, company, actor, at, offsetAt } = world;
	const driver = records.members[job?.assignedDriverId] ?? actor;
	const driven = truck ?? records.trucks[openShiftOf(records, driver.userId)?.truckId];
	return {
		company: Object.fromEntries(Object.keys(letterhead.shape).map(key => [key, company[key]])),
		driverName: driver.displayName,
		driverCertificate: driver.certificateNumber,
		truckPlate: driven?.plate ?? "",
		...(truck && truckFactsOf(truck, defects)),
		date: dayOf(at, offsetAt(at)),
		utcOffset: offsetAt(at),
		...factsForFields(fields, job, world),
		...(job && {
			job: {
				number: job.number ?? "",
				customerName: job.customerName,
				customerPhone: job.customerPhone,
				vehicle: job.vehicle,
				pickup: job.pickup.address,
				dropoff: job.dropoff?.address ?? "",
			},
		}),
	};
}
