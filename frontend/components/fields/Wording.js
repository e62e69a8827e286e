import { fillWording } from "@towing/core/forms/mergeFields";
import { View } from "react-native";
import { useLook } from "../../context/Look";
import { Card } from "../Card";
import { Inline } from "../Layout";
import { RADIUS, SPACE } from "../scales";
import { Text } from "../Text";

function RateTable({ rows }) {
	const { colours } = useLook();
	const table = {
		backgroundColor: colours.inset,
		borderRadius: RADIUS.tile,
		paddingHorizontal: SPACE.m,
	};
	const line = { borderColor: colours.edge, paddingVertical: SPACE.s };
	return (
		<View role="table" aria-label="Rates" style={table}>
			{rows.map(([description, price], index) => (
				<Inline top key={index} role="row" style={[line, index > 0 && { borderTopWidth: 1 }]}>
					<Text grow role="cell">
						{description}
					</Text>
					<Text kind="strong" role="cell">
						{price}
					</Text>
				</Inline>
			))}
		</View>
	);
}

/** A form's own words, with the job's details filled in. */
export const Wording = ({ text = "", facts }) =>
	fillWording(text, facts).map(({ rows, text: words }, index) =>
		rows ? <RateTable key={index} rows={rows} /> : <Text key={index}>{words}</Text>,
	);

export function WordingField({ field, facts }) {
	const title = field.type === "wording" && field.label;
	if (!title && !field.text) return null;
	return (
		<Card>
			{Boolean(title) && <Text kind="heading">{title}</Text>}
			<Wording text={field.text} facts={facts} />
			{Boolean(field.help) && <Text kind="caption">{field.help}</Text>}
		</Card>
	);
}
