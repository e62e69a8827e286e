import { nearestGaps, spanOf, withMoved, without } from "@towing/core/forms/editing";
import { nameOfField } from "@towing/core/forms/fieldTypes";
import { countOf } from "@towing/core/values/words";
import { memo, useState } from "react";
import { IconButton } from "../../../components/Button";
import { Inline } from "../../../components/Layout";
import { Chip, Menu } from "../../../components/Menu";
import { addField, duplicate } from "./fieldCommands";
import { TYPE_OPTIONS } from "./typeLooks";

/** The top of the form, and the end of each section. */
const placesIn = (fields, movingKey) => [
	{ label: "The top", gap: 0 },
	...fields
		.filter(({ type, key }) => type === "section" && key !== movingKey)
		.map(section => ({
			label: `The end of ${nameOfField(section)}`,
			gap: spanOf(fields, section.key)[1],
		})),
	{ label: "The bottom", gap: fields.length },
];

function deletionsOf(fields, key) {
	const [start, end] = spanOf(fields, key);
	const held = countOf(end - start - 1, "field");
	return [
		{ label: `The section and its ${held}`, icon: "trash-outline", span: [start, end] },
		{
			label: "Only its heading",
			detail: "Its fields join the section above",
			icon: "remove",
			span: [start, start + 1],
		},
	];
}

/** Everything that dragging does, and more, as buttons. */
export const FieldActions = memo(function FieldActions({ fieldKey: key, session }) {
	const [menu, setMenu] = useState();
	const moveTo = gap =>
		gap !== undefined && session.changeFields(fields => withMoved(fields, key, gap));
	const step = way => () => void moveTo(nearestGaps(session.fields(), key)[way]);
	const remove = ({ span }) =>
		session.changeFields(fields => without(fields, span), { open: null });

	function askOrRemove() {
		const span = spanOf(session.fields(), key);
		if (span[1] - span[0] === 1) return remove({ span });
		setMenu({
			title: "Delete what?",
			options: deletionsOf(session.fields(), key),
			onChoose: remove,
		});
	}

	const askWhere = () =>
		setMenu({
			title: "Move to",
			options: placesIn(session.fields(), key),
			onChoose: ({ gap }) => void moveTo(gap),
		});
	const askType = () =>
		setMenu({
			title: "Add a field",
			options: TYPE_OPTIONS,
			onChoose: ({ value }) => addField(session, value, key),
		});

	return (
		<Inline wrap gap="s">
			<IconButton label="Move up" icon="arrow-up" onPress={step("up")} />
			<IconButton label="Move down" icon="arrow-down" onPress={step("down")} />
			<Chip label="Move to" tone="text" onPress={askWhere} />
			<Chip label="Duplicate" tone="text" onPress={() => duplicate(session, key)} />
			<Chip label="Add below" tone="text" onPress={askType} />
			<IconButton label="Delete" icon="trash-outline" tone="bad" onPress={askOrRemove} />
			{menu && <Menu {...menu} onClose={() => setMenu()} />}
		</Inline>
	);
});
