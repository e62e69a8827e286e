import { MINUTE } from "@towing/core/values/time";
import { AppState } from "react-native";
import { watchNetwork } from "../services/connectivity";
import { openSocket } from "../services/socket";
import { tell, warn } from "../services/toasts";
import { linkChanged, waitsCutShort } from "./link";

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
		"job.assigned"(job) {
			tell(`New job: ${job.pickup.address}`);
			// A job that was another driver's may bring an invoice with it.
			if (job.invoiceId) account.refresh();
		},
		"job.withdrawn": account.refresh,
		"inspection.failed": ({ facts }) => warn(`${facts.truckPlate} failed its inspection.`),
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
	account.refresh();

	return () => {
		stopNetwork();
		appState.remove();
		clearInterval(everyMinute);
		socket.disconnect();
	};
}
