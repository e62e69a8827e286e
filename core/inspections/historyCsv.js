import Papa from "papaparse";
import { clockOf, dayOf } from "../values/time.js";
import { fileNameOf } from "../values/words.js";
import { REPAIR_OUTCOME_LABELS } from "./defects.js";
import { FLAG_LABELS } from "./flags.js";
import { SEVERITY_LABELS, describeResult } from "./results.js";

// Without it, Excel reads the file in the computer's own code page.
const BYTE_ORDER_MARK = "\uFEFF";

// Papa's own pattern lets a formula through if it runs over more than one line.
const FORMULA = /^[=+\-@\t\r]/;

const STATE_LABELS = {
	open: "Open",
	resolved: "Signed off",
	reviewed: "Signed off and reviewed by a driver",
};

const flagText = ({ kind, fact }) => `${FLAG_LABELS[kind]}: ${fact}`;

const ENTRY_COLUMNS = {
	Date: ({ at, utcOffset }) => dayOf(at, utcOffset),
	Time: ({ at, utcOffset }) => clockOf(at, utcOffset),
	Truck: entry => entry.truckPlate,
	Driver: entry => entry.by,
	Record: entry => entry.title,
	Form: entry => entry.formTitle,
	"Form version": entry => entry.templateVersion,
	Result: entry => entry.result && describeResult(entry),
	Odometer: entry => entry.odometer,
	Unit: entry => (entry.odometer === null ? "" : entry.distanceUnit),
	"Seconds taken": entry => entry.durationSeconds,
	Latitude: entry => entry.place?.lat,
	Longitude: entry => entry.place?.lng,
	Flags: entry => entry.flags.map(flagText).join("\n"),
};

const DEFECT_COLUMNS = {
	Defect: defect => defect.label,
	Details: defect => defect.description,
	Severity: defect => SEVERITY_LABELS[defect.severity],
	Found: (defect, entry) => (defect.inspectionId === entry.id ? "New" : "Still there"),
	"State now": defect => STATE_LABELS[defect.state],
};

const REPAIR_COLUMNS = {
	Repair: repair => REPAIR_OUTCOME_LABELS[repair.outcome],
	"Repair note": repair => repair.note,
	Mechanic: repair => repair.mechanicName,
	"Certified by": repair => repair.signerName,
	"Certified on": ({ signedAt }, offsetAt) => dayOf(signedAt, offsetAt(signedAt)),
	"Certified at": ({ signedAt }, offsetAt) => clockOf(signedAt, offsetAt(signedAt)),
};

const REVIEW_COLUMNS = {
	"Reviewed by": review => review.driverName,
	"Reviewed on": ({ at }, offsetAt) => dayOf(at, offsetAt(at)),
	"Reviewed at": ({ at }, offsetAt) => clockOf(at, offsetAt(at)),
	Review: ({ failedAgain }) => (failedAgain ? "Failed the item again" : "Reviewed the repair"),
};

// A plate can change, and these do not.
const ID_COLUMNS = { "Record ID": entry => entry.id, "Truck ID": entry => entry.truckId };

const COLUMNS = {
	...ENTRY_COLUMNS,
	...DEFECT_COLUMNS,
	...REPAIR_COLUMNS,
	...REVIEW_COLUMNS,
	...ID_COLUMNS,
};

const cellsOf = (columns, subject, context) =>
	Object.values(columns).map(read => subject && read(subject, context));

const linesOf = rows =>
	rows.length > 0 ? `${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n` : "";

export const csvHeading = timeZone =>
	BYTE_ORDER_MARK +
	linesOf([Object.keys(COLUMNS).map(name => (name === "Time" ? `Time (${timeZone})` : name))]);

/** A line for each defect of an entry, with its repair, or one line if it has none. */
export const csvLines = (entries, offsetAt) =>
	linesOf(
		entries.flatMap(entry =>
			(entry.defects.length > 0 ? entry.defects : [undefined]).map(defect => [
				...cellsOf(ENTRY_COLUMNS, entry),
				...cellsOf(DEFECT_COLUMNS, defect, entry),
				...cellsOf(REPAIR_COLUMNS, defect?.repair, offsetAt),
				...cellsOf(REVIEW_COLUMNS, defect?.review, offsetAt),
				...cellsOf(ID_COLUMNS, entry),
			]),
		),
	);

export function csvFileName({ plate, from, to }) {
	const words = ["Inspections", plate, from && `from ${from}`, to && `to ${to}`].filter(Boolean);
	return fileNameOf(words, "csv");
}

const LINE_FEED = 10;

export const hasOnlyHeading = bytes => bytes.indexOf(LINE_FEED) === bytes.length - 1;
