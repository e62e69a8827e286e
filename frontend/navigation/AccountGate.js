import { useEffect, useReducer, useState } from "react";
import { Provider, useSelector } from "react-redux";
import { Button } from "../components/Button";
import { Look } from "../context/Look";
import { FirstSyncScreen } from "../screens/common/FirstSyncScreen";
import { LoadingScreen, StoppedScreen } from "../screens/common/WaitingScreens";
import { openAccount } from "../store/account";
import { signOut } from "../store/device";
import { useDevice, useDeviceDispatch } from "../store/hooks";
import { selectCompany, selectHasSynced, selectMe } from "../store/selectors";
import { CrashGuard } from "./CrashGuard";
import { RoleNavigator } from "./RoleNavigator";

// An account must finish saving before the next one opens, which may be the same person's.
let lastClosed = Promise.resolve();

function SignedIn() {
	const ready = useSelector(selectHasSynced);
	const role = useSelector(state => selectMe(state)?.role);
	const company = useSelector(selectCompany);
	const appearance = useDevice(state => state.preferences.appearance);
	if (!ready) return <FirstSyncScreen />;
	return (
		<Look appearance={appearance} brandColour={company.primaryColor}>
			<RoleNavigator key={role} role={role} companyName={company.name} />
		</Look>
	);
}

/** Shows nothing of an account until its stored work has loaded whole. */
export function AccountGate({ signIn }) {
	const toDevice = useDeviceDispatch();
	const [{ account, failure, displaced }, setOutcome] = useState({});
	const [attempt, countAttempt] = useReducer(count => count + 1, 0);

	useEffect(() => {
		const opening = lastClosed.then(() =>
			openAccount(signIn, {
				onDisplaced: () => setOutcome({ displaced: true }),
				onDeactivated: farewell => toDevice(signOut(farewell)),
			}),
		);
		opening.then(
			opened => opened.closed || setOutcome({ account: opened }),
			error => setOutcome({ failure: error }),
		);
		return () =>
			void (lastClosed = opening.then(
				opened => opened.close(),
				() => undefined,
			));
	}, [signIn, attempt, toDevice]);

	function reopen() {
		setOutcome({});
		countAttempt();
	}

	if (displaced) {
		return (
			<StoppedScreen
				icon="copy-outline"
				title="The app is open in another tab"
				message="It runs in one tab at a time, so that nothing you save is overwritten."
				action={{ label: "Use it here", onPress: reopen }}
			/>
		);
	}
	if (failure) {
		return (
			<StoppedScreen
				title="Your saved work could not be opened"
				message={`Nothing has been changed or lost. ${failure.message}`}
				action={{ label: "Try again", onPress: reopen }}
			>
				<Button label="Sign out" onPress={() => toDevice(signOut())} />
			</StoppedScreen>
		);
	}
	if (!account) return <LoadingScreen />;
	return (
		<Provider store={account.store}>
			<CrashGuard>
				<SignedIn />
			</CrashGuard>
		</Provider>
	);
}
