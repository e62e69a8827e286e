import { Buffer } from "node:buffer";
import { phone } from "./phone";

// Android's limits, applied on both platforms.
const DATABASE_BYTES = 6 * 1024 * 1024;
const READABLE_BYTES = 2 * 1024 * 1024;

const bytesIn = values => values.reduce((sum, value) => sum + Buffer.byteLength(value), 0);

export default {
	async getItem(key) {
		if (phone.readDelay) await new Promise(resolve => setTimeout(resolve, phone.readDelay));
		if (phone.unreadable?.test(key)) throw new Error("disk I/O error");
		const value = phone.values.get(key) ?? null;
		if (value && bytesIn([value]) > READABLE_BYTES) {
			throw new Error("Row too big to fit into CursorWindow");
		}
		return value;
	},

	async setItem(key, value) {
		if (typeof value !== "string") throw new Error("AsyncStorage stores only strings.");
		const after = new Map(phone.values).set(key, value);
		if (phone.diskFull || bytesIn([...after.values()]) > DATABASE_BYTES) {
			throw new Error("database or disk is full (code 13 SQLITE_FULL)");
		}
		phone.values.set(key, value);
	},

	removeItem: async key => void phone.values.delete(key),
};
