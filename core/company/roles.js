import { Refusal } from "../refusals.js";

export const ROLE_LABELS = { driver: "Driver", dispatcher: "Dispatcher", manager: "Manager" };

export const EVERYONE = Object.keys(ROLE_LABELS);
export const DRIVERS = ["driver", "manager"];
export const OFFICE = ["dispatcher", "manager"];
export const MANAGERS = ["manager"];

export const hasRole = (member, roles) => roles.includes(member.role);

export const canTakeJobs = member => member.active && hasRole(member, DRIVERS);

/** A deactivated member may still hand over evidence, and nothing else. */
export function mustBeAllowed(member, { roles, handsOverEvidence = false }) {
	if (!member.active && !handsOverEvidence) throw new Refusal("deactivated");
	if (!hasRole(member, roles)) throw new Refusal("wrong_role");
}
