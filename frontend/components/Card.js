import { StyleSheet, View } from "react-native";
import { useLook } from "../context/Look";
import { RADIUS, SPACE } from "./scales";
import { Touchable } from "./Touchable";

/** `tone` tints it, `outline` only colours its edge, and `flush` leaves the padding to its rows. */
export function Card({ tone, outline, flush, onPress, children, ...rest }) {
	const { colours, tones } = useLook();
	const Box = onPress ? Touchable : View;
	const style = [
		{
			backgroundColor: colours.card,
			borderColor: tones[outline]?.ink ?? tones[tone]?.edge ?? colours.edge,
			borderWidth: 1,
			borderRadius: RADIUS.card,
			boxShadow: colours.shadow,
		},
		!flush && { padding: SPACE.l, gap: SPACE.m },
	];
	const tint = {
		backgroundColor: tones[tone]?.fill,
		borderRadius: RADIUS.card,
		pointerEvents: "none",
	};
	return (
		<Box style={style} onPress={onPress} {...rest}>
			{tone && <View style={[StyleSheet.absoluteFill, tint]} />}
			{children}
		</Box>
	);
}
