import { PREFER_CHANGES } from "@towing/core/records/protocol";
import { invalidFields } from "@towing/core/refusals";
import { withCopyLink } from "../services/copies.js";
import { runWrite } from "../services/writes.js";

/** Answers with what a service returns, or 204 for nothing. */
export const answerWith =
	(service, status = 200) =>
	async (_request, response) => {
		const { input, caller } = response.locals;
		const result = await service(input, caller);
		if (result === undefined) response.status(204).end();
		else response.status(status).json(withCopyLink(result, caller.settings));
	};

/** Answers with a page of a list, which its service gives as JSON text. */
export const answerPage = service => async (_request, response) => {
	const { input, caller } = response.locals;
	response.type("json").send(Buffer.from(await service(input, caller)));
};

function idempotencyKeyOf(request) {
	const key = request.get("Idempotency-Key") || undefined;
	if (key?.length > 255) {
		throw invalidFields({ "Idempotency-Key": "An Idempotency-Key can have up to 255 characters." });
	}
	return key;
}

export const answerWrite = (name, status) => async (request, response) => {
	const { input, caller } = response.locals;
	const { record, changes, warnings } = await runWrite(
		caller,
		name,
		input,
		idempotencyKeyOf(request),
	);
	const reply =
		request.get("Prefer") === PREFER_CHANGES
			? { changes }
			: { ...withCopyLink(record, caller.settings), warnings };
	response.status(status).json(reply);
};
