import { CODE_DIGITS } from "@towing/core/company/signIn";
import { OtpInput } from "react-native-otp-entry";
import { useLook } from "../context/Look";
import { TYPE } from "./fonts";
import { Labelled } from "./Input";
import { RADIUS, SPACE, TARGET } from "./scales";

export function CodeInput({ label, problem, onChange, onFilled, ref }) {
	const { colours, tones } = useLook();
	const box = {
		flex: 1,
		height: TARGET.main,
		borderRadius: RADIUS.tile,
		borderColor: problem ? colours.bad : colours.quiet,
		backgroundColor: colours.card,
	};
	return (
		<Labelled label={label} problem={problem}>
			<OtpInput
				ref={ref}
				type="numeric"
				numberOfDigits={CODE_DIGITS}
				focusColor={tones.brand.ink}
				onTextChange={onChange}
				onFilled={onFilled}
				textInputProps={{ "aria-label": label, autoComplete: "one-time-code" }}
				theme={{
					containerStyle: { gap: SPACE.s },
					pinCodeContainerStyle: box,
					pinCodeTextStyle: { ...TYPE.title, color: colours.text },
				}}
			/>
		</Labelled>
	);
}
