import { z } from "zod";
import { companySettings } from "../company/settings.js";
import { openShiftOf } from "../inspections/shiftRule.js";
import { day, looseText } from "../values/schemas.js";
import { dayOf } from "../values/time.js";

const words = looseText("each fact", 500);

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
	truckPlate: words,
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
});

export function factsOf({ job, truck }, { records, company, actor, at, offsetAt }) {
	const driver = records.members[job?.assignedDriverId] ?? actor;
	const driven = truck ?? records.trucks[openShiftOf(records, driver.userId)?.truckId];
	return {
		company: Object.fromEntries(Object.keys(letterhead.shape).map(key => [key, company[key]])),
		driverName: driver.displayName,
		truckPlate: driven?.plate ?? "",
		date: dayOf(at, offsetAt(at)),
		utcOffset: offsetAt(at),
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
