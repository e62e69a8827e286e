import { versionKey } from "@towing/core/forms/versions";
import { PRETEND } from "@towing/core/workflows/pretend";
import { changesReceived } from "./cache";
import { draftChanged } from "./drafts";
import { beginForm, factsFor, findDraft } from "./forms";
import { worldOf } from "./selectors";

const NAMED = { templateId: PRETEND.templateId, templateVersion: 1 };

const pretendVersion = definition => ({
	...{ id: versionKey(NAMED), templateId: NAMED.templateId, version: NAMED.templateVersion },
	...{ authorities: [], publishedAt: "" },
	...definition,
});

/** A Rehearsal's `begin`, for filling a form that need not be published. */
export const rehearseForm = definition => dispatch => {
	const version = pretendVersion(definition);
	const { jobId, truckId } = PRETEND;
	dispatch(changesReceived({ templateVersions: [version] }));
	const draftId = dispatch(
		beginForm(version.kind === "inspection" ? { truckId } : { jobId }, version),
	);
	return { name: "Form", params: { draftId } };
};

/** Swaps in an edited form and keeps the answers so far. Gives the draft, if it is still open. */
export const reviseRehearsedForm = definition => (dispatch, getState) => {
	dispatch(changesReceived({ templateVersions: [pretendVersion(definition)] }));
	const draft = findDraft(getState(), NAMED);
	if (draft) dispatch(draftChanged({ id: draft.id, facts: factsFor(draft, worldOf(getState())) }));
	return draft;
};
