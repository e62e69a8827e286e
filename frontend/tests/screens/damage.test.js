import { fireEvent, render, screen } from "@testing-library/react-native";
import { A_DENT, DAMAGE_FORM } from "@towing/core/tests/support/everyField";
import { useState } from "react";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { DamageField } from "../../components/fields/damage/DamageField";
import { choose, settle, tap, tick, type } from "../support/app";

const NO_INSETS = { top: 0, bottom: 0, left: 0, right: 0 };

function showField(first, facts = {}) {
	const told = { onChange: jest.fn(), onAddPhoto: jest.fn() };
	function Question() {
		const [answer, setAnswer] = useState(first);
		told.onChange.mockImplementation(setAnswer);
		return <DamageField field={DAMAGE_FORM.fields[0]} {...{ answer, facts }} {...told} />;
	}
	render(
		<SafeAreaInsetsContext value={NO_INSETS}>
			<Question />
		</SafeAreaInsetsContext>,
	);
	return told;
}

async function touchOutline(locationX, locationY) {
	const outline = screen.getByLabelText(/outline with/);
	fireEvent(outline, "layout", { nativeEvent: { layout: { width: 200, height: 290 } } });
	fireEvent.press(outline, { nativeEvent: { locationX, locationY } });
	await settle();
}

test("a tap marks a place, and the mark is changed, photographed and removed", async () => {
	const { onChange, onAddPhoto } = showField();
	await touchOutline(30, 130.5);
	await choose("Scratch");
	await choose("Dent");
	await type("Note", A_DENT.note);
	expect(onChange).toHaveBeenLastCalledWith([A_DENT]);
	await tap(/Add a photo/);
	expect(onAddPhoto).toHaveBeenCalledWith({ mark: 0 });
	await tap("Done");

	await touchOutline(32, 128);
	await tap("Remove mark");
	await tap("Remove");
	expect(onChange).toHaveBeenLastCalledWith(undefined);
	await tick(/No damage/);
	expect(onChange).toHaveBeenLastCalledWith([]);
});

test("a mark is added from a list, and those on another outline stay where they were", async () => {
	const { onChange } = showField([A_DENT]);
	await tap("Outline: Car");
	await tap(/Pickup truck/);
	expect(screen.getByText("The car outline has marks")).toBeTruthy();
	await tap(/Mark from a list/);
	await tap(/Grille/);
	await choose("Missing part");
	await tap("Done");
	expect(screen.getByLabelText("Mark 2: Missing part, grille (pickup truck)")).toBeTruthy();
	expect(onChange).toHaveBeenLastCalledWith([A_DENT, expect.objectContaining({ view: "pickup" })]);
});

test("it starts on the outline of the earlier marks, whatever shape its answer has", async () => {
	const { onChange } = showField("", { earlierDamage: [{ ...A_DENT, view: "van" }] });
	expect(screen.getByLabelText("Van outline with 1 mark")).toBeTruthy();
	await tick(/No other damage/);
	expect(onChange).toHaveBeenLastCalledWith([]);
});
