import { z } from "zod";
import { LIMITS } from "../../limits.js";
import { fileUrl } from "../../records/files.js";
import { looseText } from "../../values/schemas.js";
import { invertedRange, unnamedOrRepeated } from "./settingChecks.js";

const TOO_MANY = `Keep ${LIMITS.photosPerField} photos at most.`;
const A_COUNT = `A number of photos is from 0 to ${LIMITS.photosPerField}.`;
const photoCount = z.int(A_COUNT).min(0, A_COUNT).max(LIMITS.photosPerField, A_COUNT).optional();

export const photoList = z.array(fileUrl).max(LIMITS.photosPerField, TOO_MANY);

/** `index` is a slot or a photo to retake. Without it, the photo is one more. */
export function withPhotoAt(photos = [], url, index) {
	if (index === undefined) return photos.includes(url) ? photos : [...photos, url];
	const length = Math.max(photos.length, index + 1);
	return Array.from({ length }, (_, at) => (at === index ? url : (photos[at] ?? null)));
}

/** A `{ url?, caption? }` for each slot, filled or not, and then for each extra photo. */
export const photosInSlots = (photos, slots = []) =>
	Array.from({ length: Math.max(photos.length, slots.length) }, (_, index) => ({
		url: photos[index],
		caption: slots[index],
	}));

/** A slot stays where it is, empty, and an extra photo closes up. Nothing is left of the last one. */
export function withoutPhotoAt(photos, index, slots = []) {
	const rest = photos.flatMap((url, at) =>
		at !== index ? [url] : at < slots.length ? [null] : [],
	);
	return rest.some(Boolean) ? rest : undefined;
}

/** Where a photo beyond the named ones goes, or nothing if there is no room. Slots keep theirs. */
export function placeForExtra(photos, { slots = [], max = LIMITS.photosPerField }) {
	const index = Math.max(photos.length, slots.length);
	return index < max ? { index } : undefined;
}

const taken = photos => photos.filter(Boolean);

/** The nth photo is the nth slot's, and `null` skips a slot. Any further photos are extras. */
export const photo = {
	name: "Photo",
	settings: {
		min: photoCount,
		max: photoCount,
		slots: z.array(looseText("the photo's name")).max(LIMITS.photosPerField).optional(),
	},
	answer: z
		.array(fileUrl.nullable(), "Give a list of photos.")
		.max(LIMITS.photosPerField, TOO_MANY),
	isBlank: answer => Array.isArray(answer) && answer.every(url => url === null),
	missing: "Add a photo.",
	problem(photos, { required, slots = [], min, max }) {
		const empty = slots.filter((_, index) => !photos[index]);
		if (required && empty.length > 0) return `Still needed: ${empty.join(", ")}.`;
		const { length } = taken(photos);
		return (
			(length < min && `Add at least ${min} photos.`) || (length > max && `Keep ${max} at most.`)
		);
	},
	settingProblem: field =>
		invertedRange(field) ||
		(field.max === 0 && "It allows no photos.") ||
		(field.slots?.length > field.max && "It names more photos than its maximum allows.") ||
		unnamedOrRepeated(field.slots, "photo"),
	files: taken,
	withPhoto: (photos, url, { index }) => withPhotoAt(photos, url, index),
	shown: (photos, { slots }) => ({
		photos: photosInSlots(photos, slots).filter(({ url, caption }) => url || caption),
	}),
};
