import { once } from "node:events";
import http from "node:http";
import { createApp } from "./app.js";
import { loadSecret } from "./config/secret.js";
import { StartupError } from "./config/settings.js";
import { openDatabase } from "./database/open.js";
import { seedSampleCompany } from "./demo/sampleCompany.js";
import { createLog } from "./services/log.js";
import { createMailer } from "./services/mail.js";
import { createRealtime } from "./sockets/realtime.js";

async function listen(httpServer, { port, host }) {
	try {
		await once(httpServer.listen(port, host), "listening");
	} catch (error) {
		if (error.code !== "EADDRINUSE") throw error;
		throw new StartupError(`Port ${port} is in use. Stop what is using it, or set PORT.`);
	}
	return httpServer.address().port;
}

/** Migrates and serves. `print` takes what is meant for the person at the console. */
export async function startServer(settings, { print = console.log, log = createLog() } = {}) {
	const secret = await loadSecret(settings.dataDir);
	const database = await openDatabase(settings, log);
	const server = {
		settings,
		database,
		secret,
		log,
		mailer: createMailer(settings, { print, log }),
	};
	const httpServer = http.createServer(createApp(server));
	// Longer than a client's idle time, so that a reused connection is not closed under a request.
	httpServer.keepAliveTimeout = 65_000;
	server.realtime = createRealtime(httpServer, server);

	server.close = async () => {
		const stragglers = setTimeout(() => httpServer.closeAllConnections(), 2000);
		await server.realtime.close();
		clearTimeout(stragglers);
		await database.close();
	};

	try {
		if (settings.demo) await seedSampleCompany(server);
		server.settings = { ...settings, port: await listen(httpServer, settings) };
	} catch (error) {
		await server.close();
		throw error;
	}
	server.url = `http://127.0.0.1:${server.settings.port}`;
	return server;
}
