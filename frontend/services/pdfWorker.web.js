import { RULE_COLOUR } from "@towing/core/documents/styles";
import pdfMake from "pdfmake/build/pdfmake.min.js";

pdfMake.addTableLayouts({
	ruled: {
		hLineWidth: line => (line === 0 ? 0 : 0.5),
		vLineWidth: () => 0,
		hLineColor: () => RULE_COLOUR,
		paddingLeft: column => (column === 0 ? 0 : 8),
		paddingRight: () => 0,
		paddingTop: () => 4,
		paddingBottom: () => 4,
	},
});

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
		reply.postMessage({ pdf: await pdfMake.createPdf({ ...definition, footer }).getBlob() });
	} catch (error) {
		reply.postMessage({ failure: String(error) });
	}
});
