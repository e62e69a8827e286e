import { fileNameOf } from "../values/words.js";
import { submissionLayout } from "./formLayout.js";
import { markup } from "./html.js";
import { inspectionLayout } from "./inspectionLayout.js";
import { invoiceLayout } from "./invoiceLayout.js";
import { paragraph } from "./parts.js";
import { repairLayout } from "./repairLayout.js";
import { documentCss } from "./styles.js";

const LAYOUTS = {
	submission: submissionLayout,
	inspection: inspectionLayout,
	repair: repairLayout,
	invoice: invoiceLayout,
};

export const documentTitle = ({ kind, record }) => LAYOUTS[kind].title(record);

/** With what tells it from others of the same title, where the title has no number. */
export function pdfFileName(document) {
	const subject = LAYOUTS[document.kind].subject?.(document.record) ?? [];
	return fileNameOf([documentTitle(document).slice(0, 60), ...subject], "pdf");
}

export const imagesInDocument = ({ kind, record }) => LAYOUTS[kind].files(record);

/** A provisional invoice is never attached, and neither is a void one. */
export const awaitsPdf = ({ kind, record }) => !record.pdfUrl && !LAYOUTS[kind].notice?.(record);

function letterhead({ name, address, phone, licenceNumber, taxNumber }) {
	const details = [
		address,
		phone,
		licenceNumber && `Licence ${licenceNumber}`,
		taxNumber && `Tax number ${taxNumber}`,
	].filter(Boolean);
	return [paragraph(name, "brand"), details.length > 0 && paragraph(details.join(" · "), "quiet")];
}

export function pageHtml({ title, company, body }) {
	// The CSS holds only checked values, and has no character that escaping would change.
	return String(
		markup`<!doctype html><html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1"><title>${title}</title><style>${documentCss(company)}</style></head><body>${body}</body></html>`,
	);
}

/**
 * The one HTML page for a record, behind every PDF, web copy and on-screen view.
 * `images` maps file URLs to data URLs; `notice` replaces the record's own warning line, and
 * `followUps` are what has been added to an inspection since it was signed.
 */
export function documentHtml({ kind, record, notice, followUps }, images = {}) {
	const layout = LAYOUTS[kind];
	const { company } = record.facts;
	const title = layout.title(record);
	const warning = notice ?? layout.notice?.(record);
	const body = [
		letterhead(company),
		markup`<h1 class="title">${title}</h1>`,
		warning && paragraph(warning, "notice"),
		layout.body(record, images, followUps),
	];
	return pageHtml({ title, company, body });
}
