import { AsyncLocalStorage } from "node:async_hooks";
import { runPrepared } from "./pipelined.js";

const scopes = new AsyncLocalStorage();

/** For `Sequelize.useCLS`, which keeps the transaction that surrounds the running code in here. */
export const transactionScope = {
	run: work => scopes.run(new Map(), work),
	bind: work => work,
	get: key => scopes.getStore()?.get(key),
	set: (key, value) => scopes.getStore()?.set(key, value),
};

export const currentTransaction = () => transactionScope.get("transaction");

/** Sends `{ text, values }` and does not wait. If it fails, so does the transaction around it. */
export function enqueue(statement) {
	currentTransaction().send(statement);
}

function begin(connection) {
	let failure;
	const send = statement =>
		runPrepared(connection, statement).catch(error => void (failure ??= error));
	send({ text: "BEGIN" });
	return {
		connection,
		send,
		/** Replies come in order, so every statement has been answered once this one has. */
		async end(text) {
			await send({ text });
			// After a failure the database refuses the rest, and takes a COMMIT as a ROLLBACK.
			if (failure) throw failure;
		},
	};
}

/**
 * Like `sequelize.transaction`, and Sequelize's queries join it. But BEGIN travels with the first
 * query and COMMIT with whatever was enqueued, so a write costs two round trips.
 */
export const transactionOn =
	({ connectionManager }) =>
	work =>
		transactionScope.run(async () => {
			const connection = await connectionManager.getConnection();
			const transaction = begin(connection);
			transactionScope.set("transaction", transaction);
			let ending = "ROLLBACK";
			try {
				const result = await work();
				ending = "COMMIT";
				return result;
			} finally {
				await transaction
					.end(ending)
					.finally(() => connectionManager.releaseConnection(connection));
			}
		});
