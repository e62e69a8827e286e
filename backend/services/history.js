import { FAILURE_DAYS, frequentFailures } from "@towing/core/inspections/history";
import { csvFileName, csvHeading, csvLines } from "@towing/core/inspections/historyCsv";
import { pageOf } from "@towing/core/inspections/historyQuery";
import { LIMITS } from "@towing/core/limits";
import { mustExist } from "@towing/core/refusals";
import { DAY, shiftedBy } from "@towing/core/values/time";
import { Op } from "sequelize";
import { timesOfDays } from "./dayRange.js";
import { GROUNDED_WORK, REPAIRS, inspectionsWhere } from "./historySources.js";
import { offsetIn } from "./timeZones.js";

// The embedded database holds up every other request while it reads a page.
const EXPORT_PAGE_SIZE = 500;

const truckNamed = async ({ truckId }, { store }) =>
	truckId && mustExist((await store.byKey("trucks", truckId))[0], "truck");

/** The newest entries of all the `sources` together, beyond the cursor. */
async function readPage(sources, input, { store, company }, size = LIMITS.pageSize) {
	const { truckId, cursor } = input;
	const bounds = { truckId, cursor, ...timesOfDays(input, company.timeZone), limit: size + 1 };
	const found = [];
	for (const { select, entryOf } of sources) {
		const rows = await store.newest(select, bounds);
		found.push(...rows.map(row => ({ ...row, entryOf })));
		// Nothing older can be on this page, which spares the later sources most of their work.
		if (rows.length > size) bounds.since = rows.at(-1).at;
	}
	const { items, next } = pageOf(found, size);
	const ids = [...new Set(items.flatMap(row => row.defectIds))];
	const loaded = ids.length > 0 ? await store.all("defects", { id: ids }) : [];
	const defects = new Map(loaded.map(defect => [defect.id, defect]));
	const defectsOf = row => row.defectIds.map(id => defects.get(id));
	const offsetAt = offsetIn(company.timeZone);
	return { items: items.map(row => row.entryOf(row, defectsOf(row), offsetAt)), next };
}

const listOf = sourcesFor => async (input, caller) => {
	await truckNamed(input, caller);
	return readPage(sourcesFor(input), input, caller);
};

export const listInspections = listOf(filters => [inspectionsWhere(filters)]);

export const listFlags = listOf(() => [inspectionsWhere({ flagged: true }), GROUNDED_WORK]);

export const listTruckHistory = listOf(() => [inspectionsWhere(), REPAIRS, GROUNDED_WORK]);

export async function listFailures(input, caller) {
	const { id: truckId } = await truckNamed(input, caller);
	const reportedAt = { [Op.gte]: shiftedBy(caller.now, -FAILURE_DAYS * DAY) };
	const defects = await caller.store.all("defects", { truckId, reportedAt });
	return { items: frequentFailures(defects), next: null };
}

async function* csvParts(input, caller) {
	const { timeZone } = caller.company;
	// Work in a grounded truck is flagged, and has no result.
	const withWork = input.flagged !== false && !input.result;
	const sources = [inspectionsWhere(input), ...(withWork ? [GROUNDED_WORK] : [])];
	yield csvHeading(timeZone);
	let cursor;
	do {
		const { items, next } = await readPage(sources, { ...input, cursor }, caller, EXPORT_PAGE_SIZE);
		yield csvLines(items, offsetIn(timeZone));
		cursor = next && items.at(-1);
	} while (cursor);
}

/** A file's name, and its text as `parts` that are each read only once the last has been taken. */
export async function exportInspections(input, caller) {
	const truck = await truckNamed(input, caller);
	return { name: csvFileName({ ...input, plate: truck?.plate }), parts: csvParts(input, caller) };
}
