import { BANNER_PADDING, CHECKLIST_PADDING, RULE_COLOUR } from "@towing/core/documents/styles";
import pdfMake from "pdfmake/build/pdfmake.min.js";

const ruled = {
	hLineWidth: line => (line === 0 ? 0 : 0.5),
	vLineWidth: () => 0,
	hLineColor: () => RULE_COLOUR,
	paddingLeft: column => (column === 0 ? 0 : 8),
	paddingRight: () => 0,
	paddingTop: () => 4,
	paddingBottom: () => 4,
};

const unruled = { ...ruled, hLineWidth: () => 0 };
const rowsPadded = space => ({ paddingTop: () => space, paddingBottom: () => space });

pdfMake.addTableLayouts({
	ruled,
	photos: unruled,
	checklist: { ...ruled, ...rowsPadded(CHECKLIST_PADDING) },
	banner: {
		...{ ...unruled, ...rowsPadded(BANNER_PADDING.down) },
		paddingLeft: () => BANNER_PADDING.across,
		paddingRight: () => BANNER_PADDING.across,
	},
});

/** Keeps a title with what it introduces. Its `headlineLevel` is the room that the two need. */
const pageBreakBefore = ({ headlineLevel, startPosition: { verticalRatio, pageInnerHeight } }) =>
	verticalRatio > 0 && (1 - verticalRatio) * pageInnerHeight < headlineLevel;

// Laying out a PDF takes long enough to feel, so it happens off the screen's thread.
addEventListener("message", async ({ data: { definition, fonts }, ports: [reply] }) => {
	const footer = (number, count) =>
		count > 1 && {
			text: `Page ${number} of ${count}`,
			style: ["small", "right"],
			marginRight: definition.pageMargins,
		};
	try {
		pdfMake.setFonts(fonts);
		reply.postMessage({
			pdf: await pdfMake.createPdf({ ...definition, footer, pageBreakBefore }).getBlob(),
		});
	} catch (error) {
		reply.postMessage({ failure: String(error) });
	}
});
