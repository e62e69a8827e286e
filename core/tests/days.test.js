import assert from "node:assert/strict";
import { test } from "node:test";
import { describeWindow, inRunOrder, isOnSheet } from "../jobs/runSheet.js";
import {
	addDays,
	dayOf,
	formatDay,
	formatMoment,
	formatOffset,
	offsetFromTable,
	timeOfAct,
} from "../values/time.js";
import { readyYard } from "./support/yard.js";

test("at 01:00 UTC on the 16th, a Los Angeles company's today is the 15th", () => {
	const yard = readyYard();
	yard.now = "2027-01-16T01:00:00.000Z";
	assert.equal(yard.inspect().date, "2027-01-15");
	assert.equal(yard.jobAt("new").runDate, "2027-01-15");
});

test("a date answer shows the same in every zone", async context => {
	const { TZ = "UTC" } = process.env;
	context.after(() => (process.env.TZ = TZ));
	for (const zone of ["Pacific/Kiritimati", "Pacific/Pago_Pago"]) {
		process.env.TZ = zone;
		// A fresh copy of the module, since a formatter takes its zone when it is made.
		const time = await import(`../values/time.js?${zone}`);
		assert.equal(time.formatDay("2027-01-15"), "15 January 2027");
		assert.equal(time.addDays("2027-01-15", 1), "2027-01-16");
	}
});

test("a phone follows the server's table across a change of clocks", () => {
	const offsetAt = offsetFromTable([
		{ from: "2027-01-01T00:00:00.000Z", minutes: -480 },
		{ from: "2027-03-14T10:00:00.000Z", minutes: -420 },
	]);
	const shown = time => formatMoment(time, offsetAt(time));
	assert.equal(shown("2027-03-14T09:59:00.000Z"), "14 March 2027, 01:59");
	assert.equal(shown("2027-03-14T10:00:00.000Z"), "14 March 2027, 03:00");
	assert.equal(offsetAt("2020-06-01T00:00:00.000Z"), -480);
});

test("days and offsets hold at the awkward places", () => {
	assert.equal(dayOf("2027-12-31T18:15:00.000Z", 345), "2028-01-01");
	assert.equal(formatDay(addDays("2028-03-01", -1)), "29 February 2028");
	assert.deepEqual([345, 0, -210].map(formatOffset), ["UTC+05:45", "UTC+00:00", "UTC-03:30"]);
});

test("an act's time is put in UTC, and is never in the future or refused as too early", () => {
	const now = "2027-01-15T16:00:00.000Z";
	assert.equal(timeOfAct(undefined, now), now);
	assert.equal(timeOfAct("2027-01-15T17:00:00Z", now), now);
	assert.equal(timeOfAct("2027-01-15T07:00:00-08:00", now), "2027-01-15T15:00:00.000Z");
	assert.equal(timeOfAct("0001-01-01T00:00:00Z", now), "1000-01-01T00:00:00.000Z");
});

test("a job open at 00:30 is on today's sheet, and stays for the day on which it closes", () => {
	const yard = readyYard();
	yard.now = "2027-01-16T06:00:00.000Z";
	const [closedEarlier, open] = [yard.jobAt("completed"), yard.jobAt("on_scene")];
	yard.now = "2027-01-16T08:30:00.000Z";
	const isOn = (job, day) => isOnSheet(job, day, day);
	assert.deepEqual([isOn(open, "2027-01-16"), isOn(closedEarlier, "2027-01-16")], [true, false]);
	const closed = yard.cancel(open);
	assert.deepEqual([isOn(closed, "2027-01-16"), isOn(closed, "2027-01-17")], [true, false]);
	assert.equal(isOnSheet(open, "2027-01-17", "2027-01-16"), false);
});

test("a run sheet is in order of assignment, after what is left from earlier days", () => {
	const yard = readyYard();
	const [second, first] = [yard.jobAt("new"), yard.jobAt("new")];
	const leftOver = yard.jobAt("new", { runDate: "2027-01-14" });
	const sheet = [first, second, leftOver].map(job => yard.assign(job, yard.driver));
	assert.deepEqual(
		sheet.sort(inRunOrder).map(({ id, sequence }) => [id, sequence]),
		[
			[leftOver.id, 1],
			[first.id, 1],
			[second.id, 2],
		],
	);
});

test("a time window may have either end, both or neither", () => {
	const [start, end] = [{ windowStart: "09:00" }, { windowEnd: "10:30" }];
	assert.deepEqual([{ ...start, ...end }, start, end, {}].map(describeWindow), [
		"09:00–10:30",
		"From 09:00",
		"By 10:30",
		"",
	]);
});
