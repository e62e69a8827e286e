import { featuresAt } from "@towing/core/company/features";
import { versionKey } from "@towing/core/forms/versions";
import { maySetPrices } from "@towing/core/invoices/permissions";
import { DOCUMENT_COLLECTIONS } from "@towing/core/records/collections";
import { timeOfAct } from "@towing/core/values/time";
import { serviceKeyOf } from "@towing/core/workflows/versions";
import { Op } from "sequelize";
import { newestVersionsOf, newestWorkflows } from "./forms.js";

const LOCK = { lock: true };

// Writes to a job take turns on the job's row, and all others on the company's.
// One that needs both locks the job first, so two can never wait for each other.
const inTurn = load => async (input, caller) => ({
	companies: await caller.store.lockCompany(),
	...(await load?.(input, caller)),
});

const everyOne = collection =>
	inTurn(async (_, { store }) => ({ [collection]: await store.all(collection) }));

const named = (collection, parameter) =>
	inTurn(async (input, { store }) => ({
		[collection]: await store.byKey(collection, input[parameter]),
	}));

const versionsNamed = (store, input) => store.byKey("templateVersions", versionKey(input));

const openShifts = (store, driverId) => store.all("shifts", { driverId, endedAt: null });

/** The job, and what its record would show about the driver, unless the sender brought the facts. */
async function jobAndDriver({ jobId, facts }, store) {
	const jobs = await store.byKey("jobs", jobId, LOCK);
	const driverId = jobs[0]?.assignedDriverId;
	if (facts) return { jobs };
	const rates = await store.all("rates");
	if (!driverId) return { jobs, rates };
	const shifts = await openShifts(store, driverId);
	const members = await store.byKey("members", driverId);
	return { jobs, rates, members, shifts, trucks: await store.byKey("trucks", shifts[0]?.truckId) };
}

const managers = store => store.all("members", { role: "manager", active: true });

const unresolvedAt = time => ({ resolvedAt: { [Op.or]: [null, { [Op.gt]: time }] } });

const lockedJob = async ({ jobId }, { store }) => ({
	jobs: await store.byKey("jobs", jobId, LOCK),
});

async function allForms(store) {
	const templates = await store.all("templates");
	return { templates, templateVersions: await newestVersionsOf(templates, store) };
}

const notAmong = ids => ids.length > 0 && { templateId: { [Op.notIn]: ids } };

const anyConsentOnOffer = (store, company) =>
	store.all(
		"templateVersions",
		{ kind: "consent", ...notAmong(company.archivedTemplateIds) },
		{ limit: 1 },
	);

const NEWEST = { order: [["version", "DESC"]], limit: 1 };

const FIRST_STARTED = { order: ["startedAt"], limit: 1 };

const newestWorkflowOf = (store, serviceType) =>
	store.all("workflows", { serviceKey: serviceKeyOf(serviceType) }, NEWEST);

