import { fileUrlOf } from "@towing/core/records/files";
import { createStore, delMany, get, keys, set } from "idb-keyval";
import { sha256Of } from "./ids";

const readAsDataUrl = blob =>
	new Promise((resolve, reject) => {
		const reader = new FileReader();
		reader.onload = () => resolve(reader.result);
		reader.onerror = () => reject(reader.error);
		reader.readAsDataURL(blob);
	});

export function openFiles(scope) {
	const shelf = createStore(`files-${scope}`, "files");
	const objectUrls = new Map();
	const blobOf = async url => new Blob([await get(url, shelf)]);

	async function keepBytes(bytes) {
		const url = fileUrlOf(await sha256Of(bytes));
		await set(url, bytes, shelf);
		return url;
	}

	return {
		keepBytes,
		keep: async uri => keepBytes(new Uint8Array(await (await fetch(uri)).arrayBuffer())),
		has: async url => (await keys(shelf)).includes(url),
		async uri(url) {
			if (!objectUrls.has(url)) objectUrls.set(url, URL.createObjectURL(await blobOf(url)));
			return objectUrls.get(url);
		},
		base64: async url => (await readAsDataUrl(await blobOf(url))).split(",")[1],
		formPart: blobOf,
		keepOnly: async isNeeded =>
			delMany(
				(await keys(shelf)).filter(url => !isNeeded(url)),
				shelf,
			),
	};
}
