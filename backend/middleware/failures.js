import { LIMITS } from "@towing/core/limits";
import { Refusal } from "@towing/core/refusals";

// A bad URL or body, a failed precondition, an unknown encoding, a range outside the file.
const MALFORMED = [400, 412, 415, 416];

export const tooLarge = (what, bytes) =>
	new Refusal("too_large", `${what} can be up to ${bytes / 1024 / 1024} MB.`);

/** Libraries' complaints about a request, in the catalogue's terms. */
function asRefusal(error) {
	if (error instanceof Refusal) return error;
	if (error.type === "entity.too.large") return tooLarge("A request", LIMITS.jsonBytes);
	if (error.type === "entity.parse.failed") {
		return new Refusal("invalid", "The body is not valid JSON.");
	}
	if (MALFORMED.includes(error.status)) return new Refusal("invalid", error.message);
}

export const answerFailures = log => (error, request, response, next) => {
	if (response.headersSent) return next(error);
	let refusal = asRefusal(error);
	if (!refusal) {
		// The route's pattern, not the URL, which may hold a token.
		log.fault(error, `${request.method} ${request.route?.path}`);
		refusal = new Refusal("server_fault");
	}
	response.status(refusal.status).type("json").json({ error: refusal });
};

export function unknownRoute() {
	throw new Refusal("not_found", "There is no such route.");
}
