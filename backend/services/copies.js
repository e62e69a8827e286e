import { imagesInDocument } from "@towing/core/documents/document";
import { homeOf } from "@towing/core/documents/setAsideDocument";
import { DOCUMENT_COLLECTIONS } from "@towing/core/records/collections";
import { copyToken } from "@towing/core/values/schemas";
import { publicUrlOf } from "../config/settings.js";
import { companyStore } from "../database/companyStore.js";
import { loadFollowUps, readSetAside } from "./documents.js";
import { inlineImages } from "./media.js";

/** The link is not stored, so that it follows PUBLIC_URL. */
export const withCopyLink = (record, settings) =>
	record.copyToken
		? { ...record, documentUrl: `${publicUrlOf(settings)}/copy/${record.copyToken}` }
		: record;

async function documentBehind({ id, kind, setAside }, store) {
	if (setAside) {
		const { document } = await readSetAside({ id }, { store });
		const notice = `Set aside. The company has this record, but it is not part of ${homeOf(kind)}.`;
		return { ...document, notice };
	}
	const [record] = await store.byKey(DOCUMENT_COLLECTIONS[kind], id);
	const followUps = kind === "inspection" ? await loadFollowUps(record, store) : undefined;
	return { kind, record, followUps };
}

/** `{ document, images }` for a customer's link. The first record to use a token keeps it. */
export async function findCopy({ database, settings }, token) {
	if (!copyToken.safeParse(token).success) return undefined;
	const where = { copyToken: token };
	const entry = await database.models.documents.findOne({
		where,
		order: ["receivedAt"],
		raw: true,
	});
	if (!entry) return undefined;
	const store = companyStore(database, entry.companyId);
	const document = await documentBehind(entry, store);
	const urls = document.record ? imagesInDocument(document) : [];
	return { document, images: await inlineImages({ store, settings }, urls) };
}
