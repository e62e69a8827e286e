import { ChoiceField, MultiChoiceField } from "./choiceFields";
import { DamageField } from "./damage/DamageField";
import { PassFailField } from "./PassFailField";
import { PhotoField } from "./PhotoField";
import { CheckboxField, DateField, NumberField, TextField, TimeField } from "./plainFields";
import { SignatureField } from "./SignatureField";
import { WordingField } from "./Wording";

/**
 * A control for each field type in `core`. Each is given
 * `{ field, answer, problem, facts, past, onChange, onAddPhoto, onSign }`.
 */
export const FIELD_CONTROLS = {
	section: WordingField,
	wording: WordingField,
	text: TextField,
	number: NumberField,
	checkbox: CheckboxField,
	passfail: PassFailField,
	photo: PhotoField,
	damage: DamageField,
	signature: SignatureField,
	date: DateField,
	time: TimeField,
	choice: ChoiceField,
	multichoice: MultiChoiceField,
};
