import { readdirSync } from "node:fs";
import path from "node:path";
import { findChromium } from "./chromium.js";
import { ROOT, expoExport, run } from "./steps.js";

function nodeTests(folder) {
	const files = readdirSync(path.join(ROOT, folder)).filter(name => name.endsWith(".test.js"));
	const paths = files.map(name => `${folder}/${name}`).join(" ");
	run(`node --test --test-reporter=spec --test-concurrency=2 ${paths}`);
}

const CHECKS = {
	lint: () => run("npm run -s lint"),
	core: () => nodeTests("core/tests"),
	backend: () => nodeTests("backend/tests"),
	phone: () => run("npx jest", { cwd: "frontend" }),
	bundles: () =>
		expoExport("--platform ios --platform android --no-bytecode --output-dir .expo/phone-bundles"),
	e2e() {
		findChromium();
		run("node scripts/buildApp.js");
		nodeTests("e2e");
	},
};

const chosen = process.argv.slice(2);
const unknown = chosen.find(name => !Object.hasOwn(CHECKS, name));
if (unknown) {
	console.error(`There is no check “${unknown}”. Choose from: ${Object.keys(CHECKS).join(", ")}.`);
	process.exit(1);
}
for (const name of chosen.length > 0 ? chosen : Object.keys(CHECKS)) {
	console.log(`\n── ${name} ──`);
	CHECKS[name]();
}
