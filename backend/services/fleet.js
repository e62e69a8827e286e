import { mustExist } from "@towing/core/refusals";

export const listTrucks = ({ cursor }, { store }) =>
	store.page("trucks", {}, { order: ["plate"], cursor });

export async function listDefects({ truckId, cursor }, { store }) {
	if (truckId) mustExist((await store.byKey("trucks", truckId))[0], "truck");
	return store.page("defects", truckId ? { truckId } : {}, { order: ["reportedAt"], cursor });
}
