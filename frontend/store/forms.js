import { factsOf } from "@towing/core/documents/facts";
import { checkTypedAnswers } from "@towing/core/forms/answers";
import { findVersion } from "@towing/core/forms/versions";
import { outstandingDefects } from "@towing/core/inspections/defects";
import { allOf } from "@towing/core/records/collections";
import { contentHashOf } from "@towing/core/signatures/contentHash";
import { parseOrRefuse } from "@towing/core/values/schemas";
import { HOUR, shiftedBy } from "@towing/core/values/time";
import { WRITES } from "@towing/core/writes/catalogue";
import { newCopyToken, newId } from "../services/ids";
import { draftChanged, draftDropped, pageTurned } from "./drafts";
import { selectDraftVersion, selectReading } from "./paging";
import { recoverPhoto } from "./photos";
import { holdsRecord } from "./queue";
import { saveWrite } from "./saveWrite";
import { selectRecords, worldOf } from "./selectors";

// Older answers describe the truck as it was on another shift.
const INSPECTION_DRAFT_LIFETIME = 12 * HOUR;

export const findDraft = (state, values) =>
	allOf(state.drafts.byId).find(draft =>
		Object.entries(values).every(([key, value]) => draft[key] === value),
	);

export function factsFor(draft, world) {
	const { records } = world;
	const { jobId, truckId, purpose } = draft;
	const { fields } = findVersion(records, draft);
	const defects =
		truckId && purpose !== "defect_report" ? outstandingDefects(records, truckId) : [];
	return factsOf(
		{ job: records.jobs[jobId], truck: records.trucks[truckId], defects, fields },
		world,
	);
}

/** What tells one draft from another: there is one of each form for each subject. */
export const subjectOf = ({ jobId, truckId, purpose, itemKey, templateId }) => ({
	...{ jobId, truckId, purpose, itemKey, templateId },
});

/** `begun` names the subject and the template's version, and may bring answers. */
const newDraft = begun => (dispatch, getState) => {
	const world = worldOf(getState());
	const replaced = findDraft(getState(), subjectOf(begun));
	if (replaced) dispatch(draftDropped(replaced.id));
	const signature = begun.truckId && { signerName: world.actor.displayName };
	const draft = {
		id: newId(),
		answers: {},
		signature,
		facts: factsFor(begun, world),
		begunAt: world.now,
	};
	dispatch(draftChanged({ ...draft, ...begun }));
	return draft.id;
};

/** An inspection that was only opened is begun afresh, so that its time taken is true. */
export const isInspectionUnderWay = ({ answers, odometer, verdicts, begunAt }, now) =>
	Boolean(Object.keys(answers).length > 0 || odometer || verdicts) &&
	now <= shiftedBy(begunAt, INSPECTION_DRAFT_LIFETIME);

/**
 * Opens a form for `{ jobId }` or an inspection for `{ truckId, purpose, itemKey? }`, and returns the
 * draft's id. A draft that was begun earlier is resumed, on the version that it was begun with.
 */
export const beginForm =
	(subject, { templateId, version }) =>
	(dispatch, getState) => {
		const draft = findDraft(getState(), subjectOf({ ...subject, templateId }));
		const world = worldOf(getState());
		if (!draft || (draft.truckId && !isInspectionUnderWay(draft, world.now)))
			return dispatch(newDraft({ ...subject, templateId, templateVersion: version }));
		// Once there is ink, the draft keeps the facts that the signer was shown. An inspection's
		// defects are caught up with apart, since answers hang on them.
		if (!draft.signature?.strokes?.length) {
			const kept = draft.truckId && { defects: draft.facts.defects };
			dispatch(draftChanged({ id: draft.id, facts: { ...factsFor(draft, world), ...kept } }));
		}
		return draft.id;
	};

/** Turns to the page that holds a field or section, or the nearest one shown, and scrolls to it. */
export const showField = (id, key) => pageTurned({ id, key, reveal: true });

/** A new draft with a discarded write's answers. It has to be signed again. */
export const beginFormFrom = input => {
	const { templateVersion, answers, libraryPhotos, odometer, startedAt, place } = input;
	const unsigned = Object.entries(answers)
		.filter(([, answer]) => !answer.strokes)
		.map(([key, answer]) => [key, typeof answer === "number" ? String(answer) : answer]);
	return newDraft({
		...{ ...subjectOf(input), templateVersion, libraryPhotos, place },
		answers: Object.fromEntries(unsigned),
		odometer: odometer?.toString(),
		...(startedAt && { begunAt: startedAt }),
	});
};

function filledForm(draft, { fields }) {
	const { id, templateId, templateVersion, signature, facts } = draft;
	const { answers } = checkTypedAnswers(fields, draft.answers);
	return {
		...{ id, templateId, templateVersion, signature, facts, answers },
		libraryPhotos: draft.libraryPhotos,
		copyToken: newCopyToken(),
	};
}

function hashedSubmission(draft, version, now) {
	const { schema, evidence } = WRITES.submitForm;
	const input = parseOrRefuse(schema, {
		...filledForm(draft, version),
		jobId: draft.jobId,
		signedAt: now,
	});
	return { ...input, contentHash: contentHashOf(evidence.content(input, { version, at: now })) };
}

function filledInspection(draft, version, { outcome }) {
	const { truckId, purpose, itemKey, place, begunAt: startedAt } = draft;
	const { odometer, confirmedDefectIds, reviewedDefectIds } = outcome;
	return {
		...filledForm(draft, version),
		...{ truckId, purpose, itemKey, place, startedAt, confirmedDefectIds, reviewedDefectIds },
		odometer,
	};
}

export const submitDraft = id => (dispatch, getState) => {
	const draft = getState().drafts.byId[id];
	const version = selectDraftVersion(getState(), id);
	if (draft.jobId)
		return dispatch(saveWrite("submitForm", ({ now }) => hashedSubmission(draft, version, now)));
	const inspection = filledInspection(draft, version, selectReading(getState(), id));
	return dispatch(saveWrite("submitInspection", inspection));
};

/** Finishes what the last run of the app was doing when it ended. */
export const recoverDrafts = () => async (dispatch, getState) => {
	const { submissions, inspections, invoices } = selectRecords(getState());
	for (const { id, awaitingPhoto } of allOf(getState().drafts.byId)) {
		const locked = submissions[id] ?? inspections[id] ?? invoices[id];
		if (locked || holdsRecord(getState().queue, id)) dispatch(draftDropped(id));
		else if (awaitingPhoto) await dispatch(recoverPhoto(id));
	}
};
