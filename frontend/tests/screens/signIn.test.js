import { screen } from "@testing-library/react-native";
import { keepSignIn } from "../../services/secrets";
import { phone } from "../fakes/phone";
import { server } from "../fakes/server";
import { launch, launchAs, restart, signInThroughScreens, signal, tap, type } from "../support/app";
import { sampleCompany, sentTo, signInOf } from "../support/office";

let company;
beforeEach(async () => {
	company = await sampleCompany();
});

describe("sign-in fails", () => {
	beforeEach(launch);
	afterEach(() => expect(phone.keychain.size).toBe(0));

	test("for someone with no membership", async () => {
		await signInThroughScreens("stranger@sample.example");
		expect(screen.getByText("Ask your company admin for an invite.")).toBeOnTheScreen();
	});

	test("on a wrong code, with the error inline", async () => {
		await signInThroughScreens(company.driver.email, "999999");
		expect(screen.getByRole("alert")).toHaveTextContent("That code is wrong or has expired.");
	});

	test("when the server cannot be reached", async () => {
		await signal(false);
		await type("E-mail", company.driver.email);
		await type("Server", "towing.example");
		await tap("E-mail me a code");
		expect(screen.getByText("Can't reach server, try again")).toBeOnTheScreen();
	});
});

test("an existing sign-in opens offline, on the run sheet", async () => {
	await company.jobAt("assigned");
	await launchAs(company.driver);
	await signal(false);
	await restart();

	expect(screen.getByText("410 Harbour Road")).toBeOnTheScreen();
	expect(screen.getByLabelText("Sync: Offline")).toBeOnTheScreen();
});

test("the sign-in can be read behind the lock screen", async () => {
	phone.locked = "screen";
	await launchAs(company.driver);
	expect(screen.getByText("Run sheet")).toBeOnTheScreen();
});

test("a keychain that cannot be read yet does not sign the driver out", async () => {
	await keepSignIn(signInOf(company.driver));
	phone.locked = "since-boot";
	await launch();
	expect(screen.getByText("Your sign-in could not be read")).toBeOnTheScreen();

	phone.locked = false;
	await tap("Try again");
	expect(screen.getByText("Run sheet")).toBeOnTheScreen();
});

test("an expired sign-in keeps the driver working, and syncs once it is renewed", async () => {
	await company.startShift();
	const job = await company.jobAt("assigned");
	await launchAs(company.driver);
	server.api.expireSignIns();
	await tap(/Honda Civic/);
	await tap("Start driving");
	await tap("Arrived on scene");
	expect(screen.getByLabelText("Sync: 2 waiting")).toBeOnTheScreen();

	await tap("Sign in");
	await signInThroughScreens(company.driver.email);
	expect(screen.getByLabelText("Sync: Synced")).toBeOnTheScreen();
	expect(sentTo(`PATCH /jobs/${job.id}/status`).at(-1).body.step).toBe("on_scene");
});
