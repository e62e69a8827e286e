import { EVERYONE } from "@towing/core/company/roles";
import { setupSchema } from "@towing/core/company/settings";
import { codeEntrySchema, codeRequestSchema } from "@towing/core/company/signIn";
import { answerWith } from "../controllers/json.js";
import { limitByAddress, limitCodesByMailbox } from "../middleware/rateLimits.js";
import { setUpCompany } from "../services/setup.js";
import { enterCode, sendCode } from "../services/signInCodes.js";
import { ANYONE, NO_INPUT, read } from "./entries.js";

export const signInRoutes = [
	read("/health", ANYONE, {}, (_, { settings }) => ({ status: "ok", demo: settings.demo })),
	{
		route: "POST /setup",
		roles: ANYONE,
		schema: setupSchema,
		limits: [limitByAddress],
		controller: answerWith(setUpCompany, 201),
	},
	{
		route: "POST /auth/code",
		roles: ANYONE,
		schema: codeRequestSchema,
		limits: [limitByAddress, limitCodesByMailbox],
		controller: answerWith(sendCode),
	},
	{
		route: "POST /auth/verify",
		roles: ANYONE,
		schema: codeEntrySchema,
		limits: [limitByAddress],
		controller: answerWith(enterCode),
	},
	{
		route: "POST /auth/sign-out",
		roles: EVERYONE,
		schema: NO_INPUT,
		controller: answerWith((_, caller) => caller.signOut()),
	},
];
