import { phone } from "./phone";

export const Accuracy = { High: 4 };

export const requestForegroundPermissionsAsync = async () => ({ granted: phone.locationAllowed });

export async function getCurrentPositionAsync() {
	if (!phone.locationAllowed) throw new Error("Missing location permission");
	if (!phone.coords) throw new Error("Current location is unavailable");
	return { coords: phone.coords, timestamp: Date.now() };
}
