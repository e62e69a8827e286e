import { formatMoney } from "../invoices/money.js";
import { describeVehicle } from "../jobs/vehicle.js";
import { lookUp } from "../records/collections.js";
import { formatDay } from "../values/time.js";

const RATES = "rates";

const rateRows = ({ rates }) =>
	rates?.items.length > 0 &&
	rates.items.map(({ description, unitPrice }) => [
		description,
		formatMoney(unitPrice, rates.currency),
	]);

/** Group → name → [its label in the menu, how to read it from a record's facts]. */
const JOB_GROUPS = {
	Customer: {
		"customer.name": ["Customer's name", ({ job }) => job?.customerName],
		"customer.phone": ["Customer's phone", ({ job }) => job?.customerPhone],
	},
	Vehicle: {
		vehicle: ["Vehicle, in full", ({ job }) => job && describeVehicle(job.vehicle)],
		"vehicle.plate": ["Plate", ({ job }) => job?.vehicle.plate],
		"vehicle.make": ["Make", ({ job }) => job?.vehicle.make],
		"vehicle.model": ["Model", ({ job }) => job?.vehicle.model],
		"vehicle.colour": ["Colour", ({ job }) => job?.vehicle.colour],
		"vehicle.vin": ["VIN", ({ job }) => job?.vehicle.vin],
	},
	Job: {
		"job.number": ["Job number", ({ job }) => job?.number],
		"pickup.address": ["Pickup address", ({ job }) => job?.pickup],
		"dropoff.address": ["Drop-off address", ({ job }) => job?.dropoff],
		[RATES]: ["Rate card, as a table", rateRows],
	},
};

const OTHER_GROUPS = {
	"Driver and day": {
		"driver.name": ["Driver's name", facts => facts.driverName],
		"driver.certificate": ["Driver's certificate number", facts => facts.driverCertificate],
		"truck.plate": ["Truck's plate", facts => facts.truckPlate],
		date: ["Date", facts => formatDay(facts.date)],
	},
	Company: {
		"company.name": ["Company's name", ({ company }) => company.name],
		"company.address": ["Company's address", ({ company }) => company.address],
		"company.phone": ["Company's phone", ({ company }) => company.phone],
		"company.licence": ["Company's licence number", ({ company }) => company.licenceNumber],
		"company.taxNumber": ["Company's tax number", ({ company }) => company.taxNumber],
	},
};

const MERGE_FIELDS = Object.assign({}, ...Object.values({ ...JOB_GROUPS, ...OTHER_GROUPS }));

/** The menu for a kind of form. An inspection has no job to speak of. */
export const mergeFieldMenu = kind =>
	Object.entries({ ...(kind !== "inspection" && JOB_GROUPS), ...OTHER_GROUPS }).flatMap(
		([group, fields]) =>
			Object.values(fields).map(([label]) => ({ group, label, text: `{{${label}}}` })),
	);

const PLACEHOLDER = /\{\{([^{}]*)\}\}/g;

const namesIn = (text = "") => [...text.matchAll(PLACEHOLDER)].map(([, name]) => name.trim());

// What is left of a merge field when one of its braces is deleted.
const BROKEN = /\{\{[^{}\n]{0,40}\}?|\{[^{}\n]{0,40}\}\}/;

export function unknownMergeField(text = "") {
	const unknown = namesIn(text).find(name => !lookUp(MERGE_FIELDS, name));
	return unknown === undefined
		? text.replace(PLACEHOLDER, "").match(BROKEN)?.[0]
		: `{{${unknown}}}`;
}

const renaming = names => text =>
	text.replace(PLACEHOLDER, (whole, name) => (names.has(name) ? `{{${names.get(name)}}}` : whole));

const LABELS = Object.entries(MERGE_FIELDS).map(([name, [label]]) => [name, label]);

/** A manager reads and writes "{{Plate}}", and the template holds "{{vehicle.plate}}". */
export const withMergeLabels = renaming(new Map(LABELS));
export const withMergeNames = renaming(new Map(LABELS.map(([name, label]) => [label, name])));

export const showsRates = fields => fields.some(({ text }) => namesIn(text).includes(RATES));

/** The labels of the merge fields in these fields' wording that the facts have no value for. */
export const blanksInWording = (fields, facts) =>
	[...new Set(fields.flatMap(({ text }) => namesIn(text)))]
		.map(name => lookUp(MERGE_FIELDS, name))
		.filter(known => known && !known[1](facts))
		.map(([label]) => label);

/**
 * Wording with its merge fields filled, as blocks of `{ text }` or, for a table, `{ rows }`.
 * One pass, so a customer named "{{date}}" stays so.
 */
export function fillWording(text, facts) {
	const blocks = [{ text: "" }];
	for (const [index, part] of text.split(PLACEHOLDER).entries()) {
		const read =
			index % 2 === 1 && (lookUp(MERGE_FIELDS, part.trim())?.[1] ?? (() => `{{${part}}}`));
		const value = read ? read(facts) || "(not given)" : part;
		if (Array.isArray(value)) blocks.push({ rows: value }, { text: "" });
		else blocks.at(-1).text += value;
	}
	return blocks
		.map(block => (block.rows ? block : { text: block.text.trim() }))
		.filter(({ rows, text: words }) => rows || words);
}
