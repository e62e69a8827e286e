import { AsyncLocalStorage } from "node:async_hooks";

const scopes = new AsyncLocalStorage();

/** For `Sequelize.useCLS`, which keeps the transaction that surrounds the running code in here. */
export const transactionScope = {
	run: work => scopes.run(new Map(), work),
	bind: work => work,
	get: key => scopes.getStore()?.get(key),
	set: (key, value) => scopes.getStore()?.set(key, value),
};

export const currentTransaction = () => transactionScope.get("transaction");
