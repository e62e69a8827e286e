import { createHash } from "node:crypto";
import { Refusal } from "@towing/core/refusals";
import canonicalize from "canonicalize";

const fingerprintOf = request => createHash("sha256").update(canonicalize(request)).digest("hex");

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
			await store.receipts.add({ userId, key, fingerprint, outcome: result.outcome });
			return result;
		});
	} catch (error) {
		const receipt = await store.receipts.find(userId, key);
		if (!receipt) throw error;
		if (receipt.fingerprint !== fingerprint) throw new Refusal("key_reused");
		return { outcome: receipt.outcome, events: [] };
	}
}
