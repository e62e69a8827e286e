import { readdirSync } from "node:fs";
import path from "node:path";
import { generateSW } from "workbox-build";
import { ROOT, expoExport, whenStale } from "./steps.js";

const NOT_SOURCE = /^(\..*|node_modules|dist|tests|standIns|ios|android)$/;

const sourcesIn = folder =>
	readdirSync(path.join(ROOT, folder), { withFileTypes: true })
		.filter(({ name }) => !NOT_SOURCE.test(name))
		.flatMap(entry => {
			const source = `${folder}/${entry.name}`;
			return entry.isDirectory() ? sourcesIn(source) : [source];
		});

const sources = [
	"package-lock.json",
	"scripts/buildApp.js",
	...sourcesIn("core"),
	...sourcesIn("frontend"),
];

await whenStale({ stamp: "frontend/dist/.built-from", sources }, async () => {
	console.log("Building the app. This takes about a minute…");
	expoExport("--platform web --output-dir dist");

	// The whole build is cached, so that a reload or a late chunk works with no signal.
	const build = path.join(ROOT, "frontend/dist");
	await generateSW({
		globDirectory: build,
		globPatterns: ["**/*.{html,js,ttf,png,svg}"],
		maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
		dontCacheBustURLsMatching: /[.-][\da-f]{32}\./,
		navigateFallback: "index.html",
		swDest: path.join(build, "service-worker.js"),
		importScripts: ["notification-taps.js"],
		inlineWorkboxRuntime: true,
		sourcemap: false,
		clientsClaim: true,
		skipWaiting: true,
	});
});
