import { Card } from "../Card";
import { Problem } from "../Input";
import { Inline, Spread } from "../Layout";
import { Text } from "../Text";

/** What every question has: its label, help and error, around its control. */
export function FieldCard({ field, problem, aside, alarming, children }) {
	const note = field.help ?? (!field.required && field.type !== "passfail" && "Optional");
	return (
		<Card role="group" aria-label={field.label} outline={(problem || alarming) && "bad"}>
			<Inline wrap gap="s">
				<Spread>
					<Text kind="heading">{field.label}</Text>
					{Boolean(note) && <Text kind="caption">{note}</Text>}
				</Spread>
				{aside}
			</Inline>
			{/* Above the control, where a scroll to a tall card lands. */}
			<Problem>{problem}</Problem>
			{children}
		</Card>
	);
}
