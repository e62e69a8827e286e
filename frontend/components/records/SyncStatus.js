import { useNavigation } from "@react-navigation/native";
import { countOf } from "@towing/core/values/words";
import { useSelector } from "react-redux";
import { setRenewing } from "../../store/device";
import { useDeviceDispatch } from "../../store/hooks";
import { selectPendingWrites } from "../../store/selectors";
import { IconButton } from "../Button";
import { Inline } from "../Layout";
import { Notice } from "../Notice";
import { Pill } from "../Pill";
import { TARGET } from "../scales";
import { Touchable } from "../Touchable";

const PRETEND_PILL = { label: "Pretend", icon: "play-outline" };

function syncLook(waiting, connected) {
	const icon = connected ? "cloud-upload-outline" : "cloud-offline-outline";
	if (waiting > 0) return { label: `${waiting} waiting`, icon, tone: "waiting" };
	return connected
		? { label: "Synced", icon: "cloud-done-outline", tone: "good" }
		: { label: "Offline", icon };
}

/** The sync indicator. It opens the list of what is waiting. */
export function SyncPill() {
	const navigation = useNavigation();
	const waiting = useSelector(state => selectPendingWrites(state).length);
	const connected = useSelector(({ link }) => link.reachable && link.standing === "valid");
	const look = syncLook(waiting, connected);
	if (useSelector(state => state.link.pretend)) return <Pill {...PRETEND_PILL} />;
	return (
		<Touchable
			aria-label={`Sync: ${look.label}`}
			style={{ minHeight: TARGET.least, justifyContent: "center" }}
			onPress={() => navigation.navigate("Sync")}
		>
			<Pill {...look} />
		</Touchable>
	);
}

/** The right of a home screen's header. */
export function HomeTools() {
	const navigation = useNavigation();
	return (
		<Inline gap="s">
			<SyncPill />
			<IconButton
				label="Settings"
				icon="settings-outline"
				onPress={() => navigation.navigate("Settings")}
			/>
		</Inline>
	);
}

export function SignInNotice() {
	const dispatch = useDeviceDispatch();
	if (useSelector(state => state.link.standing) !== "expired") return null;
	return (
		<Notice
			title="Sign in again to sync"
			action={{ label: "Sign in", onPress: () => dispatch(setRenewing(true)) }}
		>
			You can keep working. Everything is kept on this device until you do.
		</Notice>
	);
}

/** What needs the user's attention about syncing, wherever they are working. */
export function SyncNotices() {
	const navigation = useNavigation();
	const discarded = useSelector(state => state.queue.discarded);
	return (
		<>
			<SignInNotice />
			{discarded.length > 0 && (
				<Notice
					tone="bad"
					title={`${countOf(discarded.length, "change")} discarded`}
					action={{ label: "See what was discarded", onPress: () => navigation.navigate("Sync") }}
				>
					{discarded.at(-1).reason}
				</Notice>
			)}
		</>
	);
}

const DRAFT_PILLS = {
	saved: { label: "Saved", icon: "checkmark", tone: "good" },
	saving: { label: "Saving", icon: "ellipsis-horizontal" },
	failed: { label: "Not saved: no space", icon: "warning", tone: "bad" },
};

export function DraftPill() {
	const look = useSelector(({ link }) => (link.pretend ? PRETEND_PILL : DRAFT_PILLS[link.drafts]));
	return <Pill {...look} />;
}
