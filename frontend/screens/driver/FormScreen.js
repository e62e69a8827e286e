import { useEffect } from "react";
import { shallowEqual, useDispatch, useSelector } from "react-redux";
import { Button } from "../../components/Button";
import { LibraryPhotos } from "../../components/fields/Photos";
import { DraftPill } from "../../components/records/SyncStatus";
import { Screen } from "../../components/Screen";
import { useReveal } from "../../components/useReveal";
import { useSettling } from "../../components/useSettling";
import { useDraft } from "../../store/hooks";
import { goBack, goOn, selectPlace, selectReading } from "../../store/paging";
import { FinishedDraftScreen } from "./FinishedDraftScreen";
import { FormPage } from "./FormPage";
import { FormReview } from "./FormReview";
import { useTruckNews } from "./inspection/useTruckNews";

// The button is pinned, so a section named with a whole sentence would crowd the questions out.
const LONGEST_ON_BUTTON = 60;

// Apart from the frame, so that an answer redraws neither the header nor the main button.
function Body({ draftId, at, position, reveal, navigation }) {
	const draft = useDraft(draftId);
	const reading = useSelector(state => selectReading(state, draftId));
	return (
		<LibraryPhotos value={draft.libraryPhotos}>
			{position.review ? (
				<FormReview
					changedKey={position.key}
					facts={draft.facts}
					{...{ draftId, reading, reveal }}
				/>
			) : (
				<FormPage
					key={reading.pages[at].key}
					page={reading.pages[at]}
					{...{ draft, reading, position, reveal, navigation }}
				/>
			)}
		</LibraryPhotos>
	);
}

function Form({ draftId, place, navigation }) {
	const { position, at, count, subject, title, nextTitle } = place;
	const dispatch = useDispatch();
	const reveal = useReveal();
	useTruckNews(draftId);
	// Or a bounced tap on "Next: Review" would skip the review.
	const justReached = useSettling(position.review) && position.review;

	useEffect(() => {
		reveal.toTop();
	}, [reveal, at]);
	useEffect(() => {
		if (position.reveal) reveal.show(position.key);
	}, [reveal, position]);

	return (
		<Screen
			eyebrow={`${at + 1} of ${count} · ${subject}`}
			title={title}
			progress={{ at, of: count }}
			aside={<DraftPill />}
			scrollRef={reveal.scrollRef}
			onBack={() => dispatch(goBack(draftId)) && navigation.goBack()}
			action={{
				label: nextTitle.length > LONGEST_ON_BUTTON ? "Next page" : `Next: ${nextTitle}`,
				onPress: () => dispatch(goOn(draftId)) && navigation.navigate("Sign", { draftId }),
				disabled: justReached,
			}}
		>
			<Body {...{ draftId, at, position, reveal, navigation }} />
			{at > 0 && <Button kind="link" label="Finish later" onPress={navigation.goBack} />}
		</Screen>
	);
}

/** Fills a draft of an inspection or of a job's form, a page at a time, and ends on its review. */
export function FormScreen({ navigation, route }) {
	const { draftId } = route.params;
	const place = useSelector(state => selectPlace(state, draftId), shallowEqual);
	if (!place) return <FinishedDraftScreen title="Form" navigation={navigation} route={route} />;
	return <Form {...{ draftId, place, navigation }} />;
}
