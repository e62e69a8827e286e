import { definitionOf, draftShape, TEMPLATE_KIND_LABELS } from "@towing/core/forms/templateChecks";
import { useState } from "react";
import { useDispatch } from "react-redux";
import { Choices, optionsFrom } from "../../../components/Choices";
import { Dialog } from "../../../components/Dialog";
import { DriverView } from "../../../components/DriverView";
import { Input } from "../../../components/Input";
import { Menu } from "../../../components/Menu";
import { tell } from "../../../services/toasts";
import { publishForm } from "../../../store/formEdits";
import { exportForm } from "../../../store/formFiles";
import { useSave } from "../../../store/hooks";
import { HistoryDialog } from "../forms/HistoryDialog";
import { ImportDialog } from "../forms/ImportDialog";
import { PublishDialog } from "../forms/PublishDialog";
import { addField, addImported } from "./fieldCommands";
import { titleOfField } from "./FieldRow";
import { LivePreview } from "./LivePreview";
import { TruckTypeTicks } from "./TruckTypeTicks";
import { TYPE_OPTIONS, iconOfType } from "./typeLooks";

function Rename({ definition, published, session, onClose }) {
	const [{ title, kind }, setTyped] = useState(definition);
	const [problem, setProblem] = useState();
	function save() {
		const { data, error } = draftShape.title.safeParse(title);
		if (error) return setProblem(error.issues[0].message);
		session.change({ title: data, kind });
		onClose();
	}
	return (
		<Dialog title="Rename" confirm={{ label: "Save", onPress: save }} onClose={onClose}>
			<Input
				autoFocus
				label="Title"
				value={title}
				problem={problem}
				onChange={typed => setTyped({ title: typed, kind })}
				onSubmitEditing={save}
			/>
			{!published && (
				<Choices
					label="Kind of form"
					options={optionsFrom(TEMPLATE_KIND_LABELS)}
					value={kind}
					onChange={chosen => setTyped({ title, kind: chosen })}
				/>
			)}
		</Dialog>
	);
}

function Trucks({ definition, session, onClose }) {
	const [truckTypes, setTruckTypes] = useState(definition.truckTypes);
	function save() {
		session.change({ truckTypes });
		onClose();
	}
	return (
		<Dialog title="Which trucks?" confirm={{ label: "Save", onPress: save }} onClose={onClose}>
			<TruckTypeTicks
				label="Trucks that get this form"
				help="A truck with a form for its own type gets that, and not one for all trucks. To vary only the gear, choose trucks on a section."
				value={truckTypes}
				onChange={setTruckTypes}
			/>
		</Dialog>
	);
}

function Publish({ template, definition, published, session, onClose }) {
	const dispatch = useDispatch();
	async function onPublish() {
		const { version } = await dispatch(publishForm(template.id));
		tell(`Version ${version} is published.`);
	}
	return (
		<PublishDialog
			{...{ definition, published, onPublish, onClose }}
			templateId={template.id}
			onShowField={session.open}
		/>
	);
}

function History({ template, session, onClose }) {
	function restore(version) {
		session.change(definitionOf(version), { open: null });
		onClose();
		tell("Restored as your draft. Undo brings back what you had.");
	}
	return <HistoryDialog template={template} onRestore={restore} onClose={onClose} />;
}

function More({ template, definition, archived, show, onClose }) {
	const dispatch = useDispatch();
	const save = useSave();
	const archive = () => save("archiveTemplate", { templateId: template.id, archived: !archived });
	const options = [
		{ label: "Rename", icon: "pencil", run: () => show("rename") },
		{ label: "Find a field", icon: "search", run: () => show("find") },
		{ label: "History", icon: "time-outline", run: () => show("history") },
		{
			label: "Export as a file",
			icon: "download-outline",
			run: () => dispatch(exportForm(definition)),
		},
		archived
			? { label: "Bring back", icon: "arrow-undo-outline", run: archive }
			: {
					label: "Archive",
					detail: "Drivers no longer see it. Signed records stay.",
					icon: "archive-outline",
					run: archive,
				},
	];
	return (
		<Menu
			title={definition.title}
			options={options}
			onChoose={({ run }) => run()}
			onClose={onClose}
		/>
	);
}

const Find = ({ definition, session, onClose }) => (
	<Menu
		title="Find a field"
		options={definition.fields.map(field => ({
			key: field.key,
			label: titleOfField(field),
			icon: iconOfType(field.type),
		}))}
		onChoose={({ key }) => session.open(key)}
		onClose={onClose}
	/>
);

const Add = ({ session, onClose }) => (
	<Menu
		title="Add a field"
		options={TYPE_OPTIONS}
		onChoose={({ value }) => addField(session, value)}
		onClose={onClose}
	/>
);

const Paste = ({ session, onClose }) => (
	<ImportDialog
		confirmLabel="Add to this form"
		onImport={({ fields }) => addImported(session, fields)}
		onClose={onClose}
	/>
);

const TryIt = ({ definition, session, onClose }) => (
	<DriverView onClose={onClose}>
		<LivePreview definition={definition} openKey={session.openKey} />
	</DriverView>
);

/** Each is given `{ template, definition, published, archived, session, show, onClose }`. */
export const BUILDER_DIALOGS = {
	add: Add,
	paste: Paste,
	find: Find,
	rename: Rename,
	trucks: Trucks,
	publish: Publish,
	history: History,
	more: More,
	tryIt: TryIt,
};
