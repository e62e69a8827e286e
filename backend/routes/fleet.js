import { EVERYONE, MANAGERS } from "@towing/core/company/roles";
import { reference } from "@towing/core/values/schemas";
import { listDefects, listTrucks, readDefect, readFleet } from "../services/fleet.js";
import { list, read, write } from "./entries.js";

export const fleetRoutes = [
	read("/fleet", MANAGERS, {}, readFleet),
	list("/trucks", EVERYONE, {}, listTrucks),
	write("addTruck"),
	write("editTruck"),
	write("submitInspection"),
	list("/defects", EVERYONE, { truckId: reference("truck").optional() }, listDefects),
	read("/defects/:id", EVERYONE, { id: reference("defect") }, readDefect),
	write("resolveDefect"),
	write("startShift"),
	write("endShift"),
	write("readAlert"),
];
