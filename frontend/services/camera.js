import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { wasJustTaken } from "./cameraSource";

const LONGEST_SIDE = 1280;
const QUALITIES = [0.85, 0.7, 0.55, 0.4];
const MOST_BYTES = 330_000;
const PICKER = { mediaTypes: ["images"] };

/** Gravel or a grainy night takes several times the bytes of a plain door, so each is measured. */
async function saveSmall(image, [compress, ...coarser] = QUALITIES) {
	const { uri, base64 } = await image.saveAsync({
		format: SaveFormat.JPEG,
		compress,
		base64: true,
	});
	const fits = (base64.length * 3) / 4 <= MOST_BYTES;
	return fits || coarser.length === 0 ? uri : saveSmall(image, coarser);
}

/** Re-encoding turns HEIC into JPEG, applies the rotation and drops the GPS tags. */
async function asSmallJpeg(photo) {
	const editor = ImageManipulator.manipulate(photo.uri);
	if (Math.max(photo.width, photo.height) > LONGEST_SIDE) {
		editor.resize(photo.width > photo.height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
	}
	try {
		return await saveSmall(await editor.renderAsync());
	} catch (cause) {
		throw new Error("That picture could not be read. Take a photo, or choose a JPEG or PNG.", {
			cause,
		});
	}
}

/** Where the next photo will come from: "camera" or, if that is denied, "library". */
export const photoSource = async () =>
	(await ImagePicker.requestCameraPermissionsAsync()).granted ? "camera" : "library";

async function photoFrom(source, picking) {
	const openedAt = Date.now();
	const photo = (await picking)?.assets?.[0];
	if (!photo) return undefined;
	const fromLibrary = source === "library" || !wasJustTaken(photo, openedAt);
	return { uri: await asSmallJpeg(photo), fromLibrary };
}

/** `{ uri, fromLibrary }`, or nothing if the driver backs out. */
export const takePhoto = source =>
	photoFrom(
		source,
		source === "camera"
			? ImagePicker.launchCameraAsync(PICKER)
			: ImagePicker.launchImageLibraryAsync(PICKER),
	);

/** Android may kill the app while the camera is open, and hands over the photo at the next launch. */
export const photoTakenBeforeRestart = source =>
	photoFrom(source, ImagePicker.getPendingResultAsync());
