const DRAFT_SCREENS = ["Inspection", "ReportDefect", "Grounded", "Form", "Sign", "Invoice"];

/** Closes the screens that worked on a draft, and ends on its job if it has one, or on `next`. */
export function leaveDraft(navigation, { jobId }, next) {
	const state = navigation.getState();
	const routes = state.routes.filter(({ name }) => !DRAFT_SCREENS.includes(name));
	// After a reload in the browser, the job's screen is not underneath.
	if (jobId && routes.at(-1).params?.jobId !== jobId)
		routes.push({ name: "Job", params: { jobId } });
	// A rehearsal has only the screens of a job.
	if (next && state.routeNames.includes(next.name)) routes.push(next);
	navigation.reset({ index: routes.length - 1, routes });
}
