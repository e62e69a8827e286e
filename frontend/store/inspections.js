import { answerAfterVerdict } from "@towing/core/inspections/verdicts";
import { lookUp } from "@towing/core/records/collections";
import { currentPlace } from "../services/location";
import { answerChanged, draftChanged, truckAnswersChanged } from "./drafts";
import { beginForm } from "./forms";
import { selectDraftVersion } from "./paging";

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
