import {
	BOOLEAN,
	DATE,
	DATEONLY,
	INTEGER,
	JSON,
	TEXT,
	UUID,
	authored,
	each,
	filled,
	key,
	owned,
	printable,
} from "./columns.js";

export const fleetModels = {
	trucks: { ...owned(), ...each(TEXT, "plate type"), ...each(BOOLEAN, "active outOfService") },
	inspections: {
		...owned(),
		...printable,
		...filled,
		...each(UUID, "driverId truckId"),
		...each(INTEGER, "odometer failedCount"),
		date: DATEONLY,
		result: TEXT,
		reviewedDefectIds: JSON,
	},
	defects: {
		...owned({ id: key(TEXT) }),
		...each(UUID, "truckId inspectionId reportedBy"),
		...each(TEXT, "fieldKey label description severity state"),
		...each(DATE, "reportedAt receivedAt resolvedAt"),
	},
	repairs: {
		...owned(),
		...authored,
		...each(TEXT, "defectId outcome note"),
		signature: JSON,
		signedAt: DATE,
	},
	shifts: {
		...owned(),
		...each(UUID, "driverId truckId inspectionId postTripId"),
		...each(DATE, "inspectedAt startedAt endedAt"),
	},
};
