import { FIELD_TYPES, nameOfField, takesAnswer } from "@towing/core/forms/fieldTypes";
import { lookUp } from "@towing/core/records/collections";
import { useLook } from "../../context/Look";
import { Inline, Stack } from "../Layout";
import { InkPreview } from "../Paper";
import { SPACE } from "../scales";
import { Text } from "../Text";
import { DamageSummary } from "./damage/DamageSummary";
import { PhotoTiles } from "./Photos";
import { Wording } from "./Wording";

function shownOf(field, { answers, problems }) {
	const { shown, blankText = "Not answered" } = FIELD_TYPES[field.type];
	const problem = lookUp(problems, field.key);
	if (problem) return { text: problem, tone: "bad" };
	const answer = lookUp(answers, field.key);
	return answer === undefined ? { text: blankText, tone: "quiet" } : shown(answer, field);
}

function Answer({ field, reading, facts }) {
	const { text, tone, notes = [], photos = [], marks, signature } = shownOf(field, reading);
	return (
		<>
			<Inline top wrap style={{ justifyContent: "space-between", rowGap: 0 }}>
				<Text>{nameOfField(field)}</Text>
				{Boolean(text) && (
					<Text kind="strong" tone={tone}>
						{text}
					</Text>
				)}
			</Inline>
			{notes.map((note, index) => (
				<Text key={index} kind="strong">
					{note}
				</Text>
			))}
			<PhotoTiles photos={photos} />
			{marks && <DamageSummary marks={marks} facts={facts} />}
			{signature && <InkPreview signature={signature} />}
			{signature && <Text kind="strong">{signature.signerName}</Text>}
		</>
	);
}

/** A field and its answer, to read and not to change. `reading` is from `readDraft`. */
export function ShownField({ field, reading, facts }) {
	const row = { borderTopWidth: 1, borderColor: useLook().colours.edge, paddingTop: SPACE.m };
	const title = field.type === "wording" && field.label;
	return (
		<Stack gap="s" style={row}>
			{Boolean(title) && <Text kind="strong">{title}</Text>}
			{takesAnswer(field) ? (
				<Answer {...{ field, reading, facts }} />
			) : (
				<Wording text={field.text} facts={facts} />
			)}
		</Stack>
	);
}
