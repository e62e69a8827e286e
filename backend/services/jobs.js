import { OFFICE, hasRole } from "@towing/core/company/roles";
import { maySeeJob } from "@towing/core/jobs/access";
import { mustExist } from "@towing/core/refusals";

export const jobsVisibleTo = actor =>
	hasRole(actor, OFFICE) ? {} : { assignedDriverId: actor.userId };

export const listJobs = ({ runDate, cursor }, { store, actor }) =>
	store.page(
		"jobs",
		{ ...jobsVisibleTo(actor), ...(runDate && { runDate }) },
		{ order: ["runDate", "sequence", "createdAt"], cursor },
	);

export async function readJob({ jobId }, { store, actor }) {
	const [job] = await store.byKey("jobs", jobId);
	return mustExist(job && maySeeJob(actor, job) && job, "job");
}
