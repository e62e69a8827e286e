import { withSettings, withType } from "@towing/core/forms/editing";
import { memo, useCallback } from "react";
import { Input } from "../../../components/Input";
import { Inline, Spread, Stack } from "../../../components/Layout";
import { Select } from "../../../components/Menu";
import { IconLine } from "../../../components/Row";
import { SPACE } from "../../../components/scales";
import { ConditionEditor } from "./ConditionEditor";
import { FieldActions } from "./FieldActions";
import { addField } from "./fieldCommands";
import { FieldSettings } from "./FieldSettings";
import { TYPE_OPTIONS } from "./typeLooks";

const LABELS = { section: "Section's name", wording: "Heading (optional)" };

// Everything but the label, so that typing one redraws one input.
const Rest = memo(
	function Rest({ field, kind, session, set }) {
		const noun = field.type === "section" ? "section" : "field";
		return (
			<>
				<FieldSettings {...{ field, kind, session, set }} />
				<ConditionEditor fieldKey={field.key} showIf={field.showIf} {...{ noun, session, set }} />
			</>
		);
	},
	(before, after) =>
		before.kind === after.kind &&
		before.position === after.position &&
		Object.keys({ ...before.field, ...after.field }).every(
			name => name === "label" || before.field[name] === after.field[name],
		),
);

/** The open field's settings, under its row. */
export function FieldEditor({ field, position, kind, problem, session }) {
	const { key, type } = field;
	const isSection = type === "section";
	const set = useCallback(
		(settings, typing) =>
			session.changeFields(fields => withSettings(fields, key, settings), {
				typing: typing && `${key} ${typing}`,
			}),
		[session, key],
	);
	return (
		<Stack role="group" aria-label="Field settings" style={{ padding: SPACE.l, paddingTop: 0 }}>
			<Inline wrap gap="s" style={{ alignItems: "flex-end" }}>
				<Spread least={220}>
					<Input
						label={LABELS[type] ?? "Label"}
						autoFocus={!field.label && !field.text}
						value={field.label}
						onChange={label => set({ label }, "label")}
						// A checklist is typed as a list: Enter starts the next item.
						onSubmitEditing={() =>
							type === "passfail" && field.label && addField(session, type, key)
						}
					/>
				</Spread>
				{!isSection && (
					<Select
						label="Type"
						options={TYPE_OPTIONS}
						value={type}
						onChange={chosen => session.changeFields(fields => withType(fields, key, chosen))}
					/>
				)}
			</Inline>
			<Rest {...{ field, position, kind, session, set }} />
			{Boolean(problem) && (
				<IconLine icon="warning" tone="waiting" kind="strong">
					{problem}
				</IconLine>
			)}
			<FieldActions fieldKey={key} session={session} />
		</Stack>
	);
}
