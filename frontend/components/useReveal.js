import { useState } from "react";
import { SPACE } from "./scales";

function createReveal() {
	const anchors = new Map();
	let scroller;
	return {
		scrollRef: view => void (scroller = view),
		anchor: key => view => void (view ? anchors.set(key, view) : anchors.delete(key)),
		toTop: () => scroller?.scrollTo({ y: 0, animated: false }),
		// After a frame, so that the error which prompted this has been laid out.
		show: key =>
			requestAnimationFrame(() =>
				anchors
					.get(key)
					?.measureLayout(scroller.getInnerViewRef(), (_x, y) =>
						scroller?.scrollTo({ y: y - SPACE.l }),
					),
			),
	};
}

/** Scrolls a screen to the field that needs attention. Give `anchor(key)` as each field's ref. */
export const useReveal = () => useState(createReveal)[0];
