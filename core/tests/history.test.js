import assert from "node:assert/strict";
import { test } from "node:test";
import Papa from "papaparse";
import {
	documentOf,
	frequentFailures,
	groundedEntry,
	inspectionEntry,
} from "../inspections/history.js";
import { csvFileName, csvHeading, csvLines, hasOnlyHeading } from "../inspections/historyCsv.js";
import { historyCursor, pageOf, rangeProblems, usualRanges } from "../inspections/historyQuery.js";
import { formatSeconds } from "../values/spans.js";
import { shiftedBy } from "../values/time.js";
import { ALL_PASS, AN_X } from "./support/company.js";
import { BAD_BRAKES, readyYard } from "./support/yard.js";

function entryOf({ records, offsetAt }, inspection) {
	const defects = inspection.defectIds.map(id => records.defects[id]);
	const itemCount = Object.keys(inspection.answers).length;
	return inspectionEntry({ ...inspection, itemCount }, defects, offsetAt);
}

const factsOf = (yard, inspection) => entryOf(yard, inspection).flags.map(({ fact }) => fact);

function csvOf(yard, ...inspections) {
	const entries = inspections.map(inspection => entryOf(yard, inspection));
	const text = csvHeading("America/Los_Angeles") + csvLines(entries, yard.offsetAt);
	return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

test("each flag states its plain fact", () => {
	const yard = readyYard();
	yard.now = "2027-01-15T17:00:00.000Z";
	const first = yard.inspect({ startedAt: shiftedBy(yard.now, -31_000) });
	assert.deepEqual(factsOf(yard, first), ["15 items in 31 seconds"]);
	assert.deepEqual(factsOf(yard, yard.inspect({ odometer: 84_000 })), [
		"84,000 mi is 210 mi below the 84,210 mi read on 15 January 2027, 09:00",
	]);
	assert.deepEqual(factsOf(yard, yard.inspect({ odometer: 94_000 })), [
		"94,000 mi is 10,000 mi above the 84,000 mi read on 15 January 2027, 09:01",
	]);
	const photos = { ...first, flags: ["library_photo"], libraryPhotos: ["one", "two"] };
	assert.deepEqual(factsOf(yard, photos), ["2 photos chosen from the phone's library"]);
});

test("an odometer is compared with the server's last reading, which an offline phone may lack", () => {
	const yard = readyYard();
	yard.inspect();
	const { facts } = yard.onPhone(yard.driver, "submitInspection", yard.inspectionBody());
	yard.inspect({ odometer: 84_230 });
	const [fact] = factsOf(yard, yard.inspect({ facts, odometer: 84_215 }));
	assert.match(fact, /^84,215 mi is 15 mi below the 84,230 mi read on /);
});

test("a duration is given in the unit that suits it", () => {
	assert.deepEqual([0, 1, 119, 120, 7100, 90_000].map(formatSeconds), [
		...["0 seconds", "1 second", "1 minute 59 seconds", "2 minutes"],
		...["1 hour 58 minutes", "1 day 1 hour"],
	]);
});

test("work in a grounded truck opens the report that grounded it", () => {
	const yard = readyYard();
	const failed = yard.inspect({ answers: BAD_BRAKES });
	const work = { id: "job", number: "1042", at: yard.now };
	const entry = groundedEntry(work, [yard.records.defects[failed.defectIds[0]]], yard.offsetAt);
	assert.deepEqual([entry.kind, entry.title], ["job", "Job 1042 begun"]);
	assert.deepEqual(documentOf(entry), { kind: "inspection", id: failed.id });
});

test("the five most frequent failures are ranked by count, then gravity, then the latest", () => {
	const labels = "Horn Tires Horn Wipers Lights Mirrors Winch Horn Tires".split(" ");
	const defects = labels.map((label, index) => ({
		label,
		severity: label === "Wipers" ? "major" : "minor",
		reportedAt: `2027-01-0${index + 1}`,
	}));
	const ranked = frequentFailures(defects.reverse());
	assert.deepEqual(
		ranked.map(({ label }) => label),
		["Horn", "Tires", "Wipers", "Winch", "Mirrors"],
	);
	assert.deepEqual(ranked[0], { label: "Horn", count: 3, majorCount: 0, lastAt: "2027-01-08" });
});

test("a CSV has a line for each defect with its repair, in words and the company's time", () => {
	const yard = readyYard();
	yard.now = "2027-01-16T07:58:00.000Z";
	const horn = { result: "fail", defects: ["Does not sound"] };
	const failed = yard.inspect({
		answers: { ...BAD_BRAKES, horn },
		place: { lat: 34.05, lng: -118.24 },
	});
	const again = yard.inspect({ answers: { ...ALL_PASS, horn } });
	yard.write(yard.manager, "resolveDefect", {
		...{ defectId: failed.defectIds[0], outcome: "not_needed", signature: AN_X },
		...{ note: 'Bled, "firm" now', mechanicName: "Zoë Sample" },
	});
	const [brakes, ...others] = csvOf(
		yard,
		failed,
		again,
		yard.inspect({ reviewedDefectIds: [failed.defectIds[0]] }),
	);
	assert.deepEqual(brakes, {
		...{ Date: "2027-01-15", "Time (America/Los_Angeles)": "23:58", Truck: "FLAT 12" },
		...{ Driver: "Sample Driver", Record: "Pre-trip inspection", Result: "Failed" },
		...{ Form: "Daily pre-trip inspection", Odometer: "84210", Unit: "mi" },
		...{ "Seconds taken": "", Flags: "", Defect: "Service brakes", Details: "Soft pedal" },
		...{
			Severity: "Major",
			Found: "New",
			"State now": "Signed off and reviewed by a driver",
			Repair: "No repair needed",
		},
		...{ "Repair note": 'Bled, "firm" now', Mechanic: "Zoë Sample" },
		...{ "Certified by": "Sample Signer", "Certified on": "2027-01-16", "Certified at": "00:00" },
		...{ "Reviewed by": "Sample Driver", "Reviewed on": "2027-01-16", "Reviewed at": "00:01" },
		...{
			Review: "Reviewed the repair",
			"Form version": "1",
			Latitude: "34.05",
			Longitude: "-118.24",
		},
		...{ "Record ID": failed.id, "Truck ID": yard.truck.id },
	});
	assert.deepEqual(
		others.map(row => [row.Result, row.Defect, row.Found, row.Repair]),
		[
			["Failed", "Horn", "New", ""],
			["Passed with defects", "Horn", "Still there", ""],
			["Passed", "", "", ""],
		],
	);
});

test("no note becomes a formula, even over several lines", () => {
	for (const note of ["=1+1", "+1", "-1", "@SUM(A1)", "=1+\n1"]) {
		const yard = readyYard();
		const inspection = yard.inspect({ answers: { ...ALL_PASS, horn: { result: "fail", note } } });
		assert.equal(csvOf(yard, inspection)[0].Details, `'${note}`);
	}
});

test("an export with no lines is known as such, and a file's name is safe", () => {
	const yard = readyYard();
	const bytesWith = entries => Buffer.from(csvHeading("UTC") + csvLines(entries, yard.offsetAt));
	assert.equal(hasOnlyHeading(bytesWith([])), true);
	assert.equal(hasOnlyHeading(bytesWith([entryOf(yard, yard.inspect())])), false);
	assert.equal(
		csvFileName({ plate: '../"Å 1', to: "2027-01-15" }),
		"Inspections-Å-1-to-2027-01-15.csv",
	);
});

test("a page's cursor names its last entry, and the last page has none", () => {
	const entries = [2, 3, 1].map(number => ({
		at: "2027-01-15T16:00:00.000Z",
		id: `00000000-0000-4000-8000-00000000000${number}`,
	}));
	const { items, next } = pageOf(entries, 2);
	assert.deepEqual(items, [entries[1], entries[0]]);
	assert.deepEqual(historyCursor.parse(next), entries[0]);
	assert.equal(pageOf(entries, 3).next, null);
});

test("a range may be open or one day long, but not backwards", () => {
	assert.deepEqual(rangeProblems({ from: "", to: "2027-01-15" }), {});
	assert.deepEqual(rangeProblems({ from: "2027-01-15", to: "2027-01-15" }), {});
	assert.deepEqual(rangeProblems({ from: "2027-01-16", to: "2027-01-15" }), {
		to: "The last day cannot be before the first day.",
	});
	assert.deepEqual(usualRanges("2028-03-31")[1], {
		...{ label: "Last month", from: "2028-02-01", to: "2028-02-29" },
	});
});
