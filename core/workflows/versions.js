import { latestVersionOf, latestVersions } from "../forms/versions.js";
import { serviceName } from "../jobs/runSheet.js";
import { describeTruckTypes } from "../inspections/checklist.js";
import { trucksRelyingOn } from "../inspections/coverage.js";
import { allOf, ascendingBy } from "../records/collections.js";
import { tows } from "./gates.js";
import { STANDARD_STEPS } from "./steps.js";

const STANDARD_SERVICE = "Tow";

/** "Jump start", "jump_start" and "JUMP-START" are one service. */
export const serviceKeyOf = serviceType =>
	serviceType
		.normalize("NFC")
		.toLowerCase()
		.replace(/[\s_-]+/g, " ")
		.trim();

/** The newest version for each service, retired ones included, from A to Z. */
export function latestWorkflows(records) {
	const oldestFirst = allOf(records.workflows).sort(ascendingBy("serviceKey", "version"));
	return [...new Map(oldestFirst.map(workflow => [workflow.serviceKey, workflow])).values()];
}

export const latestWorkflowOf = (records, serviceType) =>
	latestWorkflows(records).find(({ serviceKey }) => serviceKey === serviceKeyOf(serviceType));

const workflowsInUse = records => latestWorkflows(records).filter(({ retired }) => !retired);

/** What a new job of this service follows. With none, it takes the standard steps. */
export function workflowFor(records, serviceType) {
	const workflow = latestWorkflowOf(records, serviceType);
	return workflow?.retired ? undefined : workflow;
}

/** The services to offer for a new job, the likeliest first. There is always one that tows. */
export function servicesOnOffer(records) {
	const inUse = workflowsInUse(records);
	const towing = workflowFor(records, STANDARD_SERVICE) ?? inUse.find(({ steps }) => tows(steps));
	const others = inUse.filter(workflow => workflow !== towing);
	return [towing?.serviceType ?? STANDARD_SERVICE, ...others.map(each => each.serviceType)];
}

export const stepsFor = (records, serviceType) =>
	workflowFor(records, serviceType)?.steps ?? STANDARD_STEPS;

export const hasDropoff = steps =>
	tows(steps) || steps.some(({ status }) => status === "delivered");

/** The names of the services whose workflows ask for a template. */
export const servicesNeeding = (records, templateId) =>
	workflowsInUse(records)
		.filter(({ steps }) => steps.some(step => step.requiredTemplateIds.includes(templateId)))
		.map(serviceName);

const NEEDED_TO_START = { consent: "tow", inspection: "shift" };

/** Why a template cannot be archived, or nothing if it can. */
export function whyFormIsNeeded(records, { id, title }) {
	const services = servicesNeeding(records, id).join(", ");
	if (services)
		return `“${title}” is a step's form in: ${services}. Take it out of the workflow first.`;
	const kind = latestVersionOf(records, id)?.kind;
	const stops = NEEDED_TO_START[kind];
	if (stops && latestVersions(records, kind).every(({ templateId }) => templateId === id)) {
		return `“${title}” is your only ${kind}, and no ${stops} can start without one. Publish another first.`;
	}
	const types = trucksRelyingOn(records, id).map(({ type }) => type);
	if (types.length > 0)
		return `“${title}” is your only inspection for ${describeTruckTypes(types)}. Publish another first.`;
}
