import { SequelizeStorage, Umzug } from "umzug";
import { StartupError } from "../config/settings.js";
import * as firstSchema from "../migrations/001-first-schema.js";

const MIGRATIONS = [{ name: "001-first-schema", ...firstSchema }];

/** One transaction, so a kill leaves the old schema or the new one, and only one server migrates. */
export const migrate = sequelize =>
	sequelize.transaction(async () => {
		await sequelize.query("SELECT pg_advisory_xact_lock(hashtext('migrations'))");
		const storage = new SequelizeStorage({ sequelize, tableName: "migrations" });
		const applied = await storage.executed();
		if (applied.some(name => !MIGRATIONS.some(known => known.name === name))) {
			throw new StartupError("This data was saved by a newer release. Upgrade to open it.");
		}
		await new Umzug({
			migrations: MIGRATIONS,
			context: sequelize,
			storage,
			logger: undefined,
		}).up();
	});
