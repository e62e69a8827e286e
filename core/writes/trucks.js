import { z } from "zod";
import { MANAGERS } from "../company/roles.js";
import { truckType } from "../inspections/checklist.js";
import { allOf, lookUp } from "../records/collections.js";
import { Refusal, mustExist } from "../refusals.js";
import { reference, requiredText } from "../values/schemas.js";
import { bare } from "../values/words.js";
import { act, creation, editedValues, optionalEach } from "./inputs.js";
import { changeTo } from "./perform.js";

const details = {
	plate: requiredText("the plate", 40),
	type: truckType,
	active: z.boolean().optional(),
};

const NEW_TRUCK = { active: true, outOfService: false, lastOdometer: null, lastPreTrip: null };

// A second entry for one truck would be a way round its defects.
function saveTruck(truck, { records }) {
	const twin = allOf(records.trucks).find(
		other => other.id !== truck.id && bare(other.plate) === bare(truck.plate),
	);
	if (twin) {
		const message = `There is already a truck with the plate ${twin.plate}.`;
		throw new Refusal("duplicate", message, { fields: { plate: message } });
	}
	return changeTo("trucks", truck);
}

export const addTruck = {
	route: "POST /trucks",
	roles: MANAGERS,
	creates: "trucks",
	schema: creation(details),
	describe: ({ plate }) => `Add truck ${plate}`,
	decide: (input, context) =>
		saveTruck({ id: input.id, ...NEW_TRUCK, ...editedValues(input, details) }, context),
};

export const editTruck = {
	route: "PATCH /trucks/:truckId",
	roles: MANAGERS,
	schema: act({ truckId: reference("truck"), ...optionalEach(details) }),
	describe: ({ truckId }, records) => `Change truck ${records.trucks[truckId].plate}`,
	decide(input, context) {
		const truck = mustExist(lookUp(context.records.trucks, input.truckId), "truck");
		return saveTruck({ ...truck, ...editedValues(input, details) }, context);
	},
};
