#!/usr/bin/env node
import dotenv from "dotenv";
import { COMMANDS } from "../backend/commands.js";
import { StartupError, readSettings } from "../backend/config/settings.js";

const name = process.argv[2];

if (Object.hasOwn(COMMANDS, name)) {
	dotenv.config({ quiet: true });
	try {
		await COMMANDS[name].run(readSettings(process.env));
	} catch (error) {
		console.error(error instanceof StartupError ? error.message : error);
		process.exit(1);
	}
} else {
	const lines = Object.entries(COMMANDS).map(
		([command, { help }]) => `  ${command.padEnd(12)}${help}`,
	);
	console.log(["Usage: towing-driver-workflow <command>", "", ...lines].join("\n"));
	process.exitCode = ["--help", "-h"].includes(name) ? 0 : 1;
}
