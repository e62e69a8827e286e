const DRAFT_SCREENS = ["Inspection", "Form", "Sign", "Invoice"];

/** Closes the screens that worked on a draft, and ends on its job if it has one. */
export function leaveDraft(navigation, { jobId }) {
	const routes = navigation.getState().routes.filter(({ name }) => !DRAFT_SCREENS.includes(name));
	// After a reload in the browser, the job's screen is not underneath.
	if (jobId && routes.at(-1).params?.jobId !== jobId)
		routes.push({ name: "Job", params: { jobId } });
	navigation.reset({ index: routes.length - 1, routes });
}
