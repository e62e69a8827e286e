import { createHash } from "node:crypto";
import { Refusal } from "@towing/core/refusals";

const withSortedKeys = (_key, value) =>
	value && typeof value === "object" && !Array.isArray(value)
		? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
		: value;

// Not RFC 8785, which throws on some JSON that a client can send, such as 1e999.
const fingerprintOf = request =>
	createHash("sha256").update(JSON.stringify(request, withSortedKeys)).digest("hex");

/**
 * Runs `work` in a transaction that also stores its outcome under `key`. A repeat cannot commit,
 * because the rules or the receipt's primary key stop it, and so it gets the first outcome.
 * A first attempt thus pays for no look-up, and parallel repeats need no lock of their own.
 */
export async function atMostOnce({ store, actor: { userId } }, { key, request }, work) {
	if (!key) return store.transaction(work);
	const fingerprint = fingerprintOf(request);
	try {
		return await store.transaction(async () => {
			const result = await work();
			store.receipts.add({ userId, key, fingerprint, outcome: result.outcome });
			return result;
		});
	} catch (error) {
		const [receipt] = await store.receipts.find(userId, key);
		if (!receipt) throw error;
		if (receipt.fingerprint !== fingerprint) throw new Refusal("key_reused");
		return { outcome: receipt.outcome, events: [] };
	}
}
