import { readableShade } from "../company/brandColours.js";

export const PAGE_MARGIN = 40;
export const DOCUMENT_INK = "#1B1916";
export const RULE_COLOUR = "#E2DDD6";

/** In points: what fits in half of the narrower paper. */
export const DIAGRAM_WIDTH = 248;
export const PHOTO_BOX = { width: 248, height: 186 };

export const BANNER_PADDING = { across: 12, down: 8 };
export const CHECKLIST_PADDING = 2;

export const DIAGRAM_COLOURS = {
	body: "#FFFFFF",
	glass: "#DCE6F5",
	trim: RULE_COLOUR,
	tire: "#6D6359",
	line: "#6D6359",
	mark: "#B9251C",
};

/** Each class's look, in points. The CSS and the browser's PDF engine both read this table. */
export const documentStyles = ({ primaryColor }) => ({
	brand: { fontSize: 17, bold: true, color: readableShade(primaryColor, "#FFFFFF") },
	title: { fontSize: 20, bold: true, marginTop: 14, marginBottom: 6 },
	heading: { fontSize: 12, bold: true, marginTop: 14, marginBottom: 4 },
	question: { bold: true, marginTop: 10, marginBottom: 2 },
	listTitle: { fontSize: 9, color: "#6D6359", marginTop: 12 },
	mark: { bold: true, marginTop: 4 },
	earlierMark: { marginTop: 4 },
	paragraph: { marginTop: 4, marginBottom: 6 },
	notice: { bold: true, color: "#B9251C", marginBottom: 8 },
	quiet: { color: "#6D6359" },
	small: { fontSize: 8, color: "#6D6359", marginTop: 2 },
	strong: { bold: true },
	total: { fontSize: 13, bold: true },
	good: { bold: true, color: "#0B7B56" },
	bad: { bold: true, color: "#B9251C" },
	waiting: { bold: true, color: "#8F5600" },
	outcome: { fontSize: 18 },
	goodGround: { fillColor: "#E9F6F0" },
	waitingGround: { fillColor: "#FCF3E1" },
	badGround: { fillColor: "#FBECEA" },
	label: { fontSize: 8, bold: true, color: "#6D6359", marginBottom: 1 },
	lead: { color: "#6D6359" },
	right: { alignment: "right" },
});

const CSS_OF = {
	fontSize: size => `font-size:${size / 10}rem`,
	bold: () => "font-weight:700",
	color: colour => `color:${colour}`,
	fillColor: colour => `background:${colour}`,
	alignment: side => `text-align:${side}`,
	marginTop: space => `margin-top:${space}pt`,
	marginBottom: space => `margin-bottom:${space}pt`,
};

export function documentCss(company) {
	const classes = Object.entries(documentStyles(company)).map(([name, look]) => {
		const declarations = Object.entries(look).map(([key, value]) => CSS_OF[key](value));
		return `.${name}{${declarations.join(";")}}`;
	});
	return `@page{size:${company.paperSize};margin:${PAGE_MARGIN}pt}
html{font:10pt/1.4 system-ui,sans-serif;color:${DOCUMENT_INK};background:#fff;-webkit-print-color-adjust:exact;print-color-adjust:exact}
body,h1,h2,h3,p{margin:0;overflow-wrap:anywhere}
h3{font-size:1rem}
h2,.question,.lead{break-after:avoid}
table{width:100%;border-collapse:collapse}
tr,.together{break-inside:avoid}
td,th{padding:4pt 8pt 4pt 0;border-bottom:.5pt solid ${RULE_COLOUR};vertical-align:top;text-align:left;font-weight:400}
td:last-child,th:last-child{padding-right:0}
td.right,th.right{white-space:nowrap}
.wholeWords p{overflow-wrap:normal}
.banner td,.banner td:last-child{border:0;padding:${BANNER_PADDING.down}pt ${BANNER_PADDING.across}pt}
.checklist td{padding-top:${CHECKLIST_PADDING}pt;padding-bottom:${CHECKLIST_PADDING}pt}
.chain svg,.declaration svg{display:block}
.photos{table-layout:fixed}
.photos td{border:0;padding:4pt 4pt 4pt 0}
.photos td:last-child{padding:4pt 0 4pt 4pt}
img{display:block;width:100%;max-height:${PHOTO_BOX.height}pt;object-fit:contain;object-position:left;margin:2pt 0}
svg{max-width:100%}
.diagram svg{width:100%;height:auto}
${classes.join("\n")}
@media screen{html{font-size:14px}body{max-width:720px;margin:0 auto;padding:16px}}
@media screen and (max-width:520px){
.diagram td,.declaration td{display:block;width:auto;border:0;padding:0}
.facts tr,.checklist tr{display:contents}
.facts td,.checklist td,.chain td{display:block;width:auto}
.facts td:last-child{padding-right:8pt}
.facts tbody{display:grid;grid-template-columns:1fr 1fr}
.checklist tbody{display:grid;grid-template-columns:auto 1fr}
.facts td:empty,.checklist td:empty{display:none}}`;
}
