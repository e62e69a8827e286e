import { createHash, randomFillSync } from "node:crypto";

export { randomUUID } from "node:crypto";

export const CryptoDigestAlgorithm = { SHA256: "SHA-256" };

export const getRandomValues = array => randomFillSync(array);

export const digest = async (algorithm, bytes) =>
	new Uint8Array(createHash(algorithm.replace("-", "")).update(bytes).digest()).buffer;
