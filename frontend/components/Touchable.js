import { PressTarget } from "./PressTarget";
import { useWork } from "./useWork";

/** Everything that can be tapped. It shows the press, and stays dim until its work is done. */
export function Touchable({ onPress, role = "button", disabled, ...rest }) {
	const [press, busy] = useWork(onPress);
	return (
		<PressTarget
			role={role}
			aria-busy={busy}
			disabled={busy || disabled}
			onPress={press}
			{...rest}
		/>
	);
}
