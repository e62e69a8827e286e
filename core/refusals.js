/** Every way the product says no: code → [HTTP status, default message]. */
const CATALOGUE = {
	not_signed_in: [401, "Sign in to continue."],
	deactivated: [401, "Your account has been deactivated."],
	wrong_role: [403, "Your role does not allow this."],
	switched_off: [403, "Your company has switched this off."],
	no_membership: [403, "Ask your company admin for an invite."],
	setup_link_invalid: [403, "This set-up link is not valid, or has expired. Ask for a new one."],
	not_found: [404, "That was not found."],
	setup_link_used: [409, "This set-up link has been used. Sign in instead."],
	choose_company: [409, "You belong to more than one company. Choose one."],
	id_taken: [409, "Another record already has this id."],
	duplicate: [409, "That already exists."],
	last_manager: [409, "A company needs at least one active manager."],
	draft_changed: [409, "Another manager changed this form meanwhile."],
	workflow_changed: [409, "Another manager published this workflow meanwhile."],
	form_in_use: [409, "A workflow needs this form."],
	inspection_needed: [409, "Inspect your truck before you start a shift."],
	inspection_failed: [409, "This truck failed its inspection."],
	truck_out_of_service: [409, "This truck is out of service."],
	post_trip_needed: [409, "Do your post-trip inspection before you end the shift."],
	defect_closed: [409, "This defect has already been resolved."],
	defect_seen_since: [409, "A driver found this defect still there after you signed it off."],
	job_reassigned: [409, "Dispatch gave this job to another driver."],
	job_cancelled: [409, "Dispatch cancelled this job."],
	job_completed: [409, "This job is already completed."],
	job_not_begun: [409, "This job has not begun. Dispatch can cancel it."],
	job_ended: [409, "This job was reported as ended."],
	step_out_of_order: [409, "A job moves forward one step at a time."],
	driver_needed: [409, "Assign a driver first."],
	form_needed: [409, "A form must be signed first."],
	consent_needed: [409, "The customer must sign a consent before the tow."],
	invoice_needed: [409, "Issue the invoice before you complete the job."],
	invoice_too_early: [409, "A job can be invoiced once the driver is on scene."],
	invoice_exists: [409, "This job already has an invoice. Void it to issue another."],
	invoice_void: [409, "This invoice is already void."],
	too_large: [413, "That is too large."],
	invalid: [422, "Something here is not right."],
	wrong_code: [422, "That code is wrong or has expired."],
	file_missing: [422, "A file that this needs is missing."],
	hash_mismatch: [422, "The form's content does not match its hash."],
	key_reused: [422, "This Idempotency-Key or id was already used for a different request."],
	too_often: [429, "Too many tries. Wait a while, then try again."],
	server_fault: [500, "The server could not finish that. Try again."],
	mail_unavailable: [503, "The code could not be e-mailed. Try again in a minute."],
};

export class Refusal extends Error {
	/** `details` is sent as it is; `details.fields` maps an input's key to its message. */
	constructor(code, message, details = {}) {
		const [status, defaultMessage] = CATALOGUE[code];
		super(message ?? defaultMessage);
		Object.assign(this, { name: "Refusal", code, status, details });
	}

	toJSON() {
		return { code: this.code, message: this.message, ...this.details };
	}
}

export const invalidFields = (fields, message = Object.values(fields)[0]) =>
	new Refusal("invalid", message, { fields });

export function mustExist(record, noun) {
	if (!record) throw new Refusal("not_found", `That ${noun} was not found.`);
	return record;
}
