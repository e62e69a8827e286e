import { EVERYONE, MANAGERS } from "@towing/core/company/roles";
import { DOCUMENT_PATHS } from "@towing/core/records/protocol";
import { day, looseText, reference } from "@towing/core/values/schemas";
import { z } from "zod";
import { showCopy } from "../controllers/copies.js";
import { download, upload } from "../controllers/media.js";
import { fileBody } from "../middleware/bodies.js";
import { limitByAddress } from "../middleware/rateLimits.js";
import { listDocuments, readFollowUps, readLocked, readSetAside } from "../services/documents.js";
import { ANYONE, NO_INPUT, list, read, write } from "./entries.js";

const oneRecord = { id: reference("document") };

const filters = z
	.object({
		jobId: reference("job"),
		from: day,
		to: day,
		q: looseText("the search"),
		setAside: z.stringbool(),
	})
	.partial().shape;

export const documentRoutes = [
	list("/documents", EVERYONE, filters, listDocuments),
	...Object.entries(DOCUMENT_PATHS).map(([kind, path]) =>
		read(`${path}/:id`, EVERYONE, oneRecord, readLocked(kind)),
	),
	read("/inspections/:id/follow-ups", EVERYONE, oneRecord, readFollowUps),
	write("attachPdf"),
	write("setAside"),
	read("/set-aside/:id", MANAGERS, oneRecord, readSetAside),
	{
		route: "POST /media",
		roles: EVERYONE,
		handsOverEvidence: true,
		body: fileBody,
		schema: NO_INPUT,
		controller: upload,
	},
	{
		route: "GET /media/:sha256",
		roles: EVERYONE,
		schema: z.object({ sha256: reference("file") }),
		controller: download,
	},
	{
		route: "GET /copy/:copyToken",
		roles: ANYONE,
		schema: z.object({ copyToken: z.string() }),
		limits: [limitByAddress],
		controller: showCopy,
	},
];
