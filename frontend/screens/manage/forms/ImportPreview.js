import { nameOfField } from "@towing/core/forms/fieldTypes";
import { countsOfFields, marksOfField } from "@towing/core/forms/import/summary";
import { memo, useState } from "react";
import { ScrollView, useWindowDimensions } from "react-native";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Inline, Spread, Stack } from "../../../components/Layout";
import { Pill } from "../../../components/Pill";
import { IconLine } from "../../../components/Row";
import { SPACE } from "../../../components/scales";
import { Text } from "../../../components/Text";

// Drawing 1,500 rows at once would hold a phone for seconds.
const PAGE = 50;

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
				<Text kind="strong">{field.label || field.text}</Text>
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

/** The list scrolls by itself, so that the dialog's buttons stay in reach. */
export function ImportPreview({ title, fields, notes }) {
	const [shown, setShown] = useState(PAGE);
	const { height } = useWindowDimensions();
	const hidden = fields.length - shown;
	return (
		<>
			<Stack gap="none" role="status">
				{Boolean(title) && <Text kind="heading">{title}</Text>}
				<Text tone="quiet">{countsOfFields(fields)}</Text>
			</Stack>
			<Card flush>
				<ScrollView
					nestedScrollEnabled
					persistentScrollbar
					tabIndex={0}
					role="group"
					aria-label="What was read"
					style={{ maxHeight: height / 2 }}
					contentContainerStyle={{ padding: SPACE.m, gap: SPACE.m }}
				>
					<Notes notes={notes} />
					{fields.slice(0, shown).map((field, index) => (
						<FieldLine key={index} field={field} />
					))}
					{hidden > 0 && (
						<Button
							label={`Show more (${hidden.toLocaleString("en-US")} left)`}
							onPress={() => setShown(shown + 2 * PAGE)}
						/>
					)}
				</ScrollView>
			</Card>
		</>
	);
}
