import { Platform } from "react-native";
import { phone } from "./phone";

export const AndroidImportance = { NONE: 2, HIGH: 6 };

const onAndroid = () => Platform.OS === "android";
const responseListeners = new Set();
let foregroundHandler;

export const setNotificationHandler = handler => void (foregroundHandler = handler);

/** An existing channel keeps its importance, which belongs to the user. */
export async function setNotificationChannelAsync(id, channel) {
	if (!onAndroid()) return null;
	return (phone.channels[id] ??= { id, ...channel });
}

export async function getPermissionsAsync() {
	const status = phone.notificationPermission;
	const unasked = status === "undetermined";
	return {
		status: unasked && onAndroid() ? "denied" : status,
		granted: status === "granted",
		canAskAgain: status !== "denied",
	};
}

export async function requestPermissionsAsync() {
	const prompts = !onAndroid() || Object.keys(phone.channels).length > 0;
	if (prompts && phone.notificationPermission === "undetermined") {
		phone.notificationPermission = phone.notificationAnswer;
	}
	return getPermissionsAsync();
}

/** As on a phone, this succeeds whether or not anything is shown. The app is in the foreground. */
export async function scheduleNotificationAsync({ identifier, content, trigger }) {
	if (trigger !== null && !trigger?.channelId) throw new TypeError("The trigger is invalid.");
	const request = { identifier, content: JSON.parse(JSON.stringify(content)) };
	const behaviour = await foregroundHandler?.handleNotification({ request });
	const importance = phone.channels[trigger?.channelId]?.importance;
	const dropsDown =
		!onAndroid() || (importance >= AndroidImportance.HIGH && behaviour?.shouldPlaySound);
	if (phone.notificationPermission === "granted" && behaviour?.shouldShowBanner && dropsDown) {
		await dismissNotificationAsync(identifier);
		phone.notifications.push({ identifier, ...request.content });
	}
	return identifier;
}

export async function dismissNotificationAsync(identifier) {
	phone.notifications = phone.notifications.filter(shown => shown.identifier !== identifier);
}

export const dismissAllNotificationsAsync = async () => void (phone.notifications = []);

export function addNotificationResponseReceivedListener(listener) {
	responseListeners.add(listener);
	return { remove: () => responseListeners.delete(listener) };
}

export const getLastNotificationResponse = () => phone.lastNotificationResponse;

export const clearLastNotificationResponse = () => void (phone.lastNotificationResponse = null);

/** For tests: the user taps one of `phone.notifications`, whether or not the app is running. */
export async function tapNotification({ identifier, ...content }) {
	await dismissNotificationAsync(identifier);
	const response = { notification: { request: { identifier, content } } };
	phone.lastNotificationResponse = response;
	for (const listener of responseListeners) listener(response);
}
