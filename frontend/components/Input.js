import { TextInput } from "react-native";
import { useLook } from "../context/Look";
import { TYPE } from "./fonts";
import { Stack } from "./Layout";
import { RADIUS, SPACE, TARGET } from "./scales";
import { Text } from "./Text";

export function Problem({ children }) {
	if (!children) return null;
	return (
		<Text kind="strong" tone="bad" role="alert">
			{children}
		</Text>
	);
}

/** A control with its label above it, and its help and error below. */
export function Labelled({ label, help, problem, children, ...rest }) {
	return (
		<Stack gap="xs" {...rest}>
			{Boolean(label) && <Text kind="label">{label}</Text>}
			{children}
			{Boolean(help) && <Text kind="caption">{help}</Text>}
			<Problem>{problem}</Problem>
		</Stack>
	);
}

export function useInputBox(problem) {
	const { colours } = useLook();
	return {
		minHeight: TARGET.least + SPACE.xs,
		minWidth: 0,
		padding: SPACE.m,
		borderRadius: RADIUS.tile,
		borderWidth: 1,
		borderColor: problem ? colours.bad : colours.quiet,
		backgroundColor: colours.card,
		color: colours.text,
		...TYPE.input,
	};
}

/** With `bare`, the label is only spoken: the card around the input shows it. */
export function Input({ label, bare, help, problem, value, onChange, ...rest }) {
	const { colours } = useLook();
	return (
		<Labelled label={!bare && label} help={help} problem={!bare && problem}>
			<TextInput
				aria-label={label}
				aria-invalid={Boolean(problem)}
				value={value ?? ""}
				onChangeText={onChange}
				placeholderTextColor={colours.quiet}
				style={[
					useInputBox(problem),
					rest.multiline && { minHeight: 2 * TARGET.least, textAlignVertical: "top" },
				]}
				{...rest}
			/>
		</Labelled>
	);
}
