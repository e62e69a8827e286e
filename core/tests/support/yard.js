import { randomUUID } from "node:crypto";
import { foundCompany } from "../../company/settings.js";
import { recordsFrom, withChanges } from "../../records/collections.js";
import { eventsFor } from "../../records/events.js";
import { consentStarter } from "../../starters/consent.js";
import { inspectionStarter } from "../../starters/inspection.js";
import { parseOrRefuse } from "../../values/schemas.js";
import { MINUTE, shiftedBy } from "../../values/time.js";
import { WRITES } from "../../writes/catalogue.js";
import { perform } from "../../writes/perform.js";
import { ALL_PASS, AN_X, A_TOW, TWO_LINES } from "./company.js";

export const A_PHOTO = `/media/${"a".repeat(64)}`;
export const BAD_BRAKES = { ...ALL_PASS, service_brakes: { result: "fail", note: "Soft pedal" } };
export const failing = (key, ...defects) => ({ ...ALL_PASS, [key]: { result: "fail", defects } });

const LOS_ANGELES_IN_WINTER = () => -480;

const SETUP = {
	company: {
		name: "Sample Towing",
		timeZone: "America/Los_Angeles",
		currency: "USD",
		taxRatePct: 10,
		invoicePrefix: "ST-",
	},
	manager: { displayName: "Sample Manager", email: "manager@sample.example" },
};

/**
 * A sample company that exists only as records, changed by `perform` alone. Its clock, `now`,
 * starts at 08:00 on 15 January in Los Angeles, and moves a minute with each write.
 */
export function emptyYard() {
	const ids = { companyId: randomUUID(), userId: randomUUID() };
	const { company, manager } = foundCompany(SETUP, ids);
	const counters = { ...company };

	function decide(who, name, body, server) {
		const write = WRITES[name];
		const input = parseOrRefuse(write.schema, { id: randomUUID(), ...body });
		const { records, now, offsetAt } = yard;
		return perform(write, input, {
			records,
			actor: records.members[who.userId],
			now,
			offsetAt,
			server,
		});
	}

	const yard = {
		records: recordsFrom({ companies: [company], members: [manager] }),
		now: "2027-01-15T16:00:00.000Z",
		offsetAt: LOS_ANGELES_IN_WINTER,
		manager,

		/** What a phone makes of a write. Nothing is stored. */
		onPhone: (who, name, body) => decide(who, name, body).record,

		/** Stores a write as the server would, and gives its record. `last` has the whole outcome. */
		write(who, name, body) {
			const { counter } = WRITES[name];
			const server = { serial: counters[counter], randomToken: randomUUID() };
			const outcome = decide(who, name, body, server);
			if (counter) counters[counter] += 1;
			yard.last = { ...outcome, events: eventsFor(outcome.changes, yard.records) };
			yard.records = withChanges(yard.records, outcome.changes);
			yard.now = shiftedBy(yard.now, MINUTE);
			return outcome.record;
		},

		hire: (role, displayName = `Sample ${role}`) =>
			yard.write(manager, "addMember", {
				role,
				displayName,
				email: `${randomUUID()}@sample.example`,
			}),

		publish(template) {
			const { id: templateId } = yard.write(manager, "createTemplate", template);
			const { version } = yard.write(manager, "publishTemplate", { templateId });
			return { templateId, templateVersion: version };
		},
	};
	return yard;
}

/** A yard with a driver, a dispatcher, a truck and both starter forms. */
export function readyYard() {
	const yard = emptyYard();
	const { write, hire, publish, manager } = yard;
	const driver = hire("driver", "Sample Driver");
	const dispatcher = hire("dispatcher");
	const truck = write(manager, "addTruck", { plate: "FLAT 12", type: "flatbed" });
	const inspectionForm = publish(inspectionStarter);
	const consentForm = publish(consentStarter);

	const inspectionBody = changes => ({
		...inspectionForm,
		...{ truckId: truck.id, odometer: 84_210, answers: ALL_PASS, signature: AN_X },
		...changes,
	});
	const formBody = (job, changes) => ({
		...consentForm,
		...{ jobId: job.id, answers: { agreed: true }, signature: AN_X },
		...changes,
	});
	const invoiceBody = (job, changes) => ({
		...{ jobId: job.id, lines: TWO_LINES, paymentMethod: "cash" },
		...changes,
	});
	const move = (job, step, who = driver) => write(who, "moveJob", { jobId: job.id, step });
	const assign = (job, who) =>
		write(dispatcher, "assignJob", { jobId: job.id, driverId: who.userId });

	return Object.assign(yard, {
		...{ driver, dispatcher, truck, consentForm, inspectionBody, formBody, invoiceBody },
		...{ move, assign },
		inspect: (changes, who = driver) => write(who, "submitInspection", inspectionBody(changes)),
		resolve: ({ id }, changes) =>
			write(manager, "resolveDefect", {
				defectId: id,
				outcome: "repaired",
				signature: AN_X,
				...changes,
			}),
		sign: (job, changes) => write(driver, "submitForm", formBody(job, changes)),
		invoice: (job, changes) => write(driver, "issueInvoice", invoiceBody(job, changes)),
		cancel: (job, who = dispatcher) =>
			write(who, "moveJob", { jobId: job.id, status: "cancelled", reason: "Customer left" }),

		/** A job of the driver's, taken through every gate as far as `status`. */
		jobAt(status, details) {
			let job = write(dispatcher, "createJob", { ...A_TOW, ...details });
			for (const { key } of job.steps.slice(1)) {
				if (job.status === status) break;
				if (key === "towing") yard.sign(job);
				if (key === "completed") yard.invoice(job);
				job = key === "assigned" ? assign(job, driver) : move(job, key);
			}
			return job;
		},
	});
}
