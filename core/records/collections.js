/**
 * "Records" are `{ collection: { key: record } }`: a phone's whole cache, or the few rows that the
 * server loads for one write. "Changes" are `{ collection: [record] }`.
 */
const COLLECTIONS = [
	"companies",
	"members",
	"trucks",
	"rates",
	"templates",
	"templateVersions",
	"workflows",
	"inspections",
	"defects",
	"repairs",
	"shifts",
	"jobs",
	"submissions",
	"invoices",
	"setAside",
	"alerts",
];

/** Locked records that can be printed: kind → collection. */
export const DOCUMENT_COLLECTIONS = {
	submission: "submissions",
	inspection: "inspections",
	repair: "repairs",
	invoice: "invoices",
};

export const NO_RECORDS = Object.fromEntries(COLLECTIONS.map(name => [name, {}]));

export const keyOf = record => record.id ?? record.userId;

export const allOf = collection => Object.values(collection);

export const lookUp = (collection, key) =>
	Object.hasOwn(collection, key) ? collection[key] : undefined;

export const eachChange = changes =>
	Object.entries(changes).flatMap(([name, list]) => list.map(record => [name, record]));

/** A late reply or event never replaces a newer revision. A newer server may add collections. */
export function withChanges(records, changes) {
	const merged = { ...records };
	for (const [name, record] of eachChange(changes)) {
		const key = keyOf(record);
		if (merged[name]?.[key]?.revision > record.revision) continue;
		if (merged[name] === records[name]) merged[name] = { ...records[name] };
		merged[name][key] = record;
	}
	return merged;
}

export const recordsFrom = changes => withChanges(NO_RECORDS, changes);

/** Oldest first, or A to Z. */
export const ascendingBy =
	(...keys) =>
	(a, b) => {
		const key = keys.find(name => a[name] !== b[name]);
		if (!key) return 0;
		return a[key] < b[key] ? -1 : 1;
	};

export function findDocument(records, id) {
	for (const [kind, collection] of Object.entries(DOCUMENT_COLLECTIONS)) {
		const record = lookUp(records[collection], id);
		if (record) return { kind, collection, record };
	}
}
