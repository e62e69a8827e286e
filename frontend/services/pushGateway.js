import { PUSHES } from "@towing/core/alerts/pushes";
import {
	dismissAllNotifications,
	dismissNotification,
	onNotificationTap,
	showNotification,
} from "./notifications";

// The news is in the app whatever the device does, so the user is not troubled with this.
const noteFailure = error => void console.warn("A notification failed.", error);

export const withdrawPush = id => dismissNotification(id).catch(noteFailure);

export const withdrawAllPushes = () => dismissAllNotifications().catch(noteFailure);

/**
 * A PushGateway is two calls, each of which returns a function that undoes it:
 *
 * - `register(token)` starts this device's pushes. The token says whose they are.
 * - `onMessage(handler)` calls `handler(push, outcome)` when one arrives, as "shown" or "not_shown"
 *   by the device, and again if it is "tapped", even in a later run of the app.
 *
 * This one has no vendor. It raises notifications from the socket's events, so only while the app
 * runs, and its token is the user's id. `catchUp(push)` raises one that no event has brought.
 */
export function createLocalPushGateway(socket) {
	const handlers = new Set();
	const raisedIds = new Set();
	let recipient;

	async function raise(push) {
		if (!push || !recipient) return;
		raisedIds.add(push.id);
		const shown = await showNotification({ ...push, recipient }).catch(noteFailure);
		// Its user signed out while the device was showing it.
		if (!recipient) return withdrawPush(push.id);
		for (const handler of handlers) handler(push, shown ? "shown" : "not_shown");
	}

	return {
		register(token) {
			recipient = token;
			for (const [event, pushFor] of Object.entries(PUSHES)) {
				socket.on(event, payload => raise(pushFor(payload, token)));
			}
			return () => (recipient = undefined);
		},
		onMessage(handler) {
			handlers.add(handler);
			const stopTaps = onNotificationTap(push => {
				if (recipient && push?.recipient === recipient) handler(push, "tapped");
			});
			return () => {
				handlers.delete(handler);
				stopTaps();
			};
		},
		catchUp: push => raisedIds.has(push.id) || raise(push),
	};
}
