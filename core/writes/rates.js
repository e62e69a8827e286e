import { z } from "zod";
import { MANAGERS } from "../company/roles.js";
import { unitPrice } from "../invoices/lines.js";
import { lookUp } from "../records/collections.js";
import { mustExist } from "../refusals.js";
import { looseText, reference, requiredText } from "../values/schemas.js";
import { act, creation, editedValues, optionalEach } from "./inputs.js";
import { changeTo } from "./perform.js";

const details = {
	description: requiredText("what the charge is for", 500),
	unitPrice,
	code: looseText("the code", 40).optional(),
	prefill: z.boolean().optional(),
	active: z.boolean().optional(),
};

export const addRate = {
	route: "POST /rates",
	roles: MANAGERS,
	creates: "rates",
	schema: creation(details),
	describe: ({ description }) => `Add rate: ${description}`,
	decide: (input, { at }) =>
		changeTo("rates", {
			id: input.id,
			code: "",
			prefill: true,
			active: true,
			createdAt: at,
			formerTerms: [],
			...editedValues(input, details),
		}),
};

export const editRate = {
	route: "PATCH /rates/:rateId",
	roles: MANAGERS,
	schema: act({ rateId: reference("rate"), ...optionalEach(details) }),
	describe: ({ rateId }, records) => `Change rate: ${records.rates[rateId].description}`,
	decide(input, { records }) {
		const rate = mustExist(lookUp(records.rates, input.rateId), "rate");
		const edited = { ...rate, ...editedValues(input, details) };
		if (edited.description !== rate.description || edited.unitPrice !== rate.unitPrice) {
			// A phone that is offline still bills at the terms that it last heard.
			const former = { description: rate.description, unitPrice: rate.unitPrice };
			edited.formerTerms = [...rate.formerTerms, former];
		}
		return changeTo("rates", edited);
	},
};
