import { BOOLEAN, DATE, DECIMAL, INTEGER, JSON, TEXT, UUID, each, key, owned } from "./columns.js";

const definition = {
	version: INTEGER,
	...each(TEXT, "kind title"),
	...each(JSON, "fields authorities truckTypes"),
};

export const companyModels = {
	companies: {
		id: key(UUID),
		taxRatePct: DECIMAL,
		...each(JSON, "taxRatesUsed currenciesUsed features formerFeatures archivedTemplateIds"),
		...each(INTEGER, "revision nextInvoiceNo nextJobNo"),
		...each(TEXT, "name timeZone currency invoicePrefix primaryColor distanceUnit paperSize"),
		...each(TEXT, "address phone licenceNumber taxNumber"),
	},
	members: {
		...owned({ userId: key(UUID) }),
		...each(TEXT, "email displayName role phone certificateNumber"),
		active: BOOLEAN,
		deactivatedAt: DATE,
	},
	signInCodes: { email: key(TEXT), hash: TEXT, tries: INTEGER, expiresAt: DATE },
	signIns: { id: key(UUID), userId: UUID, expiresAt: DATE },
	rates: {
		...owned(),
		...each(TEXT, "code description"),
		...each(BOOLEAN, "prefill active"),
		unitPrice: DECIMAL,
		formerTerms: JSON,
		createdAt: DATE,
	},
	templates: {
		...owned(),
		...definition,
		published: BOOLEAN,
		stamp: TEXT,
		editedAt: DATE,
		editedBy: UUID,
	},
	templateVersions: {
		...owned({ id: key(TEXT) }),
		...definition,
		...each(UUID, "templateId publishedBy"),
		publishedAt: DATE,
	},
	workflows: {
		...owned(),
		...each(TEXT, "serviceType serviceKey"),
		...each(JSON, "steps rateIds"),
		version: INTEGER,
		retired: BOOLEAN,
		publishedAt: DATE,
		publishedBy: UUID,
	},
};
