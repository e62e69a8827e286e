/** The state behind every device fake. Tests read it, and set its switches. */
export const phone = {};

const CACHE = "file:///app/Caches/";
const DISK = ["files", "folders", "values", "keychain"];

export function resetPhone() {
	const documentsUri = "file:///app/first-install/Documents/";
	Object.assign(phone, {
		documentsUri,
		cacheUri: CACHE,
		files: new Map(),
		folders: new Set([documentsUri, CACHE]),
		values: new Map(),
		keychain: new Map(),
		diskFull: false,
		locked: false,
		readDelay: 0,
		// AsyncStorage keys that match this cannot be read.
		unreadable: undefined,
		connected: true,
		networkListeners: new Set(),
		cameraAllowed: true,
		locationAllowed: true,
		coords: { latitude: 34.0522, longitude: -118.2437, accuracy: 8 },
		notificationPermission: "undetermined",
		// What the user says to the prompt: "granted" or "denied".
		notificationAnswer: "granted",
		channels: {},
		// Those that are showing.
		notifications: [],
		lastNotificationResponse: null,
		// What the next picker does: "photo", "cancel", "unreadable" or "never-returns".
		nextPick: "photo",
		pendingPick: null,
		picks: [],
		printed: [],
		shared: [],
		toasts: [],
		cacheFileCount: 0,
	});
}

export function writeToCache(extension, bytes) {
	if (phone.diskFull) throw new Error("No space left on device");
	const uri = `${CACHE}${++phone.cacheFileCount}.${extension}`;
	phone.files.set(uri, bytes);
	return uri;
}

export function emptyCache() {
	for (const uri of phone.files.keys()) if (uri.startsWith(CACHE)) phone.files.delete(uri);
}

/** As iOS does when the app is updated. */
export function moveDocumentsFolder() {
	const [from, to] = [phone.documentsUri, "file:///app/after-update/Documents/"];
	phone.files = new Map([...phone.files].map(([uri, bytes]) => [uri.replace(from, to), bytes]));
	phone.folders = new Set([...phone.folders].map(uri => uri.replace(from, to)));
	phone.documentsUri = to;
}

/** Runs `stop` and undoes whatever it stores, because a killed app gets no last word. */
export async function kill(stop) {
	const copies = DISK.map(name => [name, new phone[name].constructor(phone[name])]);
	await stop();
	Object.assign(phone, Object.fromEntries(copies));
}
