import { phone } from "./phone";

export const WHEN_UNLOCKED = "when unlocked";
export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = "after first unlock, this device only";

function checked(key) {
	if (!/^[\w.-]+$/.test(key)) throw new Error("Invalid key provided to SecureStore.");
	return key;
}

export async function setItemAsync(key, value, { keychainAccessible = WHEN_UNLOCKED } = {}) {
	if (typeof value !== "string") throw new Error("Invalid value provided to SecureStore.");
	// An item keeps the accessibility of its first write.
	phone.keychain.set(checked(key), { keychainAccessible, ...phone.keychain.get(key), value });
}

/** `phone.locked` is false, "screen", or "since-boot" for a phone that has not been unlocked yet. */
export async function getItemAsync(key) {
	const item = phone.keychain.get(checked(key));
	const screenHidesIt = phone.locked && item?.keychainAccessible === WHEN_UNLOCKED;
	if (screenHidesIt || phone.locked === "since-boot") {
		throw new Error("User interaction is not allowed.");
	}
	return item?.value ?? null;
}

export const deleteItemAsync = async key => void phone.keychain.delete(checked(key));
