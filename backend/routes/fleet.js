import { EVERYONE } from "@towing/core/company/roles";
import { reference } from "@towing/core/values/schemas";
import { listDefects, listTrucks } from "../services/fleet.js";
import { paged, read, write } from "./entries.js";

export const fleetRoutes = [
	read("/trucks", EVERYONE, paged, listTrucks),
	write("addTruck"),
	write("editTruck"),
	write("submitInspection"),
	read("/defects", EVERYONE, { truckId: reference("truck").optional(), ...paged }, listDefects),
	write("resolveDefect"),
	write("startShift"),
	write("endShift"),
];
