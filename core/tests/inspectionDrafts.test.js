import assert from "node:assert/strict";
import { test } from "node:test";
import { factsOf } from "../documents/facts.js";
import { fieldsWithProblems, pageNearest } from "../forms/pages.js";
import { findVersion } from "../forms/versions.js";
import { checklistAsAsked } from "../inspections/checklist.js";
import { outstandingDefects } from "../inspections/defects.js";
import { ODOMETER_KEY, consequenceOf, readInspectionDraft } from "../inspections/draft.js";
import { answerAfterVerdict } from "../inspections/verdicts.js";
import { allOf } from "../records/collections.js";
import { DAY, shiftedBy } from "../values/time.js";
import { ALL_PASS } from "./support/company.js";
import { BAD_BRAKES, failing, readyYard } from "./support/yard.js";

/** A pre-trip that is being filled in, as the app would hold it. */
function draftIn(yard, named = yard.inspectionBody()) {
	const { records, driver: actor, now: at, offsetAt } = yard;
	const world = { records, actor, at, offsetAt, company: allOf(records.companies)[0] };
	const truck = records.trucks[yard.truck.id];
	const facts = factsOf({ truck, defects: outstandingDefects(records, truck.id) }, world);
	const { templateId, templateVersion } = named;
	const draft = { templateId, facts, purpose: "pre_trip", begunAt: at, answers: {}, verdicts: {} };
	const version = checklistAsAsked(findVersion(records, named), { ...draft, ...facts });
	const read = (changes = {}) => readInspectionDraft(version, Object.assign(draft, changes));
	const earlier = (index = 0) => read().pages[0].fields[index].earlier;
	return {
		...{ draft, version, read, earlier },
		say(said, index) {
			const { defect, item } = earlier(index);
			draft.verdicts[defect.id] = said;
			if (!item || defect.repair) return;
			const answer = answerAfterVerdict(defect, { said, item, answer: draft.answers[item.key] });
			draft.answers = { ...draft.answers, [item.key]: answer };
		},
		submit(rest = ALL_PASS) {
			const given = Object.entries(draft.answers).filter(([, answer]) => answer);
			const answers = { ...rest, ...Object.fromEntries(given) };
			const { outcome } = read({ answers });
			const { confirmedDefectIds, reviewedDefectIds } = outcome;
			const body = { templateId, templateVersion, facts, confirmedDefectIds, reviewedDefectIds };
			const record = yard.inspect({ ...body, answers });
			assert.deepEqual([record.result, record.failedCount], [outcome.result, outcome.failedCount]);
			return record;
		},
	};
}

const unfinished = ({ pages, problems }) =>
	fieldsWithProblems(pages, problems).map(({ label }) => label);

test("a clean truck's inspection opens on the odometer, with nothing ticked", () => {
	const { read } = draftIn(readyYard());
	assert.equal(read().pages[0].fields[0].key, ODOMETER_KEY);
	assert.equal(unfinished(read()).length, Object.keys(ALL_PASS).length + 1);
});

test("the odometer is read as it is typed", () => {
	const { read } = draftIn(readyYard());
	for (const odometer of ["", "12abc"]) {
		assert.deepEqual(unfinished(read({ answers: ALL_PASS, odometer })), ["Odometer"]);
	}
	assert.deepEqual(unfinished(read({ odometer: "0" })), []);
	assert.equal(read({ odometer: "123 456" }).outcome.odometer, 123_456);
});

test("a lower or far reading needs confirming, and a confirmation holds for that reading only", () => {
	const yard = readyYard();
	yard.inspect({ odometer: 84_210 });
	yard.now = shiftedBy(yard.now, DAY);
	const { read } = draftIn(yard);
	const problemOf = changes => read(changes).problems[ODOMETER_KEY];
	assert.equal(problemOf({ odometer: "84,210" }), undefined);
	assert.equal(problemOf({ odometer: "84,600" }), undefined);
	assert.match(problemOf({ odometer: "842,100" }), /a long way past/);
	assert.match(problemOf({ odometer: "84,209" }), /lower/);
	assert.equal(problemOf({ confirmedOdometer: 84_209 }), undefined);
	assert.match(problemOf({ odometer: "8,420" }), /lower/);
});

