import { featuresAt } from "../company/features.js";
import { EVERYONE } from "../company/roles.js";
import { currency, taxRate } from "../company/settings.js";
import { factsOf } from "../documents/facts.js";
import { linesSchema, paymentMethod } from "../invoices/lines.js";
import { mustBeAllowedToBill, voidRefusal } from "../invoices/permissions.js";
import { totalsOf } from "../invoices/totals.js";
import { jobToChange, mustNotBeCancelled } from "../jobs/access.js";
import { overtakenCallOut } from "../jobs/endings.js";
import { lookUp } from "../records/collections.js";
import { Refusal, invalidFields, mustExist } from "../refusals.js";
import { reference, requiredText } from "../values/schemas.js";
import { laterOf } from "../values/time.js";
import { hasReached } from "../workflows/steps.js";
import { act, creation, documentShape, lockedRecord } from "./inputs.js";

function invoiceContent({ jobId, lines, paymentMethod, taxRatePct, currency, facts }, { at }) {
	// Only the body of a set-aside invoice can lack these.
	mustExist(currency && taxRatePct !== undefined, "tax rate or currency");
	return {
		...{ jobId, lines, paymentMethod, taxRatePct, currency, facts },
		...totalsOf(lines, taxRatePct),
		status: "issued",
		issuedAt: at,
	};
}

const voided = (invoice, voidReason, at) => ({
	...invoice,
	status: "void",
	voidReason,
	voidedAt: laterOf(at, invoice.issuedAt),
});

function mustBeAllowedToVoid(job, { actor, company, at }) {
	const refusal = voidRefusal(actor, featuresAt(company, at), job);
	if (refusal) throw refusal;
}

/** A call-out is billed wherever the job stopped, and dispatch may cancel it before the bill comes. */
function mustBeBillable(job) {
	if (job.ending) return;
	mustNotBeCancelled(job);
	if (!hasReached(job, "on_scene")) throw new Refusal("invoice_too_early");
}

/** The live invoice that a reissue voids, if there is one. */
function invoiceToReplace({ replacesId }, job, records) {
	if (replacesId) mustExist(lookUp(records.invoices, replacesId)?.jobId === job.id, "invoice");
	if (job.invoiceId && job.invoiceId !== replacesId) throw new Refusal("invoice_exists");
	return job.invoiceId && records.invoices[job.invoiceId];
}

/** Earlier terms count too, since a phone that is offline has not heard of a change. */
function mustBeCompanyTerms({ taxRatePct, currency }, { taxRatesUsed, currenciesUsed }) {
	if (!taxRatesUsed.includes(taxRatePct)) {
		throw invalidFields({ taxRatePct: `${taxRatePct}% is not this company's tax rate.` });
	}
	if (!currenciesUsed.includes(currency)) {
		throw invalidFields({ currency: `${currency} is not this company's currency.` });
	}
}

export const issueInvoice = {
	route: "POST /invoices",
	roles: EVERYONE,
	creates: "invoices",
	counter: "nextInvoiceNo",
	evidence: { kind: "invoice", content: invoiceContent },
	schema: creation({
		jobId: reference("job"),
		lines: linesSchema,
		paymentMethod,
		taxRatePct: taxRate.optional(),
		currency: currency.optional(),
		replacesId: reference("invoice").optional(),
		...documentShape,
	}),
	describe: () => "Invoice",
	decide(input, context) {
		const { records, company, at, server } = context;
		const job = jobToChange(input.jobId, context);
		mustBeBillable(job);
		const replaced = invoiceToReplace(input, job, records);
		if (replaced && !overtakenCallOut(job)) mustBeAllowedToVoid(job, context);
		mustBeAllowedToBill(input, featuresAt(company, at), context);
		const terms = {
			taxRatePct: input.taxRatePct ?? company.taxRatePct,
			currency: input.currency ?? company.currency,
			facts: input.facts ?? factsOf({ job }, context),
		};
		mustBeCompanyTerms(terms, company);

		const record = {
			...lockedRecord(input, context),
			...invoiceContent({ ...input, ...terms }, { at }),
			number: server ? company.invoicePrefix + String(server.serial).padStart(4, "0") : null,
			serial: server?.serial ?? null,
			replacesId: input.replacesId ?? null,
			voidReason: null,
			voidedAt: null,
		};
		const invoices = replaced
			? [voided(replaced, "Replaced by a new invoice.", at), record]
			: [record];
		const billed = { ...job, invoiceId: record.id, ...(job.ending && { callOutId: record.id }) };
		return { record, changes: { invoices, jobs: [billed] } };
	},
};

export const voidInvoice = {
	route: "POST /invoices/:invoiceId/void",
	roles: EVERYONE,
	schema: act({ invoiceId: reference("invoice"), reason: requiredText("the reason", 1000) }),
	describe: () => "Void invoice",
	decide({ invoiceId, reason }, context) {
		const invoice = mustExist(lookUp(context.records.invoices, invoiceId), "invoice");
		const job = jobToChange(invoice.jobId, context);
		mustBeAllowedToVoid(job, context);
		if (invoice.status === "void") throw new Refusal("invoice_void");
		const record = voided(invoice, reason, context.at);
		return { record, changes: { invoices: [record], jobs: [{ ...job, invoiceId: null }] } };
	},
};
