import { nameOfField } from "@towing/core/forms/fieldTypes";
import { lookUp } from "@towing/core/records/collections";
import { memo, useDeferredValue } from "react";
import { View } from "react-native";
import { useDispatch } from "react-redux";
import { EmptyState } from "../../components/EmptyState";
import { FIELD_CONTROLS } from "../../components/fields/controls";
import { answerChanged } from "../../store/drafts";
import { addPhoto } from "../../store/photos";
import { DefectQuestion } from "./inspection/DefectQuestion";
import { OdometerQuestion } from "./inspection/OdometerQuestion";

// Memoised, so that a tap redraws one question and not the page.
const Question = memo(function Question({ draftId, field, reveal, navigation, ...shown }) {
	const dispatch = useDispatch();
	const { key, type } = field;
	const Control = FIELD_CONTROLS[type];
	return (
		<View ref={reveal.anchor(key)} collapsable={false}>
			<Control
				field={type === "wording" ? field : { ...field, label: nameOfField(field) }}
				onChange={answer => void dispatch(answerChanged({ id: draftId, key, answer }))}
				onAddPhoto={place => dispatch(addPhoto(draftId, key, place))}
				onSign={() => navigation.navigate("Sign", { draftId, fieldKey: key })}
				{...shown}
			/>
		</View>
	);
});

const FIRST_DRAWN = 12;

/** The questions of one page. What is wrong is shown once the driver has tried to go on. */
export function FormPage({ draft, page, reading, position, reveal, navigation }) {
	// A field that is about to be scrolled to must be there already.
	const drawn = useDeferredValue(Infinity, position.reveal ? Infinity : FIRST_DRAWN);
	if (page.fields.length === 0)
		return <EmptyState icon="document-text-outline" title="Nothing to fill in" />;
	return page.fields.slice(0, drawn).map(field => {
		const { key } = field;
		const problem = position.checked ? lookUp(reading.problems, key) : undefined;
		const OfTheTruck = (field.odometer && OdometerQuestion) || (field.earlier && DefectQuestion);
		return OfTheTruck ? (
			<View key={key} ref={reveal.anchor(key)} collapsable={false}>
				<OfTheTruck {...{ draft, field, problem }} />
			</View>
		) : (
			<Question
				key={key}
				draftId={draft.id}
				facts={draft.facts}
				answer={lookUp(draft.answers, key)}
				past={reading.pastOfItems?.get(key)}
				{...{ field, problem, reveal, navigation }}
			/>
		);
	});
}
