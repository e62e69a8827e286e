import { checkTypedAnswers, sectionsOf } from "@towing/core/forms/answers";
import { findVersion } from "@towing/core/forms/versions";
import { readOdometer } from "@towing/core/inspections/odometer";
import { lookUp } from "@towing/core/records/collections";
import { memo, useMemo, useState } from "react";
import { View } from "react-native";
import { useDispatch } from "react-redux";
import { FIELD_CONTROLS } from "../../components/fields/controls";
import { DraftPill } from "../../components/records/SyncStatus";
import { Screen } from "../../components/Screen";
import { useReveal } from "../../components/useReveal";
import { answerChanged, draftChanged } from "../../store/drafts";
import { useDraft, useRecords } from "../../store/hooks";
import { addPhoto } from "../../store/photos";
import { FinishedDraftScreen } from "./FinishedDraftScreen";

// Not a template's field: every inspection asks for it. No real key can be empty.
const ODOMETER = {
	key: "",
	type: "number",
	label: "Odometer",
	required: true,
	min: 0,
	whole: true,
};

// Memoised, so that a tap redraws one question and not the page.
const Question = memo(function Question({ draftId, field, anchor, navigation, ...shown }) {
	const dispatch = useDispatch();
	const { key } = field;
	const Control = FIELD_CONTROLS[field.type];
	const change = answer =>
		void dispatch(
			key === ODOMETER.key
				? draftChanged({ id: draftId, odometer: answer })
				: answerChanged({ id: draftId, key, answer }),
		);
	return (
		<View ref={anchor(key)} collapsable={false}>
			<Control
				field={field}
				onChange={change}
				onAddPhoto={place => dispatch(addPhoto(draftId, key, place))}
				onSign={() => navigation.navigate("Sign", { draftId, fieldKey: key })}
				{...shown}
			/>
		</View>
	);
});

/** The draft's pages and each field's problem. An inspection asks for the odometer first. */
function pagesOf(draft, version, odometerField) {
	const { visible, problems } = checkTypedAnswers(version.fields, draft.answers);
	const pages = sectionsOf(visible);
	if (pages.length === 0) pages.push({ fields: [] });
	if (!draft.truckId) return { pages, problems };
	pages[0].fields.unshift(odometerField);
	return { pages, problems: { ...problems, [ODOMETER.key]: readOdometer(draft.odometer).problem } };
}

function Form({ draft, version, navigation }) {
	const dispatch = useDispatch();
	const { scrollRef, anchor, show, toTop } = useReveal();
	const [checked, setChecked] = useState(false);
	const { id: draftId, facts } = draft;
	const unit = { km: "Kilometres", mi: "Miles" }[facts.company.distanceUnit];
	const odometerField = useMemo(() => ({ ...ODOMETER, unit }), [unit]);
	const { pages, problems } = pagesOf(draft, version, odometerField);
	const at = Math.min(draft.page, pages.length - 1);
	const { heading, fields } = pages[at];
	const titleOf = page => page.heading?.label ?? version.title;
	const firstProblemOn = page => page.fields.find(({ key }) => lookUp(problems, key));

	function turnTo(page) {
		dispatch(draftChanged({ id: draftId, page }));
		setChecked(false);
		toTop();
	}

	function next() {
		const unfinished = pages.slice(0, at + 1).findIndex(firstProblemOn);
		if (unfinished < 0)
			return at + 1 < pages.length ? turnTo(at + 1) : navigation.navigate("Sign", { draftId });
		if (unfinished !== at) turnTo(unfinished);
		setChecked(true);
		show(firstProblemOn(pages[unfinished]).key);
	}

	return (
		<Screen
			eyebrow={`${at + 1} of ${pages.length} · ${draft.truckId ? facts.truckPlate : version.title}`}
			title={titleOf(pages[at])}
			progress={{ at, of: pages.length }}
			aside={<DraftPill />}
			scrollRef={scrollRef}
			onBack={() => (at > 0 ? turnTo(at - 1) : navigation.goBack())}
			action={{
				label: at + 1 < pages.length ? `Next: ${titleOf(pages[at + 1])}` : "Next: Signature",
				onPress: next,
			}}
		>
			{[...(heading?.text ? [heading] : []), ...fields].map(field => (
				<Question
					key={field.key}
					{...{ draftId, field, facts, anchor, navigation }}
					answer={field === odometerField ? draft.odometer : lookUp(draft.answers, field.key)}
					problem={checked ? lookUp(problems, field.key) : undefined}
				/>
			))}
		</Screen>
	);
}

/** Fills a draft of an inspection or of a job's form, a section at a time. */
export function FormScreen({ navigation, route }) {
	const draft = useDraft(route.params.draftId);
	const records = useRecords();
	const version = draft && findVersion(records, draft);
	if (!version) return <FinishedDraftScreen title="Form" navigation={navigation} route={route} />;
	return <Form draft={draft} version={version} navigation={navigation} />;
}
