import { mergeFieldMenu, withMergeLabels, withMergeNames } from "@towing/core/forms/mergeFields";
import { useRef, useState } from "react";
import { Input } from "../../../components/Input";
import { Inline, Stack } from "../../../components/Layout";
import { Chip, Menu } from "../../../components/Menu";
import { useTyped } from "./TypedInput";

/** Wording, with a menu that puts a merge field where the cursor is. */
export function WordingInput({ label, kind, lines, value = "", session, onChange }) {
	const [choosing, setChoosing] = useState(false);
	const selection = useRef(undefined);
	const input = useRef();
	const [caret, setCaret] = useState();
	const [shown, change] = useTyped(
		withMergeLabels(value),
		text => onChange(withMergeNames(text)),
		session,
	);

	function insert({ text }) {
		const { start, end } = selection.current ?? { start: shown.length, end: shown.length };
		const before = shown.slice(0, start).replace(/[\p{L}\p{N}.,:;}]$/u, "$& ") + text;
		selection.current = { start: before.length, end: before.length };
		change(before + shown.slice(end));
		setCaret(selection.current);
		// After the closing menu has handed the focus back to its button.
		setTimeout(() => input.current?.focus());
	}

	return (
		<Stack gap="s">
			<Input
				multiline
				rows={lines}
				label={label}
				value={shown}
				onChange={change}
				onBlur={session.catchUp}
				ref={input}
				selection={caret}
				onSelectionChange={({ nativeEvent }) => {
					selection.current = nativeEvent.selection;
					setCaret(undefined);
				}}
			/>
			<Inline>
				<Chip label="Insert a detail" icon="code-working" onPress={() => setChoosing(true)} />
			</Inline>
			{choosing && (
				<Menu
					title="Insert a detail"
					options={mergeFieldMenu(kind)}
					onChoose={insert}
					onClose={() => setChoosing(false)}
				/>
			)}
		</Stack>
	);
}
