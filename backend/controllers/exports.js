import { pipeline } from "node:stream/promises";

/** Sends a service's `{ name, parts }` as a download. A fault cuts it off, so it never looks whole. */
export const answerFile = service => async (_request, response) => {
	const { input, caller } = response.locals;
	const { name, parts } = await service(input, caller);
	await pipeline(parts, response.attachment(name)).catch(error => {
		const readerLeft = error.code === "ERR_STREAM_PREMATURE_CLOSE";
		if (!readerLeft) throw error;
	});
};
