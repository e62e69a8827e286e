import { invalidFields } from "@towing/core/refusals";
import { readTypedNumber } from "@towing/core/values/typedNumbers";
import { useState } from "react";
import { View } from "react-native";
import { Card } from "./Card";
import { Choices, Tick } from "./Choices";
import { Input, Labelled } from "./Input";
import { Inline, Spread, Stack } from "./Layout";
import { Screen } from "./Screen";
import { Text } from "./Text";
import { useReveal } from "./useReveal";
import { useWork } from "./useWork";
import { WhenInput } from "./WhenInput";

const CONTROLS = {
	text: ({ props, ...shared }) => <Input {...shared} {...props} />,
	// Any text will do, and the usual answers are a tap away.
	suggested: ({ optionsLabel, options, chosen, ...input }) => (
		<Stack>
			<Choices label={optionsLabel} options={options} value={chosen} onChange={input.onChange} />
			<Input {...input} />
		</Stack>
	),
	number: shared => <Input inputMode="decimal" {...shared} />,
	date: shared => <WhenInput mode="date" {...shared} />,
	time: shared => <WhenInput mode="time" {...shared} />,
	tick: ({ label, value, onChange, help, problem }) => (
		<Labelled help={help} problem={problem}>
			<Tick label={label} value={value} onChange={onChange} />
		</Labelled>
	),
	choice: ({ help, problem, ...choices }) => (
		<Labelled label={choices.label} help={help} problem={problem}>
			<Choices {...choices} />
		</Labelled>
	),
};

/** The typed values as a request's body, in which "vehicle.plate" is nested. */
function bodyFrom(inputs, values) {
	const body = {};
	const unreadable = {};
	for (const { key, kind, reading } of inputs) {
		let value = values[key];
		if (kind === "number") {
			const read = readTypedNumber(value, reading);
			if (read.problem) unreadable[key] = read.problem;
			// null, because leaving it out of an edit would mean "unchanged".
			value = read.value ?? null;
		}
		if (value === "" && (kind === "date" || kind === "time")) value = undefined;
		const [outer, inner] = key.split(".");
		body[outer] = inner ? { ...body[outer], [inner]: value } : value;
	}
	if (Object.keys(unreadable).length > 0) throw invalidFields(unreadable);
	return body;
}

/**
 * A screen of plain inputs, from a table: `groups` is `[{ label?, inputs }]`, and an input is
 * `{ key, label, kind?, half?, help? }` and what its kind adds. It has no rules of its own: what
 * `onSubmit` refuses is shown beside the input that the refusal names.
 */
export function EntryForm({
	groups,
	values,
	onChange,
	submitLabel,
	onSubmit,
	before,
	children,
	...header
}) {
	const [problems, setProblems] = useState({});
	const { scrollRef, anchor, show } = useReveal();
	const inputs = groups.flatMap(group => group.inputs);

	const [submit] = useWork(async () => {
		try {
			await onSubmit(bodyFrom(inputs, values));
		} catch (error) {
			const named = error.details?.fields ?? {};
			const first = inputs.find(({ key }) => named[key]);
			if (!first) throw error;
			setProblems(named);
			show(first.key);
		}
	});
	// At a desk, Enter submits. On a phone the same key only puts the keyboard away.
	const onSubmitEditing = process.env.EXPO_OS === "web" ? submit : undefined;

	function control({ key, kind = "text", half, reading: _reading, ...settings }) {
		const Control = CONTROLS[kind];
		const change = value => {
			setProblems({ ...problems, [key]: undefined });
			onChange({ [key]: value });
		};
		return (
			<Spread key={key} least={half ? 132 : "100%"}>
				<View ref={anchor(key)} collapsable={false}>
					<Control
						{...settings}
						onSubmitEditing={onSubmitEditing}
						value={values[key]}
						problem={problems[key]}
						onChange={change}
					/>
				</View>
			</Spread>
		);
	}

	return (
		<Screen scrollRef={scrollRef} action={{ label: submitLabel, onPress: submit }} {...header}>
			{before}
			{groups.map(group => (
				<Card key={group.inputs[0].key}>
					{group.label && (
						<Text kind="heading" role="heading" aria-level={2}>
							{group.label}
						</Text>
					)}
					<Inline wrap top>
						{group.inputs.map(control)}
					</Inline>
				</Card>
			))}
			{children}
		</Screen>
	);
}
