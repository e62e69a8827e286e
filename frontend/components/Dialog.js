import { useState } from "react";
import { KeyboardAvoidingView, Modal, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsDesk, useLook } from "../context/Look";
import { Button } from "./Button";
import { Input } from "./Input";
import { Inline } from "./Layout";
import { RADIUS, SPACE } from "./scales";
import { Text } from "./Text";
import { ToastHost } from "./ToastHost";

/** Shown for as long as it is rendered. On a phone it sits at the bottom, near the thumb. */
export function Dialog({ title, message, confirm, closeLabel = "Back", onClose, children }) {
	const { colours } = useLook();
	const { top, bottom } = useSafeAreaInsets();
	const scrim = {
		flex: 1,
		justifyContent: useIsDesk() ? "center" : "flex-end",
		backgroundColor: colours.scrim,
		paddingHorizontal: SPACE.s,
	};
	const sheet = {
		flexShrink: 1,
		overflow: "hidden",
		alignSelf: "center",
		width: "100%",
		maxWidth: 480,
		marginTop: top + SPACE.s,
		marginBottom: bottom + SPACE.s,
		borderRadius: RADIUS.card,
		borderWidth: 1,
		borderColor: colours.edge,
		backgroundColor: colours.card,
	};
	// Pinned, so that the way out of a long dialog is always in view.
	const buttons = {
		padding: SPACE.m,
		alignItems: "stretch",
		borderTopWidth: 1,
		borderColor: colours.edge,
	};
	return (
		<Modal
			transparent
			statusBarTranslucent
			supportedOrientations={["portrait", "landscape"]}
			aria-label={title}
			onRequestClose={onClose}
		>
			<KeyboardAvoidingView behavior="padding" style={scrim}>
				<View style={sheet}>
					<ScrollView
						tabIndex={0}
						style={{ flexGrow: 0 }}
						contentContainerStyle={{ padding: SPACE.l, gap: SPACE.m }}
						keyboardShouldPersistTaps="handled"
					>
						<Text kind="title" role="heading" aria-level={2}>
							{title}
						</Text>
						{Boolean(message) && <Text>{message}</Text>}
						{children}
					</ScrollView>
					<Inline wrap gap="s" style={buttons}>
						<Button grow={!confirm} label={closeLabel} onPress={onClose} />
						{confirm && <Button grow kind="main" {...confirm} />}
					</Inline>
				</View>
			</KeyboardAvoidingView>
			{/* A modal covers the app's own host. */}
			<ToastHost />
		</Modal>
	);
}

/** Asks why, for something that cannot be undone. */
export function ReasonDialog({ label, onConfirm, onClose, ...rest }) {
	const [reason, setReason] = useState("");
	const [problem, setProblem] = useState();
	const onPress = () => onConfirm(reason).then(onClose, error => setProblem(error.message));
	return (
		<Dialog confirm={{ label, tone: "bad", onPress }} onClose={onClose} {...rest}>
			<Input label="Reason" value={reason} onChange={setReason} problem={problem} autoFocus />
		</Dialog>
	);
}
