import { useEffect, useEffectEvent, useImperativeHandle, useRef } from "react";
import { View } from "react-native";

// Runs first in the frame, and gives its page what a phone's WebView would.
const BRIDGE = `<script>
window.ReactNativeWebView = { postMessage: data => parent.postMessage(data, "*") };
addEventListener("message", event => {
	if (event.source !== parent) return;
	document.head.appendChild(Object.assign(document.createElement("script"), { text: event.data })).remove();
});
</script>`;

/** The part of react-native-webview that this app uses, on a frame that cannot reach the app. */
export function WebView({
	ref,
	source,
	style,
	javaScriptEnabled = true,
	onMessage,
	onLoadEnd,
	...rest
}) {
	const frame = useRef(null);
	useImperativeHandle(ref, () => ({
		injectJavaScript: script => frame.current.contentWindow.postMessage(script, "*"),
	}));

	const hear = useEffectEvent(({ source: sender, data }) => {
		if (sender === frame.current?.contentWindow) onMessage?.({ nativeEvent: { data } });
	});
	useEffect(() => {
		const listening = new AbortController();
		addEventListener("message", event => hear(event), listening);
		return () => listening.abort();
	}, []);

	return (
		<View style={[{ flex: 1 }, style]}>
			<iframe
				ref={frame}
				title={rest["aria-label"]}
				sandbox={javaScriptEnabled ? "allow-scripts" : ""}
				srcDoc={
					javaScriptEnabled ? source.html.replace("<head>", () => `<head>${BRIDGE}`) : source.html
				}
				onLoad={onLoadEnd}
				style={{
					position: "absolute",
					width: "100%",
					height: "100%",
					border: 0,
					colorScheme: "light",
				}}
			/>
		</View>
	);
}
