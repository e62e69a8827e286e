import { createContext, runInContext } from "node:vm";
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from "react";
import { View } from "react-native";

const nothing = () => undefined;
// Longer than the pad's throttle, so that every point is taken.
const BETWEEN_POINTS = 20;

/** Runs a page's script against just enough of a browser for the signature pad's own code. */
function loadPage(html, postMessage) {
	const listeners = {};
	const addEventListener = (name, listener) => (listeners[name] = listener);
	const drawing = new Proxy({}, { get: (settings, name) => settings[name] ?? nothing });
	const canvas = {
		style: {},
		addEventListener,
		getContext: () => drawing,
		getBoundingClientRect: () => ({ left: 0, top: 0 }),
	};
	const wrapper = { querySelector: selector => (selector === "canvas" ? canvas : null) };
	const window = createContext({
		...{ Date, setTimeout, clearTimeout },
		PointerEvent: class {},
		ResizeObserver: class {
			observe = nothing;
		},
		ReactNativeWebView: { postMessage },
		document: { addEventListener, getElementById: () => wrapper },
	});
	window.window = window;
	const run = script => runInContext(script, window);
	run(html.match(/<script>(.*)<\/script>/s)?.[1] ?? "");

	function stroke(points) {
		const send = (name, [clientX, clientY]) => {
			jest.advanceTimersByTime(BETWEEN_POINTS);
			listeners[name]({ which: 1, clientX, clientY });
		};
		send("pointerdown", points[0]);
		for (const point of points.slice(1)) send("pointermove", point);
		send("pointerup", points.at(-1));
	}
	return { run, stroke };
}

/** A test draws by firing "stroke" with `[x, y]` points. Messages cross the bridge later, as on a phone. */
export function WebView({ ref, source: { html }, onMessage, onLoadEnd, ...rest }) {
	const page = useRef();
	const receive = useEffectEvent(data => onMessage({ nativeEvent: { data } }));
	const loaded = useEffectEvent(() => onLoadEnd?.({ nativeEvent: {} }));
	useEffect(() => {
		page.current = loadPage(html, data => Promise.resolve().then(() => receive(data)));
		Promise.resolve().then(() => loaded());
	}, [html]);
	useImperativeHandle(ref, () => ({ injectJavaScript: script => page.current.run(script) }), []);
	return (
		<View
			testID="web-view"
			aria-label={rest["aria-label"]}
			html={html}
			onStroke={points => page.current.stroke(points)}
		/>
	);
}
