import { z } from "zod";
import { LIMITS } from "../../limits.js";
import { looseText } from "../../values/schemas.js";
import { photoList, withPhotoAt } from "./photo.js";
import { unnamedOrRepeated } from "./settingChecks.js";

export const RESULT_LABELS = { pass: "Pass", fail: "Fail", na: "N/A" };

const CHOOSE = "Choose pass or fail.";
const defectLabel = looseText("the defect", 1000);

/** `failOnly` and `needsNote` are not a template's settings: a defect report adds them to its item. */
export function resultsOf({ allowNa, failOnly }) {
	if (failOnly) return ["fail"];
	return Object.keys(RESULT_LABELS).filter(result => result !== "na" || allowNa !== false);
}

function problemOfFail({ defects = [], note, photos = [] }, field) {
	if (!note && (field.needsNote || !field.defects?.length)) return "Say what is wrong.";
	if (!note && defects.length === 0) return "Choose a defect or write a note.";
	return field.photoOnFail && photos.length === 0 && "Add a photo of the defect.";
}

export const passFail = {
	name: "Pass or fail",
	settings: {
		critical: z.boolean().optional(),
		allowNa: z.boolean().optional(),
		photoOnFail: z.boolean().optional(),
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
	problem(answer, field) {
		const { result, defects = [] } = answer;
		if (!resultsOf(field).includes(result)) return CHOOSE;
		const unlisted = defects.find(label => !field.defects?.some(known => known.label === label));
		if (unlisted !== undefined) return `“${unlisted}” is not one of this item's defects.`;
		if (result !== "fail") return defects.length > 0 && "Only a failed item can have defects.";
		return problemOfFail(answer, field);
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
