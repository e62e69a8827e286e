import { screen } from "@testing-library/react-native";
import { stepsAround } from "../../../core/tests/support/workflows";
import { phone } from "../fakes/phone";
import { launchAs, restart, signal, tap, type } from "../support/app";
import { sampleCompany } from "../support/office";

const publishedSteps = async ({ manager }) =>
	(await manager.ok("GET /sync")).records.workflows[0].steps.map(({ label }) => label);

async function openTow() {
	await tap(/Workflows/);
	await tap("Tow");
}

test("edits outlast a restart and a refusal, and replace another manager's only by choice", async () => {
	const company = await sampleCompany();
	const other = await company.hire("manager", "Second Sample Manager");
	const publishAsOther = steps => other.ok("PUT /workflows/Tow", { steps });
	await publishAsOther(stepsAround());
	await launchAs(company.manager);
	await openTow();
	await tap(/Add a step/);
	await tap(/After on_scene/);
	await tap("Publish");
	expect(phone.toasts).toEqual(["New step: Give this step a name."]);
	await type("Step name", "Chains on");

	await restart();
	await openTow();
	await signal(false);
	await tap("Publish");
	await tap("Publish now");
	await publishAsOther(stepsAround().map(step => ({ ...step, label: step.label.toUpperCase() })));
	await signal(true);

	await tap("Reopen my edits");
	await tap("Publish");
	expect(screen.getAllByText(/^Second Sample Manager published version 2/)).not.toEqual([]);
	expect(screen.getByText("Renamed “on_scene” to “ON_SCENE”.")).toBeOnTheScreen();
	expect(await publishedSteps(company)).toContain("ON_SCENE");
	await tap("Keep my edits");
	await tap("Publish");
	await tap("Publish now");
	expect(await publishedSteps(company)).toContain("Chains on");
});
