import { del, get, set } from "idb-keyval";

const KEY = "sign-in";

export const readSignIn = () => get(KEY);
export const keepSignIn = signIn => set(KEY, signIn);
export const forgetSignIn = () => del(KEY);
