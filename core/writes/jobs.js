import { z } from "zod";
import { featuresAt } from "../company/features.js";
import { EVERYONE, OFFICE, canTakeJobs, hasRole } from "../company/roles.js";
import { groundedAlerts } from "../inspections/alerts.js";
import { wasGroundedAt } from "../inspections/defects.js";
import { jobToChange, mustBeOpen, mustNotBeCancelled } from "../jobs/access.js";
import { allOf, lookUp } from "../records/collections.js";
import { Refusal, invalidFields, mustExist } from "../refusals.js";
import { clockTime, day, optionalText, reference, requiredText } from "../values/schemas.js";
import { dayOf, laterOf } from "../values/time.js";
import { consentWarnings, refusalForNeed, unmetNeed } from "../workflows/gates.js";
import { STANDARD_STEPS, STATUSES, STATUS_LABELS, isClosed, nextStep } from "../workflows/steps.js";
import { serviceKeyOf, workflowFor } from "../workflows/versions.js";
import { act, creation } from "./inputs.js";
import { alreadyDone, changeTo } from "./perform.js";

const orNull = schema => schema.nullable().default(null);

const place = noun =>
	z.object(
		{
			address: requiredText(noun, 500),
			lat: orNull(z.number().min(-90).max(90)),
			lng: orNull(z.number().min(-180).max(180)),
		},
		`Enter ${noun}.`,
	);

const details = {
	customerName: requiredText("the customer's name"),
	customerPhone: optionalText("the customer's phone", 40),
	vehicle: z.object({
		plate: optionalText("the plate", 40),
		make: optionalText("the make"),
		model: optionalText("the model"),
		colour: optionalText("the colour"),
		vin: optionalText("the VIN", 40),
	}),
	pickup: place("the pickup address"),
	dropoff: orNull(place("the drop-off address")),
	serviceType: requiredText("the service", 100),
	priority: z.enum(["normal", "urgent"]).default("normal"),
	// The version that the sender saw, or null for the standard steps. By default, the newest.
	workflowId: reference("workflow").nullable().optional(),
	runDate: day.optional(),
	windowStart: orNull(clockTime),
	windowEnd: orNull(clockTime),
};

/** The job after it takes a status. Its time never precedes the previous step's. */
function moved(job, { key, status }, { at, offsetAt }) {
	const time = laterOf(at, job.stepTimes[job.step] ?? at);
	return {
		...job,
		status,
		statusTimes: { ...job.statusTimes, [status]: job.statusTimes[status] ?? time },
		...(key && { step: key, stepTimes: { ...job.stepTimes, [key]: time } }),
		closedOn: isClosed({ status }) ? dayOf(time, offsetAt(time)) : null,
	};
}

function workflowOfNewJob({ workflowId, serviceType }, records) {
	if (workflowId === undefined) return workflowFor(records, serviceType);
	if (workflowId === null) return undefined;
	const workflow = lookUp(records.workflows, workflowId);
	return mustExist(workflow?.serviceKey === serviceKeyOf(serviceType) && workflow, "workflow");
}

export const createJob = {
	route: "POST /jobs",
	roles: OFFICE,
	creates: "jobs",
	counter: "nextJobNo",
	schema: creation(details),
	describe: ({ customerName }) => `New job for ${customerName}`,
	decide({ at: _claimed, ...input }, context) {
		const { records, company, at, offsetAt, server } = context;
		const workflow = workflowOfNewJob(input, records);
		const job = {
			...input,
			number: server ? String(server.serial) : null,
			trackingToken: server && featuresAt(company, at).trackingLinks ? server.randomToken : null,
			runDate: input.runDate ?? dayOf(at, offsetAt(at)),
			assignedDriverId: null,
			formerDriverIds: [],
			sequence: 0,
			workflowId: workflow?.id ?? null,
			steps: workflow?.steps ?? STANDARD_STEPS,
			rateIds: workflow?.rateIds ?? null,
			stepTimes: {},
			statusTimes: {},
			lockedForms: [],
			invoiceId: null,
			ending: null,
			callOutId: null,
			cancelReason: null,
			createdAt: at,
			truckId: null,
			begunAt: null,
		};
		return {
			...changeTo("jobs", moved(job, job.steps[0], context)),
			warnings: consentWarnings(job.steps, records),
		};
	},
};

