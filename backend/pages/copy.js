import { DEFAULT_BRAND_COLOUR } from "@towing/core/company/brandColours";
import { documentHtml, pageHtml } from "@towing/core/documents/document";
import { markup } from "@towing/core/documents/html";

const messagePage = (title, message) =>
	pageHtml({
		title,
		company: { primaryColor: DEFAULT_BRAND_COLOUR, paperSize: "a4" },
		body: markup`<h1 class="title">${title}</h1><p>${message}</p>`,
	});

export const NOT_RECEIVED_PAGE = messagePage(
	"Not received yet",
	"The driver's phone may still be out of signal. Try this link again later.",
);

export const copyPage = ({ document, images }) =>
	document.record ? documentHtml(document, images) : messagePage("Set aside", document.notice);
