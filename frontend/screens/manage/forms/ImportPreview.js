import { nameOfField } from "@towing/core/forms/fieldTypes";
import { countsOfFields, marksOfField } from "@towing/core/forms/import/summary";
import { withMergeLabels } from "@towing/core/forms/mergeFields";
import { memo, useState } from "react";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Divider, Inline, Spread, Stack } from "../../../components/Layout";
import { Pill } from "../../../components/Pill";
import { IconLine } from "../../../components/Row";
import { Text } from "../../../components/Text";

// Drawing 1,500 rows at once would hold a phone for seconds.
const PAGE = 30;

const FieldLine = memo(function FieldLine({ field }) {
	if (field.type === "section") {
		return (
			<Text kind="label" tone="brand" role="heading" aria-level={3}>
				{nameOfField(field)}
			</Text>
		);
	}
	return (
		<Inline wrap gap="s">
			<Spread>
				<Text kind="strong" numberOfLines={field.label ? undefined : 3}>
					{field.label || withMergeLabels(field.text ?? "") || nameOfField(field)}
				</Text>
				<Text kind="caption">{marksOfField(field)}</Text>
				{Boolean(field.help) && <Text kind="caption">{field.help}</Text>}
			</Spread>
			{field.critical && <Pill label="Critical" icon="warning" tone="bad" />}
		</Inline>
	);
});

function Notes({ notes }) {
	if (notes.length === 0) return null;
	return (
		<Card tone="waiting">
			{notes.map((note, index) => (
				<IconLine key={index} icon="alert-circle" tone="waiting">
					{note}
				</IconLine>
			))}
		</Card>
	);
}

export function ImportPreview({ title, fields, notes }) {
	const [shown, setShown] = useState(PAGE);
	const hidden = fields.length - shown;
	return (
		<>
			<Stack gap="none" role="status">
				{Boolean(title) && <Text kind="heading">{title}</Text>}
				<Text tone="quiet">{countsOfFields(fields)}</Text>
			</Stack>
			<Notes notes={notes} />
			<Divider />
			{fields.slice(0, shown).map(field => (
				<FieldLine key={field.key} field={field} />
			))}
			{hidden > 0 && (
				<Button
					label={`Show more (${hidden.toLocaleString("en-US")} left)`}
					onPress={() => setShown(shown + 3 * PAGE)}
				/>
			)}
		</>
	);
}
