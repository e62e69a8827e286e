import { fleetOf } from "@towing/core/inspections/fleet";
import { recordsFrom } from "@towing/core/records/collections";
import { mustExist } from "@towing/core/refusals";
import { todayIn } from "./timeZones.js";

export const listTrucks = ({ cursor }, { store }) =>
	store.page("trucks", {}, { order: ["plate"], cursor });

export async function listDefects({ truckId, cursor }, { store }) {
	if (truckId) mustExist((await store.byKey("trucks", truckId))[0], "truck");
	return store.page("defects", truckId ? { truckId } : {}, { order: ["reportedAt"], cursor });
}

export const readDefect = async ({ id }, { store }) =>
	mustExist((await store.byKey("defects", id))[0], "defect");

/** Reads no inspection, so it takes no longer as the history grows. */
export async function readFleet(_input, { store, company, now }) {
	const records = recordsFrom({
		trucks: await store.all("trucks", { active: true }),
		defects: await store.all("defects", { state: ["open", "resolved"] }),
		shifts: await store.all("shifts", { endedAt: null }),
	});
	const date = todayIn(company.timeZone, now);
	return { date, items: fleetOf(records, date) };
}
