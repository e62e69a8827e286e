import { outstandingDefects } from "@towing/core/inspections/defects";
import { answerAfterVerdict } from "@towing/core/inspections/verdicts";
import { LIMITS } from "@towing/core/limits";
import { allOf, lookUp } from "@towing/core/records/collections";
import { currentPlace } from "../services/location";
import { answerChanged, draftChanged, truckAnswersChanged } from "./drafts";
import { beginForm, factsFor, isInspectionUnderWay } from "./forms";
import { selectDraftVersion, selectReading } from "./paging";
import { selectRecords, worldOf } from "./selectors";

/** Nothing waits for the fix, and a report with none says so. */
const notePlace = id => async (dispatch, getState) => {
	const place = await currentPlace().catch(() => undefined);
	const draft = getState().drafts.byId[id];
	if (place && draft && !draft.place) dispatch(draftChanged({ id, place }));
};

/** As `beginForm`. A defect report opens with its one item failed. */
export const beginInspection = (subject, version) => (dispatch, getState) => {
	const id = dispatch(beginForm(subject, version));
	if (subject.purpose === "defect_report") {
		const [{ key }] = selectDraftVersion(getState(), id).fields;
		const answer = lookUp(getState().drafts.byId[id].answers, key);
		if (!answer) dispatch(answerChanged({ id, key, answer: { result: "fail" } }));
	}
	dispatch(notePlace(id));
	return id;
};

export const giveVerdict =
	(id, { defect, item }, said) =>
	(dispatch, getState) => {
		const { verdicts, answers } = getState().drafts.byId[id];
		dispatch(truckAnswersChanged({ id, verdicts: { ...verdicts, [defect.id]: said } }));
		if (!item || defect.repair) return;
		const answer = answerAfterVerdict(defect, { said, item, answer: lookUp(answers, item.key) });
		dispatch(answerChanged({ id, key: item.key, answer }));
	};

const standingOf = defects => defects.map(({ id, repair }) => `${id} ${Boolean(repair)}`).join();

export function selectIsBehindTruck(state, id) {
	const { truckId, purpose, facts } = state.drafts.byId[id] ?? {};
	const records = selectRecords(state);
	// Once it is signed, the change is its own.
	if (!truckId || purpose === "defect_report" || records.inspections[id]) return false;
	const now = outstandingDefects(records, truckId).slice(0, LIMITS.defectsShown);
	return standingOf(now) !== standingOf(facts.defects);
}

/** An item that failed only for a defect which has been repaired is to be checked again. */
export const catchUpWithTruck = id => (dispatch, getState) => {
	if (!selectIsBehindTruck(getState(), id)) return false;
	const facts = factsFor(getState().drafts.byId[id], worldOf(getState()));
	const isOpen = ({ id: defectId }) =>
		facts.defects.some(each => each.id === defectId && !each.repair);
	for (const earlier of selectReading(getState(), id).earlier) {
		if (earlier.verdict === "there" && !isOpen(earlier.defect))
			dispatch(giveVerdict(id, earlier, "gone"));
	}
	dispatch(truckAnswersChanged({ id, facts }));
	return true;
};

/** A defect report that says something, and that nobody has been told of. */
export const selectUnsignedReport = (state, now) =>
	allOf(state.drafts.byId).find(
		draft =>
			draft.purpose === "defect_report" &&
			isInspectionUnderWay(draft, now) &&
			allOf(draft.answers).some(
				({ defects, note, photos }) => defects?.length || note || photos?.length,
			),
	);
