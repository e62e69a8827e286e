// What users wrote is `json`, not `jsonb`, so that it comes back exactly as it was stored.
const OWNED = `"companyId" uuid NOT NULL REFERENCES companies, revision integer NOT NULL`;
const AUTHORED = `"authorId" uuid NOT NULL REFERENCES members, "receivedAt" timestamptz NOT NULL`;
const PRINTABLE = `${AUTHORED}, facts json NOT NULL, "copyToken" text NOT NULL, "pdfUrl" text`;
const FILLED = `"templateId" uuid NOT NULL, "templateVersion" integer NOT NULL, title text NOT NULL,
	fields json NOT NULL, answers json NOT NULL, "libraryPhotos" json NOT NULL,
	signature json NOT NULL, "submittedAt" timestamptz NOT NULL`;
const DEFINITION = `kind text NOT NULL, title text NOT NULL, fields json NOT NULL,
	authorities json NOT NULL, "truckTypes" json NOT NULL, version integer NOT NULL`;
const PUBLISHED = `"publishedAt" timestamptz NOT NULL, "publishedBy" uuid NOT NULL REFERENCES members`;

const JOB_PLATE = `facts->'job'->'vehicle'->>'plate'`;
const TRUCK_PLATE = `facts->>'truckPlate'`;
const REPAIR_TITLE = `'Repair certificate: ' || (facts->'defects'->0->>'label')`;

// Lower case, with no spaces or dashes. A space then parts the texts, so no match spans two.
const searchTextOf = (...texts) =>
	texts.map(text => `translate(lower(coalesce(${text}, '')), ' -', '')`).join(" || ' ' || ");
const searchableBy = (...texts) =>
	`"searchText" text GENERATED ALWAYS AS (${searchTextOf(...texts)}) STORED`;

const PEOPLE = `
CREATE TABLE companies (
	id uuid PRIMARY KEY, revision integer NOT NULL,
	name text NOT NULL, "timeZone" text NOT NULL, currency text NOT NULL, "currenciesUsed" json NOT NULL,
	"taxRatePct" numeric NOT NULL, "taxRatesUsed" json NOT NULL, "invoicePrefix" text NOT NULL,
	"nextInvoiceNo" integer NOT NULL, "nextJobNo" integer NOT NULL,
	"primaryColor" text NOT NULL, "distanceUnit" text NOT NULL, "paperSize" text NOT NULL,
	address text NOT NULL, phone text NOT NULL, "licenceNumber" text NOT NULL, "taxNumber" text NOT NULL,
	features json NOT NULL, "formerFeatures" json NOT NULL, "archivedTemplateIds" json NOT NULL
);
CREATE TABLE members (
	"userId" uuid PRIMARY KEY, ${OWNED}, email text NOT NULL, "displayName" text NOT NULL,
	role text NOT NULL, phone text NOT NULL, active boolean NOT NULL, "deactivatedAt" timestamptz,
	"certificateNumber" text NOT NULL, UNIQUE ("companyId", email)
);
CREATE INDEX ON members (email);
CREATE TABLE "signInCodes" (
	email text PRIMARY KEY, hash text NOT NULL, tries integer NOT NULL, "expiresAt" timestamptz NOT NULL
);
CREATE INDEX ON "signInCodes" ("expiresAt");
CREATE TABLE "signIns" (
	id uuid PRIMARY KEY, "userId" uuid NOT NULL REFERENCES members, "expiresAt" timestamptz NOT NULL
);`;

