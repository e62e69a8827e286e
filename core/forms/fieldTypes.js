import { z } from "zod";
import { truckTypeList } from "../inspections/checklist.js";
import { SIGNATURE_REQUIRED, filesInSignature, signatureSchema } from "../signatures/ink.js";
import { clockTime, day, looseText } from "../values/schemas.js";
import { formatDay } from "../values/time.js";
import { readTypedNumber } from "../values/typedNumbers.js";
import { choice, multiChoice } from "./types/choices.js";
import { damage } from "./types/damage.js";
import { passFail } from "./types/passFail.js";
import { photo } from "./types/photo.js";
import { invertedRange } from "./types/settingChecks.js";

const wordingText = looseText("the wording", 20_000).optional();

const EQUALITY = { is: "is", is_not: "is not" };
const IN_TIME = { ...EQUALITY, above: "is after", below: "is before" };

/**
 * Everything that differs between types of field.
 *   name           what a manager calls it
 *   settings       what a template may add to the field
 *   answer         the answer's schema; a type without one only shows words
 *   isBlank        whether a given answer counts as none
 *   missing        what to say when a required field has none
 *   problem        what is wrong with a well-formed answer
 *   settingProblem why nobody could fill the field
 *   fromTyped      turns what was typed into `{ value }` or `{ problem }`
 *   untouched      what a control that nobody has touched says, to a condition that compares it
 *   operators      the comparisons that a condition can make, in words
 *   values         the `{ value, label }`s to compare with, where they can be listed
 *   comparable     the value that conditions read
 *   files          the URLs in an answer
 *   withPhoto      the answer with a new photo at `{ index?, mark? }`
 *   shown          the answer on paper: `{ text?, tone?, notes?, photos?, marks?, signature? }`
 *   blankText      what a document shows for no answer
 */
export const FIELD_TYPES = {
	section: {
		name: "Section",
		settings: { text: wordingText, truckTypes: truckTypeList.optional() },
	},
	wording: { name: "Wording", settings: { text: wordingText } },

	passfail: passFail,

	text: {
		name: "Text",
		answer: looseText("the answer", 5000),
		isBlank: answer => typeof answer === "string" && answer.trim() === "",
		missing: "Fill this in.",
		operators: { ...EQUALITY, includes: "contains" },
		shown: text => ({ text }),
	},

	number: {
		name: "Number",
		settings: {
			min: z.number("Its lowest answer must be a number.").optional(),
			max: z.number("Its highest answer must be a number.").optional(),
			unit: looseText("the unit", 20).optional(),
		},
		answer: z.number({ error: "Enter a number." }),
		missing: "Enter a number.",
		problem: (value, { min, max }) =>
			(value < min && `Enter ${min} or more.`) || (value > max && `Enter ${max} or less.`),
		settingProblem: invertedRange,
		fromTyped: (typed, { max }) => readTypedNumber(typed, { max }),
		operators: { ...EQUALITY, above: "is above", below: "is below" },
		shown: (value, { unit }) => ({ text: unit ? `${value} ${unit}` : String(value) }),
	},

	checkbox: {
		name: "Tick box",
		answer: z.boolean({ error: "Tick this or leave it empty." }),
		missing: "Tick this to go on.",
		problem: (ticked, { required }) => required && !ticked && "Tick this to go on.",
		untouched: false,
		operators: EQUALITY,
		values: () => [
			{ value: true, label: "ticked" },
			{ value: false, label: "not ticked" },
		],
		shown: ticked => ({ text: ticked ? "Yes" : "No" }),
		blankText: "No",
	},

	choice,
	multichoice: multiChoice,
	photo,
	damage,

	date: {
		name: "Date",
		answer: day,
		isBlank: answer => answer === "",
		missing: "Choose a date.",
		operators: IN_TIME,
		shown: value => ({ text: formatDay(value) }),
	},

	time: {
		name: "Time",
		answer: clockTime,
		isBlank: answer => answer === "",
		missing: "Choose a time.",
		operators: IN_TIME,
		shown: text => ({ text }),
	},

	signature: {
		name: "Signature",
		settings: { signer: looseText("the signer").optional() },
		answer: signatureSchema,
		isBlank: answer => answer.strokes?.length === 0 && !answer.signerName,
		missing: SIGNATURE_REQUIRED,
		files: filesInSignature,
		shown: signature => ({ signature }),
	},
};

export const takesAnswer = field => Boolean(FIELD_TYPES[field.type].answer);

export const isAnswered = (field, answer) =>
	answer !== undefined && answer !== null && !FIELD_TYPES[field.type].isBlank?.(answer);

/** What to call a field in a list or a message, even one that has no label. */
export const nameOfField = ({ label, type }) => label?.trim() || FIELD_TYPES[type].name;
