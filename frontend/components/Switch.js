import { View } from "react-native";
import { useLook } from "../context/Look";
import { Stack } from "./Layout";
import { SPACE, TARGET } from "./scales";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const ROW = { flexDirection: "row", alignItems: "center", gap: SPACE.m, minHeight: TARGET.least };
const KNOB = 20;

/** A setting that is on or off. Its words are part of the target. */
export function Switch({ label, help, value = false, onChange, style }) {
	const { tones } = useLook();
	const { solid, onSolid } = tones[value ? "brand" : "quiet"];
	const track = {
		width: 2 * KNOB + 4,
		padding: 3,
		borderRadius: KNOB,
		backgroundColor: solid,
		alignItems: value ? "flex-end" : "flex-start",
	};
	return (
		<Touchable
			role="switch"
			aria-checked={value}
			style={[ROW, style]}
			onPress={() => onChange(!value)}
		>
			<View style={track}>
				<View style={{ width: KNOB, height: KNOB, borderRadius: KNOB, backgroundColor: onSolid }} />
			</View>
			<Stack gap="none" style={{ flexShrink: 1 }}>
				<Text kind={help ? "strong" : "body"}>{label}</Text>
				{Boolean(help) && <Text kind="caption">{help}</Text>}
			</Stack>
		</Touchable>
	);
}
