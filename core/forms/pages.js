import { lookUp } from "../records/collections.js";
import { checkTypedAnswers, sectionsOf } from "./answers.js";
import { nameOfField } from "./fieldTypes.js";

// A checklist's items take a tap each, so a turn of the page is a large share of its work.
const pageLengthOf = kind => (kind === "inspection" ? 60 : 12);

/** Even parts, so that no page is left with one stray question. */
function split(fields, length) {
	const count = Math.max(1, Math.round(fields.length / length));
	const edge = part => Math.round((part * fields.length) / count);
	return Array.from({ length: count }, (_, part) => fields.slice(edge(part), edge(part + 1)));
}

const layouts = new WeakMap();

/**
 * Every page that the fields could fill, whatever is hidden, so that a field never changes page.
 * `first` and `last` are its bounds in the list of fields.
 */
function layoutOf({ kind, fields }) {
	if (!layouts.has(fields)) {
		const indexes = new Map(fields.map((field, index) => [field, index]));
		const pagesOfSection = ({ heading, fields: under }) =>
			split(under, pageLengthOf(kind)).map((part, number) => {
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
function pagesOf(version, visible) {
	const { title } = version;
	const shown = new Set(visible);
	const pages = [];
	for (const page of layoutOf(version)) {
		const onPage = page.fields.filter(field => shown.has(field));
		if (onPage.length === 0) continue;
		const before = pages.at(-1);
		const part = before && before.heading === page.heading ? before.part + 1 : 1;
		const name = page.heading ? nameOfField(page.heading) : title;
		pages.push({ ...page, fields: onPage, part, title: part > 1 ? `${name}, part ${part}` : name });
	}
	return pages.length > 0 ? pages : [{ key: "", title, fields: [], first: 0, last: 0 }];
}

/** The number of the page that holds a field or section, or of the nearest if that page is hidden. */
export function pageNearest(fields, pages, key) {
	const holding = pages.findIndex(page => page.fields.some(field => field.key === key));
	if (holding >= 0) return holding;
	const index = fields.findIndex(field => field.key === key);
	const distances = pages.map(({ first, last }) => Math.max(first - index, index - last, 0));
	return distances.lastIndexOf(Math.min(...distances));
}

/** A draft's `pages`, `problems` and readable `answers`. */
export function readDraft(version, draft) {
	const { visible, problems, answers } = checkTypedAnswers(version.fields, draft.answers);
	return { pages: pagesOf(version, visible), problems, answers };
}

export const fieldsWithProblems = (pages, problems) =>
	pages.flatMap(page => page.fields).filter(({ key }) => lookUp(problems, key));
