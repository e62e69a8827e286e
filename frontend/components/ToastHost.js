import { Toasts } from "@backpackapp-io/react-native-toast";
import { useLook } from "../context/Look";
import { TYPE } from "./fonts";
import { RADIUS, SPACE } from "./scales";

export function ToastHost() {
	const { solid, onSolid } = useLook().tones.text;
	return (
		<Toasts
			// The library would otherwise show nothing in any browser, or with a screen reader on.
			preventScreenReaderFromHiding
			globalLimit={2}
			// Below the header, so that Back is never covered.
			extraInsets={{ top: 64 }}
			defaultStyle={{
				pressable: { backgroundColor: solid, borderRadius: RADIUS.button },
				view: { padding: SPACE.m },
				text: { ...TYPE.strong, color: onSolid },
			}}
		/>
	);
}
