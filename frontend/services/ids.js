import { bytesToHex } from "@noble/hashes/utils.js";
import { CryptoDigestAlgorithm, digest, getRandomValues, randomUUID } from "expo-crypto";

export const newId = () => randomUUID();

export const newCopyToken = () => bytesToHex(getRandomValues(new Uint8Array(16)));

export const sha256Of = async bytes =>
	bytesToHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)));
