import { LIMITS } from "@towing/core/limits";
import { keyOf } from "@towing/core/records/collections";
import { invalidFields } from "@towing/core/refusals";
import { newId } from "@towing/core/values/schemas";
import { Op, QueryTypes } from "sequelize";

// Not FOR UPDATE, which would also hold up every insert that refers to the locked row.
const ROW_LOCK = "NO KEY UPDATE";

export const isUuid = value => newId.safeParse(value).success;

/** Rows that sort after `last`. */
function beyond(last, [column, ...rest], comparison) {
	const further = { [column]: { [comparison]: last[column] } };
	if (rest.length === 0) return further;
	return { [Op.or]: [further, { [column]: last[column], ...beyond(last, rest, comparison) }] };
}

/** The database as one company sees it. Signed-in routes are given this and nothing wider. */
export function companyStore({ sequelize, models }, companyId) {
	const scoped = (name, where) => ({
		[Op.and]: [{ [name === "companies" ? "id" : "companyId"]: companyId }, where ?? {}],
	});

	async function all(name, where, { lock, ...options } = {}) {
		const query = { ...options, where: scoped(name, where), raw: true, lock: lock && ROW_LOCK };
		return (await models[name].findAll(query)).map(models[name].toRecord);
	}

	/** A list of one or none, so that it can go straight into a set of records. */
	async function byKey(name, key, options) {
		const { primaryKeyAttribute: column, primaryKeys } = models[name];
		const possible = key && (primaryKeys[column].type.key !== "UUID" || isUuid(key));
		return possible ? all(name, { [column]: key }, options) : [];
	}

	/** `{ items, next }`. The cursor is the last item's key. */
	async function page(name, where, { order, newestFirst = false, cursor }) {
		const columns = [...order, models[name].primaryKeyAttribute];
		const [last] = await byKey(name, cursor);
		if (cursor && !last)
			throw invalidFields({ cursor: "Pass the last page's `next` as the cursor." });
		const rest = last ? beyond(last, columns, newestFirst ? Op.lt : Op.gt) : {};
		const rows = await all(
			name,
			{ [Op.and]: [where, rest] },
			{
				order: columns.map(column => [column, newestFirst ? "DESC" : "ASC"]),
				limit: LIMITS.pageSize + 1,
			},
		);
		const items = rows.slice(0, LIMITS.pageSize);
		return { items, next: rows.length > items.length ? keyOf(items.at(-1)) : null };
	}

	const insert = (name, records, options) =>
		models[name].bulkCreate(
			records.map(record => ({ ...record, companyId })),
			{ ...options, returning: false, hooks: false },
		);

	const update = (name, key, values) =>
		models[name].update(values, {
			where: scoped(name, { [models[name].primaryKeyAttribute]: key }),
			hooks: false,
			validate: false,
		});

	/** Gapless: the row stays locked until the transaction ends, and a rollback returns the number. */
	async function takeNumber(counter) {
		const column = sequelize.getQueryInterface().quoteIdentifier(counter);
		const [{ taken }] = await sequelize.query(
			`UPDATE companies SET ${column} = ${column} + 1 WHERE id = $1 RETURNING ${column} - 1 AS taken`,
			{ bind: [companyId], type: QueryTypes.SELECT },
		);
		return taken;
	}

	return {
		all,
		byKey,
		page,
		insert,
		update,
		takeNumber,
		lockCompany: () => all("companies", {}, { lock: true }),
		transaction: work => sequelize.transaction(work),
		receipts: {
			find: (userId, key) => models.receipts.findOne({ where: { userId, key }, raw: true }),
			add: receipt => models.receipts.bulkCreate([receipt], { returning: false, hooks: false }),
		},
	};
}
