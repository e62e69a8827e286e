import { View } from "react-native";
import { useLook } from "../context/Look";
import { Button } from "./Button";
import { Card } from "./Card";
import { Tile } from "./Icon";
import { Stack } from "./Layout";
import { RADIUS, SPACE } from "./scales";
import { Text } from "./Text";

/** Nothing to show, or a failure, and what to do next. `action` is `{ label, onPress }`. */
export function EmptyState({ icon, tone, title, action, children }) {
	const frame = {
		alignItems: "center",
		padding: SPACE.xl,
		borderRadius: RADIUS.card,
		borderWidth: 1,
		borderStyle: "dashed",
		borderColor: useLook().tones.quiet.edge,
	};
	return (
		<Stack style={frame}>
			<Tile icon={icon} tone={tone} size={56} />
			<Text kind="heading" centred>
				{title}
			</Text>
			{Boolean(children) && (
				<Text tone="quiet" centred>
					{children}
				</Text>
			)}
			{action && <Button {...action} />}
		</Stack>
	);
}

export function LoadFailure({ error, retry }) {
	return (
		<EmptyState
			icon="cloud-offline-outline"
			tone="waiting"
			title="This could not be loaded"
			action={{ label: "Try again", onPress: retry }}
		>
			{error.message}
		</EmptyState>
	);
}

export function Skeleton() {
	const bar = {
		height: SPACE.l,
		borderRadius: SPACE.s,
		backgroundColor: useLook().tones.quiet.fill,
	};
	return (
		<Stack role="progressbar" aria-label="Loading">
			{["first", "second", "third"].map(key => (
				<Card key={key}>
					<View style={[bar, { width: "45%" }]} />
					<View style={[bar, { width: "85%" }]} />
					<View style={[bar, { width: "65%" }]} />
				</Card>
			))}
		</Stack>
	);
}
