import { countOf } from "../../values/words.js";
import { FIELD_TYPES } from "../fieldTypes.js";

const ifAny = (count, noun) => count > 0 && countOf(count, noun);

const inOneLine = parts => parts.filter(Boolean).join(" · ");

/** Such as "3 sections · 8 items · 12 listed defects". */
export function countsOfFields(fields) {
	const sections = fields.filter(({ type }) => type === "section").length;
	const defects = fields.reduce((sum, { defects = [] }) => sum + defects.length, 0);
	return inOneLine([
		ifAny(sections, "section"),
		countOf(fields.length - sections, "item"),
		ifAny(defects, "listed defect"),
	]);
}

/** A field's type and settings, such as "Number · Required · at least 90 · psi". */
export function marksOfField(field) {
	const { type, required, min, max, unit, options, slots, defects = [], photoOnFail } = field;
	return inOneLine([
		FIELD_TYPES[type].name,
		required && "Required",
		min !== undefined && `at least ${min}`,
		max !== undefined && `at most ${max}`,
		unit,
		(slots ?? options)?.join(" / "),
		ifAny(defects.length, "defect"),
		photoOnFail && "Photo on a fail",
	]);
}
