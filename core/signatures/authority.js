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

const detailName = requiredText("the detail's name", 100);

export const authoritySchema = z
	.object({
		kind: authorityKind,
		name: requiredText("who authorized the tow"),
		reference: requiredText("the authority's reference"),
	})
	.catchall(looseText("the authority's details", 1000))
	.refine(
		authority => Object.keys(authority).every(name => detailName.safeParse(name).success),
		"Each of the authority's details needs a short, readable name.",
	);
