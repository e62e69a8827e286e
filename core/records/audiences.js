import { EVERYONE, MANAGERS, OFFICE } from "../company/roles.js";

const everyone = () => ({ roles: EVERYONE });
const author = ({ authorId }) => ({ roles: [], userId: authorId });
const officeAnd = userId => ({ roles: OFFICE, userId });

/** Who keeps each kind of record on their device. Anything else is fetched when it is opened. */
const AUDIENCES = {
	companies: everyone,
	trucks: everyone,
	rates: everyone,
	defects: everyone,
	shifts: everyone,
	templateVersions: everyone,
	templates: () => ({ roles: MANAGERS }),
	workflows: () => ({ roles: OFFICE }),
	members: member => officeAnd(member.userId),
	jobs: job => officeAnd(job.assignedDriverId),
	invoices: (invoice, records) => officeAnd(records.jobs[invoice.jobId]?.assignedDriverId),
	inspections: author,
	repairs: author,
	submissions: author,
	alerts: ({ userId }) => ({ roles: [], userId }),
};

export const audienceOf = (collection, record, records) =>
	AUDIENCES[collection]?.(record, records) ?? { roles: [] };

export const isInAudience = (member, { roles, userId }) =>
	roles.includes(member.role) || userId === member.userId;
