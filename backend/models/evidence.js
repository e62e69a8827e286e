import { BOOLEAN, DATE, INTEGER, JSON, TEXT, UUID, authored, each, key, owned } from "./columns.js";

export const evidenceModels = {
	setAside: {
		...owned(),
		...authored,
		...each(TEXT, "kind reason copyToken"),
		payload: JSON,
		jobId: UUID,
		setAsideAt: DATE,
	},
	files: { companyId: key(UUID), sha256: key(TEXT), type: TEXT, bytes: INTEGER, ...authored },
	auditEvents: {
		id: { ...key(INTEGER), autoIncrement: true },
		...each(UUID, "companyId actorId"),
		...each(TEXT, "action recordId"),
		...each(DATE, "at receivedAt"),
		changes: JSON,
	},
	receipts: { userId: key(UUID), key: key(TEXT), fingerprint: TEXT, outcome: JSON },
	// A view over the locked records and those set aside.
	documents: {
		id: key(UUID),
		...authored,
		...each(UUID, "companyId jobId"),
		...each(TEXT, "kind title plate copyToken pdfUrl"),
		setAside: BOOLEAN,
		at: DATE,
	},
};
