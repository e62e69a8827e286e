import { SERVER_URL, server } from "./server";

export function io(url, { auth }) {
	if (url !== SERVER_URL) throw new Error(`There is no server at ${url}.`);
	return server.api.events.connect(auth.token);
}
