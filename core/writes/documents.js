import { z } from "zod";
import { EVERYONE, OFFICE, hasRole } from "../company/roles.js";
import { documentTitle } from "../documents/document.js";
import { DOCUMENT_COLLECTIONS, findDocument } from "../records/collections.js";
import { FILE_TYPES, fileUrl } from "../records/files.js";
import { mustExist } from "../refusals.js";
import { copyToken, newId, optionalText, reference } from "../values/schemas.js";
import { act, creation } from "./inputs.js";
import { alreadyDone, changeTo } from "./perform.js";

export const attachPdf = {
	route: "PUT /documents/:documentId/pdf",
	roles: EVERYONE,
	fileTypes: [FILE_TYPES.pdf],
	schema: act({ documentId: reference("document"), url: fileUrl }),
	describe: ({ documentId }, records) =>
		`PDF of ${documentTitle(findDocument(records, documentId))}`,
	decide({ documentId, url }, { records, actor }) {
		const { collection, record } = mustExist(findDocument(records, documentId), "document");
		mustExist(record.authorId === actor.userId || hasRole(actor, OFFICE), "document");
		if (record.pdfUrl) return alreadyDone(collection, record);
		return { ...changeTo(collection, { ...record, pdfUrl: url }), files: [url] };
	},
};

/** Keeps a refused write's evidence for managers. It changes nothing else, so it checks nothing. */
export const setAside = {
	route: "POST /set-aside",
	roles: EVERYONE,
	handsOverEvidence: true,
	creates: "setAside",
	schema: creation({
		kind: z.enum(Object.keys(DOCUMENT_COLLECTIONS)),
		reason: optionalText("the reason", 5000),
		payload: z.unknown().refine(payload => payload !== undefined, "Give the refused write's body."),
	}),
	describe: () => "Hand over to the office",
	decide: ({ id, kind, reason, payload }, { actor, at, now }) =>
		changeTo("setAside", {
			...{ id, kind, reason, payload },
			authorId: actor.userId,
			jobId: newId.safeParse(payload?.jobId).data ?? null,
			copyToken: copyToken.safeParse(payload?.copyToken).data ?? null,
			setAsideAt: at,
			receivedAt: now,
		}),
};
