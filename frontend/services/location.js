import { MINUTE } from "@towing/core/values/time";
import * as Location from "expo-location";

// GPS needs no signal. `maximumAge` is for browsers, which would otherwise give a fix of any age.
const FIX = {
	accuracy: Location.Accuracy.High,
	maximumAge: MINUTE,
	mayShowUserSettingsDialog: false,
};

/** `{ lat, lng, accuracy }`. It rejects where there is no fix, and gives nothing if it is not allowed. */
export async function currentPlace() {
	if (!(await Location.requestForegroundPermissionsAsync()).granted) return undefined;
	const { latitude, longitude, accuracy } = (await Location.getCurrentPositionAsync(FIX)).coords;
	return { lat: latitude, lng: longitude, accuracy };
}
