import { sectionsOf, visibleFields } from "../forms/answers.js";
import { FIELD_TYPES, takesAnswer } from "../forms/fieldTypes.js";
import { fillWording } from "../forms/mergeFields.js";
import { lookUp } from "../records/collections.js";
import { damageBlock } from "./damageLayout.js";
import { markup } from "./html.js";
import { heading, paragraph, signatureBlock, table } from "./parts.js";
import { photoGrid } from "./photoGrid.js";

const rateTable = rates =>
	table(
		["76%", "24%"],
		[
			markup`<tr><td class="quiet">Service</td><td class="right quiet">Rate</td></tr>`,
			rates.map(
				([name, price]) => markup`<tr><td>${name}</td><td class="right">${price}</td></tr>`,
			),
		],
	);

export const wordingOf = ({ text = "" }, facts) =>
	fillWording(text, facts).map(block =>
		block.rows ? rateTable(block.rows) : paragraph(block.text),
	);

const titleOf = ({ label }) => label && paragraph(label, "question");

function answerRow(field, { text, tone = "answer", notes = [], signature }) {
	const cell = [
		text && paragraph(text, tone),
		notes.map(note => paragraph(note, "answer")),
		signature && signatureBlock(signature),
	];
	return markup`<tr><td width="50%">${field.label}</td><td>${cell}</td></tr>`;
}

/** A field as a `row` of a table of answers, a `block` of the page's whole width, or both. */
function partsOf(field, answer, sources) {
	if (!takesAnswer(field)) return { block: [titleOf(field), wordingOf(field, sources.facts)] };
	const type = FIELD_TYPES[field.type];
	if (answer === undefined)
		return { row: answerRow(field, { text: type.blankText ?? "Not answered" }) };

	const shown = type.shown(answer, field);
	if (shown.marks) return { block: [titleOf(field), damageBlock(shown.marks, sources)] };
	// A photo may land on the page after its question, so each says what it is of.
	const photos = (shown.photos ?? []).map(({ url, caption = field.label }) => ({ url, caption }));
	const grid = photoGrid(photos, sources);
	return grid && !shown.text
		? { block: [photos.some(({ caption }) => caption !== field.label) && titleOf(field), grid] }
		: { row: answerRow(field, shown), block: grid };
}

export function fieldsOfSection(fields, answers, sources) {
	const runs = [{ rows: [] }];
	for (const field of fields) {
		const { row, block } = partsOf(field, lookUp(answers, field.key), sources);
		if (row) runs.at(-1).rows.push(row);
		if (block) runs.push({ block, rows: [] });
	}
	return runs.map(({ block, rows }) => [block, rows.length > 0 && table(["50%", "50%"], rows)]);
}

/** Exactly what was visible: the sections that the filling screen showed, with their fields. */
export function filledFields({ fields, answers, facts, libraryPhotos }, images) {
	const sources = { facts, images, libraryPhotos };
	return sectionsOf(visibleFields(fields, answers)).map(section => [
		section.heading?.label && heading(section.heading.label),
		section.heading && wordingOf(section.heading, facts),
		fieldsOfSection(section.fields, answers, sources),
	]);
}
