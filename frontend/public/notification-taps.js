/* global self */
// Part of the service worker. It hands a tapped notification to the app, opening it if need be.

async function handOver(tapped) {
	const { scope } = self.registration;
	// The tab that was used last comes first.
	const tabs = await self.clients.matchAll({ type: "window", includeUncontrolled: true });
	const open = tabs.find(({ url }) => url.startsWith(scope));
	const tab = open ?? (await self.clients.openWindow(scope));
	tab?.postMessage({ tapped });
	await open?.focus();
}

self.addEventListener("notificationclick", event => {
	event.notification.close();
	event.waitUntil(handOver(event.notification.data));
});
