import { Refusal } from "@towing/core/refusals";
import { DAY, MINUTE } from "@towing/core/values/time";
import { rateLimit } from "express-rate-limit";

const limiter = options =>
	rateLimit({
		windowMs: 15 * MINUTE,
		legacyHeaders: false,
		standardHeaders: true,
		validate: { creationStack: false },
		handler: (_request, _response, next) => next(new Refusal("too_often")),
		...options,
	});

/** Generous, because a whole office shares one address. */
export const limitByAddress = () => limiter({ limit: 1000 });

const byMailbox = { keyGenerator: (_request, response) => response.locals.input.email };

/** Each code allows five guesses, so these also bound guessing, from any number of addresses. */
export const limitCodesByMailbox = () => [
	limiter({ ...byMailbox, limit: 10 }),
	limiter({ ...byMailbox, limit: 30, windowMs: DAY }),
];
