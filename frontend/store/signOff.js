import { factsOf } from "@towing/core/documents/facts";
import { gapsInRepair } from "@towing/core/inspections/signOff";
import { invalidFields } from "@towing/core/refusals";
import { parseOrRefuse } from "@towing/core/values/schemas";
import { WRITES } from "@towing/core/writes/catalogue";
import { newCopyToken } from "../services/ids";
import { draftChanged, draftDropped } from "./drafts";
import { saveWrite } from "./saveWrite";
import { selectPendingWrites } from "./selectors";

const repairDetails = WRITES.resolveDefect.schema.pick({
	outcome: true,
	note: true,
	mechanicName: true,
});

const draftIdOf = defectId => `sign-off-${defectId}`;

/** `{ outcome, note, mechanicName, alongWith, signature }`. `alongWith` holds other defects' ids. */
export const selectSignOffDraft = (state, defectId) => state.drafts.byId[draftIdOf(defectId)];

export const selectIsUnsent = (state, defectId) =>
	selectPendingWrites(state).some(({ input }) => input.defectId === defectId);

/** Ink drawn under one account of a repair must not certify another. */
export const changeSignOff = (defectId, changes) => (dispatch, getState) => {
	const signed = selectSignOffDraft(getState(), defectId)?.signature;
	const signature = signed && { ...signed, strokes: [] };
	dispatch(draftChanged({ id: draftIdOf(defectId), signature, ...changes }));
};

/** Refuses, before any ink, a certificate that would be refused or would tell an auditor nothing. */
export function checkRepairDetails(details) {
	const gaps = gapsInRepair(parseOrRefuse(repairDetails, details));
	if (Object.keys(gaps).length > 0) throw invalidFields(gaps);
}

export const dropSignOff = defectId => draftDropped(draftIdOf(defectId));

/** With its facts, a certificate that the server refuses can still be laid out and read. */
const certify = (defect, { outcome, note, mechanicName, signature }) =>
	saveWrite("resolveDefect", world => ({
		...{ defectId: defect.id, outcome, note, mechanicName, signature },
		facts: factsOf({ truck: world.records.trucks[defect.truckId], defects: [defect] }, world),
		copyToken: newCopyToken(),
	}));

/** One certificate each. The draft's own defect goes last, so a failed save can be tried again. */
export const signOff =
	([defect, ...others], details) =>
	async dispatch => {
		for (const each of [...others, defect]) await dispatch(certify(each, details));
		dispatch(dropSignOff(defect.id));
	};
