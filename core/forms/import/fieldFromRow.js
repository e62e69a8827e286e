import { LIMITS } from "../../limits.js";
import { readTypedNumber } from "../../values/typedNumbers.js";
import { FIELD_TYPES } from "../fieldTypes.js";
import { withMergeNames } from "../mergeFields.js";
import { oneLine, quoted, sameWords } from "./cells.js";
import { flagIn, severityNamed, typeNamed } from "./vocabulary.js";

const OWN_OPTIONS = { yesNo: "Yes|No", yesNoNa: "Yes|No|N/A" };
// The first that a cell has divides it. Where they can, they leave "1,000", "N/A" and "1/2" whole.
const DIVIDERS = [/[|\n]/, /;/, /,(?!\d{3}\b)/, /,/, / \/ /, /(?!\/\d|\/a\b)\//i];
const DEFECT_DIVIDERS = DIVIDERS.slice(0, 2);
const NUMBER_AND_UNIT = /^([-\d.,'’ ]*\d) ?([\p{L}%°"][^\d]*)$/u;
const NOTHING = /^([-–—]|n\/?a|none)$/i;

const said = text => (text && !NOTHING.test(text) ? text : undefined);

function partsOf(text, dividers) {
	const divider = dividers.find(each => each.test(text));
	return (divider ? text.split(divider) : [text]).map(part => part.trim()).filter(Boolean);
}

/** The defects on one row, as `{ label, severity }`. */
export function defectsIn({ defect, defects, severity: given, place }, checklist) {
	const labels = said(defects) ? partsOf(defects, DEFECT_DIVIDERS) : [];
	if (said(defect)) labels.push(defect);
	// A doubt is settled on the safe side.
	const severity = said(given) ? (severityNamed(given) ?? "major") : "minor";
	if (said(given) && !severityNamed(given)) {
		checklist.note(
			`${place}: the severity ${quoted(given)} is not minor or major. It is now major.`,
		);
	}
	return labels.map(label => ({ label: oneLine(label), severity }));
}

/** Each defect once, at its worst. */
function distinctDefects(listed) {
	const byLabel = new Map();
	for (const { label, severity } of listed) {
		const known = byLabel.get(label.toLowerCase());
		if (!known) byLabel.set(label.toLowerCase(), { label, severity });
		else if (severity === "major") known.severity = severity;
	}
	return [...byLabel.values()];
}

function typeOf({ type, options, min, max, unit }, note) {
	const named = typeNamed(type);
	if (named) return named;
	const implied =
		(said(options) && (typeNamed(options) === "passfail" ? "passfail" : "choice")) ||
		([min, max, unit].some(said) ? "number" : "passfail");
	if (said(type)) {
		note(`the type ${quoted(type)} is not known, so it is now “${FIELD_TYPES[implied].name}”.`);
	}
	return implied;
}

const FLAG_QUESTIONS = { allowNa: "N/A is allowed", photoOnFail: "a fail needs a photo" };

function flagOf(entry, name, note) {
	const flag = flagIn(entry[name], name);
	if (entry[name] && flag === undefined) {
		const column = FLAG_QUESTIONS[name] ?? `the item is ${name}`;
		note(`${quoted(entry[name])} does not say whether ${column}. Write yes or no.`);
	}
	return flag;
}

function isRequired(entry, type, { marksRequired, hasTypes }, note) {
	const optional = flagOf(entry, "optional", note);
	const stated =
		flagOf(entry, "required", note) ?? (optional === undefined ? undefined : !optional);
	if (stated !== undefined) return stated;
	const isUnmarked = marksRequired && !entry.required && (entry.type || !hasTypes);
	return type === "passfail" && !isUnmarked;
}

/** `{ value, unit }` for a cell such as "90" or "90 psi". */
function limitIn(text, { hasTrueNumbers }, type, note) {
	if (!said(text)) return {};
	const signed = text.replace(/^[−–]/, "-");
	const [, digits = signed, unit] = signed.match(NUMBER_AND_UNIT) ?? [];
	// As with a price, "1.200" in a file may be a thousand and more.
	const { value, problem } = readTypedNumber(digits, { money: !hasTrueNumbers });
	const isPhotoCount = Number.isInteger(value) && value >= 0 && value <= LIMITS.photosPerField;
	if (type === "photo" ? isPhotoCount : Number.isFinite(value)) return { value, unit };
	const advice = type === "photo" ? `Give 0 to ${LIMITS.photosPerField} photos.` : problem;
	note(`the limit ${quoted(text)} was left out. ${advice ?? "It is too large."}`);
	return {};
}

function rangeOf(entry, type, note) {
	const [min, max] = [entry.min, entry.max].map(text => limitIn(text, entry, type, note));
	const unit = said(entry.unit) ?? min.unit ?? max.unit;
	return { min: min.value, max: max.value, ...(type === "number" && { unit }) };
}

function optionsIn(text) {
	const options = said(text) ? partsOf(text, DIVIDERS) : [];
	return options.length > 0 ? [...new Set(options)] : undefined;
}

function choiceSettings(entry, note) {
	const options = optionsIn(entry.options);
	if (options?.length === 1)
		note(`${quoted(options[0])} is the only option. Put | between options.`);
	return [{ options }, ["options"]];
}

/** For each type, `[the settings that it takes from a row, the columns that they come from]`. */
const SETTINGS = {
	passfail: (entry, note) => [
		{
			critical:
				flagOf(entry, "critical", note) ||
				(entry.listed.length === 0 && severityNamed(entry.severity) === "major") ||
				undefined,
			allowNa: flagOf(entry, "allowNa", note),
			photoOnFail: flagOf(entry, "photoOnFail", note) || undefined,
			defects: entry.listed.length > 0 ? distinctDefects(entry.listed) : undefined,
		},
		["critical", "allowNa", "photoOnFail", "defect", "defects", "severity"].concat(
			typeNamed(entry.options) === "passfail" ? "options" : [],
		),
	],
	number: (entry, note) => [rangeOf(entry, "number", note), ["min", "max", "unit"]],
	photo: (entry, note) => [
		{ ...rangeOf(entry, "photo", note), slots: optionsIn(entry.options) },
		["min", "max", "options"],
	],
	choice: choiceSettings,
	multichoice: choiceSettings,
};

const SETTING_NAMES = {
	critical: "critical mark",
	allowNa: "N/A setting",
	photoOnFail: "photo on a fail",
	defect: "defects",
	defects: "defects",
	severity: "severity",
	options: "options",
	min: "minimum",
	max: "maximum",
	unit: "unit",
};

function noteUnusedSettings(entry, type, used, note) {
	for (const [column, name] of Object.entries(SETTING_NAMES)) {
		const text = said(entry[column]);
		const isNo =
			["critical", "allowNa", "photoOnFail"].includes(column) && flagIn(text, column) === false;
		if (text && !isNo && !used.includes(column)) {
			note(`“${FIELD_TYPES[type].name}” takes no ${name}, so ${quoted(text)} was left out.`);
		}
	}
}

/** The field, without a key, that a row's cells describe. */
export function fieldFrom(row, sheet, checklist) {
	const note = words => checklist.note(`${row.place}: ${words}`);
	const named = typeOf(row, note);
	const type = OWN_OPTIONS[named] ? "choice" : named;
	const entry = { ...row, options: row.options ?? OWN_OPTIONS[named] };
	const [settings, used = []] = SETTINGS[type]?.(entry, note) ?? [];
	noteUnusedSettings(entry, type, used, note);

	const label = oneLine(entry.item);
	const help = sameWords(entry.help, label) ? undefined : said(entry.help);
	if (type === "wording" && !help) return { type, label: "", text: withMergeNames(entry.item) };
	if (type === "wording" || type === "section")
		return { type, label, text: help && withMergeNames(help) };
	const required = isRequired(entry, type, sheet, note) || undefined;
	return { type, label, required, help, ...settings };
}
