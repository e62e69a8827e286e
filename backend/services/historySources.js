// Where history comes from. Each `select` has a "companyId", a "truckId", an `id`, a time `at`,
// and the "defectIds" whose records `entryOf` is given.
import { groundedEntry, inspectionEntry, repairEntry } from "@towing/core/inspections/history";
import { EARLIEST, LATEST } from "../database/newest.js";

const FLAGGED = "json_array_length(flags) > 0";

// The answers are stored apart from the row, so they are read only for the one flag that needs them.
const ITEM_COUNT = `CASE WHEN flags::jsonb ? 'fast' THEN
	(SELECT count(*) FROM json_each(answers) WHERE value->'result' IS NOT NULL) END`;

/** The filters are written into the text, since a partial index serves only a constant. */
export function inspectionsWhere({ flagged, result } = {}) {
	const tests = [
		"true",
		flagged !== undefined && (flagged ? FLAGGED : `NOT ${FLAGGED}`),
		result && (result === "fail" ? "result = 'fail'" : "result = 'pass'"),
	];
	return {
		select: `SELECT "companyId", "truckId", id, "submittedAt" AS at, "defectIds", facts, purpose,
				"formTitle", result, "failedCount", odometer, "durationSeconds", flags, "libraryPhotos",
				"templateVersion", place, "comparedOdometer", ${ITEM_COUNT} AS "itemCount"
			FROM inspections WHERE ${tests.filter(Boolean).join(" AND ")}`,
		entryOf: (row, ...rest) => inspectionEntry({ ...row, submittedAt: row.at }, ...rest),
	};
}

export const REPAIRS = {
	select: `SELECT "companyId", "truckId", id, "signedAt" AS at, ARRAY["defectId"] AS "defectIds", facts
		FROM repairs`,
	entryOf: (row, ...rest) => repairEntry({ ...row, signedAt: row.at }, ...rest),
};

const GROUNDED_UNTIL = `coalesce(defects."resolvedAt", 'infinity')`;

// `wasGroundedAt` in core, as a range that an index can read.
const whileGrounded = time => `"truckId" = defects."truckId"
	AND ${time} >= defects."seenSince" AND ${time} < ${GROUNDED_UNTIL}`;

// A job that has changed hands does not record who began it, so it names nobody.
const SOLE_DRIVER = `(SELECT "displayName" FROM members
	WHERE "userId" = "assignedDriverId" AND json_array_length("formerDriverIds") = 0)`;

/** It starts from the major defects, which are few, and looks up the work that each one spans. */
export const GROUNDED_WORK = {
	select: `SELECT defects."companyId", defects."truckId", work.*, array_agg(defects.id) AS "defectIds",
			(SELECT plate FROM trucks WHERE id = defects."truckId") AS "truckPlate"
		FROM defects, LATERAL (
			SELECT id, "startedAt" AS at, NULL AS number, "driverName"
			FROM shifts WHERE ${whileGrounded('"startedAt"')}
			UNION ALL
			SELECT id, "begunAt", number, ${SOLE_DRIVER} FROM jobs WHERE ${whileGrounded('"begunAt"')}
		) AS work
		WHERE severity = 'major' AND ${GROUNDED_UNTIL} > ${EARLIEST} AND "seenSince" <= ${LATEST}
		GROUP BY defects."companyId", defects."truckId", work.id, at, number, "driverName"`,
	entryOf: groundedEntry,
};
