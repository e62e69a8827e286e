import { phone } from "./phone";

export default {
	configure: () => undefined,
	addEventListener(listener) {
		const listeners = phone.networkListeners.add(listener);
		// Like the real one, it reports the present state soon after it is subscribed to.
		Promise.resolve().then(
			() => listeners.has(listener) && listener({ isConnected: phone.connected }),
		);
		return () => void listeners.delete(listener);
	},
};
