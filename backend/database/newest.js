import { isoTime } from "@towing/core/values/time";

/**
 * One company's newest rows of a `select` that has "companyId", "truckId", `at` and `id`. They lie
 * `since` one time, `before` another, and beyond the `cursor` row, where these are given.
 */
export async function findNewest({ prepared }, select, bounds) {
	const { companyId, truckId, since, before, cursor, limit } = bounds;
	const values = [];
	const parameter = value => `$${values.push(value)}`;
	const tests = [
		`"companyId" = ${parameter(companyId)}`,
		truckId && `"truckId" = ${parameter(truckId)}`,
		since && `at >= ${parameter(since)}`,
		before && `at < ${parameter(before)}`,
		cursor && `(at, id) < (${parameter(cursor.at)}, ${parameter(cursor.id)})`,
	];
	const text = `SELECT row_to_json(page)::text AS record FROM (
		SELECT * FROM (${select}) AS source WHERE ${tests.filter(Boolean).join(" AND ")}
		ORDER BY at DESC, id DESC LIMIT ${limit}
	) AS page`;
	const rows = (await prepared({ text, values })).map(({ record }) => JSON.parse(record));
	return rows.map(row => ({ ...row, at: isoTime(row.at) }));
}
