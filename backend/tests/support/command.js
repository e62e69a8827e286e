import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";
import { loadSecret } from "../../config/secret.js";
import { newSetupToken } from "../../services/setup.js";
import { callOverHttp } from "./testServer.js";

const BIN = fileURLToPath(new URL("../../../bin/towing-driver-workflow.js", import.meta.url));

/**
 * A Node program in its own process. It sees only the given settings, and starts in `cwd`, away
 * from any developer's `.env`.
 */
export function launch(nodeArguments, environment, cwd = environment.DATA_DIR) {
	const child = spawn(process.execPath, nodeArguments, { cwd, env: environment });
	const output = { stdout: "", stderr: "" };
	for (const name of Object.keys(output)) child[name].on("data", text => (output[name] += text));
	const ended = once(child, "close").then(([code]) => ({ code, ...output }));

	async function printed(pattern) {
		while (!pattern.test(output.stdout)) {
			const { stderr } = await Promise.race([once(child.stdout, "data"), ended]);
			if (stderr !== undefined) throw new Error(`It ended before printing ${pattern}. ${stderr}`);
		}
		return output.stdout.match(pattern);
	}

	function stop(signal = "SIGTERM") {
		child.kill(signal);
		return ended;
	}
	return { output, ended, printed, stop };
}

export const runCommand = (name, ...rest) => launch([BIN, name], ...rest);

/** A command that serves, once it is ready, with the `call` and `newSetupToken` of a test server. */
export async function serveCommand(name, environment) {
	const command = runCommand(name, { PORT: "0", ...environment });
	const [, url] = await command.printed(/Ready at (\S+)\/app\//);
	const secret = await loadSecret(environment.DATA_DIR);
	return {
		...command,
		url,
		call: request => callOverHttp(url, request),
		newSetupToken: () => newSetupToken(secret),
	};
}
