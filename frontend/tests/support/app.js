import { act, fireEvent, render, screen, within } from "@testing-library/react-native";
import { App } from "../../App";
import { keepSignIn } from "../../services/secrets";
import { kill } from "../fakes/phone";
import { server, setSignal } from "../fakes/server";
import { signInOf } from "./office";

const AN_X = [
	[
		[40, 40],
		[70, 70],
		[100, 100],
	],
	[
		[100, 40],
		[70, 70],
		[40, 100],
	],
];

/** Lets a second pass on the fake clock, which is enough for all that the app does unprompted. */
export async function settle() {
	for (let part = 0; part < 2; part++) await act(() => jest.advanceTimersByTimeAsync(500));
}

export async function launch() {
	render(<App />);
	await settle();
}

export async function launchAs(member) {
	await keepSignIn(signInOf(member));
	await launch();
}

export async function restart() {
	await kill(async () => {
		screen.unmount();
		await settle();
	});
	await launch();
}

export async function signal(connected) {
	await act(async () => setSignal(connected));
	await settle();
}

/** For what happens at the office while the app is open. */
export async function elsewhere(work) {
	const result = await act(work);
	await settle();
	return result;
}

export async function tap(name, { role = "button", inside = screen } = {}) {
	await act(async () => void fireEvent.press(inside.getByRole(role, { name })));
	await settle();
}

export const tick = name => tap(name, { role: "checkbox" });

export const choose = (name, inside) => tap(name, { role: "radio", inside });

/** The card around a question, an invoice's line or a total. */
export const group = label => within(screen.getAllByLabelText(label)[0]);

export async function type(label, text, inside = screen) {
	fireEvent.changeText(inside.getAllByLabelText(label).at(-1), text);
	await settle();
}

export async function signInThroughScreens(email, code) {
	await type("E-mail", email);
	await type("Server", "towing.example");
	await tap("E-mail me a code");
	await type("Code", code ?? server.api.lastCodeFor(email));
}

export async function layOutPad(layout = { width: 340, height: 220 }) {
	fireEvent(screen.getByTestId("signature-pad"), "layout", { nativeEvent: { layout } });
	await settle();
}

export async function draw(strokes = AN_X) {
	await layOutPad();
	for (const points of strokes) {
		await act(async () => void fireEvent(screen.getByLabelText("Signature pad"), "stroke", points));
	}
	await settle();
}

/** From the list of trucks to the run sheet. Every item passes, but for the one that is `failing`. */
export async function inspect({ failing } = {}) {
	await tap(/FLAT 12/);
	await type("Odometer", "84,210");
	for (const next of ["Walk-round", "Tow gear", "Review"]) {
		for (const pass of screen.getAllByRole("radio", { name: /Pass/ })) fireEvent.press(pass);
		if (failing && screen.queryByText(failing)) {
			await choose(/Fail/, group(failing));
			await type("Note", "Pedal goes to the floor");
		}
		await tap(`Next: ${next}`);
	}
	await tap("Next: Signature");
	await draw();
	await tap("Sign and submit");
	if (failing) await tap("Back");
}

/** From the consent's first page to its signature pad. */
export async function fillConsent() {
	await tap("Next: Customer's consent");
	await tick(/I have read this and agree/);
	await tap("Next: Review");
	await tap("Next: Signature");
	await type("Your full name", "Sample Customer");
}

export async function signConsent() {
	await fillConsent();
	await draw();
	await tap("Agree and sign");
}

export async function issueForCash() {
	await choose("Cash");
	await tap(/Issue invoice/);
	await tap("Issue now");
}
