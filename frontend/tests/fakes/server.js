import axios, { AxiosError, AxiosHeaders } from "axios";
import { createMemoryApi } from "../../standIns/memoryApi";
import { phone } from "./phone";

export const SERVER_URL = "https://towing.example";

/** `requests` holds what the phone tried to send. */
export const server = {};

export function startServer() {
	Object.assign(server, { api: createMemoryApi(), requests: [], holds: [] });
}

export function setSignal(connected) {
	phone.connected = connected;
	server.api.network.offline = !connected;
	for (const listener of phone.networkListeners) listener({ isConnected: connected });
}

/** The server answers the next request to `route`, but the reply waits for the returned function. */
export function holdReply(route) {
	let release;
	server.holds.push({ route, released: new Promise(resolve => (release = resolve)) });
	return release;
}

/** As React Native's networking does, this reads the file at the part's URI. */
function fileIn(form) {
	const [{ uri, type, fieldName }] = form.getParts();
	if (!type || !phone.files.has(uri)) throw new Error("The upload could not be built.");
	return fieldName === "file" ? { bytes: phone.files.get(uri) } : undefined;
}

function requestFrom(config) {
	const url = axios.getUri(config);
	if (!url.startsWith(`${SERVER_URL}/`)) throw new Error(`There is no server at ${url}.`);
	const { data, headers } = config;
	const [method, path] = [config.method.toUpperCase(), url.slice(SERVER_URL.length)];
	const content =
		data instanceof FormData ? { file: fileIn(data) } : { body: data && JSON.parse(data) };
	return { route: `${method} ${path}`, method, path, headers: headers.toJSON(), ...content };
}

function dataFor({ responseType }, body) {
	if (responseType === "arraybuffer") return new Uint8Array(body).buffer;
	return typeof body === "object" ? JSON.stringify(body) : (body ?? "");
}

/** Carries the app's own axios requests to the in-memory API. */
export async function adapter(config) {
	try {
		const request = requestFrom(config);
		server.requests.push({ ...request, at: Date.now() });
		const hold = server.holds.find(({ route }) => route === request.route);
		server.holds = server.holds.filter(other => other !== hold);
		const { status, headers, body } = await server.api.call(request);
		await hold?.released;
		return { status, headers: new AxiosHeaders(headers), data: dataFor(config, body), config };
	} catch (cause) {
		throw AxiosError.from(cause, AxiosError.ERR_NETWORK, config);
	}
}
