// The parts that an inspection's report and a repair certificate share.
import { REPAIR_OUTCOME_LABELS } from "../inspections/defects.js";
import { SEVERITY_LABELS, isMajor } from "../inspections/results.js";
import { markup } from "./html.js";
import { paragraph, table } from "./parts.js";

const severityLine = defect =>
	paragraph(SEVERITY_LABELS[defect.severity], isMajor(defect) ? "bad" : "waiting");

export const defectWords = ({ label, faults, note, remarks = [] }) => [
	paragraph(label, "strong"),
	[...faults, note].filter(Boolean).map(words => paragraph(words, "answer")),
	remarks.map(({ driverName, note: added }) =>
		paragraph(`${driverName} added: ${added}`, "answer"),
	),
];

export const describeRepair = ({ outcome, mechanicName }) =>
	[REPAIR_OUTCOME_LABELS[outcome], mechanicName && `Mechanic: ${mechanicName}`]
		.filter(Boolean)
		.join(". ");

/** `words` is the cell beside a defect's severity. */
export const defectTable = (defects, words) =>
	table(
		["14%", "86%"],
		defects.map(
			defect =>
				markup`<tr><td width="14%" class="wholeWords">${severityLine(defect)}</td><td>${words(defect)}</td></tr>`,
		),
	);

export const photosOfDefect = ({ label, photos }) => photos.map(url => ({ url, caption: label }));
