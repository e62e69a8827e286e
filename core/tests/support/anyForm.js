// Drafts of every shape that can be saved, sound or not.
import fc from "fast-check";
import { FIELD_TYPES } from "../../forms/fieldTypes.js";
import { TEMPLATE_KIND_LABELS } from "../../forms/templateChecks.js";
import { TRUCK_TYPE_LABELS } from "../../inspections/checklist.js";
import { AUTHORITY_LABELS } from "../../signatures/authority.js";

const oneOf = fc.constantFrom;
const KEYS = ["a", "b", "c", "d", "e", "f", "7", "constructor", "toString", "fields"];

const name = oneOf("Low", "Full", "Half", "Worn", " Low ", "0", "");
const names = fc.array(name, { maxLength: 3 });
const amount = oneOf(-5, 0, 0.5, 1, 1.234, 3, 1234, 1e21);
const count = oneOf(0, 1, 2, 4, 20);

const shared = {
	required: fc.boolean(),
	help: name,
	text: oneOf("Read this.", "Read that.", "For {{vehicle}}", "{{ date }}", "{{rates}}", "{{x}", ""),
	critical: fc.boolean(),
	allowNa: fc.boolean(),
	photoOnFail: fc.boolean(),
	truckTypes: fc.subarray(Object.keys(TRUCK_TYPE_LABELS)),
	defects: fc.array(fc.record({ label: name, severity: oneOf("minor", "major") }), {
		maxLength: 3,
	}),
	unit: name,
	signer: name,
	options: names,
	slots: names,
};

/** An arbitrary for each setting of a type. It throws on a setting that it has never heard of. */
function settingsOf(type) {
	const range = type === "photo" ? count : amount;
	const known = { ...shared, min: range, max: range };
	const settings = ["required", "help", ...Object.keys(FIELD_TYPES[type].settings ?? {})];
	const unknown = settings.find(setting => !known[setting]);
	if (unknown) throw new Error(`Add the setting “${unknown}” to this generator.`);
	return Object.fromEntries(settings.map(setting => [setting, known[setting]]));
}

export const OPERATORS = ["is", "is_not", "includes", "above", "below", "answered"];

const comparison = fc.record({
	op: oneOf(...OPERATORS),
	value: fc.oneof(name, amount, fc.boolean(), oneOf("pass", "fail", "na", "2027-01-06", "08:30")),
});

function conditionOn(keys) {
	const test = fc.tuple(oneOf(...keys), comparison).map(([field, rest]) => ({ field, ...rest }));
	const tests = fc.array(test, { minLength: 1, maxLength: 2 });
	return fc.oneof(test, fc.record({ all: tests }), fc.record({ any: tests }));
}

const fieldOf = type =>
	fc.record(
		{
			...{ key: oneOf(...KEYS), type: oneOf(type), label: name, showIf: conditionOn(KEYS) },
			...settingsOf(type),
		},
		{ requiredKeys: ["key", "type", "label"] },
	);

const FIELDS_OF_EACH_TYPE = Object.keys(FIELD_TYPES).map(fieldOf);

const anyField = fc.oneof(...FIELDS_OF_EACH_TYPE);

export const twoFieldsOfOneType = fc.oneof(
	...FIELDS_OF_EACH_TYPE.map(each => fc.tuple(each, each)),
);

export const anyForm = fc.record({
	kind: oneOf(...Object.keys(TEMPLATE_KIND_LABELS)),
	title: oneOf("Sample form", "Another form"),
	authorities: fc.subarray(Object.keys(AUTHORITY_LABELS)),
	truckTypes: shared.truckTypes,
	fields: fc.uniqueArray(anyField, { selector: ({ key }) => key, maxLength: 8 }),
});
