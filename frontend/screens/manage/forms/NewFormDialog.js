import { TEMPLATE_KIND_LABELS } from "@towing/core/forms/templateChecks";
import { useState } from "react";
import { Choices, optionsFrom } from "../../../components/Choices";
import { Dialog } from "../../../components/Dialog";
import { Input, Labelled, Problem } from "../../../components/Input";
import { Row, RowGroup } from "../../../components/Row";
import { useWork } from "../../../components/useWork";
import { useSave } from "../../../store/hooks";
import { ImportDialog } from "./ImportDialog";
import { KIND_LOOKS } from "./kindLooks";

function NameDialog({ start, onCreate, onClose }) {
	const [form, setForm] = useState(start);
	const [problems, setProblems] = useState({});
	const [create] = useWork(() =>
		onCreate(form).catch(({ details, message }) => {
			const { title, kind } = details?.fields ?? {};
			setProblems(title || kind ? { title, kind } : { whole: message });
		}),
	);
	const change = part => value => {
		setForm({ ...form, [part]: value });
		setProblems({ ...problems, [part]: undefined });
	};
	return (
		<Dialog
			title="Name the form"
			confirm={{ label: "Create form", onPress: create }}
			closeLabel={start.fields.length > 0 ? "Discard the import" : "Back"}
			onClose={onClose}
		>
			<Input
				label="Title"
				autoFocus
				value={form.title}
				problem={problems.title}
				onChange={change("title")}
				onSubmitEditing={process.env.EXPO_OS === "web" ? create : undefined}
			/>
			<Labelled label="Kind of form" help={KIND_LOOKS[form.kind]?.purpose} problem={problems.kind}>
				<Choices
					label="Kind of form"
					options={optionsFrom(TEMPLATE_KIND_LABELS)}
					value={form.kind}
					onChange={change("kind")}
				/>
			</Labelled>
			<Problem>{problems.whole}</Problem>
		</Dialog>
	);
}

/** Makes a draft, blank or imported, and gives it to `onCreated`. */
export function NewFormDialog({ onCreated, onClose }) {
	const save = useSave();
	const [importing, setImporting] = useState(false);
	const [unnamed, setUnnamed] = useState();
	const create = form => save("createTemplate", form).then(onCreated);

	if (unnamed) {
		return <NameDialog start={unnamed} onCreate={create} onClose={() => setUnnamed(undefined)} />;
	}
	if (importing) {
		return (
			<ImportDialog
				confirmLabel="Make it a form"
				onImport={form => (form.title && form.kind ? create(form) : setUnnamed(form))}
				onClose={() => setImporting(false)}
			/>
		);
	}
	return (
		<Dialog title="New form" onClose={onClose}>
			<RowGroup>
				<Row
					icon="document-outline"
					title="Blank form"
					detail="Add the fields yourself"
					onPress={() => setUnnamed({ fields: [] })}
				/>
				<Row
					icon="clipboard-outline"
					title="From a checklist or file"
					detail="Paste a list, or choose a spreadsheet or an exported form"
					onPress={() => setImporting(true)}
				/>
			</RowGroup>
		</Dialog>
	);
}
