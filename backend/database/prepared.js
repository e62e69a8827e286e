import { currentTransaction } from "./transactions.js";

const names = new Map();

function nameOf(text) {
	if (!names.has(text)) names.set(text, `statement_${names.size}`);
	return names.get(text);
}

/**
 * Runs `{ text, values }` on Sequelize's pool, in the surrounding transaction, and gives its rows.
 * Each connection plans a text once and keeps it, which Sequelize cannot do, so a text must never
 * hold a value.
 */
export const preparedOn =
	({ connectionManager }) =>
	async ({ text, values }) => {
		const transaction = currentTransaction();
		const connection = transaction?.connection ?? (await connectionManager.getConnection());
		try {
			return (await connection.query({ name: nameOf(text), text, values })).rows;
		} finally {
			if (!transaction) connectionManager.releaseConnection(connection);
		}
	};

export const isDuplicate = error => error.code === "23505";
