import { Pressable } from "react-native";
import { useWork } from "./useWork";

// The browser build of Pressable takes the space bar only on a button.
const onSpaceBar = press => event => {
	if (event.key !== " ") return;
	event.preventDefault();
	press();
};

/** Everything that can be tapped. It shows the press, and stays dim until its work is done. */
export function Touchable({ onPress, style, role = "button", disabled, children, ...rest }) {
	const [press, busy] = useWork(onPress);
	return (
		<Pressable
			role={role}
			aria-busy={busy}
			disabled={busy || disabled}
			onPress={press}
			onKeyDown={role === "button" ? undefined : onSpaceBar(press)}
			style={({ pressed }) => [style, (pressed || busy || disabled) && { opacity: 0.65 }]}
			{...rest}
		>
			{children}
		</Pressable>
	);
}
