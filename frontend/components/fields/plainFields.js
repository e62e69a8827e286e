import { fillWording } from "@towing/core/forms/mergeFields";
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

/** The decimal keypad has no minus sign on an iPhone, so it is used only where none is needed. */
export const NumberField = boxed(Input, ({ min, unit, whole }) => ({
	help: unit,
	...(min >= 0
		? { inputMode: whole ? "numeric" : "decimal" }
		: { keyboardType: "numbers-and-punctuation" }),
}));

export function CheckboxField({ field, answer, problem, onChange }) {
	return (
		<Card outline={problem && "bad"}>
			<Tick kind="heading" label={field.label} value={answer} onChange={onChange} />
			{Boolean(field.help) && <Text kind="caption">{field.help}</Text>}
			<Problem>{problem}</Problem>
		</Card>
	);
}

export function Wording({ field, facts }) {
	const title = field.type === "wording" && field.label;
	if (!title && !field.text) return null;
	return (
		<Card>
			{Boolean(title) && <Text kind="heading">{title}</Text>}
			{Boolean(field.text) && <Text>{fillWording(field.text, facts).map(({ text }) => text)}</Text>}
		</Card>
	);
}
