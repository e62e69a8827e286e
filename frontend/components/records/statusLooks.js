import { STANDING_LABELS } from "@towing/core/inspections/fleet";
import { ENDING_LABELS, awaitsDispatch } from "@towing/core/jobs/endings";
import { STATUS_LABELS, currentStep } from "@towing/core/workflows/steps";

const LOOKS = {
	new: { icon: "ellipse-outline", tone: "waiting" },
	assigned: { icon: "time-outline", tone: "quiet" },
	en_route: { icon: "navigate", tone: "brand" },
	on_scene: { icon: "location", tone: "brand" },
	towing: { icon: "car", tone: "brand" },
	delivered: { icon: "flag", tone: "brand" },
	completed: { icon: "checkmark-circle", tone: "good" },
	cancelled: { icon: "close-circle", tone: "bad" },
};

export const endingLook = job =>
	awaitsDispatch(job)
		? { icon: "hand-left", tone: "waiting" }
		: { icon: "close-circle", tone: "quiet" };

export function jobPill(job) {
	if (job.ending) return { ...endingLook(job), label: ENDING_LABELS[job.ending.outcome] };
	const label = job.status === "cancelled" ? STATUS_LABELS.cancelled : currentStep(job).label;
	return { ...LOOKS[job.status], label };
}

export const URGENT_PILL = { label: "Urgent", icon: "flash", tone: "bad" };
export const UNSENT_PILL = { label: "Not sent yet", icon: "cloud-upload-outline", tone: "waiting" };
export const OUT_OF_SERVICE_PILL = { label: "Out of service", icon: "ban", tone: "bad" };
export const IN_PROGRESS_PILL = { label: "In progress", icon: "create-outline", tone: "waiting" };
export const RETIRED_PILL = { label: "Not in use", icon: "pause-circle-outline" };

export const SEVERITY_PILLS = {
	major: { label: "Major", icon: "alert-circle", tone: "bad" },
	minor: { label: "Minor", icon: "alert-circle-outline", tone: "waiting" },
};

const STANDING_LOOKS = {
	out_of_service: OUT_OF_SERVICE_PILL,
	inspect_again: { icon: "refresh", tone: "brand" },
	not_inspected: { icon: "time-outline", tone: "quiet" },
	with_defects: { icon: "alert-circle-outline", tone: "waiting" },
	ready: { icon: "checkmark-circle", tone: "good" },
};

export const standingPill = standing => ({
	...STANDING_LOOKS[standing],
	label: STANDING_LABELS[standing],
});
