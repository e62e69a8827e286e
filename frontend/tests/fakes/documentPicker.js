import { Buffer } from "node:buffer";
import { phone, writeToCache } from "./phone";

/** Gives `phone.nextDocument`, a `{ content }`, once. Without one, the user backs out. */
export async function getDocumentAsync() {
	const { nextDocument } = phone;
	phone.nextDocument = undefined;
	if (!nextDocument) return { canceled: true, assets: null };
	const bytes = Buffer.from(nextDocument.content);
	const asset = { uri: writeToCache("copy", bytes), size: bytes.length };
	return { canceled: false, assets: [asset] };
}
