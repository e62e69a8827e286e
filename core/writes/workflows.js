import { dequal } from "dequal";
import { z } from "zod";
import { MANAGERS } from "../company/roles.js";
import { serviceName } from "../jobs/runSheet.js";
import { LIMITS } from "../limits.js";
import { lookUp } from "../records/collections.js";
import { Refusal, invalidFields } from "../refusals.js";
import { reference } from "../values/schemas.js";
import { editablePart } from "../workflows/editing.js";
import { consentWarnings } from "../workflows/gates.js";
import { latestWorkflowOf, serviceKeyOf } from "../workflows/versions.js";
import { problemsOfSteps, serviceSchema, stepsSchema } from "../workflows/workflowChecks.js";
import { creation } from "./inputs.js";
import { alreadyDone, changeTo } from "./perform.js";

const definitionOf = workflow => ({ ...editablePart(workflow), retired: workflow.retired });

function mustBePossible({ steps, rateIds }, records) {
	const { whole, ofSteps } = problemsOfSteps(steps, records);
	const problems = steps
		.filter(({ key }) => ofSteps.has(key))
		.map(({ key, label }) => [key, `${label}: ${ofSteps.get(key)}`]);
	if (whole) problems.push(["steps", whole]);
	if (rateIds?.some(id => !lookUp(records.rates, id))) {
		problems.push(["rateIds", "One of its rates is not on the rate card."]);
	}
	if (problems.length > 0) throw invalidFields(Object.fromEntries(problems));
}

export const publishWorkflow = {
	route: "PUT /workflows/:serviceType",
	roles: MANAGERS,
	creates: "workflows",
	schema: creation({
		serviceType: serviceSchema,
		steps: stepsSchema,
		// With null, an invoice starts from the rates that are marked for every invoice.
		rateIds: z
			.array(reference("rate"), "Give the list of rates.")
			.max(LIMITS.invoiceLines, `An invoice can have up to ${LIMITS.invoiceLines} lines.`)
			.transform(ids => [...new Set(ids)])
			.nullable()
			.default(null),
		retired: z.boolean().default(false),
		// The version that the writer read, or null for none. It must still be the newest.
		basedOnId: reference("workflow").nullable().optional(),
	}),
	describe: input => `${input.retired ? "Retire" : "Publish"} workflow: ${serviceName(input)}`,
	decide(input, { records, actor, at }) {
		const current = latestWorkflowOf(records, input.serviceType);
		if (input.basedOnId !== undefined && input.basedOnId !== (current?.id ?? null)) {
			throw new Refusal("workflow_changed");
		}
		if (current && dequal(definitionOf(current), definitionOf(input))) {
			return alreadyDone("workflows", current);
		}
		mustBePossible(input, records);
		const workflow = {
			id: input.id,
			serviceKey: serviceKeyOf(input.serviceType),
			version: (current?.version ?? 0) + 1,
			...definitionOf(input),
			publishedAt: at,
			publishedBy: actor.userId,
		};
		const warnings = input.retired ? undefined : consentWarnings(input.steps, records);
		return { ...changeTo("workflows", workflow), warnings };
	},
};
