import { View } from "react-native";
import { useLook } from "../context/Look";
import { SPACE } from "./scales";

export function Stack({ gap = "m", grow, style, ...rest }) {
	return (
		<View style={[{ gap: SPACE[gap] ?? 0 }, grow && { flex: 1, minWidth: 0 }, style]} {...rest} />
	);
}

export function Inline({ gap = "m", wrap, top, style, ...rest }) {
	const row = { flexDirection: "row", alignItems: top ? "flex-start" : "center", gap: SPACE[gap] };
	return <View style={[row, wrap && { flexWrap: "wrap" }, style]} {...rest} />;
}

/** Takes the spare width of a wrapping Inline, and drops to its own line below `least` points. */
export function Spread({ least = 120, style, ...rest }) {
	return (
		<Stack gap="none" style={[{ flexGrow: 1, flexShrink: 1, flexBasis: least }, style]} {...rest} />
	);
}

export function Divider() {
	return <View style={{ height: 1, backgroundColor: useLook().colours.edge }} />;
}
