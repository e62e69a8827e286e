import { View } from "react-native";
import { useLook } from "../../context/Look";
import { Icon, tinted } from "../Icon";
import { Inline, Spread } from "../Layout";
import { RADIUS, SPACE, TARGET } from "../scales";
import { Text } from "../Text";
import { Touchable } from "../Touchable";

const STATES = {
	needed: { word: "Needed", icon: "alert-circle-outline", tone: "waiting" },
	later: { word: "Later", icon: "time-outline", tone: "quiet" },
	begun: { word: "In progress", icon: "create-outline", tone: "waiting" },
	locked: { word: "Locked", icon: "lock-closed", tone: "good" },
	issued: { word: "Issued", icon: "lock-closed", tone: "good" },
	void: { word: "Void", icon: "close-circle", tone: "bad" },
};

/** A form or an invoice under a job's step. It is grey until its step is reached. */
export function Paperwork({ title, detail, state, onPress }) {
	const { word, icon, tone } = STATES[state];
	const Box = onPress ? Touchable : View;
	const shape = {
		minHeight: TARGET.least,
		justifyContent: "center",
		marginLeft: SPACE.xl,
		padding: SPACE.m,
		borderRadius: RADIUS.tile,
	};
	return (
		<Box style={[shape, tinted(useLook().tones[tone])]} onPress={onPress}>
			<Inline wrap gap="s">
				<Spread>
					<Text kind={state === "later" ? "body" : "strong"}>{title}</Text>
					{detail && <Text>{detail}</Text>}
				</Spread>
				<Inline gap="xs">
					<Icon name={icon} tone={tone} size={16} />
					<Text kind="badge" tone={tone}>
						{word}
					</Text>
					{onPress && <Icon name="chevron-forward" tone={tone} size={16} />}
				</Inline>
			</Inline>
		</Box>
	);
}
