import { fieldsWithProblems, pageNearest, readDraft } from "@towing/core/forms/pages";
import { findVersion } from "@towing/core/forms/versions";
import { useEffect, useMemo } from "react";
import { useDispatch } from "react-redux";
import { Button } from "../../components/Button";
import { LibraryPhotos } from "../../components/fields/Photos";
import { DraftPill } from "../../components/records/SyncStatus";
import { Screen } from "../../components/Screen";
import { useReveal } from "../../components/useReveal";
import { pageTurned } from "../../store/drafts";
import { useDraft, useRecords } from "../../store/hooks";
import { FinishedDraftScreen } from "./FinishedDraftScreen";
import { FormPage } from "./FormPage";
import { FormReview } from "./FormReview";

const START = {};

function Form({ draft, version, navigation }) {
	const dispatch = useDispatch();
	const reveal = useReveal();
	const { id, answers, truckId, odometer, facts, position = START } = draft;
	// Not read again for the ink that is being drawn on the screen above.
	const reading = useMemo(
		() => readDraft(version, { answers, truckId, odometer, facts }),
		[version, answers, truckId, odometer, facts],
	);
	const { pages, problems } = reading;
	const { review, fromReview } = position;
	const at = review ? pages.length : pageNearest(version.fields, pages, position.key);
	const leadsToReview = fromReview || at === pages.length - 1;

	useEffect(() => {
		reveal.toTop();
	}, [reveal, at]);
	useEffect(() => {
		if (position.reveal) reveal.show(position.key);
	}, [reveal, position]);

	const turn = to => void dispatch(pageTurned({ id, ...to }));
	const toReview = () => turn({ review: true, ...(fromReview && { key: pages[at].key }) });

	function next() {
		const [unfinished] = fieldsWithProblems(
			review || leadsToReview ? pages : [pages[at]],
			problems,
		);
		if (unfinished)
			return turn({
				key: unfinished.key,
				reveal: true,
				checked: true,
				fromReview: review || fromReview,
			});
		if (review) return navigation.navigate("Sign", { draftId: id });
		return leadsToReview ? toReview() : turn({ key: pages[at + 1].key });
	}

	function back() {
		if (fromReview) return toReview();
		return at > 0 ? turn({ key: pages[at - 1].key }) : navigation.goBack();
	}

	const following = review ? "Signature" : leadsToReview ? "Review" : pages[at + 1].title;
	return (
		<Screen
			eyebrow={`${at + 1} of ${pages.length + 1} · ${truckId ? facts.truckPlate : version.title}`}
			title={review ? "Review" : pages[at].title}
			progress={{ at, of: pages.length + 1 }}
			aside={<DraftPill />}
			scrollRef={reveal.scrollRef}
			onBack={back}
			action={{ label: `Next: ${following}`, onPress: next }}
		>
			<LibraryPhotos value={draft.libraryPhotos}>
				{review ? (
					<FormReview draftId={id} changedKey={position.key} {...{ reading, facts, reveal }} />
				) : (
					<FormPage
						page={pages[at]}
						problems={position.checked ? problems : undefined}
						{...{ draft, reveal, navigation }}
					/>
				)}
			</LibraryPhotos>
			{at > 0 && <Button kind="link" label="Finish later" onPress={navigation.goBack} />}
		</Screen>
	);
}

/** Fills a draft of an inspection or of a job's form, a page at a time, and ends on its review. */
export function FormScreen({ navigation, route }) {
	const draft = useDraft(route.params.draftId);
	const records = useRecords();
	const version = draft && findVersion(records, draft);
	if (!version) return <FinishedDraftScreen title="Form" navigation={navigation} route={route} />;
	return <Form draft={draft} version={version} navigation={navigation} />;
}
