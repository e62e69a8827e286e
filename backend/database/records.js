import { literal } from "sequelize";
import { isSimple, select } from "./statements.js";

/**
 * The JSON text of each record that `findAll` would find with this `where`, `order`, `limit` and
 * `lock`. The database writes it, which is several times cheaper than decoding each column here.
 */
export async function findRecordTexts({ models, prepared }, name, query) {
	const model = models[name];
	const rows = isSimple(query.where)
		? await prepared(select(model, query))
		: await model.findAll({
				...query,
				attributes: [[literal(model.recordSql), "record"]],
				raw: true,
			});
	return rows.map(({ record }) => record);
}

/** Across all companies. A signed-in request uses companyStore.js instead. */
export const findRecords = async (database, name, query) =>
	(await findRecordTexts(database, name, query)).map(text => JSON.parse(text));
