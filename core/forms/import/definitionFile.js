import { definitionOf } from "../templateChecks.js";

/** A form as the text of a file that another company, or this one, can import. */
export const definitionAsJson = form => `${JSON.stringify(definitionOf(form), null, "\t")}\n`;
