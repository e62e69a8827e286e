import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { wasJustTaken } from "./cameraSource";

const LONGEST_SIDE = 1280;
const PICKER = { mediaTypes: ["images"] };

/** Re-encoding turns HEIC into JPEG, applies the rotation and drops the GPS tags. */
async function asSmallJpeg(photo) {
	const editor = ImageManipulator.manipulate(photo.uri);
	if (Math.max(photo.width, photo.height) > LONGEST_SIDE) {
		editor.resize(photo.width > photo.height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
	}
	try {
		const image = await editor.renderAsync();
		return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.7 })).uri;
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
