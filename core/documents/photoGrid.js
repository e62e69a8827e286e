import { markup } from "./html.js";
import { inRowsOf, paragraph, table } from "./parts.js";

function photoCell({ url, caption }, { images, libraryPhotos }) {
	const picture = images[url]
		? markup`<img src="${images[url]}" alt="${caption}">`
		: paragraph(url ? "This photo is not available." : "Not taken", "quiet");
	return [
		paragraph(caption, "answer"),
		picture,
		libraryPhotos.includes(url) && paragraph("From the photo library", "quiet"),
	];
}

/** Two across. A photo is `{ url?, caption }`, and one with no URL is a skipped slot. */
export function photoGrid(photos, sources) {
	const cell = photo => markup`<td width="50%">${photo && photoCell(photo, sources)}</td>`;
	return photos.length > 0 && table(["50%", "50%"], inRowsOf(2, photos, cell), "photos");
}
