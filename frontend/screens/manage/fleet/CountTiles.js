import { useWindowDimensions } from "react-native";
import { Icon } from "../../../components/Icon";
import { Inline } from "../../../components/Layout";
import { RADIUS, SPACE } from "../../../components/scales";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { useLook } from "../../../context/Look";

const TILE = {
	flexGrow: 1,
	flexShrink: 1,
	padding: SPACE.m,
	borderRadius: RADIUS.button,
	borderWidth: 1,
};

/**
 * Counts that filter a list: a tap chooses one, and a second tap lets it go. `tiles` are
 * `{ value, count, label, icon, tone }`, and `least` is the narrowest that one may be.
 */
export function CountTiles({ tiles, least, chosen, onChoose }) {
	const { colours, tones } = useLook();
	const { fontScale } = useWindowDimensions();
	return (
		<Inline wrap gap="s" role="group" aria-label="Show only" style={{ alignItems: "stretch" }}>
			{tiles.map(({ value, count, label, icon, tone }) => {
				const on = value === chosen;
				const { solid, onSolid, ink } = tones[count > 0 || on ? tone : "quiet"];
				const colour = on ? onSolid : ink;
				const surface = on
					? { backgroundColor: solid, borderColor: solid }
					: { backgroundColor: colours.card, borderColor: colours.edge };
				return (
					<Touchable
						key={value}
						role="checkbox"
						aria-checked={on}
						aria-label={`${count} ${label}`}
						style={[TILE, surface, { flexBasis: least * fontScale }]}
						onPress={() => onChoose(on ? undefined : value)}
					>
						<Inline gap="xs">
							<Text grow kind="title" colour={colour}>
								{count}
							</Text>
							<Icon name={icon} colour={colour} />
						</Inline>
						<Text kind="badge" colour={on ? onSolid : colours.text}>
							{label}
						</Text>
					</Touchable>
				);
			})}
		</Inline>
	);
}
