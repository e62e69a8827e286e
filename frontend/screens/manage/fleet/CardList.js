import { FlatList, View } from "react-native";
import { Stack } from "../../../components/Layout";
import { SPACE } from "../../../components/scales";

const CELL = { padding: SPACE.m / 2 };

/** A virtualised list for a Screen that `scrollsItself`. Its children scroll away above the cards. */
export function CardList({ items, keyOf, cardFor, columns = 1, children }) {
	return (
		<FlatList
			// A FlatList cannot change its number of columns.
			key={columns}
			numColumns={columns}
			data={items}
			keyExtractor={keyOf}
			renderItem={({ item }) => (
				<View style={[CELL, { width: `${100 / columns}%` }]}>{cardFor(item)}</View>
			)}
			ListHeaderComponent={<Stack style={CELL}>{children}</Stack>}
			windowSize={7}
			tabIndex={0}
			keyboardShouldPersistTaps="handled"
			style={{ marginHorizontal: -CELL.padding }}
			contentContainerStyle={{ paddingVertical: SPACE.l - CELL.padding }}
		/>
	);
}
