import { Button } from "./Button";
import { Card } from "./Card";
import { Stack } from "./Layout";
import { IconLine } from "./Row";
import { Text } from "./Text";

const ICONS = {
	brand: "information-circle",
	good: "checkmark-circle",
	waiting: "alert-circle",
	bad: "warning",
};

/** Something that stays on screen until it is dealt with. `action` is `{ label, onPress }`. */
export function Notice({ tone = "waiting", title, action, children }) {
	return (
		<Card tone={tone} role="status">
			<Stack gap="xs">
				<IconLine icon={ICONS[tone]} tone={tone} kind="strong">
					{title}
				</IconLine>
				{Boolean(children) && <Text>{children}</Text>}
			</Stack>
			{action && <Button {...action} />}
		</Card>
	);
}
