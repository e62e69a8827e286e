import { z } from "zod";
import { looseText, requiredText } from "../values/schemas.js";

/** Who may stand in for the owner on a consent. The closing signature is then the driver's. */
export const AUTHORITY_LABELS = {
	police: "Police order",
	property: "Private property",
	remote: "Remote authorization",
	paper: "Paper form",
};

export const authorityKind = z.enum(Object.keys(AUTHORITY_LABELS));

export const authoritySchema = z
	.object({
		kind: authorityKind,
		name: requiredText("who authorized the tow"),
		reference: requiredText("the authority's reference"),
	})
	.catchall(looseText("the authority's details", 1000));
