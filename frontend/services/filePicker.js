import { getDocumentAsync } from "expo-document-picker";

/**
 * `{ size, part }`, or nothing if the user backs out. Every type is offered, because phones
 * label a CSV file in many ways and the server judges a file by its bytes.
 */
export async function pickFile() {
	const { assets } = await getDocumentAsync({ base64: false });
	if (!assets?.length) return undefined;
	// A browser gives a File. A phone gives a URI, and Android fails an upload that has no type.
	const [{ size, uri, file }] = assets;
	return { size, part: file ?? { uri, name: "file", type: "application/octet-stream" } };
}
