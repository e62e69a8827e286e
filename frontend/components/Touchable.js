import { useRef, useState } from "react";
import { Pressable } from "react-native";
import { warn } from "../services/toasts";

/**
 * Everything that can be tapped. It shows the press, ignores a second tap while the first is
 * still working, and tells the user if that work fails.
 */
export function Touchable({ onPress, style, role = "button", children, ...rest }) {
	const working = useRef(false);
	const [busy, setBusy] = useState(false);

	async function press() {
		if (working.current) return;
		try {
			const work = onPress();
			if (!work?.then) return;
			working.current = true;
			setBusy(true);
			await work;
		} catch (error) {
			warn(error.message);
		} finally {
			working.current = false;
			setBusy(false);
		}
	}

	return (
		<Pressable
			role={role}
			aria-busy={busy}
			disabled={busy}
			onPress={press}
			style={({ pressed }) => [style, (pressed || busy) && { opacity: 0.65 }]}
			{...rest}
		>
			{children}
		</Pressable>
	);
}
