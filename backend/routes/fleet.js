import { EVERYONE } from "@towing/core/company/roles";
import { reference } from "@towing/core/values/schemas";
import { listDefects, listTrucks } from "../services/fleet.js";
import { list, write } from "./entries.js";

export const fleetRoutes = [
	list("/trucks", EVERYONE, {}, listTrucks),
	write("addTruck"),
	write("editTruck"),
	write("submitInspection"),
	list("/defects", EVERYONE, { truckId: reference("truck").optional() }, listDefects),
	write("resolveDefect"),
	write("startShift"),
	write("endShift"),
	write("readAlert"),
];
