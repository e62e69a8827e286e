import { PIN_RADIUS, drawDiagram, drawPin } from "@towing/core/forms/damage/drawing";
import { spotAt } from "@towing/core/forms/damage/outlines";
import { useRef } from "react";
import { Pressable, View } from "react-native";
import Svg, { Circle, Path, Rect, Text } from "react-native-svg";
import { useLook } from "../../../context/Look";
import { TYPE } from "../../fonts";

const SHAPES = { path: Path, circle: Circle, rect: Rect };
const WIDEST = 400;
const PIN_BOX = 2 * PIN_RADIUS + 2;

function useDiagramColours() {
	const { colours, tones } = useLook();
	return {
		body: colours.card,
		glass: tones.brand.edge,
		trim: tones.quiet.edge,
		tire: colours.quiet,
		line: colours.quiet,
		mark: colours.bad,
	};
}

const drawn = elements =>
	elements.map(({ tag, attributes, text }, index) => {
		const Shape = SHAPES[tag];
		if (Shape) return <Shape key={index} {...attributes} />;
		return (
			<Text key={index} fontFamily={TYPE.strong.fontFamily} {...attributes}>
				{text}
			</Text>
		);
	});

/** A mark's number or letter, as it looks on the outline. */
export function Pin({ mark }) {
	const elements = drawPin(mark, PIN_BOX / 2, PIN_BOX / 2, useDiagramColours());
	return (
		<View aria-hidden>
			<Svg width={28} height={28} viewBox={`0 0 ${PIN_BOX} ${PIN_BOX}`}>
				{drawn(elements)}
			</Svg>
		</View>
	);
}

/** An outline with its marks. `onTap` is given the spot that was tapped. */
export function Diagram({ view, report, onTap }) {
	const { label, width, height, elements } = drawDiagram(view, report, useDiagramColours());
	const size = useRef();
	const frame = {
		width: "100%",
		maxWidth: WIDEST,
		aspectRatio: width / height,
		alignSelf: "center",
	};
	// A press is a touch on a phone and a click in a browser, and each has its own names for the place.
	const tapped = ({ nativeEvent: { offsetX, offsetY, locationX, locationY } }) =>
		onTap(spotAt(view, { x: locationX ?? offsetX, y: locationY ?? offsetY }, size.current));
	return (
		<Pressable
			role="img"
			aria-label={label}
			tabIndex={-1}
			style={frame}
			onLayout={({ nativeEvent }) => (size.current = nativeEvent.layout)}
			onPress={onTap && tapped}
		>
			<View aria-hidden style={{ flex: 1, pointerEvents: "none" }}>
				<Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
					{drawn(elements)}
				</Svg>
			</View>
		</Pressable>
	);
}
