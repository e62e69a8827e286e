import { findVersion, versionKey } from "@towing/core/forms/versions";
import { PRETEND } from "@towing/core/workflows/pretend";
import { changesReceived } from "./cache";
import { draftChanged } from "./drafts";
import { beginForm, factsFor, findDraft } from "./forms";
import { selectRecords, worldOf } from "./selectors";

const NAMED = { templateId: PRETEND.templateId, templateVersion: 1 };

const pretendVersion = definition => ({
	...{ id: versionKey(NAMED), templateId: NAMED.templateId, version: NAMED.templateVersion },
	...{ authorities: [], publishedAt: "" },
	...definition,
});

const retypeTruck = type => (dispatch, getState) => {
	const truck = selectRecords(getState()).trucks[PRETEND.truckId];
	if (type && type !== truck.type) dispatch(changesReceived({ trucks: [{ ...truck, type }] }));
};

/** A Rehearsal's `begin`, for filling a form that need not be published. */
export const rehearseForm = (definition, truckType) => dispatch => {
	const version = pretendVersion(definition);
	const { jobId, truckId } = PRETEND;
	dispatch(retypeTruck(truckType));
	dispatch(changesReceived({ templateVersions: [version] }));
	const draftId = dispatch(
		beginForm(
			version.kind === "inspection" ? { truckId, purpose: "pre_trip" } : { jobId },
			version,
		),
	);
	return { name: "Form", params: { draftId } };
};

/** Swaps in an edited form or another truck, and keeps the answers. Gives the draft, if still open. */
export const reviseRehearsedForm = (definition, truckType) => (dispatch, getState) => {
	const draft = findDraft(getState(), NAMED);
	if (!draft) return undefined;
	const before = findVersion(selectRecords(getState()), NAMED).fields;
	const types = new Map(definition.fields.map(({ key, type }) => [key, type]));
	// A control cannot hold the answer of another type.
	const kept = before.filter(
		({ key, type }) => Object.hasOwn(draft.answers, key) && types.get(key) === type,
	);
	const answers = Object.fromEntries(kept.map(({ key }) => [key, draft.answers[key]]));
	dispatch(draftChanged({ id: draft.id, answers }));
	dispatch(retypeTruck(truckType));
	dispatch(changesReceived({ templateVersions: [pretendVersion(definition)] }));
	dispatch(draftChanged({ id: draft.id, facts: factsFor(draft, worldOf(getState())) }));
	return draft;
};
