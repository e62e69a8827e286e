import { describeRange } from "@towing/core/forms/ranges";
import { Platform } from "react-native";
import { Card } from "../Card";
import { Tick } from "../Choices";
import { Input, Problem } from "../Input";
import { Text } from "../Text";
import { WhenInput } from "../WhenInput";
import { FieldCard } from "./FieldCard";

const boxed = (Control, propsFor) =>
	function BoxedField({ field, answer, problem, onChange }) {
		return (
			<FieldCard field={field} problem={problem}>
				<Control
					bare
					label={field.label}
					value={answer}
					problem={problem}
					onChange={onChange}
					{...propsFor(field)}
				/>
			</FieldCard>
		);
	};

export const TextField = boxed(Input, () => ({ multiline: true }));

export const DateField = boxed(WhenInput, () => ({ mode: "date" }));

export const TimeField = boxed(WhenInput, () => ({ mode: "time" }));

/** An iPhone's decimal keypad has no minus sign, in the app or in its browser. */
function keypadFor({ min, max, whole }) {
	if (min >= 0) return { inputMode: whole ? "numeric" : "decimal" };
	return Platform.select({
		ios: { keyboardType: "numbers-and-punctuation" },
		android: { keyboardType: "numeric" },
		web: { inputMode: min < 0 || max <= 0 ? "text" : "decimal" },
	});
}

export const NumberField = boxed(Input, field => ({
	help: describeRange(field),
	...keypadFor(field),
}));

export function CheckboxField({ field, answer, problem, onChange }) {
	return (
		<Card outline={problem && "bad"}>
			<Tick
				kind="heading"
				label={field.label}
				value={answer}
				onChange={ticked => onChange(ticked || undefined)}
			/>
			{Boolean(field.help) && <Text kind="caption">{field.help}</Text>}
			<Problem>{problem}</Problem>
		</Card>
	);
}
