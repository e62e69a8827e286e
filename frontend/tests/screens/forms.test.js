import { fireEvent, screen } from "@testing-library/react-native";
import { phone } from "../fakes/phone";
import {
	choose,
	draw,
	elsewhere,
	fillConsent,
	group,
	issueForCash,
	launchAs,
	layOutPad,
	restart,
	signal,
	tap,
	tick,
	type,
} from "../support/app";
import { sampleCompany } from "../support/office";

const field = (type, label) => ({ key: type, type, label, required: true });

const EVERY_TYPE = {
	kind: "custom",
	title: "Damage report",
	fields: [
		field("text", "What happened"),
		field("number", "Wheels damaged"),
		field("checkbox", "Police were called"),
		field("passfail", "Windscreen"),
		field("photo", "The damage"),
		field("signature", "Witness"),
		field("date", "Day of the damage"),
	],
};

let company;
let job;
beforeEach(async () => {
	company = await sampleCompany();
	await company.publish(EVERY_TYPE);
	await company.startShift();
	job = await company.jobAt("on_scene");
	await launchAs(company.driver);
	await tap(/Honda Civic/);
});

async function signAs(name, button) {
	await type("Your full name", name);
	await draw();
	await tap(button);
}

test("a form with the seven basic field types is filled, locked and printed", async () => {
	await tap(/Add a form/);
	await tap(/Damage report/);
	await tap("Next: Review");
	expect(screen.getAllByRole("alert")).toHaveLength(7);

	await type("What happened", "Slid into a <kerb>");
	await type("Wheels damaged", "0");
	await tick(/Police were called/);
	await choose(/Pass/);
	await tap(/Add a photo/, { inside: group("The damage") });
	await tap(/Sign/, { inside: group("Witness") });
	await signAs("Sample Witness", "Done");
	await tap("Day of the damage");
	fireEvent(
		screen.getByTestId("date-time-picker"),
		"valueChange",
		{},
		new Date(2027, 0, 4, 23, 30),
	);
	await tap("Next: Review");
	await tap("Next: Signature");
	await signAs("Sample Customer", "Agree and sign");

	const [report] = await company.submissions();
	expect(report).toMatchObject({ locked: true, signerName: "Sample Customer" });
	expect(report.answers).toMatchObject({
		text: "Slid into a <kerb>",
		number: 0,
		checkbox: true,
		passfail: { result: "pass" },
		photo: [expect.stringMatching(/^\/media\//)],
		signature: { signerName: "Sample Witness", strokes: [expect.any(Array), expect.any(Array)] },
		date: "2027-01-04",
	});
	expect(await company.fileText(report.pdfUrl)).toMatch(
		/Slid into a &lt;kerb&gt;.*Sample Witness/s,
	);
});

test("an invoice draft survives a restart, and is gone once it is issued", async () => {
	await tap(/Invoice/);
	await type("Price", "12,50", group("Line 2"));
	await restart();
	await tap(/Honda Civic/);
	await tap("In progress");
	expect(group("Line 2").getByLabelText("Price")).toHaveDisplayValue("12,50");

	await issueForCash();
	await restart();
	await tap(/Honda Civic/);
	expect(screen.queryByText("In progress")).toBeNull();
	expect(await company.invoices()).toMatchObject([{ number: "ST-0001", subtotal: 107.5 }]);
});

test("ink is kept through a restart and a smaller pad, and later strokes add to it", async () => {
	await tap("Start tow");
	await fillConsent();
	await draw();
	await restart();
	await tap(/Honda Civic/);
	await tap("Start tow");
	await tap("Next: Signature");
	await layOutPad({ width: 170, height: 80 });
	await draw([
		[
			[120, 60],
			[160, 60],
		],
	]);
	await tap("Agree and sign");

	const [{ signature }] = await company.submissions();
	expect(signature.strokes.map(stroke => stroke.length)).toEqual([3, 3, 2]);
});

test("a full disk at Submit says so, and the signature is still there to submit", async () => {
	await tap("Start tow");
	await fillConsent();
	await draw();
	phone.diskFull = true;
	await tap("Agree and sign");
	expect(phone.toasts.at(-1)).toMatch(/^Not saved\. This device is out of space/);
	expect(phone.toasts).not.toContain("Signed and saved.");

	phone.diskFull = false;
	await tap("Agree and sign");
	expect(await company.submissions()).toHaveLength(1);
});

test.each(["cancel", "reassign"])(
	"when dispatch uses %s while the customer is signing, the signature is set aside",
	async takeAway => {
		await tap("Start tow");
		await fillConsent();
		await draw();
		await elsewhere(() => company[takeAway](job));
		await tap("Agree and sign");

		expect(screen.getByText("1 change discarded")).toBeOnTheScreen();
		expect(await company.setAside()).toMatchObject([
			{ jobId: job.id, document: { record: { signature: { signerName: "Sample Customer" } } } },
		]);
	},
);

test("a driver who was offline is shown what a cancellation discarded", async () => {
	await signal(false);
	await tap(/Invoice/);
	await issueForCash();
	await elsewhere(() => company.cancel(job));
	await signal(true);
	await tap("See what was discarded");

	expect(group("Invoice").getByText("Dispatch cancelled this job.")).toBeOnTheScreen();
	expect(group("Invoice").getByText("Your managers have it, set aside.")).toBeOnTheScreen();
	expect(await company.invoices()).toEqual([]);
});
