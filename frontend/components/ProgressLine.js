import { View } from "react-native";
import { useLook } from "../context/Look";
import { Inline } from "./Layout";

// Any more would be specks on a small phone, so a longer form gets one bar that fills.
const MOST_SEGMENTS = 12;

const BAR = { height: 6, borderRadius: 3 };

/** `at` counts from 0. */
export function ProgressLine({ at, of }) {
	const { tones } = useLook();
	const [done, ahead] = [tones.brand.solid, tones.quiet.edge];
	if (of > MOST_SEGMENTS)
		return (
			<View aria-hidden style={[BAR, { backgroundColor: ahead }]}>
				<View style={[BAR, { backgroundColor: done, width: `${(100 * (at + 1)) / of}%` }]} />
			</View>
		);
	return (
		<Inline gap="xs" aria-hidden>
			{Array.from({ length: of }, (_, index) => (
				<View
					key={index}
					style={[BAR, { flex: index === at ? 2 : 1, backgroundColor: index <= at ? done : ahead }]}
				/>
			))}
		</Inline>
	);
}
