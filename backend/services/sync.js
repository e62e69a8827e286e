import { bearsOnReport } from "@towing/core/inspections/validity";
import { LIMITS } from "@towing/core/limits";
import { audienceOf, isInAudience } from "@towing/core/records/audiences";
import { recordsFrom } from "@towing/core/records/collections";
import { DAY, addDays, shiftedBy } from "@towing/core/values/time";
import { Op } from "sequelize";
import { newestVersionsOf, newestWorkflows } from "./forms.js";
import { jobsVisibleTo } from "./jobs.js";
import { offsetTable, todayIn } from "./timeZones.js";

const SHARED = ["members", "trucks", "rates", "templates"];

const newest = (time, limit) => ({ order: [[time, "DESC"]], limit });

async function loadWorkingSet({ store, actor, company, now }) {
	const today = todayIn(company.timeZone, now);
	const loaded = { companies: [company] };
	for (const name of SHARED) loaded[name] = await store.all(name);

	loaded.templateVersions = await newestVersionsOf(loaded.templates, store);
	loaded.workflows = await newestWorkflows(store);
	loaded.defects = await store.all("defects", { state: ["open", "resolved"] });
	const open = await store.all("shifts", { endedAt: null });
	// The driver's last shift says which truck to offer first.
	const last = await store.all("shifts", { driverId: actor.userId }, newest("startedAt", 1));
	loaded.shifts = [...open, ...last.filter(({ endedAt }) => endedAt)];
	const unread = { userId: actor.userId, readAt: null };
	loaded.alerts = await store.all("alerts", unread, newest("raisedAt", LIMITS.pageSize));
	loaded.jobs = await store.all("jobs", {
		...jobsVisibleTo(actor),
		closedOn: { [Op.or]: [null, { [Op.gte]: today }] },
	});

	// A record that still lacks its PDF stays a week with its author, whose app prints it.
	const mine = { authorId: actor.userId };
	const ofJobs = { jobId: loaded.jobs.map(({ id }) => id) };
	const unprinted = time => ({
		...mine,
		pdfUrl: null,
		[time]: { [Op.gt]: shiftedBy(now, -7 * DAY) },
	});
	const onShift = open.find(({ driverId }) => driverId === actor.userId);
	const anyOf = (name, ...choices) => store.all(name, { [Op.or]: choices });
	loaded.invoices = await anyOf("invoices", ofJobs, unprinted("issuedAt"));
	loaded.submissions = await anyOf("submissions", { ...mine, ...ofJobs }, unprinted("submittedAt"));
	loaded.repairs = await store.all("repairs", unprinted("signedAt"));
	loaded.inspections = await anyOf(
		"inspections",
		{ driverId: actor.userId, date: { [Op.gte]: addDays(today, -1) } },
		{ id: onShift?.inspectionId ?? null },
		unprinted("submittedAt"),
	);
	return loaded;
}

/** The reviewed defects, and the certificates, that go with a driver's reports at the roadside. */
async function loadBehindReports({ inspections, defects: outstanding }, store) {
	if (inspections.length === 0) return { defects: [], repairs: [] };
	const isNeeded = defect => inspections.some(inspection => bearsOnReport(defect, inspection));
	const [earliest] = inspections.map(({ submittedAt }) => submittedAt).sort();
	const reviewed = await store.all("defects", {
		truckId: inspections.map(({ truckId }) => truckId),
		state: "reviewed",
		[Op.or]: [
			{ resolvedAt: { [Op.gt]: earliest } },
			{ id: inspections.flatMap(({ reviewedDefectIds }) => reviewedDefectIds) },
		],
	});
	const defects = reviewed.filter(isNeeded);
	const id = [...outstanding.filter(isNeeded), ...defects].flatMap(
		({ repair }) => repair?.id ?? [],
	);
	return { defects, repairs: id.length > 0 ? await store.all("repairs", { id }) : [] };
}

const union = (...lists) => [...new Map(lists.flat().map(each => [each.id, each])).values()];

/** Everything that this user needs to work offline, and nothing that they may not see. */
export async function snapshotFor(_input, caller) {
	const { actor, company, now } = caller;
	const loaded = await loadWorkingSet(caller);
	const all = recordsFrom(loaded);
	const visible = Object.entries(loaded).map(([name, list]) => [
		name,
		list.filter(
			record =>
				record.authorId === actor.userId || isInAudience(actor, audienceOf(name, record, all)),
		),
	]);
	const records = Object.fromEntries(visible);
	const behind = await loadBehindReports(records, caller.store);
	return {
		membership: actor,
		records: {
			...records,
			defects: union(records.defects, behind.defects),
			repairs: union(records.repairs, behind.repairs),
		},
		utcOffsets: offsetTable(company.timeZone, now),
	};
}
