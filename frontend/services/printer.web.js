export async function printToPdf(html, company) {
	const { pdfFromHtml } = await import("./pdfEngine.web");
	return URL.createObjectURL(await pdfFromHtml(html, company));
}

export async function sharePdf(uri, fileName) {
	Object.assign(document.createElement("a"), { href: uri, download: fileName }).click();
}

export const SHARE_LABEL = "Download PDF";
