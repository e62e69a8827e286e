import { companyModels } from "./company.js";
import { evidenceModels } from "./evidence.js";
import { fleetModels } from "./fleet.js";
import { jobModels } from "./jobs.js";

const READERS = { DATE: time => new Date(time).toISOString(), DECIMAL: Number };

/** Turns a raw row into the plain record that `core` and the API use. */
function rowReader(model) {
	const converted = Object.entries(model.getAttributes())
		.map(([name, { type }]) => [name, READERS[type.key]])
		.filter(([, read]) => read);
	return row => {
		for (const [name, read] of converted) if (row[name] !== null) row[name] = read(row[name]);
		return row;
	};
}

/** A model for each table, named after its collection. Migrations alone shape the tables. */
export function defineModels(sequelize) {
	const tables = { ...companyModels, ...fleetModels, ...jobModels, ...evidenceModels };
	return Object.fromEntries(
		Object.entries(tables).map(([name, columns]) => {
			const model = sequelize.define(name, columns);
			return [name, Object.assign(model, { toRecord: rowReader(model) })];
		}),
	);
}
