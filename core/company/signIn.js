import { z } from "zod";
import { email, reference, requiredText } from "../values/schemas.js";
import { DAY, MINUTE } from "../values/time.js";

export const CODE_DIGITS = 6;
export const CODE_LIFETIME = 10 * MINUTE;
export const CODE_TRIES = 5;
export const SIGN_IN_LIFETIME = 90 * DAY;
export const SETUP_LINK_LIFETIME = 7 * DAY;
/** How long a deactivated member's phone may still hand over its evidence. */
export const HANDOVER_PERIOD = 30 * DAY;

export const codeRequestSchema = z.object({ email });

export const codeEntrySchema = z.object({
	email,
	code: requiredText("the code", 40).transform(code => code.replace(/[\s-]/g, "")),
	companyId: reference("company").optional(),
});
