import { Children, Fragment } from "react";
import { View } from "react-native";
import { Card } from "./Card";
import { Icon, Tile } from "./Icon";
import { Divider, Inline, Spread, Stack } from "./Layout";
import { SPACE, TARGET } from "./scales";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const ROW = {
	flexDirection: "row",
	alignItems: "center",
	gap: SPACE.m,
	padding: SPACE.m,
	minHeight: TARGET.main,
};

export function Row({ icon, tone, title, detail, aside, onPress }) {
	const Box = onPress ? Touchable : View;
	return (
		<Box style={ROW} onPress={onPress}>
			{icon && <Tile icon={icon} tone={tone} size={40} />}
			<Inline wrap gap="s" style={{ flex: 1 }}>
				<Spread>
					<Text kind="strong">{title}</Text>
					{Boolean(detail) && <Text kind="caption">{detail}</Text>}
				</Spread>
				{aside}
			</Inline>
			{onPress && <Icon name="chevron-forward" size={18} />}
		</Box>
	);
}

/** Anything under an upper-case label. */
export function Section({ label, children }) {
	return (
		<Stack gap="s">
			{Boolean(label) && (
				<Text kind="label" role="heading" aria-level={2} style={{ marginTop: SPACE.s }}>
					{label}
				</Text>
			)}
			<Stack>{children}</Stack>
		</Stack>
	);
}

export function RowGroup({ label, children }) {
	const rows = Children.toArray(children);
	if (rows.length === 0) return null;
	return (
		<Section label={label}>
			<Card flush>
				{rows.map((row, index) => (
					<Fragment key={row.key}>
						{index > 0 && <Divider />}
						{row}
					</Fragment>
				))}
			</Card>
		</Section>
	);
}

/** A small icon beside a line of text. */
export function IconLine({ icon, tone, kind, children }) {
	return (
		<Inline top gap="s">
			<View style={{ paddingTop: 2 }}>
				<Icon name={icon} tone={tone} size={18} />
			</View>
			<Text grow kind={kind}>
				{children}
			</Text>
		</Inline>
	);
}
