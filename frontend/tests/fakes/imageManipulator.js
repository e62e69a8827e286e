import { Buffer } from "node:buffer";
import { phone, writeToCache } from "./phone";

export const SaveFormat = { JPEG: "jpeg", PNG: "png" };

const FIRST_BYTES = { jpeg: "ffd8ffe0", png: "89504e470d0a1a0a" };

/** The saved "image" names its source and its size, behind its format's first bytes. */
function manipulate(uri) {
	let size = "full size";
	const context = {
		resize({ width, height }) {
			size = width ? `${width} wide` : `${height} high`;
			return context;
		},
		async renderAsync() {
			const source = phone.files.get(uri);
			if (!source?.length) throw new Error("Could not load the image.");
			const saveAsync = async ({ format = SaveFormat.JPEG } = {}) => {
				const parts = [Buffer.from(FIRST_BYTES[format], "hex"), Buffer.from(`${source}, ${size}`)];
				const bytes = Buffer.concat(parts);
				return { uri: writeToCache(format, bytes), base64: bytes.toString("base64") };
			};
			return { saveAsync };
		},
	};
	return context;
}

export const ImageManipulator = { manipulate };
