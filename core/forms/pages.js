import { readOdometer } from "../inspections/odometer.js";
import { lookUp } from "../records/collections.js";
import { checkTypedAnswers, sectionsOf } from "./answers.js";
import { nameOfField } from "./fieldTypes.js";

const PAGE_LENGTH = 12;

/** Not a template's field: every inspection asks for it. No real key can be empty. */
export const ODOMETER_KEY = "";

const odometerIn = unit => ({
	...{ key: ODOMETER_KEY, type: "number", label: "Odometer" },
	...{ required: true, min: 0, whole: true, unit },
});

const ODOMETERS = { km: odometerIn("Kilometres"), mi: odometerIn("Miles") };

/** Even parts, so that no page is left with one stray question. */
function split(fields) {
	const count = Math.max(1, Math.round(fields.length / PAGE_LENGTH));
	const edge = part => Math.round((part * fields.length) / count);
	return Array.from({ length: count }, (_, part) => fields.slice(edge(part), edge(part + 1)));
}

const layouts = new WeakMap();

/**
 * Every page that the fields could fill, whatever is hidden, so that a field never changes page.
 * `first` and `last` are its bounds in the list of fields.
 */
function layoutOf(fields) {
	if (!layouts.has(fields)) {
		const indexes = new Map(fields.map((field, index) => [field, index]));
		const pagesOfSection = ({ heading, fields: under }) =>
			split(under).map((part, number) => {
				const all = heading && number === 0 ? [heading, ...part] : part;
				return {
					...{ heading, key: all[0].key },
					...{ first: indexes.get(all[0]), last: indexes.get(all.at(-1)) },
					fields: all.filter(field => field !== heading || heading.text),
				};
			});
		layouts.set(fields, sectionsOf(fields).flatMap(pagesOfSection));
	}
	return layouts.get(fields);
}

/** `[{ key, title, fields }]`: the pages that have something to show. There is always one. */
export function pagesOf({ title, fields }, visible) {
	const shown = new Set(visible);
	const pages = [];
	for (const page of layoutOf(fields)) {
		const onPage = page.fields.filter(field => shown.has(field));
		if (onPage.length === 0) continue;
		const before = pages.at(-1);
		const part = before && before.heading === page.heading ? before.part + 1 : 1;
		const name = page.heading ? nameOfField(page.heading) : title;
		pages.push({ ...page, fields: onPage, part, title: part > 1 ? `${name}, part ${part}` : name });
	}
	return pages.length > 0 ? pages : [{ key: ODOMETER_KEY, title, fields: [], first: 0, last: 0 }];
}

/** The number of the page that holds a field or section, or of the nearest if that page is hidden. */
export function pageNearest(fields, pages, key) {
	const index = fields.findIndex(field => field.key === key);
	const distances = pages.map(({ first, last }) => Math.max(first - index, index - last, 0));
	return distances.lastIndexOf(Math.min(...distances));
}

/** A draft's `pages`, `problems` and readable `answers`. An inspection asks for the odometer first. */
export function readDraft(version, { answers: typed, truckId, odometer, facts }) {
	const { visible, problems, answers } = checkTypedAnswers(version.fields, typed);
	const pages = pagesOf(version, visible);
	if (truckId) {
		const { value, problem } = readOdometer(odometer);
		pages[0].fields.unshift(ODOMETERS[facts.company.distanceUnit]);
		if (problem) problems[ODOMETER_KEY] = problem;
		else answers[ODOMETER_KEY] = value;
	}
	return { pages, problems, answers };
}

export const fieldsWithProblems = (pages, problems) =>
	pages.flatMap(page => page.fields).filter(({ key }) => lookUp(problems, key));
