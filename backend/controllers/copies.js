import { NOT_RECEIVED_PAGE, copyPage } from "../pages/copy.js";
import { findCopy } from "../services/copies.js";

export async function showCopy(_request, response) {
	const { input, caller } = response.locals;
	const copy = await findCopy(caller.server, input.copyToken);
	response
		.status(copy ? 200 : 404)
		.set("Content-Security-Policy", "default-src 'none'; img-src data:; style-src 'unsafe-inline'")
		.set("X-Robots-Tag", "noindex")
		.send(copy ? copyPage(copy) : NOT_RECEIVED_PAGE);
}