test("defects and repairs come first, and each needs the driver's word", () => {
	const yard = readyYard();
	yard.inspect({
		answers: { ...failing("horn", "Does not sound"), tires: BAD_BRAKES.service_brakes },
	});
	yard.resolve(allOf(yard.records.defects).find(({ fieldKey }) => fieldKey === "tires"));
	const { read, say, version } = draftIn(yard);
	const { pages, pastOfItems } = read({ odometer: "84210" });
	assert.equal(pages[0].title, "Defects and repairs");
	assert.deepEqual(unfinished(read()).slice(0, 2), ["Tires", "Horn"]);
	assert.deepEqual(
		[undefined, ODOMETER_KEY].map(key => pageNearest(version.fields, pages, key)),
		[0, 1],
	);
	assert.deepEqual(Object.fromEntries(pastOfItems), {
		tires: "Repaired: Soft pedal",
		horn: "Open defect: Does not sound",
	});

	say("read", 0);
	say("gone", 1);
	assert.deepEqual(unfinished(read({ answers: ALL_PASS })), []);
	assert.equal(read().outcome.reviewedDefectIds.length, 1);
});

test("a minor defect that is still there is carried over, and not raised again", () => {
	const yard = readyYard();
	yard.inspect({ answers: failing("lights", "One lamp out") });
	const { say, draft, submit } = draftIn(yard);
	say("there");
	assert.deepEqual(draft.answers.lights, { result: "fail", defects: ["One lamp out"] });
	const { result, failedCount, defectIds } = submit();
	const [defect, ...others] = allOf(yard.records.defects);
	assert.deepEqual([result, failedCount, defectIds], ["pass", 1, [defect.id]]);
	assert.deepEqual([defect.state, defect.timesConfirmed, others], ["open", 1, []]);
});

test("the item's answer overrules what was said of its defect, either way", () => {
	const yard = readyYard();
	yard.inspect({ answers: failing("lights", "One lamp out") });
	const { say, read, earlier } = draftIn(yard);
	const verdictWith = answers => read({ answers }) && earlier().verdict;
	say("there");
	assert.equal(verdictWith(ALL_PASS), "gone");
	assert.equal(verdictWith(failing("lights", "Reflector missing")), "gone");
	say("gone");
	assert.equal(verdictWith(failing("lights", "One lamp out")), "there");
});

test("changing to “not found” takes back only what “still there” put on the item", () => {
	const yard = readyYard();
	yard.inspect({
		answers: { ...failing("lights", "One lamp out"), tires: BAD_BRAKES.service_brakes },
	});
	const { say, draft, read } = draftIn(yard);
	say("there", 0);
	assert.equal(draft.answers.tires.note, "Soft pedal");
	say("gone", 0);
	assert.equal(draft.answers.tires, undefined);

	const lights = { result: "fail", defects: ["One lamp out", "No headlights"], note: "Fuse?" };
	read({ answers: { lights } });
	say("gone", 1);
	assert.deepEqual(draft.answers.lights, { ...lights, defects: ["No headlights"] });
});

test("a major defect with no item on the checklist still fails the report that confirms it", () => {
	const yard = readyYard();
	const answer = { result: "fail", note: "Door will not latch", defects: ["Not safe to drive"] };
	yard.inspect({ purpose: "defect_report", answers: { " unlisted": answer } });
	const { say, submit } = draftIn(yard);
	say("there");
	assert.equal(submit().result, "fail");
	assert.deepEqual(
		allOf(yard.records.defects).map(each => each.timesConfirmed),
		[1],
	);
});

test("a defect that is repaired during the walk-round is asked about again, as a repair", () => {
	const yard = readyYard();
	yard.inspect({ answers: BAD_BRAKES });
	const { say, read, earlier } = draftIn(yard);
	say("gone");
	yard.resolve(allOf(yard.records.defects)[0]);
	read({ facts: draftIn(yard).draft.facts });
	assert.equal(earlier().verdict, undefined);
});

test("a defect that is reported during the walk-round is asked about, though its item has passed", () => {
	const yard = readyYard();
	const { read } = draftIn(yard);
	yard.inspect({ answers: BAD_BRAKES }, yard.manager);
	const { facts } = draftIn(yard).draft;
	assert.deepEqual(unfinished(read({ answers: ALL_PASS, odometer: "84210", facts })), [
		"Service brakes",
	]);
});

test("a driver can ground a truck for a fault that its item does not list", () => {
	const horn = { result: "fail", note: "Smoking", defects: ["Not safe to drive"] };
	assert.equal(draftIn(readyYard()).submit({ ...ALL_PASS, horn }).result, "fail");
});

test("before signing, the driver is told what it means for the truck", () => {
	const yard = readyYard();
	const told = answers => consequenceOf(draftIn(yard).read({ answers }).outcome, "FLAT 12").words;
	assert.equal(told(ALL_PASS), "No defects found.");
	assert.match(told(failing("horn", "Does not sound")), /may be driven/);
	assert.match(told(BAD_BRAKES), /takes FLAT 12 out of service/);
	yard.inspect({ answers: BAD_BRAKES });
	assert.match(told(ALL_PASS), /stays out of service/);
});
