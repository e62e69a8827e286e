export async function printToPdf(html, company) {
	const { pdfFromHtml } = await import("./pdfEngine.web");
	return URL.createObjectURL(await pdfFromHtml(html, company));
}

async function download(uri, fileName) {
	Object.assign(document.createElement("a"), { href: uri, download: fileName }).click();
}

export const sharePdf = download;

const downloadAs = type => (content, fileName) =>
	download(URL.createObjectURL(new Blob([content], { type })), fileName);

export const shareJson = downloadAs("application/json");

export const shareCsv = downloadAs("text/csv");

export const SHARE_LABEL = "Download PDF";
