import { z } from "zod";
import { mustExist } from "../refusals.js";

export const TRUCK_TYPE_LABELS = { flatbed: "Flatbed", "wheel-lift": "Wheel-lift", heavy: "Heavy" };

export const truckType = z.enum(Object.keys(TRUCK_TYPE_LABELS), "Choose the type of truck.");

/** The types that a form or a section is for. None means all. */
export const truckTypeList = z.array(truckType).max(truckType.options.length);

/** Such as "flatbed and heavy trucks". */
export function describeTruckTypes(types = []) {
	const named = truckType.options.filter(type => types.includes(type));
	const some = named.length > 0 && named.length < truckType.options.length;
	return some ? `${named.join(" and ")} trucks` : "all trucks";
}

export const PURPOSE_LABELS = {
	pre_trip: "Pre-trip inspection",
	post_trip: "Post-trip inspection",
	defect_report: "Defect report",
};

const isFor = ({ truckTypes }, type) => !truckTypes?.length || truckTypes.includes(type);

/** Of the inspection forms, those made for this type of truck, or else those for any. */
export function checklistsFor(versions, { type }) {
	const fitting = versions.filter(version => isFor(version, type));
	const particular = fitting.filter(({ truckTypes }) => truckTypes?.length > 0);
	return particular.length > 0 ? particular : fitting;
}

export function fieldsFor({ fields }, type) {
	let fits = true;
	return fields.filter(field => (fits = field.type === "section" ? isFor(field, type) : fits));
}

/** For a defect that the checklist has no item for. Keys are trimmed, so no form can have this one. */
export const UNLISTED_ITEM = {
	key: " unlisted",
	type: "passfail",
	label: "Something else",
	needsNote: true,
};

const UNSAFE = { label: "Not safe to drive", severity: "major" };

/** A note alone is a minor defect, so the driver can always say that a fault grounds the truck. */
function withUnsafe(field) {
	if (field.type !== "passfail" || field.critical) return field;
	const others = field.defects?.filter(({ label }) => label !== UNSAFE.label) ?? [];
	return { ...field, defects: [...others, UNSAFE] };
}

/** An item on its own, which can only fail. */
const asReported = ({ showIf: _onTheChecklist, ...item }) => ({
	...item,
	required: true,
	failOnly: true,
});

function reportedItem({ fields }, itemKey) {
	if (itemKey === undefined) return UNLISTED_ITEM;
	const item = fields.find(({ key, type }) => key === itemKey && type === "passfail");
	return mustExist(item, "checklist item");
}

/** The `title` and `fields` that a driver is given: the truck's own sections, or one reported item. */
export function checklistAsAsked(version, { purpose, truckType: type, itemKey }) {
	const fields =
		purpose === "defect_report"
			? [asReported(reportedItem(version, itemKey))]
			: fieldsFor(version, type);
	const title = purpose === "pre_trip" ? version.title : PURPOSE_LABELS[purpose];
	return { ...version, title, fields: fields.map(withUnsafe) };
}
