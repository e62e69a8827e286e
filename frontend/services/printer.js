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

export async function sharePdf(uri, fileName) {
	const named = new File(Paths.cache, fileName);
	await new File(uri).copy(named, { overwrite: true });
	await shareAsync(named.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
}

export const SHARE_LABEL = "Share PDF";
