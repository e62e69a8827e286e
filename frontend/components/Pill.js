import { useLook } from "../context/Look";
import { Icon, tinted } from "./Icon";
import { Inline } from "./Layout";
import { RADIUS, SPACE } from "./scales";
import { Text } from "./Text";

/** A status: always an icon and a word, never colour alone. */
export function Pill({ label, icon, tone = "quiet", oneLine }) {
	const shape = {
		borderRadius: RADIUS.tile,
		paddingHorizontal: SPACE.s,
		paddingVertical: SPACE.xs,
		maxWidth: "100%",
	};
	return (
		<Inline gap="xs" style={[shape, tinted(useLook().tones[tone])]}>
			<Icon name={icon} tone={tone} size={14} />
			<Text kind="badge" tone={tone} numberOfLines={oneLine ? 1 : undefined}>
				{label}
			</Text>
		</Inline>
	);
}
