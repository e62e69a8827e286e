import { ToastPosition, Toasts } from "@backpackapp-io/react-native-toast";
import { useLook } from "../context/Look";
import { TYPE } from "./fonts";
import { RADIUS, SPACE, TARGET } from "./scales";

export function ToastHost() {
	const { scheme, colours, tones } = useLook();
	// A white bar would dazzle at night.
	const [ground, ink] =
		scheme === "dark" ? [colours.inset, colours.text] : [tones.text.solid, tones.text.onSolid];
	return (
		<Toasts
			// The library would otherwise show nothing in any browser, or with a screen reader on.
			preventScreenReaderFromHiding
			// Just above the main button, where the eye is after a tap and no question begins.
			defaultPosition={ToastPosition.BOTTOM}
			extraInsets={{ bottom: TARGET.main + SPACE.l }}
			defaultStyle={{
				pressable: {
					// A tap goes through to whatever the message covers.
					pointerEvents: "none",
					backgroundColor: ground,
					borderWidth: 1,
					borderColor: colours.quiet,
					borderRadius: RADIUS.button,
				},
				view: { padding: SPACE.m },
				indicator: { display: "none" },
				text: { ...TYPE.strong, color: ink },
			}}
		/>
	);
}
