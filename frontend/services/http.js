import { SERVER_TIME_HEADER } from "@towing/core/records/protocol";
import axios from "axios";

const TIMEOUT = 20_000;
const FILE_TIMEOUT = 180_000;

/** No reply, or one that is not the API's, such as a Wi-Fi login page. */
export class Unreachable extends Error {
	constructor() {
		super("Can't reach server, try again");
	}
}

/** The API's own "no". It has the same members as a Refusal from `core`. */
export class ApiError extends Error {
	constructor(status, { code, message, ...details }) {
		super(message);
		Object.assign(this, { status, code, details });
	}
}

const failureOf = (status, body) =>
	body?.error?.code ? new ApiError(status, body.error) : new Unreachable();

function jsonIn(bytes) {
	try {
		return JSON.parse(new TextDecoder().decode(bytes));
	} catch {
		return undefined;
	}
}

export function createHttp({ serverUrl, token, onServerTime }) {
	const client = axios.create({
		baseURL: serverUrl,
		timeout: TIMEOUT,
		validateStatus: null,
		headers: token && { Authorization: `Bearer ${token}` },
	});

	async function exchange(request) {
		const sentAt = Date.now();
		const reply = await client.request(request).catch(() => undefined);
		const serverTime = Date.parse(reply?.headers[SERVER_TIME_HEADER]);
		if (!serverTime) throw new Unreachable();
		onServerTime?.({ serverTime, sentAt, receivedAt: Date.now() });
		return reply;
	}

	async function json(request) {
		const { status, data } = await exchange(request);
		if (status === 204) return undefined;
		if (status < 300 && data && typeof data === "object") return data;
		throw failureOf(status, data);
	}

	async function bytes(url, params) {
		const request = { url, params, responseType: "arraybuffer", timeout: FILE_TIMEOUT };
		const { status, data } = await exchange(request);
		return { status, data: new Uint8Array(data) };
	}

	return {
		get: (url, params) => json({ url, params }),
		send: (method, url, data, headers) => json({ method, url, data, headers }),
		upload(part, url = "/media") {
			const data = new FormData();
			data.append("file", part);
			// Left to itself, axios labels a phone's FormData as a URL-encoded form.
			const headers = { "Content-Type": "multipart/form-data" };
			return json({ method: "POST", url, data, headers, timeout: FILE_TIMEOUT });
		},
		async download(url) {
			const { status, data } = await bytes(url);
			if (status !== 200) throw new Error("The server does not have this file yet.");
			return data;
		},
		/** A file that the server makes on request, as bytes. */
		async getBytes(url, params) {
			const { status, data } = await bytes(url, params);
			if (status !== 200) throw failureOf(status, jsonIn(data));
			return data;
		},
	};
}
