import { operatorsFor, testsIn, valuesFor } from "@towing/core/forms/conditions";
import { conditionFrom, firstTestOf, joinerOf } from "@towing/core/forms/editing";
import { nameOfField, takesAnswer } from "@towing/core/forms/fieldTypes";
import { useState } from "react";
import { IconButton } from "../../../components/Button";
import { optionsFrom } from "../../../components/Choices";
import { Input, Labelled } from "../../../components/Input";
import { Inline, Spread, Stack } from "../../../components/Layout";
import { Chip, Menu, Select } from "../../../components/Menu";
import { Text } from "../../../components/Text";
import { WhenInput } from "../../../components/WhenInput";
import { NumberInput } from "./NumberInput";
import { iconOfType } from "./typeLooks";

const JOINERS = optionsFrom({ all: "and", any: "or" });

const TYPED_VALUES = { number: NumberInput, date: WhenInput, time: WhenInput };

function Value({ source, value, onChange }) {
	const listed = valuesFor(source);
	if (listed) return <Select label="Answer" options={listed} value={value} onChange={onChange} />;
	const Control = TYPED_VALUES[source.type] ?? Input;
	const mode = Control === WhenInput && { mode: source.type };
	return (
		<Spread>
			<Control label="Answer" bare placeholder="Answer" {...{ value, onChange, ...mode }} />
		</Spread>
	);
}

/** A question's menu is made when it is opened, since a form can have 1,500 to choose from. */
function QuestionChip({ questions, onChoose, ...chip }) {
	const [open, setOpen] = useState(false);
	const optionFor = field => ({ field, label: nameOfField(field), icon: iconOfType(field.type) });
	return (
		<>
			<Chip {...chip} onPress={() => setOpen(true)} />
			{open && (
				<Menu
					title="Which earlier question?"
					empty="A condition looks at an earlier question, and there is none above this one."
					options={questions.map(optionFor).reverse()}
					onChoose={({ field }) => onChoose(firstTestOf(field))}
					onClose={() => setOpen(false)}
				/>
			)}
		</>
	);
}

function Sentence({ opening, test, questions, onChange, onRemove }) {
	const source = questions.find(({ key }) => key === test.field);
	const { value: _compared, ...withoutValue } = test;
	const name = source ? nameOfField(source) : "Choose a question";
	return (
		<Inline wrap gap="s">
			{opening}
			<QuestionChip
				label={name}
				aria-label={`Question: ${name}`}
				endIcon="chevron-down"
				tone={source ? "brand" : "bad"}
				questions={questions}
				onChoose={onChange}
			/>
			{source && (
				<Select
					label="Comparison"
					options={optionsFrom(operatorsFor(source))}
					value={test.op}
					onChange={op => onChange({ ...(op === "answered" ? withoutValue : test), op })}
				/>
			)}
			{source && test.op !== "answered" && (
				<Value
					source={source}
					value={test.value}
					onChange={value =>
						onChange(value === undefined ? withoutValue : { ...test, value }, true)
					}
				/>
			)}
			<IconButton label="Remove this condition" icon="close" onPress={onRemove} />
		</Inline>
	);
}

/** When a field or a section shows, as sentences made from menus. */
export function ConditionEditor({ field: { key: fieldKey, type, showIf }, fields, set }) {
	const tests = testsIn(showIf);
	const joiner = joinerOf(showIf);
	const save = (list, typing) => set({ showIf: conditionFrom(list, joiner) }, typing && "showIf");

	const position = fields.findIndex(({ key }) => key === fieldKey);
	const questions = fields.slice(0, position).filter(takesAnswer);

	const opening = index =>
		index === 0 ? (
			<Text>When</Text>
		) : (
			<Select
				label="Joined by"
				options={JOINERS}
				value={joiner}
				onChange={chosen => set({ showIf: conditionFrom(tests, chosen) })}
			/>
		);
	return (
		<Labelled label={`Show this ${type === "section" ? "section" : "field"}`}>
			<Stack gap="s">
				{tests.map((test, index) => (
					<Sentence
						key={index}
						{...{ test, questions, opening: opening(index) }}
						onChange={(changed, typing) =>
							save(
								tests.map((each, at) => (at === index ? changed : each)),
								typing,
							)
						}
						onRemove={() => save(tests.filter((_, at) => at !== index))}
					/>
				))}
				<Inline wrap gap="s">
					{tests.length === 0 && <Text>Always</Text>}
					<QuestionChip
						label="Add a condition"
						icon="add"
						questions={questions}
						onChoose={test => save([...tests, test])}
					/>
				</Inline>
			</Stack>
		</Labelled>
	);
}
