import { LIMITS } from "@towing/core/limits";
import { keyOf } from "@towing/core/records/collections";
import { invalidFields } from "@towing/core/refusals";
import { newId } from "@towing/core/values/schemas";
import { Op, literal } from "sequelize";
import { findNewest } from "./newest.js";
import { findRecordTexts, findRecords } from "./records.js";
import * as sql from "./statements.js";
import { enqueue } from "./transactions.js";

// Not FOR UPDATE, which would also hold up every insert that refers to the locked row.
const ROW_LOCK = "NO KEY UPDATE";

export const isUuid = value => newId.safeParse(value).success;

/** Rows that sort after `last`. As one row comparison, an index can jump straight to them. */
function beyond({ sequelize }, last, columns, comparison) {
	const names = columns.map(column => `"${column}"`);
	const values = columns.map(column => sequelize.escape(last[column]));
	return literal(`(${names}) ${comparison} (${values})`);
}

/** The database as one company sees it. Signed-in routes are given this and nothing wider. */
export function companyStore(database, companyId) {
	const { models, prepared, transaction } = database;
	const scoped = (name, where) => ({
		...where,
		[name === "companies" ? "id" : "companyId"]: companyId,
	});

	const all = (name, where, { lock, order, limit } = {}) =>
		findRecords(database, name, {
			where: scoped(name, where),
			order,
			limit,
			lock: lock && ROW_LOCK,
		});

	/** A list of one or none, so that it can go straight into a set of records. */
	async function byKey(name, key, options) {
		const { primaryKeyAttribute: column, primaryKeys } = models[name];
		const possible = key && (primaryKeys[column].type.key !== "UUID" || isUuid(key));
		return possible ? all(name, { [column]: key }, options) : [];
	}

	/** `{ items, next }` as JSON text, ready to send. The cursor is the last item's key. */
	async function page(name, where, { order, newestFirst = false, cursor }) {
		const columns = [...order, models[name].primaryKeyAttribute];
		const [last] = await byKey(name, cursor);
		if (cursor && !last) {
			throw invalidFields({ cursor: "Pass the last page's `next` as the cursor." });
		}
		const [direction, comparison] = newestFirst ? ["DESC", "<"] : ["ASC", ">"];
		const rest = last ? { [Op.and]: [where, beyond(database, last, columns, comparison)] } : where;
		const texts = await findRecordTexts(database, name, {
			where: scoped(name, rest),
			order: columns.map(column => [column, direction]),
			limit: LIMITS.pageSize + 1,
		});
		const items = texts.slice(0, LIMITS.pageSize);
		const next = texts.length > items.length ? keyOf(JSON.parse(items.at(-1))) : null;
		return `{"items":[${items}],"next":${JSON.stringify(next)}}`;
	}

	// Changes are made only in a transaction, and it is the transaction that reports their failure.
	const insert = (name, record, options) =>
		enqueue(sql.insert(models[name], scoped(name, record), options));

	function update(name, key, changes) {
		const where = scoped(name, { [models[name].primaryKeyAttribute]: key });
		enqueue(sql.update(models[name], where, changes));
	}

	/** Gapless: the row stays locked until the transaction ends, and a rollback returns the number. */
	async function takeNumber(counter) {
		const [{ taken }] = await prepared(sql.increment(models.companies, { id: companyId }, counter));
		return taken;
	}

	return {
		all,
		byKey,
		page,
		newest: (select, bounds) => findNewest(database, select, { ...bounds, companyId }),
		insert,
		update,
		takeNumber,
		lockCompany: () => all("companies", {}, { lock: true }),
		transaction,
		receipts: {
			find: (userId, key) => findRecords(database, "receipts", { where: { userId, key } }),
			add: receipt => enqueue(sql.insert(models.receipts, receipt)),
		},
	};
}
