import { screen, within } from "@testing-library/react-native";
import { BAD_BRAKES } from "../../../core/tests/support/yard";
import { tapNotification } from "../fakes/notifications";
import { phone } from "../fakes/phone";
import { elsewhere, launchAs, restart, settle, signal, tap } from "../support/app";
import { sampleCompany } from "../support/office";

const FAILED = "FLAT 12 failed its inspection";

let company;
beforeEach(async () => {
	company = await sampleCompany();
});

const failBrakes = (who = company.driver) =>
	who.ok("POST /inspections", company.inspectionBody({ answers: BAD_BRAKES }));
const unreadOf = async member => (await member.ok("GET /sync")).records.alerts;
const titlesShowing = () => phone.notifications.map(({ title }) => title);

async function closeApp() {
	screen.unmount();
	await settle();
}

test("a failure while the app was closed is shown until it is read, and one while it had no signal is also pushed", async () => {
	phone.notificationPermission = "granted";
	await failBrakes();
	await launchAs(company.manager);
	await restart();
	expect(screen.getByText(FAILED)).toBeOnTheScreen();
	expect(screen.getByText("Today, 09:00")).toBeOnTheScreen();
	expect(titlesShowing()).toEqual([]);

	await signal(false);
	await tap(`Dismiss: ${FAILED}`);
	await restart();
	expect(screen.queryByText(FAILED)).toBeNull();

	const { id } = await elsewhere(failBrakes);
	await signal(true);
	expect(await unreadOf(company.manager)).toMatchObject([{ subjectId: id }]);
	expect(titlesShowing()).toEqual([FAILED]);

	await tap(/Open report/);
	expect(screen.getByText("Share PDF")).toBeOnTheScreen();
	expect([await unreadOf(company.manager), titlesShowing()]).toEqual([[], []]);
});

test("with notifications refused, news is a toast, and a driver cannot open another's report", async () => {
	phone.notificationAnswer = "denied";
	await company.startShift();
	await launchAs(company.driver);
	await tap("Turn on notifications");
	expect(screen.queryByText("Turn on notifications")).toBeNull();

	await elsewhere(() => company.jobAt("assigned"));
	await elsewhere(() => failBrakes(company.manager));
	expect([phone.toasts, titlesShowing()]).toEqual([["New job: 410 Harbour Road", FAILED], []]);
	expect(screen.getByText("Service brakes. Reported by Sample Manager.")).toBeOnTheScreen();
	expect(screen.queryByText("Open report")).toBeNull();

	await tap("Settings");
	expect(screen.getByText("Notifications are off")).toBeOnTheScreen();
});

test("a tap from a cold start opens its subject once, for its own account, and sign-out clears the rest", async () => {
	await launchAs(company.manager);
	await tap("Turn on notifications");
	for (let count = 0; count < 3; count++) await elsewhere(failBrakes);
	expect([phone.toasts, titlesShowing()]).toEqual([[], [FAILED, FAILED, FAILED]]);
	const [first, second] = phone.notifications;

	await closeApp();
	await tapNotification(first);
	await launchAs(company.dispatcher);
	expect(screen.getByText("New job")).toBeOnTheScreen();

	await closeApp();
	await tapNotification(second);
	await launchAs(company.manager);
	expect(screen.getByText("Share PDF")).toBeOnTheScreen();
	const unreadIds = (await unreadOf(company.manager)).map(({ id }) => id);
	expect(unreadIds).toEqual([phone.notifications[0].identifier, first.identifier]);

	await restart();
	await tap("Settings");
	await tap(/Sign out/);
	await tap("Sign out", { inside: within(screen.getByLabelText("Sign out?")) });
	expect(titlesShowing()).toEqual([]);
});
