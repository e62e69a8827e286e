/** The fixed vocabulary of reports, in order. A company's steps each map to one of these. */
export const STATUS_LABELS = {
	new: "New",
	assigned: "Assigned",
	en_route: "En route",
	on_scene: "On scene",
	towing: "Towing",
	delivered: "Delivered",
	completed: "Completed",
	cancelled: "Cancelled",
};

export const STATUSES = Object.keys(STATUS_LABELS);
export const CLOSED_STATUSES = ["completed", "cancelled"];

const STANDARD_BUTTONS = {
	new: "Create job",
	assigned: "Assign a driver",
	en_route: "Start driving",
	on_scene: "Arrived on scene",
	towing: "Start tow",
	delivered: "Vehicle delivered",
	completed: "Complete job",
};

/** A step's `button` enters it. Its `requiredTemplateIds` must be locked to leave it. */
export const STANDARD_STEPS = Object.entries(STANDARD_BUTTONS).map(([status, button]) => ({
	key: status,
	label: STATUS_LABELS[status],
	button,
	status,
	requiredTemplateIds: [],
}));

export const isClosed = job => CLOSED_STATUSES.includes(job.status);

export const hasReached = (job, status) =>
	job.status !== "cancelled" && STATUSES.indexOf(job.status) >= STATUSES.indexOf(status);

/** Still work for a driver: neither closed nor reported as ended. */
export const isToDo = job => !isClosed(job) && !job.ending;

export const isUnderWay = job => isToDo(job) && hasReached(job, "en_route");

const positionOf = job => job.steps.findIndex(({ key }) => key === job.step);

export const currentStep = job => job.steps[positionOf(job)];
export const nextStep = job => (isToDo(job) ? job.steps[positionOf(job) + 1] : undefined);
