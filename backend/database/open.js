import { MINUTE } from "@towing/core/values/time";
import pg from "pg";
import { ConnectionError, Sequelize } from "sequelize";
import { StartupError } from "../config/settings.js";
import { defineModels } from "../models/index.js";
import { openEmbedded } from "./embedded.js";
import { migrate } from "./migrate.js";
import { PipelinedClient } from "./pipelined.js";
import { preparedOn } from "./prepared.js";
import { transactionOn, transactionScope } from "./transactions.js";

// Every query joins the transaction around it. One that forgot would hang the embedded database.
Sequelize.useCLS(transactionScope);

const OPTIONS = {
	dialect: "postgres",
	logging: false,
	define: { timestamps: false, freezeTableName: true },
};

/** The embedded database has no background workers to do these. */
function scheduleUpkeep(sequelize, log) {
	const every = (minutes, statement) =>
		setInterval(
			() => sequelize.query(statement).catch(error => log.fault(error, statement)),
			minutes * MINUTE,
		).unref();
	const timers = [every(5, "CHECKPOINT"), every(60, "VACUUM ANALYZE")];
	return () => timers.forEach(clearInterval);
}

export async function openDatabase({ databaseUrl, dataDir }, log) {
	const embedded = databaseUrl ? undefined : await openEmbedded(dataDir);
	const sequelize = embedded
		? new Sequelize({ ...OPTIONS, ...embedded.options })
		: new Sequelize(databaseUrl, {
				...OPTIONS,
				dialectModule: { ...pg, Client: PipelinedClient },
				pool: { max: 10 },
			});
	const stopUpkeep = embedded && scheduleUpkeep(sequelize, log);

	async function close() {
		stopUpkeep?.();
		await sequelize.close();
		await embedded?.close();
	}

	try {
		await migrate(sequelize);
	} catch (error) {
		await close();
		if (!(error instanceof ConnectionError)) throw error;
		throw new StartupError(`Cannot reach the database at DATABASE_URL: ${error.message}`);
	}
	return {
		sequelize,
		models: defineModels(sequelize),
		prepared: preparedOn(sequelize),
		transaction: transactionOn(sequelize),
		close,
	};
}
