import * as SecureStore from "expo-secure-store";

const KEY = "sign-in";
// The default cannot be read while an iPhone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readSignIn = async () => JSON.parse(await SecureStore.getItemAsync(KEY, OPTIONS));
export const keepSignIn = signIn => SecureStore.setItemAsync(KEY, JSON.stringify(signIn), OPTIONS);
export const forgetSignIn = () => SecureStore.deleteItemAsync(KEY, OPTIONS);
