import { useState } from "react";
import { Button } from "../../../components/Button";
import { Choices, optionsFrom } from "../../../components/Choices";
import { Dialog } from "../../../components/Dialog";
import { Input, Labelled } from "../../../components/Input";
import { Inline } from "../../../components/Layout";
import { Chip } from "../../../components/Menu";

const SEVERITIES = optionsFrom({ minor: "Minor: the truck may go", major: "Major: it may not" });

/** Adds items, one to a line, or changes the one at `index`. */
function ItemDialog({ noun, items, index, graded, check, onChange, onClose }) {
	const editing = items[index];
	const [typed, setTyped] = useState(editing?.label ?? "");
	const [severity, setSeverity] = useState(editing?.severity ?? "minor");
	const [problem, setProblem] = useState();

	function finish(changed, renamed) {
		onChange(changed, renamed);
		onClose();
	}

	function save() {
		const labels = typed.split("\n").flatMap(line => line.trim() || []);
		const made = labels.map(label => ({ label, ...(graded && { severity }) }));
		const changed = editing
			? items.flatMap(item => (item === editing ? made : item))
			: [...items, ...made];
		const found = labels.length === 0 ? `Name the ${noun}.` : check(changed);
		setProblem(found);
		if (!found) finish(changed, editing && [editing.label, labels[0]]);
	}

	const others = items.filter(item => item !== editing);
	const moveUp = () => finish([...others.slice(0, index - 1), editing, ...others.slice(index - 1)]);
	return (
		<Dialog
			title={editing ? `Change the ${noun}` : `Add ${noun}s`}
			confirm={{ label: editing ? "Save" : "Add", onPress: save }}
			onClose={onClose}
		>
			<Input
				autoFocus
				label={editing ? "Name" : "Names, one to a line"}
				multiline={!editing}
				value={typed}
				problem={problem}
				onChange={setTyped}
				onSubmitEditing={editing && save}
			/>
			{graded && (
				<Choices label="Severity" options={SEVERITIES} value={severity} onChange={setSeverity} />
			)}
			{editing && (
				<Inline wrap gap="s">
					{index > 0 && <Button grow label="Move earlier" icon="arrow-back" onPress={moveUp} />}
					<Button grow tone="bad" label="Remove" onPress={() => finish(others)} />
				</Inline>
			)}
		</Dialog>
	);
}

/**
 * A field's options, photo names or defects, as `{ label, severity? }` items. `check` gives a list's
 * problem. `onChange` is also given `[from, to]` when an item was renamed.
 */
export function NameList({ label, help, items, ...dialog }) {
	const [open, setOpen] = useState();
	return (
		<Labelled label={label} help={help}>
			<Inline wrap gap="s">
				{items.map(({ label: name, severity }, index) => (
					<Chip
						key={index}
						label={severity ? `${name} · ${severity}` : name}
						tone={{ major: "bad", minor: "waiting" }[severity] ?? "text"}
						onPress={() => setOpen({ index })}
					/>
				))}
				<Chip label={`Add ${dialog.noun}s`} icon="add" onPress={() => setOpen({})} />
			</Inline>
			{open && <ItemDialog {...dialog} {...open} items={items} onClose={() => setOpen()} />}
		</Labelled>
	);
}
