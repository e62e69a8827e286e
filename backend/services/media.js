import { createHash } from "node:crypto";
import { readFile } from "node:fs/promises";
import path from "node:path";
import { FILE_TYPES, fileUrlOf, hashInFileUrl } from "@towing/core/records/files";
import { Refusal, invalidFields, mustExist } from "@towing/core/refusals";
import { fileTypeFromBuffer } from "file-type";
import { writeOnce } from "../database/disk.js";

const PHOTO_TYPES = [FILE_TYPES.jpeg, FILE_TYPES.png];

const pathOf = ({ dataDir }, sha256) => path.join(dataDir, "files", sha256.slice(0, 2), sha256);

const filesNamed = (store, urls) =>
	urls.length === 0 ? [] : store.all("files", { sha256: urls.map(hashInFileUrl) });

/** The bytes are on disk before the row that promises them. */
export async function storeFile({ store, settings, actor, now }, bytes) {
	const type = (await fileTypeFromBuffer(bytes))?.mime;
	if (!Object.values(FILE_TYPES).includes(type)) {
		throw invalidFields({ file: "The file must be a JPEG, a PNG or a PDF." });
	}
	const sha256 = createHash("sha256").update(bytes).digest("hex");
	await writeOnce(pathOf(settings, sha256), bytes);
	const file = { sha256, type, bytes: bytes.length, authorId: actor.userId, receivedAt: now };
	await store.transaction(() => store.insert("files", file, { ignoreDuplicates: true }));
	return { url: fileUrlOf(sha256) };
}

export async function findFile({ store, settings }, sha256) {
	const [file] = await store.all("files", { sha256 });
	return { type: mustExist(file, "file").type, path: pathOf(settings, sha256) };
}

export async function mustHaveFiles(store, urls, types = PHOTO_TYPES) {
	const files = await filesNamed(store, urls);
	if (files.length < urls.length) {
		throw new Refusal("file_missing", "Upload each file before the record that names it.");
	}
	if (files.some(({ type }) => !types.includes(type))) {
		throw invalidFields({ url: `The file must be ${types.join(" or ")}.` });
	}
}

/** `{ url: dataUrl }` for those of the photos that the company has. */
export async function inlineImages({ store, settings }, urls) {
	const images = {};
	for (const { sha256, type } of await filesNamed(store, urls)) {
		const base64 = await readFile(pathOf(settings, sha256), "base64");
		images[fileUrlOf(sha256)] = `data:${type};base64,${base64}`;
	}
	return images;
}
