const PERMISSIONS = { granted: "allowed", default: "undecided", denied: "blocked" };

// Safari on an iPhone has no notifications in a tab.
const SUPPORTED = "Notification" in window && "serviceWorker" in navigator;

let tapListener;
let waitingTap;

// From public/notification-taps.js. Heard from the first moment, since a tap may have opened this tab.
navigator.serviceWorker?.addEventListener("message", ({ data }) => {
	if (!data?.tapped) return;
	if (tapListener) tapListener(data.tapped);
	else waitingTap = data.tapped;
});

/** Chromium on a phone shows notifications only through a service worker. */
async function activeWorker() {
	const registration = SUPPORTED && (await navigator.serviceWorker.getRegistration());
	return registration?.active ? registration : undefined;
}

export const notificationPermission = async () =>
	SUPPORTED ? PERMISSIONS[Notification.permission] : "unavailable";

/** Browsers show their prompt only in answer to a tap. */
export const askToNotify = () => Notification.requestPermission();

// A page cannot open the browser's settings.
export const openNotificationSettings = undefined;

export async function showNotification(push) {
	const { id, title, body } = push;
	const worker = await activeWorker();
	if (!worker || Notification.permission !== "granted") return false;
	await worker.showNotification(title, { body, tag: id, renotify: true, data: push });
	return true;
}

async function closeAll(filter) {
	const worker = await activeWorker();
	for (const notification of (await worker?.getNotifications(filter)) ?? []) notification.close();
}

export const dismissNotification = id => closeAll({ tag: id });

export const dismissAllNotifications = () => closeAll();

export function onNotificationTap(listener) {
	const tapped = waitingTap;
	[tapListener, waitingTap] = [listener, undefined];
	if (tapped) listener(tapped);
	return () => (tapListener = undefined);
}
