import { describeRange } from "@towing/core/forms/ranges";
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

/** The decimal keypad has no minus sign on an iPhone, so it is used only where none is needed. */
export const NumberField = boxed(Input, ({ min, max, unit, whole }) => ({
	help: describeRange({ min, max, unit }),
	...(min >= 0
		? { inputMode: whole ? "numeric" : "decimal" }
		: { keyboardType: "numbers-and-punctuation" }),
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
