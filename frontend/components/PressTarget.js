import { Pressable } from "react-native";

const DIM = { opacity: 0.65 };

/** The platform's half of a Touchable. It is dim while pressed or disabled. */
export const PressTarget = ({ style, ...rest }) => (
	<Pressable style={({ pressed }) => [style, (pressed || rest.disabled) && DIM]} {...rest} />
);
