import pino from "pino";

/** Faults go to standard error as JSON. Database errors carry SQL and values, so only these parts. */
export function createLog(destination = pino.destination({ dest: 2, sync: true })) {
	const logger = pino(destination);
	return {
		fault: ({ name, message, stack }, during) => logger.error({ name, during, stack }, message),
	};
}
