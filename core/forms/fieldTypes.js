import { z } from "zod";
import { LIMITS } from "../limits.js";
import { fileUrl } from "../records/files.js";
import { SIGNATURE_REQUIRED, filesInSignature, signatureSchema } from "../signatures/ink.js";
import { day, looseText } from "../values/schemas.js";
import { formatDay } from "../values/time.js";
import { readTypedNumber } from "../values/typedNumbers.js";

export const RESULT_LABELS = { pass: "Pass", fail: "Fail", na: "N/A" };

const photoList = z.array(fileUrl).max(LIMITS.photosPerField);
const photoCount = z.int().min(0).max(LIMITS.photosPerField).optional();
const wordingText = looseText("the wording", 20_000).optional();

const invertedRange = ({ min, max }) => min > max && "Its minimum is above its maximum.";

/**
 * Everything that differs between types of field.
 *   settings       what a template may add to the field
 *   answer         the answer's schema; a type without one only shows words
 *   isBlank        whether a given answer counts as none
 *   missing        what to say when a required field has none
 *   problem        what is wrong with a well-formed answer
 *   settingProblem why nobody could fill the field
 *   fromTyped      turns what was typed into `{ value }` or `{ problem }`
 *   comparable     the value that conditions read
 *   files          the URLs in an answer
 *   shown          the answer in a document: `{ text?, tone?, notes?, photos?, signature? }`
 *   blankText      what a document shows for no answer
 */
export const FIELD_TYPES = {
	section: { settings: { text: wordingText } },
	wording: { settings: { text: wordingText } },

	text: {
		answer: looseText("the answer", 5000),
		isBlank: answer => typeof answer === "string" && answer.trim() === "",
		missing: "Fill this in.",
		shown: text => ({ text }),
	},

	number: {
		settings: {
			min: z.number().optional(),
			max: z.number().optional(),
			unit: looseText("the unit", 20).optional(),
		},
		answer: z.number({ error: "Enter a number." }),
		missing: "Enter a number.",
		problem: (value, { min, max }) =>
			(value < min && `Enter ${min} or more.`) || (value > max && `Enter ${max} or less.`),
		settingProblem: invertedRange,
		fromTyped: (typed, { max }) => readTypedNumber(typed, { max }),
		shown: (value, { unit }) => ({ text: unit ? `${value} ${unit}` : String(value) }),
	},

	checkbox: {
		answer: z.boolean({ error: "Tick this or leave it empty." }),
		missing: "Tick this to go on.",
		problem: (ticked, { required }) => required && !ticked && "Tick this to go on.",
		shown: ticked => ({ text: ticked ? "Yes" : "No" }),
		blankText: "No",
	},

	passfail: {
		settings: {
			critical: z.boolean().optional(),
			allowNa: z.boolean().optional(),
			defects: z
				.array(
					z.object({ label: looseText("the defect", 1000), severity: z.enum(["minor", "major"]) }),
				)
				.max(100)
				.optional(),
		},
		answer: z.object(
			{
				result: z.enum(Object.keys(RESULT_LABELS), "Choose pass or fail."),
				defects: z.array(looseText("the defect", 1000)).max(100).optional(),
				note: looseText("the note", 5000).optional(),
				photos: photoList.optional(),
			},
			"Choose pass or fail.",
		),
		missing: "Choose pass or fail.",
		problem({ result, defects = [], note }, field) {
			if (result === "na" && field.allowNa === false) return "Choose pass or fail.";
			const unlisted = defects.find(label => !field.defects?.some(known => known.label === label));
			if (unlisted !== undefined) return `“${unlisted}” is not one of this item's defects.`;
			if (result !== "fail") return defects.length > 0 && "Only a failed item can have defects.";
			if (defects.length > 0 || note) return false;
			return field.defects?.length ? "Choose a defect or write a note." : "Say what is wrong.";
		},
		settingProblem({ defects = [] }) {
			const labels = new Set(defects.map(({ label }) => label));
			return (labels.has("") || labels.size < defects.length) && "Each defect needs its own name.";
		},
		comparable: answer => answer.result,
		files: answer => answer.photos ?? [],
		shown: ({ result, defects = [], note, photos }) => ({
			text: RESULT_LABELS[result],
			tone: { pass: "good", fail: "bad" }[result],
			notes: note ? [...defects, note] : defects,
			photos,
		}),
	},

	photo: {
		settings: { min: photoCount, max: photoCount },
		answer: photoList,
		isBlank: answer => Array.isArray(answer) && answer.length === 0,
		missing: "Add a photo.",
		problem: ({ length }, { min, max }) =>
			(length < min && `Add at least ${min} photos.`) || (length > max && `Keep ${max} at most.`),
		settingProblem: field => invertedRange(field) || (field.max === 0 && "It allows no photos."),
		files: photos => photos,
		shown: photos => ({ photos }),
	},

	signature: {
		settings: { signer: looseText("the signer").optional() },
		answer: signatureSchema,
		isBlank: answer => answer.strokes?.length === 0 && !answer.signerName,
		missing: SIGNATURE_REQUIRED,
		files: filesInSignature,
		shown: signature => ({ signature }),
	},

	date: {
		answer: day,
		isBlank: answer => answer === "",
		missing: "Choose a date.",
		shown: value => ({ text: formatDay(value) }),
	},
};

export const takesAnswer = field => Boolean(FIELD_TYPES[field.type].answer);

export const isAnswered = (field, answer) =>
	answer !== undefined && answer !== null && !FIELD_TYPES[field.type].isBlank?.(answer);
