/* global NotificationEvent */
import { eventually } from "./browser.js";

/** The notifications that the browser is showing for this person. */
export const notificationsOn = ({ page }) =>
	page.evaluate(async () => {
		const showing = await (await navigator.serviceWorker.ready).getNotifications();
		return showing.map(({ title, body }) => ({ title, body }));
	});

/** No test can click outside the page, so this sends the service worker the event that a click does. */
export const tapNotification = ({ context }, title) =>
	eventually(
		() =>
			context.serviceWorkers()[0].evaluate(async wanted => {
				const showing = await self.registration.getNotifications();
				const notification = showing.find(each => each.title === wanted);
				if (!notification) return false;
				return self.dispatchEvent(new NotificationEvent("notificationclick", { notification }));
			}, title),
		`the notification “${title}”`,
	);
