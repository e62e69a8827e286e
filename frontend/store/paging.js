import { createSelector } from "@reduxjs/toolkit";
import { fieldsWithProblems, pageNearest, readDraft } from "@towing/core/forms/pages";
import { findVersion } from "@towing/core/forms/versions";
import { checklistAsAsked } from "@towing/core/inspections/checklist";
import { readInspectionDraft } from "@towing/core/inspections/draft";
import { pageTurned } from "./drafts";
import { selectRecords } from "./selectors";

const START = {};

const partOfDraft = name => (state, id) => state.drafts.byId[id]?.[name];

function selectPublished(state, id) {
	const draft = state.drafts.byId[id];
	return draft && findVersion(selectRecords(state), draft);
}

const selectTruckType = (state, id) => state.drafts.byId[id]?.facts?.truckType;

/** The form as this draft asks it. */
export const selectDraftVersion = createSelector(
	[selectPublished, selectTruckType, ...["purpose", "itemKey"].map(partOfDraft)],
	(version, truckType, purpose, itemKey) =>
		version && purpose ? checklistAsAsked(version, { truckType, purpose, itemKey }) : version,
);

const READ = [
	...["answers", "facts", "templateId", "purpose", "begunAt"],
	...["odometer", "confirmedOdometer", "verdicts"],
];

/** Read once for each change of an answer, and not for the ink that is drawn afterwards. */
export const selectReading = createSelector(
	[selectDraftVersion, ...READ.map(partOfDraft)],
	(version, ...parts) => {
		const draft = Object.fromEntries(READ.map((name, index) => [name, parts[index]]));
		return version && (draft.purpose ? readInspectionDraft : readDraft)(version, draft);
	},
);

/** Where the driver is, in values that an answer seldom changes. The review is the last page. */
export function selectPlace(state, id) {
	const version = selectDraftVersion(state, id);
	if (!version) return undefined;
	const { position = START, truckId, purpose, facts } = state.drafts.byId[id];
	const { pages } = selectReading(state, id);
	const at = position.review ? pages.length : pageNearest(version.fields, pages, position.key);
	const following = position.fromReview ? undefined : pages[at + 1];
	return {
		...{ position, at, count: pages.length + 1 },
		subject: truckId
			? `${facts.truckPlate}${purpose === "post_trip" ? " post-trip" : ""}`
			: version.title,
		title: pages[at]?.title ?? "Review",
		nextTitle: position.review ? "Signature" : (following?.title ?? "Review"),
		nextKey: following?.key,
	};
}

export const showProblem = (id, { key }, fromReview) =>
	pageTurned({ id, key, reveal: true, checked: true, fromReview });

/** A page that was opened from the review is remembered, so that the review can scroll back to it. */
const toReview = (id, { fromReview }, page) =>
	pageTurned({ id, review: true, key: fromReview ? page.key : undefined });

/** Turns to the next page, or to what must be put right first. Gives true once only signing is left. */
export const goOn = id => (dispatch, getState) => {
	const { position, at, nextKey } = selectPlace(getState(), id);
	const { pages, problems } = selectReading(getState(), id);
	const [unfinished] = fieldsWithProblems(nextKey ? [pages[at]] : pages, problems);
	if (unfinished) dispatch(showProblem(id, unfinished, position.review || position.fromReview));
	else if (position.review) return true;
	else dispatch(nextKey ? pageTurned({ id, key: nextKey }) : toReview(id, position, pages[at]));
	return false;
};

/** Turns to where the driver came from. Gives true if that is outside the form. */
export const goBack = id => (dispatch, getState) => {
	const { position, at } = selectPlace(getState(), id);
	const { pages } = selectReading(getState(), id);
	if (position.fromReview) dispatch(toReview(id, position, pages[at]));
	else if (at === 0) return true;
	else dispatch(pageTurned({ id, key: pages[at - 1].key }));
	return false;
};
