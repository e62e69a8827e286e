import { MANAGERS } from "@towing/core/company/roles";
import {
	dayRange,
	historyCursor,
	inspectionFilters,
	truckFilter,
} from "@towing/core/inspections/historyQuery";
import { reference } from "@towing/core/values/schemas";
import { answerFile } from "../controllers/exports.js";
import {
	exportInspections,
	listFailures,
	listFlags,
	listInspections,
	listTruckHistory,
} from "../services/history.js";
import { read } from "./entries.js";

const oneTruck = { truckId: reference("truck") };

const entries = (path, filters, service) =>
	read(path, MANAGERS, dayRange.extend({ ...filters, cursor: historyCursor }), service);

export const historyRoutes = [
	entries("/inspections", inspectionFilters, listInspections),
	entries("/flags", truckFilter, listFlags),
	entries("/trucks/:truckId/history", oneTruck, listTruckHistory),
	read("/trucks/:truckId/failures", MANAGERS, oneTruck, listFailures),
	{
		...read("/inspections.csv", MANAGERS, dayRange.extend(inspectionFilters)),
		controller: answerFile(exportInspections),
	},
];