const SETTINGS = `
CREATE TABLE trucks (
	id uuid PRIMARY KEY, ${OWNED}, plate text NOT NULL, type text NOT NULL,
	active boolean NOT NULL, "outOfService" boolean NOT NULL, "lastOdometer" json, "lastPreTrip" json
);
CREATE INDEX ON trucks ("companyId");
CREATE TABLE rates (
	id uuid PRIMARY KEY, ${OWNED}, code text NOT NULL, description text NOT NULL,
	"unitPrice" numeric NOT NULL, prefill boolean NOT NULL, active boolean NOT NULL,
	"formerTerms" json NOT NULL, "createdAt" timestamptz NOT NULL
);
CREATE INDEX ON rates ("companyId");
CREATE TABLE templates (
	id uuid PRIMARY KEY, ${OWNED}, ${DEFINITION}, published boolean NOT NULL, stamp text NOT NULL,
	"editedAt" timestamptz NOT NULL, "editedBy" uuid NOT NULL REFERENCES members
);
CREATE INDEX ON templates ("companyId");
CREATE TABLE "templateVersions" (
	id text PRIMARY KEY, ${OWNED}, "templateId" uuid NOT NULL REFERENCES templates, ${DEFINITION},
	${PUBLISHED}, UNIQUE ("templateId", version)
);
CREATE TABLE workflows (
	id uuid PRIMARY KEY, ${OWNED}, "serviceType" text NOT NULL, "serviceKey" text NOT NULL,
	version integer NOT NULL, steps json NOT NULL, "rateIds" json, retired boolean NOT NULL,
	${PUBLISHED}, UNIQUE ("companyId", "serviceKey", version)
);
CREATE INDEX ON "templateVersions" ("companyId", kind);`;

const FLEET = `
CREATE TABLE inspections (
	id uuid PRIMARY KEY, ${OWNED}, ${PRINTABLE}, ${FILLED},
	"driverId" uuid NOT NULL REFERENCES members, "truckId" uuid NOT NULL REFERENCES trucks,
	purpose text NOT NULL, "formTitle" text NOT NULL, date date NOT NULL, odometer integer,
	"startedAt" timestamptz, "durationSeconds" bigint, place json, flags json NOT NULL,
	"comparedOdometer" json,
	"failedCount" integer NOT NULL, result text NOT NULL, "defectIds" json NOT NULL,
	"reviewedDefectIds" json NOT NULL, "confirmedDefectIds" json NOT NULL,
	${searchableBy("title", TRUCK_PLATE)}
);
CREATE INDEX ON inspections ("driverId", date);
CREATE INDEX ON inspections ("companyId", "submittedAt", id);
CREATE INDEX ON inspections ("truckId", "submittedAt", id);
CREATE INDEX ON inspections ("companyId", "submittedAt", id) WHERE result = 'fail';
CREATE INDEX ON inspections ("companyId", "submittedAt", id) WHERE json_array_length(flags) > 0;
CREATE INDEX ON inspections ("copyToken");
CREATE TABLE defects (
	id text PRIMARY KEY, ${OWNED}, "truckId" uuid NOT NULL REFERENCES trucks,
	"inspectionId" uuid NOT NULL REFERENCES inspections, "templateId" uuid NOT NULL,
	"fieldKey" text NOT NULL, label text NOT NULL, faults json NOT NULL, note text NOT NULL,
	photos json NOT NULL, description text NOT NULL, severity text NOT NULL, state text NOT NULL,
	"reportedBy" uuid NOT NULL REFERENCES members, "reporterName" text NOT NULL,
	"reportedAt" timestamptz NOT NULL, "seenSince" timestamptz NOT NULL, "receivedAt" timestamptz NOT NULL,
	remarks json NOT NULL, "timesConfirmed" integer NOT NULL, "confirmedAt" timestamptz,
	repair json, "resolvedAt" timestamptz, review json, "reviewId" uuid REFERENCES inspections
);
CREATE INDEX ON defects ("truckId", "reportedAt", id);
CREATE INDEX ON defects ("companyId", state);
CREATE INDEX ON defects ("companyId", coalesce("resolvedAt", 'infinity'), "seenSince")
	WHERE severity = 'major';
CREATE TABLE repairs (
	id uuid PRIMARY KEY, ${OWNED}, ${PRINTABLE}, "defectId" text NOT NULL UNIQUE REFERENCES defects,
	"truckId" uuid NOT NULL REFERENCES trucks, outcome text NOT NULL, note text NOT NULL,
	"mechanicName" text NOT NULL, signature json NOT NULL, "signedAt" timestamptz NOT NULL,
	${searchableBy(REPAIR_TITLE, TRUCK_PLATE)}
);
CREATE INDEX ON repairs ("companyId", "signedAt", id);
CREATE INDEX ON repairs ("truckId", "signedAt", id);
CREATE INDEX ON repairs ("copyToken");
CREATE TABLE shifts (
	id uuid PRIMARY KEY, ${OWNED}, "driverId" uuid NOT NULL REFERENCES members,
	"truckId" uuid NOT NULL REFERENCES trucks, "inspectionId" uuid NOT NULL REFERENCES inspections,
	"inspectedAt" timestamptz NOT NULL, "startedAt" timestamptz NOT NULL, "endedAt" timestamptz,
	"driverName" text NOT NULL, "postTripId" uuid REFERENCES inspections
);
CREATE UNIQUE INDEX ON shifts ("companyId", "driverId") WHERE "endedAt" IS NULL;
CREATE INDEX ON shifts ("driverId", "startedAt");
CREATE INDEX ON shifts ("truckId", "startedAt");
CREATE TABLE alerts (
	id text PRIMARY KEY, ${OWNED}, "userId" uuid NOT NULL REFERENCES members, kind text NOT NULL,
	"subjectId" uuid NOT NULL, "truckId" uuid REFERENCES trucks, title text NOT NULL, body text NOT NULL,
	"raisedAt" timestamptz NOT NULL, "readAt" timestamptz
);
CREATE INDEX ON alerts ("userId", "raisedAt", id) WHERE "readAt" IS NULL;`;