function nextSequence(records, driverId, runDate) {
	const sheet = allOf(records.jobs).filter(
		job => job.assignedDriverId === driverId && job.runDate === runDate,
	);
	return Math.max(0, ...sheet.map(({ sequence }) => sequence)) + 1;
}

export const assignJob = {
	route: "POST /jobs/:jobId/assign",
	roles: OFFICE,
	schema: act({ jobId: reference("job"), driverId: reference("driver") }),
	describe: ({ driverId }, records) => `Assign to ${records.members[driverId].displayName}`,
	decide({ jobId, driverId }, context) {
		const { records } = context;
		const job = jobToChange(jobId, context);
		mustBeOpen(job);
		const driver = mustExist(lookUp(records.members, driverId), "driver");
		if (!canTakeJobs(driver)) {
			throw invalidFields({ driverId: `${driver.displayName} is not an active driver.` });
		}
		if (job.assignedDriverId === driverId && !job.ending) return alreadyDone("jobs", job);

		const formerDrivers = new Set([...job.formerDriverIds, job.assignedDriverId]);
		const assigned = {
			...job,
			assignedDriverId: driverId,
			formerDriverIds: [...formerDrivers].filter(id => id && id !== driverId),
			sequence: nextSequence(records, driverId, job.runDate),
			// Whoever is sent gets a fresh try, even the same driver.
			ending: null,
		};
		const firstStep = job.steps.find(({ status }) => status === "assigned");
		return changeTo("jobs", job.status === "new" ? moved(assigned, firstStep, context) : assigned);
	},
};

function cancel(job, reason, context) {
	mustBeOpen(job);
	if (!reason) throw invalidFields({ reason: "Say why the job is cancelled." });
	return changeTo(
		"jobs",
		moved({ ...job, cancelReason: reason }, { status: "cancelled" }, context),
	);
}

/** The step has happened, so a grounded truck refuses nothing. People are told. */
function begunIn(truckId, job, context) {
	const { records, at } = context;
	const truck = mustExist(lookUp(records.trucks, truckId), "truck");
	const record = { ...job, truckId, begunAt: at };
	const grounded = wasGroundedAt(records, truckId, at);
	const what = `began job ${job.number}`;
	const alerts = grounded ? groundedAlerts({ subjectId: job.id, truck, what }, context) : [];
	return { record, changes: { jobs: [record], alerts } };
}

function advance(job, { step, status, truckId }, context) {
	mustNotBeCancelled(job);
	// Dispatch may have entered the step for a driver who phoned in.
	if (step && lookUp(job.stepTimes, step)) return alreadyDone("jobs", job);
	mustBeOpen(job);
	if (job.ending) throw new Refusal("job_ended");
	const next = nextStep(job);
	if (step ? next.key !== step : next.status !== status) {
		throw new Refusal("step_out_of_order", `The next step of this job is “${next.label}”.`);
	}
	if (!job.assignedDriverId) throw new Refusal("driver_needed");
	const need = unmetNeed(job);
	if (need) throw refusalForNeed(need);
	const advanced = moved(job, next, context);
	return truckId && !job.truckId ? begunIn(truckId, advanced, context) : changeTo("jobs", advanced);
}

export const moveJob = {
	route: "PATCH /jobs/:jobId/status",
	roles: EVERYONE,
	schema: act({
		jobId: reference("job"),
		step: requiredText("the step", 100).optional(),
		status: z.enum(STATUSES).optional(),
		reason: optionalText("the reason", 1000),
		truckId: reference("truck").optional(),
	}).refine(({ step, status }) => step || status, { path: ["step"], error: "Name the next step." }),
	describe({ jobId, step, status }, records) {
		if (status === "cancelled") return "Cancel job";
		const named = records.jobs[jobId].steps.find(({ key }) => key === step);
		return named?.label ?? STATUS_LABELS[status] ?? "Next step";
	},
	decide(input, context) {
		const job = jobToChange(input.jobId, context);
		if (input.status !== "cancelled") return advance(job, input, context);
		if (!hasRole(context.actor, OFFICE)) {
			throw new Refusal("wrong_role", "Only dispatch can cancel a job.");
		}
		return cancel(job, input.reason, context);
	},
};
