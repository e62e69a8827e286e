import { isoTime } from "@towing/core/values/time";

/** In a `select`, the times that bound the rows wanted. It may use them to read less. */
export const [EARLIEST, LATEST] = ["$2::timestamptz", "least($3::timestamptz, $4::timestamptz)"];

const LAST_ID = "ffffffff-ffff-ffff-ffff-ffffffffffff";

/**
 * One company's newest rows of a `select` that has "companyId", "truckId", `at` and `id`. They lie
 * `since` one time, `before` another, and beyond the `cursor` row, where these are given.
 */
export async function findNewest({ prepared }, select, bounds) {
	const { companyId, truckId, since = "-infinity", before = "infinity", limit } = bounds;
	const { at = "infinity", id = LAST_ID } = bounds.cursor ?? {};
	const text = `SELECT row_to_json(page)::text AS record FROM (
		SELECT * FROM (${select}) AS source
		WHERE "companyId" = $1 AND at >= $2 AND at < $3 AND (at, id) < ($4, $5)
			${truckId ? 'AND "truckId" = $6' : ""}
		ORDER BY at DESC, id DESC LIMIT ${limit}
	) AS page`;
	const values = [companyId, since, before, at, id, ...(truckId ? [truckId] : [])];
	const rows = (await prepared({ text, values })).map(({ record }) => JSON.parse(record));
	return rows.map(row => ({ ...row, at: isoTime(row.at) }));
}
