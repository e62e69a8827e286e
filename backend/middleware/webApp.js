import { existsSync } from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";
import express from "express";

const BUILD = fileURLToPath(new URL("../../frontend/dist", import.meta.url));
const FINGERPRINTED = /[.-][\da-f]{32}\./;

/** The browser build. Every screen's URL gets the same page. */
export function webApp() {
	const setHeaders = (response, file) =>
		response.set(
			"Cache-Control",
			FINGERPRINTED.test(path.basename(file)) ? "public, max-age=31536000, immutable" : "no-cache",
		);
	return express
		.Router()
		.use(express.static(BUILD, { setHeaders }))
		.get("/{*screen}", (request, response, next) => {
			if (path.extname(request.path) && !request.accepts().includes("text/html")) return next();
			if (existsSync(path.join(BUILD, "index.html"))) {
				return response.set("Cache-Control", "no-cache").sendFile("index.html", { root: BUILD });
			}
			response.status(503).type("text").send("The app has not been built. Run: npm start");
		});
}
