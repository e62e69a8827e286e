import Ionicons from "@expo/vector-icons/Ionicons";
import { View } from "react-native";
import { useLook } from "../context/Look";
import { RADIUS } from "./scales";

/** Decoration: the word beside an icon is what a screen reader says. */
export function Icon({ name, tone = "quiet", colour, size = 20 }) {
	const { tones } = useLook();
	return <Ionicons name={name} size={size} color={colour ?? tones[tone].ink} aria-hidden />;
}

export const tinted = ({ fill, edge }) => ({
	backgroundColor: fill,
	borderColor: edge,
	borderWidth: 1,
});

/** A tinted rounded square, holding an icon or its children. */
export function Tile({ icon, tone = "brand", size = 44, children }) {
	const box = { minWidth: size, minHeight: size, alignItems: "center", justifyContent: "center" };
	return (
		<View style={[box, tinted(useLook().tones[tone]), { borderRadius: RADIUS.tile }]}>
			{children ?? <Icon name={icon} tone={tone} size={size / 2} />}
		</View>
	);
}