const JOBS = `
CREATE TABLE jobs (
	id uuid PRIMARY KEY, ${OWNED}, number text NOT NULL, "trackingToken" text,
	"customerName" text NOT NULL, "customerPhone" text NOT NULL, vehicle json NOT NULL,
	pickup json NOT NULL, dropoff json, "serviceType" text NOT NULL, priority text NOT NULL,
	"runDate" date NOT NULL, "windowStart" text, "windowEnd" text, sequence integer NOT NULL,
	"assignedDriverId" uuid REFERENCES members, "formerDriverIds" json NOT NULL,
	"workflowId" uuid REFERENCES workflows, "rateIds" json, ending json, "callOutId" uuid,
	steps json NOT NULL, step text NOT NULL, "stepTimes" json NOT NULL,
	status text NOT NULL, "statusTimes" json NOT NULL, "lockedForms" json NOT NULL, "invoiceId" uuid,
	"cancelReason" text, "createdAt" timestamptz NOT NULL, "closedOn" date,
	"truckId" uuid REFERENCES trucks, "begunAt" timestamptz
);
CREATE INDEX ON jobs ("truckId", "begunAt") WHERE "truckId" IS NOT NULL;
CREATE INDEX ON jobs ("companyId", "runDate", sequence, "createdAt", id);
CREATE INDEX ON jobs ("assignedDriverId", "runDate");
CREATE INDEX ON jobs ("companyId", "closedOn");
CREATE TABLE submissions (
	id uuid PRIMARY KEY, ${OWNED}, ${PRINTABLE}, ${FILLED}, "jobId" uuid NOT NULL REFERENCES jobs,
	kind text NOT NULL, authority json, "signedAt" text NOT NULL, "contentHash" text NOT NULL,
	"signerName" text NOT NULL, "signatureUrl" text, "photoUrls" json NOT NULL, locked boolean NOT NULL,
	${searchableBy("title", JOB_PLATE)}
);
CREATE INDEX ON submissions ("jobId");
CREATE INDEX ON submissions ("companyId", "submittedAt", id);
CREATE INDEX ON submissions ("copyToken");
CREATE TABLE invoices (
	id uuid PRIMARY KEY, ${OWNED}, ${PRINTABLE}, "jobId" uuid NOT NULL REFERENCES jobs,
	number text NOT NULL, serial integer NOT NULL, lines json NOT NULL, currency text NOT NULL,
	"taxRatePct" numeric NOT NULL, subtotal numeric NOT NULL, tax numeric NOT NULL, total numeric NOT NULL,
	"paymentMethod" text NOT NULL, status text NOT NULL, "issuedAt" timestamptz NOT NULL,
	"replacesId" uuid REFERENCES invoices, "voidReason" text, "voidedAt" timestamptz,
	${searchableBy("number", JOB_PLATE)}, UNIQUE ("companyId", serial)
);
CREATE UNIQUE INDEX ON invoices ("jobId") WHERE status = 'issued';
CREATE INDEX ON invoices ("jobId");
CREATE INDEX ON invoices ("companyId", "issuedAt", id);
CREATE INDEX ON invoices ("copyToken");`;

