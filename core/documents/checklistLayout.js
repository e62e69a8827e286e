import { sectionsOf, visibleFields } from "../forms/answers.js";
import { FIELD_TYPES } from "../forms/fieldTypes.js";
import { lookUp } from "../records/collections.js";
import { fieldsOfSection, wordingOf } from "./filledFields.js";
import { markup } from "./html.js";
import { inRowsOf, paragraph, table } from "./parts.js";
import { photoGrid } from "./photoGrid.js";

const isItem = ({ type }) => type === "passfail";

/** A failed item's notes and photos are with the report's defects, and are not repeated here. */
function shownItem(field, answers) {
	const answer = lookUp(answers, field.key);
	const shown = answer ? FIELD_TYPES.passfail.shown(answer, field) : { text: "Not answered" };
	const { text, tone = "quiet", notes = [], photos = [] } = shown;
	const details = answer?.result === "fail" ? { notes: [], photos: [] } : { notes, photos };
	return { label: field.label, text, tone, ...details };
}

function itemCells(item) {
	const words = item && [
		paragraph(item.label, item.tone === "bad" ? "strong" : "answer"),
		item.notes.map(note => paragraph(note, "quiet")),
	];
	return markup`<td width="9%" class="wholeWords">${item && paragraph(item.text, item.tone)}</td><td width="41%">${words}</td>`;
}

function itemsTwoAcross(fields, answers, sources) {
	const items = fields.map(field => shownItem(field, answers));
	const photos = items.flatMap(({ label, photos: own }) =>
		own.map(({ url }) => ({ url, caption: label })),
	);
	return [
		table(["9%", "41%", "9%", "41%"], inRowsOf(2, items, itemCells), "checklist"),
		photoGrid(photos, sources),
	];
}

/** The fields in their order, split wherever pass-or-fail items begin or end. */
function runsOf(fields) {
	const runs = [];
	for (const field of fields) {
		const run = runs.at(-1);
		if (run && isItem(run[0]) === isItem(field)) run.push(field);
		else runs.push([field]);
	}
	return runs;
}

/** Everything that the driver was asked, compactly. */
export const checklistBlock = ({ fields, answers }, sources) =>
	sectionsOf(visibleFields(fields, answers)).map(section => [
		section.heading?.label && markup`<h3 class="question">${section.heading.label}</h3>`,
		section.heading && wordingOf(section.heading, sources.facts),
		runsOf(section.fields).map(run =>
			(isItem(run[0]) ? itemsTwoAcross : fieldsOfSection)(run, answers, sources),
		),
	]);
