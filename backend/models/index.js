import { companyModels } from "./company.js";
import { evidenceModels } from "./evidence.js";
import { fleetModels } from "./fleet.js";
import { jobModels } from "./jobs.js";

const asIsoTime = column =>
	`to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** SQL for a row as the JSON text of the plain record that `core` and the API use. */
function recordSqlOf(model) {
	const values = Object.entries(model.getAttributes()).map(([name, { type }]) => {
		const column = `"${model.tableName}"."${name}"`;
		return `${type.key === "DATE" ? asIsoTime(column) : column} AS "${name}"`;
	});
	return `(SELECT row_to_json(record)::text FROM (SELECT ${values}) AS record)`;
}

/** A model for each table, named after its collection. Migrations alone shape the tables. */
export function defineModels(sequelize) {
	const tables = { ...companyModels, ...fleetModels, ...jobModels, ...evidenceModels };
	return Object.fromEntries(
		Object.entries(tables).map(([name, columns]) => {
			const model = sequelize.define(name, columns);
			return [name, Object.assign(model, { recordSql: recordSqlOf(model) })];
		}),
	);
}
