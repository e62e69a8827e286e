import { blanksInWording } from "@towing/core/forms/mergeFields";
import { memo, useEffect, useState } from "react";
import { View } from "react-native";
import { useDispatch } from "react-redux";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { ShownField } from "../../components/fields/ShownField";
import { Inline } from "../../components/Layout";
import { Notice } from "../../components/Notice";
import { Text } from "../../components/Text";
import { pageTurned } from "../../store/drafts";
import { OutcomeCard } from "./inspection/Outcome";

const PAGES_AT_A_TIME = 3;

/** How many of `total` pages to draw. It grows between frames, so that a long review opens at once. */
function useDrawnCount(total) {
	const [count, setCount] = useState(1);
	useEffect(() => {
		if (count >= total) return undefined;
		const timer = setTimeout(() => setCount(count + PAGES_AT_A_TIME));
		return () => clearTimeout(timer);
	}, [count, total]);
	return count;
}

const PageReview = memo(function PageReview({ draftId, page, reading, facts, reveal, wanted }) {
	const dispatch = useDispatch();
	const { key, title, fields } = page;
	useEffect(() => {
		if (wanted) reveal.show(key);
	}, [wanted, reveal, key]);
	return (
		<View ref={reveal.anchor(key)} collapsable={false}>
			<Card role="group" aria-label={title}>
				<Inline>
					<Text grow kind="heading" role="heading" aria-level={2}>
						{title}
					</Text>
					<Button
						label="Change"
						aria-label={`Change ${title}`}
						onPress={() => void dispatch(pageTurned({ id: draftId, key, fromReview: true }))}
					/>
				</Inline>
				{fields.map(field => (
					<ShownField key={field.key} {...{ field, reading, facts }} />
				))}
			</Card>
		</View>
	);
});

const WordingGaps = memo(function WordingGaps({ pages, facts }) {
	const blanks = blanksInWording(
		pages.flatMap(({ fields }) => fields),
		facts,
	);
	if (blanks.length === 0) return null;
	return (
		<Notice title="The wording has gaps">
			{`It says “(not given)” for: ${blanks.join("; ")}. You can sign as it is, or ask the office to add these and then open the form again.`}
		</Notice>
	);
});

/** All that is about to be signed. It scrolls back to the page of `changedKey`. */
export function FormReview({ changedKey, ...shared }) {
	const { pages, outcome } = shared.reading;
	const drawn = useDrawnCount(pages.length);
	return (
		<>
			{outcome && <OutcomeCard outcome={outcome} plate={shared.facts.truckPlate} />}
			<WordingGaps pages={pages} facts={shared.facts} />
			{pages.slice(0, drawn).map((page, index) => (
				<PageReview
					key={page.key}
					page={page}
					wanted={index > 0 && page.key === changedKey}
					{...shared}
				/>
			))}
		</>
	);
}
