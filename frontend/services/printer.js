import { PAGE_MARGIN } from "@towing/core/documents/styles";
import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

const PAPER = { letter: { width: 612, height: 792 }, a4: { width: 595, height: 842 } };
// For iOS. Android takes its margins from the page's CSS.
const margins = { top: PAGE_MARGIN, right: PAGE_MARGIN, bottom: PAGE_MARGIN, left: PAGE_MARGIN };

/** The URI of a temporary PDF. */
export const printToPdf = async (html, { paperSize }) =>
	(await printToFileAsync({ html, ...PAPER[paperSize], margins })).uri;

/** The share sheet shows a file's own name, so the file is first made under the one to show. */
async function share(fileName, fill, type) {
	const named = new File(Paths.cache, fileName);
	await fill(named);
	await shareAsync(named.uri, type);
}

export const sharePdf = (uri, fileName) =>
	share(fileName, named => new File(uri).copy(named, { overwrite: true }), {
		mimeType: "application/pdf",
		UTI: "com.adobe.pdf",
	});

export const shareJson = (text, fileName) =>
	share(fileName, named => named.write(text), { mimeType: "application/json", UTI: "public.json" });

export const shareCsv = (bytes, fileName) =>
	share(fileName, named => named.write(bytes), {
		mimeType: "text/csv",
		UTI: "public.comma-separated-values-text",
	});

export const SHARE_LABEL = "Share PDF";
