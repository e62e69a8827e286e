import { createSecretKey, randomBytes } from "node:crypto";
import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import path from "node:path";
import { writeOnce } from "../database/disk.js";
import { StartupError } from "./settings.js";

/** Signs tokens and set-up links. It is a file, so a link can be made while the server runs. */
export async function loadSecret(dataDir) {
	const file = path.join(dataDir, "secret.key");
	try {
		if (!existsSync(file)) await writeOnce(file, randomBytes(32));
		return createSecretKey(await readFile(file));
	} catch (error) {
		throw new StartupError(`Cannot use ${dataDir} as DATA_DIR: ${error.message}`);
	}
}
