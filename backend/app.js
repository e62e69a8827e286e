import { SERVER_TIME_HEADER } from "@towing/core/records/protocol";
import compression from "compression";
import express from "express";
import helmet from "helmet";
import { demoRoutes } from "./demo/routes.js";
import { answerFailures, unknownRoute } from "./middleware/failures.js";
import { webApp } from "./middleware/webApp.js";
import { ROUTES, apiRouter } from "./routes/index.js";

const CONTENT_POLICY = {
	// The signature pad is a page with an inline script, and its sandboxed frame inherits this policy.
	scriptSrc: ["'self'", "'unsafe-inline'"],
	styleSrc: ["'self'", "'unsafe-inline'"],
	fontSrc: ["'self'"],
	imgSrc: ["'self'", "data:", "blob:"],
	connectSrc: ["'self'", "data:", "blob:"],
	upgradeInsecureRequests: null,
};

function markAsApiReply(_request, response, next) {
	response.setHeader(SERVER_TIME_HEADER, new Date().toISOString());
	response.setHeader("Cache-Control", "no-store");
	next();
}

export function createApp(server) {
	return express()
		.disable("etag")
		.set("trust proxy", "loopback")
		.use(helmet({ contentSecurityPolicy: { directives: CONTENT_POLICY } }))
		.use(compression())
		.use("/app", webApp())
		.use(markAsApiReply)
		.use(apiRouter(server, server.settings.demo ? [...ROUTES, ...demoRoutes] : ROUTES))
		.get("/", (_request, response) => response.redirect("/app/"))
		.use(unknownRoute)
		.use(answerFailures(server.log));
}
