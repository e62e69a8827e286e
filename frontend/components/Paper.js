import { pathOfSignature } from "@towing/core/signatures/drawing";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { WebView } from "react-native-webview";
import { useLook } from "../context/Look";
import { PAPER } from "../context/palettes";
import { RADIUS } from "./scales";

/** A white sheet, in either theme. */
export function Paper({ problem, style, ...rest }) {
	const { colours, tones } = useLook();
	const sheet = {
		backgroundColor: PAPER.ground,
		borderColor: problem ? colours.bad : tones.quiet.edge,
		borderWidth: 1,
		borderRadius: RADIUS.card,
		overflow: "hidden",
	};
	return <View style={[sheet, style]} {...rest} />;
}

/** A record's page: the same HTML that its PDF is printed from. */
export function DocumentPage({ title, html }) {
	return (
		<Paper style={{ flex: 1 }}>
			<WebView
				aria-label={title}
				source={{ html }}
				javaScriptEnabled={false}
				originWhitelist={["about:blank"]}
			/>
		</Paper>
	);
}

export function InkPreview({ signature }) {
	return (
		<Paper role="img" aria-label={`Signature of ${signature.signerName}`}>
			<Svg width="100%" height={120} viewBox={`0 0 ${signature.width} ${signature.height}`}>
				<Path
					d={pathOfSignature(signature)}
					fill="none"
					stroke={PAPER.ink}
					strokeWidth={3}
					strokeLinecap="round"
				/>
			</Svg>
		</Paper>
	);
}
