import { screen } from "@testing-library/react-native";
import { phone } from "../fakes/phone";
import { server } from "../fakes/server";
import {
	elsewhere,
	fillConsent,
	draw,
	inspect,
	issueForCash,
	launch,
	signInThroughScreens,
	tap,
} from "../support/app";
import { sampleCompany } from "../support/office";

// Here the real toasts run, with the animation library beneath them.
jest.unmock("@backpackapp-io/react-native-toast");

test("a driver signs in, inspects, starts a shift, and takes a tow to its end", async () => {
	const company = await sampleCompany();
	await launch();
	await signInThroughScreens(company.driver.email);
	expect(screen.getByText("No jobs yet")).toBeOnTheScreen();

	const { token } = JSON.parse(phone.keychain.get("sign-in").value);
	expect(server.requests.at(-1).headers.Authorization).toBe(`Bearer ${token}`);

	await tap("Inspect");
	await inspect();
	await tap("Start shift");
	expect(screen.getByText(/On shift since 09:0/)).toBeOnTheScreen();

	const job = await elsewhere(() => company.jobAt("assigned"));
	expect(screen.getByText("New job: 410 Harbour Road")).toBeOnTheScreen();
	await tap(/Honda Civic/);
	await tap("Start driving");
	await tap("Arrived on scene");
	await tap(/Consent to tow/);
	await tap(/Add a photo/);
	await fillConsent();
	await draw();
	await tap("Agree and sign");
	await tap("Start tow");
	await tap("Vehicle delivered");
	await tap(/Invoice/);
	await issueForCash();
	await tap("Complete job");

	expect(screen.getByText("Invoice ST-0001")).toBeOnTheScreen();
	expect(screen.getByLabelText("Sync: Synced")).toBeOnTheScreen();
	expect((await company.job(job)).status).toBe("completed");
	expect([...phone.values.values(), ...phone.files.values()].join()).not.toContain(token);

	const [[inspection], [consent], [invoice]] = await Promise.all([
		company.inspections(),
		company.submissions(),
		company.invoices(),
	]);
	expect(inspection).toMatchObject({ result: "pass", odometer: 84_210 });
	expect(invoice).toMatchObject({ total: 115.5, paymentMethod: "cash" });
	const pdfs = await Promise.all(
		[inspection, consent, invoice].map(({ pdfUrl }) => company.fileText(pdfUrl)),
	);
	expect(pdfs).toEqual(phone.printed.map(({ html }) => `%PDF-1.4\n${html}`));
	expect(phone.printed[0]).toMatchObject({ width: 612, height: 792 });
	expect(pdfs[0]).toMatch(/Daily pre-trip inspection.*FLAT 12.*Service brakes/s);
	expect(pdfs[1]).toMatch(
		/data:image\/jpeg;base64,.*I allow Sample Towing.*<svg.*Sample Customer/s,
	);
	expect(pdfs[2]).toMatch(/Invoice ST-0001.*Hook-up.*115\.50/s);

	await tap(/Invoice ST-0001/);
	await tap(/Share PDF/);
	expect(phone.shared).toEqual([
		expect.objectContaining({
			uri: expect.stringMatching(/\/Invoice-ST-0001\.pdf$/),
			mimeType: "application/pdf",
			content: pdfs[2],
		}),
	]);
});
