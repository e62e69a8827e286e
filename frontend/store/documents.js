import { OFFICE, hasRole } from "@towing/core/company/roles";
import {
	awaitsPdf,
	documentHtml,
	imagesInDocument,
	pdfFileName,
} from "@towing/core/documents/document";
import { photosToReview } from "@towing/core/inspections/driverDay";
import { DOCUMENT_COLLECTIONS, allOf } from "@towing/core/records/collections";
import { FILE_TYPES } from "@towing/core/records/files";
import { DOCUMENT_PATHS } from "@towing/core/records/protocol";
import { printToPdf, sharePdf } from "../services/printer";
import { saveWrite } from "./saveWrite";
import { selectMe, selectRecords, selectUserId } from "./selectors";

// Long enough for the screen that follows a signature to paint first.
const PRINT_DELAY = 150;

// Nothing waits on a PDF, and it is tried again, so the user is not troubled with this.
const noteDelay = error => console.warn("A PDF is delayed.", error);

async function ensureFile({ files, http }, url) {
	if (!(await files.has(url))) await files.keepBytes(await http.download(url));
}

async function dataUrlOf(account, url) {
	await ensureFile(account, url);
	const base64 = await account.files.base64(url);
	return `data:${base64.startsWith("/9j/") ? FILE_TYPES.jpeg : FILE_TYPES.png};base64,${base64}`;
}

/** The page with the photos that can be had. `whole` says that none is missing. */
async function pageFor(account, document) {
	const urls = imagesInDocument(document);
	const found = await Promise.all(urls.map(url => dataUrlOf(account, url).catch(() => undefined)));
	const images = Object.fromEntries(urls.map((url, index) => [url, found[index]]));
	return { html: documentHtml(document, images), whole: found.every(Boolean) };
}

async function print(account, document) {
	const { html, whole } = await pageFor(account, document);
	if (!whole)
		throw new Error("The PDF needs photos that are not on this device. Try again with a signal.");
	return printToPdf(html, document.record.facts.company);
}

async function printAndAttach(account, document) {
	const url = await account.files.keep(await print(account, document));
	if (account.closed) return;
	await account.store.dispatch(saveWrite("attachPdf", { documentId: document.record.id, url }));
}

/** Prints each of the user's locked records that has no PDF yet, whenever one appears. */
export function startPrinter(account) {
	const { store } = account;
	// A print that fails is tried again after the next snapshot. One that the server then refuses
	// waits for the next launch, or it would be printed and uploaded without end.
	const failed = new Set();
	const printed = new Set();
	const isUntried = ({ id }) => !failed.has(id) && !printed.has(id);
	let timer;
	let printing = false;

	function nextToPrint() {
		const state = store.getState();
		const records = selectRecords(state);
		return Object.entries(DOCUMENT_COLLECTIONS)
			.flatMap(([kind, name]) => allOf(records[name]).map(record => ({ kind, record })))
			.filter(({ record }) => record.authorId === selectUserId(state) && isUntried(record))
			.find(awaitsPdf);
	}

	async function printAll() {
		timer = undefined;
		printing = true;
		for (let next = nextToPrint(); next && !account.closed; next = nextToPrint()) {
			try {
				await printAndAttach(account, next);
				printed.add(next.record.id);
			} catch (error) {
				failed.add(next.record.id);
				noteDelay(error);
			}
		}
		printing = false;
	}

	const stops = [
		account.watch([state => state.cache.utcOffsets], () => failed.clear()),
		account.watch([selectRecords], () => {
			if (!printing && !timer && nextToPrint()) timer = setTimeout(printAll, PRINT_DELAY);
		}),
		() => clearTimeout(timer),
	];
	return () => stops.forEach(stop => stop());
}

// A driver's own truck seldom has more, and each is a third of a megabyte.
const MOST_PHOTOS_AHEAD = 30;

/** Fetches the photos of outstanding defects while there is a signal, for a walk-round that has none. */
export function startPhotoFetcher(account) {
	const { store } = account;
	const tried = new Set();
	async function fetchPhotos() {
		const me = selectMe(store.getState());
		if (me?.role !== "driver") return;
		const urls = photosToReview(store.getState().cache.records, me.userId).slice(
			0,
			MOST_PHOTOS_AHEAD,
		);
		for (const url of urls) {
			if (tried.has(url) || account.closed) continue;
			tried.add(url);
			await ensureFile(account, url).catch(() => tried.delete(url));
		}
	}
	return account.watch([state => state.cache.records.defects], fetchPhotos);
}

export const fileUri = url => async (_dispatch, _getState, account) => {
	await ensureFile(account, url);
	return account.files.uri(url);
};

export const documentPage = document => async (_dispatch, _getState, account) =>
	(await pageFor(account, document)).html;

export const readFromServer =
	(path, params) =>
	(_dispatch, _getState, { http }) =>
		http.get(path, params);

export const fetchDocument = (kind, id) => async (_dispatch, _getState, account) => {
	const record = await account.http.get(`${DOCUMENT_PATHS[kind]}/${id}`);
	account.receive({ [DOCUMENT_COLLECTIONS[kind]]: [record] });
	return record;
};

export const fetchFollowUps =
	inspectionId =>
	async (_dispatch, _getState, { http }) =>
		(await http.get(`${DOCUMENT_PATHS.inspection}/${inspectionId}/follow-ups`)).items;

/** If the author's phone never sent the PDF, the office makes it on opening the record. */
export const supplyMissingPdf = document => async (_dispatch, getState, account) => {
	const me = selectMe(getState());
	if (awaitsPdf(document) && hasRole(me, OFFICE) && document.record.authorId !== me.userId) {
		await printAndAttach(account, document).catch(noteDelay);
	}
};

/** The attached PDF where nothing has been added to it and it can be had, and otherwise a fresh print. */
export const shareDocument = document => async (dispatch, _getState, account) => {
	const { pdfUrl, status } = document.record;
	const isWholeStory = status !== "void" && !document.followUps?.length && !document.notice;
	const attached =
		pdfUrl && isWholeStory && (await dispatch(fileUri(pdfUrl)).catch(() => undefined));
	await sharePdf(attached || (await print(account, document)), pdfFileName(document));
};
