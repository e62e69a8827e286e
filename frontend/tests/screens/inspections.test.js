import { Buffer } from "node:buffer";
import { fireEvent, screen } from "@testing-library/react-native";
import { sectionsOf } from "@towing/core/forms/answers";
import { inspectionStarter } from "@towing/core/starters/inspection";
import { phone } from "../fakes/phone";
import {
	choose,
	draw,
	elsewhere,
	group,
	launchAs,
	restart,
	signal,
	tap,
	tick,
	type,
} from "../support/app";
import { ALL_PASS, sampleCompany, sentTo } from "../support/office";

let company;
beforeEach(async () => {
	company = await sampleCompany();
});

const defects = async () => (await company.manager.ok("GET /sync")).records.defects;

/** Passes what is unanswered on each page in turn. */
async function passTheRest() {
	while (!screen.queryByText("Next: Signature")) {
		const fails = screen.queryAllByRole("radio", { name: /Fail/ });
		screen.queryAllByRole("radio", { name: /Pass/ }).forEach((pass, index) => {
			if (!fails[index].props.accessibilityState.checked) fireEvent.press(pass);
		});
		await tap(/^Next:/);
	}
}

async function signReport() {
	await tap("Next: Signature");
	await draw();
	await tap("Sign and submit");
}

test("offline, a clean inspection and the start of a shift take at most N + S + 6 taps, and sync later", async () => {
	await launchAs(company.driver);
	await signal(false);
	const pressed = jest.spyOn(fireEvent, "press");
	await tap("Start shift");
	await tap(/FLAT 12/);
	await type("Odometer", "84 210");
	await passTheRest();
	expect(screen.getByText("No defects found.")).toBeOnTheScreen();
	await signReport();
	await tap("Start shift");

	const [items, sections] = [Object.keys(ALL_PASS), sectionsOf(inspectionStarter.fields)];
	expect(pressed.mock.calls.length).toBeGreaterThan(items.length);
	expect(pressed.mock.calls.length).toBeLessThanOrEqual(items.length + sections.length + 6);
	pressed.mockRestore();

	await restart();
	expect(screen.getByText(/On shift since/)).toBeOnTheScreen();
	expect(await company.inspections()).toEqual([]);
	await signal(true);
	const [inspection] = await company.inspections();
	expect(inspection).toMatchObject({
		...{ result: "pass", odometer: 84_210, templateVersion: 1, pdfUrl: expect.any(String) },
		place: { lat: 34.0522, lng: -118.2437, accuracy: 8 },
	});
	expect(inspection.durationSeconds).toBeGreaterThan(3);
	const { shifts } = (await company.manager.ok("GET /sync")).records;
	expect(shifts).toMatchObject([{ inspectionId: inspection.id, endedAt: null }]);
});

test("a minor defect is carried over, and a lower odometer is confirmed and flagged, through a restart", async () => {
	const answers = { ...ALL_PASS, lights: { result: "fail", defects: ["One lamp out"] } };
	await company.manager.ok("POST /inspections", company.inspectionBody({ answers }));
	phone.locationAllowed = false;
	await launchAs(company.driver);
	await tap("Inspect");
	await tap(/1 defect/);
	await tap(/^Next:/);
	expect(screen.getByText("Say if it is still there.")).toBeOnTheScreen();
	await choose(/Still there/);
	await tap(/^Next:/);

	expect(screen.getByText(/^Last reading 84,210/)).toBeOnTheScreen();
	await type("Odometer", "84,100");
	await tap(/^Next:/);
	expect(screen.getByText(/lower than the last reading/)).toBeOnTheScreen();
	await tick(/The odometer shows 84,100/);
	await restart();
	await tap("Inspect");
	await tap(/In progress/);
	await passTheRest();
	expect(screen.getByText("FLAT 12: passed with defects")).toBeOnTheScreen();
	await signReport();
	await tap("Start shift");

	expect(screen.getByText(/On shift since/)).toBeOnTheScreen();
	expect(await defects()).toMatchObject([{ state: "open", timesConfirmed: 1 }]);
	const mine = (await company.inspections()).find(each => each.driverId === company.driver.userId);
	expect(mine).toMatchObject({ place: null, flags: expect.arrayContaining(["odometer"]) });
});

test("a major defect in mid-shift grounds the truck, keeps the job in hand, and leads to another truck", async () => {
	await company.manager.ok("POST /trucks", { plate: "HEAVY 3", type: "heavy" });
	await company.startShift();
	const job = await company.jobAt("en_route");
	await launchAs(company.driver);
	await signal(false);
	await tap("Report a defect");
	await type("Find a part or a fault", "kink");
	await tap(/Winch and wire rope/);
	await tick(/Kinked or birdcaged/);
	await restart();
	await tap("Finish it");
	await tap("Next: Review");
	await signReport();
	expect(screen.getByText(/have not been told yet/)).toBeOnTheScreen();
	await signal(true);
	expect(screen.getByText("Your managers have been told.")).toBeOnTheScreen();

	await tap(`Open job ${job.number}`);
	await tap("Arrived on scene");
	expect((await company.job(job)).status).toBe("on_scene");
	await tap("Back");
	await tap("Change truck");
	await tap(/FLAT 12/);
	await tap("Choose another truck", { inside: group("FLAT 12 is out of service") });
	await tap(/HEAVY 3/);
	await type("Odometer", "5");
	await passTheRest();
	await signReport();
	await tap("Start a new shift in HEAVY 3");
	expect(sentTo("POST /shifts")).toHaveLength(1);
	expect(screen.getByText("HEAVY 3")).toBeOnTheScreen();
	expect(await defects()).toMatchObject([{ severity: "major", state: "open" }]);
});

test("a defect that is reported under a driver's pen clears the ink and is asked about, with its photo offline", async () => {
	await launchAs(company.driver);
	await tap("Inspect");
	await tap(/FLAT 12/);
	await type("Odometer", "84210");
	await passTheRest();
	await tap("Next: Signature");
	await draw();
	const bytes = Buffer.from([0xff, 0xd8, 0xff, 0xe0]);
	await elsewhere(async () => {
		const { url } = await company.manager.ok("POST /media", undefined, { file: { bytes } });
		const answers = { ...ALL_PASS, tires: { result: "fail", defects: ["Flat"], photos: [url] } };
		await company.manager.ok("POST /inspections", company.inspectionBody({ answers }));
	});
	await signal(false);
	await tap("Finish the form");
	expect(screen.getByLabelText("Photo 1")).toBeOnTheScreen();
	expect(screen.queryByText("Not on this device")).toBeNull();
	await choose(/Still there/);
	await passTheRest();
	await tap("Next: Signature");
	expect(screen.getByText(/stays out of service/)).toBeOnTheScreen();
	await tap("Sign and submit");
	expect(screen.getByText("Signature required")).toBeOnTheScreen();
});
