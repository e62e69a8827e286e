const graded = severity => label => ({ label, severity });

/** A pass-or-fail item with its `major` and `minor` defects. */
export const item = (key, label, { major = [], minor = [], ...settings }) => ({
	key,
	label,
	type: "passfail",
	required: true,
	defects: [...major.map(graded("major")), ...minor.map(graded("minor"))],
	...settings,
});

/** A part that only some trucks have. With no minor defect, a fail that has only a note is major too. */
export const ifFitted = (key, label, settings) =>
	item(key, label, { ...(!settings.minor && { critical: true }), ...settings });

/** A part that every truck has, so that it cannot be passed over as N/A. */
export const part = (key, label, settings) => ifFitted(key, label, { allowNa: false, ...settings });
