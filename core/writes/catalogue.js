import { readAlert } from "./alerts.js";
import { editCompany } from "./company.js";
import { attachPdf, setAside } from "./documents.js";
import { endJob, resumeJob } from "./endings.js";
import { submitInspection } from "./inspections.js";
import { issueInvoice, voidInvoice } from "./invoices.js";
import { assignJob, createJob, moveJob } from "./jobs.js";
import { addMember, editMember } from "./members.js";
import { addRate, editRate } from "./rates.js";
import { resolveDefect } from "./repairs.js";
import { endShift, startShift } from "./shifts.js";
import { submitForm } from "./submissions.js";
import {
	archiveTemplate,
	createTemplate,
	publishTemplate,
	saveTemplateDraft,
} from "./templates.js";
import { addTruck, editTruck } from "./trucks.js";
import { publishWorkflow } from "./workflows.js";

/**
 * Every write in the product. Its name is stored in phones' queues and in the audit trail.
 *   route, roles, schema  its HTTP contract
 *   decide                its rule: see perform.js
 *   describe              its name on the Sync screen
 *   creates               the collection that takes the input's `id`
 *   counter               the company's counter that numbers it
 *   evidence              marks a record that is set aside, and never lost, when it is refused
 *   fileTypes             what its files must be, if not photos
 */
export const WRITES = {
	editCompany,
	addMember,
	editMember,
	addTruck,
	editTruck,
	addRate,
	editRate,
	createTemplate,
	saveTemplateDraft,
	publishTemplate,
	archiveTemplate,
	publishWorkflow,
	submitInspection,
	resolveDefect,
	startShift,
	endShift,
	createJob,
	assignJob,
	moveJob,
	endJob,
	resumeJob,
	submitForm,
	issueInvoice,
	voidInvoice,
	attachPdf,
	setAside,
	readAlert,
};

export function requestFor(name, input) {
	const [method, pattern] = WRITES[name].route.split(" ");
	return { method, path: pattern.replace(/:(\w+)/g, (_, key) => encodeURIComponent(input[key])) };
}
