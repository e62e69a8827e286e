import { Buffer } from "node:buffer";
import { phone, writeToCache } from "./phone";

/** A large picture in the cache. It is not a JPEG, so the server refuses it unless it is re-encoded. */
function picked() {
	const content = phone.nextPick === "unreadable" ? "" : `HEIC sample ${phone.picks.length}`;
	const uri = writeToCache("heic", Buffer.from(content));
	return { canceled: false, assets: [{ uri, width: 4032, height: 3024, type: "image" }] };
}

function launch(source) {
	phone.picks.push(source);
	const result = phone.nextPick === "cancel" ? { canceled: true, assets: null } : picked();
	const neverReturns = phone.nextPick === "never-returns";
	phone.nextPick = "photo";
	if (!neverReturns) return result;
	phone.pendingPick = result;
	return new Promise(() => undefined);
}

export const requestCameraPermissionsAsync = async () => ({
	granted: phone.cameraAllowed,
	status: phone.cameraAllowed ? "granted" : "denied",
});

export async function launchCameraAsync() {
	if (!phone.cameraAllowed) throw new Error("Missing camera permission");
	return launch("camera");
}

export const launchImageLibraryAsync = async () => launch("library");

/** Gives a photo once, and only after the app was killed behind the camera. */
export async function getPendingResultAsync() {
	const { pendingPick } = phone;
	phone.pendingPick = null;
	return pendingPick;
}
