import pg from "pg";

/**
 * Sends each statement without waiting for the one before. The database still runs them in order,
 * and those sent in one turn of the event loop share a packet, and so one round trip.
 */
export class PipelinedClient extends pg.Client {
	constructor(config) {
		super({ ...config, pipeline: true });
	}

	query(...request) {
		const { stream } = this.connection;
		if (stream.writableCorked === 0) {
			stream.cork();
			process.nextTick(() => stream.uncork());
		}
		return super.query(...request);
	}
}

const names = new Map();

function nameOf(text) {
	if (!names.has(text)) names.set(text, `statement_${names.size}`);
	return names.get(text);
}

/**
 * Each connection plans a text once and keeps it, which Sequelize cannot do, so a text must never
 * hold a value.
 */
export const runPrepared = (connection, { text, values }) =>
	connection.query({ name: nameOf(text), text, values });
