// These scripts run before anything is installed, so they use only Node's own modules.
import { spawnSync } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("..", import.meta.url));

/** Runs a command line with its output showing, and stops this process if it fails. */
export function run(command, { cwd = ".", env } = {}) {
	const { status } = spawnSync(command, {
		cwd: path.join(ROOT, cwd),
		env: { ...process.env, ...env },
		stdio: "inherit",
		shell: true,
	});
	if (status === 0) return;
	console.error(`Failed: ${command}`);
	process.exit(status ?? 1);
}

export const expoExport = options =>
	run(`npx expo export ${options}`, {
		cwd: "frontend",
		env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
	});

/** Does `work` unless `stamp` shows that it was last done for these same files. */
export async function whenStale({ stamp, sources }, work) {
	const hash = createHash("sha256");
	for (const source of sources) hash.update(source).update(readFileSync(path.join(ROOT, source)));
	const digest = hash.digest("hex");
	const file = path.join(ROOT, stamp);
	if (existsSync(file) && readFileSync(file, "utf8") === digest) return;
	await work();
	writeFileSync(file, digest);
}
