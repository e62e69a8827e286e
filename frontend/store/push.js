import { unreadAlerts } from "@towing/core/alerts/alerts";
import { alertPush } from "@towing/core/alerts/pushes";
import { createLocalPushGateway, withdrawPush } from "../services/pushGateway";
import { tell, warn } from "../services/toasts";
import { saveWrite } from "./saveWrite";
import { selectMe, selectRecords } from "./selectors";

// After a long time without a signal, the rest wait on the home screen.
const MOST_CAUGHT_UP = 3;

const TOASTS = { jobs: tell, trucks: warn };

const selectAlerts = state => selectRecords(state).alerts;

/**
 * Keeps the device's notifications in step with the stored alerts. One that is read, here or
 * anywhere, is withdrawn. A new one is raised if no event announced it: a driver's, or one from while
 * the socket was down. Those that `firstSync` brings are on the screen that has just opened.
 */
function followAlerts(account, firstSync) {
	let launched = false;
	let unreadIds = [];
	firstSync.then(() => (launched = true));

	return account.watch([selectAlerts], () => {
		const state = account.store.getState();
		const records = selectRecords(state);
		const unread = unreadAlerts(records, account.signIn.userId);
		const newest = launched ? unread.slice(0, MOST_CAUGHT_UP) : [];
		for (const id of unreadIds) if (!unread.some(alert => alert.id === id)) withdrawPush(id);
		for (const alert of newest.filter(({ id }) => !unreadIds.includes(id)).reverse()) {
			account.push.catchUp(alertPush(alert, records, selectMe(state)));
		}
		unreadIds = unread.map(({ id }) => id);
	});
}

/** Gives the account its PushGateway, as `push`. Returns a function that stops it. */
export function startPush(account, socket, firstSync) {
	account.push = createLocalPushGateway(socket);
	const stops = [account.push.register(account.signIn.userId), followAlerts(account, firstSync)];
	socket.on("job.withdrawn", ({ id }) => withdrawPush(id));
	return () => stops.forEach(stop => stop());
}

/** Calls `open(subject)` for each tapped push, until the returned function is called. */
export const receivePushes = open => (dispatch, getState, account) => {
	async function markRead(alertId) {
		// The app may have been closed before it had stored the alert.
		if (!selectAlerts(getState())[alertId]) await account.refresh();
		if (selectAlerts(getState())[alertId]) await dispatch(saveWrite("readAlert", { alertId }));
	}

	return account.push.onMessage(({ id, topic, title, subject }, outcome) => {
		if (outcome === "not_shown") TOASTS[topic](title);
		if (outcome !== "tapped") return;
		if (subject) open(subject);
		if (topic === "trucks") markRead(id).catch(error => warn(error.message));
	});
};
