import { dequal } from "dequal";
import { describeTruckTypes } from "../../inspections/checklist.js";
import { describeCondition, testsIn } from "../conditions.js";
import { FIELD_TYPES } from "../fieldTypes.js";
import { listChanges, quoted, quotedName, rewording } from "./phrases.js";

const trimmed = text => text?.trim() ?? "";

const flag = (on, off, byDefault = false) => ({
	read: value => value ?? byDefault,
	describe: (_, now, { name }) => `${name} ${now ? on : off}`,
});

const shortText = noun => ({
	read: trimmed,
	describe: (_, now, { name }) =>
		now ? `The ${noun} of ${name} is now ${quoted(now)}` : `Removed the ${noun} of ${name}`,
});

const limit = noun => ({
	// To ask for at least no photos is to ask nothing.
	read: (value, { type }) =>
		noun === "minimum" && type === "photo" && value === 0 ? null : (value ?? null),
	describe: (_, now, { name }) =>
		now === null ? `${name} no longer has a ${noun}` : `The ${noun} of ${name} is now ${now}`,
});

const names = noun => ({
	read: list => list?.map(trimmed) ?? [],
	describe: (was, now, { name }) => listChanges(was, now, { name, noun }),
});

/** The order of a condition's tests is nothing to it, and with one test, "all" is "any". */
function readCondition(condition) {
	const tests = new Set(
		testsIn(condition).map(({ field, op, value }) => {
			const compared = typeof value === "string" ? value.trim() : value;
			return JSON.stringify([field.trim(), op, op === "answered" ? null : compared]);
		}),
	);
	return { any: tests.size > 1 && Boolean(condition.any), tests: [...tests].sort() };
}

/**
 * Each setting that a field can have. `read` gives its meaning, with the default filled in, and
 * `describe` puts the step from one meaning to another in a sentence, or several.
 */
const SETTINGS = Object.entries({
	label: {
		read: trimmed,
		describe: (_, now, { name, before }) =>
			now
				? `Renamed ${quotedName(before)} to ${name}`
				: `Removed the label of ${quotedName(before)}`,
	},
	type: {
		read: type => type,
		describe: (was, now, { name }) =>
			`Changed the type of ${name} from ${FIELD_TYPES[was].name} to ${FIELD_TYPES[now].name}`,
	},
	text: {
		read: trimmed,
		describe: (was, now, { name }) => `Reworded ${name}: ${rewording(was, now)}`,
	},
	required: flag("is now required", "is now optional"),
	critical: flag("is now critical", "is no longer critical"),
	allowNa: flag("now allows N/A", "no longer allows N/A", true),
	photoOnFail: flag("now needs a photo on a fail", "no longer needs a photo on a fail"),
	truckTypes: {
		read: types => describeTruckTypes(types),
		describe: (_, now, { name }) => `${name} is now for ${now}`,
	},
	help: shortText("help text"),
	unit: shortText("unit"),
	signer: shortText("signer"),
	min: limit("minimum"),
	max: limit("maximum"),
	options: names("option"),
	slots: names("named photo"),
	defects: {
		read: list => list?.map(({ label, severity }) => ({ label: trimmed(label), severity })) ?? [],
		describe: (was, now, { name }) =>
			listChanges(was, now, {
				name,
				noun: "defect",
				labelOf: ({ label }) => label,
				changeOf: (old, { label, severity }) =>
					old.severity !== severity && `The defect ${quoted(label)} of ${name} is now ${severity}`,
			}),
	},
	showIf: {
		read: readCondition,
		describe: (_, now, { name, after, fieldsByKey }) =>
			now.tests.length > 0
				? `${name} now shows when ${describeCondition(after.showIf, fieldsByKey())}`
				: `${name} now always shows`,
	},
});

const readings = new WeakMap();

/** An edit replaces one field, so the others are read only once. */
function readingOf(field) {
	if (!readings.has(field)) {
		const values = SETTINGS.map(([setting, { read }]) => read(field[setting], field));
		readings.set(field, { values, whole: JSON.stringify(values) });
	}
	return readings.get(field);
}

/** A sentence for each way in which one field differs. `fieldsByKey()` gives the newer form's. */
export function settingChanges(before, after, fieldsByKey) {
	if (before === after) return [];
	const [was, now] = [readingOf(before), readingOf(after)];
	if (was.whole === now.whole) return [];
	const about = { name: quotedName(after), before, after, fieldsByKey };
	return SETTINGS.flatMap(([, { describe }], index) =>
		dequal(was.values[index], now.values[index])
			? []
			: describe(was.values[index], now.values[index], about),
	);
}
