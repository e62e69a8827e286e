import { createContext, use, useEffect, useImperativeHandle, useMemo, useState } from "react";
import { FlatList, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useLook } from "../context/Look";
import { Card } from "./Card";
import { Icon } from "./Icon";
import { SPACE, TARGET } from "./scales";
import { Text } from "./Text";

const EDGE = 56;
const [SCROLL_STEP, SCROLL_EVERY] = [14, 16];
// Enough to keep a row mounted, and so its gesture alive, while it is dragged several screens away.
const [SCREENS_KEPT, SCREENS_KEPT_IN_DRAG] = [3, 21];

const DragContext = createContext();

/** Follows the list's scroll and one drag. `layout` is given afresh at each render. */
function createDragger(setDrag) {
	let held;
	const dragger = {
		scrolled: 0,
		height: 0,
		attach: list => void (dragger.list = list),
		layOut: layout => void (dragger.layout = layout),
		onLayout: event => void (dragger.height = event.nativeEvent.layout.height),
		onScroll(event) {
			dragger.scrolled = event.nativeEvent.contentOffset.y;
			if (held) dragger.move(held.moved);
		},
		scrollTo: offset =>
			dragger.list?.scrollToOffset({ offset: Math.max(0, offset), animated: false }),

		/** Brings an item into view, moving the list as little as it can. */
		reveal(key) {
			const { items, tops } = dragger.layout;
			const index = items.findIndex(item => item.key === key);
			if (index < 0) return;
			const lowest = Math.min(tops[index], tops[index + 1] - dragger.height + SPACE.l);
			const offset = Math.min(tops[index], Math.max(lowest, dragger.scrolled));
			if (offset !== dragger.scrolled) dragger.scrollTo(offset);
		},

		begin(key, grabbedAt) {
			const { items, tops, gapsFor } = dragger.layout;
			const index = items.findIndex(item => item.key === key);
			const from = tops[index] + grabbedAt - dragger.scrolled;
			const timer = setInterval(scrollAtEdge, SCROLL_EVERY);
			held = { key, item: items[index], from, gaps: gapsFor(key), timer };
			dragger.move(0);
		},
		move(moved) {
			const { tops } = dragger.layout;
			const y = held.from + moved;
			const distance = gap => Math.abs(tops[gap] - dragger.scrolled - y);
			const gap = held.gaps.reduce((best, each) => (distance(each) < distance(best) ? each : best));
			Object.assign(held, { moved, gap });
			setDrag({ item: held.item, y, lineY: tops[gap] - dragger.scrolled });
		},
		end(dropped) {
			if (!held) return;
			const { key, gap, timer } = held;
			clearInterval(timer);
			held = undefined;
			setDrag(undefined);
			if (dropped) dragger.layout.onDrop(key, gap);
		},
	};

	function scrollAtEdge() {
		const y = held.from + held.moved;
		const way = Number(y > dragger.height - EDGE) - Number(y < EDGE);
		if (way !== 0) dragger.scrollTo(dragger.scrolled + way * SCROLL_STEP);
	}

	return dragger;
}

/** What a finger or a mouse drags an item of a DragList by. Give buttons for the keyboard too. */
export function DragHandle({ itemKey }) {
	const dragger = use(DragContext);
	const pan = useMemo(
		() =>
			Gesture.Pan()
				.runOnJS(true)
				.minDistance(2)
				.onStart(({ y, translationY }) => dragger.begin(itemKey, y - translationY))
				.onUpdate(({ translationY }) => dragger.move(translationY))
				.onFinalize((_event, finished) => dragger.end(finished)),
		[dragger, itemKey],
	);
	const handle = {
		width: TARGET.least,
		alignSelf: "stretch",
		alignItems: "center",
		justifyContent: "center",
		cursor: "pointer",
	};
	return (
		<GestureDetector gesture={pan}>
			<View testID="drag-handle" collapsable={false} style={handle}>
				<Icon name="reorder-two-outline" size={24} />
			</View>
		</GestureDetector>
	);
}

function Carried({ y, lineY, title }) {
	const floating = { position: "absolute", left: 0, right: 0, pointerEvents: "none" };
	const line = {
		top: lineY - 2,
		height: 4,
		borderRadius: 2,
		backgroundColor: useLook().tones.brand.solid,
	};
	return (
		<>
			<View style={[floating, line]} />
			<View style={[floating, { top: y - TARGET.main / 2, left: 2 * TARGET.main, opacity: 0.9 }]}>
				<Card outline="brand">
					<Text kind="strong" numberOfLines={1}>
						{title}
					</Text>
				</Card>
			</View>
		</>
	);
}

/**
 * A list of any length whose items can be dragged. Only those in view are drawn, so `tops` gives
 * where each begins, and where the last ends. `gapsFor(key)` gives the indexes that an item can be
 * dropped before. Its `ref` has `reveal(key)`.
 */
export function DragList({ ref, items, tops, titleOf, gapsFor, onDrop, ...list }) {
	const [drag, setDrag] = useState();
	const [dragger] = useState(() => createDragger(setDrag));
	useImperativeHandle(ref, () => {
		dragger.layOut({ items, tops, gapsFor, onDrop });
		return { reveal: dragger.reveal };
	});
	const { attach, onLayout, onScroll } = dragger;
	useEffect(() => () => dragger.end(false), [dragger]);
	return (
		<DragContext value={dragger}>
			<View style={{ flex: 1, overflow: "hidden" }} onLayout={onLayout}>
				<FlatList
					ref={attach}
					data={items}
					getItemLayout={(_, index) => ({
						index,
						offset: tops[index],
						length: tops[index + 1] - tops[index],
					})}
					windowSize={drag ? SCREENS_KEPT_IN_DRAG : SCREENS_KEPT}
					removeClippedSubviews={false}
					keyboardShouldPersistTaps="handled"
					scrollEventThrottle={SCROLL_EVERY}
					onScroll={onScroll}
					{...list}
				/>
				{drag && <Carried {...drag} title={titleOf(drag.item)} />}
			</View>
		</DragContext>
	);
}
