import { OFFICE, hasRole } from "../company/roles.js";
import { lookUp } from "../records/collections.js";
import { Refusal, mustExist } from "../refusals.js";

export const maySeeJob = (member, job) =>
	hasRole(member, OFFICE) || job.assignedDriverId === member.userId;

/** `job` is the job that the record belongs to, if it has one. */
export const maySeeDocument = (member, record, job) =>
	record.authorId === member.userId || (job ? maySeeJob(member, job) : hasRole(member, OFFICE));

/** The job that a write names, if the writer may still change it. */
export function jobToChange(jobId, { records, actor }) {
	const job = mustExist(lookUp(records.jobs, jobId), "job");
	if (!maySeeJob(actor, job)) {
		mustExist(job.formerDriverIds.includes(actor.userId), "job");
		throw new Refusal("job_reassigned");
	}
	return job;
}

export function mustNotBeCancelled(job) {
	if (job.status === "cancelled") throw new Refusal("job_cancelled");
}

export function mustBeOpen(job) {
	mustNotBeCancelled(job);
	if (job.status === "completed") throw new Refusal("job_completed");
}
