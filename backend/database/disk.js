import { randomUUID } from "node:crypto";
import { closeSync, fsyncSync, openSync } from "node:fs";
import { link, mkdir, rm, writeFile } from "node:fs/promises";
import path from "node:path";

export const makePrivateFolder = folder => mkdir(folder, { recursive: true, mode: 0o700 });

/** Flushes a file, or the names in a folder. Windows cannot flush a folder, and needs no flush. */
export function flushPath(target) {
	if (process.platform === "win32") return;
	const descriptor = openSync(target, "r");
	try {
		fsyncSync(descriptor);
	} finally {
		closeSync(descriptor);
	}
}

/** The file appears whole and flushed, or not at all. One that already exists is left alone. */
export async function writeOnce(file, bytes) {
	const folder = path.dirname(file);
	const firstMade = await makePrivateFolder(folder);
	const partial = `${file}.${randomUUID()}.partial`;
	try {
		await writeFile(partial, bytes, { flush: true, mode: 0o600 });
		await link(partial, file);
	} catch (error) {
		if (error.code !== "EEXIST") throw error;
	} finally {
		await rm(partial, { force: true });
	}
	flushPath(folder);
	if (firstMade) flushPath(path.dirname(folder));
}
