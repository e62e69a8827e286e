import NetInfo from "@react-native-community/netinfo";

// By default NetInfo polls a Google address. Only our own server's replies matter here.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `listener(connected)` when the network changes. Returns a function that stops. */
export const watchNetwork = listener =>
	NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
