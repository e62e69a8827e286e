import { allOf } from "@towing/core/records/collections";
import { changesToWorkflow } from "@towing/core/workflows/changes";
import { copyStarter } from "@towing/core/workflows/copying";
import { editablePart, isSameWorkflow, standardWorkflow } from "@towing/core/workflows/editing";
import { latestWorkflowOf, serviceKeyOf } from "@towing/core/workflows/versions";
import { draftChanged, draftDropped } from "./drafts";
import { saveWrite } from "./saveWrite";
import { selectRecords } from "./selectors";

// A draft is `{ workflow, basedOnId }`. Naming its base keeps that version on the device.
export const workflowDraftId = serviceType => `workflow:${serviceKeyOf(serviceType)}`;

export const workflowDraftsIn = drafts => allOf(drafts.byId).filter(({ workflow }) => workflow);

/** A service as its editor sees it. It is `overtaken` if other edits were published meanwhile. */
export function editingOf(records, draft, serviceType) {
	const published = latestWorkflowOf(records, serviceType);
	const overtaken =
		Boolean(draft && published) &&
		draft.basedOnId !== published.id &&
		changesToWorkflow(published, draft.workflow, records).length > 0;
	return {
		...{ published, overtaken, edited: Boolean(draft) },
		basedOnId: overtaken ? draft.basedOnId : (published?.id ?? null),
		workflow: editablePart(draft?.workflow ?? published ?? standardWorkflow(serviceType)),
	};
}

const editingIn = (state, serviceType) =>
	editingOf(selectRecords(state), state.drafts.byId[workflowDraftId(serviceType)], serviceType);

export const discardWorkflowEdits = serviceType => draftDropped(workflowDraftId(serviceType));

/** `changes` may hold `steps`, `rateIds`, and the `basedOnId` that the edits now build on. */
export const editWorkflow = (serviceType, changes) => (dispatch, getState) => {
	const { published, workflow: before, basedOnId: base } = editingIn(getState(), serviceType);
	const { basedOnId, ...rest } = { ...before, basedOnId: base, ...changes };
	const workflow = editablePart(rest);
	dispatch(
		published && isSameWorkflow(published, workflow)
			? discardWorkflowEdits(serviceType)
			: draftChanged({ id: workflowDraftId(serviceType), workflow, basedOnId }),
	);
};

export const publishWorkflowEdits = serviceType => async (dispatch, getState) => {
	const { workflow, basedOnId } = editingIn(getState(), serviceType);
	const published = await dispatch(saveWrite("publishWorkflow", { ...workflow, basedOnId }));
	dispatch(discardWorkflowEdits(serviceType));
	return published;
};

export const retireWorkflow = published =>
	saveWrite("publishWorkflow", {
		...editablePart(published),
		...{ basedOnId: published.id, retired: true },
	});

export const copyWorkflowStarter = starter => async (dispatch, getState) => {
	const write = (name, body) => dispatch(saveWrite(name, body));
	const workflow = await copyStarter(starter, selectRecords(getState()), write);
	dispatch(editWorkflow(starter.serviceType, workflow));
};

/** The last publish for a service that the server refused after it had been queued. */
export const findRefusedPublish = ({ queue }, serviceType) =>
	queue.discarded.findLast(
		({ name, input }) =>
			name === "publishWorkflow" &&
			!input.retired &&
			serviceKeyOf(input.serviceType) === serviceKeyOf(serviceType),
	);
