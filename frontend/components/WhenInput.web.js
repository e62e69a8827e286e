import { useLook } from "../context/Look";
import { Labelled, useInputBox } from "./Input";

export function WhenInput({ mode, label, bare, problem, value, onChange }) {
	const box = {
		...useInputBox(problem),
		borderStyle: "solid",
		boxSizing: "border-box",
		width: "100%",
	};
	return (
		<Labelled label={!bare && label} problem={!bare && problem}>
			<input
				type={mode}
				aria-label={label}
				max={mode === "date" ? "9999-12-31" : undefined}
				value={value ?? ""}
				onChange={event => onChange(event.target.value)}
				style={{ ...box, colorScheme: useLook().scheme }}
			/>
		</Labelled>
	);
}
