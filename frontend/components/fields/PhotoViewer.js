import { useState } from "react";
import { Image, Modal, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLook } from "../../context/Look";
import { Button, IconButton } from "../Button";
import { Inline, Stack } from "../Layout";
import { COLUMN_WIDTH, SPACE } from "../scales";
import { Text } from "../Text";
import { ToastHost } from "../ToastHost";

const WHOLE = { scale: 1, x: 0, y: 0 };
const CLOSEST = 6;
const STEP = 2;

const between = (least, value, most) => Math.min(Math.max(value, least), most);

/** The photo's scale and shift, the gestures that change them, and `zoomBy` for a button. */
function useZoom() {
	const [{ width, height }, setFrame] = useState({ width: 0, height: 0 });
	const [view, setView] = useState(WHOLE);

	function inFrame({ scale, x, y }) {
		const [across, down] = [width, height].map(side => (side * (scale - 1)) / 2);
		return { scale, x: between(-across, x, across), y: between(-down, y, down) };
	}

	// What is under the point stays under it.
	const zoomBy = (factor, pointX = width / 2, pointY = height / 2) =>
		setView(old => {
			const scale = between(1, old.scale * factor, CLOSEST);
			const about = (point, shift) => point - ((point - shift) * scale) / old.scale;
			return inFrame({
				scale,
				x: about(pointX - width / 2, old.x),
				y: about(pointY - height / 2, old.y),
			});
		});

	const gestures = Gesture.Simultaneous(
		Gesture.Pinch()
			.runOnJS(true)
			.onChange(({ scaleChange, focalX, focalY }) => zoomBy(scaleChange, focalX, focalY)),
		Gesture.Pan()
			.runOnJS(true)
			.onChange(({ changeX, changeY }) =>
				setView(old => inFrame({ ...old, x: old.x + changeX, y: old.y + changeY })),
			),
		Gesture.Tap()
			.runOnJS(true)
			.numberOfTaps(2)
			.maxDistance(SPACE.xl)
			.onStart(({ x, y }) => (view.scale > 1 ? setView(WHOLE) : zoomBy(STEP + 1, x, y))),
	);
	return { ...view, gestures, zoomBy, onLayout: event => setFrame(event.nativeEvent.layout) };
}

/** One photo over the whole window. Pinch, double-tap or use the buttons to zoom, and drag to move. */
export function PhotoViewer({ title, note, uri, onRetake, onRemove, onClose }) {
	const { colours } = useLook();
	const { top, bottom } = useSafeAreaInsets();
	const { scale, x, y, gestures, zoomBy, onLayout } = useZoom();
	const page = { flex: 1, paddingTop: top, paddingBottom: bottom, backgroundColor: colours.page };
	const bar = { width: "100%", maxWidth: COLUMN_WIDTH, alignSelf: "center", padding: SPACE.m };
	const picture = {
		flex: 1,
		pointerEvents: "none",
		transform: [{ translateX: x }, { translateY: y }, { scale }],
	};
	return (
		<Modal
			statusBarTranslucent
			supportedOrientations={["portrait", "landscape"]}
			aria-label={title}
			onRequestClose={onClose}
		>
			{/* Android draws a modal outside the app's own root for gestures. */}
			<GestureHandlerRootView style={page}>
				<Inline gap="s" style={bar}>
					<IconButton label="Close" icon="close" onPress={onClose} />
					<Stack grow gap="none">
						<Text kind="heading" role="heading" aria-level={2} numberOfLines={2}>
							{title}
						</Text>
						{Boolean(note) && <Text kind="caption">{note}</Text>}
					</Stack>
					<IconButton label="Zoom out" icon="remove" onPress={() => zoomBy(1 / STEP)} />
					<IconButton label="Zoom in" icon="add" onPress={() => zoomBy(STEP)} />
				</Inline>
				<GestureDetector gesture={gestures}>
					<View collapsable={false} style={{ flex: 1, overflow: "hidden" }} onLayout={onLayout}>
						<View style={picture}>
							{Boolean(uri) && (
								<Image source={{ uri }} alt={title} resizeMode="contain" style={{ flex: 1 }} />
							)}
						</View>
					</View>
				</GestureDetector>
				<Inline wrap gap="s" style={bar}>
					{onRetake && <Button grow label="Retake" icon="camera-outline" onPress={onRetake} />}
					{onRemove && (
						<Button grow label="Remove photo" icon="trash-outline" tone="bad" onPress={onRemove} />
					)}
				</Inline>
				<ToastHost />
			</GestureHandlerRootView>
		</Modal>
	);
}
