import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import {
	DOCUMENT_INK,
	PAGE_MARGIN,
	PHOTO_BOX,
	documentStyles,
} from "@towing/core/documents/styles";
import { Asset } from "expo-asset";
import htmlToPdfmake from "html-to-pdfmake";
import { drawOtherScripts } from "./pdfScripts.web";

const [normal, bold] = [Inter_400Regular, Inter_600SemiBold].map(
	font => new URL(Asset.fromModule(font).uri, location.href).href,
);
const FONTS = { Inter: { normal, bold, italics: normal, bolditalics: bold } };

let worker;

function layOut(definition) {
	worker ??= new Worker(new URL("./pdfWorker.web", window.location.href));
	const { port1, port2 } = new MessageChannel();
	return new Promise((resolve, reject) => {
		port1.onmessage = ({ data: { pdf, failure } }) =>
			pdf ? resolve(pdf) : reject(new Error(failure));
		worker.addEventListener("error", () => {
			worker = undefined;
			reject(new Error("The PDF could not be made. Reload the page, then try again."));
		});
		worker.postMessage({ definition, fonts: FONTS }, [port2]);
	});
}

const TITLES = "body > h2, .question, .lead";
const OWN_LAYOUTS = ["photos", "checklist", "banner"];
const LINE_ROOM = 30;
// A row of signatures, with their names and a few lines below.
const CHAIN_ROOM = 150;

/** The points that must be left on a page for an element to begin there. */
function roomFor(element) {
	if (element.matches(TITLES)) return LINE_ROOM + roomFor(element.nextElementSibling);
	if (element.matches(".chain")) return CHAIN_ROOM;
	if (element.matches(".diagram"))
		return LINE_ROOM + Number(element.querySelector("svg").getAttribute("height"));
	return LINE_ROOM + (element.matches(".photos") ? LINE_ROOM + PHOTO_BOX.height : 0);
}

/** Says in pdfmake's terms what the page's CSS says about tables, photos and page breaks. */
function applyLayout(page) {
	const setOptions = (selector, optionsFor) => {
		for (const element of page.querySelectorAll(selector)) {
			element.dataset.pdfmake = JSON.stringify(optionsFor(element));
		}
	};
	setOptions("table", table => ({
		widths: table.dataset.widths.split(" "),
		layout: OWN_LAYOUTS.find(name => table.classList.contains(name)) ?? "ruled",
		dontBreakRows: table.matches(".photos"),
	}));
	// The worker's `pageBreakBefore` is told only a few of a node's properties, and this is one.
	setOptions(TITLES, title => ({ headlineLevel: roomFor(title) }));
	setOptions("img", () => ({ fit: [PHOTO_BOX.width, PHOTO_BOX.height], margin: [0, 2, 0, 2] }));
	setOptions(".together", () => ({ unbreakable: true }));
}

const NO_TAG_STYLES = { h1: null, h2: null, h3: null, p: null };

export async function pdfFromHtml(html, company) {
	const page = new DOMParser().parseFromString(html, "text/html");
	const styles = documentStyles(company);
	applyLayout(page);
	drawOtherScripts(page, styles);
	const definition = {
		info: { title: page.title },
		pageSize: company.paperSize.toUpperCase(),
		pageMargins: PAGE_MARGIN,
		// Inter's contextual alternates would change the characters that a reader copies or searches.
		defaultStyle: {
			font: "Inter",
			fontSize: 10,
			color: DOCUMENT_INK,
			fontFeatures: { calt: false },
		},
		styles,
		content: htmlToPdfmake(page.body.innerHTML, { defaultStyles: NO_TAG_STYLES }),
	};
	return layOut(definition);
}
