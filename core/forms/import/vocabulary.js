import { FIELD_TYPES } from "../fieldTypes.js";

// No heading or keyword is this long, so a long cell need not be searched.
const LONGEST_WORDS = 60;

/** "Pass / Fail", "PASS_FAIL" and "Pass-fail (default)" are all "passfail". */
const squeezed = text =>
	text
		.normalize("NFD")
		.toLowerCase()
		.replace(/(?!^)\([^)]*\)/g, "")
		.replace(/[\s\u0300-\u036f!-"$-/:-@[-`{-~’–—]/g, "") || text;

/** From `{ meaning: "word, another word" }`, a function that gives a cell's meaning. */
function glossary(wordsByMeaning) {
	const meanings = new Map(
		Object.entries(wordsByMeaning).flatMap(([meaning, words]) =>
			words.split(",").map(word => [squeezed(word.trim()), meaning]),
		),
	);
	return (text = "") =>
		text && text.length <= LONGEST_WORDS ? meanings.get(squeezed(text)) : undefined;
}

const columnMeaning = glossary({
	item: `item, items, question, questions, item name, item text, question text, field label,
		check item, checklist item, checklist items, inspection item, inspection items, item to check,
		items to check, what to check, checkpoint, inspection point, prompt`,
	// These head the items only where nothing better does. Elsewhere they are help, or an item.
	maybeItem: `label, check, checks, name, field, field name, task, component, part, title,
		description, item description, inspection, requirement`,
	section: "section, sections, section name, category, group, area, system, heading, page, zone",
	type: `type, answer type, field type, question type, response type, input type, item type,
		data type, kind, format, input`,
	required: "required, is required, mandatory, compulsory, must answer, req, reqd",
	optional: "optional",
	critical: "critical, is critical, safety critical, critical item, out of service, oos",
	options: `options, option, choices, choice, values, answers, responses, answer options,
		possible answers, list`,
	help: `help, help text, hint, hints, instructions, instruction, guidance, details, note, notes,
		how to check, what to look for, tip`,
	min: "min, minimum, min value, minimum value, lower limit, at least",
	max: "max, maximum, max value, maximum value, upper limit, at most",
	unit: "unit, units, uom, unit of measure",
	defect: "defect, fault, deficiency, defect description, failure, reason for failure",
	defects: "defects, faults, deficiencies, possible defects",
	severity: "severity, defect severity, defect type, defect category, classification, class",
	allowNa: "allow n/a, n/a allowed, can be n/a",
	photoOnFail: `photo on fail, photo on a fail, photo if failed, photo needed on a fail,
		photo required on fail, require photo on fail`,
	// The columns of a paper sheet that the driver fills in.
	result: `pass, fail, pass/fail, ok, not ok, n/a, yes, result, status, checked, done, initials,
		comment, comments, remarks, answer, response`,
	numbering: "#, no, nr, num, id, ref, item no, item #, item number, order, row, line, seq",
});

/** What a column's heading means. "Option 1" and "Option 2" are both options. */
export const columnNamed = (text = "") =>
	columnMeaning(/^(option|choice) ?\d+$/i.test(text) ? "options" : text);

const TYPE_WORDS = {
	section: "heading, header, group, title, category",
	wording: "statement, instruction, instructions, information, info, static text, terms",
	passfail: `pass/fail/na, p/f, p/f/na, ok/defect, ok/not ok, ok/fail, ok/nok, good/bad, check,
		safe/unsafe, sat/unsat, satisfactory/unsatisfactory, inspection`,
	text: `free text, short text, long text, text box, text area, text answer, short answer,
		paragraph, string, comment, comments, note, notes, remarks`,
	number: "numeric, integer, int, decimal, float, num, quantity, qty, count, reading, measurement",
	checkbox: "tick, boolean, bool, toggle, switch, confirm, acknowledge",
	choice: `dropdown, drop down list, select, select one, single select, single choice, radio,
		radio button, radio buttons, list, pick one, pick list, option, options, multiple choice`,
	multichoice: `multi select, multiple select, select multiple, select many, choose many, multi,
		multiple, checkboxes, tick boxes, multiple answers, pick several`,
	photo: "photos, photograph, picture, pictures, image, images, camera, media",
	damage: "diagram, vehicle diagram, damage map, vehicle damage",
	date: "day, calendar, date picker",
	time: "clock, time of day, time picker",
	signature: "sign, sign off, sig, e-signature",
};

/** A field's type, or "yesNo", which is a choice that brings its own options. */
export const typeNamed = glossary({
	...Object.fromEntries(
		Object.entries(FIELD_TYPES).map(([type, { name }]) => [
			type,
			[type, name, TYPE_WORDS[type] ?? type].join(),
		]),
	),
	yesNo: "yes/no, y/n, yes or no, true/false",
	yesNoNa: "yes/no/na, y/n/na",
});

const flagMeaning = glossary({
	yes: "yes, y, true, t, 1, 1.0, x, *, ✓, ✔, ✔️, ☑, ☒, ✅, √, on, oui, vrai, si, ja, wahr",
	no: "no, n, false, f, 0, 0.0, -, –, —, ☐, off, n/a, none, non, faux, nein, falsch",
	required: "required, mandatory",
	optional: "optional, not required",
	critical: "critical",
});

/** True, false or undefined. Under "Required", the word "required" is a yes too. */
export function flagIn(text, column) {
	const meaning = flagMeaning(text);
	if (meaning === "yes" || meaning === "no") return meaning === "yes";
	if (meaning === column) return true;
	const opposite = { required: "optional", optional: "required" }[column];
	return meaning && meaning === opposite ? false : undefined;
}

export const severityNamed = glossary({
	minor: "minor, minor defect, low, advisory, monitor",
	major: "major, major defect, dangerous, critical, high, severe, serious, out of service, oos",
});
