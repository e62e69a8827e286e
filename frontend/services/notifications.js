import { PUSH_TOPICS } from "@towing/core/alerts/pushes";
import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";

// Every notification is local. Nothing here asks for a push token, which is the only thing that
// would make the library contact Expo, Google or Apple.

// Without a handler nothing shows while the app is open, and Android drops no banner without sound.
Notifications.setNotificationHandler({
	handleNotification: async () => ({
		shouldShowBanner: true,
		shouldShowList: true,
		shouldPlaySound: true,
		shouldSetBadge: false,
	}),
});

/** Android's channel for a topic, made if need be. It keeps whatever the user has set for it. */
async function channelFor(topic) {
	if (Platform.OS !== "android") return undefined;
	const importance = Notifications.AndroidImportance.HIGH;
	return Notifications.setNotificationChannelAsync(topic, { name: PUSH_TOPICS[topic], importance });
}

/** "allowed", "undecided" or "blocked". A browser may also give "unavailable". */
export async function notificationPermission() {
	const { status, canAskAgain } = await Notifications.getPermissionsAsync();
	if (status === "granted") return "allowed";
	// Android says "denied" before it has ever asked.
	return canAskAgain ? "undecided" : "blocked";
}

export async function askToNotify() {
	// Android shows its prompt only once there is a channel.
	await Promise.all(Object.keys(PUSH_TOPICS).map(channelFor));
	await Notifications.requestPermissionsAsync();
}

export const openNotificationSettings = () => Linking.openSettings();

/** Says whether it was shown. A tap gives back the whole `push`. */
export async function showNotification(push) {
	const { id, topic, title, body } = push;
	if ((await notificationPermission()) !== "allowed") return false;
	const channel = await channelFor(topic);
	if (channel?.importance === Notifications.AndroidImportance.NONE) return false;
	await Notifications.scheduleNotificationAsync({
		identifier: id,
		content: { title, body, sound: true, data: push },
		trigger: { channelId: topic },
	});
	return true;
}

export const dismissNotification = id => Notifications.dismissNotificationAsync(id);

export const dismissAllNotifications = () => Notifications.dismissAllNotificationsAsync();

/** Each tap is given once, beginning with one that nobody has had, such as the one at launch. */
export function onNotificationTap(listener) {
	function take(response) {
		Notifications.clearLastNotificationResponse();
		listener(response.notification.request.content.data);
	}
	const subscription = Notifications.addNotificationResponseReceivedListener(take);
	const waiting = Notifications.getLastNotificationResponse();
	if (waiting) take(waiting);
	return () => subscription.remove();
}
