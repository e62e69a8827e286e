import { z } from "zod";
import { LIMITS } from "../../limits.js";
import { looseText, numberBetween, requiredText } from "../../values/schemas.js";
import { photoList, withPhotoAt } from "./photo.js";

export const DAMAGE_LABELS = {
	scratch: "Scratch",
	dent: "Dent",
	crack: "Crack",
	missing: "Missing part",
};

/** `view` names an outline. `x` and `y` are fractions of its width and height, from the top left. */
export const damageMark = z.object({
	view: requiredText("the mark's view", 40),
	x: numberBetween("the mark's x", 0, 1),
	y: numberBetween("the mark's y", 0, 1),
	kind: z.enum(Object.keys(DAMAGE_LABELS), "A mark is a scratch, dent, crack or missing."),
	note: looseText("the note", 500).optional(),
});

/** An empty list is an answer: the driver looked, and saw no damage. */
export const damage = {
	name: "Damage diagram",
	answer: z
		.array(damageMark.extend({ photos: photoList.optional() }), "Give a list of marks.")
		.max(LIMITS.damageMarks, `Keep ${LIMITS.damageMarks} marks at most.`),
	missing: "Mark the damage, or say that there is none.",
	files: marks => marks.flatMap(({ photos = [] }) => photos),
	withPhoto: (marks, url, { mark, index }) =>
		marks.map((each, at) =>
			at === mark ? { ...each, photos: withPhotoAt(each.photos, url, index) } : each,
		),
	shown: marks => ({ marks }),
};

export const problemOfNote = note => damageMark.shape.note.safeParse(note).error?.issues[0].message;

// A note that is too long is the answer's problem, and no reason to hide its mark.
const draftMarks = z.array(damageMark.omit({ note: true }));

/** A preview can hold the answer of a field that had another type. That is no marks. */
export const marksInDraft = answer => (draftMarks.safeParse(answer).success ? answer : []);

/** The marks in a form's answers, as later forms on the job show them. */
export const marksIn = ({ fields, answers }) =>
	fields
		.filter(({ type, key }) => type === "damage" && Object.hasOwn(answers, key))
		.flatMap(({ key }) => answers[key].map(({ photos: _kept, ...mark }) => mark));
