import { z } from "zod";
import { fileUrl } from "../records/files.js";

const words = z.string();
const anyObject = z.object({});

/** What each type's control can hold. Looser than an answer, since a draft's may be half made. */
const SHAPES = {
	text: words,
	number: words,
	choice: words,
	multichoice: z.array(words),
	checkbox: z.boolean(),
	date: words.regex(/^\d{4}-\d\d-\d\d$/),
	time: words.regex(/^\d\d:\d\d$/),
	photo: z.array(fileUrl.nullable()),
	damage: z.array(anyObject),
	passfail: anyObject.extend({ strokes: z.never().optional() }),
	signature: anyObject.extend({ result: z.never().optional() }),
};

/** Whether a draft's answer could have come from this field, and not from one of another type. */
export const fitsField = ({ type }, answer) => Boolean(SHAPES[type]?.safeParse(answer).success);
