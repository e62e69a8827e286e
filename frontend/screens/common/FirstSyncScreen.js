import { useDispatch, useSelector } from "react-redux";
import { Button } from "../../components/Button";
import { syncNow } from "../../store/account";
import { signOut } from "../../store/device";
import { useDeviceDispatch } from "../../store/hooks";
import { LoadingScreen, StoppedScreen } from "./WaitingScreens";

/** Shown once on a device, until it has the company's records to work from. */
export function FirstSyncScreen() {
	const dispatch = useDispatch();
	const toDevice = useDeviceDispatch();
	const problem = useSelector(state => state.link.syncProblem);
	if (!problem) return <LoadingScreen title="Getting your work…" />;
	return (
		<StoppedScreen
			icon="cloud-offline-outline"
			title={problem}
			message="This device needs a signal once, to fetch your work."
			action={{ label: "Try again", onPress: () => dispatch(syncNow()) }}
		>
			<Button label="Sign out" onPress={() => toDevice(signOut())} />
		</StoppedScreen>
	);
}
