import { describeVehicle } from "../jobs/vehicle.js";
import { lookUp } from "../records/collections.js";
import { formatDay } from "../values/time.js";

const MERGE_FIELDS = {
	"company.name": facts => facts.company.name,
	"company.address": facts => facts.company.address,
	"company.phone": facts => facts.company.phone,
	"driver.name": facts => facts.driverName,
	"truck.plate": facts => facts.truckPlate,
	"job.number": facts => facts.job?.number,
	"customer.name": facts => facts.job?.customerName,
	"customer.phone": facts => facts.job?.customerPhone,
	vehicle: facts => facts.job && describeVehicle(facts.job.vehicle),
	"vehicle.plate": facts => facts.job?.vehicle.plate,
	"vehicle.make": facts => facts.job?.vehicle.make,
	"vehicle.model": facts => facts.job?.vehicle.model,
	"vehicle.colour": facts => facts.job?.vehicle.colour,
	"vehicle.vin": facts => facts.job?.vehicle.vin,
	"pickup.address": facts => facts.job?.pickup,
	"dropoff.address": facts => facts.job?.dropoff,
	date: facts => formatDay(facts.date),
};

const PLACEHOLDER = /\{\{([^{}]*)\}\}/g;

const mergeField = name => lookUp(MERGE_FIELDS, name.trim());

export const unknownMergeField = (text = "") =>
	[...text.matchAll(PLACEHOLDER)].find(([, name]) => !mergeField(name))?.[0];

/** One pass, so a customer named "{{date}}" stays so. */
export const fillWording = (text, facts) =>
	text.replace(PLACEHOLDER, (placeholder, name) => {
		const read = mergeField(name);
		return read ? read(facts) || "(not given)" : placeholder;
	});
