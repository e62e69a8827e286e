import { z } from "zod";
import { LIMITS } from "../../limits.js";
import { looseText } from "../../values/schemas.js";
import { unnamedOrRepeated } from "./settingChecks.js";

const picked = looseText("the choice");

function unlisted(chosen, { options = [] }) {
	const stray = chosen.find(option => !options.includes(option));
	return stray !== undefined && `“${stray}” is not one of the options.`;
}

export const optionList = z.array(looseText("the option")).max(LIMITS.optionsPerField).optional();

const fromOptions = {
	settings: { options: optionList },
	settingProblem: ({ options = [] }) =>
		options.length === 0 ? "It needs at least one option." : unnamedOrRepeated(options, "option"),
	values: ({ options = [] }) => options.map(value => ({ value, label: value })),
};

export const choice = {
	...fromOptions,
	name: "Choose one",
	answer: picked,
	isBlank: answer => answer === "",
	missing: "Choose one.",
	problem: (option, field) => unlisted([option], field),
	operators: { is: "is", is_not: "is not" },
	shown: text => ({ text }),
};

export const multiChoice = {
	...fromOptions,
	name: "Choose several",
	answer: z
		.array(picked, "Give a list of the chosen options.")
		.max(LIMITS.optionsPerField)
		.transform(chosen => [...new Set(chosen)]),
	isBlank: answer => Array.isArray(answer) && answer.length === 0,
	missing: "Choose at least one.",
	problem: unlisted,
	operators: { includes: "includes" },
	shown: (chosen, { options }) => ({ notes: options.filter(option => chosen.includes(option)) }),
};
