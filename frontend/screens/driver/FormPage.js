import { nameOfField } from "@towing/core/forms/fieldTypes";
import { ODOMETER_KEY } from "@towing/core/forms/pages";
import { lookUp } from "@towing/core/records/collections";
import { memo } from "react";
import { View } from "react-native";
import { useDispatch } from "react-redux";
import { EmptyState } from "../../components/EmptyState";
import { FIELD_CONTROLS } from "../../components/fields/controls";
import { answerChanged, draftChanged } from "../../store/drafts";
import { addPhoto } from "../../store/photos";

// Memoised, so that a tap redraws one question and not the page.
const Question = memo(function Question({ draftId, field, reveal, navigation, ...shown }) {
	const dispatch = useDispatch();
	const { key, type } = field;
	const Control = FIELD_CONTROLS[type];
	const change = answer =>
		void dispatch(
			key === ODOMETER_KEY
				? draftChanged({ id: draftId, odometer: answer })
				: answerChanged({ id: draftId, key, answer }),
		);
	return (
		<View ref={reveal.anchor(key)} collapsable={false}>
			<Control
				field={type === "wording" ? field : { ...field, label: nameOfField(field) }}
				onChange={change}
				onAddPhoto={place => dispatch(addPhoto(draftId, key, place))}
				onSign={() => navigation.navigate("Sign", { draftId, fieldKey: key })}
				{...shown}
			/>
		</View>
	);
});

/** The questions of one page. `problems` is given once the driver has tried to go on. */
export function FormPage({ draft, page, problems = {}, reveal, navigation }) {
	if (page.fields.length === 0)
		return <EmptyState icon="document-text-outline" title="Nothing to fill in" />;
	return page.fields.map(field => (
		<Question
			key={field.key}
			draftId={draft.id}
			facts={draft.facts}
			answer={field.key === ODOMETER_KEY ? draft.odometer : lookUp(draft.answers, field.key)}
			problem={lookUp(problems, field.key)}
			{...{ field, reveal, navigation }}
		/>
	));
}
