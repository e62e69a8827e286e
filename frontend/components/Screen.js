import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLook } from "../context/Look";
import { Button, IconButton } from "./Button";
import { Inline, Spread, Stack } from "./Layout";
import { ProgressLine } from "./ProgressLine";
import { COLUMN_WIDTH, SPACE } from "./scales";
import { Text } from "./Text";

const COLUMN = {
	width: "100%",
	maxWidth: COLUMN_WIDTH,
	alignSelf: "center",
	paddingHorizontal: SPACE.l,
};

const WIDE_COLUMN = { ...COLUMN, maxWidth: 2 * COLUMN_WIDTH, paddingHorizontal: SPACE.xl };

function Header({ title, eyebrow, onBack, aside, progress, tools, column }) {
	const { colours } = useLook();
	const bar = {
		backgroundColor: colours.card,
		borderBottomWidth: 1,
		borderColor: colours.edge,
		paddingTop: useSafeAreaInsets().top,
	};
	return (
		<View style={bar}>
			<Stack style={[column, { paddingVertical: SPACE.m }]}>
				<Inline>
					{onBack && <IconButton label="Back" icon="chevron-back" onPress={onBack} />}
					<Inline wrap gap="s" style={{ flex: 1, rowGap: 0 }}>
						<Spread least={110}>
							{Boolean(eyebrow) && (
								<Text kind="label" numberOfLines={1} maxFontSizeMultiplier={1.4}>
									{eyebrow}
								</Text>
							)}
							<Text
								kind={onBack ? "title" : "display"}
								role="heading"
								aria-level={1}
								numberOfLines={2}
								maxFontSizeMultiplier={1.4}
							>
								{title}
							</Text>
						</Spread>
						{aside}
					</Inline>
				</Inline>
				{progress && <ProgressLine {...progress} />}
				{tools}
			</Stack>
		</View>
	);
}

/**
 * The frame of every screen: a header, a body, and one main button (`action`) pinned below.
 * A `fixed` body neither scrolls nor moves for the keyboard; one that `scrollsItself` holds a list.
 */
export function Screen({ action, fixed, scrollsItself, wide, scrollRef, children, ...header }) {
	const { colours } = useLook();
	const { bottom, left, right } = useSafeAreaInsets();
	const column = wide ? WIDE_COLUMN : COLUMN;
	const margin = scrollsItself ? 0 : SPACE.l;
	const body = [
		column,
		{ gap: SPACE.m, paddingTop: margin, paddingBottom: margin + (action ? 0 : bottom) },
	];
	const footer = {
		backgroundColor: colours.card,
		borderTopWidth: 1,
		borderColor: colours.edge,
		paddingBottom: bottom,
	};
	return (
		<KeyboardAvoidingView
			behavior="padding"
			enabled={!fixed}
			style={{ flex: 1, backgroundColor: colours.page, paddingLeft: left, paddingRight: right }}
		>
			<Header {...header} column={column} />
			{fixed || scrollsItself ? (
				<View style={[body, { flex: 1 }]}>{children}</View>
			) : (
				<ScrollView ref={scrollRef} tabIndex={0} keyboardShouldPersistTaps="handled">
					<View style={body}>{children}</View>
				</ScrollView>
			)}
			{action && (
				<View style={footer}>
					<View style={[COLUMN, { paddingVertical: SPACE.m }]}>
						<Button kind="main" {...action} />
					</View>
				</View>
			)}
		</KeyboardAvoidingView>
	);
}

/** A list and what is chosen from it, side by side on a desk. */
export function Panes({ children: [list, detail] }) {
	return (
		<View
			style={{ flex: 1, flexDirection: "row", gap: 1, backgroundColor: useLook().colours.edge }}
		>
			<View style={{ flex: 1 }}>{list}</View>
			{detail && <View style={{ flex: 1 }}>{detail}</View>}
		</View>
	);
}
