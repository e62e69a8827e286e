import { sectionsOf } from "@towing/core/forms/answers";
import { describeCondition } from "@towing/core/forms/conditions";
import { marksOfField } from "@towing/core/forms/import/summary";
import { withMergeLabels } from "@towing/core/forms/mergeFields";
import { definitionOf } from "@towing/core/forms/templateChecks";
import { unusedTitle } from "@towing/core/forms/versions";
import { useState } from "react";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Dialog } from "../../../components/Dialog";
import { DriverView } from "../../../components/DriverView";
import { Inline, Stack } from "../../../components/Layout";
import { Section } from "../../../components/Row";
import { Text } from "../../../components/Text";
import { Rehearsal } from "../../../navigation/Rehearsal";
import { newId } from "../../../services/ids";
import { tell } from "../../../services/toasts";
import { rehearseForm } from "../../../store/formRehearsal";
import { useRecords, useSave } from "../../../store/hooks";
import { MissingDetails } from "./MissingDetails";

export const CHECK_THE_LAW =
	"Starters are not legal advice. Check them against the law where you work.";

const withBlanks = text => withMergeLabels(text).replaceAll("{{", "[").replaceAll("}}", "]");

function OutlineLine({ field, fieldsByKey }) {
	const { label, text, critical, showIf } = field;
	const marks = [
		!text && marksOfField(field),
		critical && "Critical",
		showIf && `When ${describeCondition(showIf, fieldsByKey)}`,
	].filter(Boolean);
	return (
		<Stack gap="none">
			{text ? <Text>{withBlanks(text)}</Text> : <Text kind="strong">{label}</Text>}
			{marks.length > 0 && <Text kind="caption">{marks.join(" · ")}</Text>}
		</Stack>
	);
}

function Outline({ fields }) {
	const fieldsByKey = new Map(fields.map(field => [field.key, field]));
	return (
		<Card>
			{sectionsOf(fields).map(section => (
				<Section key={section.heading.key} label={section.heading.label}>
					{section.fields.map(field => (
						<OutlineLine key={field.key} field={field} fieldsByKey={fieldsByKey} />
					))}
				</Section>
			))}
		</Card>
	);
}

function Trial({ starter, onClose }) {
	const [run, setRun] = useState(0);
	return (
		<DriverView onClose={onClose}>
			<Rehearsal
				key={run}
				begin={rehearseForm(definitionOf(starter))}
				onRestart={() => setRun(run + 1)}
			/>
		</DriverView>
	);
}

export function StarterPreview({ starter, onEdit, onClose }) {
	const save = useSave();
	const records = useRecords();
	const [trying, setTrying] = useState(false);
	// One id, so that a second try after a failure makes no second copy.
	const [copy] = useState(() => ({
		...definitionOf(starter),
		id: newId(),
		title: unusedTitle(records, starter.title),
	}));

	async function publish() {
		await save("createTemplate", copy);
		await save("publishTemplate", { templateId: copy.id });
		onClose();
		tell(`“${copy.title}” is published.`);
	}

	if (trying) return <Trial starter={starter} onClose={() => setTrying(false)} />;
	return (
		<Dialog
			title={starter.title}
			message={copy.title !== starter.title && `You have this one. A copy will be “${copy.title}”.`}
			confirm={{ label: "Copy in and publish", onPress: publish }}
			onClose={onClose}
		>
			<MissingDetails form={starter} />
			<Text kind="caption">{CHECK_THE_LAW}</Text>
			<Inline wrap gap="s">
				<Button grow label="Try it" icon="play-outline" onPress={() => setTrying(true)} />
				<Button
					grow
					label="Copy and edit"
					onPress={() => save("createTemplate", copy).then(onEdit)}
				/>
			</Inline>
			<Outline fields={starter.fields} />
		</Dialog>
	);
}
