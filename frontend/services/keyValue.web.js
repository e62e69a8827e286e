import { del, get, set } from "idb-keyval";

// IndexedDB, because the browser's AsyncStorage holds only 5 MB.
export const keyValue = { get, set, remove: del };
