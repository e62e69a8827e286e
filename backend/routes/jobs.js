import { EVERYONE } from "@towing/core/company/roles";
import { day, reference } from "@towing/core/values/schemas";
import { listJobs, readJob } from "../services/jobs.js";
import { paged, read, write } from "./entries.js";

export const jobRoutes = [
	read("/jobs", EVERYONE, { runDate: day.optional(), ...paged }, listJobs),
	read("/jobs/:jobId", EVERYONE, { jobId: reference("job") }, readJob),
	write("createJob"),
	write("assignJob"),
	write("moveJob"),
	write("submitForm"),
	write("issueInvoice"),
	write("voidInvoice"),
];
