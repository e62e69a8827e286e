import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { AppState } from "react-native";
import {
	askToNotify,
	notificationPermission,
	openNotificationSettings,
} from "../../services/notifications";
import { prefer } from "../../store/device";
import { useDevice, useDeviceDispatch, useMe } from "../../store/hooks";
import { Button } from "../Button";
import { Card } from "../Card";
import { Inline } from "../Layout";
import { IconLine, Row, RowGroup } from "../Row";

const TURN_ON = "Turn on notifications";

/** A dispatcher is sent none. */
const REASONS = {
	driver: "Hear as soon as you have a new job.",
	manager: "Hear as soon as a truck fails its inspection.",
};

/** `[permission, ask]`. It is read again on each return, since it is changed outside the app. */
function usePermission() {
	const [permission, setPermission] = useState();
	const read = useCallback(
		() => notificationPermission().then(setPermission, () => setPermission("unavailable")),
		[],
	);
	useFocusEffect(
		useCallback(() => {
			read();
			const subscription = AppState.addEventListener("change", read);
			return () => subscription.remove();
		}, [read]),
	);
	return [permission, () => askToNotify().then(read)];
}

/** On a home screen, until the user has answered it or the device's own prompt. */
export function NotificationOffer() {
	const toDevice = useDeviceDispatch();
	const wanted = useDevice(state => state.preferences.offerNotifications);
	const reason = REASONS[useMe().role];
	const [permission, ask] = usePermission();
	if (!wanted || permission !== "undecided") return null;
	return (
		<Card>
			<IconLine icon="notifications" tone="brand">
				{reason}
			</IconLine>
			<Inline wrap style={{ rowGap: 0 }}>
				<Button grow tone="brand" label={TURN_ON} onPress={ask} />
				<Button
					kind="link"
					tone="quiet"
					label="Not now"
					onPress={() => toDevice(prefer({ offerNotifications: false }))}
				/>
			</Inline>
		</Card>
	);
}

export function NotificationSetting() {
	const reason = REASONS[useMe().role];
	const [permission, ask] = usePermission();
	if (!reason || !permission) return null;
	const where = openNotificationSettings ? "this phone's" : "this browser's site";
	const row = {
		undecided: { icon: "notifications-outline", title: TURN_ON, detail: reason, onPress: ask },
		allowed: {
			...{ icon: "notifications", tone: "good", title: "Notifications are on" },
			detail: "They come while the app is running. Anything else is here when you open it.",
			onPress: openNotificationSettings,
		},
		blocked: {
			...{ icon: "notifications-off-outline", tone: "waiting", title: "Notifications are off" },
			detail: `Allow them in ${where} settings. Until then, news shows inside the app.`,
			onPress: openNotificationSettings,
		},
		unavailable: {
			...{ icon: "notifications-off-outline", tone: "quiet", title: "No notifications here" },
			detail: "This device cannot show them, so news shows inside the app.",
		},
	}[permission];
	return (
		<RowGroup label="Notifications">
			<Row {...row} />
		</RowGroup>
	);
}
