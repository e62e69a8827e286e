import { MINUTE } from "@towing/core/values/time";
import { AppState } from "react-native";
import { watchNetwork } from "../services/connectivity";
import { openSocket } from "../services/socket";
import { linkChanged, waitsCutShort } from "./link";
import { startPush } from "./push";

/** Listens for the server's events, and for every sign that it can be reached again. */
export function startRealtime(account) {
	const { store, signIn } = account;
	const socket = openSocket(signIn);

	function wake() {
		store.dispatch(waitsCutShort());
		account.refresh();
	}

	// Socket.IO gives up after a refusal, and otherwise waits out its own back-off.
	function reconnect() {
		if (!socket.connected && store.getState().link.standing === "valid")
			socket.disconnect().connect();
	}

	const HANDLERS = {
		// Events are not replayed, so anything missed is fetched.
		connect: wake,
		"records.changed": account.receive,
		"job.updated": job => account.receive({ jobs: [job] }),
		// A job that was another driver's may bring an invoice with it.
		"job.assigned": job => job.invoiceId && account.refresh(),
		"job.withdrawn": account.refresh,
		disconnect: reason => reason === "io server disconnect" && account.refresh().then(reconnect),
	};
	for (const [event, handler] of Object.entries(HANDLERS)) socket.on(event, handler);

	const resume = () => {
		wake();
		reconnect();
	};
	const stopNetwork = watchNetwork(connected =>
		connected ? resume() : store.dispatch(linkChanged({ reachable: false })),
	);
	const appState = AppState.addEventListener("change", state => state === "active" && resume());
	const everyMinute = setInterval(
		() => account.refresh().then(() => account.closed || reconnect()),
		MINUTE,
	);
	const stopPush = startPush(account, socket, account.refresh());

	return () => {
		stopPush();
		stopNetwork();
		appState.remove();
		clearInterval(everyMinute);
		socket.disconnect();
	};
}
