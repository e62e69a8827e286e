import { getDocument } from "pdfjs-dist/legacy/build/pdf.mjs";
import { eventually } from "./browser.js";

export async function textOfPdf(bytes) {
	const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
	let text = "";
	for (let number = 1; number <= pdf.numPages; number++) {
		const { items } = await (await pdf.getPage(number)).getTextContent();
		text += items.map(({ str, hasEOL }) => (hasEOL ? `${str} ` : str)).join("") + " ";
	}
	return text.replace(/\s+/g, " ");
}

/** A job's documents on the server, each with its PDF's `bytes` and `text`, once all have one. */
export async function pdfsOfJob(caller, jobId, count) {
	const documents = await eventually(async () => {
		const { items } = await caller.ok(`GET /documents?jobId=${jobId}`);
		return items.length >= count && items.every(({ pdfUrl }) => pdfUrl) && items;
	}, `${count} PDFs on the server`);
	return Promise.all(
		documents.map(async document => {
			const bytes = await caller.ok(`GET ${document.pdfUrl}`);
			return { ...document, bytes, text: await textOfPdf(bytes) };
		}),
	);
}
