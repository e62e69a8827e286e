import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

const LONGEST_SIDE = 1280;
const PICKER = { mediaTypes: ["images"] };

/** Re-encoding turns HEIC into JPEG, applies the rotation and drops the GPS tags. */
async function asSmallJpeg(result) {
	const photo = result?.assets?.[0];
	if (!photo) return undefined;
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

/** The new photo's URI, or nothing if the driver backs out. A denied camera opens the library. */
export async function takePhoto() {
	const { granted } = await ImagePicker.requestCameraPermissionsAsync();
	const launch = granted ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
	return asSmallJpeg(await launch(PICKER));
}

/** Android may kill the app while the camera is open, and hands over the photo at the next launch. */
export const photoTakenBeforeRestart = async () =>
	asSmallJpeg(await ImagePicker.getPendingResultAsync());
