import { factsOf } from "@towing/core/documents/facts";
import { checkTypedAnswers } from "@towing/core/forms/answers";
import { findVersion } from "@towing/core/forms/versions";
import { readOdometer } from "@towing/core/inspections/odometer";
import { allOf } from "@towing/core/records/collections";
import { contentHashOf } from "@towing/core/signatures/contentHash";
import { parseOrRefuse } from "@towing/core/values/schemas";
import { HOUR, shiftedBy } from "@towing/core/values/time";
import { WRITES } from "@towing/core/writes/catalogue";
import { photoTakenBeforeRestart, takePhoto } from "../services/camera";
import { newCopyToken, newId } from "../services/ids";
import { answerChanged, draftChanged, draftDropped } from "./drafts";
import { holdsRecord } from "./queue";
import { NOT_SAVED, saveWrite } from "./saveWrite";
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
		page: 0,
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

/** A new draft with a discarded write's answers. It has to be signed again. */
export const beginFormFrom = ({
	jobId,
	truckId,
	templateId,
	templateVersion,
	answers,
	odometer,
}) => {
	const unsigned = Object.entries(answers)
		.filter(([, answer]) => !answer.strokes)
		.map(([key, answer]) => [key, typeof answer === "number" ? String(answer) : answer]);
	return newDraft({
		jobId,
		truckId,
		templateId,
		templateVersion,
		answers: Object.fromEntries(unsigned),
		odometer: odometer?.toString(),
	});
};

const filledForm = ({ id, templateId, templateVersion, answers, signature, facts }, records) => ({
	...{ id, templateId, templateVersion, signature, facts },
	answers: checkTypedAnswers(findVersion(records, { templateId, templateVersion }).fields, answers)
		.answers,
	copyToken: newCopyToken(),
});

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
	const { truckId, odometer } = draft;
	const inspection = ({ records }) => ({
		...filledForm(draft, records),
		truckId,
		odometer: readOdometer(odometer).value,
	});
	return dispatch(saveWrite("submitInspection", inspection));
};

const notSaved = cause => Promise.reject(new Error(NOT_SAVED, { cause }));

function photoAdded(state, id, url) {
	const draft = state.drafts.byId[id];
	const key = draft.awaitingPhoto;
	const { fields } = findVersion(selectRecords(state), draft);
	const { type } = fields.find(field => field.key === key);
	const old = draft.answers[key];
	const added = (photos = []) => [...new Set([...photos, url])];
	const answer = type === "photo" ? added(old) : { ...old, photos: added(old?.photos) };
	return answerChanged({ id, key, answer });
}

/** The draft stops waiting whatever happens, or it would claim the next photo that is recovered. */
const landPhoto = (id, getPhoto) => async (dispatch, getState, account) => {
	const stillWaits = () => getState().drafts.byId[id]?.awaitingPhoto;
	try {
		const uri = await getPhoto();
		const url = uri && (await account.files.keep(uri).catch(notSaved));
		if (url && stillWaits()) dispatch(photoAdded(getState(), id, url));
	} finally {
		if (stillWaits()) dispatch(draftChanged({ id, awaitingPhoto: null }));
	}
};

/** The draft is stored first, with where the photo belongs, in case the app dies behind the camera. */
export const addPhoto = (id, key) => (dispatch, _getState, account) => {
	dispatch(draftChanged({ id, awaitingPhoto: key }));
	return dispatch(landPhoto(id, () => account.confirmStored("drafts").then(takePhoto, notSaved)));
};

/** Finishes what the last run of the app was doing when it ended. */
export const recoverDrafts = () => async (dispatch, getState) => {
	const { submissions, inspections, invoices } = selectRecords(getState());
	for (const { id, awaitingPhoto } of allOf(getState().drafts.byId)) {
		const locked = submissions[id] ?? inspections[id] ?? invoices[id];
		if (locked || holdsRecord(getState().queue, id)) dispatch(draftDropped(id));
		else if (awaitingPhoto) await dispatch(landPhoto(id, photoTakenBeforeRestart));
	}
};
