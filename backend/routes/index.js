import { mustBeAllowed } from "@towing/core/company/roles";
import { parseOrRefuse } from "@towing/core/values/schemas";
import { isoTime } from "@towing/core/values/time";
import { Router } from "express";
import { jsonBody } from "../middleware/bodies.js";
import { bearerToken, identify } from "../services/signIns.js";
import { companyRoutes } from "./company.js";
import { documentRoutes } from "./documents.js";
import { ANYONE } from "./entries.js";
import { fleetRoutes } from "./fleet.js";
import { formRoutes } from "./forms.js";
import { historyRoutes } from "./history.js";
import { jobRoutes } from "./jobs.js";
import { signInRoutes } from "./signIn.js";

export const ROUTES = [
	...jobRoutes,
	...companyRoutes,
	...formRoutes,
	...fleetRoutes,
	...historyRoutes,
	...documentRoutes,
	...signInRoutes,
];

const admit = (server, entry) => async (request, response, next) => {
	if (entry.roles === ANYONE) {
		response.locals.caller = { server, settings: server.settings, now: isoTime(Date.now()) };
	} else {
		response.locals.caller = await identify(server, bearerToken(request.headers));
		mustBeAllowed(response.locals.caller.actor, entry);
	}
	next();
};

const parseInput = schema => (request, response, next) => {
	const given = request.method === "GET" ? request.query : request.body;
	response.locals.input = parseOrRefuse(schema, { ...given, ...request.params });
	next();
};

/** Every route passes the same gates in the same order, and none can be mounted without them. */
export function apiRouter(server, routes) {
	const router = Router();
	for (const entry of routes) {
		const { route, roles, schema, body = jsonBody, limits = [], controller } = entry;
		if (!roles || !schema) throw new Error(`${route} must state its roles and its schema.`);
		const [method, path] = route.split(" ");
		router[method.toLowerCase()](
			path,
			admit(server, entry),
			method === "GET" ? [] : body,
			parseInput(schema),
			limits.map(create => create()),
			controller,
		);
	}
	return router;
}
