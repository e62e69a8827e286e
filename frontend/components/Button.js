import { useLook } from "../context/Look";
import { Icon, Tile } from "./Icon";
import { RADIUS, SPACE, TARGET } from "./scales";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** `kind` is "main" (one a screen), "solid", "plain" or "link". */
export function Button({ label, icon, kind = "plain", tone, grow, ...rest }) {
	const { colours, tones } = useLook();
	const { solid, onSolid, ink } = tones[tone ?? (kind === "plain" ? "text" : "brand")];
	const filled = kind === "main" || kind === "solid";
	const colour = filled ? onSolid : ink;
	const style = [
		{
			minHeight: kind === "main" ? TARGET.main : TARGET.least,
			minWidth: TARGET.least,
			flexDirection: "row",
			alignItems: "center",
			justifyContent: "center",
			gap: SPACE.s,
			borderRadius: RADIUS.button,
			paddingHorizontal: kind === "link" ? 0 : SPACE.l,
			paddingVertical: SPACE.xs,
			maxWidth: "100%",
		},
		filled && { backgroundColor: solid },
		kind === "plain" && {
			backgroundColor: colours.card,
			borderColor: tones.quiet.edge,
			borderWidth: 1,
		},
		grow && { flexGrow: 1 },
	];
	return (
		<Touchable style={style} {...rest}>
			{icon && <Icon name={icon} colour={colour} />}
			<Text kind={kind === "main" ? "heading" : "strong"} colour={colour} centred>
				{label}
			</Text>
		</Touchable>
	);
}

export function IconButton({ label, icon, tone = "quiet", ...rest }) {
	return (
		<Touchable aria-label={label} {...rest}>
			<Tile icon={icon} tone={tone} size={TARGET.least} />
		</Touchable>
	);
}
