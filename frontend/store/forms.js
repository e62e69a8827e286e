import { factsOf } from "@towing/core/documents/facts";
import { checkTypedAnswers } from "@towing/core/forms/answers";
import { findVersion } from "@towing/core/forms/versions";
import { readOdometer } from "@towing/core/inspections/odometer";
import { allOf } from "@towing/core/records/collections";
import { contentHashOf } from "@towing/core/signatures/contentHash";
import { parseOrRefuse } from "@towing/core/values/schemas";
import { HOUR, shiftedBy } from "@towing/core/values/time";
import { WRITES } from "@towing/core/writes/catalogue";
import { newCopyToken, newId } from "../services/ids";
import { draftChanged, draftDropped, pageTurned } from "./drafts";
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
	const { jobs, trucks } = world.records;
	const { fields } = findVersion(world.records, draft);
	return factsOf({ job: jobs[draft.jobId], truck: trucks[draft.truckId], fields }, world);
}

/** `begun` names the subject and the template's version, and may bring answers. */
const newDraft = begun => (dispatch, getState) => {
	const world = worldOf(getState());
	const { jobId, truckId, templateId } = begun;
	const replaced = findDraft(getState(), { jobId, truckId, templateId });
	if (replaced) dispatch(draftDropped(replaced.id));
	const signature = truckId && { signerName: world.actor.displayName };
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

/**
 * Opens a form for `{ jobId }` or an inspection for `{ truckId }`, and returns the draft's id.
 * A draft that was begun earlier is resumed, on the version that it was begun with.
 */
export const beginForm =
	(subject, { templateId, version }) =>
	(dispatch, getState) => {
		const world = worldOf(getState());
		const draft = findDraft(getState(), { ...subject, templateId });
		const stale = draft?.truckId && shiftedBy(draft.begunAt, INSPECTION_DRAFT_LIFETIME) < world.now;
		if (!draft || stale)
			return dispatch(newDraft({ ...subject, templateId, templateVersion: version }));
		// Once there is ink, the draft keeps the facts that the signer was shown.
		if (!draft.signature?.strokes?.length)
			dispatch(draftChanged({ id: draft.id, facts: factsFor(draft, world) }));
		return draft.id;
	};

/** Turns to the page that holds a field or section, or the nearest one shown, and scrolls to it. */
export const showField = (id, key) => pageTurned({ id, key, reveal: true });

/** A new draft with a discarded write's answers. It has to be signed again. */
export const beginFormFrom = ({
	jobId,
	truckId,
	purpose,
	templateId,
	templateVersion,
	answers,
	libraryPhotos,
	odometer,
}) => {
	const unsigned = Object.entries(answers)
		.filter(([, answer]) => !answer.strokes)
		.map(([key, answer]) => [key, typeof answer === "number" ? String(answer) : answer]);
	return newDraft({
		jobId,
		truckId,
		purpose,
		templateId,
		templateVersion,
		answers: Object.fromEntries(unsigned),
		libraryPhotos,
		odometer: odometer?.toString(),
	});
};

function filledForm(draft, records) {
	const { id, templateId, templateVersion, signature, facts } = draft;
	const { fields } = findVersion(records, draft);
	const { answers } = checkTypedAnswers(fields, draft.answers);
	return {
		...{ id, templateId, templateVersion, signature, facts, answers },
		libraryPhotos: draft.libraryPhotos,
		copyToken: newCopyToken(),
	};
}

function hashedSubmission(draft, { records, now }) {
	const { schema, evidence } = WRITES.submitForm;
	const input = parseOrRefuse(schema, {
		...filledForm(draft, records),
		jobId: draft.jobId,
		signedAt: now,
	});
	const content = evidence.content(input, { version: findVersion(records, input), at: now });
	return { ...input, contentHash: contentHashOf(content) };
}

export const submitDraft = id => (dispatch, getState) => {
	const draft = getState().drafts.byId[id];
	if (draft.jobId)
		return dispatch(saveWrite("submitForm", world => hashedSubmission(draft, world)));
	const { truckId, purpose, odometer } = draft;
	const inspection = ({ records }) => ({
		...filledForm(draft, records),
		truckId,
		purpose,
		odometer: readOdometer(odometer).value,
	});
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
