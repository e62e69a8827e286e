import { describeTruckTypes, fieldsFor } from "../inspections/checklist.js";
import { typesByField, typesServedBy } from "../inspections/coverage.js";
import { capitalised } from "../values/words.js";
import { testsIn } from "./conditions.js";
import { nameOfField, takesAnswer } from "./fieldTypes.js";

const ONLY_INSPECTIONS = "Only an inspection can be for certain trucks. Choose “All trucks”.";

// An import may not have a kind yet.
const isMisplaced = ({ truckTypes }, kind = "inspection") =>
	truckTypes?.length > 0 && kind !== "inspection";

/** A test of a question that was not asked is false, so some trucks would never be shown the field. */
function problemOfCondition({ key, showIf }, asked, earlier) {
	const tests = testsIn(showIf);
	const unasked = type => tests.filter(test => !asked.get(test.field).includes(type));
	const tooMany = showIf.any ? tests.length : 1;
	const stranded = asked.get(key).filter(type => unasked(type).length >= tooMany);
	if (stranded.length === 0) return undefined;
	const name = nameOfField(earlier.get(unasked(stranded[0])[0].field));
	return `It would never show for ${describeTruckTypes(stranded)}, since their checklist has no “${name}”. Put both in sections for the same trucks.`;
}

/** Gives a check of one of the form's fields. Its condition must name only `earlier` questions. */
export function truckCheckFor(form) {
	const asked = typesByField(form);
	return (field, earlier) =>
		isMisplaced(field, form.kind)
			? ONLY_INSPECTIONS
			: field.showIf && problemOfCondition(field, asked, earlier);
}

/** What is wrong with the trucks that the whole form is for. */
export function problemOfTrucks(form) {
	if (isMisplaced(form, form.kind)) return ONLY_INSPECTIONS;
	if (form.kind !== "inspection") return undefined;
	const leftOut = typesServedBy(form).filter(type => {
		const asked = fieldsFor(form, type);
		return asked.length < form.fields.length && !asked.some(takesAnswer);
	});
	if (leftOut.length === 0) return undefined;
	return `${capitalised(describeTruckTypes(leftOut))} would have nothing to check. Add an item for them, or change the trucks that the form is for.`;
}
