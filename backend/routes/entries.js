import { reference } from "@towing/core/values/schemas";
import { WRITES } from "@towing/core/writes/catalogue";
import { z } from "zod";
import { answerPage, answerWith, answerWrite } from "../controllers/json.js";

/** The `roles` of a route that needs no sign-in. */
export const ANYONE = Symbol("anyone");

export const NO_INPUT = z.object({});

/** A write's path, roles and schema are in `core`, where the app reads them too. */
export function write(name) {
	const { route, roles, schema, handsOverEvidence, creates } = WRITES[name];
	const status = creates && !route.includes(":") ? 201 : 200;
	return { route, roles, schema, handsOverEvidence, controller: answerWrite(name, status) };
}

// "?runDate=" means the same as leaving it out.
const withoutBlanks = input =>
	Object.fromEntries(Object.entries(input).filter(([, value]) => value !== ""));

/** `input` is the shape of the query and the path, or a schema where its members depend on each other. */
export const read = (path, roles, input, service) => ({
	route: `GET ${path}`,
	roles,
	schema: z.preprocess(withoutBlanks, input instanceof z.ZodType ? input : z.object(input)),
	controller: answerWith(service),
});

export const list = (path, roles, filters, service) => ({
	...read(path, roles, { ...filters, cursor: reference("cursor").optional() }, service),
	controller: answerPage(service),
});