const EVIDENCE = `
CREATE TABLE "setAside" (
	id uuid PRIMARY KEY, ${OWNED}, ${AUTHORED}, kind text NOT NULL, reason text NOT NULL, payload json,
	"jobId" uuid, "copyToken" text, "setAsideAt" timestamptz NOT NULL
);
CREATE INDEX ON "setAside" ("companyId", "setAsideAt", id);
CREATE INDEX ON "setAside" ("copyToken");
CREATE TABLE files (
	"companyId" uuid REFERENCES companies, sha256 text, type text NOT NULL, bytes integer NOT NULL,
	${AUTHORED}, PRIMARY KEY ("companyId", sha256)
);
CREATE TABLE "auditEvents" (
	id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY, "companyId" uuid NOT NULL, "actorId" uuid NOT NULL,
	action text NOT NULL, "recordId" text NOT NULL, changes json NOT NULL,
	at timestamptz NOT NULL, "receivedAt" timestamptz NOT NULL
);
CREATE INDEX ON "auditEvents" ("companyId", "recordId");
CREATE TABLE receipts (
	"userId" uuid, key text, fingerprint text NOT NULL, outcome json NOT NULL, PRIMARY KEY ("userId", key)
);
CREATE VIEW documents AS
	SELECT id, "companyId", 'submission' AS kind, false AS "setAside", "jobId", "authorId", title,
		${JOB_PLATE} AS plate, "searchText", "submittedAt" AS at, "receivedAt", "copyToken", "pdfUrl"
	FROM submissions UNION ALL
	SELECT id, "companyId", 'inspection', false, NULL::uuid, "authorId", title,
		${TRUCK_PLATE}, "searchText", "submittedAt", "receivedAt", "copyToken", "pdfUrl"
	FROM inspections UNION ALL
	SELECT id, "companyId", 'repair', false, NULL::uuid, "authorId", ${REPAIR_TITLE},
		${TRUCK_PLATE}, "searchText", "signedAt", "receivedAt", "copyToken", "pdfUrl"
	FROM repairs UNION ALL
	SELECT id, "companyId", 'invoice', false, "jobId", "authorId", number,
		${JOB_PLATE}, "searchText", "issuedAt", "receivedAt", "copyToken", "pdfUrl"
	FROM invoices UNION ALL
	SELECT id, "companyId", kind, true, "jobId", "authorId", reason,
		NULL::text, ${searchTextOf("reason")}, "setAsideAt", "receivedAt", "copyToken", NULL::text
	FROM "setAside";`;

// Rows are compared as text: `json` has no equality, and `jsonb` cannot hold all that `json` can.
const GUARDS = `
CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $body$
BEGIN
	RAISE EXCEPTION 'Records in % are locked', TG_TABLE_NAME;
END $body$;
CREATE FUNCTION allow_only_pdf_or_void() RETURNS trigger LANGUAGE plpgsql AS $body$
DECLARE
	allowed record := OLD;
BEGIN
	allowed.revision := NEW.revision;
	allowed."searchText" := NEW."searchText"; -- Generated only after this trigger has run.
	allowed."pdfUrl" := coalesce(OLD."pdfUrl", NEW."pdfUrl");
	IF TG_TABLE_NAME = 'invoices' THEN
		IF OLD.status = 'issued' AND NEW.status = 'void' THEN
			allowed.status := NEW.status;
			allowed."voidReason" := NEW."voidReason";
			allowed."voidedAt" := NEW."voidedAt";
		END IF;
	END IF;
	IF NEW::text <> allowed::text THEN
		RAISE EXCEPTION 'Records in % are locked', TG_TABLE_NAME;
	END IF;
	RETURN NEW;
END $body$;`;

const lockWith = onUpdate => table => `
CREATE TRIGGER locked BEFORE UPDATE ON "${table}" FOR EACH ROW EXECUTE FUNCTION ${onUpdate}();
CREATE TRIGGER kept BEFORE DELETE OR TRUNCATE ON "${table}" EXECUTE FUNCTION refuse_change();`;

const LOCKS = [
	...["inspections", "repairs", "submissions", "invoices"].map(lockWith("allow_only_pdf_or_void")),
	...["templateVersions", "workflows", "setAside", "files", "auditEvents"].map(
		lockWith("refuse_change"),
	),
];

export const up = ({ context: sequelize }) =>
	sequelize.query([PEOPLE, SETTINGS, FLEET, JOBS, EVIDENCE, GUARDS, ...LOCKS].join("\n"));
