import { act, render, screen } from "@testing-library/react-native";
import { FIELD_TYPES } from "@towing/core/forms/fieldTypes";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { Provider } from "react-redux";
import { FormScreen } from "../../screens/driver/FormScreen";
import { answerChanged, pageTurned } from "../../store/drafts";
import { rehearseForm, reviseRehearsedForm } from "../../store/formRehearsal";
import { showField } from "../../store/forms";
import { openRehearsal } from "../../store/rehearsal";
import { open } from "../support/account";
import { settle } from "../support/app";
import { AN_X, sampleCompany } from "../support/office";

const ANSWERS = {
	text: "Words",
	checkbox: true,
	multichoice: ["Gone"],
	date: "2027-01-15",
	time: "09:30",
	photo: [null, `/media/${"a".repeat(64)}`],
	damage: [{ view: "car", x: 0.5, y: 0.5, kind: "dent" }],
	passfail: { result: "fail", defects: ["Gone"] },
	signature: AN_X,
};

const formOf = fields => ({ kind: "custom", title: "Sample form", fields });

let dispatch;
let id;
beforeEach(async () => {
	const app = await open((await sampleCompany()).manager);
	const store = app.dispatch(openRehearsal());
	const route = store.dispatch(rehearseForm(formOf([])));
	dispatch = action => act(async () => void store.dispatch(action));
	id = route.params.draftId;
	render(
		<Provider store={store}>
			<SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
				<FormScreen route={route} navigation={{ goBack: jest.fn() }} />
			</SafeAreaInsetsContext>
		</Provider>,
	);
	await settle();
});

const revise = fields => dispatch(reviseRehearsedForm(formOf(fields)));

test("a bare field of any type is drawn and reviewed over any other type's answer", async () => {
	expect(screen.getByText("Nothing to fill in")).toBeOnTheScreen();
	const answered = Object.keys(ANSWERS);
	for (const type of Object.keys(FIELD_TYPES)) {
		await revise(answered.map(key => ({ key, type: key, label: "" })));
		for (const key of answered) await dispatch(answerChanged({ id, key, answer: ANSWERS[key] }));
		await revise(answered.map(key => ({ key, type, label: "" })));
		await dispatch(pageTurned({ id, review: true }));
		expect(screen.getByRole("button", { name: "Next: Signature" })).toBeOnTheScreen();
		await dispatch(pageTurned({ id, checked: true }));
		expect(screen.getByRole("button", { name: "Next: Review" })).toBeOnTheScreen();
	}
});

test("the preview turns to a field's page, and stays with it as others are added before it", async () => {
	const fields = Array.from({ length: 60 }, (_, index) => ({
		key: `q${index}`,
		type: "checkbox",
		label: `Question ${index}`,
	}));
	await revise(fields.slice(30));
	await dispatch(showField(id, "q55"));
	expect(screen.getByText("Question 55")).toBeOnTheScreen();
	await revise(fields);
	expect(screen.getByText("Question 55")).toBeOnTheScreen();
});
