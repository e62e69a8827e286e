import { Buffer } from "node:buffer";
import { phone, writeToCache } from "./phone";

/** The "PDF" is the page's HTML behind a PDF's first bytes, so a test can read what was uploaded. */
export async function printToFileAsync(options) {
	if (/src="file:/.test(options.html)) throw new Error("iOS loads no local image URLs.");
	phone.printed.push(options);
	return { uri: writeToCache("pdf", Buffer.from(`%PDF-1.4\n${options.html}`)), numberOfPages: 1 };
}
