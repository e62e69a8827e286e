import { screen } from "@testing-library/react-native";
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
import { ALL_PASS, AN_X, sampleCompany } from "../support/office";

const failed = note => ({ result: "fail", note });

async function failInspection({ driver, inspectionBody }, failures) {
	const answers = { ...ALL_PASS, ...failures };
	return (await driver.ok("POST /inspections", inspectionBody({ answers }))).defectIds;
}

const readEach = ({ manager }, path, ids) =>
	Promise.all(ids.map(id => manager.ok(`GET ${path}/${id}`)));

test("the fleet follows an inspection as it happens, filters, and ends a forgotten shift", async () => {
	const company = await sampleCompany();
	await company.manager.ok("POST /trucks", { plate: "HEAVY 3", type: "heavy" });
	await company.startShift();
	await launchAs(company.manager);
	await tap(/^Fleet/);
	expect(group("FLAT 12").getByText("Ready")).toBeOnTheScreen();

	await elsewhere(() => failInspection(company, { service_brakes: failed("Soft pedal") }));
	await tick("1 Out of service");
	expect(group("FLAT 12").getByText("1 open defect: Service brakes")).toBeOnTheScreen();
	expect(screen.queryByText("HEAVY 3")).toBeNull();

	await tap("End shift: Sample Driver");
	await tap("End the shift");
	expect(screen.queryByText(/On shift since/)).toBeNull();
	expect((await company.manager.ok("GET /sync")).records.shifts).toEqual([]);
});

test("one signature, given offline, certifies two defects, and a changed note clears the ink", async () => {
	const company = await sampleCompany();
	const ids = await failInspection(company, {
		service_brakes: failed("Soft pedal"),
		steering: failed("Wanders"),
	});
	await launchAs(company.manager);
	await signal(false);
	await tap(/^Defects/);
	await tap(/FLAT 12: Service brakes/);
	expect(screen.getByText("Still to sign off: Steering")).toBeOnTheScreen();
	await tap("Next: Signature");
	expect(screen.getByText("Choose what was done.")).toBeOnTheScreen();

	await choose("Repaired");
	await tap("Next: Signature");
	expect(screen.getByText("Enter who did the work.")).toBeOnTheScreen();
	await type("Note", "Bled");
	await type("Mechanic's name", "Sample Mechanic");
	await tick(/Steering/);
	expect(screen.getByText("FLAT 12 will return to service")).toBeOnTheScreen();
	await tap("Next: Signature");
	await draw();
	await tap("Back");
	await type("Note", "New hose");
	await tap("Next: Signature");
	await tap("Sign off 2 defects");
	expect(screen.getByRole("alert")).toHaveTextContent(/sign/i);

	await draw();
	await tap("Sign off 2 defects");
	expect(screen.getByText("FLAT 12 is back in service")).toBeOnTheScreen();
	expect(screen.getByText("Drivers cannot see this yet")).toBeOnTheScreen();
	await restart();
	await signal(true);
	const repairIds = (await readEach(company, "/defects", ids)).map(({ repair }) => repair.id);
	expect(await readEach(company, "/repairs", repairIds)).toMatchObject(
		ids.map(defectId => ({ defectId, note: "New hose", mechanicName: "Sample Mechanic" })),
	);
	expect((await company.manager.ok("GET /sync")).records.trucks[0].outOfService).toBe(false);
});

test("a certificate that another manager's overtook is set aside, and can be laid out", async () => {
	const company = await sampleCompany();
	const [id] = await failInspection(company, { service_brakes: failed("Soft pedal") });
	const colleague = await company.hire("manager");
	await launchAs(company.manager);
	await signal(false);
	await tap(/^Defects/);
	await tap(/FLAT 12: Service brakes/);
	await choose("No repair needed");
	await type("Note", "Firm on a road test");
	await tap("Next: Signature");
	await draw();
	await tap("Sign off the defect");

	await colleague.ok(`POST /defects/${id}/resolve`, { outcome: "repaired", signature: AN_X });
	await signal(true);
	expect(screen.getByText("This defect has already been resolved.")).toBeOnTheScreen();
	expect(screen.getByText("Repaired")).toBeOnTheScreen();
	const [{ document }] = await company.setAside();
	expect(document.record).toMatchObject({
		outcome: "not_needed",
		facts: { truckPlate: "FLAT 12" },
	});
});

test("a manager whose defect is signed off under them is told, and keeps their words for the next", async () => {
	const company = await sampleCompany();
	const [id] = await failInspection(company, {
		service_brakes: failed("Soft"),
		steering: failed("Wanders"),
	});
	const colleague = await company.hire("manager");
	await launchAs(company.manager);
	await tap(/^Defects/);
	await tap(/FLAT 12: Service brakes/);
	await type("Note", "New hose");
	await tick(/Steering/);
	await elsewhere(() =>
		colleague.ok(`POST /defects/${id}/resolve`, { outcome: "repaired", signature: AN_X }),
	);
	expect(screen.getByText("Sample Signer signed this off first")).toBeOnTheScreen();
	await tap("Go on with Steering");
	expect(screen.getByDisplayValue("New hose")).toBeOnTheScreen();
});
