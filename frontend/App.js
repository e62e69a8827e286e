import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";
import { FONT_ASSETS } from "./components/fonts";
import { ToastHost } from "./components/ToastHost";
import { Look, useLook } from "./context/Look";
import { AccountGate } from "./navigation/AccountGate";
import { LoadingScreen, StoppedScreen } from "./screens/common/WaitingScreens";
import { SetupScreen } from "./screens/signIn/SetupScreen";
import { SignInScreen } from "./screens/signIn/SignInScreen";
import { LAUNCH_PROBLEM } from "./services/address";
// Modules otherwise load when first used, which is too late to hear the tap that opened the app.
import "./services/notifications";
import { createDeviceStore, loadDevice } from "./store/device";
import { DeviceStoreContext, useDevice, useDeviceDispatch } from "./store/hooks";

function CurrentScreen() {
	const dispatch = useDeviceDispatch();
	const { status, signIn, renewing, setupToken } = useDevice(state => state);
	if (LAUNCH_PROBLEM)
		return <StoppedScreen title="The app cannot run here" message={LAUNCH_PROBLEM} />;
	if (status === "loading") return <LoadingScreen />;
	if (status === "unreadable") {
		return (
			<StoppedScreen
				title="Your sign-in could not be read"
				message="Unlock this device, then try again."
				action={{ label: "Try again", onPress: () => dispatch(loadDevice()) }}
			/>
		);
	}
	if (setupToken) return <SetupScreen />;
	if (!signIn || renewing) return <SignInScreen />;
	return <AccountGate key={signIn.token} signIn={signIn} />;
}

function Chrome() {
	return (
		<>
			<StatusBar style={useLook().scheme === "dark" ? "light" : "dark"} />
			<ToastHost />
		</>
	);
}

function Themed() {
	const dispatch = useDeviceDispatch();
	const appearance = useDevice(state => state.preferences.appearance);
	const [fontsLoaded, fontFailure] = useFonts(FONT_ASSETS);
	useEffect(() => void dispatch(loadDevice()), [dispatch]);
	if (!fontsLoaded && !fontFailure) return null;
	return (
		<Look appearance={appearance}>
			<CurrentScreen />
			<Chrome />
		</Look>
	);
}

export function App() {
	const [deviceStore] = useState(createDeviceStore);
	return (
		<GestureHandlerRootView style={{ flex: 1 }}>
			<SafeAreaProvider>
				<Provider store={deviceStore} context={DeviceStoreContext}>
					<Themed />
				</Provider>
			</SafeAreaProvider>
		</GestureHandlerRootView>
	);
}
