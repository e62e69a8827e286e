import { EVERYONE } from "@towing/core/company/roles";
import { day, reference } from "@towing/core/values/schemas";
import { listJobs, readJob } from "../services/jobs.js";
import { list, read, write } from "./entries.js";

export const jobRoutes = [
	list("/jobs", EVERYONE, { runDate: day.optional() }, listJobs),
	read("/jobs/:jobId", EVERYONE, { jobId: reference("job") }, readJob),
	write("createJob"),
	write("assignJob"),
	write("moveJob"),
	write("endJob"),
	write("resumeJob"),
	write("submitForm"),
	write("issueInvoice"),
	write("voidInvoice"),
];
