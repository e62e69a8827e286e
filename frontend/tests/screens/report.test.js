import { Buffer } from "node:buffer";
import { screen } from "@testing-library/react-native";
import { HOUR } from "@towing/core/values/time";
import { phone } from "../fakes/phone";
import { elsewhere, group, launchAs, restart, signal, tap } from "../support/app";
import { ALL_PASS, AN_X, sampleCompany } from "../support/office";

const A_JPEG = Buffer.from("ffd8ffe000104a46494600010100000100010000ffd9", "hex");

let company;
beforeEach(async () => {
	company = await sampleCompany();
});

const inspect = (who, changes) => who.ok("POST /inspections", company.inspectionBody(changes));
const failing = (key, answer) => ({
	answers: { ...ALL_PASS, [key]: { result: "fail", ...answer } },
});
const signedBy = signerName => ({ signature: { ...AN_X, signerName } });
const certify = ({ defectIds: [id] }) =>
	company.manager.ok(`POST /defects/${id}/resolve`, {
		outcome: "repaired",
		...signedBy("Sample Manager"),
	});

async function restartHoursLater(hours) {
	jest.setSystemTime(Date.now() + hours * HOUR);
	await restart();
}

test("past midnight and offline, an officer sees the report, its ink and its PDF, until it expires", async () => {
	const { driver } = company;
	const earlier = await inspect(driver, failing("wipers", { note: "Torn blade" }));
	await certify(earlier);
	const { url } = await driver.ok("POST /media", undefined, { file: { bytes: A_JPEG } });
	const { id: inspectionId } = await inspect(driver, {
		...failing("horn", { note: "Silent", photos: [url] }),
		reviewedDefectIds: earlier.defectIds,
	});
	await driver.ok("POST /shifts", { inspectionId });
	await company.jobAt("assigned");
	await launchAs(driver);
	await restartHoursLater(18);
	await signal(false);
	await restart();

	await tap("Show report");
	expect(group("Validity").getByText("Valid")).toBeOnTheScreen();
	expect(group("Validity").getByText("Signed 18 hours ago")).toBeOnTheScreen();
	expect(screen.getByLabelText("Signature of Sample Manager")).toBeOnTheScreen();
	expect(screen.queryByText(/Not on this device|Honda|Sample Customer/)).toBeNull();
	const printed = phone.printed.length;
	await tap("Share PDF");
	expect(phone.shared[0].content).toContain(A_JPEG.toString("base64"));
	expect(phone.printed).toHaveLength(printed);

	await restartHoursLater(6);
	await tap("Show report");
	expect(group("Validity").getByText("Expired")).toBeOnTheScreen();
});

test("a manager's open report gains its three signatures, and the stored PDF stays as signed", async () => {
	const { driver, manager } = company;
	const failed = await inspect(driver, {
		...failing("steering", { note: "Binds" }),
		startedAt: new Date().toISOString(),
	});
	await launchAs(manager);
	await tap(/^Defects/);
	await tap(/Steering/);
	await tap("Read the inspection");
	expect(group("Flags").getByText("Finished quickly")).toBeOnTheScreen();
	expect((await manager.ok("GET /sync")).records.alerts).toEqual([]);

	await elsewhere(async () => {
		await certify(failed);
		const review = { reviewedDefectIds: failed.defectIds, ...signedBy("Second Driver") };
		await inspect(await company.hire("driver"), review);
	});
	await tap("Share PDF");
	expect(phone.shared[0].content).toMatch(
		/Added after.*Sample Signer.*Sample Manager.*Second Driver/,
	);
	const { pdfUrl } = await manager.ok(`GET /inspections/${failed.id}`);
	expect(await company.fileText(pdfUrl)).not.toMatch(/Added after|Finished quickly/);

	await signal(false);
	expect(screen.getByText(/This is the report as it was signed/)).toBeOnTheScreen();
});
