import { runPrepared } from "./pipelined.js";
import { currentTransaction } from "./transactions.js";

/** Runs `{ text, values }` on Sequelize's pool, in the surrounding transaction, and gives its rows. */
export const preparedOn =
	({ connectionManager }) =>
	async statement => {
		const transaction = currentTransaction();
		const connection = transaction?.connection ?? (await connectionManager.getConnection());
		try {
			return (await runPrepared(connection, statement)).rows;
		} finally {
			if (!transaction) connectionManager.releaseConnection(connection);
		}
	};

export const isDuplicate = error => error.code === "23505";
