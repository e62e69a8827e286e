import { readTypedNumber } from "@towing/core/values/typedNumbers";
import { useState } from "react";
import { Input } from "../../../components/Input";

/** Passes on a number, nothing, or text that is no number, which then stops the form from publishing. */
export function NumberInput({ value, whole, onChange, ...input }) {
	const [typed, setTyped] = useState();
	// An undo changes the value from outside, and then what was typed no longer stands.
	const text = typed && typed.value === value ? typed.text : (value?.toString() ?? "");

	function type(next) {
		const read = readTypedNumber(next, { whole });
		const passed = read.problem ? next : read.value;
		setTyped({ text: next, value: passed });
		onChange(passed);
	}

	return (
		<Input
			{...(whole ? { inputMode: "numeric" } : { keyboardType: "numbers-and-punctuation" })}
			{...input}
			value={text}
			problem={typeof value === "string" && readTypedNumber(value, { whole }).problem}
			onChange={type}
		/>
	);
}
