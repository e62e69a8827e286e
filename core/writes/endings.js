import { z } from "zod";
import { EVERYONE } from "../company/roles.js";
import { jobToChange, mustBeOpen } from "../jobs/access.js";
import { ENDING_LABELS } from "../jobs/endings.js";
import { Refusal } from "../refusals.js";
import { reference, requiredText } from "../values/schemas.js";
import { laterOf } from "../values/time.js";
import { hasReached } from "../workflows/steps.js";
import { act } from "./inputs.js";
import { alreadyDone, changeTo } from "./perform.js";

export const endJob = {
	route: "POST /jobs/:jobId/ending",
	roles: EVERYONE,
	schema: act({
		jobId: reference("job"),
		outcome: z.enum(Object.keys(ENDING_LABELS), "Choose what happened."),
		reason: requiredText("the reason", 900),
	}),
	describe: ({ outcome }) => `Report: ${ENDING_LABELS[outcome]}`,
	decide({ jobId, outcome, reason }, context) {
		const job = jobToChange(jobId, context);
		mustBeOpen(job);
		if (!hasReached(job, "en_route")) throw new Refusal("job_not_begun");
		const at = laterOf(context.at, job.stepTimes[job.step]);
		const ending = { outcome, reason, at, reportedBy: context.actor.userId };
		return changeTo("jobs", { ...job, ending });
	},
};

export const resumeJob = {
	route: "POST /jobs/:jobId/resume",
	roles: EVERYONE,
	schema: act({ jobId: reference("job") }),
	describe: () => "Carry on with the job",
	decide({ jobId }, context) {
		const job = jobToChange(jobId, context);
		mustBeOpen(job);
		return job.ending ? changeTo("jobs", { ...job, ending: null }) : alreadyDone("jobs", job);
	},
};
