export const KEYS_FORM = {
	kind: "custom",
	title: "Sample key receipt",
	fields: [{ key: "agreed", label: "Keys taken", type: "checkbox" }],
};

export const step = (key, status, ...requiredTemplateIds) => ({
	...{ key, label: key, button: key },
	...{ status, requiredTemplateIds },
});

/** A whole workflow that has these steps between arriving and completing. */
export const stepsAround = (...middle) => [
	...["new", "assigned", "en_route", "on_scene"].map(status => step(status, status)),
	...middle,
	step("completed", "completed"),
];
