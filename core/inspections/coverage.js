import { latestVersions } from "../forms/versions.js";
import { allOf } from "../records/collections.js";
import { checklistsFor, fieldsFor, truckType } from "./checklist.js";

const TYPES = truckType.options;

/** The types of truck that an inspection form is for. */
export const typesServedBy = form => TYPES.filter(type => checklistsFor([form], { type })[0]);

/** The types of truck that are asked each field: a Map from its key. */
export function typesByField(form) {
	const asked = new Map(form.fields.map(({ key }) => [key, []]));
	for (const type of typesServedBy(form)) {
		for (const { key } of fieldsFor(form, type)) asked.get(key).push(type);
	}
	return asked;
}

/** The types among which a form's checklist differs. None, if every truck gets the same one. */
export function typesToCompare(form) {
	const types = form.kind === "inspection" ? typesServedBy(form) : [];
	const differs = ({ truckTypes }) =>
		truckTypes && new Set(types.map(type => truckTypes.includes(type))).size > 1;
	return form.fields.some(differs) ? types : [];
}

/** For the key of a field that a type is never asked, that of the type's own first section. */
export function counterpartOf(form, type, key) {
	const asked = fieldsFor(form, type);
	const holdsKey = fields => fields.some(field => field.key === key);
	if (form.kind !== "inspection" || holdsKey(asked) || !holdsKey(form.fields)) return undefined;
	return asked.find(({ truckTypes }) => truckTypes?.length > 0)?.key;
}

/** A list of types with one added or taken out. All of them is stored as none. */
export function withTypeToggled(types, toggled) {
	const chosen = TYPES.filter(type => types.includes(type) !== (type === toggled));
	return chosen.length < TYPES.length ? chosen : [];
}

/** The types that drivers are given a published form for. A form made for a type takes its place. */
export function typesGiven(records, templateId) {
	const versions = latestVersions(records, "inspection");
	return TYPES.filter(type =>
		checklistsFor(versions, { type }).some(version => version.templateId === templateId),
	);
}

/** The trucks in use that nobody can inspect, as things stand or once `publishing` is published. */
export function trucksWithoutChecklist(records, publishing) {
	const others = latestVersions(records, "inspection").filter(
		({ templateId }) => templateId !== publishing?.templateId,
	);
	const versions = publishing ? [...others, publishing] : others;
	return allOf(records.trucks).filter(
		truck => truck.active && checklistsFor(versions, truck).length === 0,
	);
}

/** The trucks in use that have this form and no other. */
export function trucksRelyingOn(records, templateId) {
	const versions = latestVersions(records, "inspection");
	const others = versions.filter(version => version.templateId !== templateId);
	const isServedBy = (forms, truck) => checklistsFor(forms, truck).length > 0;
	return allOf(records.trucks).filter(
		truck => truck.active && isServedBy(versions, truck) && !isServedBy(others, truck),
	);
}
