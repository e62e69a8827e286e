import { View } from "react-native";
import { Tile } from "../../../components/Icon";
import { Inline, Stack } from "../../../components/Layout";
import { IconLine } from "../../../components/Row";
import { SPACE } from "../../../components/scales";
import { Text } from "../../../components/Text";
import { useLook } from "../../../context/Look";

const MARK = 32;

/** One stop on a vertical line: a tile with an `icon` or a `number`, and what stands beside it. */
export function Stop({ icon, number, tone = "brand", isLast, children }) {
	const line = { flex: 1, width: 2, backgroundColor: useLook().tones.quiet.edge };
	return (
		<Inline style={{ alignItems: "stretch" }}>
			<View aria-hidden style={{ alignItems: "center" }}>
				<Tile icon={icon} tone={tone} size={MARK}>
					{number && (
						<Text kind="strong" tone={tone}>
							{number}
						</Text>
					)}
				</Tile>
				{!isLast && <View style={line} />}
			</View>
			<Stack grow gap="s" style={{ paddingBottom: isLast ? 0 : SPACE.m }}>
				{children}
			</Stack>
		</Inline>
	);
}

export const FormLine = ({ title }) => (
	<IconLine icon="document-text-outline" tone="brand">
		{title}
	</IconLine>
);

const GATES = {
	consent: {
		title: "Signed consent to tow",
		reason: "A vehicle may not be towed without it, so no workflow can skip it.",
	},
	invoice: {
		title: "Issued invoice",
		reason: "The customer is owed an itemized invoice, so no job is completed without one.",
	},
};

/** What no workflow can leave out, where it stands. */
export function Gate({ type, children }) {
	const { title, reason } = GATES[type];
	return (
		<Stop icon="lock-closed" tone="quiet">
			<Stack gap="xs" role="group" aria-label={title}>
				<Text kind="strong" tone="quiet">
					{title} · locked
				</Text>
				<Text kind="caption">{reason}</Text>
				{children}
			</Stack>
		</Stop>
	);
}
