import { sectionsOf } from "@towing/core/forms/answers";
import { describeCondition } from "@towing/core/forms/conditions";
import { countsOfFields, marksOfField } from "@towing/core/forms/import/summary";
import { withMergeLabels } from "@towing/core/forms/mergeFields";
import { definitionOf } from "@towing/core/forms/templateChecks";
import { unusedTitle } from "@towing/core/forms/versions";
import { fieldsFor } from "@towing/core/inspections/checklist";
import { typesToCompare } from "@towing/core/inspections/coverage";
import { SEVERITY_LABELS } from "@towing/core/inspections/results";
import { useMemo, useState } from "react";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Dialog } from "../../../components/Dialog";
import { DriverView } from "../../../components/DriverView";
import { Inline, Stack } from "../../../components/Layout";
import { SEVERITY_PILLS } from "../../../components/records/statusLooks";
import { Section } from "../../../components/Row";
import { Text } from "../../../components/Text";
import { newId } from "../../../services/ids";
import { tell } from "../../../services/toasts";
import { useRecords, useSave } from "../../../store/hooks";
import { LivePreview } from "../builder/LivePreview";
import { MissingDetails } from "./MissingDetails";
import { TruckTypeSwitch } from "./TruckTypeSwitch";

export const CHECK_THE_LAW =
	"Starters are not legal advice. Check them against the law where you work.";

const withBlanks = text => withMergeLabels(text).replaceAll("{{", "[").replaceAll("}}", "]");

/** In full, since which defects ground a truck is what a manager must check against the law. */
const GradedDefects = ({ defects = [] }) =>
	Object.entries(SEVERITY_LABELS).map(([grade, name]) => {
		const labels = defects.filter(({ severity }) => severity === grade).map(({ label }) => label);
		return (
			labels.length > 0 && (
				<Text key={grade} kind="caption">
					<Text kind="caption" tone={SEVERITY_PILLS[grade].tone}>
						{name}:
					</Text>{" "}
					{labels.join("; ")}
				</Text>
			)
		);
	});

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
			<GradedDefects defects={field.defects} />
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

export function StarterPreview({ starter, onEdit, onClose }) {
	const save = useSave();
	const records = useRecords();
	const [trying, setTrying] = useState(false);
	const types = typesToCompare(starter);
	const [truckType, setTruckType] = useState(types[0]);
	const fields = truckType ? fieldsFor(starter, truckType) : starter.fields;
	const definition = useMemo(() => definitionOf(starter), [starter]);
	// One id, so that a second try after a failure makes no second copy.
	const [copy] = useState(() => ({
		...definition,
		id: newId(),
		title: unusedTitle(records, starter.title),
	}));

	async function publish() {
		await save("createTemplate", copy);
		await save("publishTemplate", { templateId: copy.id });
		onClose();
		tell(`“${copy.title}” is published.`);
	}

	if (trying) {
		return (
			<DriverView onClose={() => setTrying(false)}>
				<LivePreview definition={definition} firstTruckType={truckType} />
			</DriverView>
		);
	}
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
			{truckType && <TruckTypeSwitch types={types} value={truckType} onChange={setTruckType} />}
			<Text tone="quiet" role="status">
				{countsOfFields(fields)}
			</Text>
			<Outline fields={fields} />
		</Dialog>
	);
}
