import { z } from "zod";
import { LIMITS } from "../../limits.js";
import { looseText } from "../../values/schemas.js";
import { photoList, withPhotoAt } from "./photo.js";
import { unnamedOrRepeated } from "./settingChecks.js";

export const RESULT_LABELS = { pass: "Pass", fail: "Fail", na: "N/A" };

const CHOOSE = "Choose pass or fail.";
const defectLabel = looseText("the defect", 1000);

const resultsOf = ({ allowNa }) =>
	Object.keys(RESULT_LABELS).filter(result => result !== "na" || allowNa !== false);

export const passFail = {
	name: "Pass or fail",
	settings: {
		critical: z.boolean().optional(),
		allowNa: z.boolean().optional(),
		defects: z
			.array(z.object({ label: defectLabel, severity: z.enum(["minor", "major"]) }))
			.max(LIMITS.optionsPerField)
			.optional(),
	},
	answer: z.object(
		{
			result: z.enum(Object.keys(RESULT_LABELS), CHOOSE),
			defects: z.array(defectLabel).max(LIMITS.optionsPerField).optional(),
			note: looseText("the note", 5000).optional(),
			photos: photoList.optional(),
		},
		CHOOSE,
	),
	missing: CHOOSE,
	problem({ result, defects = [], note }, field) {
		if (!resultsOf(field).includes(result)) return CHOOSE;
		const unlisted = defects.find(label => !field.defects?.some(known => known.label === label));
		if (unlisted !== undefined) return `“${unlisted}” is not one of this item's defects.`;
		if (result !== "fail") return defects.length > 0 && "Only a failed item can have defects.";
		if (defects.length > 0 || note) return false;
		return field.defects?.length ? "Choose a defect or write a note." : "Say what is wrong.";
	},
	settingProblem: ({ defects }) =>
		unnamedOrRepeated(
			defects?.map(({ label }) => label),
			"defect",
		),
	operators: { is: "is", is_not: "is not" },
	values: field => resultsOf(field).map(value => ({ value, label: RESULT_LABELS[value] })),
	comparable: answer => answer.result,
	files: answer => answer.photos ?? [],
	withPhoto: (answer, url, { index }) => ({
		...answer,
		photos: withPhotoAt(answer?.photos, url, index),
	}),
	shown: ({ result, defects = [], note, photos }) => ({
		text: RESULT_LABELS[result],
		tone: { pass: "good", fail: "bad" }[result],
		notes: note ? [...defects, note] : defects,
		photos: photos?.map(url => ({ url })),
	}),
};
