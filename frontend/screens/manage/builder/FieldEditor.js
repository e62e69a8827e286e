import { withSettings, withType } from "@towing/core/forms/editing";
import { useRef } from "react";
import { Inline, Spread, Stack } from "../../../components/Layout";
import { Select } from "../../../components/Menu";
import { IconLine } from "../../../components/Row";
import { SPACE } from "../../../components/scales";
import { ConditionEditor } from "./ConditionEditor";
import { FieldActions } from "./FieldActions";
import { addField } from "./fieldCommands";
import { FieldSettings } from "./FieldSettings";
import { TypedInput } from "./TypedInput";
import { TYPE_OPTIONS } from "./typeLooks";

const LABELS = { section: "Section's name", wording: "Heading (optional)" };

/** The open field's settings, under its row. */
export function FieldEditor({ field, fields, kind, problem, session }) {
	const { key, type } = field;
	const set = (settings, typing) =>
		session.changeFields(all => withSettings(all, key, settings), {
			typing: typing && `${key} ${typing}`,
		});

	const formerly = useRef({});
	function retype(chosen) {
		formerly.current[type] = field;
		session.changeFields(all => withType(all, key, chosen, formerly.current[chosen]));
	}

	// A checklist is typed as a list: Enter starts the next item.
	function onEnter({ nativeEvent: { text } }) {
		if (type === "passfail" && text.trim()) addField(session, type, key);
	}

	return (
		<Stack role="group" aria-label="Field settings" style={{ padding: SPACE.l, paddingTop: 0 }}>
			<Inline wrap gap="s" style={{ alignItems: "flex-end" }}>
				<Spread least={220}>
					<TypedInput
						label={LABELS[type] ?? "Label"}
						autoFocus={!field.label && !field.text}
						value={field.label}
						onChange={label => set({ label }, "label")}
						session={session}
						onSubmitEditing={onEnter}
					/>
				</Spread>
				{type !== "section" && (
					<Select label="Type" options={TYPE_OPTIONS} value={type} onChange={retype} />
				)}
			</Inline>
			<FieldSettings {...{ field, kind, session, set }} />
			<ConditionEditor {...{ field, fields, set }} />
			{Boolean(problem) && (
				<IconLine icon="warning" tone="waiting" kind="strong">
					{problem}
				</IconLine>
			)}
			<FieldActions fieldKey={key} session={session} />
		</Stack>
	);
}
