import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_800ExtraBold } from "@expo-google-fonts/inter/800ExtraBold";
import Ionicons from "@expo/vector-icons/Ionicons";

export const FONT_ASSETS = {
	Inter_400Regular,
	Inter_600SemiBold,
	Inter_800ExtraBold,
	...Ionicons.font,
};

const style = (fontFamily, fontSize, lineHeight, extras) => ({
	fontFamily,
	fontSize,
	lineHeight,
	...extras,
});

export const TYPE = {
	display: style("Inter_800ExtraBold", 26, 32, { letterSpacing: -0.5 }),
	title: style("Inter_800ExtraBold", 22, 28, { letterSpacing: -0.4 }),
	heading: style("Inter_600SemiBold", 17, 23),
	strong: style("Inter_600SemiBold", 15, 21),
	body: style("Inter_400Regular", 15, 22),
	// Safari zooms in on an input whose text is under 16 points.
	input: style("Inter_400Regular", 17, undefined),
	caption: style("Inter_400Regular", 13, 18),
	badge: style("Inter_600SemiBold", 12, 16),
	label: style("Inter_600SemiBold", 12, 16, { letterSpacing: 0.6, textTransform: "uppercase" }),
};
