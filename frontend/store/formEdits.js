import { changesBetween } from "@towing/core/forms/changes";
import { mergeDrafts } from "@towing/core/forms/merging";
import { definitionOf } from "@towing/core/forms/templateChecks";
import { allOf } from "@towing/core/records/collections";
import { newId } from "../services/ids";
import { warn } from "../services/toasts";
import { draftChanged, draftDropped } from "./drafts";
import { saveWrite } from "./saveWrite";
import { selectRecords } from "./selectors";

/**
 * A manager's edit of a template is a draft on the device, stored at every change:
 *   formId          the template
 *   mine            the definition as the manager has it
 *   base, stamp     the server's draft that it grew from
 *   changes, landed how many changes there have been, and how many of them the server has
 *   typing          whether the builder holds keys that are not in `mine` yet
 *   sent            `{ stamp, basedOn, changes }` of the last save that was queued
 *   problem         why it cannot be sent
 *   news            `{ stamp, by }` of the last edit by someone else that was taken in
 *   clashes         what they and this manager both changed, until the manager has chosen
 */
const draftIdOf = formId => `edit-${formId}`;

export const selectEdit = (state, formId) => state.drafts.byId[draftIdOf(formId)];

export const selectDefinition = (state, formId) =>
	selectEdit(state, formId)?.mine ?? definitionOf(selectRecords(state).templates[formId]);

// Long enough that a sentence being typed is one save.
const PAUSE = 1500;

const serverDraftOf = (state, formId) => state.cache.records.templates[formId];

const isQueued = (state, formId) =>
	state.queue.writes.some(({ name, input }) =>
		name === "saveTemplateDraft" ? input.templateId === formId : input.id === formId,
	);

function editOf(state, formId) {
	const { stamp, ...template } = selectRecords(state).templates[formId];
	const base = definitionOf(template);
	const begun = { id: draftIdOf(formId), formId, base, mine: base, stamp, changes: 0, landed: 0 };
	return selectEdit(state, formId) ?? begun;
}

export const editForm = (formId, mine) => (dispatch, getState) => {
	const edit = editOf(getState(), formId);
	dispatch(draftChanged({ ...edit, mine, changes: edit.changes + 1, typing: false }));
};

/** Another manager's draft waits for the typing to be handed in, or the typing would overwrite it. */
export const beginTyping = formId => (dispatch, getState) =>
	dispatch(draftChanged({ ...editOf(getState(), formId), typing: true }));

/** What keeping this manager's side of the clashes would change in the other's. */
export function selectClashingChanges(state, formId) {
	const { base, mine } = selectEdit(state, formId);
	const sides = { base, mine, theirs: definitionOf(serverDraftOf(state, formId)) };
	return changesBetween(mergeDrafts(sides, "theirs").merged, mergeDrafts(sides, "mine").merged).map(
		({ text }) => text,
	);
}

/** Takes in another manager's draft. With no `prefer`red side, a clash waits for the manager. */
export const takeInTheirs = (formId, prefer) => (dispatch, getState) => {
	const { id, base, mine, changes, landed } = selectEdit(getState(), formId);
	const template = serverDraftOf(getState(), formId);
	const theirs = definitionOf(template);
	const { merged, clashes } =
		changes === landed
			? { merged: theirs, clashes: [] }
			: mergeDrafts({ base, mine, theirs }, prefer);
	const news = { stamp: template.stamp, by: template.editedBy };
	if (clashes.length > 0 && !prefer) {
		if (getState().link.openFormId !== formId)
			warn(`Another manager changed “${mine.title}” too. Open it to choose.`);
		return dispatch(draftChanged({ id, news, clashes }));
	}
	dispatch(
		draftChanged({ id, news, clashes: null, mine: merged, base: theirs, stamp: template.stamp }),
	);
};

/** Queues what has not been sent, and gives the stamp that the server's draft will then have. */
const send = formId => async (dispatch, getState) => {
	const edit = selectEdit(getState(), formId);
	if (!edit) return selectRecords(getState()).templates[formId].stamp;
	const { id, mine, changes, landed, sent } = edit;
	const onItsWay = sent && isQueued(getState(), formId);
	const basedOn = onItsWay ? sent.stamp : edit.stamp;
	if (changes === (onItsWay ? sent.changes : landed)) return basedOn;

	const stamp = newId();
	// Noted first, so that a restart in between still knows the save for its own.
	dispatch(draftChanged({ id, sent: { stamp, basedOn, changes }, problem: null }));
	try {
		await dispatch(saveWrite("saveTemplateDraft", { ...mine, templateId: formId, basedOn, stamp }));
	} catch (error) {
		dispatch(draftChanged({ id, sent, problem: { message: error.message, changes, basedOn } }));
		throw error;
	}
	return stamp;
};

/** Publishes exactly the draft that the manager has, or nothing. */
export const publishForm = formId => async dispatch => {
	const basedOn = await dispatch(send(formId));
	return dispatch(saveWrite("publishTemplate", { templateId: formId, basedOn }));
};

/** Brings an edit in line with the server's draft, once no save of its own is on the way. */
const settle = formId => (dispatch, getState) => {
	const state = getState();
	const edit = selectEdit(state, formId);
	const template = serverDraftOf(state, formId);
	if (!edit || !template || isQueued(state, formId)) return;
	const { id, stamp, sent, changes, landed, news, clashes, typing } = edit;
	const isOpen = state.link.openFormId === formId;
	if (typing && isOpen) return;
	if (template.stamp === stamp) {
		// While the builder is open it keeps its own copy, which is not trimmed under the cursor.
		if (changes === landed && !isOpen) dispatch(draftDropped(id));
	} else if (template.stamp === sent?.stamp) {
		const base = definitionOf(template);
		dispatch(draftChanged({ id, base, stamp: sent.stamp, landed: sent.changes, sent: null }));
	} else if (!clashes || news.stamp !== template.stamp) dispatch(takeInTheirs(formId));
};

/** One save at a time, so that hours offline queue one copy of the form and not hundreds. */
function isDue(state, { formId, stamp, changes, landed, sent, problem }) {
	if (changes === landed || isQueued(state, formId)) return false;
	const refused = sent && state.queue.discarded.some(({ input }) => input.stamp === sent.stamp);
	const wouldFailAgain = [problem, refused && sent].some(
		attempt => attempt?.changes === changes && attempt.basedOn === stamp,
	);
	return serverDraftOf(state, formId)?.stamp === stamp && !wouldFailAgain;
}

/** Sends managers' edits after each pause, and takes in other managers', builder open or not. */
export function startFormSaver({ store, watch }) {
	const edits = () => allOf(store.getState().drafts.byId).filter(({ formId }) => formId);
	const due = () => edits().filter(edit => isDue(store.getState(), edit));
	// A failure is kept on the edit, where the builder shows it.
	const sendDue = () => Promise.allSettled(due().map(({ formId }) => store.dispatch(send(formId))));
	let timer;

	const stop = watch(
		[
			state => state.drafts.byId,
			state => state.queue.writes,
			state => state.cache.records.templates,
			state => state.link.openFormId,
		],
		() => {
			for (const { formId } of edits()) store.dispatch(settle(formId));
			clearTimeout(timer);
			if (due().length > 0) timer = setTimeout(sendDue, PAUSE);
		},
	);
	return () => {
		stop();
		clearTimeout(timer);
	};
}
