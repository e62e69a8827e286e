import { ToastPosition, Toasts } from "@backpackapp-io/react-native-toast";
import { useLook } from "../context/Look";
import { TYPE } from "./fonts";
import { RADIUS, SPACE, TARGET } from "./scales";

export function ToastHost() {
	const { solid, onSolid } = useLook().tones.text;
	return (
		<Toasts
			// The library would otherwise show nothing in any browser, or with a screen reader on.
			preventScreenReaderFromHiding
			globalLimit={2}
			// Just above the main button, where the eye is after a tap and no question begins.
			defaultPosition={ToastPosition.BOTTOM}
			extraInsets={{ bottom: TARGET.main + SPACE.l }}
			defaultStyle={{
				pressable: { backgroundColor: solid, borderRadius: RADIUS.button },
				view: { padding: SPACE.m },
				indicator: { display: "none" },
				text: { ...TYPE.strong, color: onSolid },
			}}
		/>
	);
}
