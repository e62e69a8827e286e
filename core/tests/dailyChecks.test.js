import assert from "node:assert/strict";
import { test } from "node:test";
import { fieldsFor } from "../inspections/checklist.js";
import { findingIn } from "../inspections/results.js";
import { canadianCheckStarter as canada } from "../starters/dailyChecks/canada.js";
import { ukCheckStarter as uk } from "../starters/dailyChecks/uk.js";
import { usCheckStarter as us } from "../starters/dailyChecks/us.js";
import { STARTERS } from "../starters/starters.js";
import { readyYard } from "./support/yard.js";

const listed = words => words.split(/,\s+/);

const US_ITEMS = listed(`service brakes, parking brake, steering, lights and reflectors, tires,
	horn, wipers, mirrors, coupling devices, wheels and rims, emergency equipment`);

const CANADIAN_SYSTEMS = listed(`air brakes, cab, cargo securement, coupling devices,
	dangerous goods, driver controls, driver seat, electric brakes, emergency equipment, exhaust,
	frame and cargo body, fuel, general, glass and mirrors, heater and defroster, horn,
	hydraulic brakes, lamps and reflectors, steering, suspension, tires, hubs and fasteners,
	wipers and washer`);

const GEAR_OF_ALL = listed(`beacons, work lamps, pto, hydraulics, winch clutch and brake, wire rope,
	hook and latch, chains, straps, clothing, spill kit`);

const GEAR = {
	flatbed: listed("deck, slide and tilt, bed locks, anchor points"),
	"wheel-lift": listed("crossbar, l-arms, pins, dollies, tow lights|light board"),
	heavy: listed("boom, outriggers|stabiliser legs, under-lift, air lines, snatch blocks"),
};

const itemsIn = fields => fields.filter(({ type }) => type === "passfail");
const itemNamed = (fields, name) =>
	itemsIn(fields).find(({ label }) => new RegExp(`\\b(${name})\\b`, "i").test(label));
const wordsOf = ({ title, about, fields }) =>
	[title, about, ...fields.flatMap(field => [field, ...(field.defects ?? [])])]
		.map(each => each.label ?? each)
		.join("\n");

function severityOf(starter, name, defect) {
	const field = itemNamed(starter.fields, name);
	const { label } = field.defects.find(each => defect.test(each.label));
	return findingIn(field, { result: "fail", defects: [label] }).severity;
}

test("every truck is asked the 11 US items, or the 23 Canadian systems, each on its own", () => {
	for (const [starter, names, count] of [
		[us, US_ITEMS, 11],
		[canada, CANADIAN_SYSTEMS, 23],
	]) {
		for (const type of Object.keys(GEAR)) {
			const found = names.map(name => itemNamed(fieldsFor(starter, type), name));
			assert.equal(new Set(found.filter(Boolean)).size, count);
		}
	}
});

for (const starter of [us, canada, uk]) {
	test(`${starter.title}: each type of truck passes on its own gear, and has no other's`, () => {
		const yard = readyYard();
		const form = yard.publish(starter);
		const everything = [...GEAR_OF_ALL, ...Object.values(GEAR).flat()];
		const answers = Object.fromEntries(
			itemsIn(starter.fields).map(({ key }) => [key, { result: "pass" }]),
		);
		for (const [type, gear] of Object.entries(GEAR)) {
			const truck = yard.write(yard.manager, "addTruck", { plate: type, type });
			const { fields, result } = yard.inspect({ ...form, truckId: truck.id, answers });
			assert.equal(result, "pass");
			assert.deepEqual(
				everything.filter(name => itemNamed(fields, name)),
				[...GEAR_OF_ALL, ...gear],
			);
		}
	});

	test(`${starter.title}: every item lists defects, and no minor one grounds the truck`, () => {
		for (const field of itemsIn(starter.fields)) {
			assert.ok(field.required && field.defects.length > 0, field.label);
			for (const { label, severity } of field.defects) {
				assert.equal(findingIn(field, { result: "fail", defects: [label] }).severity, severity);
			}
		}
	});

	test(`${starter.title}: tow gear that is out of service grounds the truck`, () => {
		const outOfService = [
			["beacons", /No beacon/],
			["chains", /Too few sound/],
			["wire rope", /Kinked, crushed or birdcaged/],
			["wire rope", /Core/],
			...["boom", "deck", "crossbar", "under-lift"].map(name => [name, /cracked/i]),
			...[/Flat/, /Cord/, /tread (under|below)/i].map(defect => ["tires|tyres", defect]),
		];
		for (const found of outOfService) assert.equal(severityOf(starter, ...found), "major");
	});
}

test("severity follows the defect and the country", () => {
	assert.equal(severityOf(canada, "air brakes", /Leak that you can hear/), "minor");
	assert.equal(severityOf(canada, "air brakes", /Air loss/), "major");
	assert.equal(severityOf(canada, "fuel", /Cap missing/), "minor");
	assert.equal(severityOf(uk, "fuel", /cap missing/), "major");
	assert.equal(severityOf(canada, "horn", /./), "minor");
	assert.equal(severityOf(uk, "horn", /./), "major");
});

test("a fail with only a note grounds the truck where every listed defect would", () => {
	const noted = name => findingIn(itemNamed(us.fields, name), { result: "fail", note: "Odd" });
	assert.equal(noted("service brakes").severity, "major");
	assert.equal(noted("wipers").severity, "minor");
});

test("N/A is allowed only for what a truck may not have", () => {
	const skippable = ({ fields }) =>
		itemsIn(fields).flatMap(({ key, allowNa }) => (allowNa === false ? [] : key));
	const gear = ["dollies", "outriggers", "snatch_blocks"];
	assert.deepEqual(skippable(us), ["coupling", ...gear, "air_system"]);
	assert.deepEqual(skippable(uk), ["coupling", ...gear, "air_system"]);
	assert.deepEqual(skippable(canada), [
		...["coupling", "cargo", "dangerous_goods", ...gear],
		...["air_brakes", "hydraulic_brakes", "electric_brakes"],
	]);
});

test("each check uses its own country's words, and no starter claims to satisfy the law", () => {
	assert.doesNotMatch(wordsOf(uk), /\btires?\b|windshield|turn signal|outrigger|truck/i);
	assert.doesNotMatch(wordsOf(us) + wordsOf(canada), /tyre|windscreen|hi-vis|casualty/i);
	assert.doesNotMatch(JSON.stringify(STARTERS), /complian/i);
});
