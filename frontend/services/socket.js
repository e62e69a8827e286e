import { io } from "socket.io-client";

/** Browsers cannot set a header on a WebSocket, so the token goes both ways. */
export const openSocket = ({ serverUrl, token }) =>
	io(serverUrl, {
		transports: ["websocket"],
		auth: { token },
		extraHeaders: { Authorization: `Bearer ${token}` },
		reconnectionDelayMax: 30_000,
		forceNew: true,
	});
