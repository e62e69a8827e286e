import { ScrollView } from "react-native";
import { Icon, Tile, tinted } from "../components/Icon";
import { Inline, Stack } from "../components/Layout";
import { RADIUS, SPACE, TARGET } from "../components/scales";
import { Text } from "../components/Text";
import { Touchable } from "../components/Touchable";
import { useLook } from "../context/Look";
import { useCompany, useMe } from "../store/hooks";
import { menuFor, menuScreenOf } from "./menu";

const ITEM = {
	flexDirection: "row",
	alignItems: "center",
	gap: SPACE.m,
	minHeight: TARGET.least,
	paddingHorizontal: SPACE.m,
	borderRadius: RADIUS.tile,
	borderWidth: 1,
	borderColor: "transparent",
};

export function SideBar({ openScreens, onOpen }) {
	const { colours, tones } = useLook();
	const menu = menuFor(useMe());
	const onMenu = name => menu.some(({ items }) => items.some(({ screen }) => screen === name));
	const current = openScreens.map(menuScreenOf).findLast(onMenu);
	const bar = {
		flexGrow: 0,
		width: 232,
		backgroundColor: colours.card,
		borderRightWidth: 1,
		borderColor: colours.edge,
	};
	return (
		<ScrollView
			role="navigation"
			style={bar}
			contentContainerStyle={{ padding: SPACE.m, gap: SPACE.m }}
		>
			<Inline>
				<Tile icon="car" />
				<Text kind="heading">{useCompany().name}</Text>
			</Inline>
			{menu.map(({ label, items }) => (
				<Stack key={label} gap="none">
					<Text kind="label" style={{ paddingHorizontal: SPACE.m, paddingBottom: SPACE.xs }}>
						{label}
					</Text>
					{items.map(({ screen, icon, title }) => {
						const here = screen === current;
						return (
							<Touchable
								key={screen}
								aria-current={here && "page"}
								style={[ITEM, here && tinted(tones.brand)]}
								onPress={() => onOpen(screen)}
							>
								<Icon name={icon} tone={here ? "brand" : "text"} />
								<Text kind={here ? "strong" : "body"} tone={here ? "brand" : "text"}>
									{title}
								</Text>
							</Touchable>
						);
					})}
				</Stack>
			))}
		</ScrollView>
	);
}