/** For each write, the rows that `core` needs to decide it. */
export const LOADERS = {
	editCompany: inTurn(),
	addMember: everyOne("members"),
	editMember: everyOne("members"),
	addTruck: everyOne("trucks"),
	editTruck: everyOne("trucks"),
	addRate: () => ({}),
	editRate: named("rates", "rateId"),
	createTemplate: () => ({}),
	saveTemplateDraft: named("templates", "templateId"),
	setAside: () => ({}),
	readAlert: async ({ alertId }, { store }) => ({
		alerts: await store.byKey("alerts", alertId, LOCK),
	}),

	publishTemplate: inTurn(async ({ templateId }, { store }) => {
		const templates = await store.byKey("templates", templateId);
		const current = { templateId, templateVersion: templates[0]?.version };
		return { templates, templateVersions: await versionsNamed(store, current) };
	}),

	archiveTemplate: inTurn(async (_, { store }) => ({
		...(await allForms(store)),
		trucks: await store.all("trucks", { active: true }),
		workflows: await newestWorkflows(store),
	})),

	publishWorkflow: inTurn(async ({ serviceType }, { store }) => ({
		...(await allForms(store)),
		rates: await store.all("rates"),
		workflows: await newestWorkflowOf(store, serviceType),
	})),

	submitInspection: inTurn(async (input, { store, now }) => {
		const [truck] = await store.byKey("trucks", input.truckId);
		if (!truck) return {};
		const truckId = truck.id;
		const namedIds = [...input.reviewedDefectIds, ...input.confirmedDefectIds];
		const thenOpen = { truckId, ...unresolvedAt(timeOfAct(input.at, now)) };
		return {
			trucks: [truck],
			members: await managers(store),
			shifts: await store.all("shifts", { truckId, endedAt: null }),
			rates: input.facts ? [] : await store.all("rates"),
			templateVersions: await versionsNamed(store, input),
			defects: await store.all("defects", { [Op.or]: [{ id: namedIds }, thenOpen] }),
		};
	}),

	resolveDefect: inTurn(async ({ defectId }, { store }) => {
		const [defect] = await store.byKey("defects", defectId);
		if (!defect) return {};
		const { truckId } = defect;
		return {
			defects: [defect, ...(await store.all("defects", { truckId, state: "open" }))],
			trucks: await store.byKey("trucks", truckId),
		};
	}),

	startShift: inTurn(async ({ inspectionId, at }, { store, actor, now }) => {
		const [inspection] = await store.byKey("inspections", inspectionId);
		if (!inspection) return {};
		const { driverId, truckId, date, submittedAt } = inspection;
		const later = { driverId: actor.userId, startedAt: { [Op.gt]: timeOfAct(at, now) } };
		return {
			inspections: await store.all("inspections", { driverId, truckId, date }),
			trucks: await store.byKey("trucks", truckId),
			defects: await store.all("defects", {
				truckId,
				severity: "major",
				...unresolvedAt(submittedAt),
			}),
			members: await managers(store),
			shifts: [
				...(await openShifts(store, actor.userId)),
				...(await store.all("shifts", later, FIRST_STARTED)),
			],
		};
	}),

	endShift: named("shifts", "shiftId"),

	createJob: async ({ workflowId, serviceType }, { store, company }) => ({
		workflows: await (workflowId === undefined
			? newestWorkflowOf(store, serviceType)
			: store.byKey("workflows", workflowId)),
		templateVersions: await anyConsentOnOffer(store, company),
	}),

	async assignJob({ jobId, driverId }, { store }) {
		const [job] = await store.byKey("jobs", jobId, LOCK);
		// The driver's row is locked so that two assignments cannot take one place on the sheet.
		const members = await store.byKey("members", driverId, LOCK);
		if (!job || members.length === 0) return { jobs: job ? [job] : [] };
		const sheet = { assignedDriverId: driverId, runDate: job.runDate };
		const last = await store.all("jobs", sheet, { order: [["sequence", "DESC"]], limit: 1 });
		return { jobs: [...last, job], members };
	},

	async moveJob(input, caller) {
		const { store, now } = caller;
		const loaded = await lockedJob(input, caller);
		const [truck] = await store.byKey("trucks", input.truckId);
		if (!truck) return loaded;
		const thenOpen = { truckId: truck.id, ...unresolvedAt(timeOfAct(input.at, now)) };
		const defects = await store.all("defects", thenOpen);
		return { ...loaded, trucks: [truck], defects, members: await managers(store) };
	},

	endJob: lockedJob,
	resumeJob: lockedJob,

	submitForm: async (input, { store }) => ({
		...(await jobAndDriver(input, store)),
		templateVersions: await versionsNamed(store, input),
	}),

	async issueInvoice(input, { store, actor, company, now }) {
		const loaded = await jobAndDriver(input, store);
		const features = featuresAt(company, timeOfAct(input.at, now));
		if (!maySetPrices(actor, features)) loaded.rates ??= await store.all("rates");
		return { ...loaded, invoices: await store.byKey("invoices", input.replacesId, LOCK) };
	},

	async voidInvoice({ invoiceId }, { store }) {
		const [invoice] = await store.byKey("invoices", invoiceId);
		return {
			jobs: await store.byKey("jobs", invoice?.jobId, LOCK),
			invoices: await store.byKey("invoices", invoiceId, LOCK),
		};
	},

	async attachPdf({ documentId }, { store }) {
		const [entry] = await store.byKey("documents", documentId);
		if (!entry) return {};
		const collection = DOCUMENT_COLLECTIONS[entry.kind];
		return {
			// The job says which driver hears of the change.
			jobs: await store.byKey("jobs", entry.jobId, LOCK),
			[collection]: await store.byKey(collection, documentId, LOCK),
		};
	},
};
