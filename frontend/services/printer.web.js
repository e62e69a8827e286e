export async function printToPdf(html, company) {
	const { pdfFromHtml } = await import("./pdfEngine.web");
	return URL.createObjectURL(await pdfFromHtml(html, company));
}

async function download(uri, fileName) {
	Object.assign(document.createElement("a"), { href: uri, download: fileName }).click();
}

export const sharePdf = download;

export const shareJson = (text, fileName) =>
	download(URL.createObjectURL(new Blob([text], { type: "application/json" })), fileName);

export const SHARE_LABEL = "Download PDF";
