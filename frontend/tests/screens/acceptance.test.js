import { screen } from "@testing-library/react-native";
import { tapNotification } from "../fakes/notifications";
import { phone } from "../fakes/phone";
import { open } from "../support/account";
import {
	draw,
	elsewhere,
	fillConsent,
	group,
	inspect,
	issueForCash,
	launchAs,
	signConsent,
	signal,
	tap,
	type,
} from "../support/app";
import { sampleCompany, sentTo } from "../support/office";

let company;
beforeEach(async () => {
	company = await sampleCompany();
});

async function openJobOnScene() {
	await company.startShift();
	const job = await company.jobAt("on_scene");
	await launchAs(company.driver);
	await tap(/Honda Civic/);
	return job;
}

test("acceptance check 1: with no inspection today, Start Shift is blocked and opens the inspection", async () => {
	await launchAs(company.driver);
	await tap("Start shift");

	expect(screen.getByText("Pre-trip inspection")).toBeOnTheScreen();
	expect(phone.toasts).toEqual(["Inspect your truck before you start a shift."]);
	expect(sentTo("POST /shifts")).toEqual([]);
});

test("acceptance check 2: a failed critical item fails the inspection, blocks the shift, and pushes to the manager", async () => {
	phone.notificationPermission = "granted";
	// There is one fake phone, so the manager's account runs beside the driver's screens.
	const manager = await open(company.manager);
	await launchAs(company.driver);
	await tap("Inspect");
	await inspect({ failing: "Service brakes" });
	expect(screen.getByText("FLAT 12 failed its inspection")).toBeOnTheScreen();

	await tap("Start shift");
	expect(sentTo("POST /shifts")).toEqual([]);
	expect(await company.inspections()).toMatchObject([{ result: "fail", failedCount: 1 }]);
	expect(phone.notifications).toMatchObject([
		{
			title: "FLAT 12 failed its inspection",
			body: "Service brakes. Reported by Sample Driver.",
			data: { recipient: company.manager.userId },
		},
	]);

	screen.unmount();
	await manager.close();
	await launchAs(company.manager);
	await elsewhere(() => tapNotification(phone.notifications[0]));
	expect(screen.getByText("Share PDF")).toBeOnTheScreen();
	expect(sentTo(`GET /inspections/${(await company.inspections())[0].id}`)).toHaveLength(1);
	expect((await company.manager.ok("GET /sync")).records.alerts).toEqual([]);
});

test("acceptance check 3: on scene with no consent, Start tow is refused and opens the consent form", async () => {
	const job = await openJobOnScene();
	await tap("Start tow");

	expect(phone.toasts).toEqual(["The customer must sign a consent before the tow."]);
	expect(screen.getByText("Photos before the tow")).toBeOnTheScreen();
	expect((await company.job(job)).status).toBe("on_scene");
});

test("acceptance check 4: a blank signature shows “Signature required”, and nothing locks", async () => {
	const job = await openJobOnScene();
	await tap("Start tow");
	await fillConsent();
	await tap("Agree and sign");
	expect(screen.getByText("Signature required")).toBeOnTheScreen();

	const oneTap = [[[50, 50]]];
	await draw(oneTap);
	await tap("Agree and sign");
	expect(screen.getByText(/Signature required/)).toBeOnTheScreen();

	expect(sentTo("POST /form-submissions")).toEqual([]);
	expect((await company.job(job)).lockedForms).toEqual([]);
});

test("acceptance check 5: 1 × 95.00 and 2 × 10.00 at 10% give 115.00, 11.50 and 126.50", async () => {
	await openJobOnScene();
	await tap(/Invoice/);
	await type("Quantity", "2", group("Line 2"));

	expect(group("Subtotal").getByText(/\b115\.00$/)).toBeOnTheScreen();
	expect(screen.getByLabelText("Tax (10%)")).toHaveTextContent(/\D11\.50$/);
	expect(group("Total").getByText(/\b126\.50$/)).toBeOnTheScreen();
});

test("acceptance check 6: offline, a form and an invoice queue as pending; online, the invoice is numbered and its PDF uploaded", async () => {
	await openJobOnScene();
	await signal(false);
	await tap("Start tow");
	await signConsent();
	await tap(/Invoice/);
	await issueForCash();

	expect(screen.getByText("Invoice number pending")).toBeOnTheScreen();
	await tap("Sync: 3 waiting");
	for (const label of ["Consent to tow", "PDF of Consent to tow", "Invoice"]) {
		expect(screen.getByText(label)).toBeOnTheScreen();
	}
	expect(await company.invoices()).toEqual([]);
	await tap("Back");

	await signal(true);
	expect(screen.getByText("Invoice ST-0001")).toBeOnTheScreen();
	expect(screen.getByLabelText("Sync: Synced")).toBeOnTheScreen();
	const [[invoice], [consent]] = [await company.invoices(), await company.submissions()];
	expect(await company.fileText(invoice.pdfUrl)).toContain("Invoice ST-0001");
	expect(await company.fileText(consent.pdfUrl)).toContain("I allow Sample Towing to tow");
});
