import { MANAGERS, OFFICE, hasRole } from "@towing/core/company/roles";
import { setAsideDocument } from "@towing/core/documents/setAsideDocument";
import { versionKey } from "@towing/core/forms/versions";
import { followUpsOf } from "@towing/core/inspections/followUps";
import { maySeeDocument } from "@towing/core/jobs/access";
import { DOCUMENT_COLLECTIONS, recordsFrom } from "@towing/core/records/collections";
import { mustExist } from "@towing/core/refusals";
import { bare } from "@towing/core/values/words";
import { Op, col, fn, literal, where } from "sequelize";
import { isUuid } from "../database/companyStore.js";
import { timesOfDays } from "./dayRange.js";

/** Matches whatever the case, spaces or dashes. */
function searchFor(words) {
	return where(fn("strpos", col("searchText"), literal(quoted(bare(words)))), Op.gt, 0);
}

// Sequelize doubles a "$" in a function's argument, so the text travels as hex.
const quoted = text => `convert_from('\\x${Buffer.from(text).toString("hex")}', 'UTF8')`;

const withinJobsOf = ({ userId }) => ({
	[Op.or]: [
		{ authorId: userId },
		{ jobId: { [Op.in]: literal(`(SELECT id FROM jobs WHERE "assignedDriverId" = '${userId}')`) } },
	],
});

export function listDocuments({ jobId, from, to, q, setAside, cursor }, { store, actor, company }) {
	if (jobId) mustExist(isUuid(jobId), "job");
	const { since, before } = timesOfDays({ from, to }, company.timeZone);
	const filters = [
		!hasRole(actor, MANAGERS) && { setAside: false },
		!hasRole(actor, OFFICE) && withinJobsOf(actor),
		setAside !== undefined && { setAside },
		jobId && { jobId },
		since && { at: { [Op.gte]: since } },
		before && { at: { [Op.lt]: before } },
		q && searchFor(q),
	];
	const paging = { order: ["at"], newestFirst: true, cursor };
	return store.page("documents", { [Op.and]: filters.filter(Boolean) }, paging);
}

export const readLocked =
	kind =>
	async ({ id }, { store, actor }) => {
		const [record] = await store.byKey(DOCUMENT_COLLECTIONS[kind], id);
		const [job] = await store.byKey("jobs", record?.jobId);
		return mustExist(record && maySeeDocument(actor, record, job) && record, "document");
	};

export async function loadFollowUps(inspection, store) {
	const withIds = (name, ids) => (ids.length > 0 ? store.all(name, { id: ids }) : []);
	const defects = await withIds("defects", inspection.defectIds);
	const repairs = await withIds(
		"repairs",
		defects.flatMap(({ repair }) => repair?.id ?? []),
	);
	const inspections = await withIds(
		"inspections",
		defects.flatMap(({ reviewId }) => reviewId ?? []),
	);
	return followUpsOf(inspection, recordsFrom({ defects, repairs, inspections }));
}

export async function readFollowUps(input, caller) {
	const inspection = await readLocked("inspection")(input, caller);
	return { items: await loadFollowUps(inspection, caller.store) };
}

/** A set-aside record, with `document` where its payload can be laid out. */
export async function readSetAside({ id }, { store }) {
	const entry = mustExist((await store.byKey("setAside", id))[0], "record");
	const { templateId, templateVersion } = entry.payload ?? {};
	const named = isUuid(templateId) && Number.isInteger(templateVersion);
	const templateVersions = await store.byKey(
		"templateVersions",
		named && versionKey({ templateId, templateVersion }),
	);
	return { ...entry, document: setAsideDocument(entry, recordsFrom({ templateVersions })) };
}
