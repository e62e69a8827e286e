import { DataTypes } from "sequelize";

// The simplest queries, which are also the commonest, as `{ text, values }` for prepared.js.
// Names come from the models and values travel apart from the text.

/** Whether a Sequelize `where` only asks that columns equal values, or be null. */
export const isSimple = where =>
	Object.getOwnPropertySymbols(where).length === 0 &&
	Object.values(where).every(value => value === null || typeof value !== "object");

/** `write` is given the means to name a column and to pass a value for one. */
function statement(model, write) {
	const values = [];
	const column = name => `"${model.rawAttributes[name].field}"`;
	function parameter(name, value) {
		const isJson = value !== null && model.rawAttributes[name].type instanceof DataTypes.JSON;
		return `$${values.push(isJson ? JSON.stringify(value) : value)}`;
	}
	const equality = ([name, value]) => `${column(name)} = ${parameter(name, value)}`;
	const test = entry => (entry[1] === null ? `${column(entry[0])} IS NULL` : equality(entry));
	const matching = where => Object.entries(where).map(test).join(" AND ");
	return { text: write({ column, parameter, equality, matching }), values };
}

/** Takes the same `where`, `order`, `limit` and `lock` as `findAll`, if the `where` is simple. */
export const select = (model, { where, order, limit, lock }) =>
	statement(model, ({ column, matching }) =>
		[
			`SELECT ${model.recordSql} AS record FROM "${model.tableName}" WHERE ${matching(where)}`,
			order && `ORDER BY ${order.map(([name, direction]) => `${column(name)} ${direction}`)}`,
			limit && `LIMIT ${limit}`,
			lock && `FOR ${lock}`,
		]
			.filter(Boolean)
			.join(" "),
	);

export const insert = (model, record, { ignoreDuplicates } = {}) =>
	statement(model, ({ column, parameter }) => {
		const names = Object.keys(model.rawAttributes).filter(name => record[name] !== undefined);
		return `INSERT INTO "${model.tableName}" (${names.map(column)})
			VALUES (${names.map(name => parameter(name, record[name]))})
			${ignoreDuplicates ? "ON CONFLICT DO NOTHING" : ""}`;
	});

export const update = (model, where, changes) =>
	statement(
		model,
		({ equality, matching }) =>
			`UPDATE "${model.tableName}" SET ${Object.entries(changes).map(equality)} WHERE ${matching(where)}`,
	);

/** Adds one to a counter, and gives its old value as `taken`. */
export const increment = (model, where, counter) =>
	statement(model, ({ column, matching }) => {
		const name = column(counter);
		return `UPDATE "${model.tableName}" SET ${name} = ${name} + 1 WHERE ${matching(where)}
			RETURNING ${name} - 1 AS taken`;
	});
