import { FIELD_TYPES } from "@towing/core/forms/fieldTypes";
import { lookUp } from "@towing/core/records/collections";
import { photoSource, photoTakenBeforeRestart, takePhoto } from "../services/camera";
import { answerChanged, draftChanged } from "./drafts";
import { selectDraftVersion } from "./paging";
import { NOT_SAVED } from "./saveWrite";

const notSaved = cause => Promise.reject(new Error(NOT_SAVED, { cause }));

const placePhoto =
	(id, { key, place }, url, fromLibrary) =>
	(dispatch, getState) => {
		const draft = getState().drafts.byId[id];
		const field = selectDraftVersion(getState(), id).fields.find(each => each.key === key);
		const answer = FIELD_TYPES[field.type].withPhoto(lookUp(draft.answers, key), url, place);
		// The mark goes in first, so that no stored draft has the photo without it.
		if (fromLibrary)
			dispatch(draftChanged({ id, libraryPhotos: [...(draft.libraryPhotos ?? []), url] }));
		dispatch(answerChanged({ id, key, answer }));
	};

/** The draft stops waiting whatever happens, or it would claim the next photo that is recovered. */
const landPhoto = (id, getPhoto) => async (dispatch, getState, account) => {
	const awaited = () => getState().drafts.byId[id]?.awaitingPhoto;
	// Kept here, since the driver may ask for another photo while this one is resized.
	const mine = awaited();
	try {
		const photo = await getPhoto(mine.source);
		const url = photo && (await account.files.keep(photo.uri).catch(notSaved));
		if (url && getState().drafts.byId[id]) dispatch(placePhoto(id, mine, url, photo.fromLibrary));
	} finally {
		if (awaited() === mine) dispatch(draftChanged({ id, awaitingPhoto: null }));
	}
};

/**
 * `place` is the type's `{ index?, mark? }`. The draft is stored first, with where the photo belongs,
 * in case the app dies behind the camera.
 */
export const addPhoto =
	(id, key, place = {}) =>
	async (dispatch, _getState, account) => {
		dispatch(draftChanged({ id, awaitingPhoto: { key, place, source: await photoSource() } }));
		const stored = account.confirmStored("drafts");
		await dispatch(landPhoto(id, source => stored.then(() => takePhoto(source), notSaved)));
	};

export const recoverPhoto = id => landPhoto(id, photoTakenBeforeRestart);
