/** A maker of one type of field: `(key, label, settings)`. */
const fieldOf = type => (key, label, settings) => ({ key, label, type, ...settings });

export const section = fieldOf("section");
export const text = fieldOf("text");
export const number = fieldOf("number");
export const tick = fieldOf("checkbox");
export const photo = fieldOf("photo");
export const diagram = fieldOf("damage");
export const chooseOne = fieldOf("choice");
export const chooseSeveral = fieldOf("multichoice");

export const wording = (key, paragraphs, settings) =>
	fieldOf("wording")(key, "", { text: paragraphs.join("\n\n"), ...settings });

/** The settings of a field that shows only after a certain answer. */
export const when = (field, value, op = "is") => ({ showIf: { field, op, value } });

export const requiredWhen = (...test) => ({ required: true, ...when(...test) });

export const fourCorners = label =>
	photo("corners", label, {
		required: true,
		help: "Stand back, so that each photo shows two whole sides.",
		slots: ["Front left", "Front right", "Rear right", "Rear left"],
	});

export const agreement = tick("agreed", "I have read this and agree", { required: true });
