import assert from "node:assert/strict";
import { Refusal } from "../../refusals.js";

/** The refusal that `work` throws. Anything else fails the test. */
export function refusalOf(work) {
	try {
		work();
	} catch (error) {
		if (error instanceof Refusal) return error;
		throw error;
	}
	assert.fail("It was not refused.");
}

export const assertRefused = (work, code) => assert.equal(refusalOf(work).code, code);

export const badFieldsOf = work => refusalOf(work).details.fields;
