import { readTypedNumber } from "@towing/core/values/typedNumbers";
import { useState } from "react";
import { Input } from "../../../components/Input";

/** Holds what is being typed, and passes on only a number that can be read, or nothing. */
export function NumberInput({ value, whole, onChange, ...input }) {
	const [typed, setTyped] = useState();
	// An undo changes the value from outside, and then what was typed no longer stands.
	const text = typed && typed.value === value ? typed.text : (value?.toString() ?? "");

	function type(next) {
		const read = readTypedNumber(next, { whole }).value;
		setTyped({ text: next, value: read });
		onChange(read);
	}

	return (
		<Input
			{...(whole ? { inputMode: "numeric" } : { keyboardType: "numbers-and-punctuation" })}
			{...input}
			value={text}
			problem={text === typed?.text && readTypedNumber(text, { whole }).problem}
			onChange={type}
		/>
	);
}
