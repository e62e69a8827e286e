import { Text as NativeText } from "react-native";
import { useLook } from "../context/Look";
import { TYPE } from "./fonts";

const QUIET_KINDS = ["caption", "label"];

/** `kind` is a step on the type scale and `tone` a meaning. `colour` is for the kit alone. */
export function Text({ kind = "body", tone, colour, centred, grow, style, ...rest }) {
	const { tones } = useLook();
	const color = colour ?? tones[tone ?? (QUIET_KINDS.includes(kind) ? "quiet" : "text")].ink;
	const layout = {
		flexShrink: 1,
		// Lets a browser break a long word, such as a pasted link, as a phone does.
		minWidth: 0,
		...(centred && { textAlign: "center" }),
		...(grow && { flex: 1 }),
	};
	return <NativeText style={[TYPE[kind], { color }, layout, style]} {...rest} />;
}
