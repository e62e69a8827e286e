import { EVERYONE, mustBeAllowed } from "@towing/core/company/roles";
import { Refusal } from "@towing/core/refusals";
import { Server } from "socket.io";
import { bearerToken, identify } from "../services/signIns.js";

const roleRoom = (companyId, role) => `role:${companyId}:${role}`;
const userRoom = userId => `user:${userId}`;
const signInRoom = signInId => `signIn:${signInId}`;

/** A socket's rooms come from its token. Clients cannot ask to join one. */
function admit(server) {
	return async (socket, next) => {
		const { auth, headers } = socket.handshake;
		try {
			const { actor, signInId } = await identify(server, bearerToken(headers) ?? auth.token);
			mustBeAllowed(actor, { roles: EVERYONE });
			const { companyId, role, userId } = actor;
			socket.data.rooms = [roleRoom(companyId, role), userRoom(userId), signInRoom(signInId)];
			next();
		} catch (error) {
			if (!(error instanceof Refusal)) server.log.fault(error, "socket handshake");
			const refusal = error instanceof Refusal ? error : new Refusal("server_fault");
			next(Object.assign(new Error(refusal.message), { data: refusal.toJSON() }));
		}
	};
}

export function createRealtime(httpServer, server) {
	const io = new Server(httpServer, {
		transports: ["websocket"],
		serveClient: false,
		maxHttpBufferSize: 16_384,
	});
	io.use(admit(server));
	io.on("connection", socket => socket.join(socket.data.rooms));

	return {
		announce(companyId, events) {
			for (const { name, audience, payload } of events) {
				const rooms = audience.roles.map(role => roleRoom(companyId, role));
				if (audience.userId) rooms.push(userRoom(audience.userId));
				// To Socket.IO, no rooms means everyone.
				if (rooms.length > 0) io.to(rooms).emit(name, payload);
				if (name === "access.changed") io.in(rooms).disconnectSockets();
			}
		},
		disconnectSignIn: signInId => io.in(signInRoom(signInId)).disconnectSockets(),
		close: () => io.close(),
	};
}
