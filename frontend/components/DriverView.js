import { Modal, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsDesk, useLook } from "../context/Look";
import { Button } from "./Button";
import { Inline, Stack } from "./Layout";
import { RADIUS, SPACE } from "./scales";
import { Text } from "./Text";
import { ToastHost } from "./ToastHost";

const PHONE = { width: 372, height: 800 };

/** The outline of a phone, around screens that are shown on a desk. */
export function PhoneFrame({ children }) {
	const { colours } = useLook();
	const frame = {
		flex: 1,
		width: PHONE.width,
		maxHeight: PHONE.height,
		borderWidth: 6,
		borderColor: colours.text,
		borderRadius: RADIUS.card + SPACE.m,
		overflow: "hidden",
	};
	return (
		<View role="region" aria-label="What the driver sees" style={frame}>
			{children}
		</View>
	);
}

/** A driver's screens over the whole window, under a bar that says they are pretend. */
export function DriverView({ onClose, children }) {
	const { colours } = useLook();
	const { top, bottom } = useSafeAreaInsets();
	const page = { flex: 1, paddingTop: top, paddingBottom: bottom, backgroundColor: colours.page };
	return (
		<Modal statusBarTranslucent aria-label="Try it" onRequestClose={onClose}>
			<View style={page}>
				<Inline style={{ paddingHorizontal: SPACE.l, paddingVertical: SPACE.xs }}>
					<Text grow kind="label">
						What the driver sees · nothing is saved
					</Text>
					<Button label="Close" onPress={onClose} />
				</Inline>
				{useIsDesk() ? (
					<Stack grow style={{ alignItems: "center", paddingBottom: SPACE.l }}>
						<PhoneFrame>{children}</PhoneFrame>
					</Stack>
				) : (
					<Stack grow>{children}</Stack>
				)}
			</View>
			<ToastHost />
		</Modal>
	);
}
