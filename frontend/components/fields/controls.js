import { PassFailField } from "./PassFailField";
import { PhotoField } from "./PhotoField";
import { CheckboxField, DateField, NumberField, TextField, Wording } from "./plainFields";
import { SignatureField } from "./SignatureField";

/**
 * A control for each field type in `core`. Each is given
 * `{ field, answer, problem, facts, onChange, onAddPhoto, onSign }`.
 */
export const FIELD_CONTROLS = {
	section: Wording,
	wording: Wording,
	text: TextField,
	number: NumberField,
	checkbox: CheckboxField,
	passfail: PassFailField,
	photo: PhotoField,
	signature: SignatureField,
	date: DateField,
};
