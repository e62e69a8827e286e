import { loadSecret } from "./config/secret.js";
import { demoSettings, publicUrlOf } from "./config/settings.js";
import { hasCompany, newSetupLink } from "./services/setup.js";

async function serve(settings) {
	console.log(`Opening ${settings.databaseUrl ? "the database" : settings.dataDir}…`);
	const { startServer } = await import("./server.js");
	const server = await startServer(settings);
	let stopping;
	for (const signal of ["SIGINT", "SIGTERM"]) {
		process.on(signal, () => (stopping ??= server.close().then(() => process.exit(0))));
	}

	console.log(`Ready at ${publicUrlOf(server.settings)}/app/`);
	if (settings.demo) console.log("This is the demo. Choose a role on the sign-in screen.");
	if (settings.host !== "127.0.0.1") {
		console.log("Open to the local network without encryption. Use this for development only.");
	}
	if (!(await hasCompany(server))) console.log(`Set up your company at ${newSetupLink(server)}`);
}

export const COMMANDS = {
	start: { help: "Migrate, then serve the API and the app", run: serve },
	demo: {
		help: "The same with a sample company, in a data folder of its own",
		run: settings => serve(demoSettings(settings)),
	},
	"setup-link": {
		help: "Print a one-time link that creates a company",
		async run(settings) {
			console.log(newSetupLink({ settings, secret: await loadSecret(settings.dataDir) }));
		},
	},
};
