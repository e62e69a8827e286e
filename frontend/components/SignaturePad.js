import { fitToPad } from "@towing/core/signatures/ink";
import { useEffect, useEffectEvent, useReducer, useRef, useState } from "react";
import { View } from "react-native";
import SignatureCanvas from "react-native-signature-canvas";
import { PAPER } from "../context/palettes";
import { Button, IconButton } from "./Button";
import { Inline, Stack } from "./Layout";
import { Paper } from "./Paper";
import { SPACE } from "./scales";
import { Text } from "./Text";

// These never change, because a changed prop rebuilds the pad's page and wipes its ink.
const PEN = { minWidth: 1.2, maxWidth: 3, dotSize: 2 };
const WEB_VIEW = { "aria-label": "Signature pad" };
const padPage = script =>
	`<!doctype html><html lang="en"><head><title>Signature pad</title><meta name="viewport" content="width=device-width,initial-scale=1,maximum-scale=1"><style>html,body,div,canvas{display:block;margin:0;width:100%;height:100%;overflow:hidden;user-select:none;-webkit-user-select:none}</style></head><body><div id="signature-pad"><canvas></canvas></div><script>${script}</script></body></html>`;

const tenths = value => Math.round(value * 10) / 10;

function strokesFrom(groups) {
	const start = groups[0].points[0].time;
	return groups.map(({ points }) =>
		points.map(({ x, y, time }) => [tenths(x), tenths(y), time - start]),
	);
}

function groupsFrom(strokes) {
	const start = Date.now() - (strokes.at(-1)?.at(-1)[2] ?? 0);
	return strokes.map(stroke => ({
		...PEN,
		color: PAPER.ink,
		compositeOperation: "source-over",
		restored: true,
		points: stroke.map(([x, y, ms]) => ({ x, y, time: start + ms })),
	}));
}

const GUIDE = {
	position: "absolute",
	left: SPACE.xl,
	right: SPACE.xl,
	bottom: SPACE.m,
	paddingTop: SPACE.xs,
	borderTopWidth: 1,
	borderColor: PAPER.quiet,
	pointerEvents: "none",
};

function InkTools({ sideways, onUndo, onClear }) {
	const undo = { label: "Undo", icon: "arrow-undo", onPress: onUndo };
	const clear = { label: "Clear", icon: "trash-outline", onPress: onClear };
	return sideways ? (
		<Stack gap="s">
			<IconButton {...undo} />
			<IconButton {...clear} />
		</Stack>
	) : (
		<Inline gap="s">
			<Button grow {...undo} />
			<Button grow {...clear} />
		</Inline>
	);
}

/**
 * `drawing` is `{ width, height, strokes }` and is the only copy of the ink that counts. The pad
 * reports each stroke as it ends, and is redrawn from `drawing` when it loads or shrinks.
 * It must not be inside a ScrollView, which would take its touches.
 */
export function SignaturePad({ drawing, problem, sideways, onChange }) {
	const pad = useRef(null);
	const [size, setSize] = useState();
	const [loaded, setLoaded] = useState(false);
	const [redraws, countRedraw] = useReducer(count => count + 1, 0);

	const strokesToShow = () => (drawing?.strokes ? fitToPad(drawing, size).strokes : []);
	const show = strokes => pad.current.fromData(groupsFrom(strokes));
	const restore = useEffectEvent(() => show(strokesToShow()));
	const ready = Boolean(size) && loaded;
	useEffect(() => {
		if (ready) restore();
	}, [ready, redraws]);

	function report(json) {
		const groups = JSON.parse(json);
		// The pad also echoes whatever it is asked to restore.
		if (groups.some(({ restored }) => !restored))
			onChange({ ...size, strokes: strokesFrom(groups) });
	}

	function noteLoad() {
		setLoaded(true);
		countRedraw();
	}

	function replaceInk(strokes) {
		onChange({ ...size, strokes });
		show(strokes);
	}

	function measure({ nativeEvent: { layout } }) {
		const [width, height] = [Math.round(layout.width), Math.round(layout.height)];
		if (width === 0 || height === 0) return;
		// A restore in mid-stroke would join two strokes, so a pad that only grows is left alone.
		if (width < size?.width || height < size?.height) countRedraw();
		setSize({ width, height });
	}

	return (
		<Stack gap="s" style={[{ flex: 1 }, sideways ? { flexDirection: "row" } : { minHeight: 200 }]}>
			<Paper problem={problem} style={{ flex: 1 }}>
				<View testID="signature-pad" style={{ flex: 1 }} onLayout={measure}>
					<SignatureCanvas
						ref={pad}
						{...PEN}
						minDistance={2}
						penColor={PAPER.ink}
						customHtml={padPage}
						webviewProps={WEB_VIEW}
						onLoadEnd={noteLoad}
						onEnd={() => pad.current.getData()}
						onGetData={report}
					/>
				</View>
				<View style={GUIDE}>
					{/* The error is on the pad, so that the pad does not move under a finger as it clears. */}
					{problem ? (
						<Text kind="strong" role="alert" colour={PAPER.bad}>
							{problem}
						</Text>
					) : (
						<Text colour={PAPER.quiet}>Sign above the line</Text>
					)}
				</View>
			</Paper>
			<InkTools
				sideways={sideways}
				onUndo={() => replaceInk(strokesToShow().slice(0, -1))}
				onClear={() => replaceInk([])}
			/>
		</Stack>
	);
}
